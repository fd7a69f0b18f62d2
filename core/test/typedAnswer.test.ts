import { expect, test } from 'vitest';
import type { Question } from '../src/records/question';
import { likelyDays, readTyped } from '../src/forms/typedAnswer';
import { description } from '../src/records/values';

const question = (type: Question['type'], more = {}): Question => ({
  key: 'any',
  type,
  label: { en: '', nl: '' },
  ...more,
});
const cost = question('money');

test.each(['1250,-', '€ 1250', '€1250,--', '1250.-', '€ 1.250,-', '1250 euro', 'EUR 1250', ' € 1.250,00 '])(
  '"%s" is 1250 euros',
  (typed) => expect(readTyped(cost, typed)).toEqual({ kind: 'answer', value: 125_000 }),
);

test.each(['€', ',-', '$ 1250', '1250 uur', '12-50', '€ 12 50 3'])(
  '"%s" is no amount, and clears none',
  (typed) =>
    expect(readTyped(cost, typed)).toMatchObject({ kind: 'problem', problem: { code: 'not_a_number' } }),
);

test('a number may carry the unit of its question, and no other', () => {
  const height = question('number', { unit: 'm' });
  expect(readTyped(height, '2,8 m')).toEqual({ kind: 'answer', value: 2.8 });
  expect(readTyped(height, '280 cm').kind).toBe('problem');
});

test('a number with two readings offers those that are an answer', () => {
  expect(readTyped(cost, '12.500')).toEqual({
    kind: 'ambiguous',
    choices: [
      { typed: 12.5, value: 1250 },
      { typed: 12_500, value: 1_250_000 },
    ],
  });
  expect(readTyped(cost, '1.125')).toEqual({ kind: 'ambiguous', choices: [{ typed: 1125, value: 112_500 }] });
  expect(readTyped(question('int', { max: 100 }), '1.125')).toMatchObject({ problem: { code: 'too_big' } });
});

test('a deadline is expected in the coming year, and any other date since the incident', () => {
  const days = (key: string) => likelyDays(question('date', { key }), '2026-12-18', '2027-01-06');
  expect(days('absenceFrom')).toEqual({ from: '2026-12-18', to: '2027-01-06' });
  expect(days('effectivenessDue')).toEqual({ from: '2027-01-06', to: '2028-01-05' });
});

test("Word's line and page breaks are stored as line breaks", () => {
  expect(description.parse('Ladder\vslipped\faway\v')).toBe('Ladder\nslipped\naway');
});
