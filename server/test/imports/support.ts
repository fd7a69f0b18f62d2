import type { ImportOptions, ImportReply } from '@incident/core/imports/protocol';
import excel from 'exceljs';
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

export async function workbookOf(
  sheets: Record<string, excel.CellValue[][]>,
  date1904 = false,
): Promise<Buffer> {
  const workbook = new excel.Workbook();
  workbook.properties.date1904 = date1904;
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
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
        .map((one) => without(one, 'createdAt')),
    }));
}

export function manyRows(count: number): string {
  const row = (index: number) =>
    `2024-03-${String((index % 28) + 1).padStart(2, '0')};Melding ${index};Veiligheid`;
  return ['Datum;Titel;Categorie', ...Array.from({ length: count }, (_, index) => row(index))].join('\n');
}
