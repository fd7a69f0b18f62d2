import type { Entity, RecordKey, RecordOf } from '../records/entities';
import type { Member } from '../records/member';
import type { Day } from '../time/calendar';
import type { QueueEntry } from './entry';

/** Stored with the copy, so another shape needs another name in its head. */
export interface Counts {
  openIncidents: number;
  /** By due date, since what is overdue depends on the day of the next start. */
  actionsToDo: Record<Day, number>;
}

export type RecordSource = <E extends Entity>(entity: E) => Iterable<RecordOf[E]>;

/** What the app shows first. A large copy opens with only this, and reads the rest afterwards. */
export interface Glance {
  /** All records of these kinds. */
  kinds: readonly Entity[];
  /** A few of the others, and counts of them all. */
  take(records: RecordSource, me: Member): { needed: RecordKey[]; counts: Counts };
  /** Whether the change can be shown without the rest of the copy. */
  survives(entry: QueueEntry): boolean;
}
