import { all, find, type Snapshot } from './records';

/** All that a guest's private link opens: the number, the status, and the texts of their own questions and answers. */
export function receiptView(snapshot: Snapshot, entity: string, id: string) {
  const report = find(snapshot, entity, id)!;
  const incident = entity === 'incident' ? report : find(snapshot, 'incident', report.raisedIncidentId);
  const messages = all(snapshot, 'message')
    .filter(({ incidentId, guestReportId }) => incidentId === incident?.id && guestReportId === id)
    .map(({ text }) => text as string)
    .sort();
  if (incident)
    return { number: incident.number, status: incident.voidReason ? 'closed' : incident.status, messages };
  if (report.resolved) return { status: 'closed', messages };
  const hasActions = all(snapshot, 'action').some(({ observationId }) => observationId === id);
  return { ...(hasActions && { status: 'actions_open' }), messages };
}
