import { buffer } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readMedia } from '../src/features/media/media';
import { checkStore } from '../src/commands/check';
import { registerTeam } from './support/client';
import { TestDevice } from './support/device';
import { testPhoto } from './support/photos';
import { startTestServer } from './support/server';

const env = { LOG_LEVEL: 'silent' };
const small = { width: 400, height: 300 };
const scaled = { width: 2400, height: 1800 };

async function setUp(size = small) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  const { db, files } = server.services;
  const team = await registerTeam(server.url);
  const [incidentId, photo] = [await team.reporter.report(), await testPhoto(size)];
  const { path } = (await team.reporter.upload('incident', incidentId, photo)).body;
  await team.reporter.edit('incident', incidentId, {}, { add: { photoPaths: [path] } });
  const { id, org_id, file_key } = await db.selectFrom('media').selectAll().executeTakeFirstOrThrow();
  const stored = await buffer((await files.open(file_key))!);
  return {
    ...team,
    server,
    id,
    path,
    photo,
    stored,
    incidentId,
    spoil: (bytes?: Buffer) => (bytes ? files.put(file_key, bytes) : files.remove(file_key)),
    storeAsFirstRelease: () =>
      db.updateTable('media').set({ stored_bytes: null, stored_sha256: null }).execute(),
    download: () => team.coordinator.request('GET', `/${path}`),
    exported: () => readMedia(server.services, org_id, [incidentId], path),
    health: async () => (await team.admin.request('GET', '/health')).body,
  };
}

function withOneByteChanged(bytes: Buffer) {
  const changed = Buffer.from(bytes);
  changed[changed.length - 20]! ^= 1;
  return changed;
}

const faults = {
  gone: () => undefined,
  empty: () => Buffer.alloc(0),
  halved: (bytes: Buffer) => bytes.subarray(0, bytes.length / 2),
  'short of its last byte': (bytes: Buffer) => bytes.subarray(0, -1),
};

describe.each([
  ['stored as sent', small, false, { ...faults, changed: withOneByteChanged }],
  ['scaled', scaled, false, { ...faults, changed: withOneByteChanged }],
  ['stored as sent by 0.1.0', small, true, { ...faults, changed: withOneByteChanged }],
  ['scaled by 0.1.0', scaled, true, faults],
])('a photo that was %s', (_name, size, isOld, itsFaults) => {
  test('is served while it is sound, never when it is not, and again once it is resent', async () => {
    const world = await setUp(size);
    if (isOld) await world.storeAsFirstRelease();
    expect((await world.download()).bytes).toEqual(world.stored);

    for (const [fault, spoilt] of Object.entries(itsFaults)) {
      if (isOld) await world.storeAsFirstRelease();
      await world.spoil(spoilt(world.stored));
      expect(await world.exported(), fault).toBeUndefined();
      expect(await world.download()).toMatchObject({
        status: 404,
        body: { error: { code: 'file_missing' } },
      });
      expect(await world.health()).toEqual({ status: 'damaged', damaged: ['files'] });

      const resent = await world.reporter.upload('incident', world.incidentId, world.photo, { id: world.id });
      expect(resent.body).toMatchObject({ path: world.path, bytes: world.photo.length });
      expect(await world.health()).toEqual({ status: 'ok' });
      expect((await world.download()).bytes).toEqual(world.stored);
    }
  });
});

test('a resent photo is stored again before anyone has missed it, but no other photo takes its place', async () => {
  const { reporter, incidentId, id, photo, spoil, download } = await setUp();
  await spoil();
  const other = await reporter.upload('incident', incidentId, await testPhoto({ seed: 7 }), { id });
  expect(other.body.error.code).toBe('file_id_taken');
  await reporter.upload('incident', incidentId, photo, { id });
  expect((await download()).bytes).toEqual(photo);
});

test('after a restart without its files, the server asks the phone that took the photo, once', async () => {
  const { server, reporter, coordinator, id, path, photo, spoil } = await setUp();
  const phone = await TestDevice.synced(reporter);
  phone.files.files.set(id, { content: photo, storedAt: Date.now() });
  await spoil();
  await server.stop();
  const second = await startTestServer({ env, store: server.store });
  onTestFinished(second.stop);
  reporter.url = coordinator.url = second.url;
  await expect.poll(async () => (await reporter.request('GET', '/health')).body.status).toBe('damaged');

  await phone.restart();
  await phone.sync();
  await phone.sync();
  expect(phone.calls.filter(({ kind }) => kind === 'upload')).toHaveLength(1);
  expect(phone.status.unsynced.size).toBe(0);
  expect((await coordinator.request('GET', `/${path}`)).bytes).toEqual(photo);
});

test('whoever sees the record may bring back the copy that they downloaded, and others hear nothing', async () => {
  const { server, admin, coordinator, incidentId, id, stored, spoil, download } = await setUp(scaled);
  const [viewer, stranger] = [await admin.invite('reporter'), await admin.invite('reporter')];
  await coordinator.edit('incident', incidentId, {}, { add: { sharedWith: [viewer.uid] } });
  await spoil(withOneByteChanged(stored));
  expect(await checkStore(server.services.settings)).toEqual([
    expect.stringContaining(`File media/${id} of incident ${incidentId} is damaged`),
  ]);
  await server.services.lostFiles.refresh();

  expect((await stranger.request('POST', '/media/wanted', { ids: [id] })).body).toEqual({ files: [] });
  expect((await stranger.upload('incident', incidentId, stored, { id })).status).toBe(404);
  const phone = await TestDevice.open(viewer);
  phone.files.files.set(id, { content: stored, storedAt: Date.now() });
  await phone.sync();
  expect((await download()).bytes).toEqual(stored);
});

test('a device whose own copy is damaged offers it once, and syncs on', async () => {
  const { reporter, id, photo, spoil, download } = await setUp();
  await spoil();
  await download();
  const phone = await TestDevice.open(reporter);
  phone.files.files.set(id, { content: withOneByteChanged(photo), storedAt: Date.now() });
  await phone.sync();
  await phone.sync();
  expect(phone.calls.filter(({ kind }) => kind === 'upload')).toHaveLength(1);
  expect([phone.refused, (await download()).status]).toEqual([[], 404]);
});

test('files that the operator puts back are no longer asked for', async () => {
  const { server, stored, spoil, download, health } = await setUp();
  await spoil();
  await download();
  await spoil(stored);
  await server.services.lostFiles.survey();
  expect(await health()).toEqual({ status: 'ok' });
});
