import type { Counts, Glance } from '../device/glance';
import type { Action } from '../records/action';
import type { RecordKey } from '../records/entities';
import type { Incident } from '../records/incident';
import { canSomewhere, type Viewer } from '../rules/permissions';
import { isOpenIncident, isToDo } from '../rules/status';
import { isUrgent } from '../rules/urgency';
import { mostUrgentFirst } from '../search/actionFilter';
import { newestFirst } from '../search/incidentFilter';
import { firstOf } from '../search/keepSorted';
import type { Day } from '../time/calendar';

export const ACTIONS_SHOWN = 3;
const INCIDENTS_SHOWN = 4;

export const recentIncidents = (incidents: readonly Incident[]) =>
  firstOf(incidents, INCIDENTS_SHOWN, newestFirst);

export const nextActionsOf = (uid: string, actions: readonly Action[]) =>
  firstOf(
    actions.filter((action) => action.ownerUid === uid && isToDo(action)),
    ACTIONS_SHOWN,
    mostUrgentFirst,
  );

/** A reporter also sees other people's actions on their incidents, but can do nothing about those. */
export const countedOwner = (me: Viewer) => (canSomewhere(me, 'verifyAction') ? 'all' : me.uid);

export const countOpen = (incidents: readonly Incident[]) => incidents.filter(isOpenIncident).length;

export function countToDo(actions: readonly Action[], owner: string): Counts['actionsToDo'] {
  const byDay: Counts['actionsToDo'] = {};
  for (const action of actions) {
    if (isToDo(action) && (owner === 'all' || action.ownerUid === owner))
      byDay[action.dueDate] = (byDay[action.dueDate] ?? 0) + 1;
  }
  return byDay;
}

export const countOverdue = (byDay: Counts['actionsToDo'], today: Day) =>
  Object.entries(byDay).reduce((sum, [day, count]) => (day < today ? sum + count : sum), 0);

/** What the report form and the top of Home need. */
export const homeGlance: Glance = {
  kinds: ['organisation', 'member', 'site', 'contact', 'form', 'alert'],

  take(records, me) {
    const [incidents, actions] = [[...records('incident')], [...records('action')]];
    const shown = [...recentIncidents(incidents), ...incidents.filter(isUrgent)];
    return {
      needed: [
        ...shown.map(({ id }): RecordKey => ['incident', id]),
        ...nextActionsOf(me.uid, actions).map(({ id }): RecordKey => ['action', id]),
      ],
      counts: {
        openIncidents: countOpen(incidents),
        actionsToDo: countToDo(actions, countedOwner(me)),
      },
    };
  },

  survives: ({ creates, change: { entity } }) =>
    entity === 'alert' || (creates && (entity === 'incident' || entity === 'observation')),
};
