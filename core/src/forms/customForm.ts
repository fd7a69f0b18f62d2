import { problem, type Problem } from '../problems';
import type { CustomForm } from '../records/form';
import type { Language } from '../text/languages';
import type { TextKey } from '../text/translate';
import { categoryLabels } from '../text/vocabulary';
import { BUILT_IN_PLACES, BUILT_IN_PROFILES, composeSections, INDUSTRY_SETS, placesOf } from './catalogue';
import { needed } from './content/build';
import { CLASSIFY, EVENT, RISK } from './content/core';
import { isBlank, isPickList, labelIn, optionsFrom, optionsOf, testsOf } from './definition';
import type { Condition, Label, Question } from '../records/question';
import { newestFirst } from './library';

export const formLimits = {
  sections: 50,
  questions: 300,
  options: 100,
  label: 200,
  help: 500,
  unit: 20,
  tests: 10,
} as const;

const derived = (key: TextKey<'questions'>): Question => ({
  ...needed(key, 'one'),
  options: optionsOf(needed(key, 'ynu')).slice(0, 2),
});

/** What a custom condition can test beside the form's own questions. None of it depends on the profile. */
export const CONDITION_SUBJECTS: Question[] = [
  { ...needed('category', 'one'), options: optionsFrom(categoryLabels) },
  derived('nearMiss'),
  derived('full'),
  derived('hurt'),
  {
    ...derived('cannotDoOwnWork'),
    sensitivity: 'health',
  },
  derived('personInvolved'),
  derived('equipmentInvolved'),
  derived('environmentAffected'),
  derived('damaged'),
  derived('hasActions'),
  derived('actionsDone'),
  derived('onlyWeakControls'),
  derived('sevesoSite'),
  ...[CLASSIFY, EVENT, RISK]
    .flatMap(({ questions }) => questions)
    .filter(({ key }) => ['severity', 'workRelation', 'potentialSeverity', 'likelihood'].includes(key)),
];

const FIXED_SECTIONS = composeSections(Object.values(INDUSTRY_SETS), []);
const PROFILE_PLACES = placesOf(Object.values(BUILT_IN_PROFILES).flat());

/** A profile's own keys may be reused, with their type, so that a copy keeps feeding the same charts. */
function clashes({ key, type }: Question): boolean {
  const copied = PROFILE_PLACES.get(key)?.[0]?.question;
  if (copied) return copied.type !== type;
  return (
    type === 'controls' ||
    BUILT_IN_PLACES.has(key) ||
    CONDITION_SUBJECTS.some((subject) => subject.key === key)
  );
}

function dependsOnItself(start: string, needs: ReadonlyMap<string, string[]>): boolean {
  const reached = new Set(needs.get(start));
  for (const key of reached) for (const next of needs.get(key) ?? []) reached.add(next);
  return reached.has(start);
}

/** No section or question can have this key. */
export const NAME_FIELD = 'form.name';

/** What keeps a custom form from being published. `field` is the key of the section or question at fault. */
export function publishProblems(
  { name, sections }: Pick<CustomForm, 'name' | 'sections'>,
  published: readonly CustomForm[],
  language: Language = 'en',
): Problem[] {
  const all = sections.flatMap((section) => section.questions.map((question) => ({ question, section })));
  const live = all.filter(({ question, section }) => !question.retired && !section.retired);
  if (all.length > formLimits.questions)
    return [problem('too_many', { field: 'sections', params: { max: formLimits.questions } })];

  const problems: Problem[] = isBlank(name) ? [problem('form_unnamed', { field: NAME_FIELD })] : [];
  const lastPublished = new Map(
    newestFirst(published)
      .reverse()
      .flatMap((form) =>
        form.sections.flatMap(({ questions }) => questions.map((found) => [found.key, found] as const)),
      ),
  );
  const report = (code: Problem['code'], field: string, name: Label, other?: Label) =>
    problems.push(
      problem(code, {
        field,
        params: { name: labelIn(name, language), ...(other && { other: labelIn(other, language) }) },
      }),
    );

  function checkCondition(when: Condition | undefined, field: string, name: Label): void {
    for (const { key, is } of testsOf(when)) {
      const own = all.find(({ question }) => question.key === key);
      const subject = own?.question ?? CONDITION_SUBJECTS.find((found) => found.key === key);
      const offered = subject ? optionsOf(subject).filter(({ retired }) => !retired) : [];
      if (own && !live.includes(own)) report('form_retired_condition', field, name, own.question.label);
      else if (
        !subject ||
        is?.length === 0 ||
        is?.some((code) => !offered.some((option) => option.code === code))
      ) {
        report('form_broken_condition', field, name);
      }
    }
  }

  const sectionKeys = new Set(FIXED_SECTIONS.map(({ key }) => key));
  for (const { key, title, when, retired } of sections) {
    if (sectionKeys.has(key)) report('form_key_taken', key, title);
    sectionKeys.add(key);
    if (retired) continue;
    if (isBlank(title)) problems.push(problem('form_unnamed_section', { field: key }));
    checkCondition(when, key, title);
  }

  const needs = new Map(
    live.map(({ question, section }) => [
      question.key,
      [...testsOf(section.when), ...testsOf(question.when)].map(({ key }) => key),
    ]),
  );
  const seen = new Set<string>();
  for (const place of all) {
    const { question, section } = place;
    const { key, label, options = [] } = question;
    if (seen.has(key) || clashes(question)) report('form_key_taken', key, label);
    seen.add(key);
    const was = lastPublished.get(key) ?? question;
    if (was.type !== question.type || (was.unit ?? '').trim() !== (question.unit ?? '').trim())
      report('form_unit_changed', key, label);
    if (!live.includes(place)) continue;
    if (isBlank(label)) report('form_unnamed_question', key, section.title);
    const offered = optionsOf(question).filter(({ retired }) => !retired);
    const distinct = new Set(options.map(({ code }) => code)).size === options.length;
    if (
      isPickList(question) &&
      (!offered.length || !distinct || offered.some((option) => isBlank(option.label)))
    ) {
      report('form_needs_options', key, label);
    }
    checkCondition(question.when, key, label);
    if (dependsOnItself(key, needs)) report('form_circular', key, label);
  }
  if (!live.length) problems.push(problem('form_empty', { field: 'sections' }));
  return problems;
}
