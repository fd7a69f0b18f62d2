import { randomBytes } from 'node:crypto';
import { Kysely, Migrator, type Migration } from 'kysely';
import type { Logger } from 'pino';
import { explainAs, OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import type { Db, Tables } from './tables';

/** Migrations by name. They run in the order of their names, so each starts with a number. */
export type Migrations = Record<string, Migration>;

/** Raised when stored values change meaning without a migration. An unknown migration also marks a newer store. */
export const storeFormat = 1;

const storeInfo: Migration = {
  async up(db: Db) {
    await db.schema
      .createTable('store_info')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('value', 'text', (column) => column.notNull())
      .execute();
    await db
      .insertInto('store_info')
      .values([
        { name: 'format', value: String(storeFormat) },
        { name: 'secret', value: randomBytes(32).toString('base64url') },
      ])
      .execute();
  },
};

export async function readStoreInfo(db: Db, name: Tables['store_info']['name']): Promise<string> {
  const row = await db
    .selectFrom('store_info')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return row.value;
}

const withStoreInfo = (migrations: Migrations): Migrations => ({ '000-store': storeInfo, ...migrations });

export const holdsStore = async (db: Db) =>
  (await db.introspection.getTables()).some((table) => table.name === 'store_info');

export async function refuseNewerStore(db: Db, migrations: Migrations) {
  const known = withStoreInfo(migrations);
  const store = db.withTables<{ kysely_migration: { name: string } }>();
  if (!(await holdsStore(db))) return;
  const applied = await store.selectFrom('kysely_migration').select('name').execute();
  if (Number(await readStoreInfo(db, 'format')) > storeFormat || applied.some(({ name }) => !known[name])) {
    throw new OperatorError(
      'This store was written by a newer release. Upgrade the server; nothing was changed.',
    );
  }
}

export interface OpenOptions {
  /** The caller has taken `lockFolder` itself. */
  holdsLock?: boolean;
  /** Sees the error of every query that fails. */
  onError?(error: unknown): unknown;
}

/** To PostgreSQL or the embedded store, as it is. */
export async function connect(
  settings: Settings,
  log: Logger,
  { holdsLock, onError }: OpenOptions = {},
): Promise<Db> {
  const dialect = settings.DATABASE_URL
    ? (await import('./postgres')).postgresDialect(settings.DATABASE_URL, log)
    : (await import('./sqlite')).sqliteDialect(settings.DATA_DIR, holdsLock);
  return new Kysely<Tables>({
    dialect,
    log: (event) => void (event.level === 'error' && onError?.(event.error)),
  });
}

/** Connects, and brings the store up to date. */
export async function openDatabase(
  settings: Settings,
  migrations: Migrations,
  log: Logger,
  options?: OpenOptions,
): Promise<Db> {
  const db = await connect(settings, log, options);
  try {
    await refuseNewerStore(db, migrations);
    const provider = { getMigrations: async () => withStoreInfo(migrations) };
    const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
    if (error) throw error;
    return db;
  } catch (error) {
    await db.destroy();
    return explainAs(
      settings.DATABASE_URL
        ? 'Setting DATABASE_URL: cannot open the database'
        : `Setting DATA_DIR: cannot open the store in ${settings.DATA_DIR}`,
    )(error);
  }
}
