import { sql, SqliteAdapter, type RawBuilder } from 'kysely';
import type { Db } from './tables';

/** One text value as UTF-8. SQLite hands its bytes over undecoded; PostgreSQL would send them as hex, at twice the size. */
export async function selectBytes(
  db: Db,
  text: RawBuilder<unknown>,
  from: RawBuilder<unknown>,
): Promise<Buffer> {
  const value = db.getExecutor().adapter instanceof SqliteAdapter ? sql`cast(${text} as blob)` : text;
  const { rows } = await sql<{
    value: Buffer | string | null;
  }>`select ${value} as value from ${from}`.execute(db);
  const found = rows[0]?.value ?? '';
  return typeof found === 'string' ? Buffer.from(found) : found;
}
