import { expect, test } from 'vitest';
import { parseTypedDay, parseTypedTime } from '../src/time/typed';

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
