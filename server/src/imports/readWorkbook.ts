import { once } from 'node:events';
import { promisify } from 'node:util';
import type { Cell, SheetRow } from '@incident/core/imports/cells';
import { importLimits } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import readXlsxFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { isFilled, unpacksTooLarge } from './limits';

export interface NamedSheet {
  name?: string;
  rows: SheetRow[];
}

/** A cell that holds only a time lies on day zero of either of Excel's calendars. */
const DAY_ZERO = ['1899-12-30', '1899-12-31', '1904-01-01'];

/** The reader sets aside for each part the size that the archive states, so the stated sizes are what counts. */
async function unpackedSize(bytes: Buffer): Promise<number> {
  const archive = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(bytes);
  let size = 0;
  archive.on('entry', (entry: yauzl.Entry) => (size += entry.uncompressedSize));
  await once(archive, 'end');
  return size;
}

/** A date cell has no zone: the reader gives its clock time as UTC. */
function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return String(value ?? '');
  if (Number.isNaN(value.getTime())) return '#';
  const [day = '', time = ''] = new Date(Math.round(value.getTime() / 1000) * 1000)
    .toISOString()
    .split(/[T.]/);
  if (DAY_ZERO.includes(day)) return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

export async function readWorkbook(bytes: Buffer): Promise<NamedSheet[]> {
  const unreadable = () => {
    throw new Refusal('import_unreadable', { field: 'file' });
  };
  if ((await unpackedSize(bytes).catch(unreadable)) > importLimits.unpackedBytes) throw unpacksTooLarge();
  const sheets = await readXlsxFile(bytes).catch(unreadable);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const cells = values.map(cellOf);
      return isFilled(cells) ? { number: index + 1, cells } : [];
    }),
  }));
}
