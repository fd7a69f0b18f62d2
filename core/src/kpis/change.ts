import { addDays } from '../time/calendar';
import type { Facts } from './facts';
import type { Filter } from './filter';
import { alternativesTo, historyOf } from './history';
import { monthOf, monthsApart, previousPeriod, wholeMonths, type Period } from './period';
import { sum, type MonthCount } from './signals';
import { comparePeriods } from './statistics';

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
  verdict: 'real' | 'unsure' | 'chance';
}

/** A reader tries several periods each month, so a difference at 5% turns up by chance every year or two. */
const ALPHA = { real: 0.001, unsure: 0.05 };

type Measure = (month: MonthCount) => number;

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

  const [now, before] = [history.slice(first, end), history.slice(first - back, end - back)];
  const byHours = [now, before].every(
    (months) => months.every(({ hours }) => hours !== undefined) && months.some(({ hours }) => hours),
  );
  // Without hours, it must hold whether incidents come by the month or by the day.
  const exposures: Measure[] = byHours ? [({ hours = 0 }) => hours] : [() => 1, (month) => month.length ?? 1];
  const tally = (months: readonly MonthCount[], exposure: Measure) => ({
    count: sum(months, ({ count }) => count),
    exposure: sum(months, exposure),
  });
  const pValue = Math.max(...exposures.map((each) => comparePeriods(tally(now, each), tally(before, each))));
  const isReal = pValue <= ALPHA.real / alternativesTo(facts, filter.siteId);
  const verdict = isReal ? 'real' : pValue < ALPHA.unsure ? 'unsure' : 'chance';
  return { now: compared(now), before: compared(before), byHours, pValue, verdict };
}
