import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { statementNames } from './statement';

const connectionsPerProcess = 10;

/** Kysely sends every query without a name, and PostgreSQL would parse and plan each one anew. */
function keepPlans(client: pg.PoolClient) {
  const query = client.query.bind(client);
  Object.assign(client, {
    query: (text: string, values: unknown[]) => query({ text, values, name: statementNames.get(text) }),
  });
}

export function postgresDialect(connectionString: string, log: Logger): Dialect {
  // Our big integers are counters and milliseconds, far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    max: connectionsPerProcess,
    connectionTimeoutMillis: 15_000,
  });
  // Without listeners, a restart of the database would end this process. The pool reconnects by itself.
  pool.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'));
  pool.on('connect', (client) => keepPlans(client.on('error', () => undefined)));
  return new PostgresDialect({ pool });
}
