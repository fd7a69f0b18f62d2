// Apart from the other statistics, which Home loads and this would make heavier.
import gammaincinv from '@stdlib/math-base-special-gammaincinv';
import type { Range } from './statistics';

/** Garwood's exact 95% interval for the mean behind a Poisson count. */
export function countInterval(count: number): Range {
  return { low: count === 0 ? 0 : gammaincinv(0.025, count), high: gammaincinv(0.975, count + 1) };
}
