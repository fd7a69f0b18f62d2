import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { lockFolder } from '../foundation/db/folderLock';
import { sqliteFile } from '../foundation/db/sqlite';
import type { Db } from '../foundation/db/tables';
import { flushFolder } from '../foundation/files/diskStore';
import { openFiles } from '../foundation/files/openFiles';
import { isCorruption } from '../foundation/integrity/damage';
import { allMedia, noteFinding } from '../foundation/files/lostFiles';
import { describeFile, examineFile } from '../foundation/files/storedFile';
import { explainAs, OperatorError } from '../foundation/operatorError';
import type { Settings } from '../foundation/settings';
import { writeArchive, type AddEntry } from './archive';
import { checkDatabase, isStillListed, notesLosses, withStoreAsItIs } from './check';
import { refusePostgres, requireEmbeddedStore, type Outcome } from './embedded';

export const backupLayout = {
  format: 1,
  product: 'incident-server',
  /** The first entry. Media follow, and the database comes last. */
  label: 'backup.json',
  mediaPrefix: 'media/',
  database: 'incidents.db',
} as const;

/** One read transaction: a consistent copy that holds up no writer, and has no free pages with old text. */
function takeSnapshot({ DATA_DIR }: Settings, folder: string) {
  const live = new Database(sqliteFile(DATA_DIR), { fileMustExist: true });
  try {
    live.prepare('vacuum into ?').run(sqliteFile(folder));
  } finally {
    live.close();
  }
}

/** Adds the sound files. For the others, the snapshot is left so that devices can send them again. */
async function addFiles(settings: Settings, live: Db, snapshot: Db, add: AddEntry): Promise<Outcome> {
  const files = await openFiles(settings);
  const outcome: Outcome = { files: 0, damage: [] };
  for await (const row of allMedia(snapshot)) {
    const found = await examineFile(files, row);
    if (found.bytes) {
      await add(backupLayout.mediaPrefix + row.file_key, found.bytes);
      outcome.files++;
      continue;
    }
    const isLost = await isStillListed(live, row);
    if (isLost) outcome.damage.push(describeFile(row, found.fault));
    if (isLost && notesLosses(row)) {
      for (const db of [live, snapshot]) await noteFinding(db, row, found, Date.now());
    } else {
      await snapshot.deleteFrom('media').where('id', '=', row.id).where('org_id', '=', row.org_id).execute();
    }
  }
  return outcome;
}

/** It takes the store as it is, without migrating it, so that a new release can back up before it first starts. */
async function writeBackup(settings: Settings, archive: string, folder: string): Promise<Outcome> {
  const { format, product, label, database } = backupLayout;
  const damage = await checkDatabase(settings);
  try {
    takeSnapshot(settings, folder);
  } catch (error) {
    throw damage.length > 0 && isCorruption(error) ? new Error(damage[0]) : error;
  }
  const createdAt = new Date().toISOString();
  let files = 0;
  await writeArchive(archive, async (add) => {
    await add(label, Buffer.from(JSON.stringify({ product, format, createdAt })));
    const media = await withStoreAsItIs(settings, (live) =>
      withStoreAsItIs({ ...settings, DATA_DIR: folder }, (snapshot) =>
        addFiles(settings, live, snapshot, add),
      ),
    );
    files = media.files;
    for (const line of media.damage) damage.push(line);
    await add(database, sqliteFile(folder));
  });
  return { files, damage };
}

/** Safe beside a running server. The file gets its name only once it is whole. */
export async function backUp(settings: Settings, file: string): Promise<Outcome> {
  refusePostgres(settings, 'use pg_dump, and then copy the media');
  await requireEmbeddedStore(settings);
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const fail = explainAs(`Could not write the backup ${file}`);

  const unlock = lockFolder(settings.DATA_DIR, 'shared');
  let scratch: string | undefined;
  try {
    scratch = await mkdtemp(`${file}.unfinished-`);
    const archive = path.join(scratch, 'archive');
    const outcome = await writeBackup(settings, archive, scratch);
    await rename(archive, file);
    await flushFolder(path.dirname(file));
    return outcome;
  } catch (error) {
    return fail(error);
  } finally {
    unlock();
    if (scratch) await rm(scratch, { recursive: true, force: true });
  }
}
