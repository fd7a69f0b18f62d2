import { randomUUID } from 'node:crypto';
import { Refusal } from '@incident/core/problems';
import type { AnyRecord, Records, Entity, RecordOf } from '@incident/core/records/entities';
import type { BaseRecord } from '@incident/core/records/base';
import { eventsOf, type DomainEvent } from './events';
import type { Actor, Viewer } from '@incident/core/rules/permissions';
import { applyChange } from '@incident/core/changes/apply';
import type { Write } from '@incident/core/changes/write';
import type { Change, ChangeResult, Edit, Watermark } from '@incident/core/sync/protocol';
import type { Db } from '../db/tables';
import { jobRow, type JobOptions, type JobType } from '../jobs/queue';
import type { Context } from '../context';
import { erasePast, erasingWrite, withStandIns, type Erasure, type StandIns } from './erasure';
import { Ledger, type Counters } from './ledger';
import { PendingRows } from './pendingRows';
import { Results } from './results';
import { WorkingSet } from './workingSet';

/** An edit with an `id` is applied once however often it is given; one without is not remembered. */
export type Submission = Edit & Partial<Pick<Change, 'id' | 'at' | 'mustExist' | 'isRepair'>>;

/** The device that sent the changes. Absent for changes made on the server. */
export interface Sender {
  deviceId: string;
  /** Milliseconds, measured on arrival, so that waiting for the lock does not pass for a slow clock. */
  clockAhead: number;
  /** How far this device shows the server's clock to be ahead, after a jump. */
  serverAhead?: number;
}

export interface Batch {
  actor: Actor;
  changes: readonly Submission[];
  sender?: Sender;
}

/** One accepted change, or one emitted event, as subscribers hear of it. */
export interface Applied {
  actor: Actor;
  changeId: string;
  writes: readonly Write[];
  events: readonly DomainEvent[];
}

/** Runs inside the transaction, once for all its changes, and again for any that subscribers add. */
export type Subscriber = (write: OrgWrite, applied: readonly Applied[]) => Promise<void>;

/** The records that one commit stored, as they are still in memory: those with a version in this range. */
export interface Fresh {
  epoch: string;
  after: number;
  upTo: number;
  get(entity: Entity, id: string): BaseRecord | undefined;
}

const maxSubscriberRounds = 8;
const referenceField = /(Id|Uid)$/;
const isId = (value: unknown): value is string => typeof value === 'string' && /^[\w-]{36}$/.test(value);

/** One organisation's share of a transaction, under its row lock. Get one from `services.writer.transact`. */
export class OrgWrite {
  /** The server's clock for everything in this transaction. */
  readonly now: number;
  hasJobs = false;
  private readonly records: WorkingSet;
  private readonly ledger: Ledger;
  private readonly receivedAt: string;
  private readonly startedAt: number;
  private readonly results: Results;
  private unannounced: Applied[] = [];
  private announcing: Applied[] = [];

  constructor(
    readonly context: Context,
    /** The transaction. Records that were applied show in it only after `flush`; `read` sees them at once. */
    readonly db: Db,
    readonly orgId: string,
    private readonly epoch: string,
    counters: Counters,
  ) {
    this.now = context.now();
    this.startedAt = counters.seq;
    this.receivedAt = new Date(this.now).toISOString();
    this.records = new WorkingSet(db, orgId);
    this.results = new Results(db, orgId, this.records);
    this.ledger = new Ledger(orgId, this.records, counters);
  }

  get watermark(): Watermark {
    return { epoch: this.epoch, version: this.ledger.counters.seq };
  }

  get fresh(): Fresh {
    const { epoch, startedAt: after, records } = this;
    return {
      epoch,
      after,
      upTo: this.ledger.counters.seq,
      get: (entity, id) => records.known(entity, id)?.record,
    };
  }

  /** Whether anything in this transaction is news to that member. */
  concerns(viewer: Viewer): boolean {
    return this.ledger.concerns(viewer);
  }

  /** Reads records as this transaction has them. `look` may run more than once, so it must change nothing. */
  read<Value>(look: (records: Records) => Value): Promise<Value> {
    return this.records.loadAndRead(look);
  }

