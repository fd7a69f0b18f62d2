import { Refusal } from '../problems';
import { inUtc } from '../records/values';
import type { Authority } from './kind';
import { MINUTE } from '../time/calendar';
import type { Change } from '../sync/protocol';

type Clocks = Pick<Authority, 'now' | 'sentAt'>;

/** A difference this small is the request's travel time, not a wrong clock. */
const TRAVEL_TIME = 2000;
/** Times are picked in whole minutes, and read a moment before the change is made. */
const SLACK = MINUTE;

function offsetOf({ now, sentAt = now }: Clocks): number {
  return Math.abs(now - sentAt) <= TRAVEL_TIME ? 0 : now - sentAt;
}

let last = { time: NaN, instant: '' };

/** All of a push asks for the same moment several times, and writing a date is slow. */
export function instantAt(time: number): string {
  if (time !== last.time) last = { time, instant: new Date(time).toISOString() };
  return last.instant;
}

/** A reading of the device's clock, moved to the server's clock and capped at now. */
export function correctClock(reading: string, clocks: Clocks | undefined): string {
  if (!clocks) return reading;
  const time = Date.parse(reading);
  const corrected = Math.min(time + offsetOf(clocks), clocks.now);
  return corrected === time ? inUtc(reading) : instantAt(corrected);
}

/**
 * "Now" is corrected like any clock reading. A picked time is taken as true, and corrected only if it would
 * otherwise lie in the future. A time that is in the future on both clocks is refused.
 */
export function correctOccurredAt(occurredAt: string, change: Change, clocks: Clocks | undefined): string {
  const [time, madeAt] = [Date.parse(occurredAt), Date.parse(change.at)];
  const now = clocks?.now ?? madeAt;
  if (time > Math.max(madeAt, now) + SLACK) throw new Refusal('in_future', { field: 'occurredAt' });
  const fromClock = change.fromClock ?? Math.abs(time - madeAt) <= SLACK;
  return fromClock || time > now ? correctClock(occurredAt, clocks) : occurredAt;
}
