import type { Incident } from '@incident/core/records/incident';
import type { Observation } from '@incident/core/records/observation';
import { mostUrgentFirst } from '@incident/core/search/actionFilter';
import { newestFirst } from '@incident/core/search/incidentFilter';
import { keepSorted, latestMadeFirst } from '@incident/core/search/keepSorted';
import { useRecords } from './records';

// One order per collection, shared by every screen, so that a save moves one record and sorts nothing.
const sortIncidents = keepSorted<Incident>(newestFirst);
const sortActions = keepSorted(mostUrgentFirst);
const sortObservations = keepSorted<Observation>(latestMadeFirst);

export const useNewestIncidents = () => sortIncidents(useRecords('incident'));
export const useActionsByUrgency = () => sortActions(useRecords('action'));
export const useNewestObservations = () => sortObservations(useRecords('observation'));
