import { dequal } from 'dequal/lite';
import type { Proposal } from './kind';
import type { Entity } from '../records/entities';
import type { Message } from '../records/message';
import { derivedId } from '../records/ids';

export const conflictNoteId = (changeId: string, field: string) => derivedId(changeId, field);

/**
 * The thread words a note as the product's own, so the server takes from a device only what it can vouch for.
 * A note of a reopening never comes from a device.
 */
export function isTrueNote({ actor, authority, records, after, incident }: Proposal<Message>): boolean {
  const { note } = after;
  if (!note || !authority) return true;
  if (after.text || !incident || note.kind === 'reopened') return false;
  if (note.kind === 'renumbered') {
    return incident.reporterUid === actor.uid && note.to === incident.number && note.from !== note.to;
  }
  const { entity, recordId } = note;
  const subject = records.get(entity as Entity, recordId) as { incidentId?: string } | undefined;
  if (!subject || (subject.incidentId ?? recordId) !== incident.id) return false;
  return authority
    .conflictsMetOn(recordId)
    .some(
      ({ changeId, field, value }) =>
        after.id === conflictNoteId(changeId, field) &&
        note.field === field &&
        (note.value === undefined || dequal(note.value, value)),
    );
}
