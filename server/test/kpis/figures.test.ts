import { randomUUID } from 'node:crypto';
import { FormLibrary } from '@incident/core/forms/library';
import { factReader } from '@incident/core/kpis/factReader';
import { computeFigures, type Figures } from '@incident/core/kpis/figures';
import { presetPeriod } from '@incident/core/kpis/period';
import { hoursId } from '@incident/core/records/hours';
import type { Records, Entity } from '@incident/core/records/entities';
import { entities, incidentIdOf } from '@incident/core/kinds/kinds';
import { DAY, dayIn } from '@incident/core/time/calendar';
import type { SignedIn } from '@incident/core/accounts/protocol';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEMO_PASSWORD, emailOf, type Person } from '../../demo/content';
import { seedDemo } from '../../demo/seed';
import { Client, registerAdmin, registerTeam, TestMember } from '../support/client';
import { readDocument } from '../support/documents';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const kpis = (member: TestMember, query = '') => member.ok<Figures>('GET', `/kpis?${query}`);
const JUNE = 'from=2025-06-01&to=2025-06-30';
const inJune = { occurredAt: '2025-06-10T10:00:00Z' };

describe('GET /kpis', () => {
  it('gives null where there is nothing to divide by, and twelve empty months', async () => {
    const figures = await kpis(await registerAdmin(server.url));
    expect(figures).toMatchObject({
      incidents: 0,
      nearMissRatio: null,
      onTimeRatio: null,
      averageDaysToClose: null,
    });
    expect(figures.byMonth.map(({ total }) => total)).toEqual(Array.from({ length: 12 }, () => 0));
  });

  it("filters by site and by dates in the organisation's zone, also after the zone changes", async () => {
    const admin = await registerAdmin(server.url, { timeZone: 'Europe/Amsterdam' });
    const siteId = await admin.create('site', { name: 'North' });
    await admin.report({ occurredAt: '2025-05-31T22:30:00Z', siteId, nearMiss: true });
    await admin.report(inJune);
    await admin.report({ ...inJune, status: 'draft' });
    expect(await kpis(admin, JUNE)).toMatchObject({
      incidents: 2,
      nearMissRatio: 0.5,
      byMonth: [{ month: '2025-06', total: 2 }],
    });
    expect((await kpis(admin, `${JUNE}&siteId=${siteId}`)).incidents).toBe(1);
    await admin.edit('organisation', admin.orgId, { timeZone: 'UTC' });
    expect((await kpis(admin, JUNE)).incidents).toBe(1);
  });

  it('follows every edit and deletion at once', async () => {
    const admin = await registerAdmin(server.url);
    const incidentId = await admin.report();
    expect(await kpis(admin)).toMatchObject({ incidents: 1, openActions: 0 });
    const action = await admin.create('action', {
      incidentId,
      title: 'Fit a rail',
      ownerUid: admin.uid,
      dueDate: '2020-01-01',
    });
    const analysis = await admin.create('analysis', {
      incidentId,
      method: 'tripod',
      findings: 'Unclear',
      rootCauses: ['training'],
    });
    expect(await kpis(admin)).toMatchObject({
      overdueActions: 1,
      rootCauses: { groups: [{ key: 'training', count: 1 }] },
    });
    await admin.edit('action', action, { status: 'done' });
    await admin.send({ entity: 'analysis', recordId: analysis, op: 'delete' });
    expect(await kpis(admin)).toMatchObject({ openActions: 0, onTimeRatio: 0, rootCauses: { groups: [] } });
    await admin.send({ entity: 'incident', recordId: incidentId, op: 'delete' });
    expect(await kpis(admin)).toMatchObject({ incidents: 0, actionsDone: 0 });
  });

  it('shows a reporter their own records, and nothing from the form', async () => {
    const { coordinator, reporter } = await registerTeam(server.url);
    const own = await reporter.report({ nearMiss: true });
    await coordinator.report();
    await coordinator.edit('incident', own, {
      'standardFields.potentialSeverity': 'fatal',
      'standardFields.rootCauses': ['design'],
    });
    expect(await kpis(coordinator)).toMatchObject({ incidents: 2, insights: [{ rule: 'unaddressed' }] });
    const figures = await kpis(reporter);
    expect(figures).toMatchObject({
      incidents: 1,
      insights: [{ rule: 'noOutcome' }],
      control: [],
      change: null,
      rootCauses: { groups: [] },
    });
    expect(figures).not.toHaveProperty('rates');
    for (const path of ['/kpis/export', '/exports/incidents'])
      expect((await reporter.request('GET', path)).status).toBe(403);
  });

  it('takes an empty parameter for an absent one', async () => {
    const admin = await registerAdmin(server.url);
    await admin.report();
    expect((await kpis(admin, 'from&to=&siteId=')).incidents).toBe(1);
  });

  it('follows a reopening and a change of role', async () => {
    const { admin, coordinator } = await registerTeam(server.url);
    const id = await admin.report({ severity: 'minor' });
    for (const status of ['investigating', 'closed']) await admin.edit('incident', id, { status });
    expect(await kpis(coordinator)).toMatchObject({ closedIncidents: 1 });
    await admin.edit('incident', id, { status: 'investigating' });
    expect(await kpis(coordinator)).toMatchObject({ incidents: 1, averageDaysToClose: null });
    await admin.ok('PATCH', `/members/${coordinator.uid}`, { role: 'reporter' });
    expect((await kpis(coordinator)).incidents).toBe(0);
  });

  it.each([
    'from=2025-02-30',
    'from=2025-06-02&to=2025-06-01',
    'from=1900-01-01&to=2199-01-01',
    'siteId=north',
  ])('refuses %s', async (query) => {
    const { status, body } = await (await registerAdmin(server.url)).request('GET', `/kpis?${query}`);
    expect([status, typeof body.error?.field]).toEqual([400, 'string']);
  });
});

