import type { Write } from '@incident/core/changes/write';
import { mayHearOf } from '@incident/core/notifications/audience';
import { followersOf } from '@incident/core/notifications/thread';
import type { Action } from '@incident/core/records/action';
import type { AlertKind } from '@incident/core/records/alert';
import type { Records } from '@incident/core/records/entities';
import type { Incident } from '@incident/core/records/incident';
import { isUnanswered, type Signoff } from '@incident/core/records/investigation';
import type { Observation } from '@incident/core/records/observation';
import { staffIn } from '@incident/core/rules/members';
import { overseerOf } from '@incident/core/rules/oversight';
import { isOpenAction } from '@incident/core/rules/status';
import { isUrgent } from '@incident/core/rules/urgency';
import type { DomainEvent } from '../../foundation/records/events';
import type { Notification } from './lines';

// What is news, and to whom. The sender leaves out those who may not hear it or chose not to.

export interface News extends Omit<Notification, 'recipientUid' | 'count'> {
  /** Absent: all staff who may hear of its kind. */
  to?: readonly string[];
  except?: readonly string[];
}

const newsOfAction = (kind: AlertKind, { id, incidentId, observationId }: Action, cause: string): News => ({
  kind,
  incidentId,
  observationId,
  actionId: id,
  cause,
});

export const toOwner = (kind: AlertKind, action: Action, cause: string): News => ({
  ...newsOfAction(kind, action, cause),
  to: [action.ownerUid],
});

export function toOverseer(kind: AlertKind, action: Action, cause: string, records: Records): News {
  const uid = overseerOf(action, records);
  return { ...newsOfAction(kind, action, cause), to: uid ? [uid] : undefined, except: [action.ownerUid] };
}

export const newsOfInjury = (kind: AlertKind, { id, urgentAt }: Incident): News => ({
  kind,
  incidentId: id,
  cause: `${id} ${urgentAt}`,
});

export function newsOfEvent(event: DomainEvent, cause: string, records: Records): News[] {
  switch (event.type) {
    case 'incident.reported': {
      const { id } = event.incident;
      return isUrgent(event.incident) ? [] : [{ kind: 'reported', incidentId: id, cause: id }];
    }
    case 'incident.closed':
      return [{ to: [event.incident.reporterUid], kind: 'closed', incidentId: event.incident.id, cause }];
    case 'action.assigned':
      return [toOwner('assigned', event.action, cause)];
    case 'message.posted': {
      const { id, incidentId, authorUid } = event.message;
      const incident = records.get('incident', incidentId);
      const to = incident ? followersOf(incident, records) : [];
      return [{ to, except: [authorUid], kind: 'reply', incidentId, cause: id }];
    }
    default:
      return [];
  }
}

function newsOfIncident(
  before: Incident | undefined,
  after: Incident,
  cause: string,
  records: Records,
): News[] {
  const about = { incidentId: after.id, cause };
  const news: News[] = [];
  // A report that moves to another site is news to the supervisors there.
  if (isUrgent(after) && (!isUrgent(before) || before?.siteId !== after.siteId))
    news.push(newsOfInjury('urgent', after));
  // Voiding answers a report, but nobody is on it then.
  if (isUrgent(before) && after.acknowledged && !after.voidReason)
    news.push({ ...about, kind: 'acknowledged', to: [after.reporterUid] });
  if (before?.status === 'closed' && after.status !== 'closed') news.push({ ...about, kind: 'reopened' });
  // A request to sign shares the incident, and has news of its own.
  const isAsked = (uid: string) =>
    records.children('signoff', after.id).some((one) => one.ownerUid === uid && isUnanswered(one));
  const to = after.sharedWith.filter((uid) => !before?.sharedWith.includes(uid) && !isAsked(uid));
  if (to.length > 0) news.push({ ...about, kind: 'shared', to });
  return news;
}

function newsOfStep(before: Action, after: Action, cause: string, records: Records): News[] {
  if (isOpenAction(before))
    return after.status === 'done' ? [toOverseer('toVerify', after, cause, records)] : [];
  return isOpenAction(after) ? [toOwner('actionReopened', after, cause)] : [];
}

function newsOfObservation(before: Observation | undefined, after: Observation): News[] {
  const isNews =
    after.type === 'unsafe_situation' && (before?.type !== after.type || before.siteId !== after.siteId);
  return isNews && !after.resolved ? [{ kind: 'unsafe', observationId: after.id, cause: after.id }] : [];
}

function newsOfSignoff(
  before: Signoff | undefined,
  { id, incidentId, ownerUid, authorUid, signed, declineReason }: Signoff,
): News[] {
  const about = { incidentId, cause: id };
  if (!before) return signed ? [] : [{ ...about, kind: 'toSign', to: [ownerUid] }];
  if (declineReason && !before.declineReason) return [{ ...about, kind: 'declined', to: [authorUid] }];
  return signed && !before.signed ? [{ ...about, kind: 'signed', to: [authorUid] }] : [];
}

export function newsOfWrite({ entity, before, after }: Write, cause: string, records: Records): News[] {
  if (entity === 'incident' && after) return newsOfIncident(before, after, cause, records);
  if (entity === 'observation' && after) return newsOfObservation(before, after);
  if (entity === 'signoff' && after) return newsOfSignoff(before, after);
  if (entity === 'action' && before && after) return newsOfStep(before, after, cause, records);
  return [];
}

export function addressed(news: readonly News[], records: Records): Notification[] {
  const listeners: Partial<Record<AlertKind, string[]>> = {};
  const listenersFor = (kind: AlertKind) =>
    (listeners[kind] ??= staffIn(records).flatMap((member) => (mayHearOf(member, kind) ? member.uid : [])));
  return news.flatMap(({ to, except, ...about }) =>
    (to ?? listenersFor(about.kind)).flatMap((uid) =>
      except?.includes(uid) ? [] : { recipientUid: uid, ...about },
    ),
  );
}
