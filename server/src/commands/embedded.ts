import { existsSync } from 'node:fs';
import { refuseLostDatabase } from '../foundation/db/lostStore';
import { openDatabase } from '../foundation/db/open';
import { sqliteFile } from '../foundation/db/sqlite';
import type { Db } from '../foundation/db/tables';
import type { FileStore } from '../foundation/files/fileStore';
import { createLog } from '../foundation/log';
import { allMedia } from '../foundation/files/lostFiles';
import { describeFile, examineFile } from '../foundation/files/storedFile';
import { OperatorError } from '../foundation/operatorError';
import { migrations } from '../capabilities';
import type { Settings } from '../foundation/settings';

/** The files of an embedded database that are there. */
export const databaseParts = (dataDir: string) =>
  ['', '-wal', '-shm'].map((end) => sqliteFile(dataDir) + end).filter((part) => existsSync(part));

/** Opening would make an empty store, and a mistyped folder would pass for an empty backup. */
export async function requireEmbeddedStore({ DATA_DIR }: Settings) {
  await refuseLostDatabase(sqliteFile(DATA_DIR), DATA_DIR);
  if (!existsSync(sqliteFile(DATA_DIR))) {
    throw new OperatorError(`There is no store in ${DATA_DIR}. Set DATA_DIR as the server has it.`);
  }
}

export function refusePostgres({ DATABASE_URL }: Settings, instead: string) {
  if (DATABASE_URL)
    throw new OperatorError(`This command is for the embedded store. With DATABASE_URL, ${instead}.`);
}

export async function withDatabase<Value>(
  settings: Settings,
  work: (db: Db) => Promise<Value>,
  options?: { holdsLock: boolean },
): Promise<Value> {
  const db = await openDatabase(settings, migrations, createLog(settings), options);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export interface Outcome {
  /** The files that were copied. */
  files: number;
  /** What was found missing or damaged, a line for each. */
  damage: string[];
}

/** Copies the sound ones among the files that the database names. */
export async function copyFiles(db: Db, from: FileStore, to: FileStore): Promise<Outcome> {
  const outcome: Outcome = { files: 0, damage: [] };
  const remaining = allMedia(db);
  const copyRemaining = async () => {
    for await (const row of remaining) {
      const { bytes, fault } = await examineFile(from, row);
      if (fault) outcome.damage.push(describeFile(row, fault));
      else {
        await to.put(row.file_key, bytes);
        outcome.files++;
      }
    }
  };
  await Promise.all(Array.from({ length: 8 }, copyRemaining));
  return outcome;
}
