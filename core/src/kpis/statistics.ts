import { hypergeometricTail, incompleteBeta } from './tails';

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

// If two tallies share one rate, then given their total the first is binomial with its share of the
// exposure. The unknown rate drops out, so the noise in a short baseline is allowed for exactly.
const share = (seen: Tally, baseline: Tally) => seen.exposure / (seen.exposure + baseline.exposure);

/** The chance of a count this high or higher if the rate is that of the baseline. */
export function chanceOfAtLeast(seen: Tally, baseline: Tally): number {
  return seen.count === 0 ? 1 : incompleteBeta(share(seen, baseline), seen.count, baseline.count + 1);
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

/** Student's t: the chance of a value this high or higher. */
export function tailOfT(t: number, freedom: number): number {
  const beyond = incompleteBeta(freedom / (freedom + t * t), freedom / 2, 0.5) / 2;
  return t > 0 ? beyond : 1 - beyond;
}

/** The F distribution: the chance of a ratio of two variances this high or higher. */
export const tailOfF = (ratio: number, above: number, below: number) =>
  incompleteBeta(below / (below + above * ratio), below / 2, above / 2);

export interface Share {
  part: number;
  whole: number;
}

/** Fisher's exact test: the chance of a share this large or larger if it is really the usual one. */
export function chanceOfShare(seen: Share, usual: Share): number {
  return hypergeometricTail(seen.part, seen.whole, seen.part + usual.part, seen.whole + usual.whole);
}

/** The smallest count that passes a test which every larger count passes too. It searches outward from a guess. */
export function firstCount(guess: number, passes: (count: number) => boolean): number {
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
