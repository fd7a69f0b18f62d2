import { setImmediate } from 'node:timers/promises';
import { takeTurns } from '@incident/core/time/turns';

/** Ends the pause on a quiet server, where a turn takes microseconds. */
const MOST_TURNS = 50;
/** Ends it on a busy one, so that long work still gets done. */
const MOST_MILLISECONDS = 50;

async function pause() {
  const end = performance.now() + MOST_MILLISECONDS;
  for (let turn = 0; turn < MOST_TURNS && performance.now() < end; turn++) await setImmediate();
}

const inTurn = takeTurns();

/**
 * Long work awaits this between its slices. A report takes several turns of the event loop, and each new connection
 * one more. With one turn's pause it would wait, in each of them, for a slice of everything that is under way.
 */
export const giveWay = () => inTurn(pause);
