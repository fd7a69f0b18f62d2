import type { Incident } from '@incident/core/records/incident';
import { isExpired, isPressing, type Alert } from '@incident/core/records/alert';
import { awaitsAnswerFrom } from '@incident/core/rules/urgency';
import { compareCodes } from '@incident/core/text/order';
import { useMemo } from 'react';
import { useNow } from '../hooks/useNow';
import { useMe, useRecords } from './records';

/** The urgent reports that this member can answer, the one that has waited longest first. */
export function useAwaitingAnswer(): readonly Incident[] {
  const me = useMe();
  const incidents = useRecords('incident');
  return useMemo(
    () =>
      incidents
        .filter((incident) => awaitsAnswerFrom(me, incident))
        .sort((a, b) => compareCodes(a.urgentAt ?? '', b.urgentAt ?? '')),
    [incidents, me],
  );
}

/** What is under the bell. An urgent report stands in for its alerts until it is answered, so clearing cannot hide it. */
export function useBell(): { waiting: readonly Incident[]; alerts: Alert[] } {
  const waiting = useAwaitingAnswer();
  const now = useNow();
  const all = useRecords('alert');
  return useMemo(() => {
    const ids = new Set<string | undefined>(waiting.map(({ id }) => id));
    // A device that was away for long may never hear that the server pruned these.
    const current = all.filter((alert) => !isExpired(alert, now));
    return { waiting, alerts: current.filter((alert) => !isPressing(alert) || !ids.has(alert.incidentId)) };
  }, [all, waiting, now]);
}
