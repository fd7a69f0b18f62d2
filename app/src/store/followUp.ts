import type { Action } from '@incident/core/records/action';
import type { Origin } from '@incident/core/rules/origin';
import { awaitsVerifyingBy } from '@incident/core/rules/oversight';
import { useMemo, useSyncExternalStore } from 'react';
import { currentMe, currentRecords, subscribeToRecords, useRecord, useRecords } from './records';

export function useOrigin(of: Pick<Action, 'incidentId' | 'observationId'>): Origin | undefined {
  const incident = useRecord('incident', of.incidentId);
  const observation = useRecord('observation', of.observationId);
  return incident ?? observation;
}

const isMineToVerify = (action: Action) => awaitsVerifyingBy(currentMe(), action, currentRecords());

export const useIsMineToVerify = (action: Action): boolean =>
  useSyncExternalStore(subscribeToRecords, () => isMineToVerify(action));

/** The finished actions that wait for this member's check, in no particular order. */
export function useActionsToVerify(): readonly Action[] {
  const actions = useRecords('action');
  const done = useMemo(() => actions.filter(({ status }) => status === 'done'), [actions]);
  const [incidents, observations, members] = [
    useRecords('incident'),
    useRecords('observation'),
    useRecords('member'),
  ];
  // oxlint-disable-next-line react/exhaustive-deps -- who verifies an action is read from these collections
  return useMemo(() => done.filter(isMineToVerify), [done, incidents, observations, members]);
}
