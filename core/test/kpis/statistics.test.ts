import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { monthLimits, type MonthCount } from '../../src/kpis/signals';
import { countInterval } from '../../src/kpis/countInterval';
import { chanceOfShare, comparePeriods, tailOfT } from '../../src/kpis/statistics';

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
    const hours = [...steady(24, 1_000_000), 1].map((worked) => ({ hours: worked }));
    const alarms = [0.25, 0.5, 1, 2, 4, 10, 20].map(
      (mean) => (monthLimits(history([...steady(24, mean * 1_000_000), 0], hours), 24)?.high ?? 0) + 1,
    );
    expect(alarms).toEqual([4, 5, 6, 8, 12, 22, 36]);
  });

  it("agrees with the table of Student's t, and with Fisher's tea taster", () => {
    expect(tailOfT(2.228, 10)).toBeCloseTo(0.025, 4);
    expect(tailOfT(-1.812, 10)).toBeCloseTo(0.95, 3);
    expect(chanceOfShare({ part: 3, whole: 4 }, { part: 1, whole: 4 })).toBeCloseTo(17 / 70, 6);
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

  it('widens with the spread of the history', () => {
    const bunched = steady(12, 0).flatMap(() => [3, 13]);
    expect(monthLimits(history([...steady(24, 8), 22]), 24)?.signal).toBe('high');
    expect(monthLimits(history([...bunched, 22]), 24)).toMatchObject({ signal: null });
  });

  it('takes a quiet month for a season only where earlier years had it too', () => {
    const year = [...steady(7, 300), 180, ...steady(4, 300)];
    const signalIn = (month: number) =>
      monthLimits(history([...year, ...year, ...year, ...year.slice(0, month), 180]), 36 + month)?.signal;
    expect([signalIn(7), signalIn(2)]).toEqual([null, 'low']);
  });

  it('does not let one bad month hide the next', () => {
    const months = [...steady(18, 8), 40, ...steady(5, 8), 22];
    expect(monthLimits(history(months), 24)).toMatchObject({ expected: 8, signal: 'high' });
  });

  it('does not take a first month that began late for a change', () => {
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
      const twice = history([...counts, ...counts]);
      // Each wafer against the other 24. The handbook's centre line is 16.
      const centres = counts.map((_, index) => monthLimits(twice, counts.length + index)?.expected ?? 0);
      expect(centres.reduce((sum, centre) => sum + centre) / centres.length).toBeCloseTo(16, 1);
    },
  );
});
