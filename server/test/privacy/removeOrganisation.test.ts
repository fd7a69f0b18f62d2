import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addWebhook, keyClient, setUp } from '../outbound/setUp';
import { registerAdmin } from '../support/client';
import { hangPoster } from '../support/guest';
import { testPhoto } from '../support/photos';
import { runCommand } from '../support/process';
import { startReceiver } from '../support/receiver';
import { tablesWith } from './support';

test('the operator removes one organisation whole, and only by its name', { timeout: 120_000 }, async () => {
  const { server, admin, reporter, settle } = await setUp();
  const other = await registerAdmin(server.url);
  const otherId = await other.report();
  const [id, photoId] = [await reporter.report(), randomUUID()];
  await reporter.upload('incident', id, await testPhoto(), { id: photoId });
  await Promise.all([
    keyClient(admin),
    hangPoster(admin),
    addWebhook(admin, 'rule', (await startReceiver()).url),
  ]);
  await admin.ok('POST', `/members/${reporter.uid}/reset-link`);
  await settle();
  const { file_key } = await server.services.db
    .selectFrom('media')
    .select('file_key')
    .executeTakeFirstOrThrow();
  const remove = (...rest: string[]) =>
    runCommand(['remove-organisation', admin.email, ...rest], server.store.env);

  const [shown, mistyped] = await Promise.all([remove(), remove('--confirm', 'Test')]);
  expect(shown).toMatchObject({
    code: 0,
    output: expect.stringContaining('Members: 3. Incidents: 1. Files: 1.'),
  });
  expect(mistyped.code).toBe(1);
  expect(await admin.find('incident', id)).toBeDefined();

  expect((await remove('--confirm', 'Test Bouw')).code).toBe(0);
  expect(await tablesWith(server, new RegExp([admin.orgId, admin.uid, reporter.uid, id].join('|')))).toEqual([
    'removed_organisations',
  ]);
  expect(await server.services.files.open(file_key)).toBeUndefined();
  expect((await reporter.request('GET', '/sync')).body.error?.code).toBe('deactivated');
  expect(await other.find('incident', otherId)).toBeDefined();
});
