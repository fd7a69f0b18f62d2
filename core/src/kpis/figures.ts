import { categories, severities, type Category, type Severity } from '../records/incident';
import { observationTypes, type ObservationType } from '../records/observation';
import { changeIn, type Change } from './change';
import { controlPoints, type ControlPoint } from './control';
import {
  actionAgeNames,
  actionDimensions,
  countBy,
  incidentDimensions,
  overdueCount,
  UNSET,
  type ActionAge,
} from './dimensions';
import { environmentIn, type EnvironmentFigures } from './environment';
import type { Facts, IncidentFact, ObservationFact } from './facts';
import type { Filter } from './filter';
import { headlineOf, type Headline } from './headline';
import { findInsights, MAX_INSIGHTS, type Insight } from './insights';
import { withLazy } from './lazy';
import { narrowed } from './narrowing';
import { monthOf, monthsIn, previousPeriod, trendPeriod, type Month, type Period } from './period';
import { doneActionsIn, incidentsIn, observationsIn, openActionsIn, openActionsOn } from './populations';
import { largestFirst, rank, type Ranking } from './ranking';
import {
  auditYears,
  incidentsPer100000Hours,
  ratesIn,
  rollingInjuryFrequency,
  type Rates,
  type RollingRate,
} from './rates';

export type MonthCounts<Key extends string> = { month: Month; total: number } & Record<Key, number>;

/** The period by month, or for a short period the twelve months that end with it. */
export interface Trend extends Period {
  incidents: MonthCounts<Category>[];
  observations: MonthCounts<ObservationType>[];
  doneActions: MonthCounts<Timeliness>[];
  control: ControlPoint[];
}

export const timeliness = ['onTime', 'late'] as const;
export type Timeliness = (typeof timeliness)[number];

export interface SiteFigures {
  /** Null gathers the incidents without a site. */
  siteId: string | null;
  incidents: number;
  nearMisses: number;
  observations: Record<ObservationType, number>;
  /** Over the whole months that the rates cover. Null unless the site has hours for all of them. */
  per100000Hours: number | null;
}

export interface Figures extends Headline {
  previous: Headline & { openActionsAtEnd: number };
  change: Change | null;
  openActions: number;
  overdueActions: number;
  openActionsByAge: Record<ActionAge, number>;
  byMonth: MonthCounts<Category>[];
  trend: Trend;
  byCategory: Record<Category, number>;
  bySeverity: Record<Severity | 'unset', number>;
  bySite: SiteFigures[];
  rootCauses: Ranking;
  /** By `potentialSeverity:likelihood`. */
  byRisk: Record<string, number>;
  /** Incidents by ESAW body part code. */
  byBodyPart: Record<string, number>;
  observations: number;
  observationsByType: Record<ObservationType, number>;
  environment: EnvironmentFigures;
  control: ControlPoint[];
  insights: Insight[];
  rates: Rates;
  previousRates: Rates;
  /** Of all incidents at the site, whatever else the filter asks. */
  ratesByYear: Rates[];
  /** For each month of the trend. */
  rollingInjuryFrequency: RollingRate[];
}

const MAX_CAUSES = 11;

function countsOf<Key extends string>(keys: readonly Key[], counts: Map<string, number>) {
  return Object.fromEntries(keys.map((key) => [key, counts.get(key) ?? 0])) as Record<Key, number>;
}

const classified = (counts: Map<string, number>) =>
  Object.fromEntries([...counts].filter(([key]) => key !== UNSET));

function byMonth<Fact, Key extends string>(
  period: Period,
  keys: readonly Key[],
  facts: readonly Fact[],
  placeOf: (fact: Fact) => [month: Month, key: Key | undefined],
): MonthCounts<Key>[] {
  const months = new Map(monthsIn(period).map((month) => [month, countsOf(keys, new Map())]));
  for (const fact of facts) {
    const [month, key] = placeOf(fact);
    const counts = months.get(month);
    if (counts && key) counts[key] += 1;
  }
  return [...months].map(([month, counts]) => ({
    month,
    total: keys.reduce((total, key) => total + counts[key], 0),
    ...counts,
  }));
}

const incidentsByMonth = (incidents: readonly IncidentFact[], period: Period) =>
  byMonth(period, categories, incidents, ({ month, category }) => [month, category]);

