import { randomUUID } from 'node:crypto';
import { DAY } from '@incident/core/time/calendar';
import { expect, test } from 'vitest';
import { dailyRetention } from '../../src/features/privacy/retention';
import { closeIncident, setUp } from '../outbound/setUp';
import { TestDevice } from '../support/device';
import { Client } from '../support/client';
import { guestReport, hangPoster } from '../support/guest';
import { allOn, pdfNaming, tablesWith } from './support';

const MARKER = /qwarkstra(?! Bouw)|vlox|ottoline/i;

async function closedLongAgo() {
  const team = await setUp();
  const { server, admin, coordinator, reporter, settle } = team;
  const [old, open] = [await reporter.report({ title: 'Qwarkstra fell' }), await reporter.report()];
  const phone = await TestDevice.synced(coordinator);
  await phone.create('injury', { incidentId: old, personName: 'Zeb Qwarkstra', treatment: 'doctor' });
  await phone.edit('incident', old, {
    'standardFields.witnesses': 'Ottoline',
    'industryFields.client': 'Qwarkstra Bouw',
  });
  await phone.sync();
  const fileId = randomUUID();
  const statement = {
    incidentId: old,
    witnessName: 'Ada Vlox',
    takenOn: '2026-03-02',
    attachmentPath: `media/${fileId}`,
  };
  await admin.upload('statement', await admin.create('statement', statement), pdfNaming('Vlox'), {
    id: fileId,
    name: 'Vlox.pdf',
  });
  await admin.create('injury', { incidentId: open, personName: 'Still Open' });
  await closeIncident(admin, old);

  async function wait(days: number) {
    server.advanceClock(days * DAY);
    await Promise.all([admin.login(), reporter.login(), coordinator.login()]);
    await dailyRetention.run(server.services);
    await settle();
  }
  return { ...team, old, open, phone, wait };
}

test('nothing expires until an admin sets a period, and its preview changes nothing', async () => {
  const { server, admin, old, wait } = await closedLongAgo();
  await wait(800);
  expect(await admin.ok('GET', '/privacy/retention')).toEqual({ years: null });
  expect(await admin.ok('GET', '/privacy/retention/preview?years=3')).toMatchObject({ incidents: 0 });
  expect(await admin.ok('GET', '/privacy/retention/preview?years=2')).toMatchObject({
    incidents: 1,
    people: { member: 3, injured: 1, witness: 1 },
    files: 1,
    latest: [{ id: old, subject: '#1 Qwarkstra fell' }],
  });
  expect((await admin.request('PUT', '/privacy/retention', { years: 0 })).status).toBe(400);
  expect(await tablesWith(server, MARKER)).toContain('records');
});

test('a closed incident loses its people once the period has passed, and keeps its counts', async () => {
  const { server, admin, coordinator, reporter, old, open, phone, wait } = await closedLongAgo();
  await admin.ok('PUT', '/privacy/retention', { years: 1 });
  await wait(360);
  expect(await tablesWith(server, MARKER)).toContain('records');
  await wait(10);

  expect(await tablesWith(server, MARKER)).toEqual([]);
  expect(await admin.find('incident', old)).toMatchObject({
    title: '[…] fell',
    industryFields: { client: 'Qwarkstra Bouw' },
    status: 'closed',
    severity: 'minor',
  });
  expect(
    (await admin.all('injury')).map(({ personName, treatment }) => [personName, treatment]).sort(),
  ).toEqual([
    ['Still Open', undefined],
    ['[…]', 'doctor'],
  ]);
  const history = JSON.stringify([
    await admin.ok('GET', `/incidents/${old}/history`),
    await admin.find('incident', old),
  ]);
  for (const { uid } of [admin, coordinator, reporter]) expect(history).not.toContain(uid);
  expect((await reporter.all('incident')).map(({ id }) => id)).toEqual([open]);
  await phone.restart();
  await phone.sync();
  expect(allOn(phone)).not.toMatch(MARKER);

  const { version } = (await admin.find('incident', old))!;
  await wait(1);
  expect((await admin.find('incident', old))?.version).toBe(version);
  expect(await admin.ok('GET', '/privacy/retention/preview?years=1')).toMatchObject({ incidents: 0 });
});

