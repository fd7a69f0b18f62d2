import { expect, it } from 'vitest';
import {
  catchesMonth,
  catchesShift,
  getsInsight,
  HALF_MORE,
  organisations,
  shareOf,
  TRIPLED,
  WORLDS,
} from './steady';

// A small sample. `npm run bench -- insights` gives the figures.
const SEED = 2;

it('gives at most 5% of steady organisations a false insight in a year, all rules together', () => {
  const make = organisations(SEED);
  const shares = Object.values(WORLDS).map((world) =>
    shareOf(100, () => getsInsight(make({ ...world, sites: 1 }))),
  );
  expect(shares.reduce((sum, share) => sum + share) / shares.length).toBeLessThanOrEqual(0.05);
});

it('catches a month at three times a usual 8 at least 70% of the time', () => {
  const make = organisations(SEED);
  expect(shareOf(400, () => catchesMonth(make({ ...TRIPLED, sites: 1 })))).toBeGreaterThanOrEqual(0.7);
});

it('catches six months at half more than a usual 20 at least 80% of the time', () => {
  const make = organisations(SEED);
  expect(shareOf(200, () => catchesShift(make({ ...HALF_MORE, mean: 20, sites: 1 })))).toBeGreaterThanOrEqual(
    0.8,
  );
});
