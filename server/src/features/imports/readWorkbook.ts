import { finished } from 'node:stream/promises';
import type { Cell, SourceRow } from '@incident/core/imports/cells';
import { importLimits } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import readXlsxFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { isFilled, unpacksTooLarge } from './limits';

export interface Worksheet {
  name?: string;
  rows: SourceRow[];
}

/** A cell that holds only a time lies on day zero of either of Excel's calendars. */
const DAY_ZERO = ['1899-12-30', '1899-12-31', '1904-01-01'];

/** An archive states its sizes, and yauzl fails on a part as soon as it proves larger than stated. */
async function unpacksWithin(bytes: Buffer, limit: number): Promise<boolean> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let size = 0;
  for await (const entry of archive.eachEntry()) {
    if ((size += entry.uncompressedSize) > limit) return false;
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
  return true;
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

export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  const unreadable = () => {
    throw new Refusal('import_unreadable', { field: 'file' });
  };
  if (!(await unpacksWithin(bytes, importLimits.unpackedBytes).catch(unreadable))) throw unpacksTooLarge();
  const worksheets = await readXlsxFile(bytes).catch(unreadable);
  return worksheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const cells = values.map(cellOf);
      return isFilled(cells) ? { number: index + 1, cells } : [];
    }),
  }));
}
