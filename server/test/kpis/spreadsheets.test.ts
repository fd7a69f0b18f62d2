import { parse } from 'csv-parse/sync';
import readXlsxFile from 'read-excel-file/node';
import { afterAll, beforeAll, expect, it } from 'vitest';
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
