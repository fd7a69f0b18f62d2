import type { HistoryReply } from '@incident/core/sync/history';
import { expect, test } from 'vitest';
import { registerAdmin, type TestMember } from '../support/client';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();

async function pagesOf(member: TestMember, id: string) {
  const pages: HistoryReply[] = [];
  do {
    const query = pages.length > 0 ? `?cursor=${pages.at(-1)!.next}` : '';
    pages.push(await member.ok<HistoryReply>('GET', `/incidents/${id}/history${query}`));
  } while (pages.at(-1)!.next);
  return pages;
}

const editsOf = (recordId: string, field: string, values: string[]) =>
  values.map((value) => ({ entity: 'incident' as const, recordId, fields: { [field]: value } }));

test('a long history comes 500 entries at a time, and its first page knows the first value of what was edited last', async () => {
  const admin = await registerAdmin(server.url);
  const id = await admin.report({ title: 'First words', description: 'Version 0' });
  const versions = Array.from({ length: 500 }, (_, index) => `Version ${index + 1}`);
  await admin.push(editsOf(id, 'description', versions));
  await admin.edit('incident', id, { title: 'Later words' });

  const pages = await pagesOf(admin, id);
  expect(pages.map(({ entries }) => entries.length)).toEqual([500, 2]);
  const changes = pages.flatMap(({ entries }) => entries).flatMap((entry) => entry.changes);
  const valuesOf = (name: string) => changes.filter(({ field }) => field === name).map(({ to }) => to);
  expect(valuesOf('description')).toEqual(['Version 0', ...versions]);
  expect(valuesOf('title')).toEqual(['First words', 'Later words']);
  expect((await admin.request('GET', `/incidents/${id}/history?cursor=soon`)).status).toBe(400);
});

test('a page of long texts ends at about a megabyte', async () => {
  const admin = await registerAdmin(server.url);
  const id = await admin.report();
  const texts = Array.from({ length: 300 }, (_, index) => `${index} ${'é'.repeat(1900)}`);
  await admin.push(editsOf(id, 'description', texts));

  const pages = await pagesOf(admin, id);
  expect(pages.flatMap(({ entries }) => entries)).toHaveLength(301);
  expect(Math.max(...pages.map((page) => Buffer.byteLength(JSON.stringify(page))))).toBeLessThan(1.1e6);
});
