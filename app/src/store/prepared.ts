import type { Incident } from '@incident/core/records/incident';
import { useEffect, useReducer } from 'react';
import { currentRecords, useRecords } from './records';

/** So many new incidents can be worked out while a screen is drawn. */
const AT_ONCE = 500;
const SLICE_MS = 8;

type Prepare = (incident: Incident) => unknown;

/** How many incidents there were when each was last up to date. */
const reached = new WeakMap<Prepare, number>();

/**
 * Runs `prepare`, which must remember its results, on every incident in short slices, so that a tap never waits.
 * False until that is done, and again after a download or an import has brought many more.
 */
export function usePrepared(prepare: Prepare): boolean {
  const total = useRecords('incident').length;
  const [passes, notePass] = useReducer((count: number) => count + 1, 0);
  const isReady = total - (reached.get(prepare) ?? 0) <= AT_ONCE;

  useEffect(() => {
    if (isReady) reached.set(prepare, total);
  }, [prepare, isReady, total]);

  useEffect(() => {
    if (isReady) return undefined;
    const incidents = currentRecords().list('incident');
    let index = 0;
    function goOn() {
      const until = performance.now() + SLICE_MS;
      while (index < incidents.length && performance.now() < until) prepare(incidents[index++]!);
      if (index < incidents.length) timer = setTimeout(goOn, 0);
      else {
        reached.set(prepare, incidents.length);
        notePass();
      }
    }
    let timer = setTimeout(goOn, 0);
    return () => clearTimeout(timer);
  }, [prepare, isReady, passes]);

  return isReady;
}
