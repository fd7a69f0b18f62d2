import { randomUUID } from 'node:crypto';
import { mediaIdOf } from '@incident/core/device/entry';
import { trimToBudget } from '@incident/core/device/housekeeping';
import { OutOfSpace } from '@incident/core/device/ports';
import { DAY } from '@incident/core/time/calendar';
import { beforeAll, describe, expect, test } from 'vitest';
import { MemoryFiles, MemoryStorage } from '../../../core/test/support/memoryPorts';
import { incidentFields, registerTeam, type TestMember } from '../support/client';
import { gate, goodLink, noLink, TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { callsOf, notesAt, statusOfFile, titlesAt } from './support';

const server = sharedTestServer();
const newTeam = () => registerTeam(server.url);
const MB = 1024 * 1024;

function storageOf(megabytes: number): MemoryStorage {
  const storage = new MemoryStorage();
  storage.beforeWrite = ([key, value]) => {
    let size = value?.length ?? -Infinity;
    for (const [other, stored] of storage.values) if (other !== key) size += stored.length;
    if (size > megabytes * MB) throw new OutOfSpace();
  };
  return storage;
}

const everythingIn = (device: TestDevice) => [...device.storage.values.values()].join();

describe('with 10,000 incidents', () => {
  let admin: TestMember;
  beforeAll(async () => {
    ({ admin } = await newTeam());
    const fields = incidentFields({ description: 'A load shifted on the forks. '.repeat(25) });
    for (let batch = 0; batch < 20; batch++) {
      await admin.push(
        Array.from({ length: 500 }, () => ({ entity: 'incident', recordId: randomUUID(), fields })),
      );
    }
  });

  test('all fit in values that Android can read back, and the first sync shows progress and lets the user report', async () => {
    const device = await TestDevice.open(admin, storageOf(50));
    const secondPage = gate();
    device.link = (call) =>
      callsOf(device, 'pull').length === 2 && call.kind === 'pull'
        ? secondPage.pass().then(call.send)
        : call.send();
    const first = device.sync();
    await expect
      .poll(() => device.status.download?.total, { timeout: 30_000 })
      .toBeGreaterThanOrEqual(10_000);
    const id = await device.report();
    const second = device.sync();
    await expect.poll(() => device.incident(id)?.number, { timeout: 30_000 }).toBe(10_001);
    expect(device.status.complete).toBe(false);
    secondPage.open();
    await Promise.all([first, second]);

    await device.restart();
    expect(device.engine.records.list('incident')).toHaveLength(10_001);
    expect(
      Math.max(...[...device.storage.values.values()].map((value) => Buffer.byteLength(value))),
    ).toBeLessThan(MB);
  });

  test('a save is one small write, and leaves other records and lists as they were', async () => {
    const device = await TestDevice.synced(admin);
    const { records } = device.engine;
    const [incidents, members] = [records.list('incident'), records.list('member')];
    const written: number[] = [];
    const changes: unknown[] = [];
    device.storage.beforeWrite = ([, value]) => written.push(value?.length ?? 0);
    records.subscribe((change) => changes.push(change));
    const id = await device.report();
    expect(written).toHaveLength(1);
    expect(written[0]).toBeLessThan(1000);
    expect(changes).toEqual([{ incident: new Set([id]) }]);

    await device.sync();
    expect(written.reduce((sum, size) => sum + size)).toBeLessThan(100_000);
    expect(records.list('member')).toBe(members);
    expect(records.list('incident')[0]).toBe(incidents[0]);
  });

  test('on a store capped at 6 MB all are shown, and the copy gives way to unsent work', async () => {
    const device = await TestDevice.open(admin, storageOf(6));
    await device.sync();
    expect(device.engine.records.list('incident').length).toBeGreaterThanOrEqual(10_000);
    for (let count = 0; count < 700; count++) await device.report({ description: 'x'.repeat(5000) });
    await device.restart();
    expect(device.status.unsynced.size).toBe(700);
  });
});

test.each([
  ['storage_full', new OutOfSpace()],
  ['storage_failed', new Error('Connection to Indexed Database server lost')],
])('a save that storage does not take is refused as %s and shows nothing', async (code, error) => {
  const device = await TestDevice.synced((await newTeam()).reporter);
  device.storage.beforeWrite = () => {
    throw error;
  };
  await expect(device.report()).rejects.toMatchObject({ problem: { code } });
  expect(device.engine.records.list('incident')).toEqual([]);
});

test('evidence that is marked up before it was sent arrives without its original, and without a complaint', async () => {
  const { coordinator } = await newTeam();
  const device = await TestDevice.synced(coordinator);
  const [first, original, marked] = [
    await device.takePhoto(),
    await device.takePhoto(),
    await device.takePhoto(),
  ];
  const recordId = await device.create('action', {
    incidentId: await device.report(),
    title: 'Fit a guardrail',
    ownerUid: coordinator.uid,
    dueDate: '2030-01-01',
  });
  await device.engine.save({ entity: 'action', recordId, add: { evidencePaths: [first, original] } });
  // The marking is done while the first photo is on its way.
  const upload = gate();
  device.link = (call) => (call.kind === 'upload' ? upload.pass().then(call.send) : call.send());
  const syncing = device.sync();
  await upload.reached;
  const replacing = { remove: { evidencePaths: [original] }, add: { evidencePaths: [marked] } };
  await device.engine.save({ entity: 'action', recordId, ...replacing });
  await device.files.remove(mediaIdOf(original));
  upload.open();
  await syncing;
  await device.sync();

  expect(device.refused).toEqual([]);
  expect((await coordinator.find('action', recordId)).evidencePaths).toEqual([first, marked]);
  expect([await statusOfFile(coordinator, original), await statusOfFile(coordinator, marked)]).toEqual([
    404, 200,
  ]);
});

test('unsent work that cannot be read is never taken for none', async () => {
  const device = await TestDevice.synced((await newTeam()).reporter);
  await device.report();
  const before = everythingIn(device);
  device.storage.read = () => Promise.reject(new Error('Row too big to fit into CursorWindow'));
  await expect(device.restart()).rejects.toThrow('CursorWindow');
  expect(everythingIn(device)).toBe(before);
});

test('a damaged copy is pulled again, and costs no unsent work', async () => {
  const { reporter } = await newTeam();
  await reporter.report({ title: 'Pulled' });
  const device = await TestDevice.synced(reporter);
  await device.report({ title: 'Unsent' });
  for (const [key, value] of device.storage.values)
    if (value.includes('Pulled')) device.storage.values.set(key, value.slice(0, 40));
  await device.restart();
  expect(device.status.complete).toBe(false);
  await device.sync();
  expect(
    device.engine.records
      .list('incident')
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Pulled', 'Unsent']);
});

test('a store that a newer app wrote is left alone', async () => {
  const device = await TestDevice.synced((await newTeam()).reporter);
  device.storage.values.set('device', JSON.stringify({ format: 2 }));
  await expect(device.restart()).rejects.toMatchObject({ problem: { code: 'app_outdated' } });
});

test('signing out with a pull in flight keeps unsent work and its photos, and nothing else', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  await device.report({ title: 'Sent before', photoPaths: [await device.takePhoto()] });
  await device.sync();
  await reporter.report({ title: 'In the pull' });
  const pull = gate();
  device.link = (call) => call.send().then((reply) => pull.pass().then(() => reply));
  void device.engine.sync();
  await pull.reached;
  const [queued, inForm] = [await device.takePhoto(), await device.takePhoto()];
  await device.report({ title: 'Still queued', photoPaths: [queued] });
  await device.engine.keep('form', { photos: [inForm] });
  const cleared = device.engine.closeAndClear();
  pull.open();
  await cleared;

  expect(everythingIn(device)).not.toMatch(/Sent before|In the pull|Test admin/);
  expect([...device.files.files.keys()]).toEqual([queued, inForm].map(mediaIdOf));
  device.link = goodLink;
  await device.restart();
  await device.sync();
  expect(await titlesAt(admin)).toEqual(['Sent before', 'In the pull', 'Still queued']);
  expect(await statusOfFile(admin, queued)).toBe(200);
});

test('edits that waited through a sign-out make no false conflict, and a refusal is shown as one', async () => {
  const { admin, coordinator, reporter } = await newTeam();
  const own = await reporter.report();
  await coordinator.edit('incident', own, { title: 'Seen by the reporter' });
  const shared = await admin.report({ sharedWith: [reporter.uid] });
  const device = await TestDevice.synced(reporter);
  await device.edit('incident', own, { title: 'Edited after seeing it' });
  await device.create('message', { incidentId: shared, text: 'I saw it fall' });
  await device.engine.closeAndClear();
  await admin.edit('incident', shared, {}, { remove: { sharedWith: [reporter.uid] } });

  await device.restart();
  await device.sync();
  expect(device.incident(own)?.title).toBe('Edited after seeing it');
  expect([await notesAt(admin), device.status.refused]).toEqual([[], 1]);
});

test('a phone that is restored from a backup sends nothing twice, and its next report arrives', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  await device.report({ title: 'In the backup' });
  const backup = new Map(device.storage.values);
  await device.report({ title: 'After the backup' });
  await device.sync();

  const restored = await TestDevice.open(reporter, new MemoryStorage(backup));
  await restored.report({ title: 'After the restore' });
  await restored.sync();
  expect(await titlesAt(admin)).toEqual(['In the backup', 'After the backup', 'After the restore']);
  expect(restored.engine.records.list('incident')).toHaveLength(3);
});

