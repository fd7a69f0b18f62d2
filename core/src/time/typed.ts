import { fold } from '../text/fold';
import { spellingsOf } from '../text/languages';
import { compareCodes } from '../text/order';
import { labelsFor } from '../text/vocabulary';
import { addDays, type Day } from './calendar';

/** In every language, whichever the app is in. An entry may list several spellings. */
const monthNames = Object.values(labelsFor('typedMonth')).map((month) =>
  spellingsOf(month).flatMap((names) => names.split(' ')),
);

const YEAR_FIRST = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/;
const DAY_FIRST = /^(\d{1,2})[-/. ]+(\d{1,2}|[a-z]{3,9})(?:[-/., ]+(\d{4}|\d{2}))?$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{4}|\d{2})?$/;
const TIME = /^(\d{1,2}?)(?:[:.,hu ]?(\d{2}))?\s*(?:([ap])\.?m\.?|h|u|uur)?$/;
const YEARS_AHEAD = 20;

const twoDigits = (value: number) => String(value).padStart(2, '0');

function monthOf(text: string): number {
  return Number(text) || monthNames.findIndex((names) => names.some((name) => name.startsWith(text))) + 1;
}

function yearOf(text: string, thisYear: number): number {
  if (text.length === 4) return Number(text);
  const latest = thisYear + YEARS_AHEAD;
  return latest - ((latest - Number(text)) % 100);
}

function existingDay(year: number, month: number, date: number): Day | undefined {
  if (year < 1900 || year >= 2200) return undefined;
  const day = `${year}-${twoDigits(month)}-${twoDigits(date)}`;
  return new Date(Date.UTC(year, month - 1, date)).toISOString().startsWith(day) ? day : undefined;
}

/** The days in which the answer to a question is expected, both included. */
export interface DaySpan {
  from: Day;
  to: Day;
}

export const yearFrom = (from: Day): DaySpan => ({ from, to: addDays(from, 364) });
export const yearUntil = (to: Day): DaySpan => ({ from: addDays(to, -364), to });
/** Less than a year, so that a slip of a few days reads as the future, which is refused, and not as last year. */
export const monthsUntil = (to: Day): DaySpan => ({ from: addDays(to, -330), to });

/** The first such date within the span, or else the one nearest to it. */
function nearestTo({ from, to }: DaySpan, month: number, date: number): Day | undefined {
  const year = Number(from.slice(0, 4));
  const distance = (day: Day) =>
    Math.max(0, Date.parse(from) - Date.parse(day), Date.parse(day) - Date.parse(to));
  const days = [year - 1, year, year + 1].flatMap((near) => existingDay(near, month, date) ?? []);
  return days.sort((a, b) => distance(a) - distance(b) || compareCodes(a, b))[0];
}

/**
 * Reads `7-1-2027`, `7/1/27`, `7 jan`, `07012027` or `2027-01-07`. The day always comes before the month. A date
 * without a year takes the year that puts it in the `likely` days, or nearest to them.
 */
export function parseTypedDay(
  typed: string,
  today: Day,
  likely: DaySpan = { from: today, to: today },
): Day | undefined {
  const text = fold(typed.trim());
  const [date, month, year] =
    YEAR_FIRST.exec(text)?.slice(1).reverse() ??
    (DAY_FIRST.exec(text) ?? DIGITS_ONLY.exec(text))?.slice(1) ??
    [];
  if (!date || !month) return undefined;
  return year === undefined
    ? nearestTo(likely, monthOf(month), Number(date))
    : existingDay(yearOf(year, Number(today.slice(0, 4))), monthOf(month), Number(date));
}

export const clockTime = (hours: number, minutes: number) => `${twoDigits(hours)}:${twoDigits(minutes)}`;

/** Reads `14:30`, `14.30`, `1430`, `14u30`, `9` or `2:30 pm` as `HH:mm`. */
export function parseTypedTime(typed: string): string | undefined {
  const [, hourText, minuteText = '0', half] = TIME.exec(typed.trim().toLowerCase()) ?? [];
  const [hours, minutes] = [Number(hourText), Number(minuteText)];
  if (!hourText || minutes > 59 || hours > (half ? 12 : 23)) return undefined;
  return clockTime(half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours, minutes);
}
