import { optionsOf } from '../forms/definition';
import { countBy, incidentDimensions } from '../kpis/dimensions';
import type { Facts } from '../kpis/facts';
import {
  MAX_PICKS,
  nameKeys,
  readPicks,
  writePicks,
  type Filter,
  type NameKey,
  type Narrowing,
} from '../kpis/filter';
import { answerDimension, offeredQuestions, TELLING } from '../kpis/questions';
import { largestFirst } from '../kpis/ranking';
import { categories } from '../records/incident';
import type { Wording } from './wording';

export interface Choice {
  label: string;
  chosen: boolean;
  /** What a tap changes in the filter. */
  change: Narrowing;
}

export interface ChoiceGroup {
  key: string;
  title: string;
  /** Shown at once. The others wait for a tap or a search. */
  leads: boolean;
  /** Every label that it could offer. Unlike `choices`, this needs no pass over the incidents. */
  labels: readonly string[];
  choices: () => Choice[];
}

const LEADING_QUESTIONS = 3;

/** What the charts can be narrowed by. Only answers and names that some incident has are offered. */
export function choiceGroups(facts: Facts, filter: Filter, words: Wording): ChoiceGroup[] {
  const { t } = words;
  function fixed(
    key: keyof Narrowing,
    title: string,
    values: readonly string[],
    labelOf: (value: string) => string,
  ) {
    const choices = values.map((value): Choice => {
      const chosen = filter[key] === value;
      return { label: labelOf(value), chosen, change: { [key]: chosen ? undefined : value } };
    });
    return { key, title, leads: true, labels: choices.map(({ label }) => label), choices: () => choices };
  }
  const named = (key: NameKey) =>
    fixed(
      key,
      t(key),
      largestFirst(countBy(facts.incidents, incidentDimensions[key])).map((group) => group.key),
      (name) => name,
    );

  const picks = readPicks(filter.answer);
  const place = (id: string) => (TELLING.includes(id) ? TELLING.indexOf(id) : TELLING.length);
  const questions = offeredQuestions(facts)
    .filter(({ used }) => used)
    .sort((a, b) => place(a.id) - place(b.id))
    .map(({ id, question }, index): ChoiceGroup => {
      const labelOf = (is: string) => words.group({ by: 'answer', question: id, is });
      const others = picks.filter((pick) => pick.question !== id).slice(1 - MAX_PICKS);
      return {
        key: `answer ${id}`,
        title: words.question(id),
        leads:
          (index < LEADING_QUESTIONS && TELLING.includes(id)) || picks.some((pick) => pick.question === id),
        labels: optionsOf(question).map(({ code }) => labelOf(code)),
        choices: () =>
          largestFirst(countBy(facts.incidents, answerDimension(id))).map(({ key: code }) => {
            const chosen = picks.some((pick) => pick.question === id && pick.code === code);
            const answer = writePicks(chosen ? others : [...others, { question: id, code }]);
            return { label: labelOf(code), chosen, change: { answer } };
          }),
      };
    });

  return [
    fixed('category', t('category'), categories, (is) => words.group({ by: 'category', is })),
    fixed('nearMiss', t('nearMisses'), ['true', 'false'], (value) =>
      t(value === 'true' ? 'onlyNearMisses' : 'noNearMisses'),
    ),
    ...questions.filter(({ leads }) => leads),
    ...nameKeys.map(named),
    ...questions.filter(({ leads }) => !leads),
  ].filter(({ labels }) => labels.length > 0);
}
