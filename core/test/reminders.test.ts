import { describe, expect, test } from 'vitest';
import { byMorning, reminderTimes } from '../src/notifications/reminders';
import { isOverdue } from '../src/rules/status';
import { formatDate } from '../src/text/format';
import { dayIn } from '../src/time/calendar';

const open = (id: string, dueDate: string) => ({ id, dueDate, status: 'open' as const });
const timeOf = (dueDate: string, timeZone: string, now: string) =>
  new Date(reminderTimes([open('a', dueDate)], timeZone, Date.parse(now)).get('a') ?? NaN).toISOString();

describe('an action due on the night that the clocks change', () => {
  const action = open('a', '2027-03-28');

  test.each([
    ['Europe/Amsterdam', '2027-03-29T06:00:00.000Z'],
    ['Europe/London', '2027-03-29T07:00:00.000Z'],
    ['America/Curacao', '2027-03-29T12:00:00.000Z'],
    ['Pacific/Auckland', '2027-03-28T19:00:00.000Z'],
  ])('keeps its date in %s, and is reminded of at 08:00 on the 29th', (timeZone, expected) => {
    expect(formatDate(action.dueDate, 'date', 'en', timeZone)).toBe('28 Mar 2027');
    expect(timeOf(action.dueDate, timeZone, '2027-03-20T12:00:00Z')).toBe(expected);
  });

  test('is overdue from midnight on the 29th, after a day of 23 hours', () => {
    const overdueAt = (instant: string) => isOverdue(action, dayIn('Europe/Amsterdam', instant));
    expect([overdueAt('2027-03-28T21:59:59Z'), overdueAt('2027-03-28T22:00:00Z')]).toEqual([false, true]);
  });

  test('one due the day before is reminded of at 08:00 summer time', () => {
    expect(timeOf('2027-03-27', 'Europe/Amsterdam', '2027-03-27T12:00:00Z')).toBe('2027-03-28T06:00:00.000Z');
  });
});

test('an action that is overdue already is reminded of at the next 08:00', () => {
  expect(timeOf('2027-01-01', 'UTC', '2027-01-06T07:59:00Z')).toBe('2027-01-06T08:00:00.000Z');
  expect(timeOf('2027-01-01', 'UTC', '2027-01-06T08:00:00Z')).toBe('2027-01-07T08:00:00.000Z');
});

test('open actions are grouped per morning, soonest first', () => {
  const done = { ...open('done', '2027-01-07'), status: 'done' as const };
  const actions = [
    open('later', '2027-02-01'),
    open('today', '2027-01-06'),
    open('late', '2026-12-01'),
    done,
  ];
  expect(byMorning(reminderTimes(actions, 'UTC', Date.parse('2027-01-06T12:00:00Z')))).toEqual([
    { at: Date.parse('2027-01-07T08:00:00Z'), actionIds: ['today', 'late'] },
    { at: Date.parse('2027-02-02T08:00:00Z'), actionIds: ['later'] },
  ]);
});
