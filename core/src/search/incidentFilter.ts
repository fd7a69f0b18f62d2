import { z } from 'zod';
import { categories, incidentStatuses, severities, type Incident } from '../records/incident';
import { day, id } from '../records/values';
import { isOpenIncident } from '../rules/status';
import { addDays, instantIn, type Day } from '../time/calendar';
import { compareCodes } from '../text/order';
import { latestMadeFirst } from './keepSorted';
import { allOf, flagParam, isOneOf, joinList, listParam, splitList, type Test } from './params';
import { keptText, numberAskedFor, queryParam, wordTests } from './words';

export const incidentFilterSchema = z.object({
  q: queryParam.optional().describe('Words in the title, description or reference, or a number'),
  status: listParam(['open', ...incidentStatuses]).optional(),
  category: listParam(categories).optional(),
  severity: listParam([...severities, 'none']).optional(),
  site: id.optional(),
  from: day.optional().describe("The first day, in the organisation's time zone"),
  to: day.optional().describe("The last day, in the organisation's time zone"),
  nearMiss: flagParam.optional(),
  reporter: id.optional(),
  voided: flagParam
    .optional()
    .describe('Without it, voided reports are listed unless a `status` is asked for'),
});
export type IncidentFilter = z.infer<typeof incidentFilterSchema>;

const openStatuses = incidentStatuses.filter((status) => isOpenIncident({ status }));

/** The statuses that a `status` filter stands for, with `open` spelled out. */
export function statusesOf(status: string | undefined): string[] {
  return splitList(status).flatMap((name) => (name === 'open' ? openStatuses : name));
}

type Dated = Pick<Incident, 'id' | 'occurredAt' | 'createdAt'>;

export function newestFirst(a: Dated, b: Dated): number {
  return compareCodes(b.occurredAt, a.occurredAt) || latestMadeFirst(a, b);
}

export const searchTextOf = keptText<Incident>(({ title, description, reference }) => [
  title,
  description,
  reference,
]);

/** Whoever types a number wants that incident, however old it is. */
export function withNumberFirst(
  incidents: readonly Incident[],
  query: string | undefined,
): readonly Incident[] {
  const number = numberAskedFor(query);
  const asked = number !== undefined && incidents.find((incident) => incident.number === number);
  return asked ? [asked, ...incidents.filter((incident) => incident !== asked)] : incidents;
}

/** The words of `q` are also looked for in `moreTexts`: see `answerSearch`. */
export function incidentMatcher(
  filter: IncidentFilter,
  timeZone: string,
  moreTexts: readonly ((incident: Incident) => string)[] = [],
): Test<Incident> {
  const startOf = (date: Day) => new Date(instantIn(timeZone, date)).toISOString();
  const { site, reporter, nearMiss } = filter;
  const voided = filter.voided ?? (filter.status && 'false');
  const start = filter.from && startOf(filter.from);
  const end = filter.to && startOf(addDays(filter.to, 1));
  return allOf<Incident>([
    isOneOf(joinList(statusesOf(filter.status)), (incident) => incident.status),
    isOneOf(filter.category, (incident) => incident.category),
    isOneOf(filter.severity, (incident) => incident.severity ?? 'none'),
    site && ((incident) => incident.siteId === site),
    reporter && ((incident) => incident.reporterUid === reporter),
    nearMiss && ((incident) => incident.nearMiss === (nearMiss === 'true')),
    voided && ((incident) => (incident.voidReason !== undefined) === (voided === 'true')),
    start && ((incident) => incident.occurredAt >= start),
    end && ((incident) => incident.occurredAt < end),
    ...wordTests<Incident>(filter.q, ({ number }) => number, [searchTextOf, ...moreTexts]),
  ]);
}
