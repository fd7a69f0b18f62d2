import type { Action } from '@incident/core/records/action';
import type { Origin } from '@incident/core/rules/origin';
import { awaitsVerifyingBy } from '@incident/core/rules/oversight';
import { mostUrgentFirst } from '@incident/core/search/actionFilter';
import { useMemo, useSyncExternalStore } from 'react';
import {
  currentMe,
  currentRecords,
  subscribeToRecords,
  useRecord,
  useRecords,
  useSelectedInFront,
} from './records';

export function useOrigin(of: Pick<Action, 'incidentId' | 'observationId'>): Origin | undefined {
  const incident = useRecord('incident', of.incidentId);
  const observation = useRecord('observation', of.observationId);
  return incident ?? observation;
}

const isMineToVerify = (action: Action) => awaitsVerifyingBy(currentMe(), action, currentRecords());

export const useIsMineToVerify = (action: Action): boolean =>
  useSyncExternalStore(subscribeToRecords, () => isMineToVerify(action));

/** The finished actions that wait for this member's check. */
export function useActionsToVerify(): readonly Action[] {
  const actions = useRecords('action');
  const done = useMemo(() => actions.filter(({ status }) => status === 'done'), [actions]);
  // As one string, which stays equal while other records change.
  const marks = useSelectedInFront(() => done.map((action) => Number(isMineToVerify(action))).join(''));
  return useMemo(() => done.filter((_, index) => marks[index] === '1').sort(mostUrgentFirst), [done, marks]);
}