  /** Applies one edit and gives the record as it now is, or throws the `Refusal`. */
  async save<E extends Entity>(
    actor: Actor,
    edit: Submission & { entity: E; op?: 'put' },
  ): Promise<RecordOf[E]> {
    const [result] = await this.apply(actor, [edit]);
    if (result?.error) throw new Refusal(result.error);
    const record = await this.read((records) => records.get(edit.entity, edit.recordId));
    if (!record) throw new Refusal('deleted');
    return record;
  }

  /** Applies each change whole or not at all. A rejected one does not stop the others. */
  async apply(actor: Actor, changes: readonly Submission[], sender?: Sender): Promise<ChangeResult[]> {
    await this.prefetch([{ actor, changes }]);
    return this.applyPrefetched({ actor, changes, sender });
  }

  /** As `apply`, for several members at the price of one. */
  async applyBatches(batches: readonly Batch[]): Promise<ChangeResult[][]> {
    await this.prefetch(batches);
    const results: ChangeResult[][] = [];
    for (const batch of batches) results.push(await this.applyPrefetched(batch));
    return results;
  }

  /** Stores a job with this transaction's changes, and starts it once they are committed. */
  enqueue<Payload>(kind: JobType<Payload>, payload: Payload, options?: JobOptions) {
    this.ledger.rows.jobs.push(jobRow(kind, payload, { orgId: this.orgId, ...options }));
    this.hasJobs = true;
  }

  /** Tells subscribers of an event that no change caused, such as an action falling overdue. */
  emit(actor: Actor, event: DomainEvent, changeId: string = randomUUID()) {
    this.unannounced.push({ actor, changeId, writes: [], events: [event] });
  }

  /** For a subscriber that has undone a closing: those after it do not hear of it. */
  withdrawClosing(incidentId: string) {
    const isClosing = (event: DomainEvent) =>
      event.type === 'incident.closed' && event.incident.id === incidentId;
    for (const one of this.announcing) one.events = one.events.filter((event) => !isClosing(event));
  }

  /** Removes the earlier values of a record that itself stays, such as a former member. */
  async forgetHistory(entity: Entity, id: string) {
    const held = await this.records.loadAndRead((records) => records.held(entity, id));
    if (held) this.ledger.purge(held);
  }

  /**
   * Takes names out of records and their past. It is no edit, so no rule is asked: a closed incident and what was
   * said in a thread give way too. The history notes who erased which field.
   */
  async erase(actor: Actor, erasures: readonly Erasure[], standIns: StandIns = new Map()) {
    await this.records.load([this.orgId, ...erasures.map(({ id }) => id)]);
    const { receivedAt } = this;
    const aboutSeqs = new Set<number>();
    for (const erasure of erasures) {
      const held = this.records.known(erasure.entity, erasure.id);
      if (!held?.record) continue;
      aboutSeqs.add(this.ledger.aboutSeq(held));
      held.stamps &&= JSON.parse(withStandIns(JSON.stringify(held.stamps), standIns));
      this.enterErasure(actor, erasingWrite(held.record as AnyRecord, erasure, standIns));
    }
    // Devices hold earlier values too, and go through them when this changes.
    const before = this.records.get('organisation', this.orgId);
    if (before && before.erasedAt !== receivedAt) {
      const after = { ...before, erasedAt: receivedAt };
      this.enterErasure(actor, {
        entity: 'organisation',
        id: after.id,
        before,
        after,
        fields: [],
        erased: [],
      });
    }
    await this.flush();
    await erasePast(this.db, this.orgId, [...aboutSeqs], erasures, standIns);
  }

  private enterErasure(actor: Actor, write: Write) {
    const { receivedAt } = this;
    this.ledger.enter(
      { entity: write.entity, recordId: write.id },
      { applied: true, at: receivedAt, writes: [write], overwritten: [] },
      { actor, deviceId: 'server', receivedAt },
    );
    this.unannounced.push({ actor, changeId: randomUUID(), writes: [write], events: [] });
  }

  async flush() {
    const { rows } = this.ledger;
    this.ledger.rows = new PendingRows();
    await rows.store(this.db, this.orgId);
  }

  /** The writer calls this before it commits. */
  async finish(subscribers: readonly Subscriber[]): Promise<Counters> {
    for (let round = 0; this.unannounced.length > 0; round++) {
      if (round === maxSubscriberRounds) throw new Error('Subscribers keep answering each other');
      this.announcing = this.unannounced.map((one) => ({
        ...one,
        events: one.events.filter(this.isStillThere),
      }));
      this.unannounced = [];
      for (const subscriber of subscribers) await subscriber(this, this.announcing);
    }
    await this.flush();
    return this.ledger.counters;
  }

