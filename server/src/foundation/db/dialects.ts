import { sql, SqliteAdapter, type RawBuilder } from 'kysely';
import type { Db } from './tables';

// The few expressions that the two databases spell differently.

const isSqlite = (db: Db) => db.getExecutor().adapter instanceof SqliteAdapter;

/** SQLite hands a text's bytes over undecoded. PostgreSQL would send them as hex, at twice the size, so it sends text. */
export const undecoded = (db: Db, text: RawBuilder<unknown>) =>
  isSqlite(db) ? sql<Buffer | string | null>`cast(${text} as blob)` : sql<Buffer | string | null>`${text}`;

/** UTF-8 bytes for a text column. Both databases read this cast so, but SQLite would store a blob without it. */
export const asText = (bytes: Buffer | null) => sql<string | null>`cast(${bytes} as text)`;

/** Whether a column is in a list of texts, given as one JSON parameter, so that one statement serves every length. */
export const isAmong = (db: Db, column: string, json: string) =>
  isSqlite(db)
    ? sql<boolean>`${sql.ref(column)} in (select value from json_each(${json}))`
    : sql<boolean>`${sql.ref(column)} = any(array(select json_array_elements_text(${json})))`;
