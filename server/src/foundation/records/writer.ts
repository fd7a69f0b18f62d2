import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@incident/core/problems';
import type { Entity, RecordOf } from '@incident/core/records/entities';
import type { Actor } from '@incident/core/rules/permissions';
import type { PushReply } from '@incident/core/sync/protocol';
import { statement } from '../db/statement';
import type { Db } from '../db/tables';
import type { Context } from '../context';
import type { CommitWatcher } from './commitWatcher';
import type { Counters } from './ledger';
import { OrgWrite, type Batch, type Fresh, type Submission, type Subscriber } from './orgWrite';

/** Bounds how long one commit holds the lock and the event loop. */
const changesPerCommit = 1000;

export const newEpoch = () => randomBytes(6).toString('base64url');

/** The server acting by itself, in a member's name or, with none given, the organisation's. It skips visibility checks. */
export const systemActor = (orgId: string, uid = orgId): Actor => ({
  uid,
  orgId,
  role: 'admin',
  via: 'system',
});

export type Pushed = PushReply & { fresh: Fresh };

interface WaitingPush extends Batch {
  resolve(reply: Pushed): void;
  reject(error: unknown): void;
}

type Lock = (orgId: string) => Promise<OrgWrite>;

// An update that changes nothing is the row lock that both databases know.
const lockOrganisation = statement(({ orgId }: { orgId: string }, db) =>
  db
    .updateTable('organisations')
    .set(({ ref }) => ({ seq: ref('seq') }))
    .where('id', '=', orgId)
    .returning(['epoch', 'seq', 'last_number']),
);

const storeCounters = statement(({ orgId, seq, lastNumber }: Counters & { orgId: string }, db) =>
  db.updateTable('organisations').set({ seq, last_number: lastNumber }).where('id', '=', orgId),
);

function takeGroup(lane: WaitingPush[]): WaitingPush[] {
  let changes = 0;
  const overflow = lane.findIndex((push) => (changes += push.changes.length) > changesPerCommit);
  return lane.splice(0, overflow < 0 ? lane.length : Math.max(overflow, 1));
}

function byOrganisation(group: WaitingPush[]): Map<string, WaitingPush[]> {
  const found = new Map<string, WaitingPush[]>();
  for (const push of group) {
    const pushes = found.get(push.actor.orgId) ?? [];
    pushes.push(push);
    found.set(push.actor.orgId, pushes);
  }
  return found;
}

/** The one way in which records are stored, for devices, the API, imports and automation alike. */
export class Writer {
  /** Pushes that wait for the commit before them. SQLite commits one at a time, PostgreSQL one per organisation. */
  private readonly lanes = new Map<string, WaitingPush[]>();
  /** By organisation. */
  private readonly lastTransactions = new Map<string, Promise<unknown>>();

  constructor(
    private readonly services: Context & { commits: CommitWatcher; jobs: { wake(): void } },
    private readonly subscribers: readonly Subscriber[],
  ) {}

  /** Runs `work` in one transaction under the organisation's lock. If it throws, nothing is stored. */
  transact<Value>(orgId: string, work: (write: OrgWrite) => Promise<Value>): Promise<Value> {
    const commit = () => this.commit(async (lock) => work(await lock(orgId)));
    // They wait here and not at the database, where a burst of them would stand before everyone else's.
    const turn = this.lastTransactions.get(orgId)?.then(() => setImmediate());
    const result = turn ? turn.then(commit) : commit();
    const ended: Promise<unknown> = Promise.allSettled([result]).then(
      () => this.lastTransactions.get(orgId) === ended && this.lastTransactions.delete(orgId),
    );
    this.lastTransactions.set(orgId, ended);
    return result;
  }

  /** As `transact`, for an organisation that does not exist yet. */
  createOrganisation<Value>(orgId: string, work: (write: OrgWrite) => Promise<Value>): Promise<Value> {
    return this.commit(async (lock, db) => {
      await db
        .insertInto('organisations')
        .values({ id: orgId, epoch: newEpoch(), seq: 0, last_number: 0 })
        .execute();
      return work(await lock(orgId));
    });
  }

  /** One edit in a transaction of its own. Gives the record, or throws the `Refusal`. */
  save<E extends Entity>(actor: Actor, edit: Submission & { entity: E; op?: 'put' }): Promise<RecordOf[E]> {
    return this.transact(actor.orgId, (write) => write.save(actor, edit));
  }

  /** Pushes that arrive together share one commit, and so one wait for the disk. */
  push(batch: Batch): Promise<Pushed> {
    return new Promise((resolve, reject) => {
      const key = this.services.settings.DATABASE_URL ? batch.actor.orgId : '';
      const waiting = { ...batch, resolve, reject };
      const lane = this.lanes.get(key);
      if (lane) lane.push(waiting);
      else void this.drain(key, [waiting]);
    });
  }

  private async drain(key: string, lane: WaitingPush[]) {
    this.lanes.set(key, lane);
    while (lane.length > 0) {
      await setImmediate();
      await this.commitGroup(lane);
    }
    this.lanes.delete(key);
  }

  /** Takes its group off the lane only once it has a connection and a lock, so that all who waited meanwhile join. */
  private async commitGroup(lane: WaitingPush[]) {
    let group: WaitingPush[] | undefined;
    try {
      const outcomes = await this.commit(async (lock) => {
        await lock(lane[0]!.actor.orgId);
        group = takeGroup(lane);
        const done = [];
        for (const [orgId, pushes] of byOrganisation(group)) {
          const write = await lock(orgId);
          done.push({ write, pushes, results: await write.applyBatches(pushes) });
        }
        return done;
      });
      for (const { write, pushes, results } of outcomes) {
        pushes.forEach((push, index) =>
          push.resolve({ results: results[index] ?? [], pushed: write.watermark, fresh: write.fresh }),
        );
      }
    } catch (error) {
      // Without a lock the database is at fault, and trying each push would only keep them all waiting.
      if (!group || group.length === 1)
        return (group ?? takeGroup(lane)).forEach((push) => push.reject(error));
      // One push's fault must not fail its neighbours.
      for (const push of group) {
        await setImmediate();
        await this.commitGroup([push]);
      }
    }
  }

  private async commit<Value>(work: (lock: Lock, db: Db) => Promise<Value>): Promise<Value> {
    const { services } = this;
    const locked: { write: OrgWrite; startedAt: number }[] = [];
    const value = await services.db.transaction().execute(async (db) => {
      const result = await work(async (orgId) => {
        const held = locked.find(({ write }) => write.orgId === orgId);
        if (held) return held.write;
        const [row] = await lockOrganisation(db, { orgId });
        if (!row) throw new Refusal('not_found');
        const write = new OrgWrite(services, db, orgId, row.epoch, {
          seq: row.seq,
          lastNumber: row.last_number,
        });
        locked.push({ write, startedAt: row.seq });
        return write;
      }, db);
      for (const { write, startedAt } of locked) {
        const { seq, lastNumber } = await write.finish(this.subscribers);
        if (seq !== startedAt) await storeCounters(db, { orgId: write.orgId, seq, lastNumber });
      }
      return result;
    });
    for (const { write, startedAt } of locked) {
      services.commits.announce(write.orgId, write.watermark.version, {
        startedAt,
        concerns: (viewer) => write.concerns(viewer),
      });
      if (write.hasJobs) services.jobs.wake();
    }
    return value;
  }
}
