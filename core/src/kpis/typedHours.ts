import { Refusal } from '../problems';
import { parseNumber } from '../text/parseNumber';

/** Null for an empty cell. Nobody counts hours to three decimals, so `26.500` and `26,500` are thousands. */
export function parseHours(text: string): number | null {
  const parsed = parseNumber(text);
  if (parsed.kind === 'empty') return null;
  if (parsed.kind === 'invalid') throw new Refusal('invalid', { field: 'hours' });
  return parsed.kind === 'ambiguous' ? parsed.asThousands : parsed.value;
}

/**
 * The cells of what was typed or pasted from a spreadsheet: a column, a row, or several columns of
 * which the last holds the hours. A heading is dropped; an empty cell keeps its place.
 */
export function pastedCells(text: string): string[] {
  const rows = text
    .replace(/[\r\n]+$/, '')
    .split(/\r\n|[\r\n]/)
    .map((line) => line.split('\t'));
  const cells = rows.length === 1 ? rows.flat() : rows.map((row) => row[row.length - 1] ?? '');
  return cells.length > 1 && /\p{L}/u.test(cells[0] ?? '') ? cells.slice(1) : cells;
}
