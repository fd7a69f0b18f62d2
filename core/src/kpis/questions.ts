import { sensitivityOf } from '../access/sensitivity';
import type { CaseAnswers } from '../forms/caseAnswers';
import { INJURY } from '../forms/content/injury';
import { isPickList } from '../forms/definition';
import type { Question } from '../records/question';
import type { FormLibrary } from '../forms/library';
import type { Dimension } from './dimensions';
import { remembered, type Facts, type IncidentFact } from './facts';
import { readPicks, type Filter, type Narrowing } from './filter';
import { incidentsIn } from './populations';

// A question is named by its key; one about injured people by `injury.` and its key.
const OF_INJURY = 'injury.';
const injuryKey = (id: string) => (id.startsWith(OF_INJURY) ? id.slice(OF_INJURY.length) : undefined);

export const isOfInjury = (id: string) => injuryKey(id) !== undefined;

export function questionOf(library: FormLibrary, id: string): Question | undefined {
  return INJURY.questions.find(({ key }) => key === injuryKey(id)) ?? library.question(id);
}

function codesOf(answers: CaseAnswers, id: string): string[] {
  const key = injuryKey(id);
  return key ? [...new Set(answers.people.flatMap((person) => person.codes(key)))] : answers.codes(id);
}

/** Groups incidents by the answer that counts. The answer to a hidden question counts as none. */
export function answerDimension(id: string): Dimension<IncidentFact> {
  return ({ answers, picks }) => (answers ? codesOf(answers, id) : picks?.get(id));
}

const INJURY_PICK_LISTS = INJURY.questions.filter(isPickList).map(({ key }) => OF_INJURY + key);
const currentPickLists = remembered((library: FormLibrary) => library.pickLists().map(({ key }) => key));

function isPickListIn(library: FormLibrary, id: string): boolean {
  const question = questionOf(library, id);
  return question !== undefined && isPickList(question);
}

/** Every answer that a filter can ask for, in a fraction of the memory that the case takes. */
export function picksOf(answers: CaseAnswers): IncidentFact['picks'] {
  const { library, file, people } = answers;
  const stored = Object.keys({ ...file.incident.standardFields, ...file.incident.industryFields });
  const picks = new Map<string, string[]>();
  for (const id of [
    ...currentPickLists(library),
    ...stored.filter((key) => isPickListIn(library, key)),
    ...(people.length > 0 ? INJURY_PICK_LISTS : []),
  ]) {
    const codes = codesOf(answers, id);
    if (codes.length > 0) picks.set(id, codes);
  }
  return picks.size > 0 ? picks : undefined;
}

/** Whether passing this filter tells of someone's injury. */
export const tellsOfHealth = (library: FormLibrary, { answer }: Narrowing): boolean =>
  readPicks(answer).some(({ question, code }) => {
    const asked = questionOf(library, question);
    const option = asked?.options?.find((one) => one.code === code);
    return (
      isOfInjury(question) ||
      [asked, option].some((declared) => declared?.sensitivity === 'health') ||
      sensitivityOf('incident', `standardFields.${question}`) === 'health'
    );
  });

export interface OfferedQuestion {
  id: string;
  question: Question;
  /** Someone has answered it. */
  used: boolean;
}

/** The pick lists of today's form, those of earlier forms that hold answers, and those about injured people. */
export const offeredQuestions = remembered(({ incidents, library }: Facts): OfferedQuestion[] => {
  const used = new Set<string>();
  for (const { answers } of incidents) {
    for (const key in answers?.file.incident.standardFields) used.add(key);
    for (const key in answers?.file.incident.industryFields) used.add(key);
  }
  const current = currentPickLists(library);
  const anyInjured = incidents.some(({ injuries }) => injuries.length > 0);
  const ofInjuries = anyInjured ? INJURY_PICK_LISTS : [];
  return [...new Set([...current, ...used, ...ofInjuries])].flatMap((id) => {
    const question = questionOf(library, id);
    return question && isPickList(question) ? [{ id, question, used: isOfInjury(id) || used.has(id) }] : [];
  });
});

/** What a breakdown starts on: the kind of danger or work, where the form asks for it. */
export const TELLING = ['hazard', 'injury.mechanism', 'workType', 'zone', 'mode', 'placeType'];

/** One that has an answer among the incidents in view, or none. */
export function firstQuestion(facts: Facts, filter: Filter): string | undefined {
  const incidents = incidentsIn(facts, filter);
  const used = offeredQuestions(facts.partOf?.whole ?? facts)
    .filter((offered) => offered.used)
    .map(({ id }) => id);
  return [...TELLING.filter((id) => used.includes(id)), ...used].find((id) => {
    const answersOf = answerDimension(id);
    return incidents.some((incident) => answersOf(incident)?.length);
  });
}
