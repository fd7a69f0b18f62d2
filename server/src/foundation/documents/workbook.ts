import { Readable, type PassThrough } from 'node:stream';
import { columnLetters, UNIX_EPOCH_SERIAL } from '@incident/core/spreadsheet/addresses';
import { DAY } from '@incident/core/time/calendar';
import escapeXml from 'escape-html';
import { giveWay } from '../giveWay';

// The libraries that write several worksheets hold them all in memory, so the few tags are written here.

export const workbookType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Text is always stored as text, never as a formula. A date shows its time in UTC. */
export type WorksheetValue = string | number | Date | undefined;

export interface WorksheetColumn {
  heading: string;
  /** In characters. */
  width: number;
  /** Its dates show no time. */
  daysOnly?: boolean;
}

export interface Worksheet {
  /** At most 31 characters, and none of `[]/\:*?`. */
  name: string;
  columns: readonly WorksheetColumn[];
  /** Some rows at a time. A row may be shorter than the headings. */
  parts: AsyncIterable<WorksheetValue[][]> | Iterable<WorksheetValue[][]>;
}

/** Excel calls a file with a longer cell damaged. It counts as `length` does, so an emoji is two. */
const LONGEST_TEXT = 32_767;
/** What XML cannot hold, and what would be read as the escape for it. */
const NEEDS_ESCAPE = /[^\t\n -\ufffd]|_(?=x[\da-f]{4}(?:_|[^\t\n -\ufffd]))/gi;

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PROLOG = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** Places in `cellXfs`. */
const styles = { heading: 1, moment: 2, day: 3 };
const STYLES = `<styleSheet ${MAIN}>\
<numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy-mm-dd hh:mm"/><numFmt numFmtId="165" formatCode="yyyy-mm-dd"/></numFmts>\
<fonts count="2"><font><sz val="12"/><name val="Calibri"/></font><font><b/><sz val="12"/><name val="Calibri"/></font></fonts>\
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>\
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>\
<cellXfs count="4"><xf numFmtId="0" fontId="0"/><xf numFmtId="0" fontId="1" applyFont="1"/>\
<xf numFmtId="164" fontId="0" applyNumberFormat="1"/><xf numFmtId="165" fontId="0" applyNumberFormat="1"/></cellXfs>\
</styleSheet>`;

const fitted = (text: string) =>
  text.length > LONGEST_TEXT ? `${text.slice(0, LONGEST_TEXT - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;

function textCell(address: string, text: string, style?: number): string {
  const safe = escapeXml(fitted(text)).replace(
    NEEDS_ESCAPE,
    (unit) => `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  const [styled, spaced] = [
    style ? ` s="${style}"` : '',
    /^\s|\n|\s$/.test(safe) ? ' xml:space="preserve"' : '',
  ];
  return `<c r="${address}"${styled} t="inlineStr"><is><t${spaced}>${safe}</t></is></c>`;
}

function cell(address: string, value: WorksheetValue, { daysOnly }: WorksheetColumn): string {
  if (value === undefined || value === '') return '';
  if (typeof value === 'string') return textCell(address, value);
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  const serial = value.getTime() / DAY + UNIX_EPOCH_SERIAL;
  return `<c r="${address}" s="${daysOnly ? styles.day : styles.moment}"><v>${serial}</v></c>`;
}

async function* worksheetXml({ columns, parts }: Worksheet): AsyncGenerator<string> {
  const letters = columns.map((_, index) => columnLetters(index));
  const widths = columns.map(
    ({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headings = columns.map(({ heading }, index) =>
    textCell(`${letters[index]}1`, heading, styles.heading),
  );
  yield `${PROLOG}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">\
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>\
<cols>${widths.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`;
  let number = 1;
  for await (const rows of parts) {
    let xml = '';
    for (const row of rows) {
      number++;
      const cells = columns.map((column, index) => cell(`${letters[index]}${number}`, row[index], column));
      xml += `<row r="${number}">${cells.join('')}</row>`;
    }
    yield xml;
    await giveWay();
  }
  yield `</sheetData><autoFilter ref="A1:${letters.at(-1)}${number}"/></worksheet>`;
}

function relationsXml(targets: { type: string; path: string }[]): string {
  const relations = targets.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relations.join('')}</Relationships>`;
}

const pathOf = (index: number) => `worksheets/sheet${index + 1}.xml`;

/** All files but the worksheets, by path. */
function frameOf(worksheets: readonly Worksheet[]): Record<string, string> {
  const parts = [
    ...worksheets.map((_, index) => ({ type: 'worksheet', path: pathOf(index) })),
    { type: 'styles', path: 'styles.xml' },
  ];
  const types = [{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const tabs = worksheets.map(
    ({ name }, index) => `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">\
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>\
<Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    '_rels/.rels': relationsXml([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}">\
<bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationsXml(parts),
    'xl/styles.xml': STYLES,
  };
}

/** An XLSX file whose worksheets each have a bold, frozen heading row with filters. */
export async function* writeWorkbook(worksheets: readonly Worksheet[]): AsyncGenerator<Buffer> {
  const { ZipFile } = (await import('yazl')).default;
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  for (const [path, xml] of Object.entries(frameOf(worksheets)))
    zip.addBuffer(Buffer.from(PROLOG + xml), path);
  for (const [index, worksheet] of worksheets.entries()) {
    const xml = Readable.from(worksheetXml(worksheet), { objectMode: false });
    // yazl does not listen for it, and would wait for ever.
    xml.once('error', (error) => output.destroy(error));
    zip.addReadStream(xml, `xl/${pathOf(index)}`, { compressionLevel: 3 });
  }
  zip.end();
  yield* output;
}
