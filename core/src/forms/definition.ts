import type { Answer } from '../kinds/kind';
import { spellingsOf, type Language, type Phrase } from '../text/languages';
import { yesNoUnknownLabels } from '../text/vocabulary';

/** The languages in which a custom form stores its own words. */
export const labelLanguages = ['en', 'nl'] as const;
export type LabelLanguage = (typeof labelLanguages)[number];

/** A custom form's own words, or a built-in phrase, which reads the same way. */
export type Label = Record<LabelLanguage, string> & Partial<Phrase>;

/** A value for each language of a stored label. */
export const perLabelLanguage = <Value>(value: (language: LabelLanguage) => Value) =>
  Object.fromEntries(labelLanguages.map((language) => [language, value(language)])) as Record<
    LabelLanguage,
    Value
  >;

export const QUESTION_TYPES = [
  'ynu',
  'one',
  'many',
  'text',
  'long',
  'number',
  'int',
  'money',
  'date',
  'datetime',
  'member',
  /** A member's uid, or a name typed in. */
  'person',
  /** Ids of other incidents. */
  'incidents',
  /** Answered on each of the incident's actions. */
  'controls',
] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

/** `key` names a question or a fact (see facts.ts). Without `is`, any answer will do. */
export type Test = { key: string; is?: string[] };
export type Condition = Test | { all: Condition[] } | { any: Condition[] };

/** Every answer is confidential. One that tells of someone's injury says so, on its question or on its option. */
type Sensitive = { sensitivity?: 'health' };

export type Option = Sensitive & { code: string; label: Label; help?: Label; retired?: boolean };

export type Question = Sensitive & {
  key: string;
  type: QuestionType;
  label: Label;
  help?: Label;
  /** The help concerns only answers of this size or more. */
  helpFrom?: number;
  options?: Option[];
  /** Counts for completeness while it is shown. */
  need?: boolean;
  when?: Condition;
  unit?: string;
  min?: number;
  max?: number;
  format?: 'cas' | 'un';
  retired?: boolean;
};

export type Section = {
  key: string;
  title: Label;
  questions: Question[];
  when?: Condition;
  retired?: boolean;
};

export const optionsFrom = (labels: Record<string, Label>): Option[] =>
  Object.entries(labels).map(([code, label]) => ({ code, label }));

const YES_NO_UNKNOWN = optionsFrom(yesNoUnknownLabels);

export const isPickList = ({ type }: Question) => type === 'ynu' || type === 'one' || type === 'many';
export const isNumeric = ({ type }: Question) => type === 'number' || type === 'int' || type === 'money';

export const optionsOf = (question: Question): Option[] =>
  question.type === 'ynu' ? YES_NO_UNKNOWN : (question.options ?? []);

/** A custom form need not be translated: another language stands in. */
export const labelIn = (label: Label, language: Language): string =>
  label[language] || label.en || (spellingsOf(label)[0] ?? '');

export const isBlank = (label: Label) => spellingsOf(label).every((words) => !words.trim());

export function optionName(options: readonly Option[], code: string | undefined, language: Language) {
  const option = options.find((found) => found.code === code);
  return option && labelIn(option.label, language);
}

export const helpFor = ({ help, helpFrom }: Question, value: Answer | undefined) =>
  helpFrom === undefined || (typeof value === 'number' && value >= helpFrom) ? help : undefined;

export const isAnswered = (value: Answer | undefined): value is Answer =>
  value !== undefined && value !== '' && !(Array.isArray(value) && value.length === 0);

export function testsOf(condition: Condition | undefined): Test[] {
  if (!condition) return [];
  if ('key' in condition) return [condition];
  return ('all' in condition ? condition.all : condition.any).flatMap(testsOf);
}

export function holds(
  condition: Condition | undefined,
  valueOf: (key: string) => Answer | undefined,
): boolean {
  if (!condition) return true;
  if ('all' in condition) return condition.all.every((part) => holds(part, valueOf));
  if ('any' in condition) return condition.any.some((part) => holds(part, valueOf));
  const value = valueOf(condition.key);
  if (!isAnswered(value)) return false;
  const { is } = condition;
  if (!is) return true;
  return Array.isArray(value) ? value.some((code) => is.includes(code)) : is.includes(String(value));
}
