import { z } from 'zod';
import { categories, incidentStatuses, severities, type Incident } from '../records/incident';
import { day, id } from '../records/values';
import { isOpenIncident } from '../rules/status';
import { fold } from '../text/fold';
import { addDays, instantIn, type Day } from '../time/calendar';
import { compareText, latestMadeFirst } from './keepSorted';
import { allOf, flagParam, isOneOf, joinList, listParam, splitList, type Test } from './params';

export const MAX_QUERY_LENGTH = 200;

export const incidentFilterSchema = z.object({
  q: z
    .string()
    .max(MAX_QUERY_LENGTH)
    .optional()
    .describe('Words in the title, description or reference, or a number'),
  status: listParam(['open', ...incidentStatuses]).optional(),
  category: listParam(categories).optional(),
  severity: listParam([...severities, 'none']).optional(),
  site: id.optional(),
  from: day.optional().describe("The first day, in the organisation's time zone"),
  to: day.optional().describe("The last day, in the organisation's time zone"),
  nearMiss: flagParam.optional(),
  reporter: id.optional(),
});
export type IncidentFilter = z.infer<typeof incidentFilterSchema>;

const openStatuses = incidentStatuses.filter((status) => isOpenIncident({ status }));

/** The statuses that a `status` filter stands for, with `open` spelled out. */
export function statusesOf(status: string | undefined): string[] {
  return splitList(status).flatMap((name) => (name === 'open' ? openStatuses : name));
}

export function newestFirst(a: Incident, b: Incident): number {
  return compareText(b.occurredAt, a.occurredAt) || latestMadeFirst(a, b);
}

/** A record never changes in place, so its text is folded once, and forgotten with it. */
const foldedTexts = new WeakMap<Incident, string>();

export function searchTextOf(incident: Incident): string {
  let text = foldedTexts.get(incident);
  if (text === undefined) {
    text = fold(`${incident.title} ${incident.description} ${incident.reference ?? ''}`);
    foldedTexts.set(incident, text);
  }
  return text;
}

/** `12` finds incident 12 and any text with 12 in it; `#12` finds the incident, or that very text. */
function hasWord(word: string): Test<Incident> {
  const number = /^#?\d+$/.test(word) ? Number(word.replace('#', '')) : NaN;
  return (incident) => incident.number === number || searchTextOf(incident).includes(word);
}

function wordsOf(query: string | undefined): string[] {
  return fold(query ?? '')
    .replace(/#(?: |$)/g, (hash) => (hash === '#' ? '' : '#'))
    .split(' ')
    .filter(Boolean);
}

export function incidentMatcher(filter: IncidentFilter, timeZone: string): Test<Incident> {
  const startOf = (date: Day) => new Date(instantIn(timeZone, date)).toISOString();
  const { site, reporter, nearMiss } = filter;
  const start = filter.from && startOf(filter.from);
  const end = filter.to && startOf(addDays(filter.to, 1));
  return allOf<Incident>([
    isOneOf(joinList(statusesOf(filter.status)), (incident) => incident.status),
    isOneOf(filter.category, (incident) => incident.category),
    isOneOf(filter.severity, (incident) => incident.severity ?? 'none'),
    site && ((incident) => incident.siteId === site),
    reporter && ((incident) => incident.reporterUid === reporter),
    nearMiss && ((incident) => incident.nearMiss === (nearMiss === 'true')),
    start && ((incident) => incident.occurredAt >= start),
    end && ((incident) => incident.occurredAt < end),
    ...wordsOf(filter.q).map(hasWord),
  ]);
}
