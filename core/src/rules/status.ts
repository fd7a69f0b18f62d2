import { problem, Refusal, type Problem } from '../problems';
import type { Action, ActionStatus } from '../records/action';
import type { Incident } from '../records/incident';
import type { Day } from '../time/calendar';
import type { Origin } from './origin';
import { can, type Viewer } from './permissions';

export function isOpenAction({ status }: Pick<Action, 'status'>): boolean {
  return status === 'open' || status === 'in_progress';
}

/** Open, and not lapsed with a voided report. */
export const isToDo = (action: Pick<Action, 'status' | 'voided'>): boolean =>
  isOpenAction(action) && !action.voided;

/** The action as it is marked on this incident. */
export const withMarkOf = ({ voidReason }: Incident, { voided, ...action }: Action): Action =>
  voidReason ? { ...action, voided: true } : action;

/** Drafts and voided reports are in no figure and no register. */
export const isCounted = ({ status, voidReason }: Pick<Incident, 'status' | 'voidReason'>): boolean =>
  status !== 'draft' && !voidReason;

/** `today` is the date in the organisation's zone. */
export function isOverdue(action: Pick<Action, 'status' | 'dueDate' | 'voided'>, today: Day): boolean {
  return isToDo(action) && action.dueDate < today;
}

export function isOpenIncident(incident: Pick<Incident, 'status' | 'voidReason'>): boolean {
  return isCounted(incident) && incident.status !== 'closed';
}

export function canEditIncident(viewer: Viewer, incident: Incident): boolean {
  if (can(viewer, 'investigate', incident)) return incident.status !== 'closed';
  return can(viewer, 'edit', incident) && (incident.status === 'draft' || incident.status === 'reported');
}

export function canDeleteIncident(viewer: Viewer, incident: Incident): boolean {
  return (
    can(viewer, 'delete', incident) || (incident.status === 'draft' && can(viewer, 'deleteDraft', incident))
  );
}

/** Whoever may add an action may also correct the ones that they added. */
export function canEditAction(viewer: Viewer, action: Action, origin: Origin | undefined): boolean {
  return (
    can(viewer, 'investigate', action, origin) ||
    (action.authorUid === viewer.uid && can(viewer, 'addAction', action, origin))
  );
}

/** Only those who verify may move an action to `verified`, or away from it. A supervisor does not judge their own work. */
export function canMoveAction(
  viewer: Viewer,
  action: Action,
  to: ActionStatus,
  origin: Origin | undefined,
): boolean {
  const isOwn = action.ownerUid === viewer.uid;
  if (can(viewer, isOwn ? 'investigate' : 'verifyAction', action, origin)) return true;
  return can(viewer, 'workOnAction', action, origin) && to !== 'verified' && action.status !== 'verified';
}

/** Whether what the owner gave as proof may still be removed or rewritten. More can always be added. */
export const canUndoEvidence = (viewer: Viewer, action: Action, origin: Origin | undefined): boolean =>
  action.status !== 'verified' || can(viewer, 'investigate', action, origin);

export function openActionBlockers(actions: readonly Action[], field: string): Problem[] {
  const count = actions.filter(isOpenAction).length;
  return count ? [problem('actions_still_open', { field, params: { count } })] : [];
}

export function closingBlockers(incident: Pick<Incident, 'severity'>, actions: readonly Action[]): Problem[] {
  return [
    ...openActionBlockers(actions, 'status'),
    ...(incident.severity ? [] : [problem('severity_missing', { field: 'severity' })]),
  ];
}

export function requireClosable(incident: Incident, actions: readonly Action[]): void {
  const [blocker, ...also] = closingBlockers(incident, actions);
  if (blocker) throw new Refusal(blocker.code, { field: blocker.field, params: blocker.params, also });
}

export function requireNotClosed(incident: Incident | undefined): void {
  if (incident?.status === 'closed') throw new Refusal('incident_closed');
}
