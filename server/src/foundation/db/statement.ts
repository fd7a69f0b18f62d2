import type { Compilable, CompiledQuery, RawBuilder } from 'kysely';
import type { Db } from './tables';

/** The name under which PostgreSQL keeps each fixed statement's plan, by its SQL. */
export const statementNames = new Map<string, string>();

export function keepPlanned(sql: string) {
  if (!statementNames.has(sql)) statementNames.set(sql, `s${statementNames.size}`);
}

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A query on the path of every request, built once: building SQL costs several times as much as running it.
 * `build` gets stand-ins for the values, so it may bind them but never look at them.
 */
export function statement<Values extends object, Row>(
  build: (values: Values, db: Db) => Compilable<Row> | RawBuilder<Row>,
) {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();

  function compile(db: Db): CompiledQuery<Row> {
    const slots = new Proxy({} as Values, { get: (_values, name) => new Slot(String(name)) });
    const compiled = build(slots, db).compile(db);
    keepPlanned(compiled.sql);
    byDialect.set(db.getExecutor().adapter, compiled);
    return compiled;
  }

  return async (db: Db, values: Values): Promise<Row[]> => {
    const { sql, query, queryId, parameters } = byDialect.get(db.getExecutor().adapter) ?? compile(db);
    const bound = parameters.map((one) => (one instanceof Slot ? values[one.name as keyof Values] : one));
    return (await db.executeQuery<Row>({ sql, query, queryId, parameters: bound })).rows;
  };
}
