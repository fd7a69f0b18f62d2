import { expect, test } from 'vitest';
import { monthsUntil, parseTypedDay, parseTypedTime, yearFrom, yearUntil } from '../src/time/typed';

const today = '2027-06-15';

test.each(['7-1-2027', '07/01/27', '7.1', ' 7 Jan 2027', '7 januari', '07012027', '070127', '2027-01-07'])(
  '%s is 7 January',
  (typed) => expect(parseTypedDay(typed, today)).toBe('2027-01-07'),
);

test('Dutch months and last century are understood', () => {
  expect(parseTypedDay('3 mrt. 85', today)).toBe('1985-03-03');
  expect(parseTypedDay('29 feb 28', today)).toBe('2028-02-29');
});

test.each(['', '7', '29-2-2027', '1-13-2027', '0-1-2027', '7 ma', '7 foo 2027', '7-1-202', '7-1-0202'])(
  '"%s" is no date',
  (typed) => expect(parseTypedDay(typed, today)).toBeUndefined(),
);

test.each([
  ['14:30', '14:30'],
  ['14.30', '14:30'],
  ['1430', '14:30'],
  ['930', '09:30'],
  ['14u30', '14:30'],
  ['14', '14:00'],
  ['2:30 pm', '14:30'],
  ['12am', '00:00'],
  ['24:00', undefined],
  ['9:60', undefined],
  ['9:5', undefined],
  ['', undefined],
])('the time "%s" reads as %s', (typed, time) => expect(parseTypedTime(typed)).toBe(time));

test.each([
  ['21-12', 'since an incident in December', { from: '2026-12-18', to: '2027-01-06' }, '2026-12-21'],
  ['21-12', 'since an incident today', { from: '2027-01-06', to: '2027-01-06' }, '2026-12-21'],
  ['7-1', 'since an incident today', { from: '2027-01-06', to: '2027-01-06' }, '2027-01-07'],
  ['21-12', 'since an incident two winters ago', { from: '2025-12-18', to: '2027-01-06' }, '2025-12-21'],
  ['3-3', 'since an incident last February', { from: '2026-02-10', to: '2027-01-06' }, '2026-03-03'],
  ['21-12', 'as a deadline', yearFrom('2027-01-06'), '2027-12-21'],
  ['5 jan', 'as a deadline', yearFrom('2027-01-06'), '2028-01-05'],
  ['6-1', 'as a deadline', yearFrom('2027-01-06'), '2027-01-06'],
  ['1-2', 'as the start of a period', yearUntil('2027-01-06'), '2026-02-01'],
  ['1-4', 'as the day of a report', monthsUntil('2027-01-06'), '2026-04-01'],
  ['7-1', 'as the day of a report', monthsUntil('2027-01-06'), '2027-01-07'],
  ['29-2', 'as a deadline', yearFrom('2027-06-01'), '2028-02-29'],
  ['21-12-2027', 'since an incident today', { from: '2027-01-06', to: '2027-01-06' }, '2027-12-21'],
])('on 6 January 2027, %s %s', (typed, _question, likely, day) =>
  expect(parseTypedDay(typed, '2027-01-06', likely)).toBe(day),
);
