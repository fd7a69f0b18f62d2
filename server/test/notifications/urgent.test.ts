import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@incident/core/time/calendar';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { systemActor } from '../../src/foundation/records/writer';
import { incidentFields, registerTeam } from '../support/client';
import { firstLinkIn, startMailServer } from '../support/mailServer';
import { startTestServer } from '../support/server';

let server;
let smtp;
beforeAll(async () => {
  smtp = await startMailServer();
  server = await startTestServer({ env: { SMTP_URL: smtp.url, PUBLIC_URL: 'https://incidents.test' } });
});
afterAll(async () => {
  await server.close();
  await smtp.stop();
});

const hurt = { anyoneHurt: 'yes' };
const kindsFor = async (member) => (await member.all('alert')).map(({ kind }) => kind);
const stored = async (member, id) => (await member.all('incident')).find((one) => one.id === id);
const onIt = (member, recordId) =>
  member.send({ entity: 'incident', recordId, fields: { acknowledged: true } });
async function after(minutes) {
  server.advanceClock(minutes * MINUTE);
  await server.services.jobs.drain();
}

async function crew() {
  const team = await registerTeam(server.url);
  const supervisorOf = async (name) => {
    const [siteId, member] = [await team.admin.create('site', { name }), await team.admin.invite('reporter')];
    await team.admin.ok('PATCH', `/members/${member.uid}`, { role: 'supervisor', siteIds: [siteId] });
    return [siteId, member];
  };
  const [siteId, supervisor] = await supervisorOf('Quay');
  const [otherSiteId, elsewhere] = await supervisorOf('Yard');
  return { ...team, siteId, supervisor, otherSiteId, elsewhere };
}

describe('a report that someone is hurt', () => {
  test("reaches coordinators and the site's supervisors, whatever they switched off, and again after 15 minutes", async () => {
    const { admin, coordinator, reporter, supervisor, elsewhere, siteId } = await crew();
    const mute = (kind) =>
      coordinator.send({ entity: 'member', recordId: coordinator.uid, add: { muted: [kind] } });
    expect([(await mute('reported')).status, (await mute('urgent')).status]).toEqual(['applied', 'rejected']);
    const id = await reporter.report({ ...hurt, siteId, title: 'Broken wrist' });
    const told = () => Promise.all([admin, coordinator, supervisor].map(kindsFor));

    await after(14);
    expect(await told()).toEqual(Array(3).fill(['urgent']));
    await after(1);
    await after(60);
    expect(await told()).toEqual(Array(3).fill(['urgent', 'unanswered']));
    expect([await kindsFor(elsewhere), await kindsFor(reporter)]).toEqual([[], []]);
    expect(smtp.mailTo(supervisor).map((mail) => [mail.subject, firstLinkIn(mail).pathname])).toEqual([
      ['Urgent: someone is hurt: incident #1', `/incident/${id}`],
      ['Still no answer: someone is hurt: incident #1', `/incident/${id}`],
    ]);
    expect(JSON.stringify(smtp.mailTo(admin))).not.toMatch(/wrist/);
  });

  test('is answered by the first who is on it: the reporter hears, and it does not go again', async () => {
    const { admin, coordinator, reporter, supervisor, elsewhere, siteId } = await crew();
    const id = await reporter.report({ ...hurt, siteId });
    expect((await onIt(reporter, id)).error?.code).toBe('forbidden');
    expect((await onIt(elsewhere, id)).error?.code).toBe('not_found');
    const smuggled = { entity: 'incident', recordId: id, fields: { acknowledged: true, title: 'Nothing' } };
    expect((await supervisor.send(smuggled)).error?.code).toBe('forbidden');
    expect(await stored(reporter, id)).not.toHaveProperty('acknowledgedBy');

    for (const member of [supervisor, coordinator, supervisor])
      expect(await onIt(member, id)).toEqual({ id: expect.any(String), status: 'applied', number: 1 });
    await coordinator.edit('incident', id, { acknowledged: null, acknowledgedBy: coordinator.uid });
    await after(20);
    expect(await stored(reporter, id)).toMatchObject({
      status: 'reported',
      acknowledged: true,
      acknowledgedBy: supervisor.uid,
      acknowledgedAt: expect.any(String),
    });
    expect([await kindsFor(reporter), await kindsFor(admin)]).toEqual([['acknowledged'], ['urgent']]);
  });

  test('is answered by starting the investigation or adding an action, but not by a rule that does so', async () => {
    const { admin, coordinator, reporter, supervisor, siteId } = await crew();
    const action = { title: 'Ring the family', ownerUid: admin.uid, dueDate: '2199-01-01' };
    const [first, second] = [await reporter.report(hurt), await reporter.report({ ...hurt, siteId })];
    await coordinator.edit('incident', first, { status: 'investigating' });
    await supervisor.create('action', { ...action, incidentId: second });
    const effect = { type: 'action', memberUid: admin.uid, title: action.title, dueInDays: 1 };
    await admin.ok('POST', '/automation-rules', { event: 'incident.reported', ...hurt, effect });
    const [third, fourth] = [await reporter.report(hurt), await reporter.report({ anyoneHurt: 'no' })];
    await after(15);

    const incidents = await Promise.all([first, second, third, fourth].map((id) => stored(reporter, id)));
    expect(incidents.map(({ status, acknowledgedBy }) => [status, acknowledgedBy])).toEqual([
      ['investigating', coordinator.uid],
      ['actions_open', supervisor.uid],
      ['actions_open', undefined],
      ['reported', undefined],
    ]);
    const repeats = (await coordinator.all('alert')).filter(({ kind }) => kind === 'unanswered');
    expect(repeats).toMatchObject([{ incidentId: third }]);
  });

  test("follows its reporter's corrections, of the answer and of the site", async () => {
    const { coordinator, reporter, supervisor, elsewhere, siteId, otherSiteId } = await crew();
    const id = await reporter.report({ ...hurt, siteId, status: 'draft' });
    await after(20);
    await reporter.edit('incident', id, { anyoneHurt: 'unknown', status: 'reported' });
    await reporter.edit('incident', id, hurt);
    await reporter.edit('incident', id, { siteId: otherSiteId });
    await reporter.edit('incident', id, { anyoneHurt: 'no' });
    await after(20);
    const told = await Promise.all([coordinator, supervisor, elsewhere].map(kindsFor));
    expect(told).toEqual([['reported', 'urgent'], [], ['urgent']]);
    expect(await stored(reporter, id)).not.toHaveProperty('urgentAt');
  });
});

test('history is not urgent: imported, entered long after, or found out by a coordinator', async () => {
  const { admin, coordinator, reporter } = await crew();
  const imported = randomUUID();
  const importer = { ...systemActor(admin.orgId, reporter.uid), via: 'import' };
  const fields = incidentFields({ ...hurt, importId: randomUUID() });
  await server.services.writer.save(importer, { entity: 'incident', recordId: imported, fields });
  for (const anyoneHurt of ['no', 'yes']) await reporter.edit('incident', imported, { anyoneHurt });
  const old = await reporter.report({ ...hurt, occurredAt: new Date(Date.now() - 31 * DAY).toISOString() });
  const foundOut = await reporter.report();
  await coordinator.edit('incident', foundOut, hurt);
  // These two are now as a release without urgency stored them.
  for (const id of [old, foundOut]) await reporter.edit('incident', id, { title: 'Reworded' });
  await after(20);

  expect((await admin.all('incident')).map(({ urgentAt }) => urgentAt)).toEqual(Array(3).fill(undefined));
  expect(await kindsFor(admin)).toEqual(['reported', 'reported']);
});
