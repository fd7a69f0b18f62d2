import type { Incident } from '../records/incident';
import { can, type Viewer } from './permissions';

/** After this long without an answer, an urgent report goes out again. */
export const REPEAT_AFTER_MINUTES = 15;

/** Someone is hurt, and nobody has said that they are on it. */
export const isUrgent = (incident: Incident | undefined): boolean =>
  incident?.urgentAt !== undefined && !incident.acknowledged;

export const awaitsAnswerFrom = (viewer: Viewer, incident: Incident): boolean =>
  isUrgent(incident) && can(viewer, 'hearOfReports', incident);