  /** Nobody is told of what was deleted again within the same transaction. */
  private readonly isStillThere = (event: DomainEvent): boolean => {
    const held =
      'incident' in event
        ? this.records.known('incident', event.incident.id)
        : 'action' in event
          ? this.records.known('action', event.action.id)
          : this.records.known('message', event.message.id);
    return !held || held.record !== undefined;
  };

  private async prefetch(batches: readonly Batch[]) {
    const recordIds: string[] = [];
    const deletedIds: string[] = [];
    for (const { actor, changes } of batches) {
      if (actor.orgId !== this.orgId) throw new Error('The actor belongs to another organisation');
      for (const { recordId, op, fields, add } of changes) {
        recordIds.push(recordId);
        if (op === 'delete') deletedIds.push(recordId);
        if (add?.sharedWith) recordIds.push(...add.sharedWith.slice(0, 1000).filter(isId));
        for (const field in fields) {
          const value = fields[field];
          if (referenceField.test(field) && isId(value)) recordIds.push(value);
        }
      }
    }
    await this.records.load(recordIds);
    await this.records.loadChildren(deletedIds);
    await this.results.load(batches.flatMap(({ changes }) => changes));
  }

  private async applyPrefetched({ actor, changes, sender }: Batch): Promise<ChangeResult[]> {
    const results: ChangeResult[] = [];
    for (const submission of changes) {
      // Chosen once: rules derive record ids from it, so a new one on each start would never finish loading.
      const id = submission.id ?? randomUUID();
      const result = await this.records.loadAndRead(
        () => this.results.repeat(actor, submission) ?? this.decideFirst(actor, submission, id, sender),
      );
      results.push(result);
    }
    return results;
  }

  private decideFirst(actor: Actor, submission: Submission, id: string, sender: Sender | undefined) {
    const result = this.decide(actor, submission, id, sender);
    const row = submission.id && this.results.remember(actor, submission, result);
    if (row) this.ledger.rows.results.push(row);
    return result;
  }

  /** Reads all that it needs before it changes anything, since a read may make it start again. */
  private decide(actor: Actor, submission: Submission, id: string, sender: Sender | undefined): ChangeResult {
    const { records } = this;
    const now = this.now - (sender?.serverAhead ?? 0);
    const receivedAt = now === this.now ? this.receivedAt : new Date(now).toISOString();
    const { op = 'put', at = receivedAt, entity, recordId } = submission;
    // The server's own writers edit the record as it stands, so they meet no conflicts.
    const base = sender ? submission.base : (submission.base ?? records.get(entity, recordId)?.version);
    // Not a spread with further keys, which in Node 20 gives every copy a hidden class of its own.
    const change = Object.assign({}, submission, { id, op, at, base });
    // Two members who share a phone each have their own copy of the data on it.
    const deviceId = sender ? `${actor.uid}/${sender.deviceId}` : 'server';
    const outcome = applyChange(change, {
      actor,
      records,
      authority: {
        now,
        sentAt: sender && now + sender.clockAhead,
        deviceId,
        nextNumber: this.ledger.counters.lastNumber + 1,
        isDeleted: (kind, key) => records.isDeleted(kind, key),
        hasDamagedChild: (kind, key) => records.hasDamagedChild(kind, key),
        stampsOf: (kind, key) => records.held(kind, key)?.stamps,
        conflictsMetOn: (key) => this.results.conflictsMetBy(actor, key),
      },
    });
    if (!outcome.applied) return { id, status: 'rejected', error: outcome.error };

    const { writes, overwritten, dropped } = outcome;
    this.ledger.enter(change, outcome, { actor, deviceId, receivedAt });
    if (writes.length > 0)
      this.unannounced.push({ actor, changeId: id, writes, events: eventsOf(writes, actor) });

    const result: ChangeResult = { id, status: 'applied' };
    const number = entity === 'incident' ? records.get(entity, recordId)?.number : undefined;
    if (number) result.number = number;
    if (overwritten.length > 0) result.overwritten = overwritten;
    if (dropped) result.dropped = dropped;
    return result;
  }
}
