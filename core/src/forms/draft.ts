import type { CustomForm } from '../records/form';
import { loadLanguage } from '../text/translate';
import { BUILT_IN_PLACES, BUILT_IN_PROFILES, type BuiltInProfile } from './catalogue';
import {
  labelLanguages,
  type Condition,
  type Label,
  type Option,
  type Question,
  type Section,
  type Test,
} from '../records/question';
import { perLabelLanguage, testsOf } from './definition';
import { startingName } from './formName';

/** A custom form that is being edited. Every function here returns a new draft. */
export type FormDraft = Pick<CustomForm, 'name' | 'sections'>;

export const blankLabel = () => perLabelLanguage(() => '');

const stored = (label: Label) => perLabelLanguage((language) => label[language]);
const withStoredWords = <Item extends Option | Question>(item: Item): Item => ({
  ...item,
  label: stored(item.label),
  ...(item.help && { help: stored(item.help) }),
  ...('options' in item && { options: item.options?.map(withStoredWords) }),
});

/** Keys and codes are never shown, and stay the same when their wording changes. */
export const freshKey = (prefix: string, uuid: string) =>
  `${prefix}_${uuid.replaceAll('-', '').slice(0, 12)}`;

export const emptyDraft = (): FormDraft => ({ name: startingName(), sections: [] });

/** A copy holds its words in two languages, and the web app may have loaded only one. */
export const prepareCopy = () => Promise.all(labelLanguages.map(loadLanguage));

/** After `prepareCopy`. A copy keeps the keys, so that earlier answers, charts and derived answers carry over. */
export function copyOfProfile(profile: BuiltInProfile): FormDraft {
  return {
    name: startingName(profile),
    sections: BUILT_IN_PROFILES[profile].map((section) => ({
      ...section,
      title: stored(section.title),
      questions: section.questions.map(withStoredWords),
    })),
  };
}

export function moved<Item>(items: readonly Item[], index: number, offset: -1 | 1): Item[] {
  const result = [...items];
  result.splice(Math.max(0, index + offset), 0, ...result.splice(index, 1));
  return result;
}

/** `undefined` takes the section out. */
export function withSection(draft: FormDraft, key: string, section: Section | undefined): FormDraft {
  return {
    ...draft,
    sections: draft.sections.flatMap((found) => (found.key === key ? (section ?? []) : found)),
  };
}

/** `undefined` takes the question out. */
export function withQuestion(draft: FormDraft, key: string, question: Question | undefined): FormDraft {
  const sections = draft.sections.map((section) =>
    section.questions.some((found) => found.key === key)
      ? {
          ...section,
          questions: section.questions.flatMap((found) => (found.key === key ? (question ?? []) : found)),
        }
      : section,
  );
  return { ...draft, sections };
}

/** Past the end of its section, a question moves into the next one. */
export function moveQuestion(draft: FormDraft, key: string, offset: -1 | 1): FormDraft {
  const at = draft.sections.findIndex(({ questions }) => questions.some((found) => found.key === key));
  const section = draft.sections[at];
  const question = section?.questions.find((found) => found.key === key);
  if (!section || !question) return draft;
  const index = section.questions.indexOf(question);
  if (section.questions[index + offset]) {
    return withSection(draft, section.key, {
      ...section,
      questions: moved(section.questions, index, offset),
    });
  }
  const neighbour = draft.sections[at + offset];
  if (!neighbour) return draft;
  const questions = offset < 0 ? [...neighbour.questions, question] : [question, ...neighbour.questions];
  return withSection(withQuestion(draft, key, undefined), neighbour.key, { ...neighbour, questions });
}

/**
 * The sections, questions and options (`<question>.<code>`) that answers may already refer to. These can be
 * retired but not removed, and a question keeps its type.
 */
export function keysInUse(published: readonly CustomForm[]): Set<string> {
  const sections = published.flatMap((form) => form.sections);
  const questions = [
    ...sections.flatMap((section) => section.questions),
    ...[...BUILT_IN_PLACES.values()].flatMap((places) => places.map(({ question }) => question)),
  ];
  return new Set([
    ...sections.map(({ key }) => `section:${key}`),
    ...questions.flatMap(({ key, options = [] }) => [key, ...options.map(({ code }) => `${key}.${code}`)]),
  ]);
}

export type Match = 'all' | 'any';

/** The editor shows a condition as a list of tests, of which all or any must hold. */
export function conditionParts(when: Condition | undefined): { match: Match; tests: Test[] } {
  return { match: when && 'any' in when ? 'any' : 'all', tests: testsOf(when) };
}

export function conditionFrom(match: Match, tests: Test[]): Condition | undefined {
  if (tests.length < 2) return tests[0];
  return match === 'all' ? { all: tests } : { any: tests };
}
