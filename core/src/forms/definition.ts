import type { Answer } from '../records/base';
import {
  labelLanguages,
  type LabelLanguage,
  type Option,
  type Label,
  type Question,
  type Condition,
  type Test,
} from '../records/question';
import { spellingsOf, type Language } from '../text/languages';
import { yesNoUnknownLabels } from '../text/vocabulary';

/** A value for each language of a stored label. */
export const perLabelLanguage = <Value>(value: (language: LabelLanguage) => Value) =>
  Object.fromEntries(labelLanguages.map((language) => [language, value(language)])) as Record<
    LabelLanguage,
    Value
  >;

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
