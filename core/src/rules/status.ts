import { problem, Refusal, type Problem } from '../problems';
import type { Action } from '../records/action';
import type { Incident, IncidentStatus } from '../records/incident';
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

export function closingBlockers(incident: Pick<Incident, 'severity'>, actions: readonly Action[]): Problem[] {
  const count = actions.filter(isOpenAction).length;
  return [
    ...(count ? [problem('actions_still_open', { field: 'status', params: { count } })] : []),
    ...(incident.severity ? [] : [problem('severity_missing', { field: 'severity' })]),
  ];
}

/** The steps that a person can take. `actions_open` is reached only by adding an action. */
export const statusSteps: Record<IncidentStatus, readonly IncidentStatus[]> = {
  draft: ['reported'],
  reported: ['investigating'],
  investigating: ['closed'],
  actions_open: ['closed'],
  closed: ['investigating'],
};

/** The status that asking for `incident.status` leads to. */
export function stepStatus(
  from: IncidentStatus,
  incident: Incident,
  actions: readonly Action[],
): IncidentStatus {
  const to = incident.status;
  // Someone else added an action meanwhile: the investigation that was asked for is already open.
  if (from === 'actions_open' && to === 'investigating') return from;
  if (!statusSteps[from].includes(to)) throw new Refusal('invalid_status', { field: 'status' });
  const [blocker, ...also] = to === 'closed' ? closingBlockers(incident, actions) : [];
  if (blocker) throw new Refusal(blocker.code, { field: blocker.field, params: blocker.params, also });
  return to;
}

export function requireNotClosed(incident: Incident | undefined): void {
  if (incident?.status === 'closed') throw new Refusal('incident_closed');
}
