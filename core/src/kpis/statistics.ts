import betainc from '@stdlib/math-base-special-betainc';
import gammaincinv from '@stdlib/math-base-special-gammaincinv';

/** Events counted over an exposure: months, or hours worked. */
export interface Tally {
  count: number;
  exposure: number;
}

/** Both ends are included. */
export interface Range {
  low: number;
  high: number;
}

/** Garwood's exact 95% interval for the mean behind a Poisson count. */
export function countInterval(count: number): Range {
  return { low: count === 0 ? 0 : gammaincinv(0.025, count), high: gammaincinv(0.975, count + 1) };
}

// If two tallies share one rate, then given their total the first is binomial with its share of the
// exposure. The unknown rate drops out, so the noise in a short baseline is allowed for exactly.
const share = (seen: Tally, baseline: Tally) => seen.exposure / (seen.exposure + baseline.exposure);

/** The chance of a count this high or higher if the rate is that of the baseline. */
export function chanceOfAtLeast(seen: Tally, baseline: Tally): number {
  return seen.count === 0 ? 1 : betainc(share(seen, baseline), seen.count, baseline.count + 1);
}

/** The chance of a count this low or lower if the rate is that of the baseline. */
export function chanceOfAtMost(seen: Tally, baseline: Tally): number {
  return chanceOfAtLeast(baseline, seen);
}

/** The two-sided p-value of the exact binomial test that two periods have the same rate. */
export function comparePeriods(one: Tally, other: Tally): number {
  return Math.min(1, 2 * Math.min(chanceOfAtLeast(one, other), chanceOfAtMost(one, other)));
}

export function expectedCount(baseline: Tally, exposure: number): number {
  return (baseline.count / baseline.exposure) * exposure;
}

/** The counts that raise no alarm, when each side may raise a false one with chance `alpha`. */
export function usualRange(baseline: Tally, exposure: number, alpha: number): Range {
  const expected = expectedCount(baseline, exposure);
  const reach = 3 * Math.sqrt(expected);
  const low = firstCount(expected - reach, (count) => chanceOfAtMost({ count, exposure }, baseline) > alpha);
  const alarm = firstCount(
    expected + reach,
    (count) => chanceOfAtLeast({ count, exposure }, baseline) <= alpha,
  );
  return { low, high: alarm - 1 };
}

/** The smallest count that passes a test which every larger count passes too. It searches outward from a guess. */
function firstCount(guess: number, passes: (count: number) => boolean): number {
  let passing = Math.max(0, Math.round(guess));
  let failing = passing - 1;
  for (let step = 1; !passes(passing); step *= 2) [failing, passing] = [passing, passing + step];
  for (let step = 1; failing >= 0 && passes(failing); step *= 2) {
    [failing, passing] = [Math.max(-1, failing - step), failing];
  }
  while (passing - failing > 1) {
    const middle = Math.floor((failing + passing) / 2);
    if (passes(middle)) passing = middle;
    else failing = middle;
  }
  return passing;
}
