import { hoursId } from '@incident/core/records/hours';
import { parse } from 'csv-parse/sync';
import readXlsxFile from 'read-excel-file/node';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { importFile } from '../imports/support';
import { registerAdmin, type TestMember } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const download = async (member: TestMember, query: string) =>
  (await member.request('GET', `/exports/incidents?${query}`)).bytes;

async function csv(member: TestMember, query = '', delimiter = ','): Promise<Record<string, string>[]> {
  return parse(await download(member, `format=csv&${query}`), { bom: true, columns: true, delimiter });
}

async function xlsx(member: TestMember) {
  const [{ data }] = await readXlsxFile(await download(member, 'format=xlsx'));
  // A time is stored as a fraction of a day, which the reader may put a millisecond short.
  const toSecond = (cell) =>
    cell instanceof Date ? new Date(Math.round(cell.getTime() / 1000) * 1000) : cell;
  const [headings, ...rows] = data.map((row) => row.map(toSecond));
  return rows.map((row) => Object.fromEntries(headings.flatMap((heading, index) => [[heading, row[index]]])));
}

it('keeps text as text and numbers as numbers', async () => {
  const admin = await registerAdmin(server.url);
  await admin.report({
    title: '+31 6 call back',
    occurredAt: '2025-01-01T10:00:00Z',
    weather: { tempC: -3.5, source: 'manual' },
  });
  await admin.report({
    title: '=1+1',
    description: 'Łukasz said "stop";\n<now>',
    occurredAt: '2025-06-30T22:30:00Z',
    weather: { tempC: -4, source: 'manual' },
  });

  expect(await xlsx(admin)).toMatchObject([
    {
      Number: 2,
      Title: '=1+1',
      Description: 'Łukasz said "stop";\n<now>',
      'Temperature (°C)': -4,
      'Occurred at': new Date('2025-07-01T00:30:00Z'),
    },
    { Title: '+31 6 call back' },
  ]);
  expect(await csv(admin)).toMatchObject([
    {
      Title: "'=1+1",
      Description: 'Łukasz said "stop";\n<now>',
      'Temperature (°C)': '-4',
      'Occurred at': '2025-07-01 00:30:00',
    },
    { Title: "'+31 6 call back", 'Temperature (°C)': '-3.5' },
  ]);
  expect((await csv(admin, 'language=nl', ';'))[1]).toMatchObject({
    Categorie: 'Veiligheid',
    'Temperatuur (°C)': '-3,5',
  });
});

it('keeps the words that JavaScript objects use themselves', async () => {
  const admin = await registerAdmin(server.url);
  await admin.report({ title: 'constructor', description: '__proto__' });
  expect(await xlsx(admin)).toMatchObject([{ Title: 'constructor', Description: '__proto__' }]);
});

it("holds the filtered incidents of the caller's own organisation", async () => {
  const [admin, stranger] = await Promise.all([registerAdmin(server.url), registerAdmin(server.url)]);
  await stranger.report({ category: 'environment' });
  await admin.report({ title: 'Diesel leak', category: 'environment' });
  await admin.report();
  expect((await csv(admin, 'category=environment')).map(({ Title }) => Title)).toEqual(['Diesel leak']);
  expect(await csv(admin, 'to=2001-01-01')).toEqual([]);
});

it('leaves out the answer to a hidden question until it is shown again', async () => {
  const admin = await registerAdmin(server.url);
  const id = await admin.report({ 'industryFields.atHeight': 'yes', 'industryFields.fallHeight': 2.8 });
  await admin.edit('incident', id, { 'industryFields.atHeight': 'no' });
  expect((await download(admin, 'format=csv')).toString()).not.toMatch(/2\.8|Fall height/);
  await admin.edit('incident', id, { 'industryFields.atHeight': 'yes' });
  expect(await xlsx(admin)).toMatchObject([{ 'Work at height': 'Yes', 'Fall height (m)': 2.8 }]);
});

it('keeps the answers to an earlier profile under their own labels', async () => {
  const admin = await registerAdmin(server.url);
  const id = await admin.report();
  await admin.edit('organisation', admin.orgId, { standardProfile: 'vca', industry: 'logistics' });
  await admin.edit('incident', id, {
    'standardFields.hazard': 'electricity',
    'industryFields.workType': 'roofing',
  });
  expect(await csv(admin)).toMatchObject([{ 'Type of hazard': 'Electricity', 'Type of work': 'Roofing' }]);
});

