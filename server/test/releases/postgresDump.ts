import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import pg from 'pg';
import { startPostgres } from '../../../scripts/postgres.mjs';
import { runCommand } from '../support/process';
import { temporaryFolder } from '../support/store';

const dumpOf = (archive: string) => archive.replace('.tar.gz', '.postgres.sql.gz');

/** Lets a release move its embedded store to PostgreSQL, and keeps a dump of that. `entry` names another release. */
export async function writeDump(archive: string, entry?: string[]) {
  const [postgres, DATA_DIR] = [await startPostgres(), await temporaryFolder()];
  if (!postgres) throw new Error('Install PostgreSQL first.');
  execFileSync('tar', ['-xzf', archive, '-C', DATA_DIR]);
  const { code, output } = await runCommand(
    ['move-to-postgres'],
    { DATA_DIR, DATABASE_URL: postgres.url },
    entry,
  );
  if (code !== 0) throw new Error(output);
  const dump = execFileSync(path.join(postgres.programs, 'pg_dump'), [
    '--inserts',
    '--no-owner',
    postgres.url,
  ]);
  // These lines are for psql, or for a server no older than this one.
  writeFileSync(dumpOf(archive), gzipSync(String(dump).replace(/^(\\(un)?restrict|SET) .*\n/gm, '')));
  postgres.stop();
  rmSync(DATA_DIR, { recursive: true });
}

export async function loadDump(archive: string, databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(String(gunzipSync(readFileSync(dumpOf(archive))))).finally(() => client.end());
}
