import { randomUUID } from 'node:crypto';
import { mediaIdOf } from '@incident/core/device/entry';
import { Scheduler } from '@incident/core/device/scheduler';
import { afterEach, expect, test, vi } from 'vitest';
import { registerTeam } from '../support/client';
import { gate, goodLink, noLink, TestDevice, type Call } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { startReceiver } from '../support/receiver';
import { callsOf, notesAt, statusOfFile, titlesAt } from './support';

const server = sharedTestServer({ env: { WEBHOOK_ALLOWED_HOSTS: '127.0.0.1' } });
const newTeam = () => registerTeam(server.url);
afterEach(() => void vi.useRealTimers());

test('a push whose reply is lost, sent again while it still runs, gives one incident, number, event and note', async () => {
  const { admin, coordinator, reporter } = await newTeam();
  const first = await reporter.report({ title: 'First words' });
  const receiver = await startReceiver();
  await admin.ok('POST', '/webhooks', { event: 'incident.reported', url: receiver.url });
  const device = await TestDevice.synced(reporter);
  await coordinator.edit('incident', first, { title: 'Coordinator’s words' });
  await device.edit('incident', first, { title: 'Later words' });
  const second = await device.report({ title: 'Second' });

  device.link = (call) =>
    call.kind === 'push' ? Promise.all([call.send(), call.send()]).then(() => noLink(call)) : call.send();
  expect(await device.engine.sync()).toBe(false);
  expect(device.status.unsynced.size).toBe(2);
  device.link = goodLink;
  await device.restart();
  await device.sync();

  expect((await admin.all('incident')).map(({ number, title }) => [number, title])).toEqual([
    [1, 'Later words'],
    [2, 'Second'],
  ]);
  expect(await notesAt(admin)).toMatchObject([
    { kind: 'overwritten', field: 'title', value: 'Coordinator’s words' },
  ]);
  const { entries } = await admin.ok<{ entries: unknown[] }>('GET', `/incidents/${second}/history`);
  expect(entries).toHaveLength(1);
  await server.services.jobs.drain();
  expect(receiver.calls.map(({ body }) => JSON.parse(body).incidentId)).toEqual([second]);
});

test('killed after the server stored a photo and before the app knew, there is one photo', async () => {
  const { reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  const photo = await device.takePhoto();
  const id = await device.report({ photoPaths: [photo] });
  device.link = (call) => (call.kind === 'upload' ? call.send().then(() => noLink(call)) : call.send());
  await device.engine.sync();
  device.link = goodLink;
  await device.restart();
  await device.sync();

  expect(callsOf(device, 'upload')).toHaveLength(2);
  expect(
    await server.services.db.selectFrom('media').select('id').where('record_id', '=', id).execute(),
  ).toEqual([{ id: mediaIdOf(photo) }]);
  expect(device.status.unsynced.size).toBe(0);
});

test('when the link drops during photo 2 of 3 the report still counts as unsynced, and only the missing photos follow', async () => {
  const { coordinator, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  const photos = [await device.takePhoto(), await device.takePhoto(), await device.takePhoto()];
  const ids = photos.map(mediaIdOf);
  const id = await device.report({ photoPaths: photos });
  device.link = (call) => (call.content === ids[1] ? noLink(call) : call.send());
  await device.engine.sync();
  await device.restart();

  expect(device.incident(id)?.number).toBe(1);
  expect([...device.status.unsynced.keys()]).toEqual([id]);
  expect((await coordinator.find('incident', id))?.photoPaths).toEqual(photos);
  expect(await Promise.all(photos.map((path) => statusOfFile(coordinator, path)))).toEqual([200, 404, 404]);

  await coordinator.edit('incident', id, { status: 'investigating' });
  device.link = goodLink;
  device.calls.length = 0;
  await device.sync();
  expect(callsOf(device, 'upload')).toEqual(ids.slice(1));
  expect(callsOf(device, 'push')).toEqual([]);
  expect(await Promise.all(photos.map((path) => statusOfFile(coordinator, path)))).toEqual([200, 200, 200]);
  expect(device.status.unsynced.size).toBe(0);
});

/** Plays `seconds` of a transfer, and gives the second in which the engine gave up, if it did. */
function play({ transfer }: Call, seconds: number, sentAfter: (second: number) => number | undefined) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let gaveUpAt: number | undefined;
  for (let second = 0; second <= seconds && !gaveUpAt; second++) {
    if (second) vi.advanceTimersByTime(1000);
    const sent = sentAfter(second);
    if (transfer.signal.aborted) gaveUpAt = second;
    else if (sent !== undefined) transfer.onProgress(sent, 600_000);
  }
  vi.useRealTimers();
  return gaveUpAt;
}

const steadily = (second: number) => second * 12_500;
const intoBuffer = (second: number) => (second ? undefined : 600_000);

test.each([
  ['report their progress', steadily, [undefined, undefined]],
  ['disappear at once into the system’s buffer', intoBuffer, [15, undefined, undefined]],
])('600 kB photos at 100 kbit/s that %s complete, after their text', async (_how, sentAfter, timeouts) => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  const photos = [await device.takePhoto(), await device.takePhoto()];
  await device.report({ title: 'Text first', photoPaths: photos });
  const attempts: unknown[] = [];
  device.link = async (call) => {
    if (call.kind !== 'upload') return call.send();
    attempts.push([await titlesAt(admin), play(call, 48, sentAfter)]);
    return call.send();
  };
  await device.engine.sync();
  await device.sync();
  expect(attempts).toEqual(timeouts.map((second) => [['Text first'], second]));
  expect(await Promise.all(photos.map((path) => statusOfFile(admin, path)))).toEqual([200, 200]);
});

