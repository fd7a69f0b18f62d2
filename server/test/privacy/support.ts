import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Findings } from '@incident/core/privacy/protocol';
import { sql } from 'kysely';
import type { TestMember } from '../support/client';
import type { TestDevice } from '../support/device';
import type { TestServer } from '../support/server';

/** The tables that have a row which matches. */
export async function tablesWith({ services: { db } }: TestServer, marker: RegExp): Promise<string[]> {
  const found: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (marker.test(JSON.stringify(rows))) found.push(name);
  }
  return found.sort();
}

/** The files of the data folder whose bytes match. */
export async function filesWith({ store }: TestServer, marker: RegExp): Promise<string[]> {
  const found: string[] = [];
  for (const name of await readdir(store.env.DATA_DIR, { recursive: true })) {
    const bytes = await readFile(path.join(store.env.DATA_DIR, name), 'latin1').catch(() => '');
    if (marker.test(bytes)) found.push(name);
  }
  return found;
}

export const allOn = (device: TestDevice) =>
  [
    ...[...device.storage.values].flat(),
    ...[...device.files.files.values()].map(({ content }) => `${content}`),
  ].join();

export const findingsOf = (admin: TestMember, name: string) =>
  admin.ok<Findings>('POST', '/privacy/findings', { name });

export const erase = (admin: TestMember, { terms }: Findings, items: Findings['items']) =>
  admin.ok('POST', '/privacy/erasures', { terms, keys: items.map(({ key }) => key) });

export const pdfNaming = (name: string) => Buffer.from(`%PDF-1.4\n% Signed, ${name}\n%%EOF\n`);
