import { randomUUID } from 'node:crypto';
import type { HistoryReply } from '@incident/core/sync/history';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { pageLimits } from '../../src/features/sync/feed';
import { startTestServer } from '../support/server';
import { incidentFields, registerAdmin, registerTeam, TestMember } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { postgresUrl } from '../support/store';
import { Replica } from '../support/replica';

const server = sharedTestServer();
const actionOn = (incidentId: string, ownerUid: string) => ({
  incidentId,
  ownerUid,
  title: 'Fix the rack',
  dueDate: '2099-01-01',
});

async function replicaOf(member: TestMember) {
  const replica = new Replica(member);
  await replica.catchUp();
  return replica;
}

describe('who receives what', () => {
  test('a reporter gets their own incidents, without what is for staff', async () => {
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const own = await reporter.report();
    await (await admin.invite('reporter')).report({ title: 'Not for others' });
    await coordinator.edit('incident', own, { 'standardFields.directCause': 'Hidden cause' });
    const page = await reporter.pull();
    expect(page.records.incidents).toMatchObject([{ id: own }]);
    expect(JSON.stringify(page)).not.toMatch(new RegExp(`Hidden cause|Not for others|${admin.email}`));
    expect(await coordinator.all('incident')).toHaveLength(2);
  });

  test('sharing brings the old thread, and unsharing takes it away except an own action', async () => {
    const { coordinator, reporter } = await registerTeam(server.url);
    const id = await coordinator.report();
    const message = await coordinator.create('message', { incidentId: id, text: 'Earlier' });
    const action = await coordinator.create('action', actionOn(id, reporter.uid));
    const device = await replicaOf(reporter);
    expect([device.ids('incidents'), device.ids('actions')]).toEqual([[], [action]]);

    await coordinator.edit('incident', id, {}, { add: { sharedWith: [reporter.uid] } });
    await device.catchUp();
    expect([device.ids('incidents'), device.ids('messages')]).toEqual([[id], [message]]);

    await coordinator.edit('incident', id, {}, { remove: { sharedWith: [reporter.uid] } });
    const sharedAlert = device.ids('alerts').at(-1);
    expect(new Set(await device.catchUp())).toEqual(new Set([id, message, sharedAlert]));
    await coordinator.edit('action', action, { ownerUid: coordinator.uid });
    expect(await device.catchUp()).toContain(action);
  });

  test('nobody hears of the removal of what they never had', async () => {
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const device = await replicaOf(reporter);
    await admin.send({ entity: 'incident', recordId: await admin.report(), op: 'delete' });
    expect(await device.catchUp()).toEqual([]);
    expect((await coordinator.pull()).removed).toEqual([]);
  });

  test('a demotion removes what the device had, and nothing made since', async () => {
    const { admin, coordinator } = await registerTeam(server.url);
    const others = await admin.report();
    const own = await coordinator.report({ 'standardFields.directCause': 'Hidden cause' });
    const device = await replicaOf(coordinator);
    await admin.ok('PATCH', `/members/${coordinator.uid}`, { role: 'reporter' });
    const since = await admin.report();

    const alerts = device.ids('alerts');
    expect(await device.catchUp()).toEqual([others, ...alerts]);
    expect(device.records.get(`incidents/${own}`)).toHaveProperty('standardFields', {});
    await admin.ok('PATCH', `/members/${coordinator.uid}`, { role: 'coordinator' });
    await device.catchUp();
    expect(device.ids('incidents').sort()).toEqual([others, own, since].sort());
  });
});