test('a push that gets no answer is given up after 15 s, however large and however often', async () => {
  const device = await TestDevice.synced((await newTeam()).reporter);
  await device.report();
  const gaveUpAt: unknown[] = [];
  device.link = (call) => (gaveUpAt.push(play(call, 200, intoBuffer)), noLink(call));
  await device.engine.sync();
  await device.engine.sync();
  expect(gaveUpAt).toEqual([15, 15]);
});

test('an upload is given up after 15 s without progress, and a new report does not wait behind it', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  await device.report({ title: 'With a photo', photoPaths: [await device.takePhoto()] });
  const upload = gate();
  device.link = (call) => (call.kind === 'upload' ? upload.pass().then(call.send) : call.send());
  const slow = device.engine.sync();
  await upload.reached;
  const { transfer } = device.calls.at(-1)!;

  await device.report({ title: 'Serious' });
  await new Promise<void>((resolve) => void device.engine.sync(resolve));
  expect(await titlesAt(admin)).toEqual(['With a photo', 'Serious']);

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  transfer.onProgress(300, 600);
  expect(device.status.upload?.fraction).toBe(0.5);
  vi.advanceTimersByTime(14_999);
  expect(transfer.signal.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(transfer.signal.aborted).toBe(true);
  vi.useRealTimers();
  upload.open();
  expect(await slow).toBe(false);
  await device.engine.close();
});

test('after weeks offline, batches are bounded and shrink when a proxy answers 413, and all arrive in order', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  const titles = Array.from({ length: 600 }, (_, index) => `Report ${index}`);
  for (const title of titles) await device.report({ title, description: 'é'.repeat(2000) });
  device.link = async (call) =>
    Buffer.byteLength(call.content) > 100_000 ? { status: 413, body: '<h1>Too large</h1>' } : call.send();
  await device.sync();
  expect(Math.max(...callsOf(device, 'push').map((json) => Buffer.byteLength(json)))).toBeLessThan(1_000_000);
  expect(await titlesAt(admin)).toEqual(titles);
});

test('batches shrink on a link that is too poor to carry a large one', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  for (let count = 0; count < 100; count++) await device.report({ description: 'x'.repeat(4000) });
  device.link = (call) => (call.content.length > 60_000 ? noLink(call) : call.send());
  for (let attempt = 0; attempt < 12; attempt++) await device.engine.sync();
  expect(await titlesAt(admin)).toHaveLength(100);
});

