import { fold } from '../text/fold';
import type { Day } from './calendar';

/** English and Dutch, so that either is understood whichever language the app is in. */
const monthNames = [
  'january januari',
  'february februari',
  'march maart mrt',
  'april',
  'may mei',
  'june juni',
  'july juli',
  'august augustus',
  'september',
  'october oktober',
  'november',
  'december',
].map((names) => names.split(' '));

const YEAR_FIRST = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/;
const DAY_FIRST = /^(\d{1,2})[-/. ]+(\d{1,2}|[a-z]{3,9})(?:[-/., ]+(\d{4}|\d{2}))?$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{4}|\d{2})?$/;
const TIME = /^(\d{1,2}?)(?:[:.,hu ]?(\d{2}))?\s*(?:([ap])\.?m\.?|h|u|uur)?$/;
const YEARS_AHEAD = 20;

const twoDigits = (value: number) => String(value).padStart(2, '0');

function monthOf(text: string): number {
  return Number(text) || monthNames.findIndex((names) => names.some((name) => name.startsWith(text))) + 1;
}

function yearOf(text: string | undefined, thisYear: number): number {
  if (text === undefined) return thisYear;
  if (text.length === 4) return Number(text);
  const latest = thisYear + YEARS_AHEAD;
  return latest - ((latest - Number(text)) % 100);
}

/** Reads `7-1-2027`, `7/1/27`, `7 jan`, `07012027` or `2027-01-07`. The day always comes before the month. */
export function parseTypedDay(typed: string, today: Day): Day | undefined {
  const text = fold(typed.trim());
  const [date, month, year] =
    YEAR_FIRST.exec(text)?.slice(1).reverse() ??
    (DAY_FIRST.exec(text) ?? DIGITS_ONLY.exec(text))?.slice(1) ??
    [];
  if (!date || !month) return undefined;
  const fullYear = yearOf(year, Number(today.slice(0, 4)));
  if (fullYear < 1900 || fullYear >= 2200) return undefined;
  const day = `${fullYear}-${twoDigits(monthOf(month))}-${twoDigits(Number(date))}`;
  const existing = new Date(Date.UTC(fullYear, monthOf(month) - 1, Number(date))).toISOString();
  return existing.startsWith(day) ? day : undefined;
}

export const clockTime = (hours: number, minutes: number) => `${twoDigits(hours)}:${twoDigits(minutes)}`;

/** Reads `14:30`, `14.30`, `1430`, `14u30`, `9` or `2:30 pm` as `HH:mm`. */
export function parseTypedTime(typed: string): string | undefined {
  const [, hourText, minuteText = '0', half] = TIME.exec(typed.trim().toLowerCase()) ?? [];
  const [hours, minutes] = [Number(hourText), Number(minuteText)];
  if (!hourText || minutes > 59 || hours > (half ? 12 : 23)) return undefined;
  return clockTime(half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours, minutes);
}
