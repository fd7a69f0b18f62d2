import { remembered } from './facts';
import { withLazy } from './lazy';
import { chanceOf, patternOf, tallyOf, withoutSpike, type Pattern, type Sample, type Side } from './pattern';
import { chanceOfAtLeast, comparePeriods, expectedCount, firstCount, type Range } from './statistics';

/** One month of a history. A history has no gaps and starts in the month of its first incident. */
export interface MonthCount {
  month: string;
  count: number;
  hours?: number;
  /** The month is not over yet. */
  running?: boolean;
}

type History = readonly MonthCount[];

export interface Limits extends Range {
  expected: number;
  /** The limits follow the hours worked, so a busy month may have more incidents. */
  byHours: boolean;
  signal: Side | null;
}

/** The usual level comes from `least` to `most` months, the spread and the seasons from up to `pattern`. */
export const BASELINE_MONTHS = { least: 12, most: 24, pattern: 48 };
export const QUIET_MONTHS = 3;
export const SHIFT_MONTHS = 6;

/**
 * The level of each test. As a count has to pass several, these were settled by simulation: together
 * they stay within 5% of false alarms a year (bench/insights.ts). A rise gets the larger part, as it is the one that must not be missed.
 */
const ALPHA = {
  month: { high: 0.009, low: 0.0005 },
  shift: { high: 0.004, low: 0.0005 },
  quiet: 0.001,
  change: { real: 0.0005, unsure: 0.05 },
};
/** The one-sided tail beyond three sigma: no limit is narrower than the exact one at this chance. */
const THREE_SIGMA = 0.00135;
/** A large site can fall significantly and still report plenty. Dried up means far below usual. */
const QUIET_SHARE = 0.25;

function samplesOf(history: History, start: number, end: number, byHours: boolean): Sample[] {
  return history
    .slice(start, end)
    .map(({ count, hours = 0 }, at) => ({ index: start + at, count, exposure: byHours ? hours : 1 }));
}

const worked = (samples: Sample[]) => samples.filter(({ exposure }) => exposure > 0);

interface Baseline {
  usual: readonly Sample[];
  /** Worked out on first use: most sites are plainly not quiet. */
  pattern(): Pattern;
  byHours: boolean;
}

/** What the months before `start` show, or null with too few of them. */
function baselineBy(byHours: boolean, history: History, start: number): Baseline | null {
  // Reporting seldom begins on the 1st, so the first month is left out as soon as it can be spared.
  const back = (months: number) => (start > BASELINE_MONTHS.least ? Math.max(1, start - months) : 0);
  const first = back(BASELINE_MONTHS.most);
  const recent = worked(samplesOf(history, first, Math.max(0, start), byHours));
  if (recent.length < BASELINE_MONTHS.least || tallyOf(recent).count === 0) return null;
  const older = worked(samplesOf(history, back(BASELINE_MONTHS.pattern), first, byHours));
  let pattern: Pattern | undefined;
  return { usual: withoutSpike(recent), pattern: () => (pattern ??= patternOf(recent, older)), byHours };
}

/** A change of period leaves the history as it is, and with it all that was worked out from it. */
function perHistory<Args extends (number | boolean | undefined)[], Value>(
  compute: (history: History, ...args: Args) => Value,
) {
  const values = remembered((_history: History) => new Map<string, Value>());
  return (history: History, ...args: Args): Value => {
    const [known, key] = [values(history), args.join()];
    if (!known.has(key)) known.set(key, compute(history, ...args));
    return known.get(key) as Value;
  };
}

const baselineOf = perHistory(
  (history, start: number, hasHours: boolean) =>
    (hasHours && baselineBy(true, history, start)) || baselineBy(false, history, start),
);

/** Sets the months from `start` up to `end` against their baseline, by the hours where both have them. */
function againstBaseline(history: History, start: number, end: number) {
  const hasHours = history.slice(start, end).every(({ hours, running }) => hours !== undefined || running);
  const baseline = baselineOf(history, start, hasHours);
  if (!baseline) return null;
  // The running month's hours are not known yet, so it may be as busy as any before it.
  const busiest = Math.max(...baseline.usual.map(({ exposure }) => exposure));
  const seen = samplesOf(history, start, end, baseline.byHours).map((sample) =>
    history[sample.index]?.running ? { ...sample, exposure: Math.max(sample.exposure, busiest) } : sample,
  );
  const { count, exposure } = tallyOf(seen);
  const expected = expectedCount(tallyOf(baseline.usual), exposure);
  return exposure > 0 ? { ...baseline, seen, count, expected } : null;
}

