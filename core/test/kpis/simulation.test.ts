import { randomLcg, randomPoisson } from 'd3-random';
import { expect, it } from 'vitest';
import { changeIn } from '../../src/kpis/change';
import type { Facts, IncidentFact } from '../../src/kpis/facts';
import { historyOf } from '../../src/kpis/history';
import { findInsights } from '../../src/kpis/insights';
import { addMonths, monthLength, monthsFrom, wholeMonths } from '../../src/kpis/period';
import { monthLimits } from '../../src/kpis/signals';
import type { Hours } from '../../src/records/hours';
import type { Site } from '../../src/records/site';
import { libraryIn } from './support';

const ORGANISATIONS = 2000;
/** The rules were settled on seeds 1 and 2. */
const SEED = Number(process.env.SIMULATION_SEED ?? 80_001);
const TESTED = monthsFrom('2026-01', '2026-12');
const MEANS = [0.25, 0.5, 1, 2, 4, 8, 20, 50, 120, 300];
const SITES = [1, 3, 8, 20];
const library = libraryIn();

interface Plan {
  sites: number;
  baseline: number;
  withHours: boolean;
  meanIn(month: string): number;
}

function simulate({ sites: siteCount, baseline, withHours, meanIn }: Plan, random: () => number): Facts {
  const poisson = randomPoisson.source(random);
  const sites = Array.from({ length: siteCount }, (_, index) => ({ id: `site-${index}` }) as Site);
  const weights = sites.map(() => 0.2 + random());
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const incidents: IncidentFact[] = [];
  const hours: Hours[] = [];
  for (const month of monthsFrom(addMonths('2026-01', -baseline), '2026-12')) {
    const busy = withHours ? 0.7 + 0.6 * random() : 1;
    sites.forEach(({ id: siteId }, index) => {
      const share = (busy * (weights[index] ?? 0)) / total;
      if (withHours) hours.push({ month, siteId, hours: 20_000 * share } as Hours);
      const none = { rootCauses: [], bodyParts: [], injuries: [], actions: [] };
      const incident = { id: '', month, day: `${month}-15`, siteId, nearMiss: false, ...none };
      for (let left = poisson(meanIn(month) * share)(); left > 0; left--) incidents.push(incident);
    });
  }
  return { today: '2027-01-01', incidents, hours, sites, library, actions: [], observations: [] };
}

/** Someone looks on the last evening of each month, and again when it is over, then at three periods. */
function getsInsight(facts: Facts): boolean {
  const history = historyOf(facts);
  return TESTED.some((month) => {
    const index = history.findIndex((entry) => entry.month === month);
    const running = history.map((entry, at) =>
      at === index ? { ...entry, hours: undefined, running: true } : entry,
    );
    const periods = [1, 3, 12].map((months) => wholeMonths(addMonths(month, 1 - months), month));
    return (
      Boolean(monthLimits(running, index)?.signal) ||
      findInsights(facts, wholeMonths(month)).length > 0 ||
      periods.some((period) => changeIn(facts, period)?.verdict === 'real')
    );
  });
}

it('gives at most 5% of steady organisations a false insight in a year, all rules together', async ({
  annotate,
}) => {
  const random = randomLcg(SEED);
  const alarmed = Array.from({ length: ORGANISATIONS }, (_, index) => {
    const mean = MEANS[index % MEANS.length] ?? 0;
    const withHours = random() < 0.5;
    const byDay = !withHours && random() < 0.5;
    const plan = {
      meanIn: (month: string) => mean * (byDay ? monthLength(month) : 1),
      sites: SITES[Math.floor(random() * SITES.length)] ?? 1,
      baseline: 12 + Math.floor(random() * 13),
      withHours,
    };
    return getsInsight(simulate(plan, random));
  }).filter(Boolean).length;
  await annotate(`False insights: ${alarmed} of ${ORGANISATIONS}`);
  expect(alarmed / ORGANISATIONS).toBeLessThanOrEqual(0.05);
});

it('catches a month at three times a usual 8 at least 80% of the time', async ({ annotate }) => {
  const random = randomLcg(SEED + 1);
  const plan = {
    sites: 3,
    baseline: 24,
    withHours: false,
    meanIn: (month: string) => (month === '2026-01' ? 24 : 8),
  };
  const caught = Array.from({ length: ORGANISATIONS }, () =>
    findInsights(simulate(plan, random), wholeMonths('2026-01')).some(({ rule }) => rule === 'highMonth'),
  ).filter(Boolean).length;
  await annotate(`Caught: ${caught} of ${ORGANISATIONS}`);
  expect(caught / ORGANISATIONS).toBeGreaterThanOrEqual(0.8);
});
