import { MINUTE } from '@incident/core/time/calendar';
import { useSyncExternalStore } from 'react';

export function everyMinute(tick: () => void) {
  const timer = setInterval(tick, MINUTE);
  return () => clearInterval(timer);
}

/** The device's time, to the minute. */
export const useNow = (): number =>
  useSyncExternalStore(everyMinute, () => Math.floor(Date.now() / MINUTE) * MINUTE);