/**
 * Judges any count for one month, or is null with too little history. `alternatives` is the number of
 * like histories that a reader can leaf through, such as sites: they share one false-alarm budget.
 */
export function monthJudge(history: History, index: number, alternatives = 1) {
  const comparison = againstBaseline(history, index, index + 1);
  if (!comparison) return null;
  const { seen, usual, pattern, expected } = comparison;
  function signalAt(count: number): Side | null {
    const side = count > expected ? 'high' : 'low';
    const months = seen.map((month) => ({ ...month, count }));
    const possible =
      side === 'high'
        ? chanceOfAtLeast(tallyOf(months), tallyOf(usual)) <= THREE_SIGMA / alternatives
        : !history[index]?.running;
    return possible && chanceOf(side, months, usual, pattern()) <= ALPHA.month[side] / alternatives
      ? side
      : null;
  }
  return { ...comparison, signalAt };
}

/** The band takes a search that only the control chart needs. */
export const monthLimits = perHistory((history, index: number, alternatives?: number): Limits | null => {
  const judge = monthJudge(history, index, alternatives);
  if (!judge) return null;
  const { count, expected, byHours, signalAt } = judge;
  const margin = 3 * Math.sqrt(expected);
  return withLazy(
    { expected, byHours, signal: signalAt(count) },
    {
      low: () => firstCount(expected - margin, (other) => signalAt(other) !== 'low'),
      high: () => firstCount(expected + margin, (other) => signalAt(other) === 'high') - 1,
    },
  );
});

/** Whether reporting at one of `sites` sites dried up in the three complete months that end at `index`. */
export function driedUp(history: History, index: number, sites: number) {
  const comparison = againstBaseline(history, index + 1 - QUIET_MONTHS, index + 1);
  if (!comparison) return null;
  const { seen, usual, pattern, count, expected } = comparison;
  const quiet =
    count <= expected * QUIET_SHARE && chanceOf('low', seen, usual, pattern()) <= ALPHA.quiet / sites;
  return quiet ? { count, expected } : null;
}

/** Whether the six complete months that end at `index` lie on another level than those before. */
export const lastingShift = perHistory((history, index: number, alternatives: number = 1) => {
  const comparison = againstBaseline(history, index + 1 - SHIFT_MONTHS, index + 1);
  if (!comparison || history[index]?.running) return null;
  const { seen, usual, pattern, count, expected } = comparison;
  const side = count > expected ? 'high' : 'low';
  const chance = chanceOf(side, seen, usual, pattern());
  return chance <= ALPHA.shift[side] / alternatives ? { count, expected, chance } : null;
});

export type Verdict = 'real' | 'unsure' | 'chance';

/** Sets the months from `start` up to `end` against those that lie `back` months earlier. */
export function compareMonths(history: History, start: number, end: number, back: number, alternatives = 1) {
  const byHours = [0, back].every((shift) => {
    const months = history.slice(start - shift, end - shift);
    return months.every(({ hours }) => hours !== undefined) && months.some(({ hours }) => hours);
  });
  const [now, before] = [
    samplesOf(history, start, end, byHours),
    samplesOf(history, start - back, end - back, byHours),
  ];
  const pValue = comparePeriods(tallyOf(now), tallyOf(before));
  const baseline = baselineOf(history, start, byHours);
  const side = tallyOf(now).count > expectedCount(tallyOf(before), tallyOf(now).exposure) ? 'high' : 'low';
  const chance = baseline ? 2 * chanceOf(side, now, before, baseline.pattern()) : pValue;
  // Before a year has passed, nothing tells a change from a season or a bunch.
  const isReal = baseline && chance <= ALPHA.change.real / alternatives;
  const verdict: Verdict = isReal ? 'real' : chance < ALPHA.change.unsure ? 'unsure' : 'chance';
  return { byHours, pValue, verdict };
}
