import { countBy, groupsOf, UNSET, type Dimension } from './dimensions';
import type { IncidentFact } from './facts';

export interface Group {
  key: string;
  count: number;
}

export interface Ranking {
  /** Largest first. */
  groups: Group[];
  /** Incidents in any further group. */
  other: number;
  /** Incidents in none. */
  unclassified: number;
}

export const largestFirst = (counts: Map<string, number>): Group[] =>
  [...counts]
    .filter(([key]) => key !== UNSET)
    .map(([key, count]) => ({ key, count }))
    .sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1));

/** An option that is itself called "other" is gathered with the groups that do not fit. */
const OTHER = 'other';

export function rank(
  incidents: readonly IncidentFact[],
  dimension: Dimension<IncidentFact>,
  most: number,
): Ranking {
  const counts = countBy(incidents, dimension);
  const all = largestFirst(counts);
  const groups = all.filter(({ key }) => key !== OTHER).slice(0, most);
  const shown = new Set([UNSET, ...groups.map(({ key }) => key)]);
  const isOther = (incident: IncidentFact) => groupsOf(incident, dimension).some((key) => !shown.has(key));
  const other = all.length > groups.length ? incidents.filter(isOther).length : 0;
  return { groups, other, unclassified: counts.get(UNSET) ?? 0 };
}

/** How many leading groups it takes to reach 80% of all bars: Pareto's vital few. */
export function vitalFew({ groups, other }: Ranking): number {
  const total = groups.reduce((sum, group) => sum + group.count, other);
  let reached = 0;
  const crossing = groups.findIndex(({ count }) => (reached += count) * 5 >= total * 4);
  return crossing < 0 ? groups.length : crossing + 1;
}
