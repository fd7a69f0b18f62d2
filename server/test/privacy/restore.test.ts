import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/commands/backup';
import { carryOver } from '../../src/commands/carryOver';
import { restore } from '../../src/commands/restore';
import { scratchFolder, serve, settingsOf } from '../operations/support';
import { addWebhook, keyClient } from '../outbound/setUp';
import { codeAt } from '../support/authenticator';
import { Client, registerTeam, testPassword } from '../support/client';
import { hangPoster } from '../support/guest';
import { startTestServer } from '../support/server';
import { MARKER, NAME, plant } from './person';
import { erase, findingsOf, tablesWith } from './support';

test('whoever was erased after a backup is in no table once it is restored, and the rest is as it was', async () => {
  const { server, admin, leaver, id } = await plant();
  await server.stop();
  const backup = await server.store.copy();
  const later = await startTestServer({ store: server.store });
  const found = await findingsOf(await admin.login(later.url), NAME);
  await erase(admin, found, found.items);
  await later.stop();

  const { DATA_DIR, DATABASE_URL } = server.store.env;
  const replaced = DATABASE_URL ? new URL(DATABASE_URL).pathname.slice(1) : DATA_DIR;
  expect(await carryOver(settingsOf(backup.env), replaced)).toEqual([]);
  const restored = await startTestServer({ store: backup });
  onTestFinished(restored.close);
  expect(await tablesWith(restored, MARKER)).toEqual([]);
  expect(await tablesWith(restored, new RegExp(leaver.email))).toEqual([]);
  expect(await restored.services.db.selectFrom('media').select('id').execute()).toEqual([]);
  expect(await (await admin.login(restored.url)).find('incident', id)).toMatchObject({
    status: 'closed',
    title: '[…] fell',
    description: 'A colleague slipped',
    standardFields: { witnesses: '[…], Ada Lin' },
  });
  expect(await admin.all('injury')).toMatchObject([{ personName: '[…]', treatment: 'doctor' }]);
});

test('what was revoked after a backup stays so, unless it is restored as it was', async () => {
  const env = { DATA_DIR: await scratchFolder(), WEBHOOK_ALLOWED_HOSTS: '127.0.0.1' };
  let server = await serve(env);
  const { admin, coordinator, reporter } = await registerTeam(server.url);
  const [revoked, kept] = [await keyClient(admin), await keyClient(admin)];
  const poster = await hangPoster(admin);
  const hook = await addWebhook(admin, 'incident.closed', server.url);
  const { code } = await admin.ok<{ code: string }>('POST', '/invites', { role: 'admin' });
  const file = path.join(await scratchFolder(), 'backup.tar.gz');
  await backUp(settingsOf(env), file);

  for (const route of [
    `api-keys/${revoked.id}`,
    `posters/${poster.id}`,
    `webhooks/${hook.id}`,
    `invites/${code}`,
  ])
    await admin.ok('DELETE', `/${route}`);
  await admin.edit('member', reporter.uid, { active: false });
  const password = 'a sentence that nobody guesses';
  await coordinator.ok('POST', '/me/password', { currentPassword: testPassword, password });
  const { key } = await coordinator.ok<{ key: string }>('POST', '/me/two-factor', { password });
  await coordinator.ok('POST', '/me/two-factor/confirm', { code: codeAt(key, Date.now()) });

  async function waysInAfter(options: object) {
    await server.stop();
    const { notCarried } = await restore(settingsOf(env), file, options);
    server = await serve(env);
    const refusal = async (token: string | undefined, method: string, route: string, body?: object) =>
      (await new Client(server.url, token).request(method, route, body)).body.error?.code ?? 'works';
    const signIn = (email: string, given: string) =>
      refusal(undefined, 'POST', '/auth/login', { email, password: given });
    const { items } = await (
      await admin.login(server.url)
    ).ok<{ items: { active: boolean }[] }>('GET', '/webhooks');
    const joining = { name: 'Ada', email: 'ada@example.test', password, inviteCode: code };
    return {
      isWhole: notCarried.length === 0,
      keys: [
        await refusal(revoked.token, 'GET', '/api/v1/sites'),
        await refusal(kept.token, 'GET', '/api/v1/sites'),
      ],
      poster: await refusal(undefined, 'GET', `/guest/${poster.token}/place`),
      webhook: items[0]?.active,
      isInvited: (await refusal(undefined, 'POST', '/auth/register', joining)) === 'works',
      reporter: await signIn(reporter.email, testPassword),
      coordinator: [await signIn(coordinator.email, testPassword), await signIn(coordinator.email, password)],
    };
  }
  expect(await waysInAfter({})).toEqual({
    isWhole: true,
    keys: ['invalid_api_key', 'works'],
    poster: 'not_found',
    webhook: false,
    isInvited: false,
    reporter: 'deactivated',
    coordinator: ['wrong_credentials', 'code_required'],
  });
  expect(await waysInAfter({ asItWas: true })).toEqual({
    isWhole: false,
    keys: ['works', 'works'],
    poster: 'works',
    webhook: true,
    isInvited: true,
    reporter: 'works',
    coordinator: ['works', 'wrong_credentials'],
  });
});
