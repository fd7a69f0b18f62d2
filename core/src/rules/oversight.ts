import type { Action } from '../records/action';
import type { Records } from '../records/entities';
import { actorOf } from './members';
import { isSettled, originOf } from './origin';
import { can, type Viewer } from './permissions';

/**
 * The one who follows an action up and verifies it: whoever assigned it. Undefined if they left, may no longer
 * verify or own it themself. It then falls to all who may verify it, except its owner.
 */
export function overseerOf(action: Action, records: Records): string | undefined {
  const assigner = records.get('member', action.assignedBy ?? action.authorUid);
  if (!assigner?.active || assigner.uid === action.ownerUid) return undefined;
  // A supervisor's device is not told other members' roles.
  const isAble = !assigner.role || mayVerify(actorOf(assigner), action, records);
  return isAble ? assigner.uid : undefined;
}

const mayVerify = (viewer: Viewer, action: Action, records: Records) =>
  can(viewer, 'verifyAction', action, originOf(action, records));

export function oversees(viewer: Viewer, action: Action, records: Records): boolean {
  if (viewer.uid === action.ownerUid || !mayVerify(viewer, action, records)) return false;
  return (overseerOf(action, records) ?? viewer.uid) === viewer.uid;
}

/** Closing the incident, or resolving the observation, settles its actions, verified or not. */
export const awaitsVerifyingBy = (viewer: Viewer, action: Action, records: Records): boolean =>
  action.status === 'done' &&
  !action.voided &&
  !isSettled(originOf(action, records)) &&
  oversees(viewer, action, records);
