import { phrase, type TextKey } from '../../text/translate';
import type { Condition, Option, Question, QuestionType, Section } from '../../records/question';

// Shorthand that keeps the content files as readable as a table. Their words are found by key:
// `<key>`, `<key>.help` and `section.<key>` in questions.json, and `<key>.<code>` in options.json.

type After<Key, Start extends string> = Key extends `${Start}.${infer Rest}` ? Rest : never;
type CodeOf<List extends string> = After<TextKey<'options'>, List>;
type QuestionKey = TextKey<'questions'>;

export const options = <List extends string>(list: List, ...codes: CodeOf<List>[]): Option[] =>
  codes.map((code) => ({ code, label: phrase('options', `${list}.${code}` as TextKey<'options'>) }));

export const healthOptions: typeof options = (list, ...codes) =>
  options(list, ...codes).map((option) => ({ ...option, sensitivity: 'health' }));

type Details<Key extends string> = Omit<Question, 'key' | 'type' | 'label' | 'need' | 'help' | 'options'> & {
  help?: `${Key}.help` extends QuestionKey ? true : never;
  options?: (CodeOf<Key> | Option)[];
};

export const optional = <Key extends QuestionKey>(
  key: Key,
  type: QuestionType,
  { help, options: choices, ...details }: Details<NoInfer<Key>> = {},
): Question => ({
  key,
  type,
  label: phrase('questions', key),
  ...(help && { help: phrase('questions', `${key}.help` as QuestionKey) }),
  ...(choices && {
    options: choices.flatMap((choice) => (typeof choice === 'string' ? options<Key>(key, choice) : choice)),
  }),
  ...details,
});

export const needed: typeof optional = (...parts) => ({ ...optional(...parts), need: true });

export const section = (
  key: After<QuestionKey, 'section'>,
  questions: Question[],
  when?: Condition,
): Section => ({
  key,
  title: phrase('questions', `section.${key}`),
  questions,
  ...(when && { when }),
});

export const is = (key: string, ...codes: string[]): Condition => ({ key, is: codes });
export const yes = (key: string) => is(key, 'yes');
export const all = (...parts: Condition[]): Condition => ({ all: parts });
export const any = (...parts: Condition[]): Condition => ({ any: parts });

export const FULL = yes('full');
