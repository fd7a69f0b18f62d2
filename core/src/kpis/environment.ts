import { incidentDimensions, groupsOf, UNSET } from './dimensions';
import type { Facts } from './facts';
import type { Filter } from './filter';
import { environmentalIn } from './populations';

export interface SubstanceFigures {
  /** Null gathers the incidents that name none. */
  substance: string | null;
  incidents: number;
  /** By unit: `l`, `kg` or `m3`. They are never converted. */
  amounts: Record<string, number>;
  /** Incidents that are in no amount. */
  withoutAmount: number;
}

export interface EnvironmentFigures {
  incidents: number;
  bySubstance: SubstanceFigures[];
}

export function environmentIn(facts: Facts, filter: Filter): EnvironmentFigures {
  const incidents = environmentalIn(facts, filter);
  const groups = new Map<string, SubstanceFigures>();
  for (const incident of incidents) {
    const [name = UNSET] = groupsOf(incident, incidentDimensions.substance);
    const group = groups.get(name) ?? {
      substance: name || null,
      incidents: 0,
      amounts: {},
      withoutAmount: 0,
    };
    groups.set(name, group);
    group.incidents += 1;
    const { quantity, unit } = incident.release ?? {};
    if (quantity !== undefined && unit) group.amounts[unit] = (group.amounts[unit] ?? 0) + quantity;
    else group.withoutAmount += 1;
  }
  const bySubstance = [...groups.values()].sort(
    (a, b) =>
      Number(!a.substance) - Number(!b.substance) ||
      b.incidents - a.incidents ||
      ((a.substance ?? '') < (b.substance ?? '') ? -1 : 1),
  );
  return { incidents: incidents.length, bySubstance };
}
