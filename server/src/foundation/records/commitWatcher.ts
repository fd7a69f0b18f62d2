import type { Actor } from '@incident/core/rules/permissions';
import type { Logger } from 'pino';
import { chunks } from '../db/chunks';
import type { Db } from '../db/tables';

const pollMilliseconds = 500;

/** What is known of a commit made by this process. */
interface OwnCommit {
  startedAt: number;
  concerns(viewer: Actor): boolean;
}

interface Waiter {
  viewer: Actor;
  after: number;
  wake(): void;
}

/**
 * Wakes long polls when their organisation has moved on. This process announces its own commits.
 * Those of other processes are found by one small query for all waiters together.
 */
export class CommitWatcher {
  private readonly waiters = new Map<string, Set<Waiter>>();
  private readonly timer: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly db: Db,
    log: Logger,
  ) {
    const look = () => this.look().catch((error) => log.warn({ err: error }, 'could not look for commits'));
    this.timer = setInterval(look, pollMilliseconds).unref();
  }

  /** How many pulls are being held. */
  get waiting(): number {
    return [...this.waiters.values()].reduce((sum, group) => sum + group.size, 0);
  }

  /** True once the organisation's sequence is past `after`; false if the signal aborts or the server stops first. */
  waitForCommit(viewer: Actor, after: number, signal: AbortSignal): Promise<boolean> {
    const { orgId } = viewer;
    if (signal.aborted || this.closed) return Promise.resolve(false);
    return new Promise((resolve) => {
      const group = this.waiters.get(orgId) ?? new Set();
      const wake = () => {
        signal.removeEventListener('abort', wake);
        group.delete(waiter);
        if (group.size === 0) this.waiters.delete(orgId);
        resolve(!signal.aborted && !this.closed);
      };
      const waiter = { viewer, after, wake };
      this.waiters.set(orgId, group.add(waiter));
      signal.addEventListener('abort', wake);
    });
  }

  /** One report must not wake the phones of a whole crew, so those whom it does not concern sleep on. */
  announce(orgId: string, seq: number, own?: OwnCommit) {
    for (const waiter of this.waiters.get(orgId) ?? []) {
      if (seq <= waiter.after) continue;
      if (own && own.startedAt <= waiter.after && !own.concerns(waiter.viewer)) waiter.after = seq;
      else waiter.wake();
    }
  }

  close() {
    this.closed = true;
    clearInterval(this.timer);
    for (const orgId of this.waiters.keys()) this.announce(orgId, Infinity);
  }

  private async look() {
    for (const ids of chunks([...this.waiters.keys()])) {
      const rows = await this.db
        .selectFrom('organisations')
        .select(['id', 'seq'])
        .where('id', 'in', ids)
        .execute();
      for (const { id, seq } of rows) this.announce(id, seq);
    }
  }
}
