import { UNSET, type CaseSet } from '../kpis/dimensions';
import type { Drill } from '../kpis/drill';
import { rateDefinitions, rateNames, type Rate, type Rates } from '../kpis/rates';
import { formatDate } from '../text/format';
import { countCell, type Card, type CardInput, type Cell } from './card';
import { DASH, type Wording } from './wording';

const RATE_DIGITS = 2;

export const casesDrill = (rates: Rates, is: string): Drill => ({
  ...rates.filter,
  of: 'cases',
  by: 'caseSet',
  is,
});
const casesCell = (words: Wording, rates: Rates, set: CaseSet) =>
  countCell(words, rates.cases[set], casesDrill(rates, set));

export function intervalText(words: Wording, rate: Rate | null): string {
  if (!rate) return DASH;
  return words.t('range', {
    low: words.number(rate.low, RATE_DIGITS),
    high: words.number(rate.high, RATE_DIGITS),
  });
}

/** Why there is no rate. */
export function missingHoursText(words: Wording, { monthsWithoutHours }: Rates): string {
  const [first] = monthsWithoutHours;
  if (!first) return words.rate('zeroHours');
  const month = formatDate(first, 'monthYear', words.language);
  return words.rate('missingHours', { count: monthsWithoutHours.length, month });
}

export function rateCard({ figures: { rates }, words }: CardInput): Card {
  const { rate, number } = words;
  const period = words.period(rates.filter);
  const withoutInterval = (label: string, value: number | null) => ({
    label,
    cells: [{ text: number(value) }, { text: DASH }, casesCell(words, rates, 'absent')],
  });
  return {
    id: 'rates',
    title: rate('rates'),
    note: rates.hours
      ? `${rate('covers', { period, hours: number(rates.hours, 0) })} ${rate('ratesNote')}`
      : `${missingHoursText(words, rates)} (${period}).`,
    aside:
      rates.unclassified > 0
        ? { label: rate('noClass'), count: rates.unclassified, drill: casesDrill(rates, UNSET) }
        : undefined,
    table: {
      columns: [rate('figure'), rate('value'), rate('interval'), rate('cases')],
      rows: [
        ...rateNames.map((name) => ({
          label: rate(name),
          cells: [
            { text: number(rates[name]?.value ?? null, RATE_DIGITS) },
            { text: intervalText(words, rates[name]) },
            casesCell(words, rates, rateDefinitions[name].cases),
          ],
        })),
        withoutInterval(rate('daysLost'), rates.daysLost),
        withoutInterval(rate('meanAbsence'), rates.meanAbsence),
      ],
    },
  };
}

const auditedCases = ['fatal', 'absent', 'modifiedWork', 'medicalTreatment', 'firstAid'] as const;

export function auditCard({ facts, figures: { ratesByYear }, words }: CardInput): Card | undefined {
  if (!ratesByYear.some((year) => year.hours !== null || Object.values(year.cases).some(Boolean)))
    return undefined;
  const { rate, number } = words;
  const row = (label: string, cell: (year: Rates) => Cell) => ({ label, cells: ratesByYear.map(cell) });
  const years = ratesByYear.map(({ filter }) => filter.from.slice(0, 4));
  return {
    id: 'audit',
    title: rate('audit'),
    note: rate('auditNote'),
    table: {
      columns: [
        rate('figure'),
        ...years.map((name) => (facts.today.startsWith(name) ? words.t('soFar', { name }) : name)),
      ],
      rows: [
        row(rate('hours'), (year) => ({ text: number(year.hours, 0) })),
        ...auditedCases.map((set) => row(rate(set), (year) => casesCell(words, year, set))),
        row(rate('daysLost'), (year) => ({ text: number(year.daysLost) })),
        row(rate('meanAbsence'), (year) => ({ text: number(year.meanAbsence) })),
        ...rateNames.map((name) =>
          row(rate(name), (year) => ({ text: number(year[name]?.value ?? null, RATE_DIGITS) })),
        ),
        row(`IF, ${rate('interval')}`, (year) => ({ text: intervalText(words, year.injuryFrequency) })),
      ],
    },
  };
}
