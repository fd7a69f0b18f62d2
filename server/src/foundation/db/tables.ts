import type { Kysely } from 'kysely';

/**
 * Every table. Each capability adds its own beside its migrations, with `declare module './tables'`.
 * Columns are text or numbers only (times in milliseconds as `bigint`), which both databases bind alike.
 */
export interface Tables {
  store_info: { name: 'format' | 'secret' | 'clock' | 'first organisation'; value: string };
}

/**
 * The database or a transaction on it. SQLite has one connection: inside a transaction use only that
 * transaction, since a query on the database itself would wait for it for ever.
 */
export type Db = Kysely<Tables>;
