import betainc from '@stdlib/math-base-special-betainc';
import hypergeometricCdf from '@stdlib/stats-base-dists-hypergeometric-cdf';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { hypergeometricTail, incompleteBeta } from '../../src/kpis/tails';

const options = { seed: 19, numRuns: 3000 };
const upTo = (max: number) => fc.oneof(fc.integer({ min: 0, max: 20 }), fc.integer({ min: 0, max }));
const half = upTo(400_000).map((count) => (count + 1) / 2);
const expectNear = (found: number, known: number) =>
  expect(Math.abs(found - known)).toBeLessThanOrEqual(1e-7 * known + 1e-200);

it("gives stdlib's incomplete beta, near the mean and far out in the tails", () => {
  fc.assert(
    fc.property(half, half, fc.integer({ min: 0, max: 1000 }), (a, b, thousandths) => {
      const mean = a / (a + b);
      const spread = Math.sqrt((mean * (1 - mean)) / (a + b + 1));
      const nearMean = Math.min(1, Math.max(0, mean + (spread * (thousandths - 500)) / 100));
      for (const x of [thousandths / 1000, nearMean]) expectNear(incompleteBeta(x, a, b), betainc(x, a, b));
    }),
    options,
  );
  expect(incompleteBeta(NaN, 1, 1)).toBeNaN();
});

it("gives stdlib's hypergeometric tail", () => {
  fc.assert(
    fc.property(upTo(200), upTo(200), upTo(400), upTo(400), (hits, misses, otherHits, otherMisses) => {
      const [drawn, all] = [hits + misses, hits + misses + otherHits + otherMisses];
      const known = hypergeometricCdf(misses, all, misses + otherMisses, drawn);
      expectNear(hypergeometricTail(hits, drawn, hits + otherHits, all), known);
    }),
    options,
  );
});
