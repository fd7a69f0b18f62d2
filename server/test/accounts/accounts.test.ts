import { randomUUID } from 'node:crypto';
import type { Invite, SignedIn } from '@incident/core/accounts/protocol';
import { DAY, MINUTE } from '@incident/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { isLocalOnly } from '../../src/foundation/http/localOnly';
import { Client, registerAdmin, registerTeam, testPassword } from '../support/client';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();
const organisation = { name: 'De Vries Bouw', industry: 'construction' };
const newEmail = () => `${randomUUID()}@example.com`;

const register = (details: object) =>
  new Client(server.url).request<SignedIn>('POST', '/auth/register', {
    email: newEmail(),
    password: testPassword,
    name: 'Anna',
    ...details,
  });
const login = (email: string, password = testPassword) =>
  new Client(server.url).request<SignedIn>('POST', '/auth/login', { email, password });

describe('registering and signing in', () => {
  test('the founder is admin, and their address matches whatever its case and spaces', async () => {
    const { body } = await register({
      email: ' Anna@Example.COM ',
      organisation: { ...organisation, timeZone: 'Europe/Lisbon' },
    });
    expect(body.member).toMatchObject({
      role: 'admin',
      email: 'anna@example.com',
      orgId: body.organisation.id,
    });
    expect(body.organisation).toMatchObject({ ...organisation, timeZone: 'Europe/Lisbon' });
    expect((await login('ANNA@example.com  ')).body.member.uid).toBe(body.member.uid);
    expect(await register({ email: 'anna@EXAMPLE.com', organisation })).toMatchObject({
      status: 409,
      body: { error: { code: 'email_taken', field: 'email' } },
    });
  });

  test.each([
    [{ email: 'no address', organisation }, 'invalid_email', 'email'],
    [{ password: 'short', organisation }, 'too_short', 'password'],
    [{ name: '  ', organisation }, 'required', 'name'],
    [{ organisation: { ...organisation, industry: 'mining' } }, 'invalid', 'organisation.industry'],
    [{ organisation: { ...organisation, timeZone: 'Mars/Olympus' } }, 'invalid', 'organisation.timeZone'],
    [{}, 'required', 'organisation'],
    [{ inviteCode: 'AAAA2222' }, 'invite_unknown', 'inviteCode'],
    [{ inviteCode: 'AAAA222\u0000' }, 'invite_unknown', 'inviteCode'],
  ])('refuses %j beside its field', async (details, code, field) => {
    expect(await register(details)).toMatchObject({ status: 400, body: { error: { code, field } } });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const admin = await registerAdmin(server.url);
    const wrong = await login(admin.email, 'not the password');
    expect(wrong).toMatchObject({ status: 401, body: { error: { code: 'wrong_credentials' } } });
    expect((await login(newEmail())).body).toEqual(wrong.body);
  });

  test('the store holds neither passwords nor tokens', async () => {
    const admin = await registerAdmin(server.url);
    const { db } = server.services;
    const account = await db
      .selectFrom('accounts')
      .selectAll()
      .where('uid', '=', admin.uid)
      .executeTakeFirstOrThrow();
    expect(account.password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(admin.token);
  });

  test('signing out ends that sign-in only', async () => {
    const admin = await registerAdmin(server.url);
    const second = new Client(server.url, (await login(admin.email)).body.token);
    await admin.ok('POST', '/auth/logout');
    expect((await admin.request('GET', '/sync')).body.error?.code).toBe('unauthorized');
    expect((await second.request('GET', '/sync')).status).toBe(200);
  });

  test('ten wrong guesses pause one account, for a quarter of an hour', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    const guesses = await Promise.all(Array.from({ length: 14 }, () => login(admin.email, 'guess')));
    expect(guesses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(4).fill(429),
    ]);
    expect((await login(admin.email)).status).toBe(429);
    expect((await login(reporter.email)).status).toBe(200);
    expect((await admin.request('GET', '/sync')).status).toBe(200);
    server.advanceClock(15 * MINUTE);
    expect((await login(admin.email)).status).toBe(200);
  });

  test('a crew of 200 behind one address is never throttled', async () => {
    const statuses = await Promise.all(
      Array.from({ length: 200 }, async () => (await login(newEmail())).status),
    );
    expect(new Set(statuses)).toEqual(new Set([401]));
    expect((await login((await registerAdmin(server.url)).email)).status).toBe(200);
  });
});

