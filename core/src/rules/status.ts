import { problem, Refusal, type Problem } from '../problems';
import type { Action, ActionStatus } from '../records/action';
import type { Incident } from '../records/incident';
import type { Day } from '../time/calendar';
import { can, type Viewer } from './permissions';

export function isOpenAction({ status }: Pick<Action, 'status'>): boolean {
  return status === 'open' || status === 'in_progress';
}

/** `today` is the date in the organisation's zone. */
export function isOverdue(action: Pick<Action, 'status' | 'dueDate'>, today: Day): boolean {
  return isOpenAction(action) && action.dueDate < today;
}

export function isOpenIncident({ status }: Pick<Incident, 'status'>): boolean {
  return status !== 'draft' && status !== 'closed';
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
export function canEditAction(viewer: Viewer, action: Action, incident: Incident | undefined): boolean {
  return (
    can(viewer, 'investigate', action, incident) ||
    (action.authorUid === viewer.uid && can(viewer, 'addAction', action, incident))
  );
}

/** Only those who verify may move an action to `verified`, or away from it. */
export function canMoveAction(
  viewer: Viewer,
  action: Action,
  to: ActionStatus,
  incident: Incident | undefined,
): boolean {
  if (can(viewer, 'verifyAction', action, incident)) return true;
  return can(viewer, 'workOnAction', action, incident) && to !== 'verified' && action.status !== 'verified';
}

export function closingBlockers(incident: Pick<Incident, 'severity'>, actions: readonly Action[]): Problem[] {
  const count = actions.filter(isOpenAction).length;
  return [
    ...(count ? [problem('actions_still_open', { field: 'status', params: { count } })] : []),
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