test('two tabs on one storage lose none of each other’s work', async () => {
  const { admin, reporter } = await newTeam();
  const one = await TestDevice.synced(reporter);
  const other = await TestDevice.open(reporter, one.storage, one.files);
  for (const round of [1, 2, 3]) {
    await Promise.all([one.report({ title: `One ${round}` }), other.report({ title: `Other ${round}` })]);
    if (round === 2) await other.engine.adoptStored();
    await Promise.all([one.sync(), other.sync()]);
  }
  await one.report({ title: 'Left in a closed tab' });
  await one.engine.close();
  await other.engine.adoptStored();
  await other.sync();
  other.link = noLink;
  await other.restart();
  expect(await titlesAt(admin)).toHaveLength(7);
  expect(other.engine.records.list('incident')).toHaveLength(7);
  expect(other.status.unsynced.size).toBe(0);
});

test('sent work and its files are forgotten after 30 days; an unfinished form’s photo is not', async () => {
  const device = await TestDevice.synced((await newTeam()).reporter);
  const [sent, inForm] = [await device.takePhoto(), await device.takePhoto()];
  await device.report({ photoPaths: [sent] });
  await device.engine.keep('form', { photos: [inForm] });
  await device.sync();
  for (const [days, kept] of [
    [29, [sent, inForm]],
    [31, [inForm]],
  ] as const) {
    device.clockAhead = days * DAY;
    await device.sync();
    expect([...device.files.files.keys()]).toEqual(kept.map(mediaIdOf));
  }
  expect(await device.storage.keys('sent/')).toEqual([]);
});

test('the oldest downloads go when the cache is over its budget', async () => {
  const cache = new MemoryFiles();
  for (const storedAt of [2, 1, 4, 3])
    cache.files.set(`file ${storedAt}`, { content: new Uint8Array(100), storedAt });
  await trimToBudget(cache, 250);
  expect([...cache.files.keys()]).toEqual(['file 4', 'file 3']);
});