describe('invites', () => {
  test('a code is for one person, however it is typed', async () => {
    const admin = await registerAdmin(server.url);
    const invite = await admin.ok<Invite>('POST', '/invites', { role: 'coordinator' });
    expect(invite).toMatchObject({ link: `${server.url}/join?code=${invite.code}`, localOnly: true });
    const inviteCode = ` ${invite.code.slice(0, 4)}-${invite.code.slice(4)}`.toLowerCase();
    const replies = await Promise.all([register({ inviteCode }), register({ inviteCode })]);
    expect(replies.map(({ body }) => body.error?.code ?? body.member.role).sort()).toEqual([
      'coordinator',
      'invite_used',
    ]);
  });

  test('a refused registration does not use the code up', async () => {
    const admin = await registerAdmin(server.url);
    const { code } = await admin.ok<Invite>('POST', '/invites', { role: 'reporter' });
    expect((await register({ inviteCode: code, email: admin.email })).status).toBe(409);
    const { body } = await register({ inviteCode: code });
    expect(body.member.orgId).toBe(admin.orgId);
    expect(body.organisation.standardProfile).toBeUndefined();
  });

  test('only its own admin revokes a code, and codes expire', async () => {
    const [{ admin, coordinator }, stranger] = await Promise.all([
      registerTeam(server.url),
      registerAdmin(server.url),
    ]);
    expect((await coordinator.request('POST', '/invites', { role: 'admin' })).status).toBe(403);
    const revoked = await admin.ok<Invite>('POST', '/invites', { role: 'reporter' });
    const kept = await admin.ok<Invite>('POST', '/invites', { role: 'reporter' });
    expect((await stranger.request('DELETE', `/invites/${revoked.code}`)).status).toBe(404);
    await admin.ok('DELETE', `/invites/${revoked.code}`);
    const { items } = await admin.ok<{ items: Invite[] }>('GET', '/invites');
    expect(items.filter(({ usedBy }) => !usedBy)).toEqual([kept]);
    expect((await register({ inviteCode: revoked.code })).body.error?.code).toBe('invite_unknown');
    server.advanceClock(14 * DAY);
    expect((await register({ inviteCode: kept.code })).body.error?.code).toBe('invite_expired');
  });

  test('an address on the network is not local only', () => {
    expect(['http://localhost:8080', 'http://[::1]', 'http://192.168.1.20:8080'].map(isLocalOnly)).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('members', () => {
  test('the last admin can neither step down nor leave while others remain', async () => {
    const { admin, coordinator } = await registerTeam(server.url);
    for (const body of [{ role: 'reporter' }, { active: false }]) {
      expect((await admin.request('PATCH', `/members/${admin.uid}`, body)).body.error?.code).toBe(
        'last_admin',
      );
    }
    expect((await admin.request('DELETE', '/me')).status).toBe(409);
    await admin.ok('PATCH', `/members/${coordinator.uid}`, { role: 'admin' });
    expect((await admin.request('DELETE', '/me')).status).toBe(204);
  });

  test('two admins who demote each other at once leave one', async () => {
    const first = await registerAdmin(server.url);
    const second = await first.invite('admin');
    await Promise.all([
      first.request('PATCH', `/members/${second.uid}`, { role: 'coordinator' }),
      second.request('PATCH', `/members/${first.uid}`, { role: 'coordinator' }),
    ]);
    expect((await first.all('member')).map(({ role }) => role).sort()).toEqual(['admin', 'coordinator']);
  });

  test('nobody promotes themself, or touches another organisation', async () => {
    const [{ reporter }, stranger] = await Promise.all([registerTeam(server.url), registerAdmin(server.url)]);
    expect(
      (await reporter.send({ entity: 'member', recordId: reporter.uid, fields: { role: 'admin' } })).error
        ?.code,
    ).toBe('forbidden');
    expect((await stranger.request('PATCH', `/members/${reporter.uid}`, { role: 'admin' })).status).toBe(404);
  });

  test('deactivation holds at once, and an old sign-in does not come back with the member', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    await admin.ok('PATCH', `/members/${reporter.uid}`, { active: false });
    expect(await reporter.request('GET', '/sync')).toMatchObject({
      status: 401,
      body: { error: { code: 'deactivated' } },
    });
    expect((await login(reporter.email)).body.error?.code).toBe('deactivated');
    await admin.ok('PATCH', `/members/${reporter.uid}`, { active: true });
    expect((await reporter.request('GET', '/sync')).body.error?.code).toBe('unauthorized');
    expect((await login(reporter.email)).status).toBe(200);
  });

  test('a deleted account leaves its incidents, and no name or address', async () => {
    const admin = await registerAdmin(server.url);
    const leaver = await admin.invite('reporter', 'Zacharias Vertrek');
    const id = await leaver.report();
    expect((await leaver.request('DELETE', '/me', '')).status).toBe(204);
    expect((await leaver.request('GET', '/sync')).status).toBe(401);
    expect((await admin.find('incident', id))?.reporterUid).toBe(leaver.uid);
    expect(await admin.find('member', leaver.uid)).toMatchObject({ former: true, name: '', active: false });
    const tables = ['records', 'history', 'accounts'] as const;
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => server.services.db.selectFrom(table).selectAll().execute())),
    );
    expect(stored).not.toMatch(new RegExp(`Zacharias|${leaver.email}`));
    expect((await register({ email: leaver.email, organisation })).status).toBe(200);
  });

  test('an admin adds sites, and everyone reads them', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    const site = await admin.ok('POST', '/sites', { name: 'Kade 1', lat: 51.9, lng: 4.5 });
    expect(await reporter.ok('GET', '/sites')).toEqual({ items: [site] });
    expect((await admin.request('POST', '/sites', { name: 'Nowhere', lat: 123 })).body.error?.field).toBe(
      'lat',
    );
    expect((await reporter.request('POST', '/sites', { name: 'Mine' })).status).toBe(403);
  });
});
