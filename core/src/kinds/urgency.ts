import type { Incident } from '../records/incident';
import { can } from '../rules/permissions';
import { isUrgent } from '../rules/urgency';
import { DAY } from '../time/calendar';
import { instantAt } from './clock';
import type { Proposal } from './kind';

/** An accident that is entered later than this is history: nobody has to run. */
const NEWS_FOR = 30 * DAY;

const reportsInjury = (incident: Incident | undefined) =>
  incident?.anyoneHurt === 'yes' && incident.status !== 'draft';

function isNews({ actor, at, before, after }: Proposal<Incident>): boolean {
  if (actor.via === 'import' || after.importId) return false;
  // A coordinator who finds out about an injury needs no telling.
  if (before && before.status !== 'draft' && can(actor, 'investigate', after)) return false;
  return Date.parse(at) - Date.parse(after.occurredAt) <= NEWS_FOR;
}

/** Only a person answers. What a rule or another system does to a report leaves it waiting. */
export function acknowledge(
  incident: Incident,
  { actor, authority, at }: Pick<Proposal<unknown>, 'actor' | 'authority' | 'at'>,
): Incident {
  if (actor.via !== 'app' || incident.acknowledgedBy) return incident;
  incident.acknowledged = true;
  incident.acknowledgedBy = actor.uid;
  if (authority) incident.acknowledgedAt = at;
  return incident;
}

/** Whether moving this incident on says that someone is on it. */
export const isUnhandled = (incident: Incident) => incident.status === 'reported' || isUrgent(incident);

/** The change says "I'm on it" and nothing else, which takes no right to edit the report. */
export const onlyAcknowledges = ({ actor, change, before, touched }: Proposal<Incident>): boolean =>
  before !== undefined &&
  change.fields?.acknowledged === true &&
  touched.every((field) => field === 'acknowledged') &&
  can(actor, 'hearOfReports', before);

export function decideUrgency(proposal: Proposal<Incident>): void {
  const { authority, at, before, after, touched } = proposal;
  if (!reportsInjury(after)) delete after.urgentAt;
  else if (!reportsInjury(before) && isNews(proposal))
    after.urgentAt = authority ? instantAt(authority.now) : at;

  const movesOn = before !== undefined && isUnhandled(before) && after.status !== before.status;
  // Whoever voids an urgent report has looked at it. An injury that is added afterwards is news again.
  const isDismissed = isUrgent(before) && touched.includes('voidReason') && after.voidReason !== undefined;
  if (movesOn || isDismissed || touched.includes('acknowledged')) acknowledge(after, proposal);
}
