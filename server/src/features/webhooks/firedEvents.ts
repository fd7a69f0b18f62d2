import type { IncidentEvent } from '@incident/core/integrations/webhooks';
import type { Incident } from '@incident/core/records/incident';
import { derivedId } from '@incident/core/records/ids';
import type { Applied, OrgWrite } from '../../foundation/records/orgWrite';

/** One occurrence of an event that webhooks and rules can listen to. */
export interface FiredEvent {
  id: string;
  event: IncidentEvent;
  incident: Incident;
  actionId?: string;
}

export async function firedEventsIn(write: OrgWrite, applied: readonly Applied[]): Promise<FiredEvent[]> {
  const found: FiredEvent[] = [];
  for (const { events } of applied) {
    for (const event of events) {
      if (event.type === 'action.overdue') {
        const { id: actionId, incidentId, dueDate } = event.action;
        // Webhooks and rules are about an incident, which an action on an observation lacks.
        const incident = incidentId && (await write.read((records) => records.get('incident', incidentId)));
        if (incident) found.push({ id: `${actionId} ${dueDate}`, event: event.type, incident, actionId });
      } else if (event.type === 'incident.reported' || event.type === 'incident.closed') {
        const { incident } = event;
        // The time tells apart two events that share a version, one before a restore and one after it.
        found.push({ id: `${incident.id} ${incident.version} ${write.now}`, event: event.type, incident });
      }
    }
  }
  return found.filter(({ incident }) => !incident.voidReason);
}

/** The same wherever it is worked out, so a webhook that both subscribes and is named by a rule is called once. */
export const messageIdOf = (fired: FiredEvent, webhookId: string) => `msg_${derivedId(fired.id, webhookId)}`;