function trendOf(facts: Facts, filter: Filter, ofPeriod: Trend['incidents']): Trend {
  const period = trendPeriod(filter);
  const shown = { ...filter, ...period };
  const isOnTime = actionDimensions(facts.today).onTime;
  return {
    ...period,
    incidents: period.from === filter.from ? ofPeriod : incidentsByMonth(incidentsIn(facts, shown), period),
    observations: byMonth(period, observationTypes, observationsIn(facts, shown), ({ day, type }) => [
      monthOf(day),
      type,
    ]),
    doneActions: byMonth(period, timeliness, doneActionsIn(facts, shown), (action) => [
      monthOf(action.completedOn ?? ''),
      isOnTime(action) === 'true' ? 'onTime' : 'late',
    ]),
    control: controlPoints(facts, shown),
  };
}

const byType = (observations: readonly ObservationFact[]) =>
  countsOf(
    observationTypes,
    countBy(observations, ({ type }) => type),
  );

/** Also the sites that have only observations. */
function bySite(facts: Facts, incidents: readonly IncidentFact[], filter: Filter): SiteFigures[] {
  const counts = countBy(incidents, incidentDimensions.site);
  const nearMisses = countBy(
    incidents.filter((incident) => incident.nearMiss),
    incidentDimensions.site,
  );
  const observations = observationsIn(facts, filter);
  for (const { siteId = UNSET } of observations) counts.set(siteId, counts.get(siteId) ?? 0);
  const withoutSite = counts.has(UNSET) ? [{ key: UNSET, count: counts.get(UNSET) ?? 0 }] : [];
  return [...largestFirst(counts), ...withoutSite].map(({ key, count }) => ({
    siteId: key || null,
    incidents: count,
    nearMisses: nearMisses.get(key) ?? 0,
    observations: byType(observations.filter(({ siteId = UNSET }) => siteId === key)),
    per100000Hours: key ? incidentsPer100000Hours(facts, { ...filter, siteId: key }) : null,
  }));
}

/** Beyond the headline, a figure is worked out when it is first read: a screen pays only for what it shows. */
export function computeFigures(all: Facts, filter: Filter): Figures {
  const facts = narrowed(all, filter);
  const incidents = incidentsIn(facts, filter);
  const before = { ...filter, ...previousPeriod(filter, facts.today) };
  const open = openActionsIn(facts, filter);
  const observations = observationsIn(facts, filter);
  const countsBy = (name: keyof typeof incidentDimensions) => countBy(incidents, incidentDimensions[name]);
  const headline = {
    ...headlineOf(facts, filter, incidents),
    openActions: open.length,
    overdueActions: overdueCount(open, facts.today),
    observations: observations.length,
  };
  const figures: Figures = withLazy<typeof headline, Omit<Figures, keyof typeof headline>>(headline, {
    previous: () => ({
      ...headlineOf(facts, before),
      openActionsAtEnd: openActionsOn(facts, before, before.to).length,
    }),
    openActionsByAge: () => countsOf(actionAgeNames, countBy(open, actionDimensions(facts.today).age)),
    byMonth: () => incidentsByMonth(incidents, filter),
    byCategory: () => countsOf(categories, countsBy('category')),
    bySeverity() {
      const counts = countsBy('severity');
      return { ...countsOf(severities, counts), unset: counts.get(UNSET) ?? 0 };
    },
    bySite: () => bySite(facts, incidents, filter),
    rootCauses: () => rank(incidents, incidentDimensions.rootCause, MAX_CAUSES),
    byRisk: () => classified(countsBy('risk')),
    byBodyPart: () => classified(countsBy('bodyPart')),
    observationsByType: () => byType(observations),
    environment: () => environmentIn(facts, filter),
    trend: () => trendOf(facts, filter, figures.byMonth),
    change: () => changeIn(facts, filter),
    control: () => controlPoints(facts, filter),
    insights: () => findInsights(facts, filter, figures.control).slice(0, MAX_INSIGHTS),
    rates: () => ratesIn(facts, filter),
    previousRates: () => ratesIn(facts, before),
    ratesByYear: () => auditYears(all, filter),
    rollingInjuryFrequency: () => rollingInjuryFrequency(facts, { ...filter, ...trendPeriod(filter) }),
  });
  return figures;
}

/** Works out every figure, and pauses between them so that a server can serve others. */
export function* figuresInSlices(all: Facts, filter: Filter): Generator<void, Figures> {
  const figures = computeFigures(all, filter);
  for (const name of Object.keys(figures) as (keyof Figures)[]) {
    void figures[name];
    yield;
  }
  return figures;
}
