import type { Incident } from '@incident/core/records/incident';
import { useEffect, useState } from 'react';
import { currentRecords } from './records';

const AT_ONCE = 500;

type Prepare = (incident: Incident) => unknown;

/** Runs `prepare` on every incident, a few at a time, so that a tap never waits. Gives the last one that finished. */
export function usePrepared(prepare: Prepare): Prepare | undefined {
  const [finished, setFinished] = useState<Prepare>();
  useEffect(() => {
    const incidents = currentRecords().list('incident');
    const prepareFrom = (start: number) => {
      const end = start + AT_ONCE;
      for (const incident of incidents.slice(start, end)) prepare(incident);
      if (end < incidents.length) timer = setTimeout(prepareFrom, 0, end);
      else setFinished(() => prepare);
    };
    let timer = setTimeout(prepareFrom, 0, 0);
    return () => clearTimeout(timer);
  }, [prepare]);
  return finished;
}
