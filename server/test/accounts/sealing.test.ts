import type { RecoveryCodes, TwoFactorSetup } from '@incident/core/accounts/twoFactor';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test } from 'vitest';
import { addWebhook, allowLoopback } from '../outbound/setUp';
import { tablesWith } from '../privacy/support';
import { codeAt } from '../support/authenticator';
import { Client, registerAdmin, testPassword as password } from '../support/client';
import { startReceiver } from '../support/receiver';
import { startTestServer } from '../support/server';

test('a key seals stored and new secrets, and losing it costs no more than a recovery code', async () => {
  let time = Date.now();
  const start = (SECRETS_KEY?: string, store = undefined) =>
    startTestServer({ env: { ...allowLoopback, LOG_LEVEL: 'silent', SECRETS_KEY }, now: () => time, store });
  let server = await start();
  onTestFinished(() => server.close());
  const admin = await registerAdmin(server.url);
  const { key } = await admin.ok<TwoFactorSetup>('POST', '/me/two-factor', { password });
  const { recoveryCodes } = await admin.ok<RecoveryCodes>('POST', '/me/two-factor/confirm', {
    code: codeAt(key, time),
  });
  async function restart(secretsKey: string) {
    await server.stop();
    time += 30_000;
    server = await start(secretsKey, server.store);
    admin.url = server.url;
  }
  const signIn = async (code: string) =>
    (await new Client(server.url).request('POST', '/auth/login', { email: admin.email, password, code }))
      .status;
  expect(await tablesWith(server, new RegExp(key))).toEqual(['authenticators']);

  await restart('a'.repeat(32));
  const receiver = await startReceiver();
  const hook = await addWebhook(admin, 'incident.reported', receiver.url);
  expect(await tablesWith(server, new RegExp(`${key}|whsec_`))).toEqual([]);
  expect(await signIn(codeAt(key, time))).toBe(200);
  await admin.ok('POST', `/webhooks/${hook.id}/test`);
  const [{ body, headers }] = receiver.calls;
  expect(new Webhook(hook.secret).verify(body, headers)).toMatchObject({ event: 'test' });

  await restart('b'.repeat(32));
  expect(await signIn(codeAt(key, time))).not.toBe(200);
  expect(await signIn(recoveryCodes[0]!)).toBe(200);
  await admin.ok('POST', `/webhooks/${hook.id}/test`);
  expect(await admin.ok('GET', '/webhooks')).toMatchObject({ items: [{ lastFailure: 'secret_unreadable' }] });
  expect(receiver.calls).toHaveLength(1);
});
