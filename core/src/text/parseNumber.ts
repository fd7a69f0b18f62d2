import { Refusal } from '../problems';

/** What a typed number means. `ambiguous` is `1.250` or `1,250`: a fraction, or a thousand and more. */
export type ParsedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; asDecimal: number; asThousands: number }
  | { kind: 'empty' }
  | { kind: 'invalid' };

const MAX_LENGTH = 40;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

/** Reads a number as people type it in either language: comma or point, with or without thousands. */
export function parseNumber(text: string): ParsedNumber {
  const trimmed = text.trim();
  if (trimmed === '') return { kind: 'empty' };
  if (trimmed.length > MAX_LENGTH) return { kind: 'invalid' };

  const negative = /^[-−–]/.test(trimmed);
  // \s also covers the no-break spaces that spreadsheets put between thousands.
  const digits = trimmed.replace(/^[-−–+]\s*/, '').replace(/\s/g, ' ');
  const asDecimal = readPlain(digits, negative);
  const asThousands = readGrouped(digits, negative);

  if (asDecimal !== undefined && asThousands !== undefined)
    return { kind: 'ambiguous', asDecimal, asThousands };
  const value = asDecimal ?? asThousands;
  return value === undefined ? { kind: 'invalid' } : { kind: 'number', value };
}

/** For a number that never reaches a thousand, so that `51.922` can only be a fraction. Throws a `Refusal`. */
export function parseSmallNumber(text: string, field?: string): number | undefined {
  const parsed = parseNumber(text);
  if (parsed.kind === 'invalid') throw new Refusal('not_a_number', { field });
  if (parsed.kind === 'empty') return undefined;
  return parsed.kind === 'number' ? parsed.value : parsed.asDecimal;
}

function readPlain(digits: string, negative: boolean): number | undefined {
  const [, whole = '', fraction = ''] = PLAIN.exec(digits) ?? [];
  return whole || fraction ? compose(whole, fraction, negative) : undefined;
}

function readGrouped(digits: string, negative: boolean): number | undefined {
  const [, whole, groupMark, decimalMark, fraction = ''] = GROUPED.exec(digits) ?? [];
  if (!whole || groupMark === decimalMark) return undefined;
  return compose(whole.replace(/\D/g, ''), fraction, negative);
}

function compose(whole: string, fraction: string, negative: boolean): number | undefined {
  const size = Number(`${whole || 0}.${fraction || 0}`);
  // Past this a double drops digits, and the number would be stored as another.
  if (size > Number.MAX_SAFE_INTEGER) return undefined;
  return negative && size !== 0 ? -size : size;
}
