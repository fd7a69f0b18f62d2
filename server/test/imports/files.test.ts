import { existsSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { importLimits } from '@incident/core/imports/protocol';
import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';
import { beforeAll, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { packagePath } from '../../src/foundation/packagePath';
import { registerAdmin, type TestMember } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { contentOf, importFile, lines, manyRows, sendFile, workbookOf } from './support';

const server = sharedTestServer();
const newAdmin = () => registerAdmin(server.url, { timeZone: 'Europe/Amsterdam' });

const header = [
  'Nr',
  'Datum',
  'Onderwerp',
  'Toedracht',
  'Soort',
  'Ernst',
  'Locatie',
  'Behandeling',
  'Verzuimdagen',
  'Valhoogte (m)',
  'Werken op hoogte',
];
const rows = [
  [
    'A-1',
    '7-1-2025 14:30',
    'Val van ladder',
    'Ladder gleed weg; "glad" dek.\nPols gebroken.',
    'Ongeval',
    'Ernstig',
    'Kade Noord',
    'SEH',
    '12',
    '2,5',
    'ja',
  ],
  ['A-2', '23-7-2025 08:05', 'Olie bij café, € 40', '', 'Milieu', 'Licht', 'Werf Zuid', '', '0', '', ''],
  [
    'A-3',
    '30-11-2025 16:00',
    '',
    'Pallet viel vlak naast een collega',
    'Bijna-ongeval',
    '',
    'kade noord',
    'geen',
    '',
    '',
    'nee',
  ],
];
const csv = (table: string[][], options = {}) => stringify(table, { delimiter: ';', ...options });
const clean = csv([header, ...rows]);
const withDates = <Value>(...dates: Value[]) =>
  rows.map((row, index) => [row[0], dates[index], ...row.slice(2)]);
const dated = (...dates: string[]) => csv([header, ...(withDates(...dates) as string[][])]);
const dateCells = withDates(
  new Date('2025-01-07T14:30Z'),
  new Date('2025-07-23T08:05Z'),
  new Date('2025-11-30T16:00Z'),
);

describe('a small Dutch register', () => {
  let first: TestMember;
  let expected: Awaited<ReturnType<typeof contentOf>>;
  beforeAll(async () => {
    first = await newAdmin();
    await importFile(first, clean);
    expected = await contentOf(first);
  }, 60_000);

  test('comes in with no options at all', () => {
    expect(expected).toMatchObject([
      {
        number: 1,
        reference: 'A-1',
        occurredAt: '2025-01-07T13:30:00.000Z',
        createdAt: '2025-01-07T13:30:00.000Z',
        description: 'Ladder gleed weg; "glad" dek.\nPols gebroken.',
        category: 'safety',
        severity: 'serious',
        status: 'closed',
        anyoneHurt: 'yes',
        site: 'Kade Noord',
        industryFields: { atHeight: 'yes', fallHeight: 2.5 },
        people: [{ treatment: 'outpatient', workDaysLost: 12 }],
      },
      {
        occurredAt: '2025-07-23T06:05:00.000Z',
        title: 'Olie bij café, € 40',
        category: 'environment',
        people: [],
      },
      { title: 'Pallet viel vlak naast een collega', nearMiss: true, site: 'Kade Noord', people: [] },
    ]);
    expect(expected[0]).not.toHaveProperty('closedAt');
  });

  const savedAgain: [string, () => string | Buffer | Promise<Buffer>, string?][] = [
    ['commas', () => csv([header, ...rows], { delimiter: ',' })],
    ['tabs', () => csv([header, ...rows], { delimiter: '\t' })],
    ['a byte-order mark and Windows line ends', () => `\uFEFF${clean.replaceAll('\n', '\r\n')}`],
    ['a separator line and a title', () => `sep=;\nOngevallen, 2025\nDatum;1-12-2025\n\n${clean}`],
    [
      'empty rows and a repeated header',
      () => csv([header, rows[0]!, [], ['', '', ''], header, ...rows.slice(1)]),
    ],
    [
      'stray spaces and capitals',
      () =>
        csv([
          // The category's words are kept under its heading, as the file spells it.
          header.map((name) => `${name === 'Soort' ? name : name.toUpperCase()} `),
          ...rows.map((row) => row.map((cell) => ` ${cell}\u00a0`)),
        ]),
    ],
    ['columns in reverse', () => csv([header, ...rows].map((row) => [...row].reverse()))],
    ['a decimal point', () => clean.replace('2,5', '2.5')],
    ['short years', () => dated('07/01/25 14:30', '23/07/25 8.05', '30/11/25 16u00')],
    ['the month first', () => dated('1/7/2025 2:30 PM', '7/23/2025 8:05:00 AM', '11/30/2025 4:00 PM')],
    ['month names', () => dated('di 7 jan. 2025 om 14:30', 'July 23, 2025 08:05', '30-Nov-25 16:00')],
    ['ISO dates', () => dated('2025-01-07T13:30:00Z', '2025-07-23T08:05:00+02:00', '2025-11-30 16:00')],
    ['Windows-1252', () => iconv.encode(clean, 'windows-1252'), 'windows-1252'],
    [
      "Excel's Unicode text",
      () => iconv.encode(csv([header, ...rows], { delimiter: '\t' }), 'utf-16'),
      'utf-16',
    ],
    ['date cells', () => workbookOf({ Register: [header, ...dateCells] })],
    ['the 1904 calendar', () => workbookOf({ Register: [header, ...dateCells] }, true)],
    [
      'a cover sheet',
      () => workbookOf({ Uitleg: [['Lees dit'], ['eerst']], Register: [['2025'], [], header, ...rows] }),
    ],
  ];

  test.each(savedAgain)(
    'with %s it gives the same, and adds nothing to the first',
    async (_, make, encoding) => {
      const [admin, file] = [await newAdmin(), await make()];
      expect(await importFile(admin, file, { encoding })).toMatchObject({ created: 3, problems: [] });
      expect(await contentOf(admin)).toEqual(expected);
      expect(await importFile(first, file, { encoding })).toMatchObject({
        created: 0,
        changed: 0,
        skipped: 3,
      });
    },
  );
});

describe('what a file leaves open is asked', () => {
  test('day or month first', async () => {
    const admin = await newAdmin();
    const file = lines('Datum;Titel', '3-3-2025;Eerste', '7-1-2025;Tweede');
    const question = {
      code: 'import_date_order',
      field: 'dateOrder',
      params: { row: 3, column: 'Datum', value: '7-1-2025' },
    };
    expect(await sendFile(admin, file)).toMatchObject({ status: 400, body: { error: question } });
    expect(await importFile(admin, file, { dryRun: true })).toMatchObject({
      created: 0,
      question,
      columns: [{ target: 'occurredAt' }, {}],
    });
    await importFile(admin, file, { dateOrder: 'mdy' });
    expect(await contentOf(admin)).toMatchObject([{}, { occurredAt: '2025-06-30T22:00:00.000Z' }]);
  });

  test('each column has its own order, and one with both is not guessed', async () => {
    const admin = await newAdmin();
    await importFile(
      admin,
      lines('Datum;Titel;Afgesloten op', '13/1/2025;Een;1/14/2025', '2/3/2025;Twee;3/4/2025'),
    );
    expect((await contentOf(admin))[1]).toMatchObject({
      occurredAt: '2025-03-01T23:00:00.000Z',
      closedAt: '2025-03-03T23:00:00.000Z',
    });
    const mixed = await sendFile(admin, lines('Datum;Titel', '13/1/2025;Een', '1/14/2025;Twee'));
    expect(mixed.body.error).toMatchObject({ code: 'import_mixed_dates', params: { row: 2, otherRow: 3 } });
  });

  test('decimals or thousands, unless the column or the question shows it', async () => {
    const admin = await newAdmin();
    const file = lines('Datum;Titel;Last (kg);Breedtegraad', '2025-01-13;Hijsband brak;1.250;51.925');
    const options = {
      columns: { occurredAt: 'Datum', title: 'Titel', loadKg: 'Last (kg)', lat: 'Breedtegraad' },
    };
    expect((await sendFile(admin, file, options)).body.error).toMatchObject({
      code: 'import_decimal_mark',
      params: { row: 2, column: 'Last (kg)' },
    });
    await importFile(admin, `${file}\n2025-01-14;Haak brak;12,5;`, options);
    expect(await contentOf(admin)).toMatchObject([
      { lat: 51.925, industryFields: { loadKg: 1250 } },
      { industryFields: { loadKg: 12.5 } },
    ]);
  });

  test('the encoding, when the bytes are not UTF-8', async () => {
    const { status, body } = await sendFile(await newAdmin(), iconv.encode(clean, 'windows-1252'));
    expect([status, body.error?.field, body.error?.message]).toEqual([
      400,
      'encoding',
      expect.stringMatching(/Line 4 .*UTF-8.*windows-1252/),
    ]);
  });
});

test('accents survive anywhere in a large workbook, and formulas give their result', async () => {
  const admin = await newAdmin();
  const texts = Array.from({ length: 300 }, (_, index) => `${index} ${'ë€漢'.repeat(200)} &amp;`);
  const day = { formula: 'DATE(2025,1,7)', result: new Date('2025-01-07') };
  const title = { richText: [{ text: 'Half ' }, { text: 'vet', font: { bold: true } }] };
  await importFile(
    admin,
    await workbookOf({
      Blad: [['Datum', 'Tijd', 'Titel', 'Omschrijving'], ...texts.map((text) => [day, 14.3, title, text])],
    }),
  );
  expect(await contentOf(admin)).toMatchObject(
    texts.map((description) => ({ description, title: 'Half vet', occurredAt: '2025-01-07T13:30:00.000Z' })),
  );
});

describe('refusals', () => {
  async function claimingToUnpackTo(size: number) {
    const workbook = await workbookOf({ Blad: [header] });
    workbook.writeUInt32LE(size, workbook.lastIndexOf('PK\u0001\u0002') + 24);
    return workbook;
  }
  /** Its last tag is broken, so reading it would give another refusal. */
  function overlongWorkbook() {
    const filler = '<row><c><v>1</v></c></row>'.repeat(importLimits.rows + 100);
    const transform = (xml) => xml.replace('</sheetData>', `${filler}</broken>`);
    const features = [{ files: { transform: { 'xl/worksheets/sheet{id}.xml': { transform } } } }];
    return writeExcelFile([{ data: [header] }], { features }).toBuffer();
  }
  const oldWorkbook = () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');

  test.each<[string, () => string | Buffer | Promise<Buffer>, number, string, (object | string)?]>([
    ['an empty file', () => '', 400, 'import_empty'],
    ['only a header', () => csv([header]), 400, 'import_empty'],
    ['an old .xls', oldWorkbook, 415, 'import_unreadable'],
    [
      'half a workbook',
      async () => (await workbookOf({ Blad: [header] })).subarray(0, 1500),
      415,
      'import_unreadable',
    ],
    ['an open quote', () => `${clean}A-4;"nooit gesloten`, 400, 'import_open_quote'],
    ['no date column', () => lines('Wat;Titel', 'x;Val'), 400, 'import_needs_date'],
    ['too many rows', () => manyRows(importLimits.rows + 1), 413, 'import_too_many_rows'],
    ['too many rows in a workbook, which is not read', overlongWorkbook, 413, 'import_too_many_rows'],
    ['too many bytes', () => Buffer.alloc(importLimits.bytes + 1, 'a'), 413, 'file_too_large'],
    [
      'a workbook that unpacks too large',
      () => claimingToUnpackTo(importLimits.unpackedBytes + 1),
      413,
      'import_unpacks_too_large',
    ],
    ['a workbook that understates its size', () => claimingToUnpackTo(10), 415, 'import_unreadable'],
    ['options that are not JSON', () => clean, 400, 'malformed', '{'],
    ['a column that is not there', () => clean, 400, 'import_no_such_column', { columns: { title: 'Kop' } }],
    ['an unknown target', () => clean, 400, 'unknown_field', { columns: { colour: 'Nr' } }],
    ['an unknown encoding', () => clean, 400, 'invalid', { encoding: 'morse' }],
    ['an unknown default', () => clean, 400, 'import_unknown_word', { defaults: { category: 'odd' } }],
  ])(
    '%s',
    async (_, make, status, code, options) => {
      const admin = await newAdmin();
      expect(await sendFile(admin, await make(), options)).toMatchObject({
        status,
        body: { error: { code } },
      });
      expect(await admin.all('incident')).toEqual([]);
    },
    60_000,
  );
});

const osha = packagePath('../shared/data/registers/osha-severe-injuries.csv.gz');

test.skipIf(!existsSync(osha))(
  "OSHA's register of severe injuries (skipped where the file is absent)",
  async () => {
    const admin = await newAdmin();
    const file = gunzipSync(readFileSync(osha));
    expect(await importFile(admin, file, { encoding: 'windows-1252' })).toMatchObject({
      created: 21_578,
      skipped: 0,
    });
    const countIn = async (from: string, to: string) =>
      (await admin.ok('GET', `/kpis?from=${from}&to=${to}`)).incidents;
    for (const [year, count] of [
      [2015, 9858],
      [2016, 10_089],
      [2017, 1631],
    ]) {
      expect(await countIn(`${year}-01-01`, `${year}-12-31`)).toBe(count);
    }
    expect(await countIn('2016-08-01', '2016-08-31')).toBe(1072);
    // The summer of 2016 was high, but so was the one before.
    expect((await admin.ok('GET', '/kpis?from=2016-01-01&to=2016-12-31')).insights).toEqual([]);
  },
  180_000,
);
