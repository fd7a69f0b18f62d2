import { fold } from '../text/fold';
import { DAY, HOUR, instantIn, MINUTE, addDays, type Day } from '../time/calendar';
import { parseTypedDay, parseTypedTime } from '../time/typed';
import { textOf, type Cell } from './cells';
import type { DateOrder } from './protocol';

/** A date cell taken apart. `07/01/27` has a day for each order; `7 jan 2027` has the same day for all. */
export interface Moment {
  days: Record<DateOrder, Day | undefined>;
  /** Milliseconds on the clock since midnight. */
  time?: number;
  /** Milliseconds ahead of UTC, where the cell names its zone. */
  offset?: number;
  /** The cell says more than could be read, as in `7-1-2027 in the morning`. */
  rough?: boolean;
  /** All in digits, with a year that does not come first in full. */
  numeric?: boolean;
}

const LONGEST = 60;
const WEEKDAY = /^(?:(?:ma|di|wo|do|vr|za|zo)|[a-z]{3,6}dag|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)[.,]* /;
const DATE =
  /^(?:(\d{4}[-/. ]\d{1,2}[-/. ]\d{1,2})|(\d{1,2})(?:st|nd|rd|th|e)?[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ']+(\d{4}|\d{2})|([a-z]{3,9})[-. ]+(\d{1,2})(?:st|nd|rd|th)?[-, ]+(\d{4}|\d{2})|((?:19|20)\d{2})([01]\d)([0-3]\d))(?:(?:t|,? (?:om |at |- )?)(.+))?$/;
const ZONE = / ?(?:z|utc|gmt|(?:utc|gmt)?([+-])([01]?\d)(?::?([0-5]\d))?)$/;
const SECONDS = /^(\d{1,2}[:.]\d{2})[:.]([0-5]\d)(?:[.,]\d+)?(.*)$/;
const ABOUT = /^(?:ca|circa|rond|omstreeks|ongeveer|about|approx|around|[~±])\.? ?/;
const CLOCK_AMONG_WORDS =
  /(?<![\d.:/])(?:\d{1,2}[:.hu]\d{2}(?![./-]?\d{3}|\d)(?: ?[ap]m\b)?|\d{1,2} ?(?:uur|u|h|[ap]m)\b)/;
const AFTER_NOON = /middag|avond|afternoon|evening/;
const SERIAL = /^\d{5}(?:[.,]\d+)?$/;
/** A spreadsheet counts days from here. Outside 1954 to 2064, a bare number is more likely something else. */
const SERIALS = { zero: '1899-12-30', from: 20_000, to: 60_000 };

const inWholeSeconds = (fractionOfDay: number) => Math.round((fractionOfDay * DAY) / 1000) * 1000;

function parseClock(text: string): number | undefined {
  const [, minutes, seconds = '0', rest = ''] = SECONDS.exec(text) ?? [];
  const clock = parseTypedTime(minutes ? minutes + rest : text);
  if (!clock) return undefined;
  return Number(clock.slice(0, 2)) * HOUR + Number(clock.slice(3)) * MINUTE + Number(seconds) * 1000;
}

/** A cell of a column that holds only the time. */
export function parseTimeCell(cell: Cell, today: Day): number | undefined {
  if (typeof cell === 'number' && cell >= 0 && cell < 1) return inWholeSeconds(cell);
  // Typed as 14.30, a spreadsheet keeps 14.3.
  const text = typeof cell === 'number' && !Number.isInteger(cell) ? cell.toFixed(2) : textOf(cell);
  return text.length > LONGEST ? undefined : (parseClock(text) ?? parseMoment(text, today)?.time);
}

/** The first clock time in `ca. 14:00`, `14:00-14:30` or `2 uur 's middags`. */
export function timeAmongWords(cell: Cell): number | undefined {
  const text = fold(textOf(cell));
  const time = parseClock(CLOCK_AMONG_WORDS.exec(text)?.[0] ?? '');
  return time !== undefined && time < 12 * HOUR && AFTER_NOON.test(text) ? time + 12 * HOUR : time;
}

function parseSerial(text: string): Moment | undefined {
  const serial = Number(text.replace(',', '.'));
  if (serial < SERIALS.from || serial > SERIALS.to) return undefined;
  const day = addDays(SERIALS.zero, Math.floor(serial));
  return {
    days: { dmy: day, mdy: day, ymd: day },
    time: serial % 1 ? inWholeSeconds(serial % 1) : undefined,
  };
}

function daysOf(match: RegExpExecArray, today: Day): Moment['days'] {
  const [, yearFirst, first, second, year, monthName, dayOfMonth, lateYear] = match;
  const read = (text: string) => parseTypedDay(text, today);
  if (first && Number(second)) {
    const isPadded = [first, second, year].every((part) => part?.length === 2);
    return {
      dmy: read(`${first}-${second}-${year}`),
      mdy: read(`${second}-${first}-${year}`),
      ymd: isPadded ? read(`${year}-${second}-${first}`) : undefined,
    };
  }
  const spelled = first
    ? `${first} ${second} ${year}`
    : monthName && `${dayOfMonth} ${monthName} ${lateYear}`;
  const day = read(yearFirst ?? spelled ?? match.slice(8, 11).join('-'));
  return { dmy: day, mdy: day, ymd: day };
}

/** Unlike a typed date, one in a register needs its year. */
export function parseMoment(cell: Cell, today: Day): Moment | undefined {
  const text = fold(textOf(cell));
  if (text.length > LONGEST) return undefined;
  if (SERIAL.test(text)) return parseSerial(text);
  const match = DATE.exec(text.replace(ABOUT, '').replace(WEEKDAY, ''));
  const days = match && daysOf(match, today);
  if (!days?.dmy && !days?.mdy && !days?.ymd) return undefined;
  const date = { days, rough: ABOUT.test(text), numeric: Number(match?.[3]) > 0 };
  const clock = match?.[11];
  if (!clock) return date;

  const zone = ZONE.exec(clock);
  const time = parseClock(zone ? clock.slice(0, zone.index) : clock);
  // `14:00-14:30` is a span of time: no zone lies that far behind.
  if (time === undefined || (zone?.[1] === '-' && Number(zone[2]) > 12))
    return { ...date, time: timeAmongWords(clock), rough: true };
  const [, sign, hours = 0, minutes = 0] = zone ?? [];
  const ahead = Number(hours) * HOUR + Number(minutes) * MINUTE;
  return { ...date, time, offset: zone ? (sign === '-' ? -ahead : ahead) : undefined };
}

/** Turns a day and a clock time in a zone into an instant. Asking Intl is slow, so each midnight is kept. */
export function clockIn(timeZone: string): (day: Day, time: number) => number {
  const midnights = new Map<Day, number | null>();
  return (day, time) => {
    let midnight = midnights.get(day);
    if (midnight === undefined) {
      const start = instantIn(timeZone, day);
      midnight = instantIn(timeZone, addDays(day, 1)) - start === DAY ? start : null;
      midnights.set(day, midnight);
    }
    if (midnight !== null) return midnight + time;
    const clock = new Date(time);
    return instantIn(timeZone, day, clock.getUTCHours(), clock.getUTCMinutes(), clock.getUTCSeconds());
  };
}
