import { easter } from 'date-easter';
import { addDays, type Day } from './calendar';

const weekdayOf = (day: Day) => new Date(day).getUTCDay();
const isWeekday = (day: Day) => weekdayOf(day) % 6 !== 0;

/** Algemene termijnenwet art. 3. King's Day moves from a Sunday to the Saturday, which is no working day either. */
function dutchHolidays(year: number): Day[] {
  const easterSunday = easter(year).toString();
  return [
    ...['01-01', '04-27', '05-05', '12-25', '12-26'].map((date) => `${year}-${date}`),
    // Good Friday, Easter Monday, Ascension Day and Whit Monday.
    ...[-2, 1, 39, 50].map((days) => addDays(easterSunday, days)),
  ];
}

const HOLIDAYS: Partial<Record<string, (year: number) => Day[]>> = { NL: dutchHolidays };

const yearOf = (day: Day) => Number(day.slice(0, 4));

/** How many of the `days` days from `first` on are a Monday to Friday and no public holiday. */
export function workingDaysIn(country: string, first: Day, days: number): number {
  const end = addDays(first, days);
  let count = Math.floor(days / 7) * 5;
  for (let offset = 0; offset < days % 7; offset++) if (isWeekday(addDays(first, offset))) count++;
  for (let year = yearOf(first); year <= yearOf(end); year++) {
    // Ascension Day can fall on 5 May.
    for (const day of new Set(HOLIDAYS[country]?.(year)))
      if (day >= first && day < end && isWeekday(day)) count--;
  }
  return count;
}

/** The last day of a term of `count` working days that starts the day after `day`. */
export function addWorkingDays(country: string, day: Day, count: number): Day {
  let last = day;
  for (let left = count; left > 0; left -= workingDaysIn(country, last, 1)) last = addDays(last, 1);
  return last;
}
