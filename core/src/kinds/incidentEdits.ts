import { isFormStamp } from './checkAnswers';
import { Refusal } from '../problems';
import type { Incident } from '../records/incident';
import type { Proposal } from './kind';
import { allowIf, can } from '../rules/permissions';
import { canEditIncident, requireNotClosed } from '../rules/status';
import { onlyAcknowledges } from './urgency';

const placeFields = ['address', 'addressSource', 'weather'];

export function isAutomatic(incident: Incident, field: string): boolean {
  if (isFormStamp(field)) return true;
  if (field === 'weather') return incident.weather?.source === 'auto';
  return (
    placeFields.includes(field) && incident.addressSource !== undefined && incident.addressSource !== 'manual'
  );
}

/** Marks where an address came from, and keeps looked-up values from replacing typed ones. */
export function keepTypedPlace(values: Map<string, unknown>, before: Incident | undefined): void {
  const weatherIsLookedUp = (values.get('weather') as Incident['weather'] | null)?.source === 'auto';
  if (values.has('address') && !values.has('addressSource')) {
    const isLookup =
      before && weatherIsLookedUp && [...values.keys()].every((field) => placeFields.includes(field));
    values.set('addressSource', values.get('address') ? (isLookup ? 'auto' : 'manual') : null);
  }
  if (weatherIsLookedUp && before?.weather?.source === 'manual') values.delete('weather');
  const source = values.get('addressSource');
  if (before?.addressSource === 'manual' && source && source !== 'manual') {
    values.delete('address');
    values.delete('addressSource');
  }
}

export function staysOpenAfterClosing(field: string): boolean {
  return field === 'sharedWith' || field === 'voidReason' || field.startsWith('standardFields.effectiveness');
}

export function permitIncidentEdit(proposal: Proposal<Incident>): void {
  const { actor, before, after, touched } = proposal;
  if (onlyAcknowledges(proposal)) return touched.length ? requireNotClosed(before) : undefined;
  const investigates = can(actor, 'investigate', after);
  allowIf(can(actor, 'edit', after));
  if (touched.includes('status'))
    allowIf(investigates || after.status === 'draft' || after.status === 'reported');
  if (!before || canEditIncident(actor, before)) return;
  // Most of an old register is closed, and its corrections must arrive all the same.
  if (actor.via === 'import' && before.importId) return allowIf(can(actor, 'import'));

  // A quick coordinator must not cost the report the address and weather that arrive later.
  const edited = touched.filter((field) => !isAutomatic(after, field));
  if (!investigates) {
    if (edited.length) throw new Refusal(before.status === 'closed' ? 'incident_closed' : 'incident_locked');
  } else if (after.status === 'closed' && !edited.every(staysOpenAfterClosing)) {
    throw new Refusal('incident_closed');
  }
}
