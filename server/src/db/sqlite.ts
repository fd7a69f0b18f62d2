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

export const sqliteFile = (dataDir: string) => path.join(dataDir, 'incidents.db');

function open(file: string): SqliteDatabase {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file, { timeout: 30_000 });
  // Takes effect on a new file only. Several 1 kB records share a page of this size without overflow.
  database.pragma('page_size = 8192');
  database.pragma('journal_mode = WAL');
  // In WAL mode the default leaves a commit in the system's cache; an acknowledged write must be on disk.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted text is overwritten rather than left in the file's free pages.
  database.pragma('secure_delete = ON');

  const statements = new LRUCache<string, Database.Statement>({
    maxSize: 250_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  return { prepare: (sql) => statements.memo(sql), close: () => database.close() };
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

export function sqliteDialect(dataDir: string): Dialect {
  const config = { database: async () => open(sqliteFile(dataDir)) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
