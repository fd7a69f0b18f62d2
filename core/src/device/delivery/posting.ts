import type { Records, Entity } from '../../records/entities';
import { textLimits } from '../../records/values';
import { sensitivityOf } from '../../access/sensitivity';
import { mediaPathOf, type QueueEntry } from '../entry';
import { derivedId } from '../../records/ids';
import type { Edit } from '../../sync/protocol';
import type { Delivery } from './delivery';
import { heldFiles } from './files';

const threadSubjects: readonly Entity[] = ['incident', 'action', 'analysis'];

/**
 * Whether a message can take over a refused change. The change is given up for it, so the message must
 * be able to hold all of it, and every reader of the thread must be allowed to see all of it.
 */
export function canPost(entry: QueueEntry, records: Records, { waiting, refused }: Delivery): boolean {
  const { entity, recordId, fields, add, remove } = entry.change;
  const hasThread = records.get('incident', entry.incidentId ?? '')?.number !== undefined;
  const isSensitive = Object.keys({ ...fields, ...add, ...remove }).some((field) =>
    sensitivityOf(entity, field),
  );
  const takesMoreAlong =
    entry.creates &&
    [...waiting, ...refused].some(({ key, change }) => key !== entry.key && change.recordId === recordId);
  const fitsMessage = !entry.pushed && !entry.awaits && !heldFiles(entry).attachment && !takesMoreAlong;
  return hasThread && threadSubjects.includes(entity) && !isSensitive && fitsMessage;
}

export interface Posting {
  /** Names the work that is posted. Posting it again, after a failure halfway, doubles nothing. */
  source: string;
  incidentId: string;
  text: string;
  photos: readonly string[];
}

/** As many messages as the text takes, with the photos on the first. A file belongs to one record, so they list copies. */
export function messagesFor({ source, incidentId, text, photos }: Posting) {
  const copies = photos.map((from) => ({ from, to: mediaPathOf(derivedId(source, from)) }));
  const characters = [...text];
  const edits: Edit[] = [];
  for (let start = 0; start === 0 || start < characters.length; start += textLimits.message) {
    const part = characters.slice(start, start + textLimits.message).join('');
    const photoPaths = start === 0 ? copies.map(({ to }) => to) : [];
    if (!part.trim() && !photoPaths.length) continue;
    edits.push({
      entity: 'message',
      recordId: derivedId(source, 'posted', start),
      fields: { incidentId, text: part },
      ...(photoPaths.length > 0 && { add: { photoPaths } }),
    });
  }
  return { copies, edits };
}
