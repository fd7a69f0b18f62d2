import type { SignedIn } from '@incident/core/accounts/protocol';
import type { RecoveryCodes, TwoFactorSetup } from '@incident/core/accounts/twoFactor';
import { MINUTE } from '@incident/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { emptyStore, serve } from '../operations/support';
import { codeAt } from '../support/authenticator';
import { Client, registerAdmin, registerTeam, testPassword, type TestMember } from '../support/client';
import { TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { runCommand } from '../support/process';

// The clock stands still between a test's steps, so that no code lapses by itself.
const start = Date.now();
const server = sharedTestServer({ now: () => start });
const password = testPassword;
const codeNow = (key: string, steps = 0) => codeAt(key, server.services.now() + steps * 30_000);

function nextCode(key: string) {
  server.advanceClock(30_000);
  return codeNow(key);
}

async function enrol(member: TestMember, code?: string, time = server.services.now()) {
  const { key } = await member.ok<TwoFactorSetup>('POST', '/me/two-factor', { password, code });
  const confirmed = await member.ok<RecoveryCodes>('POST', '/me/two-factor/confirm', {
    code: codeAt(key, time),
  });
  return { key, ...confirmed };
}

async function login({ email, url }: TestMember, code?: string, given = password) {
  const { body } = await new Client(url).request<SignedIn>('POST', '/auth/login', {
    email,
    password: given,
    code,
  });
  return body.token ? 'signed in' : body.error?.code;
}

const errorOf = async (...[client, ...call]: [Client, ...Parameters<Client['request']>]) =>
  (await client.request(...call)).body.error?.code;

test("the tests' authenticator gives the code of RFC 6238, appendix B", () => {
  expect(codeAt('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', 1111111109_000)).toBe('081804');
});

describe('setting up', () => {
  test('takes the password and a right code, and then ends the other sign-ins', async () => {
    const admin = await registerAdmin(server.url, { name: 'Kade: Bouw & Zn' });
    const other = new Client(server.url, admin.token);
    await admin.login();
    expect(await errorOf(admin, 'POST', '/me/two-factor', { password: 'a guess' })).toBe('wrong_password');
    const { key, uri } = await admin.ok<TwoFactorSetup>('POST', '/me/two-factor', { password });
    expect(uri).toMatch(/^otpauth:\/\/totp\/[^:]+:[^:]+$/);
    expect(new URL(uri).searchParams.get('secret')).toBe(key);

    expect(await errorOf(admin, 'POST', '/me/two-factor/confirm', { code: codeNow(key, 5) })).toBe(
      'wrong_code',
    );
    expect(await login(admin)).toBe('signed in');
    await admin.ok('POST', '/me/two-factor/confirm', { code: codeNow(key) });
    expect(await login(admin)).toBe('code_required');
    expect(await errorOf(other, 'GET', '/sync')).toBe('unauthorized');
    expect(String((await admin.request('GET', '/sync')).bytes)).not.toContain(key);
  });

  test('a new phone takes a code, and replaces the old one and its recovery codes once it is confirmed', async () => {
    const admin = await registerAdmin(server.url);
    const old = await enrol(admin);
    expect(await errorOf(admin, 'POST', '/me/two-factor', { password })).toBe('code_required');
    await admin.ok('POST', '/me/two-factor', { password, code: old.recoveryCodes[0] });
    expect(await login(admin, nextCode(old.key))).toBe('signed in');
    const fresh = await enrol(admin, old.recoveryCodes[1]);
    expect(await login(admin, nextCode(old.key))).toBe('wrong_code');
    expect(await login(admin, old.recoveryCodes[2])).toBe('wrong_code');
    expect(await login(admin, nextCode(fresh.key))).toBe('signed in');
  });

  test('turning it off takes a code, and no change to the member record does it', async () => {
    const admin = await registerAdmin(server.url);
    const { key } = await enrol(admin);
    const result = await admin.send({ entity: 'member', recordId: admin.uid, fields: { twoFactor: false } });
    expect(result.status).toBe('rejected');
    expect(await errorOf(admin, 'POST', '/me/two-factor/off', { password })).toBe('code_required');
    expect(await errorOf(admin, 'DELETE', `/members/${admin.uid}/two-factor`)).toBe('forbidden');
    await admin.ok('POST', '/me/two-factor/off', { password, code: nextCode(key) });
    expect(await login(admin)).toBe('signed in');
  });

  test('a deleted account leaves no secret', async () => {
    const admin = await registerAdmin(server.url);
    await enrol(admin);
    await admin.ok('DELETE', '/me');
    for (const table of ['authenticators', 'recovery_codes'] as const) {
      expect(
        await server.services.db.selectFrom(table).selectAll().where('uid', '=', admin.uid).execute(),
      ).toEqual([]);
    }
  });
});

describe('signing in', () => {
  test('a code works once, also when sent twice at the same moment, and never without the password', async () => {
    const admin = await registerAdmin(server.url);
    const { key, recoveryCodes } = await enrol(admin);
    expect(await login(admin, codeNow(key))).toBe('wrong_code');
    for (const code of [nextCode(key).replace(/.../, '$& '), recoveryCodes[0]!.toLowerCase()]) {
      expect(await login(admin, code, 'a guess')).toBe('wrong_credentials');
      const outcomes = await Promise.all([login(admin, code), login(admin, code)]);
      expect(outcomes.sort()).toEqual(['signed in', 'wrong_code']);
    }
    expect(new Set(recoveryCodes).size).toBe(10);
    expect(await login(admin, (await enrol(await registerAdmin(server.url))).recoveryCodes[0])).toBe(
      'wrong_code',
    );
  });

  test("a phone's clock may be half a minute off", async () => {
    const admin = await registerAdmin(server.url);
    const { key } = await enrol(admin);
    server.advanceClock(5 * MINUTE);
    const outcomes = [];
    for (const steps of [-2, 2, -1, 1]) outcomes.push(await login(admin, codeNow(key, steps)));
    expect(outcomes).toEqual(['wrong_code', 'wrong_code', 'signed in', 'signed in']);
  });

  test('five wrong codes pause it, and a password reset neither lifts the pause nor skips the code', async () => {
    const admin = await registerAdmin(server.url);
    const member = await admin.invite('coordinator');
    const { key } = await enrol(member);
    const guesses = await Promise.all(Array.from({ length: 7 }, () => login(member, codeNow(key, 9))));
    expect(guesses.sort()).toEqual([...Array(2).fill('too_many_requests'), ...Array(5).fill('wrong_code')]);

    const { url } = await admin.ok<{ url: string }>('POST', `/members/${member.uid}/reset-link`);
    const token = new URL(url).searchParams.get('token');
    expect(await new Client(server.url).ok('POST', '/auth/reset-password', { token, password })).toEqual({});
    expect(await login(member)).toBe('code_required');
    expect(await login(member, nextCode(key))).toBe('too_many_requests');
    server.advanceClock(15 * MINUTE);
    expect(await login(member, codeNow(key))).toBe('signed in');
  });

  test('an admin clears it for a colleague, whose lost phone is signed out', async () => {
    const { admin, coordinator } = await registerTeam(server.url);
    await enrol(coordinator);
    await admin.ok('DELETE', `/members/${coordinator.uid}/two-factor`);
    expect(await errorOf(coordinator, 'GET', '/sync')).toBe('unauthorized');
    expect(await login(coordinator)).toBe('signed in');
  });

  test("the operator's command clears it for an only admin, who must then set it up again", async () => {
    const env = await emptyStore();
    const admin = await registerAdmin((await serve(env)).url);
    await enrol(admin, undefined, Date.now());
    await admin.edit('organisation', admin.orgId, { requireTwoFactor: true });
    expect(await runCommand(['clear-two-factor', admin.email.toUpperCase()], env)).toMatchObject({ code: 0 });
    expect(await runCommand(['clear-two-factor', admin.email], env)).toMatchObject({ code: 1 });
    expect(await errorOf(await admin.login(), 'GET', '/invites')).toBe('two_factor_required');
    await enrol(admin, undefined, Date.now());
    expect((await admin.request('GET', '/invites')).status).toBe(200);
  });
});

describe('required of everyone who sees injury data', () => {
  const secret = 'Okapi Vermeulen';

  async function setUp() {
    const team = await registerTeam(server.url);
    const incidentId = await team.reporter.report();
    await team.admin.create('injury', { incidentId, personName: secret });
    const { key } = await enrol(team.admin);
    const require = (requireTwoFactor = true) =>
      team.admin.edit('organisation', team.admin.orgId, { requireTwoFactor });
    return { ...team, incidentId, key, require };
  }

  const seesInjury = async (member: TestMember) => JSON.stringify(await member.pull()).includes(secret);

  test('the admin who requires it must have it, and cannot then turn it off', async () => {
    const lone = await registerAdmin(server.url);
    const edit = {
      entity: 'organisation',
      recordId: lone.orgId,
      fields: { requireTwoFactor: true },
    } as const;
    expect((await lone.send(edit)).error?.code).toBe('two_factor_yourself_first');
    const { admin, key, require } = await setUp();
    await require();
    expect(await errorOf(admin, 'POST', '/me/two-factor/off', { password, code: nextCode(key) })).toBe(
      'two_factor_stays',
    );
    expect(await seesInjury(admin)).toBe(true);
  });

  test('a signed-in coordinator gets nothing restricted by any route until they have it', async () => {
    const { admin, coordinator, incidentId, require } = await setUp();
    expect(await seesInjury(coordinator)).toBe(true);
    await require();
    expect(await seesInjury(coordinator)).toBe(false);
    for (const path of [
      `/incidents/${incidentId}/history`,
      `/incidents/${incidentId}/export?format=docx`,
      '/exports/incidents?format=csv',
      '/kpis/export',
    ]) {
      expect(await errorOf(coordinator, 'GET', path), path).toBe('two_factor_required');
    }
    expect(await coordinator.ok('GET', '/kpis')).toMatchObject({ incidents: 0 });
    expect(await coordinator.ok('GET', '/me')).toMatchObject({
      member: { role: 'reporter', awaitsTwoFactor: true },
    });
    expect(await admin.find('member', coordinator.uid)).toMatchObject({
      role: 'coordinator',
      awaitsTwoFactor: true,
    });
    await enrol(coordinator);
    expect(await seesInjury(coordinator)).toBe(true);
  });

  test('it holds for whoever is promoted, joins or has it cleared, until it is no longer required', async () => {
    const { admin, coordinator, reporter, require } = await setUp();
    await enrol(coordinator);
    await require();
    expect(await reporter.find('member', reporter.uid)).not.toHaveProperty('awaitsTwoFactor');
    await admin.ok('PATCH', `/members/${reporter.uid}`, { role: 'coordinator' });
    await admin.ok('DELETE', `/members/${coordinator.uid}/two-factor`);
    const newAdmin = await admin.invite('admin');
    const members = [reporter, await coordinator.login(), newAdmin];
    expect(await Promise.all(members.map(seesInjury))).toEqual([false, false, false]);

    for (const edit of [
      { entity: 'organisation', recordId: admin.orgId, fields: { requireTwoFactor: false } },
      { entity: 'member', recordId: newAdmin.uid, fields: { awaitsTwoFactor: null } },
    ] as const) {
      expect((await newAdmin.send(edit)).status).toBe('rejected');
    }
    await require(false);
    expect(await Promise.all(members.map(seesInjury))).toEqual([true, true, true]);
  });

  test('an offline report is delivered with its photo, and other work waits on the device', async () => {
    const { admin, coordinator, incidentId, require } = await setUp();
    const device = await TestDevice.synced(coordinator);
    const photo = await device.takePhoto();
    const reportId = await device.report({ photoPaths: [photo] });
    await device.edit('incident', incidentId, { severity: 'serious' });
    await require();
    await device.sync();

    expect(await admin.find('incident', reportId)).toMatchObject({ reporterUid: coordinator.uid, number: 2 });
    expect((await admin.request('GET', `/${photo}`)).status).toBe(200);
    expect(device.engine.records.list('injury')).toEqual([]);
    expect(device.engine.records.get('member', coordinator.uid)?.role).toBe('reporter');
    expect(device.refused.map(({ refusal }) => refusal?.code)).toEqual(['two_factor_required']);

    await enrol(coordinator);
    await device.sync();
    expect(device.engine.records.list('injury')).toMatchObject([{ personName: secret }]);
    await device.engine.retry(device.refused[0]!.key);
    await device.sync();
    expect(await admin.find('incident', incidentId)).toMatchObject({ severity: 'serious' });
  });
});
