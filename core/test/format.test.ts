import { afterEach, expect, test, vi } from 'vitest';
import { compareText } from '../src/text/order';

afterEach(() => vi.unstubAllGlobals());

test('a half is rounded away from zero, also where the system rounds it to even', async () => {
  // Hermes on iOS sets no rounding mode on its NSNumberFormatter, whose default is half to even.
  const options = { roundingMode: 'halfEven' };
  class OnIos extends Intl.NumberFormat {
    constructor(locale: string, asked: Intl.NumberFormatOptions) {
      super(locale, { ...asked, ...(options as object) });
    }
  }
  vi.stubGlobal('Intl', Object.create(Intl, { NumberFormat: { value: OnIos } }));
  const { formatNumber, formatPercent } = await import('../src/text/format');
  expect(formatPercent(1 / 8, 'en')).toBe('13%');
  expect([0.25, -0.25, 1234.45, 1e-7, 0].map((value) => formatNumber(value, 'nl'))).toEqual([
    '0,3',
    '-0,3',
    '1.234,5',
    '0',
    '0',
  ]);
  expect(formatNumber(1.005, 'en', 2)).toBe('1.01');
});

test('names are in alphabetical order, whatever their case or accents', () => {
  expect(['Zaal', 'édam', 'Fabriek', 'dok'].sort(compareText)).toEqual(['dok', 'édam', 'Fabriek', 'Zaal']);
});
