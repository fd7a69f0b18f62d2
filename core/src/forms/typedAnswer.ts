import { problem, type Problem } from '../problems';
import type { Answer } from '../records/base';
import { problemFromIssue } from '../records/values';
import { withDecimalMark } from '../text/format';
import type { Language } from '../text/languages';
import { parseNumber, type ParsedNumber } from '../text/parseNumber';
import type { Day } from '../time/calendar';
import { yearFrom, type DaySpan } from '../time/typed';
import { answerSchema } from './answerSchema';
import { isNumeric } from './definition';
import type { Question } from '../records/question';

export type Reading =
  | { kind: 'answer'; value: Answer | null }
  /** `1.250`: the user picks one of these. `typed` is in the unit that was typed. */
  | { kind: 'ambiguous'; choices: { typed: number; value: Answer | null }[] }
  | { kind: 'problem'; problem: Problem };

function checked(question: Question, value: unknown): Reading {
  const parsed = answerSchema(question).safeParse(value);
  if (parsed.success) return { kind: 'answer', value: parsed.data === '' ? null : parsed.data };
  const [issue] = parsed.error.issues;
  return { kind: 'problem', problem: issue ? problemFromIssue(issue) : problem('invalid') };
}

/** Money is typed in euros and stored in cents. */
function readNumber(question: Question, typed: number): Reading {
  if (question.type !== 'money') return checked(question, typed);
  const cents = Math.round(typed * 100);
  return cents / 100 === typed
    ? checked(question, cents)
    : { kind: 'problem', problem: problem('two_decimals') };
}

function readEither(question: Question, ...numbers: [number, number]): Reading {
  const choices = numbers.flatMap((typed) => {
    const reading = readNumber(question, typed);
    return reading.kind === 'answer' ? { typed, value: reading.value } : [];
  });
  return choices.length ? { kind: 'ambiguous', choices } : readNumber(question, numbers[1]);
}

const MONEY_MARKS = /^(?:€|eur)\s*|(?:[.,]-+)?\s*(?:€|euro?)?$/gi;
const NO_CENTS = /[.,]-/;
const DAY_WORD = /\s*(?:(?:werk|kalender)?dag(?:en)?|days?)$/i;
const LONGEST_NUMBER = 60;

/** Without the unit that the question already states. Any other unit stays, and is refused. */
export function withoutUnit(question: Question, text: string): string {
  if (question.type === 'money') return text.replace(MONEY_MARKS, '');
  if (question.unit && text.endsWith(question.unit)) return text.slice(0, -question.unit.length);
  return /days/i.test(question.key) ? text.replace(DAY_WORD, '') : text;
}

function parseWithUnit(question: Question, text: string): ParsedNumber {
  if (text.length > LONGEST_NUMBER) return { kind: 'invalid' };
  const parsed = parseNumber(withoutUnit(question, text));
  // A unit alone does not clear the answer.
  if (parsed.kind === 'empty' && text) return { kind: 'invalid' };
  // In `1.250,-` the dash stands for the cents, so the point marks the thousands.
  return parsed.kind === 'ambiguous' && NO_CENTS.test(text)
    ? { kind: 'number', value: parsed.asThousands }
    : parsed;
}

/** What typed text means as an answer to this question. */
export function readTyped(question: Question, text: string): Reading {
  if (!isNumeric(question)) return checked(question, text);
  const parsed = parseWithUnit(question, text.trim());
  switch (parsed.kind) {
    case 'empty':
      return { kind: 'answer', value: null };
    case 'invalid':
      return { kind: 'problem', problem: problem('not_a_number') };
    case 'ambiguous':
      return readEither(question, parsed.asDecimal, parsed.asThousands);
    case 'number':
      return readNumber(question, parsed.value);
  }
}

/** Without thousands marks, so that the text reads back as the same number. */
export function plainNumber(value: number, language: Language): string {
  const digits = Math.abs(value) < 1e-6 ? value.toFixed(20).replace(/\.?0+$/, '') : String(value);
  return withDecimalMark(digits, language);
}

/** An answer as it stands in its field. */
export function asTyped(question: Question, value: Answer | undefined, language: Language): string {
  if (typeof value !== 'number') return String(value ?? '');
  if (question.type !== 'money') return plainNumber(value, language);
  const euros = plainNumber(value / 100, language);
  return value % 100 !== 0 && value % 10 === 0 ? `${euros}0` : euros;
}

/** Where the answer to a date question is expected: a deadline lies ahead, all else since the incident. */
export function likelyDays({ key }: Question, incidentDay: Day, today: Day): DaySpan {
  return key === 'effectivenessDue' ? yearFrom(today) : { from: incidentDay, to: today };
}
