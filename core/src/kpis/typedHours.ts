import { meansNothing } from '../imports/cells';
import { Refusal } from '../problems';
import { hoursWorked } from '../records/hours';
import { parseOrRefuse } from '../records/values';
import { parseNumber } from '../text/parseNumber';

/** Null for an empty cell. Nobody counts hours to three decimals, so `26.500` and `26,500` are thousands. */
export function parseHours(text: string): number | null {
  const parsed = parseNumber(text);
  if (parsed.kind === 'empty') return null;
  if (parsed.kind === 'invalid') throw new Refusal('not_a_number', { field: 'hours' });
  return parseOrRefuse(hoursWorked, parsed.kind === 'ambiguous' ? parsed.asThousands : parsed.value, 'hours');
}

const LEAST_MONTHS_IN_SUM = 3;
const isTotalLabel = (text: string) => /^\s*(?:eind|jaar|sub|grand )?tota+l/i.test(text);
/** "n/a" stands in a month's place, and "1200 uur" is a number gone wrong: neither is a heading. */
const isHeading = (text: string) => /^\s*\p{L}/u.test(text) && !meansNothing(text);

function endsInItsSum(cells: readonly string[]): boolean {
  try {
    const values = cells.map(parseHours);
    const last = values.pop();
    const parts = values.filter((value): value is number => Boolean(value));
    const sum = parts.reduce((total, part) => total + part, 0);
    // The spreadsheet may show each month rounded.
    return !!last && parts.length >= LEAST_MONTHS_IN_SUM && Math.abs(last - sum) <= parts.length / 2;
  } catch {
    return false;
  }
}

/**
 * The cells of what was typed or pasted from a spreadsheet: a column or a row, alone or with names beside
 * it. The last column or row holds the hours. A heading and a total are dropped; an empty cell keeps its place.
 */
export function pastedCells(text: string): string[] {
  const rows = text
    .replace(/[\r\n]+$/, '')
    .split(/\r\n|[\r\n]/)
    .map((line) => line.split('\t'));
  const lastRow = rows[rows.length - 1] ?? [];
  const namesAbove =
    rows.length === 2 &&
    lastRow.length > 2 &&
    rows[0]?.slice(1).every((cell) => parseNumber(cell).kind === 'invalid');
  const runsSideways = rows.length === 1 || namesAbove;
  const months = runsSideways ? lastRow.map((_, column) => rows.map((row) => row[column] ?? '')) : rows;
  if (months.length === 1) return lastRow.slice(-1);
  const cells = months
    .filter((month) => !isTotalLabel(month[0] ?? ''))
    .map((month) => month[month.length - 1] ?? '');
  const values = isHeading(cells[0] ?? '') ? cells.slice(1) : cells;
  return endsInItsSum(values) ? values.slice(0, -1) : values;
}