it('includes injury data only on request, and never a name', async () => {
  const admin = await registerAdmin(server.url);
  await admin.create('injury', {
    incidentId: await admin.report(),
    personName: 'Piet Jansen',
    absent: 'yes',
    workDaysLost: 4,
  });
  expect((await csv(admin))[0]).not.toHaveProperty('Case class');
  const rows = await csv(admin, 'injuries=true');
  expect(rows).toMatchObject([{ 'Case class': 'Lost time (LWC)', 'Working days lost': '4' }]);
  expect(JSON.stringify(rows)).not.toContain('Jansen');
});

async function worksheets(member: TestMember, query: string) {
  const read = await readXlsxFile(await download(member, `format=xlsx&${query}`));
  const named = ([headings, ...rows]) =>
    rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])));
  return Object.fromEntries(read.map(({ sheet, data }) => [sheet, named(data)]));
}

it('has the worksheets from which IF can be worked out again', async () => {
  const admin = await registerAdmin(server.url);
  const siteId = await admin.create('site', { name: 'Harbour' });
  const enter = (month: string, hours: number, at?: string) =>
    admin.edit('hours', hoursId(admin.orgId, month, at), { month, hours, ...(at && { siteId: at }) });
  // The organisation's own figure comes first in March. April has only the site's.
  await enter('2025-03', 200_000);
  await enter('2025-03', 50_000, siteId);
  await enter('2025-04', 120_000, siteId);
  const incidentId = await admin.report({ occurredAt: '2025-03-10T10:00:00Z', siteId });
  const absent = { absent: 'yes', workDaysLost: 15, personName: 'Piet Jansen' };
  for (const person of [
    absent,
    absent,
    { died: 'yes' },
    { ...absent, relation: 'subcontractor' },
    { treatment: 'doctor' },
  ]) {
    await admin.create('injury', { incidentId, ...person });
  }
  await admin.create('injury', {
    incidentId: await admin.report({ occurredAt: '2024-03-10T10:00:00Z' }),
    ...absent,
  });
  await admin.create('action', {
    incidentId,
    title: '=Fit a rail',
    ownerUid: admin.uid,
    dueDate: '2025-04-01',
  });
  await admin.create('observation', { type: 'inspection', title: 'Weekly round' });

  async function frequency(query: string) {
    const book = await worksheets(admin, `from=2025-03-01&to=2025-04-30&injuries=true&${query}`);
    expect(JSON.stringify(book)).not.toContain('Jansen');
    const sum = (name: string, heading: string) =>
      book[name].reduce((total, row) => total + (row[heading] ?? 0), 0);
    return (sum('Injured people', 'Counts for IF') * 1_000_000) / sum('Hours worked', 'Hours for the rates');
  }
  expect(await frequency('')).toBe(9.375);
  expect(await frequency(`site=${siteId}`)).toBeCloseTo(3 / 0.17);
  expect((await admin.ok('GET', '/kpis?from=2025-03-01&to=2025-04-30')).rates.injuryFrequency.value).toBe(
    9.375,
  );

  const book = await worksheets(admin, 'from=2025-02-01');
  expect(Object.keys(book)).toEqual(['Incidents', 'Actions', 'Observations', 'Hours worked']);
  expect(book.Actions).toMatchObject([{ Incident: 1, Title: '=Fit a rail', 'Due date': '2025-04-01' }]);
  expect(book.Observations).toMatchObject([{ Title: 'Weekly round' }]);
  expect(book['Hours worked'][0]).toMatchObject({ Month: '2025-02', 'Hours for the rates': 'Missing' });

  // Only the incidents come back as incidents.
  for (const language of ['en', 'nl']) {
    const file = await download(admin, `format=xlsx&injuries=true&language=${language}`);
    expect(await importFile(await registerAdmin(server.url), file)).toMatchObject({ created: 2, skipped: 0 });
  }
});

it('lists the actions on observations too', async () => {
  const admin = await registerAdmin(server.url);
  const observationId = await admin.create('observation', { type: 'inspection', title: 'Monthly round' });
  await admin.create('action', {
    observationId,
    title: 'Clear the exit',
    ownerUid: admin.uid,
    dueDate: '2099-01-01',
  });
  expect((await worksheets(admin, '')).Actions).toMatchObject([{ Title: 'Clear the exit' }]);
  expect((await worksheets(admin, 'to=2001-01-01')).Actions).toEqual([]);
});
