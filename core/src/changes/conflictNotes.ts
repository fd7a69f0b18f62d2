import type { WriteContext } from '../kinds/kind';
import type { AnyRecord, Entity } from '../records/entities';
import type { Note } from '../records/note';
import { conflictNoteId } from '../kinds/trueNotes';
import { sensitivityOf } from '../access/sensitivity';
import { derivedId } from '../records/ids';
import type { Change } from '../sync/protocol';
import type { Overwritten } from '../records/lostValues';

function overwrittenNoteOf(entity: Entity, record: AnyRecord) {
  const note = entity === 'message' ? (record.note as Note | undefined) : undefined;
  return note?.kind === 'overwritten' ? note : undefined;
}

/** The change that notes a lost value in the thread. Its ids follow from the change, so it is posted once. */
export function conflictNote(
  change: Change,
  { field, value }: Overwritten,
  incidentId: string,
  at: string,
): Change {
  const { entity, recordId } = change;
  const note = {
    kind: 'overwritten',
    entity,
    recordId,
    field,
    ...(!sensitivityOf(entity, field) && { value }),
  };
  return {
    id: derivedId(change.id, field, 'change'),
    entity: 'message',
    recordId: conflictNoteId(change.id, field),
    op: 'put',
    at,
    fields: { incidentId, note },
  };
}

/** Whatever a client sends, a note holds no sensitive value: it would outlive the record that the value was of. */
export function withoutHiddenValue(entity: Entity, record: AnyRecord): AnyRecord {
  const note = overwrittenNoteOf(entity, record);
  if (!note || !sensitivityOf(note.entity, note.field)) return record;
  const { value, ...rest } = note;
  return { ...record, note: rest };
}

/** An action's owner may be unable to read the incident's thread, and still has a conflict to note in it. */
export function isNoteOnOwnAction(
  entity: Entity,
  record: AnyRecord,
  { actor, records }: WriteContext,
): boolean {
  const note = overwrittenNoteOf(entity, record);
  const action = note?.entity === 'action' ? records.get('action', note.recordId) : undefined;
  return action?.ownerUid === actor.uid && action.incidentId === record.incidentId && !record.text;
}
