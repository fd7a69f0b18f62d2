import type { Alert, AlertKind } from '../records/alert';
import type { Records } from '../records/entities';
import { canSee } from '../access/policy';
import { can, canSomewhere, type Verb, type Viewer } from '../rules/permissions';
import type { Push } from './pushService';

export type AddressedPush = Push & Pick<Alert, 'recipientUid'>;

/** The kinds that go to everyone with a verb, and not to one person that a record names. */
const verbs: Partial<Record<AlertKind, Verb>> = { reported: 'hearOfReports', reopened: 'investigate' };

export function mayHearOf(viewer: Viewer, kind: AlertKind): boolean {
  const verb = verbs[kind];
  return !verb || canSomewhere(viewer, verb);
}

/** Whether the member may know of this: they are active, see the record, and still own what it calls theirs. */
export function concerns(
  { recipientUid, kind, incidentId, actionId }: AddressedPush,
  records: Records,
): boolean {
  const member = records.get('member', recipientUid);
  if (!member?.active) return false;
  if (!incidentId) return mayHearOf(member, kind);

  const incident = records.get('incident', incidentId);
  const verb = verbs[kind];
  if (!incident || (verb && !can(member, verb, incident))) return false;
  if (!actionId) return canSee(member, 'incident', incident, undefined);
  const action = records.get('action', actionId);
  if (!action) return false;
  return kind === 'rule' ? canSee(member, 'action', action, incident) : action.ownerUid === member.uid;
}

/** Whether to tell the member now: it concerns them, and they did not switch this kind off. */
export function isWanted(push: AddressedPush, records: Records): boolean {
  return concerns(push, records) && !records.get('member', push.recipientUid)?.muted?.includes(push.kind);
}
