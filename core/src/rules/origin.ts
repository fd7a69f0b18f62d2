import type { Action } from '../records/action';
import type { Records } from '../records/entities';
import type { Incident } from '../records/incident';
import type { Observation } from '../records/observation';

export type Origin = Incident | Observation;

/** The incident or observation that an action or an alert belongs to. An action's owner may not hold it. */
export function originOf(
  { incidentId, observationId }: Pick<Action, 'incidentId' | 'observationId'>,
  records: Pick<Records, 'get'>,
): Origin | undefined {
  if (incidentId) return records.get('incident', incidentId);
  return observationId ? records.get('observation', observationId) : undefined;
}

/** Closed, or resolved. */
export const isSettled = (origin: Origin | undefined): boolean =>
  origin !== undefined && ('status' in origin ? origin.status === 'closed' : origin.resolved === true);
