import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readWorkbook } from '../../src/features/imports/readWorkbook';
import { registerAdmin } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { importFile, manyRows, workbookOf } from './support';

const server = sharedTestServer();

const relation = (id, type, target) =>
  `<Relationship Id="${id}" Type="http://purl.oclc.org/ooxml/officeDocument/relationships/${type}" Target="${target}"/>`;

/** Written by hand, as programs other than Excel do. It is not packed, so that a test can damage it. */
function handMade(rows: string, { strings = '', styles = '' } = {}) {
  const parts = {
    'xl/_rels/workbook.xml.rels': `<Relationships>${[
      relation('a', 'chartsheet', 'chart.xml'),
      relation('b', 'worksheet', '/xl/tabs/one.xml'),
      relation('c', 'sharedStrings', 'texts.xml'),
      relation('d', 'styles', 'styles.xml'),
    ].join('')}</Relationships>`,
    'xl/workbook.xml':
      '<x:workbook><x:sheet name="Chart" r:id="a"/><x:sheet name="V&amp;G" sheetId="2" r:id="b"/></x:workbook>',
    'xl/tabs/one.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
    'xl/Texts.xml': `<sst>${strings}</sst>`,
    'xl/styles.xml': `<styleSheet>${styles}</styleSheet>`,
  };
  const files = Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]));
  return Buffer.from(zipSync(files, { level: 0 }));
}

test('every kind of cell is read, with or without an address', async () => {
  const strings =
    '<si><t/></si><si><r><t>Val </t></r><r><t>&#128512;_x000A_&amp;lt;</t></r><rPh><t>aid</t></rPh></si>';
  const styles = `<numFmts><numFmt numFmtId="164" formatCode="0 &quot;dagen&quot;"/><numFmt numFmtId="5" formatCode="d\\-m\\-yy"/></numFmts>
    <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="5"/><xf numFmtId="20"/></cellXfs>
    <dxfs><dxf><numFmt numFmtId="164" formatCode="yyyy"/></dxf></dxfs>`;
  const rows = `<x:row r="3">
      <x:c t="s"><x:v>1</x:v></x:c><c><v>45664</v></c><c s="1"><v>3</v></c><c s="2"><v>45664.5</v></c><c s="3"><v>0.25</v></c>
    </x:row>
    <row><c t="s"><v>0</v></c><c s="2"/></row>
    <row>
      <c r="B5" t="b"><v>1</v></c><c t="e"><v>#N/A</v></c><c t="str"><f>A1</f><v>007</v></c>
      <c t="d"><v>2025-01-07T14:30:00</v></c><c t="inlineStr"><is><t><![CDATA[a<b]]></t></is></c>
    </row>`;
  expect(await readWorkbook(handMade(rows, { strings, styles }))).toEqual([
    {
      name: 'V&G',
      rows: [
        { number: 3, cells: ['Val 😀\n&lt;', 45664, 3, '2025-01-07 12:00:00', '06:00:00', ''] },
        { number: 5, cells: ['', 'true', '', '007', '2025-01-07 14:30:00', 'a<b'] },
      ],
    },
  ]);
});

test('a duration keeps its hours past a day', async () => {
  const styles = `<numFmts><numFmt numFmtId="164" formatCode="[h]:mm"/></numFmts>
    <cellXfs><xf numFmtId="164"/><xf numFmtId="46"/></cellXfs>`;
  const rows =
    '<row><c><v>1.5</v></c><c s="1"><v>2.5</v></c><c><v>0.34375</v></c><c><v>0.60416666666666596</v></c></row>';
  const [{ rows: read }] = await readWorkbook(handMade(rows, { styles }));
  expect(read[0].cells).toEqual(['36:00:00', '60:00:00', '08:15:00', '14:30:00']);
});

function withOtherDigit() {
  const bytes = handMade('<row><c><v>1234</v></c></row>');
  bytes.write('9', bytes.indexOf('<v>1234') + 3);
  return bytes;
}

test.each([
  ['a changed byte', withOtherDigit],
  ['a row that is not closed', () => handMade('<row><c><v>1</v></c>')],
  ['rows out of order', () => handMade('<row r="2"/><row r="1"/>')],
  ['two cells in one place', () => handMade('<row><c r="A1"><v>1</v></c><c r="A1"><v>2</v></c></row>')],
  ['a text that is not there', () => handMade('<row><c t="s"><v>4</v></c></row>')],
])('a workbook with %s is refused', async (_, make) => {
  await expect(readWorkbook(make())).rejects.toMatchObject({ problem: { code: 'import_unreadable' } });
});

test('a small file with many rows is read as a large one', async () => {
  const file = await workbookOf({
    Register: manyRows(12_000)
      .split('\n')
      .map((line) => line.split(';')),
  });
  expect(file.length).toBeLessThan(1_000_000);
  const admin = await registerAdmin(server.url);
  expect(await importFile(admin, file, { dryRun: true })).toMatchObject({ rows: 12_000, created: 12_000 });
}, 120_000);
