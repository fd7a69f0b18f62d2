import { shorten } from '../text/excerpt';
import type { Problem } from '../problems';
import { fold } from '../text/fold';

/** A number only where a workbook holds one. A date cell comes as ISO text without a zone. */
export type Cell = string | number;

export interface SourceRow {
  number: number;
  /** Only where several worksheets are read. */
  sheet?: string;
  cells: readonly Cell[];
}

/** Why a cell cannot be read. It gets its wording only if it is listed, since a file can have a million. */
export class Fault {
  constructor(
    readonly code: Problem['code'],
    readonly params?: Problem['params'],
  ) {}
}

const QUOTED_LENGTH = 60;
const LISTED_NAMES = 30;
const NEEDS_TIDYING = /[^\n -~]/;
const NO_VALUE = new Set(['', 'na', 'nvt', 'nan', 'null', 'nb', 'onbekend', 'unknown', 'nietvantoepassing']);

export function textOf(cell: Cell): string {
  // A spreadsheet shows 15 digits; what lies beyond is the noise of binary fractions.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (!NEEDS_TIDYING.test(cell)) return cell.trim();
  return cell
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .replaceAll('\u0000', '')
    .trim();
}

/** Blind to punctuation and spaces too, so that `Near-miss`, `near miss` and `NearMiss` are one word. */
export const squash = (text: string) => fold(text).replace(/[\s!-/:-@[-`{-~°€–—]/g, '');

/** In a value these signs do count: `<3` is not `>3`. */
export const wordKey = (text: string) => squash(text) + text.replace(/[^<>+]/g, '');

export const withoutBrackets = (text: string) => text.replace(/\([^()]*\)|\[[^[\]]*\]/g, '');

/** A dash, a question mark, `n/a` and the like. */
export const meansNothing = (text: string) => NO_VALUE.has(wordKey(text));

export function quoted(cell: Cell): string {
  const text = textOf(cell);
  return text.length > QUOTED_LENGTH ? shorten(text, QUOTED_LENGTH) : text;
}

export const listed = (names: readonly string[]) =>
  [...names.slice(0, LISTED_NAMES).map(quoted), ...(names.length > LISTED_NAMES ? ['…'] : [])].join(', ');
