import type { Facts } from './facts';
import type { Filter } from './filter';
import { alternativesTo, historyOf } from './history';
import { monthOf, type Month } from './period';
import { monthLimits, type Limits } from './signals';

export interface ControlPoint {
  month: Month;
  /** Of the whole month, also where the period covers only part of it. */
  count: number;
  running: boolean;
  limits: Limits | null;
}

const MAX_MONTHS = 36;

/** The last months of the period, each against the months before it. */
export function controlPoints(facts: Facts, { from, to, siteId }: Filter): ControlPoint[] {
  const history = historyOf(facts, siteId);
  const alternatives = alternativesTo(facts, siteId);
  return history
    .map((entry, index) => ({ ...entry, index }))
    .filter(({ month }) => month >= monthOf(from) && month <= monthOf(to))
    .slice(-MAX_MONTHS)
    .map(({ month, count, running = false, index }) => ({
      month,
      count,
      running,
      limits: monthLimits(history, index, alternatives),
    }));
}
