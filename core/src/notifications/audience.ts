import type { Alert, AlertKind } from '../records/alert';
import type { Records } from '../records/entities';
import { actorOf } from '../rules/members';
import { originOf } from '../rules/origin';
import { can, canSomewhere, type Verb, type Viewer } from '../rules/permissions';
import { isUrgent } from '../rules/urgency';
import type { Push } from './pushService';

export type AddressedPush = Push & Pick<Alert, 'recipientUid'>;

/** What it takes to be told: a verb on the record, or to be the action's owner. */
const takes: Record<AlertKind, Verb | 'owner'> = {
  urgent: 'hearOfReports',
  unanswered: 'hearOfReports',
  reported: 'hearOfReports',
  unsafe: 'hearOfReports',
  reply: 'see',
  acknowledged: 'see',
  closed: 'see',
  reopened: 'investigate',
  shared: 'see',
  assigned: 'owner',
  dueSoon: 'owner',
  overdue: 'owner',
  actionReopened: 'owner',
  toVerify: 'verifyAction',
  stillOverdue: 'verifyAction',
  reportDue: 'seeInjuries',
  reportLate: 'seeInjuries',
  toSign: 'see',
  signed: 'investigate',
  declined: 'investigate',
  rule: 'see',
};

export function mayHearOf(viewer: Viewer, kind: AlertKind): boolean {
  const verb = takes[kind];
  return verb === 'owner' || canSomewhere(viewer, verb);
}

/** Whether the member may know of this: they are active, see the record, and still own what it calls theirs. */
export function concerns(push: AddressedPush, records: Records): boolean {
  const { recipientUid, kind, incidentId, observationId, actionId } = push;
  const member = records.get('member', recipientUid);
  if (!member?.active) return false;
  const viewer = actorOf(member);
  if (!incidentId && !observationId) return mayHearOf(viewer, kind);

  const origin = originOf(push, records);
  const action = actionId ? records.get('action', actionId) : undefined;
  if (!origin || (actionId && (!action || action.voided))) return false;
  const verb = takes[kind];
  return verb === 'owner' ? action?.ownerUid === viewer.uid : can(viewer, verb, action ?? origin, origin);
}

/** Whether to tell the member now: it concerns them, it is still true, and they did not switch this kind off. */
export function isWanted(push: AddressedPush, records: Records): boolean {
  const { recipientUid, kind, incidentId } = push;
  if (kind === 'unanswered' && incidentId && !isUrgent(records.get('incident', incidentId))) return false;
  return concerns(push, records) && !records.get('member', recipientUid)?.muted?.includes(kind);
}
