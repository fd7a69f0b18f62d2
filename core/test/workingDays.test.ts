import { expect, test } from 'vitest';
import { addWorkingDays, workingDaysIn } from '../src/time/workingDays';

test.each([
  ['an ordinary fortnight', 'NL', '2027-01-08', 14, 10],
  ['Good Friday 26 and Easter Monday 29 March 2027', 'NL', '2027-03-25', 6, 2],
  ["King's Day, 5 May, Ascension and Whit Monday 2027", 'NL', '2027-04-26', 28, 16],
  ['Christmas on a Friday and Saturday, and New Year', 'NL', '2026-12-21', 14, 8],
  ['Ascension Day on 5 May 2016', 'NL', '2016-05-02', 7, 4],
  ['a return on a holiday', 'NL', '2027-04-26', 1, 1],
  ['a country whose holidays are not known', 'BE', '2027-04-26', 28, 20],
])('working days: %s', (_name, country, first, days, expected) => {
  expect(workingDaysIn(country, first, days)).toBe(expected);
});

test('a term in working days skips weekends and holidays', () => {
  expect(addWorkingDays('NL', '2027-01-08', 15)).toBe('2027-01-29');
  expect(addWorkingDays('NL', '2027-03-25', 1)).toBe('2027-03-30');
});
