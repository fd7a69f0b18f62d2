import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumber } from '../src/text/parseNumber';

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['-3,5', -3.5],
  ['− 4', -4],
  [' +7 ', 7],
  [',5', 0.5],
  ['5,', 5],
  ['-0', 0],
  ['0.250', 0.25],
  ['1250.500', 1250.5],
  ['1.250.000', 1_250_000],
  ['1.250,75', 1250.75],
  ['1,250.75', 1250.75],
  ['1\u202f250,5', 1250.5],
  ["1'250", 1250],
])('%s is %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ kind: 'number', value });
});

test.each(['1,2,3', '1.250.5', '12 5', '1.25,5', '1e3', '0x10', '12 m', '-', ',', '--1', '9'.repeat(17)])(
  '%s is an error, never cut short',
  (text) => expect(parseNumber(text)).toEqual({ kind: 'invalid' }),
);

test('one mark before three digits has two readings', () => {
  expect(parseNumber('1.250')).toEqual({ kind: 'ambiguous', asDecimal: 1.25, asThousands: 1250 });
  expect(parseNumber('-12,000')).toEqual({ kind: 'ambiguous', asDecimal: -12, asThousands: -12_000 });
});

test('blank is empty, not zero', () => expect(parseNumber('  ')).toEqual({ kind: 'empty' }));

test('reads back an amount as either language prints it', () => {
  const locales = fc.constantFrom('nl-NL', 'en-GB');
  fc.assert(
    fc.property(fc.integer(), locales, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseNumber(text)).toEqual({ kind: 'number', value: cents / 100 });
    }),
    { seed: 1 },
  );
});
