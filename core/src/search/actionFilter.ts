import { z } from 'zod';
import { actionStatuses, priorities, type Action } from '../records/action';
import type { Member } from '../records/member';
import { id } from '../records/values';
import { isOpenAction, isOverdue, isToDo } from '../rules/status';
import type { Day } from '../time/calendar';
import { compareCodes } from '../text/order';
import { allOf, flagParam, isOneOf, listParam, type Test } from './params';
import { keptText, queryParam, wordTests } from './words';

export const actionFilterSchema = z.object({
  q: queryParam.optional().describe("Words in its title or description, or its incident's title or number"),
  owner: id.optional(),
  status: listParam(actionStatuses).optional(),
  overdue: flagParam.optional(),
});
export type ActionFilter = z.infer<typeof actionFilterSchema>;

/** The `status` filter for what is still to do. */
export const OPEN_STATUSES = actionStatuses.filter((status) => isOpenAction({ status })).join(',');

/** Open actions by due date, which puts the overdue ones first; then the finished ones, latest first. */
export function mostUrgentFirst(a: Action, b: Action): number {
  const open = isToDo(a);
  if (open !== isToDo(b)) return open ? -1 : 1;
  return (
    compareCodes(a.dueDate, b.dueDate) * (open ? 1 : -1) ||
    priorities.indexOf(b.priority) - priorities.indexOf(a.priority) ||
    compareCodes(a.id, b.id)
  );
}

/** Nobody is going to do it: its owner left or was deactivated. */
export function needsOwner(action: Pick<Action, 'status' | 'voided'>, owner: Member | undefined): boolean {
  return isToDo(action) && owner !== undefined && (!owner.active || owner.former === true);
}

const textOf = keptText<Action>(({ title, description, workDone, incidentTitle }) => [
  title,
  description,
  workDone,
  incidentTitle,
]);

/** `today` is the date in the organisation's zone. An action of a voided report has no status to ask for. */
export function actionMatcher({ q, owner, status, overdue }: ActionFilter, today: Day): Test<Action> {
  return allOf<Action>([
    owner && ((action) => action.ownerUid === owner),
    isOneOf(status, (action) => (action.voided ? undefined : action.status)),
    overdue && ((action) => isOverdue(action, today) === (overdue === 'true')),
    ...wordTests<Action>(q, ({ incidentNumber }) => incidentNumber, [textOf]),
  ]);
}
