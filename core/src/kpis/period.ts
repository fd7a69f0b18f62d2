import { addDays, daysBetween, type Day } from '../time/calendar';

/** A calendar month, `2027-01`. */
export type Month = string;

/** Dates in the organisation's zone, both included. */
export interface Period {
  from: Day;
  to: Day;
}

export const periodPresets = [
  'last12',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
export type PeriodPreset = (typeof periodPresets)[number];

export const monthOf = (day: Day): Month => day.slice(0, 7);
const monthNumber = (month: Month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

export function addMonths(month: Month, months: number): Month {
  const number = monthNumber(month) + months;
  return `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;
}

export const monthsApart = (first: Month, last: Month) => monthNumber(last) - monthNumber(first);

export function monthsFrom(first: Month, last: Month): Month[] {
  return Array.from({ length: Math.max(0, monthsApart(first, last) + 1) }, (_, index) =>
    addMonths(first, index),
  );
}

export const monthsIn = ({ from, to }: Period) => monthsFrom(monthOf(from), monthOf(to));

export function wholeMonths(first: Month, last = first): Period {
  return { from: `${first}-01`, to: addDays(`${addMonths(last, 1)}-01`, -1) };
}

export const wholeYear = (year: number) => wholeMonths(`${year}-01`, `${year}-12`);

export function overlap(one: Period, other: Period): Period {
  return { from: one.from > other.from ? one.from : other.from, to: one.to < other.to ? one.to : other.to };
}

export const isIn = (day: Day, { from, to }: Period) => day >= from && day <= to;

export function presetPeriod(preset: PeriodPreset, today: Day): Period {
  const month = monthOf(today);
  const year = Number(today.slice(0, 4));
  const quarter = addMonths(month, -(monthNumber(month) % 3));
  switch (preset) {
    case 'last12':
      return { from: `${addMonths(month, -11)}-01`, to: today };
    case 'lastMonth':
      return wholeMonths(addMonths(month, -1));
    case 'thisYear':
      return { from: `${year}-01-01`, to: today };
    case 'lastYear':
      return wholeYear(year - 1);
    case 'thisQuarter':
      return { from: `${quarter}-01`, to: today };
    case 'lastQuarter':
      return wholeMonths(addMonths(quarter, -3), addMonths(quarter, -1));
  }
}

export const TREND_MONTHS = 12;

/** What a chart over time shows: the period, or for a short one the twelve whole months that end with it. */
export function trendPeriod({ from, to }: Period): Period {
  const first = addMonths(monthOf(to), 1 - TREND_MONTHS);
  return monthOf(from) > first ? wholeMonths(first, monthOf(to)) : { from, to };
}

/**
 * The like period before. One that starts on the 1st moves back by its number of months, so that a
 * quarter meets the quarter before and an unfinished month meets the same days of an earlier month.
 * A year or quarter so far meets the same part of the one before.
 */
export function previousPeriod({ from, to }: Period, today: Day): Period {
  if (!from.endsWith('-01'))
    return { from: addDays(from, -daysBetween(from, to) - 1), to: addDays(from, -1) };
  const yearSoFar = to === today && from === `${today.slice(0, 4)}-01-01`;
  const quarterSoFar = to === today && from === presetPeriod('thisQuarter', today).from;
  const back = yearSoFar ? 12 : quarterSoFar ? 3 : monthsApart(monthOf(from), monthOf(to)) + 1;
  const moved = wholeMonths(addMonths(monthOf(from), -back), addMonths(monthOf(to), -back));
  const endsMonth = to === wholeMonths(monthOf(to)).to;
  return endsMonth ? moved : overlap(moved, { from: moved.from, to: `${monthOf(moved.to)}${to.slice(7)}` });
}
