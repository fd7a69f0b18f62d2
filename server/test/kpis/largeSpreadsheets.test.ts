import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import readXlsxFile from 'read-excel-file/node';
import { afterEach, expect, test, vi } from 'vitest';
import { SpooledRows } from '../../src/foundation/documents/spooledRows';
import { writeWorkbook } from '../../src/foundation/documents/workbook';
import { importFile, lines } from '../imports/support';
import { registerAdmin } from '../support/client';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();
afterEach(() => vi.restoreAllMocks());

const workbook = (columns, parts) => buffer(writeWorkbook([{ name: 'R&D', columns, parts }]));
const oneColumn = [{ heading: 'Text', width: 10 }];

test('an export of many slices is in order, with a column that only its last row fills', async () => {
  const admin = await registerAdmin(server.url);
  const day = (index) => new Date(Date.UTC(2022, 0, 2 + index)).toISOString().slice(0, 10);
  await importFile(
    admin,
    lines('Date;Title', ...Array.from({ length: 600 }, (_, n) => `${day(n)};Row ${n}`)),
  );
  await admin.report({
    title: 'Oldest',
    occurredAt: '2021-01-01T10:00:00Z',
    'standardFields.ownKey': 'kept',
  });
  const titles = [...Array.from({ length: 600 }, (_, n) => `Row ${599 - n}`), 'Oldest'];

  const csv = await admin.request('GET', '/exports/incidents?format=csv');
  const rows = parse(csv.bytes, { bom: true, columns: true });
  expect(rows.map((row) => row.Title)).toEqual(titles);
  expect([rows[0].ownKey, rows[600].ownKey]).toEqual(['', 'kept']);

  const { bytes, headers } = await admin.request('GET', '/exports/incidents?format=xlsx');
  const [{ data }] = await readXlsxFile(bytes);
  expect(data.map((row) => row[2])).toEqual(['Title', ...titles]);
  expect(data[601].at(-1)).toBe('kept');
  expect(headers.get('content-length')).toBe(String(bytes.length));
});

test.each(['csv', 'xlsx'])('%s that fails half-way is an error, and the next one works', async (format) => {
  const admin = await registerAdmin(server.url);
  await admin.report();
  vi.spyOn(SpooledRows.prototype, Symbol.asyncIterator).mockImplementationOnce(async function* () {
    yield [[1]];
    throw new Error('The disk went away.');
  });
  const failed = await admin.request('GET', `/exports/incidents?format=${format}`);
  expect([failed.status, failed.headers.get('content-disposition')]).toEqual([500, null]);
  expect((await admin.request('GET', `/exports/incidents?format=${format}`)).status).toBe(200);
});

test('a workbook keeps any text, and cuts what Excel cannot open', async () => {
  const texts = [
    '<b> & "c"',
    'bell\u0007 and\r\nreturn',
    '_x0041_',
    'scan_x1080\r\nnext',
    '😀 \uffff',
    'y'.repeat(40_000),
  ];
  const [{ sheet, data }] = await readXlsxFile(await workbook(oneColumn, [texts.map((text) => [text])]));
  expect(sheet).toBe('R&D');
  expect(data.flat()).toEqual(['Text', ...texts.slice(0, -1), `${'y'.repeat(32_766)}…`]);
});

test('a cell is cut as Excel counts, where an emoji is two, and never through one', async () => {
  const texts = ['😀'.repeat(20_000), `y${'😀'.repeat(20_000)}`];
  const [{ data }] = await readXlsxFile(await workbook(oneColumn, [texts.map((text) => [text])]));
  expect(data.flat()).toEqual(['Text', `${'😀'.repeat(16_383)}…`, `y${'😀'.repeat(16_382)}…`]);
});
