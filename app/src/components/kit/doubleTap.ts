import { size } from '../../theme';
import { shieldSpot } from './tapShield';

/** What desktop systems allow between the clicks of a pair, by default. */
const DOUBLE_TAP_TIME = 500;
const REACH = size.touch / 2;

export type Tap = { nativeEvent: { pageX?: number; pageY?: number; timestamp?: number }; timeStamp: number };

let last: { x: number; y: number; at: number } | undefined;

/**
 * Whether a press counts. The second tap of a double tap does not, whichever control lies under the finger
 * by then. A tap elsewhere counts at once, and so does a key, which has no position.
 */
export function countsAsTap(event: Tap | undefined): boolean {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  if (!event || !x || !y) return true;
  // The event's own time, since a slow phone may be busy with the first tap for a long while.
  const at = timestamp ?? event.timeStamp;
  if (last && Math.abs(at - last.at) < DOUBLE_TAP_TIME && Math.hypot(x - last.x, y - last.y) <= REACH)
    return false;
  last = { x, y, at };
  shieldSpot(x, y, REACH, DOUBLE_TAP_TIME);
  return true;
}
