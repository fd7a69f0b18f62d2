import type { Cell, SourceRow } from '@incident/core/imports/cells';
import { HEADER_SEARCH } from '@incident/core/imports/headings';
import { importLimits } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import readXlsxFile from 'read-excel-file/universal';
import { isFilled, tooManyRows } from './limits';
import { surveyWorkbook, type Merge } from './surveyWorkbook';

export interface Worksheet {
  name?: string;
  rows: SourceRow[];
}

/** A cell that holds only a time lies on day zero of either of Excel's calendars. */
const DAY_ZERO = ['1899-12-30', '1899-12-31', '1904-01-01'];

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

/** A merged cell holds for all its rows. A row with nothing of its own is only the lower half of the one above. */
function spread(rows: readonly (Cell[] | undefined)[], merges: readonly Merge[]) {
  const reached = new Map<number, number>();
  for (const { column, from, to } of [...merges].sort((a, b) => a.from - b.from)) {
    const value = rows[from]?.[column];
    // Ranges that overlap are not walked twice.
    const [start, end] = [Math.max(from, reached.get(column) ?? 0), Math.min(to, rows.length - 1)];
    if (value === undefined || end <= start) continue;
    reached.set(column, end);
    for (const cells of rows.slice(start + 1, end + 1)) if (cells) cells[column] = value;
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  const unreadable = (error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('import_unreadable', { field: 'file' });
  };
  const surveys = await surveyWorkbook(bytes).catch(unreadable);
  if (surveys.some((one) => one && one.filledRows > importLimits.rows + HEADER_SEARCH)) throw tooManyRows();
  const worksheets = await readXlsxFile(bytes).catch(unreadable);
  // A tab that holds only a chart has no data.
  return worksheets.map(({ sheet, data = [] }, position) => {
    const rows = data.splice(0).map((values) => {
      const cells = values.map(cellOf);
      return isFilled(cells) ? cells : undefined;
    });
    spread(rows, surveys[position]?.merges ?? []);
    return { name: sheet, rows: rows.flatMap((cells, index) => (cells ? { number: index + 1, cells } : [])) };
  });
}