describe('hours worked', () => {
  it('are one record when two people enter the same month, and can be cleared and entered again', async () => {
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const enter = (member: TestMember, hours: number | null, recordId = hoursId(admin.orgId, '2025-06')) =>
      member.send({ entity: 'hours', recordId, fields: { month: '2025-06', hours } });
    const hours = async () => (await kpis(admin, JUNE)).rates.hours;
    await enter(admin, 1000);
    await enter(coordinator, 1200);
    expect(await hours()).toBe(1200);
    await enter(admin, null);
    expect(await hours()).toBeNull();
    await enter(admin, 900);
    expect((await enter(admin, 900, randomUUID())).error?.code).toBe('invalid');
    expect((await enter(admin, -1)).error?.code).toBe('too_small');
    expect((await enter(reporter, 1)).status).toBe('rejected');
    expect([await hours(), await reporter.all('hours')]).toEqual([900, []]);
  });
});

describe('the demo', () => {
  beforeAll(async () => void (await seedDemo(server.services)));
  const signIn = async (person: Person) =>
    new TestMember(
      server.url,
      await new Client(server.url).ok<SignedIn>('POST', '/auth/login', {
        email: emailOf(person),
        password: DEMO_PASSWORD,
      }),
    );

  it('is marked as a demo, has three years of rates, and leads with its planted spike', async () => {
    const coordinator = await signIn('coordinator');
    const { insights, ratesByYear } = await kpis(coordinator);
    expect(coordinator.signedIn.organisation.demo).toBe(true);
    expect(insights[0]).toMatchObject({ rule: 'highMonth', count: 25 });
    expect(ratesByYear.filter((year) => year.injuryFrequency).length).toBeGreaterThanOrEqual(3);
  });

  it.each(['coordinator', 'reporter'] as const)(
    'gives a %s the figures that their device works out',
    async (person) => {
      const member = await signIn(person);
      const lists = new Map(
        await Promise.all(entities.map(async (entity) => [entity, await member.all(entity)] as const)),
      );
      const list = (entity: Entity) => lists.get(entity) ?? [];
      const records = {
        list,
        get: (entity: Entity, id: string) => list(entity).find((record) => record.id === id),
        children: (entity: Entity, id: string) =>
          list(entity).filter((record) => incidentIdOf(entity, record) === id),
      } as Records;
      const { organisation } = member.signedIn;
      const today = dayIn(organisation.timeZone, Date.now());
      const facts = factReader(new FormLibrary(organisation, []), today).read(records, member.actor);
      // Sums of fractions depend on their order in the last digit.
      const rounded = (figures: unknown) =>
        JSON.parse(
          JSON.stringify(figures, (_key, value) =>
            typeof value === 'number' ? Number(value.toFixed(6)) : value,
          ),
        );
      const served = await kpis(member);
      expect(served.incidents).toBeGreaterThan(10);
      expect(rounded(computeFigures(facts, presetPeriod('last12', today)))).toMatchObject(rounded(served));
    },
  );

  it('exports the period as a PDF, with injury data only on request', async () => {
    const coordinator = await signIn('coordinator');
    const textOf = async (query: string) =>
      (await readDocument((await coordinator.request('GET', `/kpis/export?${query}`)).bytes, 'pdf')).text;
    const [plain, dutch, { nearMisses, incidents }] = [
      await textOf(''),
      await textOf('language=nl&injuries=true'),
      await kpis(coordinator),
    ];
    for (const words of [
      'Demo Bouw BV',
      `${nearMisses} of ${incidents}`,
      'had 25 incidents',
      'Root causes',
      'Usual range',
    ])
      expect(plain).toContain(words);
    expect(plain).not.toMatch(/TRIR|body parts|Injury/);
    for (const words of ['IF-cijfer', 'VCA-audit', 'Letsel per lichaamsdeel']) expect(dutch).toContain(words);
    expect(await textOf('from=2001-01-01&to=2001-12-31')).toContain('Not enough data');
  });
});

it('turns actions overdue at midnight without a write', async () => {
  const admin = await registerAdmin(server.url, { timeZone: 'UTC' });
  await admin.create('action', {
    incidentId: await admin.report(),
    title: 'Fit a rail',
    ownerUid: admin.uid,
    dueDate: dayIn('UTC', Date.now() + DAY),
  });
  expect((await kpis(admin)).overdueActions).toBe(0);
  server.advanceClock(2 * DAY);
  expect((await kpis(admin)).overdueActions).toBe(1);
});
