import { existsSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { openDatabase } from '../db/open';
import { sqliteFile } from '../db/sqlite';
import type { Db } from '../db/tables';
import type { FileStore } from '../files/fileStore';
import { createLog } from '../log';
import { OperatorError } from '../operatorError';
import { migrations } from '../services';
import type { Settings } from '../settings';

/** Opening would make an empty store, and a mistyped folder would pass for an empty backup. */
export function requireEmbeddedStore({ DATA_DIR }: Settings) {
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

export async function fileKeys(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('media').select('file_key').execute();
  return rows.map((row) => row.file_key);
}

export async function readFile(files: FileStore, key: string): Promise<Buffer | undefined> {
  const stream = await files.open(key);
  return stream && buffer(stream);
}

export interface FileCount {
  files: number;
  /** Files that the database names and that were not there. */
  missing: number;
}

export async function copyFiles(keys: readonly string[], from: FileStore, to: FileStore): Promise<FileCount> {
  const count = { files: 0, missing: 0 };
  const remaining = keys.values();
  const copyRemaining = async () => {
    for (const key of remaining) {
      const bytes = await readFile(from, key);
      if (bytes) await to.put(key, bytes);
      count[bytes ? 'files' : 'missing']++;
    }
  };
  await Promise.all(Array.from({ length: 8 }, copyRemaining));
  return count;
}
