import { actionDimensions, countBy } from './dimensions';
import type { Facts } from './facts';
import type { Filter } from './filter';
import { closedIn, doneActionsIn, incidentsIn } from './populations';

/** The figures that are compared with the period before. A ratio is null with nothing to divide by. */
export interface Headline extends Filter {
  incidents: number;
  nearMisses: number;
  nearMissRatio: number | null;
  actionsDone: number;
  actionsOnTime: number;
  onTimeRatio: number | null;
  closedIncidents: number;
  averageDaysToClose: number | null;
}

const ratio = (part: number, whole: number) => (whole > 0 ? part / whole : null);

export function headlineOf(facts: Facts, filter: Filter, incidents = incidentsIn(facts, filter)): Headline {
  const nearMisses = incidents.filter((incident) => incident.nearMiss).length;
  const done = doneActionsIn(facts, filter);
  const actionsOnTime = countBy(done, actionDimensions(facts.today).onTime).get('true') ?? 0;
  const closed = closedIn(facts, filter);
  const daysToClose = closed.reduce((sum, incident) => sum + (incident.closed?.afterDays ?? 0), 0);
  return {
    ...filter,
    incidents: incidents.length,
    nearMisses,
    nearMissRatio: ratio(nearMisses, incidents.length),
    actionsDone: done.length,
    actionsOnTime,
    onTimeRatio: ratio(actionsOnTime, done.length),
    closedIncidents: closed.length,
    averageDaysToClose: ratio(daysToClose, closed.length),
  };
}