describe('cursors and pages', () => {
  test('pages are bounded in bytes, compressed, and count down', async () => {
    const admin = await registerAdmin(server.url);
    const fields = incidentFields({ description: 'x'.repeat(5000) });
    await admin.push(
      Array.from({ length: 500 }, () => ({ entity: 'incident', recordId: randomUUID(), fields })),
    );
    const reply = await admin.request('GET', '/sync');
    expect(reply.headers.get('content-encoding')).toMatch(/gzip|br/);
    expect(reply.bytes.length).toBeLessThan(2_100_000);
    const first = await admin.pull();
    const second = await admin.pull(first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(Object.values(second.records).flat()).toHaveLength(first.remaining);
    expect([first, second].flatMap(({ records }) => records.incidents)).toHaveLength(500);
  });

  test('a few large records are paged too, by their bytes and not their letters', async () => {
    const admin = await registerAdmin(server.url);
    const device = new Replica(admin);
    await device.catchUp();
    const limits = { ...pageLimits };
    onTestFinished(() => void Object.assign(pageLimits, limits));
    pageLimits.bytes = 10_000;
    // A euro sign is stored in six bytes.
    for (const letters of [650, 650, 650, 2500, 10]) await admin.report({ description: '€'.repeat(letters) });

    const pages = [];
    for (let count = 0; count < 4; count++) pages.push(await device.pullPage());
    expect(pages.map(({ records, more }) => [records.incidents?.length, more])).toEqual([
      [2, true],
      [1, true],
      [1, true],
      [1, false],
    ]);
  });

  test('a pull with nothing new is under 1 kB with its headers', async () => {
    const admin = await registerAdmin(server.url);
    const { bytes, headers } = await admin.request('GET', `/sync?since=${(await admin.pull()).cursor}`);
    expect(bytes.length + [...headers].join('\r\n').length).toBeLessThan(600);
  });

  test('pulls between overlapping writes miss none of them', async () => {
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const device = new Replica(admin);
    let writing = true;
    const writes = Promise.all(
      [coordinator, reporter, admin].map(async (member) => {
        for (let count = 0; count < 15; count++) await member.report();
      }),
    ).finally(() => (writing = false));
    while (writing) await device.catchUp();
    await writes;
    await device.catchUp();
    expect(device.ids('incidents')).toHaveLength(45);
  });

  test("nonsense is refused, and another member's cursor starts over", async () => {
    const { admin, reporter } = await registerTeam(server.url);
    await admin.report();
    expect((await admin.request('GET', '/sync?since=nonsense')).body.error).toMatchObject({
      code: 'invalid',
      field: 'since',
    });
    expect(await reporter.pull((await admin.pull()).cursor)).toMatchObject({ reset: true, removed: [] });
  });
});

describe('waiting for news', () => {
  test('a waiting pull sleeps through what it may not see, and answers on what it may', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    const waiting = reporter.pull((await reporter.pull()).cursor, 60);
    await admin.report();
    const id = await admin.report({ sharedWith: [reporter.uid] });
    expect((await waiting).records.incidents).toMatchObject([{ id }]);
  });

  test('it ends empty when the time is up', async () => {
    const admin = await registerAdmin(server.url);
    const { cursor } = await admin.pull();
    expect(await admin.pull(cursor, 0.05)).toMatchObject({ cursor, more: false, reset: false });
  });

  test('a member who is deactivated while waiting gets nothing more', async () => {
    const { admin, coordinator } = await registerTeam(server.url);
    const waiting = coordinator.request('GET', `/sync?wait=60&since=${(await coordinator.pull()).cursor}`);
    await admin.ok('PATCH', `/members/${coordinator.uid}`, { active: false });
    expect((await waiting).status).toBe(401);
  });

  test('a commit through another server on the same store wakes it, and stopping answers it', async () => {
    const admin = await registerAdmin(server.url);
    const second = await startTestServer({ store: server.store });
    const elsewhere = new TestMember(second.url, admin.signedIn);
    const waiting = elsewhere.pull((await elsewhere.pull()).cursor, 60);
    await elsewhere.pull();
    const id = await admin.report();
    const page = await waiting;
    expect(page.records.incidents).toMatchObject([{ id }]);

    const last = elsewhere.request('GET', `/sync?wait=60&since=${page.cursor}`);
    await expect.poll(() => second.services.commits.waiting).toBe(1);
    await second.stop();
    expect((await last).status).toBe(200);
  });
});

test('a deleted incident leaves one line, and none of its words', async () => {
  const { admin, coordinator, reporter } = await registerTeam(server.url);
  const id = await reporter.report({ title: 'Zebra report' });
  const children = [
    await coordinator.create('action', { ...actionOn(id, reporter.uid), title: 'Zebra action' }),
    await coordinator.create('analysis', { incidentId: id, method: 'tripod', findings: 'Zebra findings' }),
    await reporter.create('message', { incidentId: id, text: 'Zebra message' }),
  ];
  await admin.edit('incident', id, { title: 'Zebra one' });
  expect((await coordinator.edit('incident', id, { title: 'Zebra two' })).overwritten).toHaveLength(1);
  const device = await replicaOf(reporter);

  await admin.send({ entity: 'incident', recordId: id, op: 'delete' });
  expect(await device.catchUp()).toEqual(expect.arrayContaining([id, ...children]));
  const { entries } = await coordinator.ok<HistoryReply>('GET', `/incidents/${id}/history`);
  expect(entries).toMatchObject([{ op: 'delete', number: 1, uid: admin.uid, changes: [] }]);
  for (const table of ['records', 'history', 'change_results', 'jobs'] as const) {
    expect(JSON.stringify(await server.services.db.selectFrom(table).selectAll().execute())).not.toContain(
      'Zebra',
    );
  }
  expect(
    (await reporter.send({ entity: 'incident', recordId: randomUUID(), fields: incidentFields() })).number,
  ).toBe(2);
});

test.skipIf(postgresUrl)('deleted words also leave the files of the embedded store', async () => {
  const admin = await registerAdmin(server.url);
  const id = await admin.report({ description: 'Okapi at the gate' });
  await admin.edit('incident', id, { description: 'Okapi in the yard' });
  const folder = server.store.env.DATA_DIR;
  const isOnDisk = async () => {
    const files = (await readdir(folder)).filter((name) => /\.db(-wal)?$/.test(name));
    return (await Promise.all(files.map((name) => readFile(path.join(folder, name))))).some((bytes) =>
      bytes.includes('Okapi'),
    );
  };
  expect(await isOnDisk()).toBe(true);
  await admin.send({ entity: 'incident', recordId: id, op: 'delete' });
  await expect.poll(isOnDisk, { interval: 250, timeout: 60_000 }).toBe(false);
});
