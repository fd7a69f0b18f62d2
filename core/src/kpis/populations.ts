import { daysBetween, type Day } from '../time/calendar';
import { remembered, type Facts, type IncidentFact } from './facts';
import type { Filter } from './filter';
import { isIn } from './period';

// The sets of records that the figures are about.

const atSite = (fact: { siteId?: string }, { siteId }: Filter) => !siteId || fact.siteId === siteId;

export const incidentsIn = (facts: Facts, filter: Filter) =>
  facts.incidents.filter((incident) => isIn(incident.day, filter) && atSite(incident, filter));

export const closedIn = (facts: Facts, filter: Filter) =>
  facts.incidents.filter(
    (incident) => incident.closed && isIn(incident.closed.on, filter) && atSite(incident, filter),
  );

/** Those open now, whatever the period. */
export const openActionsIn = (facts: Facts, filter: Filter) =>
  facts.actions.filter((action) => !action.completedOn && atSite(action, filter));

export const doneActionsIn = (facts: Facts, filter: Filter) =>
  facts.actions.filter(
    (action) => action.completedOn && isIn(action.completedOn, filter) && atSite(action, filter),
  );

/** The actions that were open at the end of an earlier day. */
export const openActionsOn = (facts: Facts, filter: Filter, day: Day) =>
  facts.actions.filter(
    (action) =>
      action.createdOn <= day && !(action.completedOn && action.completedOn <= day) && atSite(action, filter),
  );

export const observationsIn = (facts: Facts, filter: Filter) =>
  facts.observations.filter((observation) => isIn(observation.day, filter) && atSite(observation, filter));

const withInjuries = remembered((facts: Facts) =>
  facts.incidents.filter(({ injuries }) => injuries.length > 0),
);

/** The injured people who count for the rates. */
export const casesIn = (facts: Facts, filter: Filter) =>
  withInjuries(facts)
    .filter((incident) => isIn(incident.day, filter) && atSite(incident, filter))
    .flatMap((incident) => incident.injuries.filter((injury) => injury.countsForRates));

const withUnrecorded = remembered((facts: Facts) => facts.incidents.filter(({ unrecorded }) => unrecorded));

export const unrecordedIn = (facts: Facts, filter: Filter) =>
  withUnrecorded(facts).filter((incident) => isIn(incident.day, filter) && atSite(incident, filter));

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
export const unaddressedIn = (facts: Facts, filter: Filter) =>
  facts.incidents.filter(
    (incident) =>
      incident.nearMiss &&
      incident.actions.length === 0 &&
      incident.potentialSeverity === 'fatal' &&
      isIn(incident.day, filter) &&
      atSite(incident, filter),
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
