import { isNumeric } from '../forms/definition';
import type { Question } from '../records/question';
import { withoutUnit } from '../forms/typedAnswer';
import { parseNumber, type ParsedNumber } from '../text/parseNumber';
import { textOf, type Cell } from './cells';
import type { DecimalMark } from './protocol';

const LONGEST = 60;
const EXPONENT = /^[-+]?\d+(?:[.,]\d+)?e[-+]?\d{1,3}$/i;

export function parseNumberCell(question: Question, cell: Cell): ParsedNumber {
  if (typeof cell === 'number') return { kind: 'number', value: Number(textOf(cell)) };
  if (!isNumeric(question) || cell.length > LONGEST) return { kind: 'invalid' };
  const text = withoutUnit(question, textOf(cell).normalize('NFKC'));
  return EXPONENT.test(text) ? { kind: 'number', value: Number(text.replace(',', '.')) } : parseNumber(text);
}

/** The last point or comma in a number. */
export const lastMark = (text: string) => /[.,](?=\d+\D*$)/.exec(text)?.[0] as DecimalMark | undefined;

/** Which decimal mark a number that can be read in only one way shows its writer to use. */
export function decimalMarkShown(text: string, value: number): DecimalMark | undefined {
  const mark = lastMark(text);
  const groupsThousands = Number.isInteger(value) && Math.abs(value) >= 1000 && /[.,]\d{3}\D*$/.test(text);
  return mark && groupsThousands ? (mark === ',' ? '.' : ',') : mark;
}
