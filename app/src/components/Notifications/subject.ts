import type { Alert } from '@incident/core/records/alert';
import type { Records } from '@incident/core/records/entities';
import { incidentName } from '../shared/incidentName';

/** What an alert is about, from the records that this member holds. */
export function subjectOf(
  { incidentId, observationId, actionId }: Alert,
  records: Records,
): string | undefined {
  if (actionId) return records.get('action', actionId)?.title;
  if (observationId) return records.get('observation', observationId)?.title;
  const incident = incidentId && records.get('incident', incidentId);
  return incident ? incidentName(incident.number, incident.title) : undefined;
}
