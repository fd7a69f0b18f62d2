import { TZDate } from '@date-fns/tz/date';
import { tzOffset } from '@date-fns/tz/tzOffset';

/** A plain date, `2027-01-07`. These sort and compare as text. */
export type Day = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const offsetsByZone = new Map<string, Map<number, number | null>>();

/** Asking Intl is slow, so the offset is remembered for each day on which it does not change. */
function offsetAt(timeZone: string, time: number): number {
  let offsets = offsetsByZone.get(timeZone);
  if (!offsets) offsetsByZone.set(timeZone, (offsets = new Map()));
  const day = Math.floor(time / DAY);
  let offset = offsets.get(day);
  if (offset === undefined) {
    const atStart = tzOffset(timeZone, new Date(day * DAY));
    offset = atStart === tzOffset(timeZone, new Date((day + 1) * DAY)) ? atStart : null;
    offsets.set(day, offset);
  }
  return (offset ?? tzOffset(timeZone, new Date(time))) * MINUTE;
}

function dayOfUtc(time: number): Day {
  return new Date(time).toISOString().slice(0, 10);
}

/** The date on the wall in `timeZone` at an instant. */
export function dayIn(timeZone: string, instant: string | number): Day {
  const time = typeof instant === 'string' ? Date.parse(instant) : instant;
  return dayOfUtc(time + offsetAt(timeZone, time));
}

/** A date whose UTC fields read as the clocks in `timeZone` did at an instant. */
export function wallClock(timeZone: string, instant: string): Date {
  const time = Date.parse(instant);
  return new Date(time + offsetAt(timeZone, time));
}

/** The instant at which the clocks in `timeZone` show this day and time. */
export function instantIn(timeZone: string, day: Day, hours = 0, minutes = 0, seconds = 0): number {
  const utc = new Date(day);
  const [year, month, date] = [utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate()];
  return new TZDate(year, month, date, hours, minutes, seconds, timeZone).getTime();
}

export function addDays(day: Day, days: number): Day {
  return dayOfUtc(Date.parse(day) + days * DAY);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
