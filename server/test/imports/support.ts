import type { ImportOptions, ImportReply } from '@incident/core/imports/protocol';
import { DAY } from '@incident/core/time/calendar';
import writeExcelFile from 'write-excel-file/node';
import { getCellAddress } from 'write-excel-file/utility';
import type { Client, TestMember } from '../support/client';

export function sendFile(client: Client, content: string | Uint8Array, options?: ImportOptions | string) {
  const form = new FormData();
  if (options) form.set('options', typeof options === 'string' ? options : JSON.stringify(options));
  form.set('file', new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), 'register');
  return client.request<ImportReply>('POST', '/imports', form);
}

export async function importFile(client: Client, content: string | Uint8Array, options?: ImportOptions) {
  const { status, body, bytes } = await sendFile(client, content, options);
  if (status !== 200) throw new Error(`The import answered ${status}: ${bytes}`);
  return body;
}

/** Besides a plain value, a cell may be `{ formula, result }` or `{ richText }`, as Excel stores them. */
export function workbookOf(worksheets: Record<string, unknown[][]>, date1904 = false): Promise<Buffer> {
  const special = new Map();
  const contents = Object.entries(worksheets).map(([sheet, rows], index) => ({
    sheet,
    dateFormat: 'yyyy-mm-dd hh:mm',
    data: rows.map((cells, row) =>
      cells.map((cell, column) => {
        if (cell?.formula || cell?.richText) special.set(`${index} ${getCellAddress(row, column)}`, cell);
        const value = cell?.richText ? 'rich' : (cell?.result ?? cell);
        return value instanceof Date && date1904 ? new Date(value.getTime() - 1462 * DAY) : value;
      }),
    ),
  }));
  const run = ({ text, font }) =>
    `<r>${font ? '<rPr><b/></rPr>' : ''}<t xml:space="preserve">${text}</t></r>`;
  const addSpecial = (xml, _options, { sheetIndex }) =>
    xml.replace(/<c r="(\w+)"[^>]*><v>[^<]*<\/v><\/c>/g, (whole, address) => {
      const { formula, richText } = special.get(`${sheetIndex} ${address}`) ?? {};
      if (richText) return `<c r="${address}" t="inlineStr"><is>${richText.map(run).join('')}</is></c>`;
      return formula ? whole.replace('<v>', `<f>${formula}</f><v>`) : whole;
    });
  const transform = {
    'xl/worksheets/sheet{id}.xml': { transform: addSpecial },
    'xl/workbook.xml': {
      transformElementAttributes: (tag, given) =>
        tag === 'workbookPr' && date1904 ? { date1904: 1 } : given,
    },
  };
  return writeExcelFile(contents, { features: [{ files: { transform } }] }).toBuffer();
}

export const lines = (...rows: string[]) => rows.join('\n');

/** An organisation's incidents without what differs between two imports of the same rows, oldest first. */
export async function contentOf(member: TestMember) {
  const [incidents, injuries, sites] = await Promise.all([
    member.all('incident'),
    member.all('injury'),
    member.all('site'),
  ]);
  const own = [
    'id',
    'orgId',
    'version',
    'importId',
    'reporterUid',
    'updatedAt',
    'receivedAt',
    'siteId',
    'incidentId',
  ];
  const without = (record: object, ...more: string[]) =>
    Object.fromEntries(Object.entries(record).filter(([key]) => !own.includes(key) && !more.includes(key)));
  return incidents
    .sort((a, b) => a.occurredAt.localeCompare(b.occurredAt))
    .map((incident) => ({
      ...without(incident),
      site: sites.find(({ id }) => id === incident.siteId)?.name,
      people: injuries
        .filter(({ incidentId }) => incidentId === incident.id)
        .sort((a, b) => a.personNumber - b.personNumber)
        .map((one) => without(one, 'createdAt')),
    }));
}

export function manyRows(count: number): string {
  const row = (index: number) =>
    `2024-03-${String((index % 28) + 1).padStart(2, '0')};Melding ${index};Veiligheid`;
  return ['Datum;Titel;Categorie', ...Array.from({ length: count }, (_, index) => row(index))].join('\n');
}
