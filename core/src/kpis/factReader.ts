import { caseFileOf, isUpToDate, type CaseFile } from '../forms/caseFile';
import type { FormLibrary } from '../forms/library';
import type { Incident } from '../records/incident';
import type { Records } from '../records/entities';
import type { Observation } from '../records/observation';
import { can, type Viewer } from '../rules/permissions';
import type { Day } from '../time/calendar';
import { actionCountsFor, countsFor, FactMaker, reachOf } from './factMaker';
import { remembered, type ActionFact, type Facts, type IncidentFact } from './facts';

/** Reads facts from all the records that a viewer holds. A second read redoes only the incidents that changed. */
export function factReader(library: FormLibrary, today: Day) {
  const maker = new FactMaker(library, today);
  const known = new WeakMap<Incident, { file: CaseFile; fact: IncidentFact }>();
  const observationFact = remembered((observation: Observation) => maker.observation(observation));

  function incidentFact(records: Records, incident: Incident): IncidentFact {
    const before = known.get(incident);
    if (before && isUpToDate(before.file, records)) return before.fact;
    const file = caseFileOf(records, incident);
    const fact = maker.incident(file);
    known.set(incident, { file, fact });
    return fact;
  }

  /** A reporter's figures also hold the actions that they own on other people's incidents. */
  function ownedElsewhere(records: Records, viewer: Viewer): ActionFact[] {
    return records.list('action').flatMap((action) => {
      if (!action.incidentId || action.voided) return [];
      const incident = records.get('incident', action.incidentId);
      const counted = incident && countsFor(viewer, incident);
      return action.ownerUid === viewer.uid && !counted ? [maker.action(action, incident?.siteId)] : [];
    });
  }

  function onObservations(records: Records, viewer: Viewer): ActionFact[] {
    return records.list('action').flatMap((action) => {
      if (!action.observationId) return [];
      const observation = records.get('observation', action.observationId);
      return actionCountsFor(viewer, action.ownerUid, observation)
        ? maker.action(action, observation?.siteId)
        : [];
    });
  }

  function read(records: Records, viewer: Viewer): Facts {
    const incidents = records
      .list('incident')
      .filter((incident) => countsFor(viewer, incident))
      .map((incident) => incidentFact(records, incident));
    const actions = incidents.flatMap((incident) => incident.actions).concat(onObservations(records, viewer));
    return {
      today,
      ...reachOf(viewer),
      library,
      incidents,
      actions: can(viewer, 'count') ? actions : [...actions, ...ownedElsewhere(records, viewer)],
      observations: records.list('observation').map(observationFact),
      hours: records.list('hours'),
      sites: records.list('site'),
    };
  }

  /** `prepare` works out one incident ahead of `read`, so that the work can be spread over idle moments. */
  return { read, prepare: incidentFact };
}