test.each([
  { status: 200, body: '<html>Welcome to our guest Wi-Fi</html>' },
  { status: 200, body: { results: [], cursor: 'portal' } },
  { status: 401, body: '<html>Log in to the network</html>' },
  { status: 401, body: { error: 'unauthorized' } },
  { status: 404, body: '' },
])('a guest network that answers $status $body marks nothing synced and signs nobody out', async (reply) => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  const photo = await device.takePhoto();
  await device.report({ photoPaths: [photo] });
  for (const kind of ['push', 'upload', 'pull']) {
    device.link = async (call) => (call.kind === kind ? reply : call.send());
    expect(await device.engine.sync()).toBe(false);
    expect(device.status).toMatchObject({ failure: { code: 'unreachable' }, refused: 0 });
    expect(device.status.unsynced.size).toBe(1);
  }
  device.link = goodLink;
  await device.sync();
  expect(await statusOfFile(admin, photo)).toBe(200);
});

test('a write that commits after a later one, with a pull between, still reaches the device', async () => {
  const { coordinator, reporter } = await newTeam();
  const device = await TestDevice.synced(coordinator);
  const slow = await TestDevice.synced(reporter);
  const held = gate();
  slow.link = (call) => (call.kind === 'push' ? held.pass().then(call.send) : call.send());
  await slow.report({ title: 'Made first' });
  const late = slow.sync();
  await held.reached;
  await reporter.report({ title: 'Made second' });
  await device.sync();
  held.open();
  await late;
  await device.sync();
  expect(device.engine.records.list('incident').map(({ title }) => title)).toEqual([
    'Made second',
    'Made first',
  ]);
});

test('a field that is edited while its push is in flight keeps the edit, which is sent without a note', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  const id = await device.report({ title: 'As first typed' });
  const held = gate();
  device.link = (call) => call.send().then((reply) => held.pass().then(() => reply));
  const syncing = device.sync();
  await held.reached;
  await device.edit('incident', id, { title: 'As corrected' });
  const shown = new Set<string | undefined>();
  device.engine.records.subscribe(() => shown.add(device.incident(id)?.title));
  held.open();
  await syncing;
  expect([...shown]).toEqual(['As corrected']);
  expect(await titlesAt(admin)).toEqual(['As corrected']);
  expect(await notesAt(admin)).toEqual([]);
});

test('an old echo that follows a delete does not bring the record back', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  const id = await device.report({ status: 'draft' });
  const echo = gate();
  device.link = (call) => call.send().then((reply) => echo.pass().then(() => reply));
  const syncing = device.sync();
  await echo.reached;
  await device.engine.save({ entity: 'incident', recordId: id, op: 'delete' });
  let cameBack = false;
  device.engine.records.subscribe(() => (cameBack ||= device.incident(id) !== undefined));
  echo.open();
  await syncing;
  expect(cameBack).toBe(false);
  expect(await titlesAt(admin)).toEqual([]);
});

test('an app in front shows a colleague’s change by itself, and holds one request while nothing happens', async () => {
  const { coordinator, reporter } = await newTeam();
  const device = await TestDevice.open(coordinator);
  const scheduler = new Scheduler(device.engine, () => undefined);
  scheduler.setInFront(true);
  await expect.poll(() => callsOf(device, 'pull').at(-1), { timeout: 30_000 }).toContain('wait=');
  expect(device.calls).toHaveLength(2);

  const id = randomUUID();
  await reporter.edit('incident', id, {
    title: 'Live',
    category: 'safety',
    occurredAt: new Date().toISOString(),
  });
  await expect.poll(() => device.incident(id)?.number, { timeout: 20_000 }).toBe(1);
  scheduler.stop();
  await device.engine.close();
});

test('a failed sync is tried again by itself', async () => {
  const { admin, reporter } = await newTeam();
  const device = await TestDevice.synced(reporter);
  const scheduler = new Scheduler(device.engine, () => undefined);
  device.link = noLink;
  await device.report({ title: 'In the end' });
  expect(await scheduler.syncNow()).toBe(false);
  device.link = goodLink;
  await expect.poll(() => titlesAt(admin), { timeout: 30_000 }).toEqual(['In the end']);
  scheduler.stop();
  await device.engine.close();
});
