import { actionsOf, all, type Json, type Snapshot } from './records';
import type { Hat } from './rights';
import { isUnseenBy, type Editor, type FieldEdit } from './winner';

/** `silent`: nothing changes and nobody is alarmed. `dropped`: nothing changes, and its author is told. */
export type Fate = 'taken' | 'silent' | 'dropped';

export interface Button {
  name: string;
  to: string;
  by: Hat[];
  /** The statuses that show it. It is taken there, unless its author missed something that it would undo. */
  on: string[];
  /** Where it is already true. */
  silentOn: string[];
}

const STAFF: Hat[] = ['staff'];
const VERIFIERS: Hat[] = ['staff', 'verifyingSupervisor'];
const WORKERS: Hat[] = [...VERIFIERS, 'actionOwner'];
const UNDER_WAY = ['investigating', 'actions_open'];

// prettier-ignore
export const BUTTONS: Record<string, Button[]> = {
  incident: [
    { name: 'Report', to: 'reported', by: ['staff', 'reporter'], on: ['draft'], silentOn: ['reported', ...UNDER_WAY, 'closed'] },
    { name: 'Start investigation', to: 'investigating', by: STAFF, on: ['reported'], silentOn: UNDER_WAY },
    { name: 'Close', to: 'closed', by: STAFF, on: UNDER_WAY, silentOn: ['closed'] },
    { name: 'Reopen', to: 'investigating', by: STAFF, on: ['closed'], silentOn: UNDER_WAY },
  ],
  action: [
    { name: 'Start', to: 'in_progress', by: WORKERS, on: ['open'], silentOn: ['in_progress', 'done', 'verified'] },
    { name: 'Mark as done', to: 'done', by: WORKERS, on: ['open', 'in_progress'], silentOn: ['done', 'verified'] },
    { name: 'Verify', to: 'verified', by: VERIFIERS, on: ['done'], silentOn: ['verified'] },
    { name: 'Open again', to: 'open', by: WORKERS, on: ['done'], silentOn: ['open'] },
    { name: 'Open again', to: 'open', by: VERIFIERS, on: ['verified'], silentOn: ['open'] },
  ],
};

// prettier-ignore
const STAGES: Record<string, number> = {
  draft: 0, reported: 1, investigating: 2, actions_open: 2, closed: 3,
  open: 0, in_progress: 1, done: 2, verified: 3,
};

export const isBackwards = (from: unknown, to: unknown) => STAGES[String(to)]! < STAGES[String(from)]!;
export const isOpenAction = ({ status }: Json) => status === 'open' || status === 'in_progress';

export const isClosable = (incident: Json, snapshot: Snapshot) =>
  incident.severity !== undefined && !actionsOf(snapshot, incident.id).some(isOpenAction);

/** The steps by other devices that the author had not seen. After a restore there is no base, and the clock tells. */
export function missedSteps(steps: readonly FieldEdit[], editor: Editor): FieldEdit[] {
  const unseen = steps.filter((step) => isUnseenBy(editor, step));
  return editor.base === undefined ? unseen.slice(-1).filter(({ at }) => at > editor.at) : unseen;
}

/** What becomes of a tap that meets this status. Undefined where the docs leave it open. */
export function fateOf(button: Button, status: string, missed: readonly FieldEdit[]): Fate | undefined {
  if (button.silentOn.includes(status)) return 'silent';
  const wouldUndo = isBackwards(status, button.to)
    ? missed.length > 0
    : missed.some(({ from, to }) => isBackwards(from, to));
  if (wouldUndo) return 'dropped';
  if (button.on.includes(status)) return 'taken';
  return missed.length ? 'dropped' : undefined;
}

/** What holds of every incident and action, whatever led up to it. */
export function brokenPromise(snapshot: Snapshot): string | undefined {
  for (const incident of all(snapshot, 'incident')) {
    const isClosed = incident.status === 'closed';
    if (isClosed && !isClosable(incident, snapshot))
      return 'an incident is closed with an open action, or without a severity';
    if (isClosed !== (incident.closedAt !== undefined)) return 'only closed incidents have a closing date';
  }
  if (all(snapshot, 'action').some((action) => isOpenAction(action) === (action.completedAt !== undefined)))
    return 'only finished actions have a completion date';
  return undefined;
}
