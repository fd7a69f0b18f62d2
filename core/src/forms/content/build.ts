import type { Condition, Label, Option, Question, QuestionType, Section } from '../definition';

/** Shorthand that keeps the content files as readable as a table. */
export const label = (en: string, nl = en): Label => ({ en, nl });

type OptionRow = readonly [code: string, en: string, nl?: string];
export const options = (...rows: OptionRow[]): Option[] =>
  rows.map(([code, en, nl]) => ({ code, label: label(en, nl) }));

export const healthOptions: typeof options = (...rows) =>
  options(...rows).map((option) => ({ ...option, sensitivity: 'health' }));

type Details = Omit<Question, 'key' | 'type' | 'label' | 'need'>;

export const optional = (
  key: string,
  type: QuestionType,
  en: string,
  nl: string,
  details?: Details,
): Question => ({
  key,
  type,
  label: label(en, nl),
  ...details,
});

export const needed: typeof optional = (...parts) => ({ ...optional(...parts), need: true });

export const section = (
  key: string,
  en: string,
  nl: string,
  questions: Question[],
  when?: Condition,
): Section => ({
  key,
  title: label(en, nl),
  questions,
  ...(when && { when }),
});

export const is = (key: string, ...codes: string[]): Condition => ({ key, is: codes });
export const yes = (key: string) => is(key, 'yes');
export const all = (...parts: Condition[]): Condition => ({ all: parts });
export const any = (...parts: Condition[]): Condition => ({ any: parts });

export const FULL = yes('full');
export const NONE: OptionRow = ['none', 'None', 'Geen'];
export const NOT_APPLICABLE: OptionRow = ['not_applicable', 'Not applicable', 'N.v.t.'];
export const NOT_REQUIRED: OptionRow = ['not_required', 'Not required', 'Niet vereist'];
export const YES_PARTLY_NO: OptionRow[] = [
  ['yes', 'Yes', 'Ja'],
  ['partly', 'Partly', 'Deels'],
  ['no', 'No', 'Nee'],
];
