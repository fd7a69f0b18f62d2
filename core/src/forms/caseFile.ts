import type { Action } from '../records/action';
import type { Records } from '../records/entities';
import type { Incident } from '../records/incident';
import type { Injury } from '../records/injury';
import type { Notice } from '../records/notice';
import type { Site } from '../records/site';

/** An incident with the records that its form looks at. */
export interface CaseFile {
  incident: Incident;
  injuries?: readonly Injury[];
  actions?: readonly Action[];
  notices?: readonly Notice[];
  site?: Site;
}

export function caseFileOf(records: Pick<Records, 'get' | 'children'>, incident: Incident): CaseFile {
  return {
    incident,
    injuries: records.children('injury', incident.id),
    actions: records.children('action', incident.id),
    notices: records.children('notice', incident.id),
    site: incident.siteId ? records.get('site', incident.siteId) : undefined,
  };
}
