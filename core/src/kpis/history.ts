import { UNSET } from './dimensions';
import { remembered, type Facts } from './facts';
import { monthLength, monthOf, monthsFrom, type Month } from './period';
import type { MonthCount } from './signals';

/** Values by month, then by site. `UNSET` is "no site". */
type Ledger = Map<Month, Map<string, number>>;

function rowOf(ledger: Ledger, month: Month): Map<string, number> {
  let row = ledger.get(month);
  if (!row) ledger.set(month, (row = new Map()));
  return row;
}

const sum = (row: Map<string, number> | undefined) => [...(row?.values() ?? [])].reduce((a, b) => a + b, 0);

const ledgers = remembered((facts: Facts) => {
  const incidents: Ledger = new Map();
  for (const { month, siteId = UNSET } of facts.incidents) {
    const row = rowOf(incidents, month);
    row.set(siteId, (row.get(siteId) ?? 0) + 1);
  }
  const hours: Ledger = new Map();
  for (const entry of facts.hours) {
    if (entry.hours !== undefined) rowOf(hours, entry.month).set(entry.siteId ?? UNSET, entry.hours);
  }
  return { incidents, hours, months: [...incidents.keys()].sort() };
});

/**
 * The organisation's own figure comes first. Without one the sites are added up, but only if every
 * site that had an incident has its hours: otherwise the rates would come out too high.
 */
export function hoursWorked(facts: Facts, month: Month, siteId?: string): number | undefined {
  const { incidents, hours } = ledgers(facts);
  const entered = hours.get(month);
  if (!entered || siteId || entered.has(UNSET)) return entered?.get(siteId ?? UNSET);
  const sites = [...(incidents.get(month)?.keys() ?? [])];
  return sites.every((site) => site === UNSET || entered.has(site)) ? sum(entered) : undefined;
}

export function incidentCount(facts: Facts, month: Month, siteId?: string): number {
  const row = ledgers(facts).incidents.get(month);
  return siteId ? (row?.get(siteId) ?? 0) : sum(row);
}

/** Incidents per month, from the first incident until now. */
export function historyOf(facts: Facts, siteId?: string): MonthCount[] {
  const first = ledgers(facts).months.find((month) => incidentCount(facts, month, siteId) > 0);
  const now = monthOf(facts.today);
  return (first ? monthsFrom(first, now) : []).map((month) => ({
    month,
    count: incidentCount(facts, month, siteId),
    hours: hoursWorked(facts, month, siteId),
    length: monthLength(month),
    running: month === now,
  }));
}
