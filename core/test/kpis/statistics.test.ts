import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { monthLimits, type MonthCount } from '../../src/kpis/signals';
import { comparePeriods, countInterval, expectedCount, usualRange } from '../../src/kpis/statistics';

const history = (counts: number[], more: Partial<MonthCount>[] = []): MonthCount[] =>
  counts.map((count, index) => ({ month: String(index), count, ...more[index] }));
const steady = (months: number, count: number) => Array.from({ length: months }, () => count);

describe('exact statistics', () => {
  it.each([
    [0, 0, 3.689],
    [1, 0.025, 5.572],
    [10, 4.795, 18.39],
    [100, 81.364, 121.627],
  ])("gives Garwood's interval for %i cases", (count, low, high) => {
    expect(countInterval(count).low).toBeCloseTo(low, 3);
    expect(countInterval(count).high).toBeCloseTo(high, 3);
  });

  it('alarms where Poisson does once the baseline is so long that its mean is known', () => {
    const exposure = 1_000_000;
    const alarms = [0.25, 0.5, 1, 2, 4, 10, 20].map(
      (mean) => usualRange({ count: mean * exposure, exposure }, 1, 0.00135).high + 1,
    );
    expect(alarms).toEqual([4, 5, 6, 8, 12, 22, 36]);
  });

  it('widens the limits for a short baseline', () => {
    const [short, long] = [12, 12_000].map((exposure) =>
      usualRange({ count: 20 * exposure, exposure }, 1, 0.00135),
    );
    expect(short?.high).toBeGreaterThan(long?.high ?? Infinity);
    expect(short?.low).toBeLessThanOrEqual(long?.low ?? 0);
  });

  it('compares two periods with the exact binomial test', () => {
    const against3 = (count: number, exposure = 1) =>
      comparePeriods({ count, exposure }, { count: 3, exposure: 1 });
    expect(against3(6)).toBeCloseTo(0.51, 2);
    expect(against3(12)).toBeCloseTo(0.035, 3);
    expect(against3(12, 4)).toBe(1);
  });
});

describe('control limits', () => {
  it('needs twelve earlier months, and something in them', () => {
    expect(monthLimits(history([...steady(11, 8), 40]), 11)).toBeNull();
    expect(monthLimits(history([...steady(12, 0), 40]), 12)).toBeNull();
    expect(monthLimits(history([...steady(12, 8), 40]), 12)).toMatchObject({ expected: 8, signal: 'high' });
  });

  it('looks back no further than 24 months', () => {
    expect(monthLimits(history([...steady(12, 100), ...steady(24, 8), 8]), 36)?.expected).toBe(8);
  });

  it('takes neither a short February nor a first month that began late for a change', () => {
    const february = history(
      [...steady(24, 3000), 2760],
      [...steady(24, 1), 0.92].map((length) => ({ length })),
    );
    expect(monthLimits(february, 24)).toMatchObject({ expected: 3000, signal: null });
    expect(monthLimits(history([100, ...steady(13, 3000)]), 13)).toMatchObject({
      expected: 3000,
      signal: null,
    });
  });

  it('never calls the running month low', () => {
    const months = history([...steady(24, 50), 2]);
    expect(monthLimits(months, 24)?.signal).toBe('low');
    expect(
      monthLimits([...months.slice(0, 24), { month: 'now', count: 2, running: true }], 24)?.signal,
    ).toBeNull();
  });

  it('expects more in a month with more hours', () => {
    const hours = [...steady(24, 10_000), 30_000].map((worked) => ({ hours: worked }));
    expect(monthLimits(history([...steady(24, 8), 24], hours), 24)).toMatchObject({
      expected: 24,
      signal: null,
    });
  });

  const wafers = new URL('../../../../shared/data/control-charts/nist-wafers.csv', import.meta.url);
  it.skipIf(!existsSync(wafers))(
    "finds the centre line of NIST's wafer example (needs ../shared/data)",
    () => {
      const counts = readFileSync(wafers, 'utf8')
        .trim()
        .split('\n')
        .slice(1)
        .map((line) => Number(line.split(',')[1]));
      const count = counts.reduce((sum, value) => sum + value, 0);
      const { high } = usualRange({ count, exposure: counts.length }, 1, 0.00135);
      expect(expectedCount({ count, exposure: counts.length }, 1)).toBe(16);
      // The handbook marks the same single sample as out of control.
      expect(counts.filter((value) => value > high)).toEqual([31]);
    },
  );
});
