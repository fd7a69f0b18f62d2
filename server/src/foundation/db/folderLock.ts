import path from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../operatorError';

/**
 * Servers and backups share a data folder; a restore or a move needs it alone. The lock is SQLite's own, on an
 * empty file: the system drops it when its process dies, and it works when the store itself is damaged.
 * Gives the function that releases it.
 */
export function lockFolder(dataDir: string, mode: 'shared' | 'alone'): () => void {
  const lock = new Database(path.join(dataDir, 'in-use.lock'), { timeout: 0 });
  try {
    lock.exec(mode === 'alone' ? 'begin exclusive' : 'begin; select count(*) from sqlite_schema');
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      mode === 'alone'
        ? `The store in ${dataDir} is in use. Stop the server first; nothing was changed.`
        : `The store in ${dataDir} is being restored or moved. Try again when that has finished.`,
    );
  }
  return () => void lock.close();
}
