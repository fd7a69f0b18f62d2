import { CompiledQuery, type Compilable } from 'kysely';
import { chunks } from './chunks';
import { keepPlanned } from './statement';
import type { Db } from './tables';

/** Every connection holds a plan for each size, and in larger inserts the planning weighs little. */
const mostRowsKeptPlanned = 20;

/**
 * An insert of many rows whose SQL is built once for each number of rows, since building it costs about as much
 * as running it. Every row must have the same keys in the same order, and `build` must add no parameters.
 */
export function bulkInsert<Row extends object>(build: (db: Db, rows: Row[]) => Compilable) {
  const byDialect = new WeakMap<object, Map<number, string>>();

  return async (db: Db, rows: readonly Row[]) => {
    const { adapter } = db.getExecutor();
    const statements = byDialect.get(adapter) ?? new Map<number, string>();
    byDialect.set(adapter, statements);
    for (const part of chunks(rows, 125)) {
      const statement = statements.get(part.length) ?? build(db, part).compile().sql;
      statements.set(part.length, statement);
      if (part.length <= mostRowsKeptPlanned) keepPlanned(statement);
      const parameters: unknown[] = [];
      for (const row of part) for (const column in row) parameters.push(row[column]);
      await db.executeQuery(CompiledQuery.raw(statement, parameters));
    }
  };
}
