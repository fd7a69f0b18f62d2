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
import type { Facts, IncidentFact } from './facts';
import type { Filter } from './filter';
import { headlineOf, type Headline } from './headline';
import { findInsights, MAX_INSIGHTS, type Insight } from './insights';
import { monthsIn, previousPeriod, type Month } from './period';
import { incidentsIn, observationsIn, openActionsIn, openActionsOn } from './populations';
import { largestFirst, rank, type Ranking } from './ranking';
import { auditYears, incidentsPer100000Hours, ratesIn, type Rates } from './rates';

export type MonthFigures = { month: Month; total: number } & Record<Category, number>;

export interface SiteFigures {
  /** Null gathers the incidents without a site. */
  siteId: string | null;
  incidents: number;
  nearMisses: number;
  /** Over the whole months that the rates cover. Null unless the site has hours for all of them. */
  per100000Hours: number | null;
}

export interface Figures extends Headline {
  previous: Headline & { openActionsAtEnd: number };
  change: Change | null;
  openActions: number;
  overdueActions: number;
  openActionsByAge: Record<ActionAge, number>;
  byMonth: MonthFigures[];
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
  control: ControlPoint[];
  insights: Insight[];
  rates: Rates;
  previousRates: Rates;
  ratesByYear: Rates[];
}

const MAX_CAUSES = 11;

function countsOf<Key extends string>(keys: readonly Key[], counts: Map<string, number>) {
  return Object.fromEntries(keys.map((key) => [key, counts.get(key) ?? 0])) as Record<Key, number>;
}

const classified = (counts: Map<string, number>) =>
  Object.fromEntries([...counts].filter(([key]) => key !== UNSET));

function byMonth(incidents: readonly IncidentFact[], filter: Filter): MonthFigures[] {
  const none = countsOf(categories, new Map());
  const months = new Map(monthsIn(filter).map((month) => [month, { month, total: 0, ...none }]));
  for (const { month, category } of incidents) {
    const figures = months.get(month);
    if (!figures || !category) continue;
    figures.total += 1;
    figures[category] += 1;
  }
  return [...months.values()];
}

function bySite(facts: Facts, incidents: readonly IncidentFact[], filter: Filter): SiteFigures[] {
  const counts = countBy(incidents, incidentDimensions.site);
  const nearMisses = countBy(
    incidents.filter((incident) => incident.nearMiss),
    incidentDimensions.site,
  );
  const withoutSite = counts.has(UNSET) ? [{ key: UNSET, count: counts.get(UNSET) ?? 0 }] : [];
  return [...largestFirst(counts), ...withoutSite].map(({ key, count }) => ({
    siteId: key || null,
    incidents: count,
    nearMisses: nearMisses.get(key) ?? 0,
    per100000Hours: key ? incidentsPer100000Hours(facts, { ...filter, siteId: key }) : null,
  }));
}

/** Works out every figure, and pauses between passes over the records so that a server can serve others. */
export function* figuresInSlices(facts: Facts, filter: Filter): Generator<void, Figures> {
  const incidents = incidentsIn(facts, filter);
  const headline = headlineOf(facts, filter, incidents);
  yield;
  const before = { ...filter, ...previousPeriod(filter, facts.today) };
  const previous = {
    ...headlineOf(facts, before),
    openActionsAtEnd: openActionsOn(facts, before, before.to).length,
  };
  yield;
  const severityCounts = countBy(incidents, incidentDimensions.severity);
  const shares = {
    byMonth: byMonth(incidents, filter),
    byCategory: countsOf(categories, countBy(incidents, incidentDimensions.category)),
    bySeverity: { ...countsOf(severities, severityCounts), unset: severityCounts.get(UNSET) ?? 0 },
  };
  yield;
  const whereAndWhy = {
    bySite: bySite(facts, incidents, filter),
    rootCauses: rank(incidents, incidentDimensions.rootCause, MAX_CAUSES),
  };
  yield;
  const heat = {
    byRisk: classified(countBy(incidents, incidentDimensions.risk)),
    byBodyPart: classified(countBy(incidents, incidentDimensions.bodyPart)),
  };
  yield;
  const control = controlPoints(facts, filter);
  yield;
  const insights = findInsights(facts, filter, control).slice(0, MAX_INSIGHTS);
  yield;
  const open = openActionsIn(facts, filter);
  const observations = observationsIn(facts, filter);
  const rates = ratesIn(facts, filter);
  return {
    ...headline,
    openActions: open.length,
    overdueActions: overdueCount(open, facts.today),
    openActionsByAge: countsOf(actionAgeNames, countBy(open, actionDimensions(facts.today).age)),
    ...shares,
    ...whereAndWhy,
    ...heat,
    observations: observations.length,
    observationsByType: countsOf(
      observationTypes,
      countBy(observations, (observation) => observation.type),
    ),
    previous,
    change: changeIn(facts, filter),
    control,
    insights,
    rates,
    previousRates: ratesIn(facts, before),
    ratesByYear: auditYears(facts, filter),
  };
}

export function computeFigures(facts: Facts, filter: Filter): Figures {
  const slices = figuresInSlices(facts, filter);
  let slice = slices.next();
  while (!slice.done) slice = slices.next();
  return slice.value;
}
