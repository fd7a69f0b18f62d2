import type { Problem } from '../problems';
import type { Entity } from '../records/entities';
import { isBookkeeping, isUnsent, type QueueEntry } from './entry';
import type { Counts } from './glance';
import type { Queue } from './queue';

/** `local`: saved here only, or some of its files are. `error`: the server refused a change to it. */
export type SyncState = 'local' | 'sending' | 'synced' | 'error';

/** One record with work that has not reached the server. */
export interface UnsyncedRecord {
  entity: Entity;
  recordId: string;
  state: Exclude<SyncState, 'synced'>;
  entries: QueueEntry[];
}

interface Activity {
  syncing: boolean;
  /** Why the last attempt failed: `unreachable`, `unauthorized`, and so on. Absent after a success. */
  failure?: Problem;
  lastSuccessAt?: number;
  /** Whether a pull has ever finished. Until then an empty list may not be empty. */
  complete: boolean;
  /** Until the whole copy has been read from storage. It has the stored counts if the queue leaves them true. */
  reading?: { counts?: Counts };
  /** Progress of a pull of many pages. */
  download?: { received: number; total: number };
  upload?: { recordId: string; fraction: number };
}

export interface SyncStatus extends Activity {
  /** By record id, in the order of sending. The banner counts these. */
  unsynced: ReadonlyMap<string, UnsyncedRecord>;
  /** How many of them the server refused a change to. */
  refused: number;
}

export const initialStatus: SyncStatus = { syncing: false, complete: false, unsynced: new Map(), refused: 0 };

/** Tells the user's screens how sync is doing. */
export class StatusBoard {
  private activity: Activity = { syncing: false, complete: false };
  private snapshot: SyncStatus | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly queue: Queue) {}

  /** The same object until something changes. */
  get current(): SyncStatus {
    return (this.snapshot ??= this.summarise());
  }

  /** Known without going through the queue. */
  get isReading(): boolean {
    return this.activity.reading !== undefined;
  }

  private summarise(): SyncStatus {
    const { syncing, failure } = this.activity;
    const unsynced = new Map<string, UnsyncedRecord>();
    for (const entry of this.queue.entries) {
      if (!isUnsent(entry) || isBookkeeping(entry)) continue;
      const { entity, recordId } = entry.change;
      const state = syncing && !failure ? 'sending' : 'local';
      const record = unsynced.get(recordId) ?? { entity, recordId, state, entries: [] };
      record.entries.push(entry);
      if (entry.refusal) record.state = entry.awaits ? 'local' : 'error';
      unsynced.set(recordId, record);
    }
    const refused = [...unsynced.values()].filter(({ state }) => state === 'error').length;
    return { ...this.activity, unsynced, refused };
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Also to be called, with nothing, when the queue has changed. */
  post(news: Partial<Activity> = {}): void {
    this.activity = { ...this.activity, ...news };
    this.snapshot = undefined;
    this.listeners.forEach((listener) => listener());
  }
}
