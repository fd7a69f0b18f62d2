import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { lockFolder } from './folderLock';
import { refuseLostDatabase } from './lostStore';

export const sqliteFile = (dataDir: string) => path.join(dataDir, 'incidents.db');

const busyMilliseconds = 30_000;
const quietMilliseconds = 2000;

/**
 * Moves the write-ahead log into the file and empties it. Done in a quiet moment it delays no request, and it
 * takes deleted text out of the log. It never waits for another process: the next quiet moment will do.
 */
function checkpoint(database: Database.Database) {
  database.pragma('busy_timeout = 0');
  try {
    database.pragma('wal_checkpoint(TRUNCATE)');
  } catch {
    // A full disk, say. The log still holds every commit, and the next write reports the fault.
  }
  database.pragma(`busy_timeout = ${busyMilliseconds}`);
}

function configure(database: Database.Database) {
  // Takes effect on a new file only. Several 1 kB records share a page of this size without overflow.
  database.pragma('page_size = 8192');
  database.pragma('journal_mode = WAL');
  // In WAL mode the default leaves a commit in the system's cache; an acknowledged write must be on disk.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted text is overwritten rather than left in the file's free pages.
  database.pragma('secure_delete = ON');
  // Else every statement of many rows copies the pages that it changes to a temporary file.
  database.pragma('temp_store = MEMORY');
}

async function open(dataDir: string, holdsLock: boolean): Promise<SqliteDatabase> {
  await refuseLostDatabase(sqliteFile(dataDir), dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const unlock = holdsLock ? undefined : lockFolder(dataDir, 'shared');
  const database = new Database(sqliteFile(dataDir), { timeout: busyMilliseconds });
  const close = () => {
    database.close();
    unlock?.();
  };
  try {
    configure(database);
  } catch (error) {
    close();
    throw error;
  }

  const whenQuiet = setTimeout(
    () => (database.inTransaction ? whenQuiet.refresh() : checkpoint(database)),
    quietMilliseconds,
  ).unref();
  const statements = new LRUCache<string, Database.Statement>({
    maxSize: 250_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  return {
    prepare(sql) {
      if (sql === 'commit') whenQuiet.refresh();
      return statements.memo(sql);
    },
    close() {
      clearTimeout(whenQuiet);
      close();
    },
  };
}

/** Takes the write lock at the start: a later upgrade fails at once if another process has written. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite does roll back schema changes, so a crash during a migration leaves the old store. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(dataDir: string, holdsLock = false): Dialect {
  const config = { database: () => open(dataDir, holdsLock) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
