import { DAY, HOUR } from '@incident/core/time/calendar';
import { describe, expect, onTestFinished, test } from 'vitest';
import { findOverdueActions } from '../../src/features/overdue/capability';
import { registerTeam } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { startMailServer } from '../support/mailServer';
import { startTestServer } from '../support/server';

const server = sharedTestServer();
const alertsOf = async (member, ...kinds) =>
  (await member.all('alert')).filter(({ kind }) => kinds.includes(kind));
const countsOf = (members, kind) =>
  Promise.all(members.map(async (member) => (await alertsOf(member, kind)).length));
const write = (member, incidentId) =>
  member.create('message', { incidentId, text: 'He is in intensive care' });
const assign = (by, incidentId, owner, dueDate = '2199-01-01') =>
  by.create('action', { incidentId, title: 'Fit a guard', ownerUid: owner.uid, dueDate });

describe('a message', () => {
  test('reaches those who wrote or handle the incident, and otherwise all coordinators', async () => {
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const toldOf = async (prepare) => {
      const incidentId = await reporter.report();
      await prepare(incidentId);
      await write(reporter, incidentId);
      const isTold = async (member) =>
        (await alertsOf(member, 'reply')).some((one) => one.incidentId === incidentId);
      return [await isTold(admin), await isTold(coordinator)];
    };
    const investigate = (id) => coordinator.edit('incident', id, { status: 'investigating' });

    expect(await toldOf(() => {})).toEqual([true, true]);
    expect(await toldOf(investigate)).toEqual([false, true]);
    expect(await toldOf((id) => assign(coordinator, id, reporter))).toEqual([false, true]);
    expect(await toldOf((id) => write(coordinator, id))).toEqual([false, true]);
    const leave = () => admin.ok('PATCH', `/members/${coordinator.uid}`, { role: 'reporter' });
    expect(await toldOf((id) => investigate(id).then(leave))).toEqual([true, false]);
  });

  test('and 29 more are one line and one mail, until they are read', async () => {
    const smtp = await startMailServer();
    onTestFinished(smtp.stop);
    const mailing = await startTestServer({ env: { SMTP_URL: smtp.url } });
    onTestFinished(mailing.close);
    const { coordinator, reporter } = await registerTeam(mailing.url);
    const incidentId = await reporter.report();
    const line = async () => (await alertsOf(coordinator, 'reply'))[0];
    const read = ({ id, version }) => coordinator.edit('alert', id, { read: true }, { base: version });
    const mails = async () => {
      await mailing.services.jobs.drain();
      return smtp.mailTo(coordinator).filter(({ subject }) => subject.includes('message')).length;
    };

    await write(reporter, incidentId);
    const seenOffline = await line();
    await write(reporter, incidentId);
    const fields = { incidentId, text: 'And another thing' };
    await reporter.push(
      Array.from({ length: 28 }, () => ({ entity: 'message', recordId: crypto.randomUUID(), fields })),
    );
    await read(seenOffline);
    expect(await alertsOf(coordinator, 'reply')).toMatchObject([{ incidentId, count: 30, read: false }]);
    expect(await mails()).toBe(1);

    await read(await line());
    await write(reporter, incidentId);
    const lines = await alertsOf(coordinator, 'reply');
    expect(lines.map(({ read, count }) => [read, count])).toEqual([[false, undefined]]);
    expect(await mails()).toBe(2);
  });
});

describe('an action', () => {
  test('that is done goes to whoever assigned it, and back to its owner when it is opened again', async () => {
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const id = await assign(admin, await admin.report(), admin);
    await coordinator.edit('action', id, { ownerUid: reporter.uid });
    await reporter.edit('action', id, { status: 'done' });
    expect(await countsOf([admin, coordinator], 'toVerify')).toEqual([0, 1]);

    await coordinator.edit('action', id, { status: 'open' });
    expect(await alertsOf(reporter, 'actionReopened')).toMatchObject([{ actionId: id }]);
    await coordinator.ok('DELETE', '/me');
    await reporter.edit('action', id, { status: 'done' });
    expect(await countsOf([admin, reporter], 'toVerify')).toEqual([1, 0]);
  });

  test('is reminded of two days ahead, the day after and then weekly, from then on to its assigner too', async () => {
    const start = Date.parse('2127-01-05T09:00:00+01:00');
    const timed = await startTestServer({ now: () => start });
    onTestFinished(timed.close);
    const { admin, coordinator, reporter } = await registerTeam(timed.url, { timeZone: 'Europe/Amsterdam' });
    const id = await assign(coordinator, await coordinator.report(), reporter, '2127-01-10');
    const kinds = ['dueSoon', 'overdue', 'stillOverdue'];
    const diary = async (member) =>
      (await alertsOf(member, ...kinds)).map(({ kind, createdAt }) => `${createdAt.slice(8, 10)} ${kind}`);
    async function pass(time) {
      timed.advanceClock(time);
      await findOverdueActions.run(timed.services);
      await timed.services.jobs.drain();
    }

    await pass(0);
    for (let day = 6; day <= 25; day++) await pass(DAY);
    expect(await diary(reporter)).toEqual(['08 dueSoon', '11 overdue', '17 overdue', '24 overdue']);
    expect(await diary(coordinator)).toEqual(['17 stillOverdue', '24 stillOverdue']);
    expect(await diary(admin)).toEqual([]);
    const announced = timed.services.db.selectFrom('overdue_events').selectAll();
    expect(await announced.execute()).toHaveLength(1);

    await coordinator.edit('action', id, { ownerUid: admin.uid });
    await pass(HOUR);
    expect([await diary(admin), await diary(reporter)]).toEqual([['25 overdue'], []]);
  });
});
