import { expect, onTestFinished, test } from 'vitest';
import { markRestore } from '../../src/features/sync/restore';
import { registerTeam } from '../support/client';
import { goodLink, noLink, TestDevice } from '../support/device';
import { startTestServer } from '../support/server';
import { notesAt, statusOfFile, titlesAt } from './support';

test('after a restore from last night’s backup, devices send again what the server lost, in any order', async () => {
  const yesterday = await startTestServer();
  const { admin, coordinator, reporter } = await registerTeam(yesterday.url);
  await reporter.report({ title: 'In the backup' });
  await yesterday.stop();
  const backup = await yesterday.store.copy();

  const today = await startTestServer({ store: yesterday.store });
  const phone = await TestDevice.synced(await reporter.login(today.url));
  const photo = await phone.takePhoto();
  const lost = await phone.report({ title: 'After the backup', photoPaths: [photo] });
  await phone.sync();
  const desk = await TestDevice.synced(await coordinator.login(today.url));
  await desk.edit('incident', lost, { status: 'investigating' });
  await desk.create('message', { incidentId: lost, text: 'Which rack?' });
  await desk.sync();
  await today.close();

  const restored = await startTestServer({ store: backup });
  onTestFinished(restored.close);
  await markRestore(restored.services.db);
  for (const member of [admin, coordinator, reporter]) await member.login(restored.url);
  await admin.report({ title: 'Takes number 2' });

  await desk.restart();
  await desk.sync();
  expect(desk.status.refused).toBe(0);
  expect(desk.status.unsynced.size).toBe(2);

  await phone.restart();
  await phone.sync();
  await desk.sync();
  expect(desk.status.unsynced.size).toBe(0);
  expect(desk.incident(lost)).toMatchObject({
    number: 3,
    title: 'After the backup',
    status: 'investigating',
    reporterUid: reporter.uid,
  });
  expect((await admin.all('message')).filter(({ text }) => text)).toMatchObject([
    { text: 'Which rack?', authorUid: coordinator.uid },
  ]);
  expect(await notesAt(admin)).toEqual([{ kind: 'renumbered', from: 2, to: 3 }]);
  expect(await statusOfFile(admin, photo)).toBe(200);
  expect(await admin.all('incident')).toHaveLength(3);
});

test('a shared phone that a colleague takes over after the restore still brings back what its last user sent', async () => {
  const yesterday = await startTestServer();
  const { reporter } = await registerTeam(yesterday.url);
  await yesterday.stop();
  const backup = await yesterday.store.copy();
  const today = await startTestServer({ store: yesterday.store });
  const phone = await TestDevice.synced(await reporter.login(today.url));
  const photo = await phone.takePhoto();
  await phone.report({ title: 'After the backup', photoPaths: [photo] });
  await phone.sync();
  await today.close();

  const restored = await startTestServer({ store: backup });
  onTestFinished(restored.close);
  await markRestore(restored.services.db);
  await phone.engine.closeAndClear({ lapsed: true });
  expect(await phone.storage.keys('copy/')).toEqual([]);

  await reporter.login(restored.url);
  await phone.restart();
  await phone.sync();
  expect([await titlesAt(reporter), await statusOfFile(reporter, photo)]).toEqual([
    ['After the backup'],
    200,
  ]);
});

test('a conflict that ends otherwise after a restore is noted, though its first note was still unsent', async () => {
  const yesterday = await startTestServer();
  const { coordinator, reporter } = await registerTeam(yesterday.url);
  const id = await reporter.report();
  const phone = await TestDevice.synced(reporter);
  await coordinator.edit('incident', id, { description: 'First from the desk' });
  await yesterday.stop();
  const backup = await yesterday.store.copy();

  const today = await startTestServer({ store: yesterday.store });
  await reporter.login(today.url);
  await phone.restart();
  await phone.edit('incident', id, { description: 'From the phone' });
  phone.link = (call) => (call.content.includes('"note"') ? noLink(call) : goodLink(call));
  await phone.engine.sync();
  await today.close();

  const restored = await startTestServer({ store: backup });
  onTestFinished(restored.close);
  await markRestore(restored.services.db);
  for (const member of [coordinator, reporter]) await member.login(restored.url);
  await coordinator.edit('incident', id, { description: 'Later from the desk' });
  phone.link = goodLink;
  await phone.restart();
  await phone.sync();
  expect(phone.incident(id)?.description).toBe('Later from the desk');
  expect(await notesAt(coordinator)).toMatchObject([{ field: 'description', value: 'From the phone' }]);
});

/** An action is added, done, and its incident closed, each on another phone. Then the server loses all three. */
async function closedAndRestored() {
  const yesterday = await startTestServer();
  const { admin, coordinator, reporter } = await registerTeam(yesterday.url);
  const incidentId = await admin.report({ severity: 'minor' });
  await admin.edit('incident', incidentId, { status: 'investigating' });
  await yesterday.stop();
  const backup = await yesterday.store.copy();

  const today = await startTestServer({ store: yesterday.store });
  const adder = await TestDevice.synced(await admin.login(today.url));
  const action = { incidentId, title: 'Fit a rail', ownerUid: reporter.uid, dueDate: '2199-01-01' };
  const actionId = await adder.create('action', action);
  await adder.sync();
  const owner = await TestDevice.synced(await reporter.login(today.url));
  await owner.edit('action', actionId, { status: 'done' });
  await owner.sync();
  const closer = await TestDevice.synced(await coordinator.login(today.url));
  await closer.edit('incident', incidentId, { status: 'closed', closeReason: 'No answer came' });
  await closer.sync();
  await today.close();

  const restored = await startTestServer({ store: backup });
  onTestFinished(restored.close);
  await markRestore(restored.services.db);
  for (const member of [admin, coordinator, reporter]) await member.login(restored.url);
  async function bringBack(...devices: TestDevice[]) {
    for (const device of devices) {
      await device.restart();
      await device.sync();
    }
    return admin.find('incident', incidentId);
  }
  return { admin, incidentId, actionId, adder, owner, closer, bringBack };
}

test.each([
  ['closer', 'adder'],
  ['adder', 'closer'],
] as const)('a closure comes back whole when the %s is back before the %s', async (first, second) => {
  const scene = await closedAndRestored();
  const waiting = await scene.bringBack(scene[first], scene[second]);
  expect([waiting?.status, waiting?.closedAt]).toEqual(['actions_open', undefined]);
  const signedIn = new Date().toISOString();
  const closed = await scene.bringBack(scene.owner);
  expect(closed).toMatchObject({ status: 'closed', closeReason: 'No answer came' });
  expect([closed!.closedAt! < signedIn, closed!.pendingClosure]).toEqual([true, undefined]);
  expect(scene.closer.status.refused).toBe(0);
});

test('a closure that waits does not cover an action that was added after the restore', async () => {
  const { admin, incidentId, adder, closer, owner, bringBack } = await closedAndRestored();
  await bringBack(adder, closer);
  const more = { incidentId, title: 'Check it', ownerUid: admin.uid, dueDate: '2199-01-01' };
  await admin.edit('action', await admin.create('action', more), { status: 'done' });
  expect(await bringBack(owner)).toMatchObject({ status: 'actions_open' });
});
