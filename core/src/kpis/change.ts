import { addDays } from '../time/calendar';
import type { Facts } from './facts';
import type { Filter } from './filter';
import { alternativesTo, historyOf } from './history';
import { sum } from './pattern';
import { monthOf, monthsApart, previousPeriod, wholeMonths, type Period } from './period';
import { compareMonths, type MonthCount, type Verdict } from './signals';

export interface Compared extends Period {
  incidents: number;
}

/** The complete months of a period against the like months of the period before. */
export interface Change {
  now: Compared;
  before: Compared;
  /** The test allows for the hours worked. */
  byHours: boolean;
  /** Of the exact binomial test that incidents came equally often. */
  pValue: number;
  /** Also allows for the spread and the seasons of the history. */
  verdict: Verdict;
}

const compared = (months: readonly MonthCount[]): Compared => ({
  ...wholeMonths(months[0]?.month ?? '', months[months.length - 1]?.month),
  incidents: sum(months, ({ count }) => count),
});

/** Null without a complete month, and when reporting began later: then a rise is only the app's arrival. */
export function changeIn(facts: Facts, filter: Filter): Change | null {
  const history = historyOf(facts, filter.siteId);
  const next = monthOf(addDays(filter.to, 1));
  const covered = ({ month, running }: MonthCount) =>
    !running && `${month}-01` >= filter.from && month < next;
  const length = history.filter(covered).length;
  const start = history.findIndex(covered);
  const earlier = previousPeriod(filter, facts.today);
  const back = Math.max(length, monthsApart(monthOf(earlier.from), monthOf(filter.from)));
  // Reporting seldom begins on the 1st, so the first month and its counterpart are left out.
  const [first, end] = [start === back ? start + 1 : start, start + length];
  if (start < back || first >= end) return null;

  return {
    now: compared(history.slice(first, end)),
    before: compared(history.slice(first - back, end - back)),
    ...compareMonths(history, first, end, back, alternativesTo(facts, filter.siteId)),
  };
}
