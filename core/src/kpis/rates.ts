import { caseSetDimension, caseSetNames, caseSets, countBy, UNSET, type CaseSet } from './dimensions';
import type { Facts } from './facts';
import type { Filter } from './filter';
import { hoursWorked, incidentCount, sitesWithoutHours } from './history';
import { addMonths, monthOf, monthsFrom, TREND_MONTHS, wholeMonths, type Month } from './period';
import { casesIn, unrecordedIn } from './populations';
import { countInterval } from './countInterval';
import type { Range } from './statistics';

/** The cases that each rate counts, and the hours that it is stated per. */
export const rateDefinitions = {
  injuryFrequency: { cases: 'lostTime', perHours: 1_000_000 },
  trir: { cases: 'recordable', perHours: 200_000 },
  dart: { cases: 'dart', perHours: 200_000 },
} as const;
export type RateName = keyof typeof rateDefinitions;
export const rateNames = Object.keys(rateDefinitions) as RateName[];

/** A rate with its exact 95% interval. */
export interface Rate extends Range {
  value: number;
}

export interface Rates extends Record<RateName, Rate | null> {
  /** The whole months that the rates cover. */
  filter: Filter;
  /** Null while any month lacks them. */
  hours: number | null;
  monthsWithoutHours: Month[];
  /** The sites that keep those months from adding up. */
  sitesWithoutHours: string[];
  cases: Record<CaseSet, number>;
  /** Injured people whose case class is not known yet. */
  unclassified: number;
  /** Incidents in which someone was hurt, with no injured person recorded: the rates miss them. */
  unrecorded: number;
  daysLost: number;
  meanAbsence: number | null;
}

/** Hours exist per month, so rates cover whole months. The running month joins once it has hours. */
function coverage(facts: Facts, { from, to, siteId }: Filter) {
  const now = monthOf(facts.today);
  const latest = hoursWorked(facts, now, siteId) === undefined ? addMonths(now, -1) : now;
  const [first, end] = [monthOf(from), monthOf(to) < latest ? monthOf(to) : latest];
  const last = end < first ? first : end;
  const months = monthsFrom(first, last);
  const worked = months.map((month) => hoursWorked(facts, month, siteId));
  const monthsWithoutHours = months.filter((_, index) => worked[index] === undefined);
  const hours =
    monthsWithoutHours.length > 0 ? null : worked.reduce((sum: number, month = 0) => sum + month, 0);
  return { period: wholeMonths(first, last), months, monthsWithoutHours, hours };
}

export function incidentsPer100000Hours(facts: Facts, filter: Filter): number | null {
  const { months, hours } = coverage(facts, filter);
  const count = months.reduce((sum, month) => sum + incidentCount(facts, month, filter.siteId), 0);
  return hours ? (count * 100_000) / hours : null;
}

export function ratesIn(facts: Facts, asked: Filter): Rates {
  const { period, monthsWithoutHours, hours } = coverage(facts, asked);
  const filter = { ...asked, ...period };

  const injured = casesIn(facts, filter);
  const counts = countBy(injured, caseSetDimension);
  const cases = Object.fromEntries(
    caseSetNames.map((name) => [name, counts.get(name) ?? 0]),
  ) as Rates['cases'];
  const daysLost = injured.reduce(
    (sum, injury) => sum + (injury.caseClass === 'lwc' ? injury.workDaysLost : 0),
    0,
  );

  const rate = (name: RateName): Rate | null => {
    if (!hours) return null;
    const { cases: counted, perHours } = rateDefinitions[name];
    const scaled = (count: number) => (count * perHours) / hours;
    const { low, high } = countInterval(cases[counted]);
    return { value: scaled(cases[counted]), low: scaled(low), high: scaled(high) };
  };
  return {
    filter,
    hours,
    monthsWithoutHours,
    sitesWithoutHours: asked.siteId
      ? []
      : [...new Set(monthsWithoutHours.flatMap((month) => sitesWithoutHours(facts, month)))],
    cases,
    unclassified: counts.get(UNSET) ?? 0,
    unrecorded: unrecordedIn(facts, filter).length,
    daysLost,
    meanAbsence: cases.absent > 0 ? daysLost / cases.absent : null,
    injuryFrequency: rate('injuryFrequency'),
    trir: rate('trir'),
    dart: rate('dart'),
  };
}

export interface RollingRate {
  month: Month;
  /** The twelve months that end with it. */
  filter: Filter;
  cases: number;
  /** Null while any of them lacks hours. */
  value: number | null;
}

const MAX_ROLLING_MONTHS = 36;

/** IF over the twelve months up to each month of the period. The running month joins once it has hours. */
export function rollingInjuryFrequency(facts: Facts, asked: Filter): RollingRate[] {
  const { cases: counted, perHours } = rateDefinitions.injuryFrequency;
  return coverage(facts, asked)
    .months.slice(-MAX_ROLLING_MONTHS)
    .map((month) => {
      const filter = { ...asked, ...wholeMonths(addMonths(month, 1 - TREND_MONTHS), month) };
      const { hours, period } = coverage(facts, filter);
      const cases = casesIn(facts, filter).filter(({ caseClass = UNSET }) =>
        caseSets[counted].includes(caseClass),
      ).length;
      return {
        month,
        filter,
        cases,
        value: hours && period.to === filter.to ? (cases * perHours) / hours : null,
      };
    });
}

const AUDIT_YEARS = 3;

/** The three calendar years up to the end of the period, and after them the running year once it has hours. */
export function auditYears(facts: Facts, { to, siteId }: Filter): Rates[] {
  const thisYear = Number(facts.today.slice(0, 4));
  const last = Math.min(Number(to.slice(0, 4)), thisYear);
  const ratesOf = (year: number) => ratesIn(facts, { from: `${year}-01-01`, to: `${year}-12-31`, siteId });
  const lastWhole = Math.min(last, thisYear - 1);
  const whole = Array.from({ length: AUDIT_YEARS }, (_, index) =>
    ratesOf(lastWhole - AUDIT_YEARS + 1 + index),
  );
  const running = last === thisYear ? [ratesOf(thisYear)] : [];
  return [...whole, ...running.filter((year) => year.hours !== null)];
}
