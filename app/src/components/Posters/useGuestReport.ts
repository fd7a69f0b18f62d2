import type { Incident } from '@incident/core/records/incident';
import type { Observation } from '@incident/core/records/observation';
import { useRecords } from '../../store/records';

/** What a guest wrote that this incident stands for: itself, or the unsafe situation that it was made of. */
export function useGuestReport(incident: Incident | undefined): Incident | Observation | undefined {
  const observations = useRecords('observation');
  if (!incident || incident.posterId) return incident;
  return observations.find(({ posterId, raisedIncidentId }) => posterId && raisedIncidentId === incident.id);
}
