import { z } from 'zod';
import type { Answer } from '../records/base';
import type { Records } from '../records/entities';
import type { FormSettings } from '../records/organisation';
import { fold } from '../text/fold';
import { compareText } from '../text/order';

// Companies and projects are typed freely. A merge rewrites no record: every answer is read through it, so it
// also holds for closed incidents and for what is still on its way, and can be undone.

export const nameLists = ['companies', 'projects'] as const;
export type NameList = (typeof nameLists)[number];

const LIST_OF_QUESTION = new Map<string, NameList>([
  ['companyInvolved', 'companies'],
  ['employer', 'companies'],
  ['client', 'companies'],
  ['project', 'projects'],
]);

export const nameListOf = (key: string) => LIST_OF_QUESTION.get(key);

export interface Merge {
  list: NameList;
  from: string;
  into: string;
}

/** A merge is one item of a list, so that those of two admins both survive. */
export const mergeEntry = z
  .string()
  .max(2000)
  .regex(new RegExp(`^(${nameLists.join('|')})(\\|[^|]+){2}$`));

const BAR = '¦';

export const entryOf = ({ list, from, into }: Merge): string =>
  [list, from, into].map((part) => part.replaceAll('|', BAR)).join('|');

export function mergeIn(entry: string): Merge {
  const [list, from = '', into = ''] = entry.split('|').map((part) => part.replaceAll(BAR, '|'));
  return { list: list as NameList, from, into };
}

const keyOf = (list: NameList, name: string) => `${list} ${fold(name)}`;

/** Merges apply in order, so that a chain ends in its last name and two opposite ones make no circle. */
function spellingsOf(entries: readonly string[]): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const { list, from, into } of entries.map(mergeIn)) {
    const isRespelt = fold(from) === fold(into);
    const kept = isRespelt ? into : (spellings.get(keyOf(list, into)) ?? into);
    const dropped = spellings.get(keyOf(list, from));
    for (const [key, name] of spellings)
      if (name === dropped && key.startsWith(list)) spellings.set(key, kept);
    spellings.set(keyOf(list, from), kept).set(keyOf(list, kept), kept);
  }
  return spellings;
}

const known = new WeakMap<readonly string[], Map<string, string>>();

type Settings = Pick<FormSettings, 'mergedNames'>;

/** The answer to a question, in the spelling that the admin kept. */
export function asMerged<A extends Answer | undefined>(
  { mergedNames }: Settings,
  key: string,
  answer: A,
): A | string {
  const list = mergedNames?.length && typeof answer === 'string' && nameListOf(key);
  if (!list) return answer;
  if (!known.has(mergedNames)) known.set(mergedNames, spellingsOf(mergedNames));
  return known.get(mergedNames)?.get(keyOf(list, answer)) ?? answer;
}

export interface NameInUse {
  name: string;
  /** How many incidents name it. */
  count: number;
}

/** Most used first. Spellings that differ only in case or accents are one name, written as most write it. */
export function namesInUse(records: Pick<Records, 'list'>, settings: Settings, list: NameList): NameInUse[] {
  const keys = [...LIST_OF_QUESTION.keys()].filter((key) => nameListOf(key) === list);
  const groups = new Map<string, { spellings: Map<string, number>; incidents: Set<string> }>();
  function note(answers: object | undefined, incidentId?: string) {
    for (const key of keys) {
      const typed = (answers as Record<string, unknown> | undefined)?.[key];
      if (typeof typed !== 'string' || !typed) continue;
      const name = asMerged(settings, key, typed);
      const group = groups.get(fold(name)) ?? { spellings: new Map(), incidents: new Set() };
      groups.set(fold(name), group);
      group.spellings.set(name, (group.spellings.get(name) ?? 0) + 1);
      if (incidentId) group.incidents.add(incidentId);
    }
  }
  for (const site of records.list('site')) note(site);
  for (const { id, voidReason, siteNames, industryFields, standardFields } of records.list('incident'))
    if (!voidReason) note({ ...siteNames, ...industryFields, ...standardFields }, id);
  for (const injury of records.list('injury')) note(injury, injury.incidentId);
  return [...groups.values()]
    .map(({ spellings, incidents }) => {
      const [name] = [...spellings].reduce((most, one) => (one[1] > most[1] ? one : most));
      return { name, count: incidents.size };
    })
    .sort((a, b) => b.count - a.count || compareText(a.name, b.name));
}

const MOST_OFFERED = 4;

/** The earlier names that hold what is typed so far. */
export function namesLike(names: readonly NameInUse[], typed: string): string[] {
  const wanted = fold(typed);
  return names
    .map(({ name }) => name)
    .filter((name) => name !== typed.trim() && fold(name).includes(wanted))
    .slice(0, MOST_OFFERED);
}
