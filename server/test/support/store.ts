import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import type { Environment } from '../../src/foundation/settings';

/** An empty store: embedded, or a database of its own on the PostgreSQL server at `TEST_DATABASE_URL`. */
export interface TestStore {
  /** The settings that point a server at it. */
  env: Environment & { DATA_DIR: string };
  /** A copy of all that it holds, as a backup would have it. No server may be running on it. */
  copy(): Promise<TestStore>;
  remove(): Promise<void>;
}

export const postgresUrl = process.env.TEST_DATABASE_URL;

/** The `S3_*` settings of a bucket on loopback. */
export const s3Settings: Environment | undefined = JSON.parse(process.env.TEST_S3 ?? 'null') ?? undefined;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export const temporaryFolder = () => mkdtemp(path.join(tmpdir(), 'incident-test-'));

export async function createStore(from?: { folder: string; database: string }): Promise<TestStore> {
  const folder = await temporaryFolder();
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (from) await cp(from.folder, folder, { recursive: true });
  if (postgresUrl) await administer(`create database ${database} ${from ? `template ${from.database}` : ''}`);
  return {
    env: {
      ...s3Settings,
      DATA_DIR: folder,
      DATABASE_URL: postgresUrl && Object.assign(new URL(postgresUrl), { pathname: database }).href,
    },
    copy: () => createStore({ folder, database }),
    async remove() {
      await rm(folder, { recursive: true, force: true });
      if (postgresUrl) await administer(`drop database if exists ${database} with (force)`);
    },
  };
}
