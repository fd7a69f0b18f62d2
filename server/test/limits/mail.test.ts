import { randomUUID } from 'node:crypto';
import { DAY } from '@incident/core/time/calendar';
import { expect, onTestFinished, test } from 'vitest';
import type { Environment } from '../../src/foundation/settings';
import { enqueue } from '../../src/foundation/jobs/queue';
import { JobRunner } from '../../src/foundation/jobs/runner';
import { mailJob } from '../../src/foundation/mail/mail';
import { Client, registerAdmin, testPassword, type TestMember } from '../support/client';
import { startMailServer } from '../support/mailServer';
import { startTestServer } from '../support/server';

async function setUp(env: Environment = {}) {
  const smtp = await startMailServer();
  const server = await startTestServer({ env: { SMTP_URL: smtp.url, ...env } });
  onTestFinished(() => server.close().then(smtp.stop));

  /** Each gives how many mails went. */
  async function sent(ask: () => Promise<unknown>) {
    const before = smtp.received.length;
    await ask();
    await server.services.jobs.drain();
    return smtp.received.length - before;
  }
  const share = async (member: TestMember, count: number, incident?: string) => {
    const emails = Array.from({ length: count }, () => `${randomUUID()}@example.com`);
    const path = `/incidents/${incident ?? (await member.report())}/share`;
    return sent(() => member.ok('POST', path, { emails }));
  };
  const forget = ({ email }: TestMember) =>
    sent(() => new Client(server.url).ok('POST', '/auth/forgot-password', { email }));
  return { server, smtp, sent, share, forget };
}

test("an organisation's backlog of mail holds up no other's", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { services } = server;
  const order: string[] = [];
  const kind = {
    ...mailJob,
    name: 'counted mail',
    run: async (_: unknown, orgId: string) => void order.push(orgId),
  };
  for (const [runAt, orgId] of [...'a'.repeat(30), ...'b'.repeat(30), 'c'].entries())
    await enqueue(services.db, kind, orgId, { orgId, runAt: services.now() - 1000 + runAt });
  await new JobRunner(services, [kind], []).drain();
  expect(order.slice(0, 3).sort()).toEqual(['a', 'b', 'c']);
  expect(order).toHaveLength(61);
});

test('strangers share one allowance a day, and cannot use up that of established organisations', async () => {
  const { server, sent, share, forget } = await setUp({ MAIL_PER_DAY: '4' });
  const [operator, older] = [await registerAdmin(server.url), await registerAdmin(server.url)];
  server.advanceClock(15 * DAY);
  const [stranger, accomplice] = [await registerAdmin(server.url), await registerAdmin(server.url)];
  for (let count = 0; count < 4; count++) expect(await share(stranger, 1)).toBe(1);

  const incident = await accomplice.report();
  expect(await share(accomplice, 1, incident)).toBe(0);
  expect(await accomplice.ok('GET', `/incidents/${incident}/links`)).toMatchObject({
    items: [{ mail: { state: 'failed', fault: 'limit_reached' } }],
  });
  expect(await forget(accomplice)).toBe(0);
  expect(await accomplice.ok('GET', '/mail/source')).toMatchObject({
    lastFailure: { fault: 'limit_reached' },
  });

  // Links of established organisations have an allowance too. Mail to their members has none.
  expect([await share(operator, 2), await share(older, 2), await share(older, 1)]).toEqual([2, 2, 0]);
  expect([await forget(operator), await forget(older)]).toEqual([1, 1]);

  expect(await sent(async () => server.advanceClock(DAY + 1000))).toBe(0);
  expect(await share(accomplice, 1)).toBe(1);
});

test("the first organisation is established at once, and a flood leaves room for another new one's first mails", async () => {
  const { server, share } = await setUp({ MAIL_PER_DAY: '32' });
  const operator = await registerAdmin(server.url);
  const [stranger, newcomer] = [await registerAdmin(server.url), await registerAdmin(server.url)];
  expect([await share(stranger, 20), await share(stranger, 4), await share(stranger, 4)]).toEqual([20, 4, 0]);
  expect([await share(newcomer, 4), await share(newcomer, 4), await share(newcomer, 1)]).toEqual([4, 4, 0]);
  expect(await share(operator, 1)).toBe(1);
});

test('an outage of the mail server uses up nothing', async () => {
  const { server, smtp, sent, share } = await setUp({ MAIL_PER_DAY: '1' });
  const admin = await registerAdmin(server.url);
  await smtp.stop();
  expect(await share(admin, 1)).toBe(0);
  await smtp.start();
  expect(await sent(async () => server.advanceClock(60_000))).toBe(1);
});

test('a registration that is refused is no new organisation', async () => {
  const { server } = await setUp({ ORGANISATIONS_PER_DAY: '2' });
  const admin = await registerAdmin(server.url);
  const rest = {
    password: testPassword,
    name: 'Second',
    organisation: { name: 'Two', industry: 'construction' },
  };
  const start = (email: string) =>
    new Client(server.url).request('POST', '/auth/register', { email, ...rest });
  expect((await start(admin.email)).body.error?.code).toBe('email_taken');
  expect((await start('second@example.com')).status).toBe(200);
  expect((await start('third@example.com')).status).toBe(429);
});

test('a server takes only so many new organisations a day, whichever process is asked, and invites go on', async () => {
  const env = { ORGANISATIONS_PER_DAY: '2' };
  const first = await startTestServer({ env });
  const admin = await registerAdmin(first.url);
  await registerAdmin(first.url);
  await first.stop();
  const server = await startTestServer({ env, store: first.store });
  onTestFinished(server.close);

  const organisation = { name: 'One too many', industry: 'construction' };
  const account = { email: 'third@example.com', password: testPassword, name: 'Third', organisation };
  const start = () => new Client(server.url).request('POST', '/auth/register', account);
  expect(await start()).toMatchObject({ status: 429, body: { error: { reason: 'organisation_limit' } } });
  await (await admin.login(server.url)).invite('reporter');
  server.advanceClock(DAY);
  expect((await start()).status).toBe(200);
});
