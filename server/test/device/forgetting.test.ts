import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { markRestore } from '../../src/features/sync/restore';
import { registerTeam, type TestMember } from '../support/client';
import { gate, goodLink, TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { startTestServer } from '../support/server';
import { callsOf, titlesAt } from './support';

const server = sharedTestServer();
const newTeam = () => registerTeam(server.url);
const stored = (device: TestDevice) => [...device.storage.values].join();
const markersIn = (device: TestDevice) => [...new Set(stored(device).match(/MARK-\w+/g))].sort();
const filesOn = (device: TestDevice) => [...device.files.files.keys()].map((id) => `media/${id}`);
const remove = async (admin: TestMember, recordId: string) =>
  expect(await admin.send({ entity: 'incident', recordId, op: 'delete' })).toMatchObject({
    status: 'applied',
  });

/** Sent work and unfinished input on an incident, each with a photo. */
async function workOn(device: TestDevice, incidentId: string) {
  await device.engine.save({
    entity: 'incident',
    recordId: incidentId,
    fields: { description: 'MARK-description' },
    add: { photoPaths: [await device.takePhoto()] },
  });
  await device.create('message', { incidentId, text: 'MARK-message' });
  await device.engine.keep(`form/${incidentId}`, { text: 'MARK-typed', photo: await device.takePhoto() });
  await device.engine.keep(`form/${randomUUID()}`, { incidentId, text: 'MARK-child' });
  await device.sync();
}

describe('a deleted incident', () => {
  test('leaves the device that made it, and takes nothing else along', async () => {
    const { admin, reporter } = await newTeam();
    const phone = await TestDevice.synced(reporter);
    const [otherPhoto, unfinishedPhoto] = [await phone.takePhoto(), await phone.takePhoto()];
    await phone.report({ title: 'MARK-other', photoPaths: [otherPhoto] });
    await phone.engine.keep(`form/${randomUUID()}`, { title: 'MARK-new', photo: unfinishedPhoto });
    const id = await phone.report({ title: 'MARK-title', photoPaths: [await phone.takePhoto()] });
    await workOn(phone, id);
    const told: string[] = [];
    phone.engine.onForgotten((names) => told.push(...names));

    await remove(admin, id);
    await phone.sync();
    expect(markersIn(phone)).toEqual(['MARK-new', 'MARK-other']);
    expect(filesOn(phone)).toEqual([otherPhoto, unfinishedPhoto]);
    expect(told).toEqual([`form/${id}`, expect.stringMatching(/^form\//)]);
  });

  test('leaves a device that only listens', async () => {
    const { admin, reporter } = await newTeam();
    const phone = await TestDevice.synced(reporter);
    const id = await phone.report({ title: 'MARK-title' });
    await phone.sync();
    await remove(admin, id);
    await phone.engine.listen(new AbortController().signal);
    expect(markersIn(phone)).toEqual([]);
  });

  test('leaves the log when the answer to its last change comes after the news of the deletion', async () => {
    const { admin, reporter } = await newTeam();
    const id = await reporter.report({ title: 'MARK-title' });
    const phone = await TestDevice.synced(reporter);
    const answer = gate();
    phone.link = async (call) => {
      const reply = await call.send();
      if (call.kind === 'push') await answer.pass();
      return reply;
    };
    await phone.edit('incident', id, { description: 'MARK-description' });
    const syncing = phone.sync();
    await answer.reached;
    await remove(admin, id);
    await phone.engine.listen(new AbortController().signal);
    answer.open();
    await syncing;
    expect(markersIn(phone)).toEqual([]);
  });

  test('empties unsent work, whose author is told', async () => {
    const { admin, reporter } = await newTeam();
    const incidentId = await reporter.report({ title: 'MARK-title' });
    const phone = await TestDevice.synced(reporter);
    await phone.create('message', { incidentId, text: 'MARK-message' });
    const add = { photoPaths: [await phone.takePhoto()] };
    await phone.engine.save({ entity: 'incident', recordId: incidentId, add });
    await remove(admin, incidentId);
    await phone.sync();
    await phone.restart();
    expect([markersIn(phone), filesOn(phone)]).toEqual([[], []]);
    expect(phone.refused.map(({ refusal }) => refusal?.code)).toEqual(['deleted', 'deleted']);
  });

  test('leaves a device that had lost access before, which until then keeps what it sent', async () => {
    const { admin, reporter } = await newTeam();
    const incidentId = await admin.report();
    const sharing = { sharedWith: [reporter.uid] };
    await admin.send({ entity: 'incident', recordId: incidentId, add: sharing });
    const phone = await TestDevice.synced(reporter);
    await phone.create('message', { incidentId, text: 'MARK-sent' });
    await phone.engine.keep(`message/${incidentId}`, 'MARK-typed');
    await phone.sync();
    await phone.create('message', { incidentId, text: 'MARK-refused' });
    await admin.send({ entity: 'incident', recordId: incidentId, remove: sharing });
    await phone.sync();
    expect(markersIn(phone)).toEqual(['MARK-refused', 'MARK-sent']);

    await phone.engine.discard(phone.refused[0]!.key);
    await remove(admin, incidentId);
    await phone.sync();
    expect(markersIn(phone)).toEqual([]);
  });

  test.each([{ lapsed: false }, { lapsed: true }])('leaves a device that was signed out: %o', async (how) => {
    const { admin, reporter } = await newTeam();
    const phone = await TestDevice.synced(reporter);
    const id = await phone.report({ title: 'MARK-title' });
    await workOn(phone, id);
    await phone.engine.closeAndClear(how);
    await remove(admin, id);
    await phone.restart();
    await phone.sync();
    expect([markersIn(phone), filesOn(phone)]).toEqual([[], []]);
  });

  test('leaves a device that is killed at any write on the way', async () => {
    const { admin, reporter } = await newTeam();
    const phone = await TestDevice.synced(reporter);
    const id = await phone.report({ title: 'MARK-title' });
    await workOn(phone, id);
    await remove(admin, id);
    for (let allowed = 0, isDone = false; !isDone; allowed++) {
      let left = allowed;
      phone.storage.beforeWrite = () => {
        if (left-- <= 0) throw new Error('Killed');
      };
      await phone.restart();
      isDone = (await phone.engine.sync()) && left >= 0;
    }
    expect([markersIn(phone), filesOn(phone)]).toEqual([[], []]);
  });

  test('is deleted again after a restore, and one that the backup never had bothers nobody', async () => {
    const yesterday = await startTestServer();
    const { admin } = await registerTeam(yesterday.url);
    const old = await admin.report({ title: 'MARK-old' });
    await yesterday.stop();
    const backup = await yesterday.store.copy();
    const today = await startTestServer({ store: yesterday.store });
    const desk = await TestDevice.synced(await admin.login(today.url));
    const recent = await desk.report({ title: 'MARK-recent' });
    await desk.sync();
    for (const recordId of [old, recent])
      await desk.engine.save({ entity: 'incident', recordId, op: 'delete' });
    await desk.sync();
    expect(markersIn(desk)).toEqual([]);
    await today.close();

    const restored = await startTestServer({ store: backup });
    onTestFinished(restored.close);
    await markRestore(restored.services.db);
    await admin.login(restored.url);
    await desk.restart();
    await desk.sync();
    expect([await titlesAt(admin), desk.status.unsynced.size, markersIn(desk)]).toEqual([[], 0, []]);
  });
});

test('a demoted coordinator keeps no injury or form answer, and keeps their other sent work', async () => {
  const { admin, coordinator } = await newTeam();
  const desk = await TestDevice.synced(coordinator);
  const incidentId = await desk.report({ title: 'MARK-own' });
  const injury = await desk.create('injury', { incidentId, personName: 'MARK-victim' });
  await desk.edit('incident', incidentId, {
    description: 'MARK-description',
    'standardFields.directCause': 'MARK-answer',
  });
  await desk.engine.keep(`typed/${injury}/diedOn`, 'MARK-date');
  await desk.engine.keep(`typed/${incidentId}/standardFields.cost`, 'MARK-cost');
  await desk.engine.keep(`message/${incidentId}`, 'MARK-typed');
  await desk.sync();
  expect(markersIn(desk)).toHaveLength(7);

  await admin.ok('PATCH', `/members/${coordinator.uid}`, { role: 'reporter' });
  await desk.sync();
  expect(markersIn(desk)).toEqual(['MARK-description', 'MARK-own', 'MARK-typed']);
  expect([...(await desk.storage.read('sent/')).values()].join()).toContain('MARK-description');
});

test('input for an action stays with an owner who cannot see its incident', async () => {
  const { admin, reporter } = await newTeam();
  const incidentId = await admin.report();
  const fields = { incidentId, title: 'Mend the rack', ownerUid: reporter.uid, dueDate: '2040-01-01' };
  const action = await admin.create('action', fields);
  const phone = await TestDevice.open(reporter);
  await phone.engine.keep(`form/${incidentId}/${action}`, 'MARK-typed');
  await phone.sync();
  expect(markersIn(phone)).toEqual(['MARK-typed']);
});

test('a discarded change takes its photo along', async () => {
  const { admin, reporter } = await newTeam();
  const recordId = await reporter.report();
  const phone = await TestDevice.synced(reporter);
  await phone.engine.save({ entity: 'incident', recordId, add: { photoPaths: [await phone.takePhoto()] } });
  await admin.edit('incident', recordId, { status: 'investigating' });
  await phone.sync();
  await phone.engine.discard(phone.refused[0]!.key);
  expect(filesOn(phone)).toEqual([]);
});

test('the server is not asked after an ordinary save, and one that does not know the question stops nothing', async () => {
  const { reporter } = await newTeam();
  const phone = await TestDevice.synced(reporter);
  await phone.report();
  await phone.sync();
  expect(callsOf(phone, 'pull').join()).not.toContain('gone');

  await phone.engine.keep(`form/${randomUUID()}`, 'typed');
  await phone.restart();
  const body = { error: { code: 'not_found', message: 'Not found' } };
  phone.link = async (call) => (call.content.includes('/gone') ? { status: 404, body } : goodLink(call));
  expect(await phone.engine.sync()).toBe(true);
  expect(callsOf(phone, 'pull').join()).toContain('gone');
});

test('nothing is told of another organisation’s records', async () => {
  const [{ admin }, { reporter: outsider }] = [await newTeam(), await newTeam()];
  const [deleted, living] = [await admin.report(), await admin.report()];
  await remove(admin, deleted);
  expect(await outsider.ok('GET', `/sync/gone?upTo=999&ids=${deleted},${living}`)).toEqual({
    deleted: [],
    withheld: [],
  });
});
