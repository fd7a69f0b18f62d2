import { expect, test } from 'vitest';
import { hashPassword } from '../../src/foundation/auth/secrets';
import { Client, registerAdmin, testPassword } from '../support/client';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();
const refused = { status: 400, body: { error: { code: 'common_password', field: 'password' } } };
const post = (path: string, body: object) => new Client(server.url).request('POST', path, body);

test.each(['password', 'PassWord1', 'wachtwoord', 'Welkom01', '12345678 ', 'aaaaaaaa', '        '])(
  '"%s" cannot start an organisation',
  async (password) => {
    const organisation = { name: 'Kade', industry: 'general' };
    const person = { name: 'Anna', email: 'anna@example.com', password };
    expect(await post('/auth/register', { ...person, organisation })).toMatchObject(refused);
  },
);

test('joining, changing and resetting refuse one too, and use up neither invite nor link', async () => {
  const admin = await registerAdmin(server.url);
  const { code } = await admin.ok<{ code: string }>('POST', '/invites', { role: 'reporter' });
  const colleague = await admin.invite('reporter');
  const { url } = await admin.ok<{ url: string }>('POST', `/members/${colleague.uid}/reset-link`);
  for (const [path, rest] of Object.entries({
    '/auth/register': { name: 'Sam', email: 'sam@example.com', inviteCode: code },
    '/auth/reset-password': { token: new URL(url).searchParams.get('token') },
    '/me/password': { currentPassword: testPassword },
  })) {
    expect(await admin.request('POST', path, { ...rest, password: 'password' }), path).toMatchObject(refused);
    await admin.ok('POST', path, { ...rest, password: 'a password among words' });
  }
});

test('a common password that was set earlier still signs in', async () => {
  const { uid, email } = await registerAdmin(server.url);
  const stored = { password_hash: await hashPassword('password') };
  await server.services.db.updateTable('accounts').set(stored).where('uid', '=', uid).execute();
  expect((await post('/auth/login', { email, password: 'password' })).status).toBe(200);
});
