import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@incident/core/time/calendar';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { enqueue } from '../src/foundation/jobs/queue';
import { JobRunner } from '../src/foundation/jobs/runner';
import { registerTeam } from './support/client';
import { TestDevice } from './support/device';
import { startTestServer, type TestServerOptions } from './support/server';

const YEAR = 365 * DAY;
const dayAfter = (days: number) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

/** A team on a server whose clock can be set wrong while it runs, or while it is off. */
async function setUp(how: string, options: TestServerOptions = {}) {
  const world = { server: await startTestServer(options) };
  onTestFinished(() => world.server.close());
  const team = await registerTeam(world.server.url);
  let error = 0;
  async function setClockError(to: number) {
    if (how === 'while it runs') world.server.jumpClock(to - error);
    else {
      await world.server.stop();
      world.server = await startTestServer({ store: world.server.store, clockError: to });
      for (const member of Object.values(team)) member.url = world.server.url;
    }
    error = to;
    await world.server.services.jobs.drain();
  }
  return Object.assign(world, team, { setClockError });
}

const join = (member, inviteCode: string) =>
  member.request('POST', '/auth/register', {
    email: `${randomUUID()}@example.com`,
    password: 'a long enough password',
    name: 'New colleague',
    inviteCode,
  });

describe.each(['while it runs', 'while it is off'])('a clock that jumps %s', (how) => {
  test.each([
    ['a year behind', -YEAR],
    ['two hours behind', -2 * HOUR],
    ['two years ahead', 2 * YEAR],
  ])('to %s rewrites no time', async (_name, error) => {
    const { reporter, coordinator, setClockError } = await setUp(how);
    await setClockError(error);
    const phone = await TestDevice.synced(reporter);
    const [picked, now] = [new Date(Date.now() - 30 * MINUTE).toISOString(), new Date().toISOString()];
    const ids = [await phone.report({ occurredAt: picked }), await phone.report({ occurredAt: now })];
    await phone.sync();

    const stored = await coordinator.all('incident');
    expect(ids.map((id) => stored.find((one) => one.id === id)?.occurredAt)).toEqual([picked, now]);
    expect(Math.abs(Date.parse(stored[0]!.createdAt) - Date.now())).toBeLessThan(5 * MINUTE);
  });

  test.each([
    ['two years ahead', 2 * YEAR],
    ['two years behind', -2 * YEAR],
  ])('to %s and back ends no sign-in, invite, link or alert', async (_name, error) => {
    const { admin, coordinator, reporter, setClockError } = await setUp(how);
    const id = await reporter.report();
    async function handOut() {
      const invite = await admin.request('POST', '/invites', { role: 'reporter' });
      const share = await admin.request('POST', `/incidents/${id}/share`, {
        memberUids: [],
        emails: [`${randomUUID()}@example.com`],
      });
      return { code: invite.body.code, link: new URL(share.body.links[0].url).pathname };
    }
    const before = await handOut();
    await setClockError(0);
    await expect.poll(() => coordinator.all('alert')).toHaveLength(1);

    await setClockError(error);
    expect((await reporter.request('GET', '/me')).status).toBe(200);
    const during = await handOut();
    await admin.login(admin.url);
    await setClockError(0);

    for (const member of [admin, reporter]) expect((await member.request('GET', '/me')).status).toBe(200);
    expect(await coordinator.all('alert')).toHaveLength(1);
    for (const { code, link } of [before, during]) {
      expect((await join(admin, code)).body.token).toBeDefined();
      expect((await admin.request('GET', link)).status).toBe(200);
    }
  });

  test.each([
    ['two years ahead announces nothing', 2 * YEAR, 0],
    ['a month ahead announces it early', 30 * DAY, 1],
  ])('to %s, and an action is still announced on its day', async (_name, error, early) => {
    const world = await setUp(how);
    const incidentId = await world.reporter.report();
    const fields = { incidentId, title: 'Mend the rail', ownerUid: world.reporter.uid };
    await world.coordinator.create('action', { ...fields, dueDate: dayAfter(5) });
    const announced = () => world.server.services.db.selectFrom('overdue_events').selectAll().execute();

    await world.setClockError(error);
    expect(await announced()).toHaveLength(early);
    await world.setClockError(0);
    expect(await announced()).toHaveLength(0);
    world.server.advanceClock(8 * DAY);
    await world.server.services.jobs.drain();
    expect(await announced()).toHaveLength(1);
  });
});

test('a jump is logged once, and time that passes is not', async () => {
  const { server, setClockError } = await setUp('while it runs');
  const logged = vi.spyOn(server.services.log, 'error').mockImplementation(() => {});
  server.advanceClock(DAY);
  await setClockError(HOUR);
  await setClockError(0);
  expect(logged.mock.calls).toEqual([
    [{ seconds: 3600 }, 'the clock jumped ahead'],
    [{ seconds: -3600 }, 'the clock jumped back'],
  ]);
});

test('a new time that holds for a week is believed', async () => {
  const { server, reporter, setClockError } = await setUp('while it runs');
  const idle = await reporter.request('GET', '/me');
  await setClockError(2 * YEAR);
  server.advanceClock(7 * DAY + HOUR);
  expect([idle.status, (await reporter.request('GET', '/me')).status]).toEqual([200, 401]);
});

test('a clock that was behind from the first start rewrites no picked time', async () => {
  const { reporter } = await setUp('', { clockError: -YEAR, installedAt: Date.now() - DAY });
  const occurredAt = new Date(Date.now() - 3 * HOUR).toISOString();
  await reporter.report({ occurredAt });
  expect(await reporter.all('incident')).toMatchObject([{ occurredAt }]);
});

test('a phone that is wrong in its own way is still corrected after a jump', async () => {
  const { reporter, setClockError } = await setUp('while it runs');
  await setClockError(5 * MINUTE);
  const phone = await TestDevice.synced(reporter);
  phone.clockAhead = -2 * DAY;
  await phone.report({ occurredAt: new Date(phone.now()).toISOString() });
  await phone.sync();
  const [incident] = await reporter.all('incident');
  expect(Math.abs(Date.parse(incident!.occurredAt) - Date.now())).toBeLessThan(10 * MINUTE);
});

test.each([2 * YEAR, -YEAR])('a job keeps its last retry through a jump of %d ms and back', async (jump) => {
  const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  await server.services.jobs.stop();
  let [isReceiverUp, delivered] = [false, 0];
  const call = {
    name: 'call',
    retryAfterSeconds: [3600],
    async run() {
      if (!isReceiverUp) throw new Error('Down');
      delivered++;
    },
  };
  const runner = new JobRunner(server.services, [call], []);
  await enqueue(server.services.db, call, null);
  for (const by of [0, jump, -jump]) {
    server.jumpClock(by);
    await runner.drain();
  }
  isReceiverUp = true;
  server.advanceClock(HOUR + MINUTE);
  await runner.drain();
  expect(delivered).toBe(1);
});
