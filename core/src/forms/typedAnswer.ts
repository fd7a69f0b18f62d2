import { problemFromIssue } from '../records/values';
import { problem, type Problem } from '../problems';
import type { Answer } from '../records/kind';
import type { Language } from '../text/define';
import { parseNumber } from '../text/parseNumber';
import { answerSchema } from './answerSchema';
import { isNumeric, type Question } from './definition';

export type Reading =
  | { kind: 'answer'; value: Answer | null }
  /** `1.250`: the user picks one of these numbers, in the unit that was typed. */
  | { kind: 'ambiguous'; numbers: number[] }
  | { kind: 'problem'; problem: Problem };

function checked(question: Question, value: unknown): Reading {
  const parsed = answerSchema(question).safeParse(value);
  if (parsed.success) return { kind: 'answer', value: parsed.data === '' ? null : parsed.data };
  const [issue] = parsed.error.issues;
  return { kind: 'problem', problem: issue ? problemFromIssue(issue) : problem('invalid') };
}

/** Money is typed in euros and stored in cents. */
export function readNumber(question: Question, typed: number): Reading {
  if (question.type !== 'money') return checked(question, typed);
  const cents = Math.round(typed * 100);
  return cents / 100 === typed
    ? checked(question, cents)
    : { kind: 'problem', problem: problem('two_decimals') };
}

/** What typed text means as an answer to this question. */
export function readTyped(question: Question, text: string): Reading {
  if (!isNumeric(question)) return checked(question, text);
  const parsed = parseNumber(text);
  switch (parsed.kind) {
    case 'empty':
      return { kind: 'answer', value: null };
    case 'invalid':
      return { kind: 'problem', problem: problem('not_a_number') };
    case 'ambiguous':
      return { kind: 'ambiguous', numbers: [parsed.asDecimal, parsed.asThousands] };
    case 'number':
      return readNumber(question, parsed.value);
  }
}

/** Without thousands marks, so that the text reads back as the same number. */
export function plainNumber(value: number, language: Language): string {
  const digits = Math.abs(value) < 1e-6 ? value.toFixed(20).replace(/\.?0+$/, '') : String(value);
  return language === 'nl' ? digits.replace('.', ',') : digits;
}

/** An answer as it stands in its field. */
export function asTyped(question: Question, value: Answer | undefined, language: Language): string {
  if (typeof value !== 'number') return String(value ?? '');
  if (question.type !== 'money') return plainNumber(value, language);
  const euros = plainNumber(value / 100, language);
  return value % 100 !== 0 && value % 10 === 0 ? `${euros}0` : euros;
}
