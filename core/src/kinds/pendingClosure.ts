import type { Action } from '../records/action';
import type { Incident } from '../records/incident';
import { isOpenAction } from '../rules/status';
import type { Proposal } from './kind';

// After a restore, a closure and the steps that it rested on come back from different devices, in any order.
// An incident is never closed with an open action, so the closure waits for them.

/** Takes the closure off an incident that has an open action. One that `waits` comes back by itself. */
export function suspendClosure(incident: Incident, waits: boolean): void {
  const { closedAt, closedFormId, closeReason } = incident;
  if (waits && closedAt)
    incident.pendingClosure = {
      closedAt,
      ...(closedFormId && { closedFormId }),
      ...(closeReason && { closeReason }),
    };
  incident.status = 'actions_open';
  delete incident.closedAt;
  delete incident.closedFormId;
  delete incident.closeReason;
}

/** Whether this change had been acknowledged before the incident was closed at that time. */
export const ledUpTo = ({ change, at }: Proposal<unknown>, closedAt: string | undefined): boolean =>
  change.resent === true && closedAt !== undefined && at <= closedAt;

/** Call it when an action is added, finished or opened again. Any such work from after the closure ends the wait. */
export function resumeClosure(proposal: Proposal<Action>, { pendingClosure, ...incident }: Incident): void {
  const { records, authority, after, alsoWrite } = proposal;
  if (!pendingClosure || !authority) return;
  if (!ledUpTo(proposal, pendingClosure.closedAt)) return alsoWrite('incident', incident);
  const others = records.children('action', incident.id).filter(({ id }) => id !== after.id);
  if ([after, ...others].some(isOpenAction) || authority.hasDamagedChild('action', incident.id)) return;
  if (incident.severity) alsoWrite('incident', { ...incident, ...pendingClosure, status: 'closed' });
}
