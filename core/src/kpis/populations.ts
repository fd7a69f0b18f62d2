import { daysBetween, type Day } from '../time/calendar';
import { remembered, type ActionFact, type Facts, type IncidentFact } from './facts';
import type { Filter } from './filter';
import { isIn, monthOf, type Month } from './period';

// The sets of records that the figures are about.

const atSite = (fact: { siteId?: string }, { siteId }: Filter) => !siteId || fact.siteId === siteId;

/** Files records by month once, so that a period reads only its own and compares days only at its ends. */
function byDay<Fact extends { siteId?: string }>(
  factsOf: (facts: Facts) => readonly Fact[],
  dayOf: (fact: Fact) => Day | undefined,
) {
  const filed = remembered((facts: Facts) => {
    const months = new Map<Month, Fact[]>();
    for (const fact of factsOf(facts)) {
      const day = dayOf(fact);
      if (!day) continue;
      const month = monthOf(day);
      if (!months.get(month)?.push(fact)) months.set(month, [fact]);
    }
    return months;
  });
  return (facts: Facts, filter: Filter): Fact[] => {
    const [first, last] = [monthOf(filter.from), monthOf(filter.to)];
    const found: Fact[] = [];
    for (const [month, ofMonth] of filed(facts)) {
      if (month < first || month > last) continue;
      const isInner = month !== first && month !== last;
      for (const fact of ofMonth)
        if (atSite(fact, filter) && (isInner || isIn(dayOf(fact) ?? '', filter))) found.push(fact);
    }
    return found;
  };
}

const incidentsWhere = (holds: (incident: IncidentFact) => unknown) =>
  byDay(
    ({ incidents }) => incidents,
    (incident) => (holds(incident) ? incident.day : undefined),
  );

export const incidentsIn = incidentsWhere(() => true);

export const closedIn = byDay(
  ({ incidents }) => incidents,
  ({ closed }) => closed?.on,
);

const openActions = remembered((facts: Facts) => facts.actions.filter((action) => !action.completedOn));

/** Those open now, whatever the period. */
export const openActionsIn = (facts: Facts, filter: Filter): readonly ActionFact[] =>
  filter.siteId ? openActions(facts).filter((action) => atSite(action, filter)) : openActions(facts);

export const doneActionsIn = byDay(
  ({ actions }) => actions,
  ({ completedOn }) => completedOn,
);

/** The actions that were open at the end of an earlier day. */
export const openActionsOn = (facts: Facts, filter: Filter, day: Day) =>
  facts.actions.filter(
    (action) =>
      action.createdOn <= day && !(action.completedOn && action.completedOn <= day) && atSite(action, filter),
  );

export const observationsIn = byDay(
  ({ observations }) => observations,
  ({ day }) => day,
);

const withInjuriesIn = incidentsWhere(({ injuries }) => injuries.length > 0);

/** The injured people who count for the rates. */
export const casesIn = (facts: Facts, filter: Filter) =>
  withInjuriesIn(facts, filter).flatMap(({ injuries }) => injuries.filter((injury) => injury.countsForRates));

export const unrecordedIn = incidentsWhere(({ unrecorded }) => unrecorded);

/** Those who do not see the form know only the category. */
export const environmentalIn = (facts: Facts, filter: Filter) =>
  incidentsIn(facts, filter).filter(({ category, release }) => release || category === 'environment');

const GRAVE: readonly (string | undefined)[] = ['serious', 'fatal'];

/** Those that were serious or fatal, or could have been. */
export const graveIn = (facts: Facts, filter: Filter) =>
  incidentsIn(facts, filter).filter(
    ({ severity, potentialSeverity }) => GRAVE.includes(severity) || GRAVE.includes(potentialSeverity),
  );

/** Near misses that could have killed and have no action. */
export const unaddressedIn = incidentsWhere(
  ({ nearMiss, actions, potentialSeverity }) =>
    nearMiss && actions.length === 0 && potentialSeverity === 'fatal',
);

export const followedUpIn = (facts: Facts, filter: Filter) =>
  incidentsIn(facts, filter).filter(({ closed, actions }) => closed || actions.length > 0);

const REPEAT_WITHIN_DAYS = 365;

/** The day on which the last action was completed, if there were any and all are. */
function remediedOn({ actions }: IncidentFact): Day | undefined {
  if (actions.some((action) => !action.completedOn)) return undefined;
  return actions.reduce<Day | undefined>(
    (last, { completedOn = '' }) => (last && last > completedOn ? last : completedOn),
    undefined,
  );
}

const causeAtSite = (cause: string, { siteId }: IncidentFact) => `${siteId} ${cause}`;

/** For each cause at each site, the days on which it was dealt with, latest first. */
const remedies = remembered((facts: Facts) => {
  const days = new Map<string, Set<Day>>();
  for (const incident of facts.incidents) {
    const remedied = incident.rootCauses.length > 0 && remediedOn(incident);
    if (!remedied) continue;
    for (const key of incident.rootCauses.map((cause) => causeAtSite(cause, incident))) {
      // Never before its own incident, which would then count as its own repeat.
      days.set(key, (days.get(key) ?? new Set<Day>()).add(remedied > incident.day ? remedied : incident.day));
    }
  }
  return new Map([...days].map(([key, found]) => [key, [...found].sort().reverse()]));
});

/**
 * Incidents whose root cause came back at the same site within a year after the actions against it
 * were completed. Each keeps only the causes that came back.
 */
export const repeatsIn = (facts: Facts, filter: Filter) =>
  incidentsIn(facts, filter).flatMap((incident) => {
    const rootCauses = incident.rootCauses.filter((cause) => {
      const remedied = remedies(facts.partOf?.whole ?? facts)
        .get(causeAtSite(cause, incident))
        ?.find((day) => day < incident.day);
      return remedied && daysBetween(remedied, incident.day) <= REPEAT_WITHIN_DAYS;
    });
    return rootCauses.length > 0 ? [{ ...incident, rootCauses }] : [];
  });
