import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { lockFolder } from '../db/folderLock';
import { sqliteFile } from '../db/sqlite';
import { flushFolder } from '../files/diskStore';
import { openFiles } from '../files/openFiles';
import { explainAs, OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { writeArchive } from './archive';
import { readFile, refusePostgres, requireEmbeddedStore, type FileCount } from './embedded';

export const backupLayout = {
  format: 1,
  product: 'incident-server',
  /** The first entry. Media follow, and the database comes last. */
  label: 'backup.json',
  mediaPrefix: 'media/',
  database: 'incidents.db',
} as const;

/** It takes the store as it is, without migrating it, so that a new release can back up before it first starts. */
async function writeBackup(settings: Settings, archive: string, snapshotFile: string): Promise<FileCount> {
  const { format, product, label, mediaPrefix, database } = backupLayout;
  const files = await openFiles(settings);
  const count = { files: 0, missing: 0 };
  const live = new Database(sqliteFile(settings.DATA_DIR), { fileMustExist: true });
  let snapshot: Database.Database | undefined;
  try {
    // One read transaction: a consistent copy that holds up no writer, and has no free pages with old text.
    live.prepare('vacuum into ?').run(snapshotFile);
    const createdAt = new Date().toISOString();
    const copy = (snapshot = new Database(snapshotFile));
    const rows = copy.prepare<[], { file_key: string }>('select id, org_id, file_key from media').all();
    const thatRow = 'from media where id = @id and org_id = @org_id and file_key = @file_key';

    await writeArchive(archive, async (add) => {
      await add(label, Buffer.from(JSON.stringify({ product, format, createdAt })));
      for (const row of rows) {
        const bytes = await readFile(files, row.file_key);
        if (bytes) {
          await add(mediaPrefix + row.file_key, bytes);
          count.files++;
          continue;
        }
        // Deleted since the snapshot, or lost. Without its row, a device that has the file can send it again.
        copy.prepare(`delete ${thatRow}`).run(row);
        if (live.prepare(`select 1 ${thatRow}`).get(row)) count.missing++;
      }
      await add(database, snapshotFile);
    });
    return count;
  } finally {
    snapshot?.close();
    live.close();
  }
}

/** Safe beside a running server. The file gets its name only once it is whole. */
export async function backUp(settings: Settings, file: string): Promise<FileCount> {
  refusePostgres(settings, 'use pg_dump, and then copy the media');
  requireEmbeddedStore(settings);
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const fail = explainAs(`Could not write the backup ${file}`);

  const unlock = lockFolder(settings.DATA_DIR, 'shared');
  let scratch: string | undefined;
  try {
    scratch = await mkdtemp(`${file}.unfinished-`);
    const archive = path.join(scratch, 'archive');
    const count = await writeBackup(settings, archive, path.join(scratch, 'snapshot'));
    await rename(archive, file);
    await flushFolder(path.dirname(file));
    return count;
  } catch (error) {
    return fail(error);
  } finally {
    unlock();
    if (scratch) await rm(scratch, { recursive: true, force: true });
  }
}
