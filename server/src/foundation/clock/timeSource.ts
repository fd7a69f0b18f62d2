import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { HOUR } from '@incident/core/time/calendar';

/** All in milliseconds. */
export interface TimeSource {
  wall(): number;
  /** Counts the time that the process has run, whatever is done to the clock. */
  running(): number;
  /** No true time is earlier than this. */
  installedAt: number;
}

export function systemTime(): TimeSource {
  let [total, last] = [0, performance.now()];
  return {
    wall: () => Date.now(),
    running() {
      const [before, reading] = [last, (last = performance.now())];
      // A server reads its clock every second, so a long step is a machine that was paused or moved.
      if (reading > before && reading - before < HOUR) total += reading - before;
      return total;
    },
    installedAt: statSync(fileURLToPath(import.meta.url)).mtimeMs,
  };
}

/** For a clock that is played, as in the demo's history: however it moves, that much time has passed. */
export const playedTime = (now: () => number): TimeSource => ({ wall: now, running: now, installedAt: 0 });
