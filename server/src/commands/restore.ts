import { createWriteStream, existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer, json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { lockFolder } from '../foundation/db/folderLock';
import { sqliteFile } from '../foundation/db/sqlite';
import { diskStore, flushFolder, mediaFolder } from '../foundation/files/diskStore';
import { openFiles } from '../foundation/files/openFiles';
import { explainAs, OperatorError, reasonOf } from '../foundation/operatorError';
import type { Settings } from '../foundation/settings';
import { markRestore } from '../features/sync/restore';
import { readArchive } from './archive';
import { backupLayout } from './backup';
import { carryOver } from './carryOver';
import { checkDatabase, checkStore } from './check';
import { copyFiles, databaseParts, refusePostgres, withDatabase } from './embedded';

const labelSchema = z.object({
  product: z.literal(backupLayout.product),
  format: z.number(),
  createdAt: z.iso.datetime(),
});
const SET_ASIDE = 'replaced-';
const mediaEntry = new RegExp(`^${backupLayout.mediaPrefix}([0-9a-f]{64})$`);

/** Makes a data folder of the archive. No name in it is ever used as a path. */
async function unpack(file: string, folder: string) {
  const files = diskStore(folder);
  let count = 0;
  let label: z.infer<typeof labelSchema> | undefined;
  await readArchive(file, async (name, content) => {
    const key = mediaEntry.exec(name)?.[1];
    if (name === backupLayout.label) {
      label = labelSchema.safeParse(await json(content)).data;
      if (label && label.format > backupLayout.format) throw new Error('a newer release made it');
    } else if (label && key) {
      await files.put(key, await buffer(content));
      count++;
    } else if (label && name === backupLayout.database) {
      await pipeline(content, createWriteStream(sqliteFile(folder), { mode: 0o600, flush: true }));
    } else throw new Error('it is not a backup of this product');
  });
  const databaseBytes = statSync(sqliteFile(folder), { throwIfNoEntry: false })?.size;
  if (!label || !databaseBytes) throw new Error('it holds no database');
  return { createdAt: label.createdAt, files: count };
}

/** The stores that earlier restores have replaced, newest first. */
async function setAsideIn(dataDir: string): Promise<string[]> {
  const names = (await readdir(dataDir)).filter((name) => name.startsWith(SET_ASIDE));
  return names
    .sort()
    .reverse()
    .map((name) => path.join(dataDir, name));
}

/** Lost files refuse no backup, since devices can send them again. */
async function unpackAndCheck(trial: Settings, file: string, acceptDamage: boolean, replacedDir?: string) {
  const unpacked = await unpack(file, trial.DATA_DIR);
  const [first, ...more] = await checkDatabase(trial);
  if (first && !acceptDamage) {
    const others = more.length > 0 ? ` (and ${more.length} more)` : '';
    throw new Error(`it holds damage. ${first}${others}. Take an older backup, or add --accept-damage`);
  }
  const setAside = replacedDir ? await setAsideIn(replacedDir) : [];
  const notCarried = await carryOver(trial, replacedDir, setAside).catch((error) => [
    `The replaced store could not be read (${reasonOf(error)})`,
  ]);
  await withDatabase(trial, markRestore);
  return { ...unpacked, notCarried, damage: await checkStore(trial) };
}

/**
 * The old database is copied aside and then replaced in one step, so that the folder is never without one.
 * Gives the folder that now holds the old store, if there was one.
 */
async function swapIn(dataDir: string, unpacked: string): Promise<string | undefined> {
  const database = sqliteFile(dataDir);
  const parts = databaseParts(dataDir);
  const media = mediaFolder(dataDir);
  let replaced: string | undefined;
  if (parts.length > 0 || existsSync(media)) {
    replaced = await mkdtemp(path.join(dataDir, `${SET_ASIDE}${new Date().toISOString().slice(0, 10)}-`));
    for (const part of parts) await copyFile(part, path.join(replaced, path.basename(part)));
    if (existsSync(media)) await rename(media, mediaFolder(replaced));
  }
  if (existsSync(mediaFolder(unpacked))) await rename(mediaFolder(unpacked), media);
  // SQLite would apply the old store's log to the new one.
  for (const part of parts) if (part !== database) await rm(part);
  await rename(sqliteFile(unpacked), database);
  await flushFolder(dataDir);
  return replaced;
}

/** Touches the store only after the whole backup has been unpacked and found sound. */
export async function restore(
  settings: Settings,
  file: string,
  { acceptDamage = false, asItWas = false } = {},
) {
  refusePostgres(settings, 'use pg_restore, and then mark-restore');
  const { DATA_DIR } = settings;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 }).catch(explainAs('Setting DATA_DIR'));
  const unlock = lockFolder(DATA_DIR, 'alone');
  const unpacked = path.join(DATA_DIR, 'restoring');
  const clear = (folder: string) => rm(folder, { recursive: true, force: true });
  try {
    await clear(unpacked);
    await mkdir(unpacked, { mode: 0o700 });
    const trial = { ...settings, DATA_DIR: unpacked, s3: undefined };
    const replacedDir = !asItWas && existsSync(sqliteFile(DATA_DIR)) ? DATA_DIR : undefined;
    const found = await unpackAndCheck(trial, file, acceptDamage, replacedDir).catch((error) => {
      const isDamage = (error as NodeJS.ErrnoException).code?.startsWith('Z_');
      const reason = isDamage ? 'it is damaged, or not a backup' : reasonOf(error);
      throw new OperatorError(`Cannot restore ${file}: ${reason}. The store is as it was.`);
    });
    if (settings.s3) {
      const bucket = await openFiles(settings);
      await withDatabase(trial, (db) => copyFiles(db, diskStore(unpacked), bucket));
      await clear(mediaFolder(unpacked));
    }
    return { ...found, replaced: await swapIn(DATA_DIR, unpacked) };
  } catch (error) {
    return explainAs('The restore did not finish. Mend this and run it again')(error);
  } finally {
    await clear(unpacked);
    unlock();
  }
}
