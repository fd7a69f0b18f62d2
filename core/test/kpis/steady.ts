import { randomGamma, randomLcg, randomPoisson } from 'd3-random';
import { compareMonths, driedUp, lastingShift, monthJudge, type MonthCount } from '../../src/kpis/signals';

// Made-up organisations whose counts are known to be steady, or known to have risen.

export interface World {
  /** The variance as a multiple of the mean. */
  variance: number;
  seasonal?: boolean;
}

export const WORLDS: Record<string, World> = {
  Poisson: { variance: 1 },
  'Variance 2x': { variance: 2 },
  'Variance 4x': { variance: 4 },
  Seasonal: { variance: 1, seasonal: true },
  'Seasonal, variance 2x': { variance: 2, seasonal: true },
};

const SEASONS = [1, 1, 1, 1, 1.15, 1.15, 1.15, 0.6, 1, 1, 1, 0.75];
const MEANS = [2, 4, 8, 20, 50, 120, 300];
const SITES = [1, 3, 8];
const YEAR = 12;

export interface Plan extends World {
  mean?: number;
  /** The months before the year under test. */
  months?: number;
  sites?: number;
  withHours?: boolean;
  /** Multiplies a month's mean at a site. Month 0 is the first under test. */
  rise?: (month: number, site: number) => number;
}

export function organisations(seed: number) {
  const random = randomLcg(seed);
  const [poisson, gamma] = [randomPoisson.source(random), randomGamma.source(random)];
  const below = (limit: number) => Math.floor(random() * limit);
  const draw = (mean: number, variance: number) =>
    poisson(variance > 1 ? gamma(mean / (variance - 1), variance - 1)() : mean)();

  /** What the plan leaves open is drawn. The last month is a December. */
  return (plan: Plan) => {
    const { mean = MEANS[below(MEANS.length)] ?? 0, months = 12 + below(37), rise = () => 1 } = plan;
    const { sites: siteCount = SITES[below(SITES.length)] ?? 1, withHours = random() < 0.3 } = plan;
    const weights = Array.from({ length: siteCount }, () => 0.2 + random());
    const weight = weights.reduce((sum, each) => sum + each);
    const busy = Array.from({ length: months + YEAR }, () => (withHours ? 0.7 + 0.6 * random() : 1));
    const monthOf = (index: number, count: number, share: number): MonthCount => ({
      month: String(index),
      count,
      hours: withHours ? 20_000 * share * (busy[index] ?? 0) : undefined,
    });
    const sites = weights.map((each, site) =>
      busy.map((factor, index) => {
        const season = plan.seasonal ? (SEASONS[(index + 4 * YEAR - months) % YEAR] ?? 1) : 1;
        const expected = (mean * factor * season * rise(index - months, site) * each) / weight;
        return monthOf(index, draw(expected, plan.variance), each / weight);
      }),
    );
    const whole = busy.map((_, index) =>
      monthOf(
        index,
        sites.reduce((sum, site) => sum + (site[index]?.count ?? 0), 0),
        1,
      ),
    );
    return { whole, sites, start: months };
  };
}

export type Organisation = ReturnType<ReturnType<typeof organisations>>;

const signalOf = (history: MonthCount[], index: number) =>
  monthJudge(history, index)?.signalAt(history[index]?.count ?? 0);

const yearOf = ({ start }: Organisation) => Array.from({ length: YEAR }, (_, month) => start + month);

/** Someone looks on the last evening of each month, and again when it is over, then at three periods. */
export function rulesFired(organisation: Organisation) {
  const { whole, sites } = organisation;
  const inAnyMonth = (fires: (index: number) => unknown) => yearOf(organisation).some(fires);
  const lastEvening = (index: number) =>
    whole.map((month, at) => (at === index ? { ...month, hours: undefined, running: true } : month));
  return {
    month: inAnyMonth(
      (index) => signalOf(whole, index) || (whole[index]?.hours && signalOf(lastEvening(index), index)),
    ),
    shift: inAnyMonth((index) => lastingShift(whole, index)),
    quiet: inAnyMonth((index) => sites.some((site) => driedUp(site, index, sites.length))),
    change: inAnyMonth((index) =>
      [1, 3, 12].some(
        (length) =>
          index + 1 >= 2 * length &&
          compareMonths(whole, index + 1 - length, index + 1, length).verdict === 'real',
      ),
    ),
  };
}

export const getsInsight = (organisation: Organisation) =>
  Object.values(rulesFired(organisation)).some(Boolean);

export const TRIPLED: Plan = {
  variance: 1,
  mean: 8,
  withHours: false,
  rise: (month) => (month === 0 ? 3 : 1),
};
export const catchesMonth = ({ whole, start }: Organisation) => signalOf(whole, start) === 'high';

export const HALF_MORE: Plan = {
  variance: 1,
  withHours: false,
  rise: (month) => (month >= 0 && month < 6 ? 1.5 : 1),
};
/** By the end of the sixth month. */
export const catchesShift = (organisation: Organisation) =>
  yearOf(organisation)
    .slice(0, 6)
    .some((index) => {
      const shift = lastingShift(organisation.whole, index);
      return shift && shift.count > shift.expected;
    });

export const shareOf = (runs: number, happens: () => unknown) =>
  Array.from({ length: runs }, happens).filter(Boolean).length / runs;
