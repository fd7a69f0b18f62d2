import type { Incident } from '../records/incident';
import type { Audience } from '../records/kind';

export const everyone: Audience = { roles: 'everyone', uids: [] };
export const staffOnly: Audience = { roles: 'staff', uids: [] };

/** Staff, the reporter, those whom the incident is shared with, and `others`. */
export function incidentAudience(incident: Incident | undefined, ...others: string[]): Audience {
  return {
    roles: 'staff',
    uids: incident ? [incident.reporterUid, ...incident.sharedWith, ...others] : others,
  };
}
