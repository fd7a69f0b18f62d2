import { chanceOfAtMost, expectedCount, usualRange, type Range, type Tally } from './statistics';

/** One month of a history. A history has no gaps and starts in the month of its first incident. */
export interface MonthCount {
  month: string;
  count: number;
  hours?: number;
  /** Its days as a share of an average month's. 1 when absent. */
  length?: number;
  /** The month is not over yet. */
  running?: boolean;
}

export interface Limits extends Range {
  expected: number;
  /** The limits follow the hours worked, so a busy month may have more incidents. */
  byHours: boolean;
  signal: 'high' | 'low' | null;
}

export const BASELINE_MONTHS = { least: 12, most: 24 };
export const QUIET_MONTHS = 3;

/** The one-sided tail beyond three sigma. Twelve months of both tails spend 3.2% of the yearly 5%. */
const MONTH_ALPHA = 0.00135;
/** Per month, for all sites together. Twelve months spend another 1.2%. */
const QUIET_ALPHA = 0.001;
/** A large site can fall significantly and still report plenty. Dried up means far below usual. */
const QUIET_SHARE = 0.25;

export const sum = (months: readonly MonthCount[], value: (month: MonthCount) => number) =>
  months.reduce((total, month) => total + value(month), 0);

/** Sets the months from `start` up to `end` against the 12 to 24 months before them. */
function againstBaseline(history: readonly MonthCount[], start: number, end: number) {
  // Reporting seldom begins on the 1st, so the first month is left out as soon as it can be spared.
  const first = start > BASELINE_MONTHS.least ? Math.max(1, start - BASELINE_MONTHS.most) : 0;
  const earlier = history.slice(first, Math.max(0, start));
  if (earlier.length < BASELINE_MONTHS.least) return null;

  const tested = history.slice(start, end);
  const earlierWithHours = earlier.filter((month) => month.hours);
  const byHours =
    earlierWithHours.length >= BASELINE_MONTHS.least &&
    tested.every((month) => month.hours !== undefined || month.running);
  const compared = byHours ? earlierWithHours : earlier;
  // The running month's hours are not known yet, so it may be as busy as any before it.
  const hoursOf = ({ hours = 0, running }: MonthCount) =>
    running ? Math.max(hours, ...compared.map((month) => month.hours ?? 0)) : hours;
  const tally = (months: readonly MonthCount[]): Tally => ({
    count: sum(months, (month) => month.count),
    exposure: byHours ? sum(months, hoursOf) : months.length,
  });
  const [seen, baseline] = [tally(tested), tally(compared)];
  return baseline.count === 0 || seen.exposure === 0 ? null : { seen, baseline, byHours };
}

/**
 * The control limits of one month, or null with too little history. `alternatives` is the number of
 * like histories that a reader can leaf through, such as sites: they share one false-alarm budget.
 */
export function monthLimits(history: readonly MonthCount[], index: number, alternatives = 1): Limits | null {
  const comparison = againstBaseline(history, index, index + 1);
  if (!comparison) return null;
  const { seen, baseline, byHours } = comparison;
  const rangeAt = (exposure: number) => usualRange(baseline, exposure, MONTH_ALPHA / alternatives);
  // At hundreds a month, February's missing days would pass for a change. The band holds whether
  // incidents come by the month or by the day.
  const byMonth = rangeAt(seen.exposure);
  const byDay = byHours ? byMonth : rangeAt(history[index]?.length ?? 1);
  const low = history[index]?.running ? 0 : Math.min(byMonth.low, byDay.low);
  const high = Math.max(byMonth.high, byDay.high);
  return {
    low,
    high,
    expected: expectedCount(baseline, seen.exposure),
    byHours,
    signal: seen.count > high ? 'high' : seen.count < low ? 'low' : null,
  };
}

/** Whether reporting at one of `sites` sites dried up in the three complete months that end at `index`. */
export function driedUp(history: readonly MonthCount[], index: number, sites: number) {
  const comparison = againstBaseline(history, index + 1 - QUIET_MONTHS, index + 1);
  if (!comparison) return null;
  const { seen, baseline } = comparison;
  const expected = expectedCount(baseline, seen.exposure);
  const quiet = seen.count <= expected * QUIET_SHARE && chanceOfAtMost(seen, baseline) <= QUIET_ALPHA / sites;
  return quiet ? { count: seen.count, expected } : null;
}
