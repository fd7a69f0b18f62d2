import type { Entity } from '../records/entities';
import type { Actor } from '../rules/permissions';
import type { Overwritten } from '../records/lostValues';

/** An absent `from` or `to` is an empty field. An answer in a map is `map.key`. */
export interface FieldChange {
  field: string;
  from?: unknown;
  to?: unknown;
}

export interface HistoryEntry {
  /** Its place in the organisation's order of commits. */
  version: number;
  entity: Entity;
  recordId: string;
  op: 'create' | 'update' | 'delete';
  uid: string;
  via: Actor['via'];
  /** When the change was made, on the corrected clock. */
  at: string;
  receivedAt: string;
  changes: FieldChange[];
  /** The values that lost a conflict, whichever side they came from. */
  overwritten?: Overwritten[];
  /** On the one line that a deleted incident leaves. */
  number?: number;
}

/** `GET /incidents/:id/history`: the incident and all that belongs to it, oldest first. */
export interface HistoryReply {
  entries: HistoryEntry[];
  /** While there is more: the `?cursor=` of the next page. */
  next?: string;
}

/** A larger entry comes alone. */
export const historyPage = { entries: 500, bytes: 1024 * 1024 } as const;
