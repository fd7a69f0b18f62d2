import { UNSET } from './dimensions';
import { remembered, type Facts, type IncidentFact } from './facts';
import { addMonths, monthOf, monthsFrom, type Month } from './period';
import type { MonthCount } from './signals';

/** Values by month, then by site. `UNSET` is "no site". */
type Ledger = Map<Month, Map<string, number>>;

function rowOf(ledger: Ledger, month: Month): Map<string, number> {
  let row = ledger.get(month);
  if (!row) ledger.set(month, (row = new Map()));
  return row;
}

const sum = (row: Map<string, number> | undefined) => [...(row?.values() ?? [])].reduce((a, b) => a + b, 0);

/** All that it takes to tell a month's hours. */
export type HoursFacts = Pick<Facts, 'hours' | 'sites'> & {
  incidents: readonly Pick<IncidentFact, 'month' | 'siteId'>[];
  partOf?: { whole: HoursFacts };
};

const ledgers = remembered((facts: HoursFacts) => {
  const incidents: Ledger = new Map();
  for (const { month, siteId = UNSET } of facts.incidents) {
    const row = rowOf(incidents, month);
    row.set(siteId, (row.get(siteId) ?? 0) + 1);
  }
  const hours: Ledger = new Map();
  for (const entry of facts.hours) {
    if (entry.hours !== undefined) rowOf(hours, entry.month).set(entry.siteId ?? UNSET, entry.hours);
  }
  const archived = new Set(facts.sites.flatMap((site) => (site.archived ? site.id : [])));
  return { incidents, hours, archived, months: [...incidents.keys()].sort() };
});

/**
 * The sites whose hours a month's total lacks: those that had an incident, and those still in use that
 * had hours the month before. None where the organisation's own figure stands, or nothing is entered.
 */
export function sitesWithoutHours(facts: HoursFacts, month: Month): string[] {
  const { incidents, hours, archived } = ledgers(facts.partOf?.whole ?? facts);
  const entered = hours.get(month);
  if (!entered || entered.has(UNSET)) return [];
  const atWork = [...(hours.get(addMonths(month, -1)) ?? [])].flatMap(([site, worked]) =>
    worked > 0 && !archived.has(site) ? site : [],
  );
  const expected = new Set([...(incidents.get(month)?.keys() ?? []), ...atWork]);
  return [...expected].filter((site) => site !== UNSET && !entered.has(site));
}

/** The organisation's own figure comes first. Without one the sites are added up, unless one is missing. */
export function hoursWorked(facts: HoursFacts, month: Month, siteId?: string): number | undefined {
  const entered = ledgers(facts).hours.get(month);
  if (!entered || siteId || entered.has(UNSET)) return entered?.get(siteId ?? UNSET);
  return sitesWithoutHours(facts, month).length === 0 ? sum(entered) : undefined;
}

/** The number of like histories that a reader can leaf through. They share one false-alarm budget. */
export const alternativesTo = (facts: Facts, siteId?: string) =>
  (siteId ? Math.max(1, facts.sites.length) : 1) * (facts.partOf?.alternatives ?? 1);

export function incidentCount(facts: Facts, month: Month, siteId?: string): number {
  const row = ledgers(facts).incidents.get(month);
  return siteId ? (row?.get(siteId) ?? 0) : sum(row);
}

const histories = remembered((_facts: Facts) => new Map<string | undefined, readonly MonthCount[]>());

/** Incidents per month, from the first incident until now. All statistics rest on it, so own reports have none. */
export function historyOf(facts: Facts, siteId?: string): readonly MonthCount[] {
  if (facts.ownReports || (siteId && facts.ownSites?.includes(siteId) === false)) return [];
  const history = histories(facts).get(siteId) ?? countMonths(facts, siteId);
  if (history.length > 0) histories(facts).set(siteId, history);
  return history;
}

function countMonths(facts: Facts, siteId?: string): MonthCount[] {
  const first = ledgers(facts).months.find((month) => incidentCount(facts, month, siteId) > 0);
  const now = monthOf(facts.today);
  return (first ? monthsFrom(first, now) : []).map((month) => ({
    month,
    count: incidentCount(facts, month, siteId),
    hours: hoursWorked(facts, month, siteId),
    running: month === now,
  }));
}
