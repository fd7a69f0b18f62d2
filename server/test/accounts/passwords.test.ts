import type { ResetLink } from '@incident/core/accounts/passwords';
import { DAY, HOUR } from '@incident/core/time/calendar';
import { afterAll, describe, expect, test } from 'vitest';
import { resetLinkForEmail } from '../../src/features/accounts/resetLinks';
import { Client, registerAdmin, registerTeam, testPassword, type TestMember } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { firstLinkIn, startMailServer } from '../support/mailServer';

const smtp = await startMailServer();
afterAll(smtp.stop);
const server = sharedTestServer({ env: { SMTP_URL: smtp.url } });
const withoutMail = sharedTestServer();

const password = 'a brand new password';
const post = (path: string, body: object, { url } = server) => new Client(url).request('POST', path, body);
const signsIn = async ({ email }: TestMember, given: string) =>
  (await post('/auth/login', { email, password: given })).status === 200;
const isSignedIn = async (client: Client) => (await client.request('GET', '/me')).status === 200;
const tokenOf = (url: string | URL) => new URL(url).searchParams.get('token') ?? '';
const reset = (url: string | URL, chosen = password) =>
  post('/auth/reset-password', { token: tokenOf(url), password: chosen });
const linkFor = async (admin: TestMember, { uid }: TestMember) =>
  (await admin.ok<ResetLink>('POST', `/members/${uid}/reset-link`)).url;

async function mailedLink(member: TestMember) {
  await post('/auth/forgot-password', { email: member.email.toUpperCase() });
  await server.services.jobs.drain();
  return firstLinkIn(smtp.mailTo(member).at(-1));
}

describe('changing a password', () => {
  test('keeps this sign-in, and ends the others and any reset link', async () => {
    const member = await registerAdmin(server.url);
    const otherPhone = new Client(server.url, member.token);
    const link = await mailedLink(await member.login());
    await member.ok('POST', '/me/password', { currentPassword: testPassword, password });
    expect([await isSignedIn(member), await isSignedIn(otherPhone)]).toEqual([true, false]);
    expect([await signsIn(member, password), await signsIn(member, testPassword)]).toEqual([true, false]);
    expect((await reset(link)).body.error?.code).toBe('reset_link_invalid');
  });

  test('names the field that is wrong without signing out, and stops after ten tries', async () => {
    const member = await registerAdmin(server.url);
    const change = (body: object) => member.request('POST', '/me/password', body);
    expect((await change({ currentPassword: testPassword, password: 'short' })).body.error).toMatchObject({
      code: 'too_short',
      field: 'password',
    });
    for (let attempt = 0; attempt < 10; attempt++) {
      expect(await change({ currentPassword: 'a guess', password })).toMatchObject({
        status: 400,
        body: { error: { code: 'wrong_password', field: 'currentPassword' } },
      });
    }
    expect((await change({ currentPassword: testPassword, password })).status).toBe(429);
  });
});

describe('a reset by mail', () => {
  test("comes in the member's language, is stored as a hash, works once and ends every sign-in", async () => {
    const member = await registerAdmin(server.url);
    await member.edit('member', member.uid, { language: 'nl' });
    const link = await mailedLink(member);
    expect(smtp.mailTo(member)).toMatchObject([{ subject: 'Kies een nieuw wachtwoord' }]);
    const stored = await server.services.db.selectFrom('reset_links').selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(tokenOf(link));

    expect((await reset(link, 'short')).body.error?.field).toBe('password');
    const replies = await Promise.all([reset(link), reset(link)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 400]);
    expect([await isSignedIn(member), await signsIn(member, password)]).toEqual([false, true]);
  });

  test('expires after an hour', async () => {
    const link = await mailedLink(await registerAdmin(server.url));
    server.advanceClock(HOUR);
    expect((await reset(link)).body.error?.code).toBe('reset_link_invalid');
  });

  test('answers alike for an active, a deactivated and an unknown address, up to the same limit', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    await admin.ok('PATCH', `/members/${reporter.uid}`, { active: false });
    const people = [admin, reporter, { email: 'nobody@example.com' }];
    for (const { email } of people) {
      const replies = [];
      for (let round = 0; round < 4; round++) replies.push(await post('/auth/forgot-password', { email }));
      expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 429]);
      expect(replies[0]?.body).toEqual({ canMail: true });
    }
    await server.services.jobs.drain();
    expect(people.map((one) => smtp.mailTo(one).length)).toEqual([3, 0, 0]);
  });

  test('is not promised without a mail server', async () => {
    const { email } = await registerAdmin(withoutMail.url);
    expect((await post('/auth/forgot-password', { email }, withoutMail)).body).toEqual({ canMail: false });
  });
});

describe('a link from an admin', () => {
  test('is for others in their own organisation, and replaces the one before', async () => {
    const [{ admin, coordinator, reporter }, stranger] = await Promise.all([
      registerTeam(server.url),
      registerAdmin(server.url),
    ]);
    const status = async (by: TestMember, { uid }: TestMember) =>
      (await by.request('POST', `/members/${uid}/reset-link`)).status;
    expect([
      await status(coordinator, reporter),
      await status(stranger, reporter),
      await status(admin, admin),
    ]).toEqual([403, 404, 403]);

    const [first, second] = [await linkFor(admin, reporter), await linkFor(admin, reporter)];
    expect([(await reset(first)).status, (await reset(second)).status]).toEqual([400, 204]);
    expect(await signsIn(reporter, password)).toBe(true);
  });

  test('ends when its member is deactivated, when its maker is no admin any more, and after a day', async () => {
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const deputy = await admin.invite('admin');
    const links = [await linkFor(admin, reporter), await linkFor(deputy, admin)];
    const expiring = await linkFor(admin, coordinator);
    await admin.ok('PATCH', `/members/${reporter.uid}`, { active: false });
    await admin.ok('PATCH', `/members/${deputy.uid}`, { role: 'coordinator' });
    for (const link of links) expect((await reset(link)).status).toBe(400);
    server.advanceClock(DAY);
    expect((await reset(expiring)).status).toBe(400);
  });

  test('the operator can make one by address', async () => {
    const admin = await registerAdmin(server.url);
    expect((await reset((await resetLinkForEmail(server.services, admin.email)).url)).status).toBe(204);
    await expect(resetLinkForEmail(server.services, 'nobody@example.com')).rejects.toThrow(
      'No active member',
    );
  });
});
