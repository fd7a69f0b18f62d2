import { randomUUID } from 'node:crypto';
import { idForRaising } from '@incident/core/records/observation';
import { conflictNote } from '@incident/core/changes/conflictNotes';
import { stepEdit } from '@incident/core/changes/steps';
import { describe, expect, onTestFinished, test } from 'vitest';
import { markRestore } from '../../src/features/sync/restore';
import { notesAt, statusOfFile } from '../device/support';
import { changeOf, incidentFields, registerTeam } from '../support/client';
import { goodLink, TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { startTestServer } from '../support/server';

const server = sharedTestServer();
const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const outcomeOf = ({ status, error }) => error?.code ?? status;
const alertsOf = async (member) => (await member.all('alert')).map(({ kind }) => kind);
const refusalsOn = (device) => device.refused.map(({ refusal }) => refusal.code);

async function incidentCase(url = server.url) {
  const team = await registerTeam(url);
  const id = await team.reporter.report();
  await team.coordinator.edit('incident', id, { severity: 'minor' });
  return { ...team, id };
}

async function actionCase(url = server.url) {
  const { id: incidentId, ...team } = await incidentCase(url);
  const owner = await team.admin.invite('reporter');
  const fields = { incidentId, title: 'Fit a guard', ownerUid: owner.uid, dueDate: '2199-01-01' };
  return { ...team, owner, incidentId, id: await team.coordinator.create('action', fields) };
}

/** Takes each step on a current view. */
async function walk(member, entity, id, statuses, more = {}) {
  for (const status of statuses) {
    await member.edit(entity, id, { status }, { base: (await member.find(entity, id)).version, ...more });
  }
}

const stepOn = (device, entity, id, status) =>
  device.engine.save(stepEdit(device.engine.records.get(entity, id), status));

describe('steps that were all taken on one old view, and arrive last', () => {
  const [ok, dropped] = ['applied', 'step_outdated'];
  // What a colleague did meanwhile, the late steps, their results, and the status in the end.
  const cases = [
    ['incident', 'investigating closed', 'investigating', [dropped], 'closed'],
    ['incident', 'investigating closed', 'investigating closed', [dropped, ok], 'closed'],
    ['incident', 'investigating', 'investigating closed', [ok, ok], 'closed'],
    ['incident', 'investigating', 'closed investigating', [ok, dropped], 'closed'],
    [
      'incident',
      'investigating closed investigating',
      'investigating closed',
      [ok, dropped],
      'investigating',
    ],
    ['incident', 'investigating', 'reported draft', [ok, dropped], 'investigating'],
    ['incident', '', 'investigating closed investigating', [ok, ok, ok], 'investigating'],
    ['incident', '', 'closed draft actions_open', Array(3).fill('invalid_status'), 'reported'],
    ['action', 'done verified', 'in_progress done', [ok, ok], 'verified'],
    ['action', 'done verified', 'done open', [ok, dropped], 'verified'],
    ['action', 'in_progress', 'done verified', [ok, ok], 'verified'],
    ['action', 'in_progress', 'verified', [dropped], 'in_progress'],
    ['action', 'done open', 'done', [dropped], 'open'],
    ['action', '', 'done open in_progress', [ok, ok, ok], 'in_progress'],
  ];
  test.each(cases)('%s: after "%s", "%s"', async (entity, meanwhile, late, results, end) => {
    const { admin, coordinator, id } = await (entity === 'action' ? actionCase() : incidentCase());
    const base = (await admin.find(entity, id)).version;
    await walk(coordinator, entity, id, meanwhile.split(' ').filter(Boolean));
    const steps = late.split(' ').map((status) => ({ entity, recordId: id, base, fields: { status } }));
    const answered = await admin.push(steps);
    expect(answered.map(outcomeOf)).toEqual(results);
    expect(answered.flatMap(({ overwritten = [] }) => overwritten)).toEqual([]);
    expect((await admin.find(entity, id)).status).toBe(end);
  });
});

test('an owner’s late Start and Done leave the incident closed, raise no alarm, and add the evidence', async () => {
  const { coordinator, owner, incidentId, id } = await actionCase();
  const phone = await TestDevice.synced(owner);
  await walk(coordinator, 'action', id, ['done', 'verified']);
  await walk(coordinator, 'incident', incidentId, ['closed']);
  const closed = await coordinator.find('incident', incidentId);
  const photo = await phone.takePhoto();
  await phone.edit('action', id, { status: 'in_progress' });
  await phone.engine.save({
    entity: 'action',
    recordId: id,
    fields: { status: 'done' },
    add: { evidencePaths: [photo] },
  });
  await phone.sync();

  expect(phone.status.unsynced.size).toBe(0);
  expect(await coordinator.find('incident', incidentId)).toEqual(closed);
  expect(await coordinator.find('action', id)).toMatchObject({ status: 'verified', evidencePaths: [photo] });
  expect(await statusOfFile(coordinator, photo)).toBe(200);
  expect(await notesAt(coordinator)).toEqual([]);
});

test('the rest of a change outlasts its dropped step, and a repeat gets the same answer', async () => {
  const { admin, coordinator, id } = await actionCase();
  await walk(coordinator, 'action', id, ['done']);
  const base = (await admin.find('action', id)).version;
  await walk(coordinator, 'action', id, ['verified']);
  const change = changeOf({
    entity: 'action',
    recordId: id,
    base,
    fields: { status: 'open', priority: 'high' },
  });
  const result = await admin.send(change);
  expect(result).toMatchObject({ status: 'applied', dropped: { code: 'step_outdated' } });
  expect(await admin.send(change)).toEqual(result);
  expect(await admin.find('action', id)).toMatchObject({ status: 'verified', priority: 'high' });
});

test('a step on a current view counts, though its clock is behind the step before it', async () => {
  const { admin, coordinator, id } = await incidentCase();
  await walk(coordinator, 'incident', id, ['investigating', 'closed']);
  await walk(admin, 'incident', id, ['investigating'], { at: ago(60) });
  expect((await admin.find('incident', id)).status).toBe('investigating');
});

describe('without a base', () => {
  test('a reporter who never pulled their incident does not reopen it by starting the investigation', async () => {
    const { admin, coordinator } = await registerTeam(server.url);
    const id = await admin.report({ severity: 'minor' });
    await walk(coordinator, 'incident', id, ['investigating', 'closed']);
    const step = { entity: 'incident', recordId: id, fields: { status: 'investigating' } };
    const results = await admin.push([step, { ...step, from: 'reported' }, { ...step, from: 'closed' }]);
    expect(results.map(outcomeOf)).toEqual(['step_outdated', 'step_outdated', 'applied']);
  });

  test('a reopening counts only if it was made after the colleague’s step', async () => {
    const { coordinator, owner, id } = await actionCase();
    await walk(owner, 'action', id, ['done'], { at: ago(10) });
    const step = { entity: 'action', recordId: id, fields: { status: 'open' } };
    const results = await coordinator.push([20, 5].map((minutes) => ({ ...step, at: ago(minutes) })));
    expect(results.map(outcomeOf)).toEqual(['step_outdated', 'applied']);
  });

  test.each([
    ['incident', '', 'closed', 'investigating'],
    ['incident', 'investigating', 'closed', 'investigating'],
    ['action', '', 'done', 'open'],
  ])(
    'a reopening that is back before the step it undid still stands (%s %s)',
    async (entity, had, from, to) => {
      const { admin, coordinator, id } = await (entity === 'action' ? actionCase() : incidentCase());
      if (had) await walk(admin, entity, id, [had], { at: ago(60) });
      const step = (start, status, minutes) => ({
        entity,
        recordId: id,
        from: start,
        fields: { status },
        at: ago(minutes),
      });
      // Finished, reopened, finished and reopened. The last reopening must also outlast the first.
      await admin.push([step(from, to, 10)]);
      await (await admin.invite('coordinator')).push([step(from, to, 30)]);
      const late = await coordinator.push([step(to, from, 40), step(to, from, 20)]);
      expect(late.map(outcomeOf)).toEqual(['step_outdated', 'step_outdated']);
      expect((await admin.find(entity, id)).status).toBe(to);
      expect((await coordinator.push([step(to, from, 5)])).map(outcomeOf)).toEqual(['applied']);
    },
  );

  test('someone who may not reopen cannot have a colleague’s closure dropped', async () => {
    const { coordinator, reporter, id } = await incidentCase();
    await walk(coordinator, 'incident', id, ['investigating']);
    const { version } = await coordinator.find('incident', id);
    await reporter.push([
      { entity: 'incident', recordId: id, from: 'closed', fields: { status: 'investigating' } },
    ]);
    await coordinator.edit('incident', id, { status: 'closed' }, { base: version });
    expect((await coordinator.find('incident', id)).status).toBe('closed');
  });

  test.each(['starter', 'closer'])(
    'after a restore the incident is closed again, when the %s is back first',
    async (first) => {
      const yesterday = await startTestServer();
      const { admin, coordinator, id } = await incidentCase(yesterday.url);
      await yesterday.stop();
      const backup = await yesterday.store.copy();
      const today = await startTestServer({ store: yesterday.store });
      const starter = await TestDevice.synced(await admin.login(today.url));
      await stepOn(starter, 'incident', id, 'investigating');
      await starter.sync();
      const closer = await TestDevice.synced(await coordinator.login(today.url));
      await stepOn(closer, 'incident', id, 'closed');
      await closer.sync();
      await today.close();

      const restored = await startTestServer({ store: backup });
      onTestFinished(restored.close);
      await markRestore(restored.services.db);
      for (const device of first === 'starter' ? [starter, closer] : [closer, starter]) {
        await device.member.login(restored.url);
        await device.restart();
        await device.sync();
      }
      expect((await admin.find('incident', id)).status).toBe('closed');
      expect([...refusalsOn(starter), ...refusalsOn(closer)]).toEqual([]);
    },
  );
});

describe('on the device', () => {
  test.each([
    ['this app', (device, id) => stepOn(device, 'incident', id, 'investigating')],
    ['0.1.0', (device, id) => device.edit('incident', id, { status: 'investigating' })],
  ])('a late Start investigation that %s queued never shows as a reopening', async (_app, start) => {
    const { admin, coordinator, id } = await incidentCase();
    const phone = await TestDevice.synced(admin);
    await walk(coordinator, 'incident', id, ['investigating', 'closed']);
    const { closedAt } = await coordinator.find('incident', id);
    // The tap falls while the news is on its way, and the push does not get through.
    phone.link = async (call) => {
      if (call.kind === 'push') throw new Error('No network');
      const reply = await call.send();
      if (phone.incident(id).status === 'reported') await start(phone, id);
      return reply;
    };
    await phone.engine.sync();
    expect(phone.status.unsynced.size).toBe(1);
    expect(phone.incident(id)).toMatchObject({ status: 'closed', closedAt });

    phone.link = goodLink;
    await phone.sync();
    expect(refusalsOn(phone)).toEqual(['step_outdated']);
    expect(await coordinator.find('incident', id)).toMatchObject({ status: 'closed', closedAt });
  });
});

test('an action that reopens its incident tells the coordinators, and no reporter', async () => {
  const { admin, coordinator, reporter, owner, incidentId, id } = await actionCase();
  await walk(owner, 'action', id, ['done']);
  await walk(coordinator, 'incident', incidentId, ['closed']);
  await walk(owner, 'action', id, ['open']);
  expect(await Promise.all([admin, coordinator, reporter, owner].map(alertsOf))).toEqual([
    ['reported', 'reopened'],
    ['reported', 'toVerify', 'reopened'],
    ['closed'],
    ['assigned'],
  ]);
});

test('an observation that two coordinators raise offline is one incident, as the first made it', async () => {
  const { admin, coordinator, reporter } = await registerTeam(server.url);
  const id = await reporter.create('observation', { type: 'inspection', title: 'Loose plank' });
  const [first, second] = [await TestDevice.synced(admin), await TestDevice.synced(coordinator)];
  for (const [device, category] of [
    [first, 'safety'],
    [second, 'health'],
  ]) {
    const recordId = idForRaising(device.engine.records.get('observation', id));
    const fields = incidentFields({ category, photoPaths: [await device.takePhoto()] });
    await device.engine.save({ entity: 'incident', recordId, createOnly: true, fields });
    await device.edit('observation', id, { raisedIncidentId: recordId });
    await device.sync();
  }
  const incidents = await admin.all('incident');
  expect(incidents).toMatchObject([{ number: 1, category: 'safety', photoPaths: [expect.any(String)] }]);
  expect(second.engine.records.list('incident')).toEqual(incidents);
  expect(second.status.unsynced.size).toBe(0);
  const observation = await admin.find('observation', id);
  expect(observation.raisedIncidentId).toBe(incidents[0].id);
  expect(idForRaising(observation)).not.toBe(incidents[0].id);
});

test.each([
  ['site', 'name', {}],
  ['observation', 'title', { type: 'inspection' }],
])('a %s keeps a value that lost, which can be cleared but not made up', async (entity, field, more) => {
  const { admin } = await registerTeam(server.url);
  const other = await admin.invite('admin');
  const id = await admin.create(entity, { [field]: 'Quay', ...more });
  const base = (await admin.find(entity, id)).version;
  await admin.edit(entity, id, { [field]: 'North quay' }, { base });
  await other.edit(entity, id, { [field]: 'South quay' }, { base, at: ago(5) });
  await admin.edit(entity, id, { lostValues: null }, { base });
  await other.edit(entity, id, { lostValues: [{ field, value: 'Made up' }] });
  expect(await admin.find(entity, id)).toMatchObject({
    [field]: 'North quay',
    lostValues: [{ field, value: 'South quay' }],
  });
  await admin.edit(entity, id, { lostValues: null }, { base: (await admin.find(entity, id)).version });
  expect(await admin.find(entity, id)).not.toHaveProperty('lostValues');
});

test('the thread takes the note of a real conflict, and no note that a member made up', async () => {
  const { admin, coordinator, reporter, id } = await incidentCase();
  const elsewhere = await reporter.report();
  const base = (await admin.find('incident', id)).version;
  await coordinator.edit('incident', id, { title: 'Rack gave way' }, { base, at: ago(5) });
  const change = changeOf({ entity: 'incident', recordId: id, base, fields: { title: 'Pallet slid' } });
  const [lost] = (await reporter.send(change)).overwritten;
  const noteOf = (what, incidentId = id) => conflictNote(change, what, incidentId, change.at);
  const invented = (note) => ({
    entity: 'message',
    recordId: randomUUID(),
    fields: { incidentId: id, note },
  });
  const anew = (note) => ({ ...note, id: randomUUID() });

  const forged = [
    ...(await reporter.push([
      invented({ kind: 'reopened', actionTitle: 'Sack the foreman' }),
      invented({ kind: 'renumbered', from: 1, to: 9 }),
      invented(noteOf(lost).fields.note),
      anew(noteOf({ ...lost, value: 'It was my fault' })),
      anew(noteOf({ field: 'description', value: lost.value })),
      anew(noteOf(lost, elsewhere)),
    ])),
    ...(await admin.push([anew(noteOf(lost)), invented({ kind: 'renumbered', from: 9, to: 1 })])),
  ];
  expect(forged.map(outcomeOf)).toEqual(Array(8).fill('forbidden'));
  await reporter.send(noteOf(lost));
  expect(await notesAt(admin)).toMatchObject([
    { kind: 'overwritten', field: 'title', value: 'Rack gave way' },
  ]);
});

test('a true note on a form answer is stored without the answer, whatever the device sends', async () => {
  const { admin, coordinator, id } = await incidentCase();
  const field = 'standardFields.directCause';
  await coordinator.edit('incident', id, { [field]: 'Worn clamp' }, { at: ago(5) });
  const change = changeOf({ entity: 'incident', recordId: id, fields: { [field]: 'Loose clamp' } });
  const note = conflictNote(change, (await admin.send(change)).overwritten[0], id, change.at);
  note.fields.note.value = 'Worn clamp';
  await admin.send(note);
  expect(await notesAt(admin)).toEqual([{ kind: 'overwritten', entity: 'incident', recordId: id, field }]);
});

test('a note may travel with its change, and an untrue one does not use up its id', async () => {
  const { admin, coordinator, id } = await incidentCase();
  await coordinator.edit('incident', id, { title: 'Rack gave way' }, { at: ago(5) });
  const change = changeOf({ entity: 'incident', recordId: id, fields: { title: 'Pallet slid' } });
  const noteOf = (value) => conflictNote(change, { field: 'title', value }, id, change.at);
  const results = await admin.push([change, noteOf('Pallet slid'), noteOf('Rack gave way')]);
  expect(results.map(outcomeOf)).toEqual(['applied', 'forbidden', 'applied']);
  expect(await notesAt(admin)).toMatchObject([{ value: 'Rack gave way' }]);
});
