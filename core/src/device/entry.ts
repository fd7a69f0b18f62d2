import type { Problem } from '../problems';
import type { Note } from '../records/note';
import type { Change, Watermark } from '../sync/protocol';
import type { RecordKey } from '../records/entities';

/** One saved change and all that the device knows of its progress. It is stored under a key of its own. */
export interface QueueEntry {
  /** Entries go out in the order of their keys. */
  key: string;
  change: Change;
  creates: boolean;
  /** The incident whose thread takes its notes. */
  incidentId?: string;
  /** What it belongs to, if that is no incident. */
  parent?: RecordKey;
  /** The record's title when it was saved, to name it after the record is gone. */
  title?: string;
  /** The epoch of what the editor saw. `base` means nothing in another. */
  epoch?: string;
  /** The media ids that the change adds, and those of them that the server does not have yet. */
  files?: string[];
  unsentFiles?: string[];
  /** Those of the unsent files that the server refused. */
  refusedFiles?: string[];
  /** The attachment that the change replaces. It comes back if the new one is refused. */
  replaces?: string;
  /** Set once the server has applied the change. */
  pushed?: Watermark;
  number?: number;
  /** The server had this once, and lost it or may have lost it in a restore. */
  resent?: boolean;
  /** Why the change was refused or, once `pushed` is set, the last of `refusedFiles`. */
  refusal?: Problem;
  /** The record that a restore took away. The change goes again when its author has brought it back. */
  awaits?: RecordKey;
}

const serialised = new WeakMap<Change, string>();

/** A change is written to the queue, sent, and written to the log, but serialised only once. */
export function jsonOfChange(change: Change): string {
  let json = serialised.get(change);
  if (json === undefined) serialised.set(change, (json = JSON.stringify(change)));
  return json;
}

export function jsonOfEntry({ change, ...rest }: QueueEntry): string {
  return `{"change":${jsonOfChange(change)},${JSON.stringify(rest).slice(1)}`;
}

export const mediaIdOf = (path: string) => path.slice('media/'.length);
export const mediaPathOf = (id: string) => `media/${id}`;

export const isRefusedChange = (entry: QueueEntry) => entry.refusal !== undefined && !entry.pushed;
export const hasUnsentFiles = (entry: QueueEntry) => Boolean(entry.unsentFiles?.length);
export const isUnsent = (entry: QueueEntry) => !entry.pushed || hasUnsentFiles(entry);

/** All that is left of unsent work whose record was deleted. */
export const isEmptied = ({ change, refusal, title }: QueueEntry) =>
  refusal?.code === 'deleted' && !(change.fields ?? change.add ?? title);

export const isConflictNote = ({ change }: QueueEntry) =>
  (change.fields?.note as Note | undefined)?.kind === 'overwritten';

/** Bookkeeping that the user did not write: it is not counted as their work, and a refusal needs no answer. */
export function isBookkeeping({ change, awaits }: QueueEntry): boolean {
  // After a restore: a deletion that waits in case another device brings the record back.
  if (awaits && change.op === 'delete') return true;
  return change.entity === 'alert' || (change.entity === 'message' && change.fields?.note !== undefined);
}

export const parentOfEntry = ({ parent, incidentId }: QueueEntry): RecordKey | undefined =>
  incidentId ? ['incident', incidentId] : parent;

/** Whether the entry is about this record or one of its children. */
export function belongsTo(entry: QueueEntry, recordId: string): boolean {
  return entry.change.recordId === recordId || parentOfEntry(entry)?.[1] === recordId;
}

function mentionsAny({ change }: QueueEntry, ids: ReadonlySet<unknown>): boolean {
  if (ids.has(change.recordId)) return true;
  for (const field in change.fields) if (field.endsWith('Id') && ids.has(change.fields[field])) return true;
  return false;
}

/**
 * The entries that can go now, in order. One that mentions a record which the server may not have waits until
 * the server has accepted that record, and all that follows it on the same incident waits with it.
 */
export function* sendable(entries: Iterable<QueueEntry>): Generator<QueueEntry> {
  const notOnServer = new Set<string>();
  const heldThreads = new Set<string>();
  for (const entry of entries) {
    if (entry.pushed) continue;
    const { recordId } = entry.change;
    const thread = parentOfEntry(entry)?.[1] ?? recordId;
    if (!entry.refusal) {
      if (heldThreads.has(thread) || mentionsAny(entry, notOnServer)) heldThreads.add(thread);
      else yield entry;
    }
    if (entry.creates || entry.awaits) notOnServer.add(recordId);
  }
}
