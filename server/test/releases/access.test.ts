// The store was written by release 0.1.0. Each member's device had pulled everything; then the admin unshared
// "Unshared", deleted "Deleted" and took "Reassigned" from its owner, and none of the devices had heard.
import { expect, test } from 'vitest';
import { serve } from '../operations/support';
import { TestMember } from '../support/client';
import { TestDevice } from '../support/device';
import { Replica } from '../support/replica';
import { fileOf, readStored, storeOf } from './open';

const { writtenAt, siteId, members } = readStored('0.1.0', 'access.json');

async function upgrade() {
  const env = await storeOf(fileOf('0.1.0', 'access.tar.gz'));
  const clockAhead = writtenAt - Date.now();
  const { url } = await serve(env, () => Date.now() + clockAhead);
  return (name) => new TestMember(url, members[name].signedIn);
}

async function held(device: Replica) {
  await device.catchUp();
  const names = [...device.records.values()].map(
    (one) => one.title ?? one.personName ?? one.note?.field ?? one.text,
  );
  return names.filter(Boolean).sort();
}

const onFall = ['Fall', 'On fall', 'Owned', 'Reassigned', 'title'];
const restricted = ['Test victim', 'diedOn', 'standardFields.directCause'];

test.each([
  ['reporter', [...onFall, 'Draft', 'Loose board']],
  ['owner', ['Owned']],
  ['guest', ['Shared', 'On shared']],
  [
    'admin',
    [...onFall, ...restricted, 'Draft', 'Loose board', 'Shared', 'On shared', 'Unshared', 'On unshared'],
  ],
])('after the upgrade the %s holds what they should, on an old device and a new one', async (name, names) => {
  const member = (await upgrade())(name);
  const old = new Replica(member);
  old.cursor = members[name].cursor;
  for (const [key, record] of members[name].records) old.records.set(key, record);
  expect((await member.pull(old.cursor)).reset).toBe(false);
  expect(await held(old)).toEqual(names.sort());
  expect(await held(new Replica(member))).toEqual(names.sort());
});

test('a supervisor gets what was reported at their site before the upgrade', async () => {
  const member = await upgrade();
  const owner = member('owner');
  await member('admin').ok('PATCH', `/members/${owner.uid}`, { role: 'supervisor', siteIds: [siteId] });
  expect(await held(new Replica(owner))).toEqual([...onFall, 'Loose board'].sort());
});

test('an admin from before the upgrade hears of a new report', async () => {
  const member = await upgrade();
  const incidentId = await member('reporter').report({ occurredAt: new Date(writtenAt).toISOString() });
  const alerts = await member('admin').all('alert');
  expect(alerts.filter((alert) => alert.incidentId === incidentId)).toMatchObject([{ kind: 'reported' }]);
});

test('an old app hears of an injury by a kind of alert that it can show, and an updated one by its own', async () => {
  const member = await upgrade();
  const admin = member('admin');
  const updated = await TestDevice.synced(admin);
  const occurredAt = new Date(writtenAt).toISOString();
  const incidentId = await member('reporter').report({ occurredAt, anyoneHurt: 'yes' });
  const kindsIn = (alerts) => alerts.filter((one) => one.incidentId === incidentId).map(({ kind }) => kind);
  expect(kindsIn((await admin.pull(members.admin.cursor)).records.alerts)).toEqual(['rule']);
  await updated.sync();
  expect(kindsIn(updated.engine.records.list('alert'))).toEqual(['urgent']);
});
