import { mayHearOf } from '@incident/core/notifications/audience';
import { morningOf } from '@incident/core/notifications/reminders';
import type { AlertKind } from '@incident/core/records/alert';
import type { Records } from '@incident/core/records/entities';
import type { DomainEvent } from '../../foundation/records/events';
import type { Write } from '@incident/core/changes/write';
import { dayIn } from '@incident/core/time/calendar';
import type { Subscriber } from '../../foundation/records/orgWrite';
import { readOrganisation } from '../../foundation/records/read';
import { senderFor } from './notify';
import type { Notification } from './sender';

/** Without `to`, it goes to all whom its kind concerns. */
type News = Omit<Notification, 'recipientUid' | 'count'> & { to?: readonly string[] };

function newsOf(event: DomainEvent, changeId: string, records: Records): News[] {
  switch (event.type) {
    case 'incident.reported':
      return [{ kind: 'reported', incidentId: event.incident.id, cause: event.incident.id }];
    case 'incident.closed':
      return [
        { to: [event.incident.reporterUid], kind: 'closed', incidentId: event.incident.id, cause: changeId },
      ];
    case 'action.assigned': {
      const { id, incidentId, ownerUid } = event.action;
      return [{ to: [ownerUid], kind: 'assigned', incidentId, actionId: id, cause: changeId }];
    }
    case 'message.posted': {
      const { id, incidentId } = event.message;
      const incident = records.get('incident', incidentId);
      return incident ? [{ to: [incident.reporterUid], kind: 'reply', incidentId, cause: id }] : [];
    }
    default:
      return [];
  }
}

function sharingIn(write: Write, changeId: string): News[] {
  if (write.entity !== 'incident' || !write.after?.sharedWith.length) return [];
  const to = write.after.sharedWith.filter((uid) => !write.before?.sharedWith.includes(uid));
  return [{ to, kind: 'shared', incidentId: write.id, cause: changeId }];
}

function reopeningIn(write: Write, changeId: string): News[] {
  if (write.entity !== 'incident' || write.before?.status !== 'closed') return [];
  if (!write.after || write.after.status === 'closed') return [];
  return [{ kind: 'reopened', incidentId: write.id, cause: changeId }];
}

/** Tells members of a commit's changes, all at once and in that same commit. */
export const tellMembers: Subscriber = async (write, applied) => {
  const notifications = await write.read((records) => {
    const listeners: Partial<Record<AlertKind, string[]>> = {};
    const listenersFor = (kind: AlertKind) =>
      (listeners[kind] ??= records
        .list('member')
        .flatMap((member) => (mayHearOf(member, kind) ? member.uid : [])));
    const found: Notification[] = [];
    for (const { actor, changeId, events, writes } of applied) {
      if (actor.via === 'import') continue;
      // A rule or an API key only borrows a member's name, so that member does want to hear of it.
      const doer = actor.via === 'app' ? actor.uid : undefined;
      const news = [
        ...events.flatMap((event) => newsOf(event, changeId, records)),
        ...writes.flatMap((one) => [...sharingIn(one, changeId), ...reopeningIn(one, changeId)]),
      ];
      for (const { to, kind, incidentId, actionId, cause } of news) {
        for (const recipientUid of to ?? listenersFor(kind)) {
          if (recipientUid !== doer) found.push({ recipientUid, kind, incidentId, actionId, cause });
        }
      }
    }
    return found;
  });
  await senderFor(write).send(notifications);
};

/** An action falls overdue at midnight, and its owner hears of it at 08:00 in the organisation's zone. */
export const remindOwners: Subscriber = async (write, applied) => {
  const actionIds = applied
    .flatMap(({ events }) => events)
    .flatMap((event) => (event.type === 'action.overdue' ? event.action.id : []));
  if (actionIds.length === 0) return;
  const { timeZone } = await readOrganisation(write.db, write.orgId);
  const at = morningOf(timeZone, dayIn(timeZone, write.now));
  const sender = senderFor(write);
  await Promise.all(actionIds.map((id) => sender.schedule(id, at)));
};
