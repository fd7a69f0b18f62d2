import { optionsOf } from '../forms/definition';
import { categories } from '../records/incident';
import { allOf } from '../search/params';
import { fold } from '../text/fold';
import { groupsOf } from './dimensions';
import type { Facts, IncidentFact } from './facts';
import {
  isNarrowed,
  lacksOwnHours,
  nameKeys,
  narrowingOf,
  readPicks,
  type NameKey,
  type Narrowing,
} from './filter';
import { answerDimension, questionOf } from './questions';

/** One condition of a filter, and how many like it the reader could have chosen. */
interface Condition {
  holds: (incident: IncidentFact) => boolean;
  alternatives: number;
}

function named({ incidents }: Facts, field: NameKey, name: string): Condition {
  const names = new Set(incidents.flatMap((incident) => incident[field] ?? []));
  const wanted = new Set<string | undefined>([...names].filter((other) => fold(other) === fold(name)));
  return { holds: (incident) => wanted.has(incident[field]), alternatives: names.size };
}

function conditionsOf(facts: Facts, filter: Narrowing): Condition[] {
  const { category, nearMiss, answer } = filter;
  const conditions: (Condition | '' | undefined)[] = [
    category && { holds: (incident) => incident.category === category, alternatives: categories.length },
    nearMiss && { holds: (incident) => String(incident.nearMiss) === nearMiss, alternatives: 2 },
    ...nameKeys.map((key) => filter[key] && named(facts, key, filter[key])),
    ...readPicks(answer).map(({ question, code }): Condition => {
      const [asked, answersOf] = [questionOf(facts.library, question), answerDimension(question)];
      return {
        holds: (incident) => groupsOf(incident, answersOf).includes(code),
        alternatives: asked ? optionsOf(asked).length : 1,
      };
    }),
  ];
  return conditions.filter((condition) => !!condition);
}

/** Only the latest is kept, since a server is asked for any number of filters. */
const latest = new WeakMap<Facts, { key: string; part: Facts }>();

/** The incidents that pass the filter, with their actions. An observation has none of these traits. */
export function narrowed(facts: Facts, filter: Narrowing): Facts {
  const whole = facts.partOf?.whole ?? facts;
  if (!isNarrowed(filter)) return whole;
  const key = JSON.stringify(narrowingOf(filter));
  const known = latest.get(whole);
  if (known?.key === key) return known.part;

  const conditions = conditionsOf(whole, filter);
  const incidents = whole.incidents.filter(allOf(conditions.map(({ holds }) => holds)));
  const alternatives = conditions.reduce((all, one) => all * Math.max(1, one.alternatives), 1);
  const part = {
    ...whole,
    incidents,
    actions: incidents.flatMap(({ actions }) => actions),
    observations: [],
    hours: lacksOwnHours(filter) ? [] : whole.hours,
    partOf: { whole, alternatives },
  };
  latest.set(whole, { key, part });
  return part;
}
