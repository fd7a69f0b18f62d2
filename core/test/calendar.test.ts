import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDate, formatNumber } from '../src/text/format';
import { dayIn, instantIn } from '../src/time/calendar';

test('the day in a zone agrees with Intl, round the clock changes too', () => {
  const zones = [
    'Europe/Amsterdam',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Pago_Pago',
  ];
  const instants = fc.integer({ min: Date.UTC(2026, 2, 1), max: Date.UTC(2027, 4, 1) });
  const agrees = (timeZone, time) =>
    dayIn(timeZone, time) === new Date(time).toLocaleDateString('sv', { timeZone });
  fc.assert(fc.property(fc.constantFrom(...zones), instants, agrees), { seed: 7, numRuns: 2000 });
});

test('08:00 on the day the clocks go forward is summer time', () => {
  expect(new Date(instantIn('Europe/Amsterdam', '2027-03-28', 8)).toISOString()).toBe(
    '2027-03-28T06:00:00.000Z',
  );
});

test('dates and numbers follow the language, and a plain date ignores the zone', () => {
  expect(formatDate('2027-01-07T13:30:00Z', 'dateTime', 'nl', 'Europe/Amsterdam')).toBe('7 jan 2027, 14:30');
  expect(formatDate('2027-03-28', 'date', 'en', 'Pacific/Pago_Pago')).toBe('28 Mar 2027');
  expect([formatNumber(1209.38, 'nl'), formatNumber(1209.38, 'en')]).toEqual(['1.209,4', '1,209.4']);
});
