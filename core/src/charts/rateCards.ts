import { UNSET, type CaseSet } from '../kpis/dimensions';
import type { Drill } from '../kpis/drill';
import { isNarrowed, lacksOwnHours } from '../kpis/filter';
import { rateDefinitions, rateNames, type Rate, type Rates } from '../kpis/rates';
import { formatDate } from '../text/format';
import { translator } from '../text/translate';
import { countCell, type Card, type CardInput, type Cell, type Datum } from './card';
import { monthName, monthTick } from './months';
import { injuryFrequencyTarget, latestRolling, rollingStanding } from './targets';
import { DASH, type Wording } from './wording';

const RATE_DIGITS = 2;
const NAMED_SITES = 3;

export const casesDrill = (rates: Pick<Rates, 'filter'>, is: string): Drill => ({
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
export function missingHoursText(
  words: Wording,
  { filter, monthsWithoutHours, sitesWithoutHours }: Rates,
): string {
  if (lacksOwnHours(filter)) return words.rate('noOwnHours');
  const [first] = monthsWithoutHours;
  if (!first) return words.rate('zeroHours');
  const month = formatDate(first, 'monthYear', words.language);
  const missing = words.rate('missingHours', { count: monthsWithoutHours.length, month });
  const sites = sitesWithoutHours.slice(0, NAMED_SITES).map(words.site);
  if (sitesWithoutHours.length > NAMED_SITES) sites.push('…');
  return sites.length > 0 ? `${missing}: ${sites.join(', ')}` : missing;
}

/** What is in no rate until someone completes the record. */
const gapsOf = (words: Wording, rates: Rates): [Datum, Datum] => [
  { label: words.rate('noClass'), count: rates.unclassified, drill: casesDrill(rates, UNSET) },
  { label: words.t('unrecorded'), count: rates.unrecorded, drill: { ...rates.filter, of: 'unrecorded' } },
];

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
      ? rate(isNarrowed(rates.filter) ? 'coversPart' : 'covers', { period, hours: number(rates.hours, 0) })
      : `${missingHoursText(words, rates)} (${period}).`,
    method: rate('ratesNote'),
    asides: gapsOf(words, rates).filter(({ count }) => count > 0),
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

export function rollingCard(input: CardInput): Card | undefined {
  const { figures, filter, words } = input;
  const { t, rate, number } = words;
  const latest = latestRolling(input);
  if (!latest) return undefined;
  const [standing, target] = [rollingStanding(input), injuryFrequencyTarget(input)];
  const verdict = translator('targets', words.language)(
    standing ? `frequency${standing.met ? 'Met' : 'Missed'}` : 'frequency',
    {
      value: number(latest.value),
      period: words.period(latest.filter),
      target: number(target ?? null, RATE_DIGITS),
    },
  );
  const points = figures.rollingInjuryFrequency.map((point) => {
    const { month, cases: count, value } = point;
    const label = monthName(input, month);
    const cases = rate('casesIn', { count, number: number(count), period: words.period(point.filter) });
    return {
      label,
      value,
      count,
      tick: monthTick(input, month),
      readout: `${label}: ${value === null ? rate('hoursLacking') : `IF ${number(value)}`} · ${cases}`,
      drill: casesDrill(point, 'lostTime'),
    };
  });
  return {
    id: 'rolling',
    title: rate('rolling'),
    note: isNarrowed(filter) ? rate('partOnly') : verdict,
    method: rate('rollingMethod'),
    chart: { kind: 'line', label: rate('rollingShort'), points, target },
    table: {
      columns: [t('month'), rate('rollingShort'), rate('cases')],
      rows: points.map(({ label, value, count, drill }) => ({
        label,
        cells: [{ text: number(value, RATE_DIGITS) }, countCell(words, count, drill)],
      })),
    },
  };
}

const auditedCases = ['fatal', 'absent', 'modifiedWork', 'medicalTreatment', 'firstAid'] as const;

export function auditCard({
  facts,
  filter: asked,
  figures: { ratesByYear },
  words,
}: CardInput): Card | undefined {
  // An auditor wants every case.
  if (isNarrowed(asked)) return undefined;
  if (!ratesByYear.some((year) => year.hours !== null || Object.values(year.cases).some(Boolean)))
    return undefined;
  const { rate, number } = words;
  const row = (label: string, cell: (year: Rates) => Cell) => ({ label, cells: ratesByYear.map(cell) });
  const years = ratesByYear.map(({ filter }) => filter.from.slice(0, 4));
  const gaps = ([0, 1] as const).flatMap((kind) => {
    const perYear = ratesByYear.map((year) => gapsOf(words, year)[kind]);
    const label = perYear.find(({ count }) => count > 0)?.label;
    return label ? { label, cells: perYear.map(({ count, drill }) => countCell(words, count, drill)) } : [];
  });
  return {
    id: 'audit',
    title: rate('audit'),
    method: rate('auditNote'),
    table: {
      cellHeadings: years,
      columns: [
        rate('figure'),
        ...years.map((name) => (facts.today.startsWith(name) ? words.t('soFar', { name }) : name)),
      ],
      rows: [
        row(rate('hours'), (year) => ({ text: number(year.hours, 0) })),
        ...auditedCases.map((set) => row(rate(set), (year) => casesCell(words, year, set))),
        ...gaps,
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
