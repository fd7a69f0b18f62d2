import type { Alert } from '../records/alert';
import type { Records } from '../records/kind';
import { canSee } from '../rules/policy';
import { canSomewhere } from '../rules/permissions';
import type { Push } from './pushService';

export type AddressedPush = Push & Pick<Alert, 'recipientUid'>;

/** Whether the member may know of this: they are active, see the record, and still own what it calls theirs. */
export function concerns(
  { recipientUid, kind, incidentId, actionId }: AddressedPush,
  records: Records,
): boolean {
  const member = records.get('member', recipientUid);
  if (!member?.active) return false;
  if (!incidentId) return kind !== 'reported' || canSomewhere(member, 'hearOfReports');

  const incident = records.get('incident', incidentId);
  if (!incident) return false;
  if (!actionId) return canSee(member, 'incident', incident, undefined);
  const action = records.get('action', actionId);
  if (!action) return false;
  return kind === 'rule' ? canSee(member, 'action', action, incident) : action.ownerUid === member.uid;
}

/** Whether to tell the member now: it concerns them, and they did not switch this kind off. */
export function isWanted(push: AddressedPush, records: Records): boolean {
  return concerns(push, records) && !records.get('member', push.recipientUid)?.muted?.includes(push.kind);
}
