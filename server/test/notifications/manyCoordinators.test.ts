import { DAY } from '@incident/core/time/calendar';
import { expect, test } from 'vitest';
import { pruneAlerts } from '../../src/features/notifications/prune';
import { incidentFields, registerTeam } from '../support/client';
import { TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { Replica } from '../support/replica';

const server = sharedTestServer();

async function largeTeam() {
  const { admin, coordinator, reporter } = await registerTeam(server.url);
  const others = await Promise.all(Array.from({ length: 11 }, () => admin.invite('coordinator')));
  const rows = server.services.db
    .selectFrom('records')
    .select('id')
    .where('entity', '=', 'alert')
    .where('org_id', '=', admin.orgId);
  return {
    admin,
    reporter,
    staff: [coordinator, ...others],
    countRows: async () => (await rows.execute()).length,
  };
}

test('one stored alert is each coordinator’s own, to read and to clear', async () => {
  const { admin, reporter, staff, countRows } = await largeTeam();
  const [anna, bram, cor, dirk, muted] = staff;
  await muted.edit('member', muted.uid, { muted: ['reported'] });
  const incidentId = await reporter.report();
  expect(await countRows()).toBe(1);
  const [alert] = await anna.all('alert');
  expect(alert).toMatchObject({ kind: 'reported', incidentId, recipientUid: anna.uid, read: false });
  expect(JSON.stringify(alert)).not.toContain(bram.uid);
  expect([await muted.all('alert'), await reporter.all('alert')]).toEqual([[], []]);
  const mark = { entity: 'alert', recordId: alert.id, fields: { read: true }, base: alert.version } as const;
  for (const outsider of [muted, reporter]) expect((await outsider.send(mark)).error?.code).toBe('not_found');

  // All on the version that they saw, and the later arrival made earlier.
  const otherPhone = new Replica(cor);
  await otherPhone.catchUp();
  await anna.send(mark);
  const late = await bram.send({ ...mark, at: new Date(Date.now() - DAY).toISOString() });
  expect(late).toEqual({ id: late.id, status: 'applied' });
  await cor.send({ entity: 'alert', recordId: alert.id, op: 'delete' });
  const marks = [anna, bram, cor, dirk].map(async (one) => (await one.all('alert')).map(({ read }) => read));
  expect(await Promise.all(marks)).toEqual([[true], [true], [], [false]]);
  expect(await otherPhone.catchUp()).toEqual([alert.id]);

  const demoted = new Replica(dirk);
  await demoted.catchUp();
  await admin.ok('PATCH', `/members/${dirk.uid}`, { role: 'reporter' });
  expect(await demoted.catchUp()).toContain(alert.id);

  await anna.edit('incident', incidentId, { sharedWith: [dirk.uid] });
  await anna.edit('incident', incidentId, { sharedWith: [] });
  expect(await anna.all('alert')).toHaveLength(1);
  await admin.send({ entity: 'incident', recordId: incidentId, op: 'delete' });
  expect(await anna.all('alert')).toEqual([]);
});

test('pruning frees the rows at once, and a phone that was away drops those alerts and asks no more', async () => {
  const { reporter, staff, countRows } = await largeTeam();
  const device = await TestDevice.open(staff[0]);
  const five = () =>
    Array.from({ length: 5 }, () => ({
      entity: 'incident' as const,
      recordId: crypto.randomUUID(),
      fields: incidentFields(),
    }));
  for (let push = 0; push < 4; push++) await reporter.push(five());
  await device.sync();
  const old = device.engine.records.list('alert').map(({ id }) => id);
  for (const id of old) await device.edit('alert', id, { read: true });
  await device.sync();
  server.advanceClock(DAY);
  for (let push = 0; push < 20; push++) await reporter.push(five());

  await pruneAlerts.run(server.services);
  expect([old.length, await countRows()]).toEqual([20, 101]);
  await device.sync();
  const kept = device.engine.records.list('alert');
  expect([kept.length, kept.filter(({ id }) => old.includes(id))]).toEqual([100, []]);
  device.calls.length = 0;
  await device.sync();
  expect(device.calls).toHaveLength(1);
});
