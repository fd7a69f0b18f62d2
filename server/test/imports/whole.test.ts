import { describe, expect, test, vi } from 'vitest';
import { registerAdmin, registerTeam } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { sample, testWithSamples } from './samples';
import { contentOf, importFile, lines, sendFile, workbookOf } from './support';

vi.setConfig({ testTimeout: 120_000 });
const server = sharedTestServer();
const organisation = { timeZone: 'Europe/Amsterdam' };
const newAdmin = () => registerAdmin(server.url, organisation);
const targetsOf = async (admin, file) =>
  (await importFile(admin, file, { dryRun: true })).columns.map(({ target }) => target);

describe('dates and times', () => {
  testWithSamples('a column that may start with the year is asked about', async () => {
    const admin = await newAdmin();
    expect((await sendFile(admin, sample('year-first.csv'))).body.error).toMatchObject({
      code: 'import_year_order',
      field: 'dateOrder',
      params: { row: 2, value: '24-03-15' },
    });
    expect(await importFile(admin, sample('year-first.csv'), { dateOrder: 'ymd' })).toMatchObject({
      created: 4,
      period: { from: '2024-03-15', to: '2025-06-09' },
    });
  });

  test('also when one year was mistyped, but not when the years rule it out', async () => {
    const admin = await newAdmin();
    const ask = async (...dates: string[]) =>
      (await importFile(admin, lines('Datum;Titel', ...dates.map((day) => `${day};Val`)), { dryRun: true }))
        .question?.code;
    expect(await ask('24-03-15', '24-11-02', '25-01-20', '42-06-09')).toBe('import_year_order');
    expect(await ask('24-03-2015', '25-01-2020')).toBeUndefined();
    expect(await ask('30-03-24', '31-05-24', '15-01-25')).toBeUndefined();
  });

  testWithSamples('a rough time keeps its row and its words', async () => {
    const admin = await newAdmin();
    expect(await importFile(admin, sample('rough-times.csv'))).toMatchObject({ created: 6, failed: 0 });
    const [first, second, third] = await contentOf(admin);
    expect([first, second, third]).toMatchObject([
      { occurredAt: '2025-03-15T13:00:00.000Z', keptColumns: [{ heading: 'Tijd', text: 'ca. 14:00' }] },
      { occurredAt: '2025-04-15T22:00:00.000Z', keptColumns: [{ heading: 'Tijd', text: 'ochtend' }] },
      { occurredAt: '2025-05-27T05:30:00.000Z' },
    ]);
    expect(third).not.toHaveProperty('keptColumns');
    const exported = (
      await admin.request('GET', '/exports/incidents?format=csv&language=en')
    ).bytes.toString();
    expect(exported).toMatch(/2025-04-16"?[,;]/);
    expect(exported).toContain('2025-03-15 14:00');
  });

  test.each([
    ['15-01-2025 ochtend', '2025-01-14T23:00'],
    ['15-01-2025 ca. 14.30 uur', '2025-01-15T13:30'],
    ['15-01-2025 14:00-14:30', '2025-01-15T13:00'],
    ["15-01-2025 2 uur 's middags", '2025-01-15T13:00'],
    ['15.01.2025 tot 16.01.2025', '2025-01-14T23:00'],
    ['ca. 15-01-2025', '2025-01-14T23:00'],
  ])('so does the date “%s”', async (text, minute) => {
    const admin = await newAdmin();
    await importFile(admin, lines('Datum;Titel', `${text};Val`));
    expect(await contentOf(admin)).toMatchObject([
      { occurredAt: `${minute}:00.000Z`, keptColumns: [{ heading: 'Datum', text }] },
    ]);
  });

  test('another date is never proposed as that of the incident', async () => {
    const admin = await newAdmin();
    for (const heading of [
      'Action closed date',
      'Date (closed)',
      'Due date',
      'Date born',
      'Sluitingsdatum',
      'Datum (geboren)',
    ])
      expect(await targetsOf(admin, lines(`${heading};Title`, '2025-01-13;Fall')), heading).not.toContain(
        'occurredAt',
      );
  });
});

describe('worksheets', () => {
  testWithSamples('one per year, with a merged date and a sheet of totals', async () => {
    const admin = await newAdmin();
    expect(await importFile(admin, sample('sheet-per-year.xlsx'))).toMatchObject({
      created: 4,
      failed: 0,
      sheetsRead: ['2023', '2024', '2025'],
    });
    expect((await contentOf(admin)).map(({ occurredAt }) => occurredAt.slice(0, 13))).toEqual([
      '2023-03-14T23',
      '2024-03-14T23',
      '2025-03-14T23',
      '2025-03-14T23',
    ]);
    expect(await importFile(admin, sample('sheet-per-year.xlsx'))).toMatchObject({
      created: 0,
      duplicates: 4,
    });
  });

  test('a later year may have moved and gained a column, and a problem names its worksheet', async () => {
    const admin = await newAdmin();
    const file = await workbookOf({
      2024: [
        ['Datum', 'Titel'],
        ['2024-01-13', 'Val'],
      ],
      2025: [
        ['Titel', 'Ploeg', 'Datum'],
        ['Rook', 'Nacht', '2025-01-13'],
        ['Lek', '', 'volgt'],
      ],
    });
    expect(await importFile(admin, file, { sheet: '2024' })).toMatchObject({ created: 1 });
    expect(await importFile(admin, file)).toMatchObject({
      created: 1,
      duplicates: 1,
      problems: [{ sheet: '2025', row: 3, code: 'import_not_a_date' }],
    });
    expect((await contentOf(admin))[1]).toMatchObject({ keptColumns: [{ heading: 'Ploeg', text: 'Nacht' }] });
  });
});

describe('who was hurt', () => {
  testWithSamples('counts make injured persons, and the other columns are kept', async () => {
    const admin = await newAdmin();
    expect(await importFile(admin, sample('counts-and-extras.csv'))).toMatchObject({
      created: 3,
      problems: [],
    });
    const [formwork, roof, rebar] = await contentOf(admin);
    expect([formwork, roof, rebar]).toMatchObject([
      { anyoneHurt: 'yes', people: [{}, {}, {}, {}] },
      { anyoneHurt: 'yes', severity: 'fatal', people: [{ died: 'yes' }] },
      { people: [{}] },
    ]);
    expect(formwork.keptColumns).toEqual([
      { heading: 'Corrective action', text: 'Prop the formwork' },
      { heading: 'Action closed date', text: '2025-04-01' },
      { heading: 'Shift', text: 'Night' },
    ]);
  });

  test('a column of yes and no may also hold a number, and victims include the dead', async () => {
    const admin = await newAdmin();
    await importFile(
      admin,
      lines(
        'Datum;Titel;Gewond;Overleden',
        '2025-01-13;Val;3;2',
        '2025-01-14;Lek;0;nee',
        '2025-01-15;Rook;ja;0',
      ),
    );
    await importFile(admin, lines('Datum;Titel;Slachtoffers;Doden', '2025-01-16;Instorting;3;1'));
    expect(
      (await contentOf(admin)).map(({ anyoneHurt, people }) => [anyoneHurt, people.map(({ died }) => died)]),
    ).toEqual([
      ['yes', ['no', 'no', 'no', 'yes', 'yes']],
      ['no', []],
      ['yes', [undefined]],
      ['yes', ['no', 'no', 'yes']],
    ]);
  });

  test('a count among words is read, and a row without a description is not lost', async () => {
    const admin = await newAdmin();
    const file = lines(
      'Nr;Datum;Titel;Gewonden',
      '1;2025-01-13;;ca. 2',
      '2;2025-01-14;Val;1',
      '3;2025-01-15;;',
    );
    expect(await importFile(admin, file)).toMatchObject({ created: 2, failed: 1 });
    expect((await contentOf(admin))[0]).toMatchObject({
      title: '2025-01-13',
      people: [{}, {}],
      keptColumns: [{ text: 'ca. 2' }],
    });
  });

  testWithSamples('an accident without a class has someone hurt, and is a gap beside the rates', async () => {
    const admin = await newAdmin();
    await importFile(admin, sample('register-v1.csv'));
    expect(await contentOf(admin)).toMatchObject([{ anyoneHurt: 'yes' }, { anyoneHurt: 'yes' }]);
    expect((await admin.ok('GET', '/kpis?from=2025-01-01&to=2025-12-31')).rates).toMatchObject({
      unrecorded: 2,
    });
  });
});

describe('kept columns', () => {
  const file = lines(
    'Datum;Titel;Melder;Diagnose;BSN;Ernst;Verzuimdagen',
    '2025-01-13;Val;test reporter;Hernia;123456782;Pittig;paar',
  );

  test('a cell that cannot be read costs no row, and a column is left out only on request', async () => {
    const admin = await newAdmin();
    expect(await importFile(admin, file, { leaveOut: ['bsn'] })).toMatchObject({
      created: 1,
      problems: [{ column: 'Ernst', skipped: false }],
    });
    expect((await contentOf(admin))[0].keptColumns.map(({ text }) => text)).toEqual([
      'test reporter',
      'Hernia',
      'Pittig',
      'paar',
    ]);
    expect((await sendFile(admin, file, { leaveOut: ['BNS'] })).body.error.code).toBe(
      'import_no_such_column',
    );
  });

  test('they are health data', async () => {
    const { admin, coordinator, reporter } = await registerTeam(server.url, organisation);
    await importFile(coordinator, file);
    const [{ id }] = await reporter.all('incident');
    const { key } = await admin.ok('POST', '/api-keys', { label: 'BI' });
    const text = async (member, path) => (await member.request('GET', path)).bytes.toString();
    const throughApi = await fetch(`${server.url}/api/v1/incidents/${id}`, {
      headers: { authorization: `Bearer ${key}` },
    });
    const outside = [
      JSON.stringify(await reporter.all('incident')),
      await throughApi.text(),
      await text(coordinator, '/exports/incidents?format=csv'),
    ];
    for (const shown of outside)
      expect([shown.includes('Val'), shown.includes('Hernia')]).toEqual([true, false]);
    expect(await text(coordinator, '/exports/incidents?format=csv&injuries=true&q=hernia')).toContain(
      'Diagnose: Hernia',
    );
    expect(await text(coordinator, '/exports/incidents?format=csv&injuries=true&q=migraine')).not.toContain(
      'Val',
    );
    expect(await text(reporter, '/exports/incidents?format=csv&q=hernia')).not.toContain('Val');
  });
});
