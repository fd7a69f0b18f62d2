import { expect, test } from 'vitest';
import { registerTeam } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { Replica } from '../support/replica';

const server = sharedTestServer();

async function twoSites() {
  const team = await registerTeam(server.url);
  const { admin, coordinator, reporter } = team;
  const [north, south] = [
    await admin.create('site', { name: 'North' }),
    await admin.create('site', { name: 'South' }),
  ];
  const supervisor = await admin.invite('supervisor');
  const assign = (...siteIds) => admin.ok('PATCH', `/members/${supervisor.uid}`, { siteIds });
  await assign(north);
  const [here, there] = [await reporter.report({ siteId: north }), await reporter.report({ siteId: south })];
  const message = await reporter.create('message', { incidentId: here, text: 'Seen by the gate' });
  await coordinator.create('injury', { incidentId: here, personName: 'Test victim', absent: 'yes' });
  await coordinator.edit('incident', here, { 'standardFields.directCause': 'Wet rung' });
  return { ...team, supervisor, assign, north, south, here, there, message, device: new Replica(supervisor) };
}

test('a supervisor gets the reports and observations of their site, without injuries, answers or drafts', async () => {
  const { reporter, north, south, here, message, device } = await twoSites();
  await reporter.report({ siteId: north, status: 'draft' });
  const observe = (siteId) => reporter.create('observation', { type: 'inspection', title: 'Round', siteId });
  const observation = await observe(north);
  await observe(south);
  expect(await device.catchUp()).toEqual([]);
  expect(['incidents', 'messages', 'observations'].map((name) => device.ids(name))).toEqual([
    [here],
    [message],
    [observation],
  ]);
  expect(JSON.stringify([...device.records])).not.toMatch(/Test victim|Wet rung/);
});

test('an incident that moves, and a change of sites, take and bring exactly their own records', async () => {
  const { coordinator, assign, north, south, here, there, message, device } = await twoSites();
  await device.catchUp();
  await coordinator.edit('incident', here, { siteId: south });
  await coordinator.create('message', { incidentId: here, text: 'Never theirs' });
  await coordinator.edit('incident', there, { siteId: north });
  expect(await device.catchUp()).toEqual(expect.arrayContaining([here, message]));
  expect([device.ids('incidents'), device.ids('messages')]).toEqual([[there], []]);

  await assign(south);
  expect(await device.catchUp()).toContain(there);
  expect(device.ids('incidents')).toEqual([here]);
  expect(device.ids('messages')).toHaveLength(2);
});

test('a message at their site wakes a waiting pull', async () => {
  const { reporter, supervisor, here, device } = await twoSites();
  await device.catchUp();
  const waiting = supervisor.pull(device.cursor, 60);
  await expect.poll(() => server.services.commits.waiting).toBe(1);
  await reporter.create('message', { incidentId: here, text: 'News' });
  expect((await waiting).records.messages).toMatchObject([{ text: 'News' }]);
});

test('their figures hold their site and their own reports, and nothing of injuries', async () => {
  const { supervisor, south, here } = await twoSites();
  await supervisor.report({ siteId: south });
  const figures = await supervisor.ok('GET', '/kpis');
  expect(figures.incidents).toBe(2);
  expect(Object.keys(figures).join()).not.toMatch(/rates|byBodyPart|byRisk/i);
  expect(await supervisor.ok('GET', `/kpis?siteId=${south}`)).toMatchObject({ incidents: 1 });
  for (const address of [
    `/incidents/${here}/history`,
    `/incidents/${here}/export?format=pdf`,
    '/kpis/export',
  ]) {
    expect((await supervisor.request('GET', address)).status, address).toBe(403);
  }
});