test('a clock that jumps ahead erases nothing', async () => {
  const { server, admin, wait } = await closedLongAgo();
  await admin.ok('PUT', '/privacy/retention', { years: 1 });
  server.jumpClock(3000 * DAY);
  await wait(0);
  expect((await admin.all('injury')).map(({ personName }) => personName)).toContain('Zeb Qwarkstra');
});

test('a voided report expires too, and a member’s surname takes no ordinary word with it', async () => {
  const { admin, wait } = await closedLongAgo();
  const member = await admin.invite('reporter', 'Kees Kraan');
  const description = 'Kees zag dat de kraan zakte, en dhr. Kraan belde.';
  const id = await member.report({ title: 'Kraan omgevallen', description });
  await admin.create('injury', { incidentId: id, personName: 'Ada Vlox' });
  await wait(300);
  await admin.edit('incident', id, { voidReason: 'duplicate' });
  await admin.ok('PUT', '/privacy/retention', { years: 1 });
  await wait(300);
  expect(await admin.find('incident', id)).toMatchObject({ description });

  await wait(100);
  expect(await admin.find('incident', id)).toMatchObject({
    title: 'Kraan omgevallen',
    description: '[…] zag dat de kraan zakte, en dhr. […] belde.',
  });
  expect((await admin.all('injury')).find(({ incidentId }) => incidentId === id)?.personName).toBe('[…]');
});

test('the observation that an incident came from loses its poster contact too, once its own work is done', async () => {
  const { server, admin, wait } = await closedLongAgo();
  const { token } = await hangPoster(admin);
  const title = 'Yrsa saw a loose rail';
  const contactDetails = { name: 'Yrsa Blom', phone: '06-55509876' };
  const written = guestReport({ unsafeSituation: true, category: undefined, title, contactDetails });
  await new Client(server.url).ok('POST', `/guest/${token}/reports`, written);
  const [{ id: observationId }] = await admin.all('observation');
  const action = { observationId, title: 'Fix it', ownerUid: admin.uid, dueDate: '2199-01-01' };
  const actionId = await admin.create('action', action);
  const raisedIncidentId = await admin.report({ title });
  await admin.edit('observation', observationId, { raisedIncidentId });
  await closeIncident(admin, raisedIncidentId);
  await admin.ok('PUT', '/privacy/retention', { years: 1 });
  await wait(370);
  expect(await admin.find('action', actionId)).toMatchObject({ ownerUid: admin.uid });

  await admin.edit('action', actionId, { status: 'done' });
  await wait(1);
  expect(await tablesWith(server, /yrsa|55509876/i)).toEqual([]);
  expect(await admin.find('incident', raisedIncidentId)).toMatchObject({ title: '[…] saw a loose rail' });
});

test('an observation that still has work loses the injured person’s name with its incident', async () => {
  const { server, admin, wait } = await closedLongAgo();
  const title = 'Yrsa tripped on a rail';
  const observationId = await admin.create('observation', { type: 'inspection', title });
  const action = { observationId, title: 'Ask Blom', ownerUid: admin.uid, dueDate: '2199-01-01' };
  const actionId = await admin.create('action', action);
  const incidentId = await admin.report({ title });
  await admin.create('injury', { incidentId, personName: 'Yrsa Blom' });
  await admin.edit('observation', observationId, { raisedIncidentId: incidentId });
  await closeIncident(admin, incidentId);
  await admin.ok('PUT', '/privacy/retention', { years: 1 });
  await wait(370);
  expect(await tablesWith(server, /Yrsa tripped| Blom/)).toEqual([]);
  expect(await admin.find('action', actionId)).toMatchObject({ title: 'Ask […]', ownerUid: admin.uid });
});
