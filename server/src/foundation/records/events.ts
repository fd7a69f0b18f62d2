import type { Action } from '@incident/core/records/action';
import type { Incident } from '@incident/core/records/incident';
import type { Message } from '@incident/core/records/message';
import type { Write } from '@incident/core/changes/write';
import type { Actor } from '@incident/core/rules/permissions';

/** What the outside world may want to hear of: webhooks, automation and notifications subscribe to these. */
export type DomainEvent =
  | { type: 'incident.reported' | 'incident.closed'; incident: Incident }
  | { type: 'action.assigned' | 'action.overdue'; action: Action }
  | { type: 'message.posted'; message: Message };

function eventOf(write: Write): DomainEvent | undefined {
  if (write.entity === 'incident' && write.after && write.after.status !== write.before?.status) {
    if (write.after.status === 'reported') return { type: 'incident.reported', incident: write.after };
    if (write.after.status === 'closed') return { type: 'incident.closed', incident: write.after };
  }
  if (write.entity === 'action' && write.after && write.after.ownerUid !== write.before?.ownerUid) {
    return { type: 'action.assigned', action: write.after };
  }
  if (write.entity === 'message' && write.after && !write.before && !write.after.note) {
    return { type: 'message.posted', message: write.after };
  }
  return undefined;
}

/** Imported history tells nobody. */
export function eventsOf(writes: readonly Write[], actor: Actor): DomainEvent[] {
  return actor.via === 'import' ? [] : writes.map(eventOf).filter((event) => event !== undefined);
}
