import { meansNothing } from '../imports/cells';
import { Refusal } from '../problems';
import { hoursWorked } from '../records/hours';
import { parseOrRefuse } from '../records/values';
import { parseNumber } from '../text/parseNumber';
import { addMonths, type Month } from './period';

/** Null for an empty cell. Nobody counts hours to three decimals, so `26.500` and `26,500` are thousands. */
export function parseHours(text: string): number | null {
  const parsed = parseNumber(text);
  if (parsed.kind === 'empty') return null;
  if (parsed.kind === 'invalid') throw new Refusal('not_a_number', { field: 'hours' });
  return parseOrRefuse(hoursWorked, parsed.kind === 'ambiguous' ? parsed.asThousands : parsed.value, 'hours');
}

/** NaN for what is no number of hours. */
function readHours(text: string): number {
  try {
    return parseHours(text) ?? NaN;
  } catch {
    return NaN;
  }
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

const withoutSum = (cells: string[]) => (endsInItsSum(cells) ? cells.slice(0, -1) : cells);

/** A dozen people also work about 2025 hours a month. It is a year above whole years, or above hours of another size. */
function isYearAbove(text: string, below: readonly string[]): boolean {
  const year = Number(/^\s*((?:19|20)\d\d)(?:\s+\p{L}.*)?\s*$/u.exec(text)?.[1]);
  const isAlike = (cell: string) => {
    const ratio = readHours(cell) / year;
    return ratio > 0.5 && ratio < 2;
  };
  return Boolean(year) && (below.length % 12 === 0 || !below.some(isAlike));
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
  const [first = '', rest] = [cells[0], withoutSum(cells.slice(1))];
  return isHeading(first) || isYearAbove(first, rest) ? rest : withoutSum(cells);
}

export interface PastedMonth {
  month: Month;
  text: string;
  /** Absent where the text is no number of hours. */
  hours?: number;
}

/** Where pasted cells go. An empty cell changes nothing, and nobody has worked in a month to come. */
export function planPaste(first: Month, cells: readonly string[], now: Month) {
  const filled = cells.flatMap((text, index): PastedMonth[] => {
    const hours = readHours(text);
    return text.trim() ? [{ month: addMonths(first, index), text, ...(hours >= 0 && { hours }) }] : [];
  });
  const months = filled.filter(({ month }) => month <= now);
  return { months, inFuture: filled.length - months.length };
}
export type Paste = ReturnType<typeof planPaste>;
