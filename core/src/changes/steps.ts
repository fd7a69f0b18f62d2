import type { Action } from '../records/action';
import type { Incident } from '../records/incident';
import type { WriteContext } from '../kinds/kind';
import type { AnyRecord } from '../records/entities';
import { distance, isMilestone, isStep, type Machine } from '../rules/machines';
import { lastByOthers, REOPENED } from './conflicts';
import type { Change, Edit } from '../sync/protocol';

/** The edit for a step. It says what its author was looking at, also if a question held it up meanwhile. */
export function stepEdit<R extends Incident | Action>(record: R, status: R['status']): Edit {
  return {
    entity: 'ownerUid' in record ? 'action' : 'incident',
    recordId: record.id,
    fields: { status },
    from: record.status,
    base: record.version || undefined,
  };
}

/** Closing also names the form that was shown, which the incident then keeps. */
export const closingEdit = (incident: Incident, closedFormId: string): Edit => ({
  ...stepEdit(incident, 'closed'),
  fields: { status: 'closed', closedFormId },
});

export type Verdict = 'take' | 'alreadyTrue' | 'outdated' | 'invalid';

/** What other devices did to the status that the step's author had not seen. */
interface Missed {
  step: boolean;
  reopening: boolean;
  /** Nothing tells whether the author had seen another device's earlier step. */
  perhaps: boolean;
}

function missedBy(change: Change, record: AnyRecord, at: string, { authority }: WriteContext): Missed {
  const { entity, recordId, base, from } = change;
  if (!authority) {
    // A device does not know who stepped when, only that its copy has moved on.
    const step = (base ?? 0) < record.version && from !== record.status;
    return { step, reopening: false, perhaps: false };
  }
  const stamps = authority.stampsOf(entity, recordId);
  const [step, reopening] = ['status', REOPENED].map((key) =>
    lastByOthers(stamps?.[key], authority.deviceId),
  );
  // There is no `base` after a restore, or before the record's first pull. Then the clock decides.
  const isMissed = (stamp: typeof step) =>
    stamp !== undefined && (base ? stamp.version > base : stamp.at > at);
  return { step: isMissed(step), reopening: isMissed(reopening), perhaps: !!step && !base && !from };
}

/**
 * After a restore, a reopening may be back before the step that it undid. It changes nothing then, or looks like
 * a step forwards, but must be remembered for that step to be dropped.
 */
export function isEarlyReopening(
  machine: Machine,
  record: AnyRecord,
  change: Change,
  at: string,
  context: WriteContext,
): boolean {
  const { base, from = '', fields } = change;
  const to = fields?.status as string;
  if (base || !context.authority || !isStep(machine, from, to) || distance(machine, from, to) >= 0)
    return false;
  return (
    distance(machine, record.status as string, to) >= 0 && !missedBy(change, record, at, context).reopening
  );
}

/** A status in a change is an intention. It counts for what it meant on the view that it was taken on. */
export function judgeStep(
  machine: Machine,
  record: AnyRecord,
  to: string,
  change: Change,
  at: string,
  context: WriteContext,
): Verdict {
  const status = record.status as string;
  const way = distance(machine, status, to);
  const hasStep = isStep(machine, status, to);
  const isPassed = way <= 0 && !hasStep && isMilestone(machine, to);
  if (to === status || (way === 0 && isPassed)) return 'alreadyTrue';

  const missed = missedBy(change, record, at, context);
  const { base, from = status } = change;
  if (way >= 0) {
    if (missed.reopening || (missed.step && !hasStep)) return 'outdated';
    // After a restore, a step may be back before the colleague's step that led up to it.
    const isAheadOfItsTurn = !base && isStep(machine, from, to);
    return hasStep || isAheadOfItsTurn || machine.allowsJumps ? 'take' : 'invalid';
  }

  // Starting the investigation and reopening ask for the same status. Whoever made the record can do the
  // first without ever having pulled it.
  const isOwn = (record.reporterUid ?? record.authorUid) === context.actor.uid;
  const isPlainlyReopening = hasStep && !(isOwn && isMilestone(machine, to));
  if (missed.step || distance(machine, from, status) > 0 || (missed.perhaps && !isPlainlyReopening)) {
    return isPassed ? 'alreadyTrue' : 'outdated';
  }
  return hasStep || machine.allowsJumps ? 'take' : 'invalid';
}
