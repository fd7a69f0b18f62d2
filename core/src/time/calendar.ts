/** A plain date, `2027-01-07`. These sort and compare as text. */
export type Day = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

interface Zone {
  clock: Intl.DateTimeFormat;
  /** By UTC day; `null` for a day on which the offset changes. */
  offsets: Map<number, number | null>;
}

const zones = new Map<string, Zone>();

function zoneOf(name: string): Zone {
  let zone = zones.get(name);
  if (!zone) {
    const clock = new Intl.DateTimeFormat('en-US', {
      // An old phone may not know a renamed zone. Its own is the best guess, and the app must still open.
      timeZone: isTimeZone(name) ? name : undefined,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    zones.set(name, (zone = { clock, offsets: new Map() }));
  }
  return zone;
}

/** Read off the zone's clock. Zone libraries ask Intl for the offset's name, which on Hermes takes polyfills. */
function readOffset({ clock }: Zone, time: number): number {
  const [month = 0, date, year = 0, hours = 0, minutes, seconds] = clock
    .format(time)
    .match(/\d+/g)!
    .map(Number);
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, date, hours % 24, minutes, seconds) - Math.floor(time / 1000) * 1000;
}

/** Asking Intl is slow, so the offset is remembered for each day on which it does not change. */
function offsetAt(timeZone: string, time: number): number {
  const zone = zoneOf(timeZone);
  const day = Math.floor(time / DAY);
  let offset = zone.offsets.get(day);
  if (offset === undefined) {
    const atStart = readOffset(zone, day * DAY);
    offset = atStart === readOffset(zone, (day + 1) * DAY) ? atStart : null;
    zone.offsets.set(day, offset);
  }
  return offset ?? readOffset(zone, time);
}

/** Writing a date out is slow, and a register has far fewer days than records. */
const writtenDays = new Map<number, Day>();
const MOST_WRITTEN = 20_000;

function dayOfUtc(time: number): Day {
  const number = Math.floor(time / DAY);
  let day = writtenDays.get(number);
  if (day === undefined) {
    if (writtenDays.size >= MOST_WRITTEN) writtenDays.clear();
    writtenDays.set(number, (day = new Date(time).toISOString().slice(0, 10)));
  }
  return day;
}

/** The date on the wall in `timeZone` at an instant. */
export function dayIn(timeZone: string, instant: string | number): Day {
  const time = typeof instant === 'string' ? Date.parse(instant) : instant;
  return dayOfUtc(time + offsetAt(timeZone, time));
}

/** Whether this device's clock reads as those in `timeZone` at an instant. */
export function isOwnClock(timeZone: string, instant: string): boolean {
  const date = new Date(instant);
  return offsetAt(timeZone, date.getTime()) === -date.getTimezoneOffset() * MINUTE;
}

/** A date whose UTC fields read as the clocks in `timeZone` did at an instant. */
export function wallClock(timeZone: string, instant: string | number | Date): Date {
  const time = new Date(instant).getTime();
  return new Date(time + offsetAt(timeZone, time));
}

/**
 * The instant at which the clocks in `timeZone` show this day and time. Of a time that occurs twice it gives
 * the first, and a time that the clocks skip moves forward with them.
 */
export function instantIn(timeZone: string, day: Day, hours = 0, minutes = 0, seconds = 0): number {
  const wall = Date.parse(day) + hours * HOUR + minutes * MINUTE + seconds * 1000;
  const [before, after] = [offsetAt(timeZone, wall - DAY), offsetAt(timeZone, wall + DAY)];
  const holds = (offset: number) => offsetAt(timeZone, wall - offset) === offset;
  return wall - (holds(before) || !holds(after) ? before : after);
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
