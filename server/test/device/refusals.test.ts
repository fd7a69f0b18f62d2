import { randomUUID } from 'node:crypto';
import { mediaIdOf } from '@incident/core/device/entry';
import { DAY } from '@incident/core/time/calendar';
import { expect, test } from 'vitest';
import { registerTeam } from '../support/client';
import { goodLink, noLink, TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { callsOf, notesAt, statusOfFile, titlesAt } from './support';

const server = sharedTestServer();
const newTeam = () => registerTeam(server.url);

async function withRefusedB() {
  const team = await newTeam();
  const device = await TestDevice.synced(team.reporter);
  await device.report({ title: 'Report A' });
  const b = await device.report({ title: 'Report B', description: 'All of B', siteId: randomUUID() });
  await device.create('message', { incidentId: b, text: 'More about B' });
  await device.report({ title: 'Report C' });
  await device.sync();
  await device.restart();
  return { ...team, device, b };
}

test('when the server refuses B of A, B and C, the others sync, and B keeps its content, its reason and its dependants', async () => {
  const { admin, device, b } = await withRefusedB();
  expect(await titlesAt(admin)).toEqual(['Report A', 'Report C']);
  expect(device.refused).toMatchObject([{ refusal: { code: 'unknown_site', field: 'siteId' } }]);
  expect(device.status.unsynced.get(b)?.state).toBe('error');
  expect(device.incident(b)?.description).toBe('All of B');
  expect(device.engine.records.children('message', b)).toHaveLength(1);

  device.calls.length = 0;
  await device.sync();
  expect(callsOf(device, 'push')).toEqual([]);
  await device.engine.retry(device.refused[0]!.key);
  await device.sync();
  expect(callsOf(device, 'push')).toHaveLength(1);
  expect(device.refused).toHaveLength(1);
});

test('a refused report that is corrected goes, with what waited for it', async () => {
  const { admin, device, b } = await withRefusedB();
  await device.edit('incident', b, { siteId: null, title: 'Report B, mended' });
  await device.sync();
  expect(await admin.find('incident', b)).toMatchObject({
    number: 3,
    title: 'Report B, mended',
    description: 'All of B',
  });
  expect(await admin.all('message')).toMatchObject([{ text: 'More about B' }]);
  expect(device.status.unsynced.size).toBe(0);
});

test('a correction that is itself invalid is refused beside its field, and changes nothing', async () => {
  const { device } = await withRefusedB();
  await expect(device.engine.retry(device.refused[0]!.key, { title: 'x' })).rejects.toMatchObject({
    problem: { code: 'too_short', field: 'title' },
  });
  expect(device.refused).toMatchObject([{ change: { fields: { title: 'Report B' } } }]);
});

test('discarding a refused report takes what waited for it along', async () => {
  const { device, b } = await withRefusedB();
  await device.engine.discard(device.refused[0]!.key);
  await device.restart();
  expect(device.incident(b)).toBeUndefined();
  expect(device.status.unsynced.size).toBe(0);
});

test('offline edits to incidents that were locked or deleted meanwhile are refused once, and only the deleted one loses its text', async () => {
  const { admin, reporter } = await newTeam();
  const [locked, deleted] = [await reporter.report(), await reporter.report()];
  const device = await TestDevice.synced(reporter);
  await device.edit('incident', locked, { description: 'It was the third rung' });
  await device.edit('incident', deleted, { description: 'Nobody was near' });
  await admin.edit('incident', locked, { status: 'investigating' });
  await admin.send({ entity: 'incident', recordId: deleted, op: 'delete' });
  await device.sync();
  await device.restart();
  await device.sync();

  expect(callsOf(device, 'push')).toHaveLength(1);
  expect(device.refused.map(({ refusal, change }) => [refusal?.code, change.fields?.description])).toEqual([
    ['incident_locked', 'It was the third rung'],
    ['deleted', undefined],
  ]);
  expect(device.incident(locked)?.description).toBe('');
  expect(device.incident(deleted)).toBeUndefined();
  expect(await admin.all('incident')).toHaveLength(1);
});

test('a refused photo is shown, does not hold up the next, and comes off the report', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  const [broken, good] = [await device.takePhoto(), await device.takePhoto()];
  device.files.files.get(mediaIdOf(broken))!.content = Buffer.from('no image');
  const id = await device.report({ photoPaths: [broken, good] });
  await device.sync();
  expect(device.refused).toHaveLength(1);
  expect(await statusOfFile(admin, good)).toBe(200);

  await device.engine.discard(device.refused[0]!.key);
  await device.sync();
  expect((await admin.find('incident', id))?.photoPaths).toEqual([good]);
  expect(device.status.unsynced.size).toBe(0);
});

test('after a 401 that follows the first of five reports, four wait, more can be made, and each goes once', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  await device.report({ title: 'Report 1' });
  await device.sync();
  for (const number of [2, 3, 4, 5]) await device.report({ title: `Report ${number}` });
  await reporter.ok('POST', '/auth/logout');
  expect(await device.engine.sync()).toBe(false);
  expect(device.status.failure?.code).toBe('unauthorized');
  expect(device.status.unsynced.size).toBe(4);

  device.link = noLink;
  await device.restart();
  await device.report({ title: 'Report 6' });
  device.link = goodLink;
  await reporter.login();
  await device.restart();
  await device.sync();
  expect(await titlesAt(admin)).toEqual([1, 2, 3, 4, 5, 6].map((number) => `Report ${number}`));
});

test('a phone whose clock is two days fast reports with a true time, and later edits by others still win', async () => {
  const { coordinator, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  device.clockAhead = 2 * DAY;
  const id = await device.report({ occurredAt: new Date(device.now()).toISOString() });
  await device.sync();
  const { occurredAt, version } = device.incident(id)!;
  expect(Math.abs(Date.parse(occurredAt) - Date.now())).toBeLessThan(DAY / 24);

  device.clockAhead -= 60_000;
  await device.edit('incident', id, { title: 'From the fast phone' });
  device.clockAhead += 60_000;
  await coordinator.edit('incident', id, { title: 'A minute later' }, { base: version });
  await device.sync();
  expect(device.incident(id)?.title).toBe('A minute later');
  expect(await notesAt(coordinator)).toMatchObject([{ field: 'title', value: 'From the fast phone' }]);
});

test('edits that follow one another make no note, and two people’s photos both survive', async () => {
  const { coordinator, reporter } = await newTeam();
  const id = await reporter.report();
  const devices = [await TestDevice.synced(reporter), await TestDevice.synced(coordinator)];
  for (const [index, device] of [...devices, ...devices].entries()) {
    await device.sync();
    await device.edit('incident', id, { title: `Title ${index}` });
    await device.sync();
  }
  for (const device of devices)
    await device.engine.save({
      entity: 'incident',
      recordId: id,
      add: { photoPaths: [await device.takePhoto()] },
    });
  for (const device of devices) await device.sync();
  expect(devices[1]!.incident(id)).toMatchObject({ title: 'Title 3', photoPaths: { length: 2 } });
  expect(await notesAt(coordinator)).toEqual([]);
});
