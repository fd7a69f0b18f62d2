import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { testPhoto } from '../server/test/support/photos';
import { productUnderTest, shown } from './support/product';
import { photoWidths } from './support/report';

const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'incident-e2e-'));
afterAll(() => rm(DATA_DIR, { recursive: true, force: true }));
const product = productUnderTest({ DATA_DIR, LOG_LEVEL: 'silent' });

async function withPhoto() {
  const admin = await product.newOrganisation();
  const headers = { authorization: `Bearer ${admin.token}` };
  const id = randomUUID();
  const recordId = await admin.report();
  await admin.push({ entity: 'incident', recordId, add: { photoPaths: [`media/${id}`] } });
  const body = new FormData();
  for (const [name, value] of Object.entries({ id, recordId, entity: 'incident' })) body.set(name, value);
  body.set('file', new Blob([new Uint8Array(await testPhoto({ width: 3200, height: 2400 }))]), 'photo.jpg');
  await fetch(`${product.url}/media`, { method: 'POST', headers, body });
  return { admin, headers, id, recordId };
}

test('a browser that only looked at a photo sends it back when the server has lost it', async () => {
  const { admin, headers, id, recordId } = await withPhoto();
  const download = () => fetch(`${product.url}/media/${id}`, { headers });
  const served = Buffer.from(await (await download()).arrayBuffer());

  const { page } = await product.open(admin, { path: `/incident/${recordId}` });
  await expect.poll(() => photoWidths(page)).toEqual([1600]);
  await rm(path.join(DATA_DIR, 'media'), { recursive: true });
  expect((await download()).status).toBe(404);

  // Any news ends the pull that is waiting, which else takes up to 25 seconds.
  await admin.report();
  await expect.poll(async () => (await download()).status).toBe(200);
  expect(served.equals(Buffer.from(await (await download()).arrayBuffer()))).toBe(true);
});

test('a photo that the server has lost is called lost, not on its way', async () => {
  const { admin, recordId } = await withPhoto();
  await rm(path.join(DATA_DIR, 'media'), { recursive: true });
  const { page, screenshot } = await product.open(admin, { path: `/incident/${recordId}`, language: 'nl' });
  await shown(page, 'Ontbreekt').scrollIntoViewIfNeeded();
  await screenshot('lost-photo');
});
