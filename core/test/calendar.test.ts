import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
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

test.each([
  ['Europe/Amsterdam', '2027-03-28', 2, 30, '2027-03-28T01:30:00.000Z'],
  ['Europe/Amsterdam', '2026-10-25', 2, 30, '2026-10-25T00:30:00.000Z'],
  ['Europe/Amsterdam', '2026-10-25', 3, 0, '2026-10-25T02:00:00.000Z'],
  ['America/Santiago', '2026-09-06', 0, 0, '2026-09-06T04:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-07', 0, 0, '2027-01-06T18:15:00.000Z'],
])('in %s, %s %i:%i is %s', (zone, day, hours, minutes, instant) => {
  expect(new Date(instantIn(zone, day, hours, minutes)).toISOString()).toBe(instant);
});

test('zones work on an engine whose Intl cannot name an offset, or does not know the zone', () => {
  const Full = Intl.DateTimeFormat;
  const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZoneName || options?.timeZone === 'Europe/Kyiv') throw new RangeError('Not supported');
    return new Full(locale, options);
  });
  onTestFinished(() => spy.mockRestore());
  const instant = '2027-01-07T15:05:00Z';
  expect(dayIn('Asia/Tokyo', instant)).toBe('2027-01-08');
  expect(formatDate(instant, 'dateTime', 'en', 'Asia/Tokyo')).toBe('8 Jan 2027, 00:05');
  expect(formatDate(instant, 'dateTime', 'en', 'Europe/Kyiv')).toBe(formatDate(instant, 'dateTime', 'en'));
});
