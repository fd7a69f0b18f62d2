import { randomUUID } from 'node:crypto';
import { Refusal, type ProblemCode } from '@incident/core/problems';
import type { AnyRecord, Records, Entity, RecordOf } from '@incident/core/records/entities';
import { parentOf } from '@incident/core/kinds/kinds';
import type { BaseRecord } from '@incident/core/records/base';
import { noteSchema } from '@incident/core/records/note';
import { eventsOf, type DomainEvent } from './events';
import { canSee } from '@incident/core/access/policy';
import { canSeeField } from '@incident/core/access/sensitivity';
import type { Actor, Viewer } from '@incident/core/rules/permissions';
import { applyChange } from '@incident/core/changes/apply';
import type { Write } from '@incident/core/changes/write';
import type { Change, ChangeResult, Edit, Watermark } from '@incident/core/sync/protocol';
import type { Overwritten } from '@incident/core/records/lostValues';
import { isAmong } from '../db/dialects';
import { statement } from '../db/statement';
import type { Db } from '../db/tables';
import { jobRow, type JobOptions, type JobType } from '../jobs/queue';
import type { Context } from '../context';
import { valueAt } from '@incident/core/changes/fields';
import { ERASED } from '@incident/core/records/erasure';
import { erasedRecord, erasePast, withStandIns, type Erasure, type StandIns } from './erasure';
import { Ledger, type Counters } from './ledger';
import { PendingRows, resultSubject } from './pendingRows';
import type { ResultRow } from './tables';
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

/** After a restore, the record that such a change waits for may still be on its way from another device. */
const worthAnotherTry: readonly ProblemCode[] = ['not_found', 'unknown_site', 'unknown_member'];

const findResults = statement(({ orgId, ids }: { orgId: string; ids: string }, db) =>
  db
    .selectFrom('change_results')
    .selectAll()
    .where('org_id', '=', orgId)
    .where(isAmong(db, 'id', ids)),
);

const findConflicts = statement(({ subjects }: { subjects: string }, db) =>
  db
    .selectFrom('change_results')
    .selectAll()
    .where(isAmong(db, 'subject', subjects))
    .where('subject', 'is not', null),
);

/** One organisation's share of a transaction, under its row lock. Get one from `services.writer.transact`. */
export class OrgWrite {
  /** The server's clock for everything in this transaction. */
  readonly now: number;
  hasJobs = false;
  private readonly records: WorkingSet;
  private readonly ledger: Ledger;
  private readonly receivedAt: string;
  private readonly startedAt: number;
  /** By member and change id. Undefined where it was looked up and is new. */
  private readonly results = new Map<string, ResultRow | undefined>();
  /** The results that held a conflict, on the records that this transaction's notes are about. */
  private conflicts: ResultRow[] = [];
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
      const { entity, id } = erasure;
      const held = this.records.known(entity, id);
      if (!held?.record) continue;
      aboutSeqs.add(this.ledger.aboutSeq(held));
      const before = held.record as AnyRecord;
      const after = erasedRecord(before, erasure, standIns);
      const erased = [...erasure.fields.keys()];
      const fields = erased.filter((field) => {
        const json = JSON.stringify(valueAt(after, field) ?? null);
        return json.includes(ERASED) && json !== JSON.stringify(valueAt(before, field));
      });
      held.stamps &&= JSON.parse(withStandIns(JSON.stringify(held.stamps), standIns));
      this.enterErasure(actor, { entity, id, before, after, fields, erased } as unknown as Write);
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
    const changeIds: string[] = [];
    const noted: string[] = [];
    for (const { actor, changes } of batches) {
      if (actor.orgId !== this.orgId) throw new Error('The actor belongs to another organisation');
      for (const { id, recordId, op, fields, add } of changes) {
        recordIds.push(recordId);
        if (op === 'delete') deletedIds.push(recordId);
        const note = fields?.note ? noteSchema.safeParse(fields.note).data : undefined;
        if (note?.kind === 'overwritten') noted.push(resultSubject(this.orgId, note.recordId));
        if (add?.sharedWith) recordIds.push(...add.sharedWith.slice(0, 1000).filter(isId));
        for (const field in fields) {
          const value = fields[field];
          if (referenceField.test(field) && isId(value)) recordIds.push(value);
        }
        if (id && !this.results.has(`${actor.uid}/${id}`)) {
          this.results.set(`${actor.uid}/${id}`, undefined);
          changeIds.push(id);
        }
      }
    }
    await this.records.load(recordIds);
    await this.records.loadChildren(deletedIds);
    if (noted.length > 0) this.conflicts = await findConflicts(this.db, { subjects: JSON.stringify(noted) });
    if (changeIds.length === 0) return;
    const rows = await findResults(this.db, { orgId: this.orgId, ids: JSON.stringify(changeIds) });
    for (const row of rows) this.results.set(`${row.uid}/${row.id}`, row);
  }

  private async applyPrefetched({ actor, changes, sender }: Batch): Promise<ChangeResult[]> {
    const results: ChangeResult[] = [];
    for (const submission of changes) {
      const earlier = submission.id && this.results.get(`${actor.uid}/${submission.id}`);
      // Chosen once: rules derive record ids from it, so a new one on each start would never finish loading.
      const id = submission.id ?? randomUUID();
      const result = await this.records.loadAndRead(() =>
        earlier ? this.repeat(actor, submission, earlier) : this.decide(actor, submission, id, sender),
      );
      if (submission.id && !earlier) this.remember(actor, submission, result);
      results.push(result);
    }
    return results;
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
        conflictsMetOn: (key) => this.conflictsMetBy(actor, key),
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

  private conflictsMetBy({ uid }: Actor, recordId: string) {
    const subject = resultSubject(this.orgId, recordId);
    // After a restore, a note can come in the same push as its change.
    return [...this.conflicts, ...this.results.values()]
      .filter((row): row is ResultRow => row?.uid === uid && row.subject === subject)
      .flatMap(({ id, overwritten }) =>
        (JSON.parse(overwritten ?? '[]') as Overwritten[]).map((lost) => ({ ...lost, changeId: id })),
      );
  }

  private remember(
    actor: Actor,
    { recordId, fields }: Submission,
    { id, status, number, error, dropped, overwritten }: ChangeResult,
  ) {
    // A note's id follows from its change, and must stay free for the true note.
    if (error && (worthAnotherTry.includes(error.code) || fields?.note)) return;
    const row = {
      org_id: this.orgId,
      id,
      uid: actor.uid,
      result: JSON.stringify({ status, number, error, dropped }),
      overwritten: overwritten ? JSON.stringify(overwritten) : null,
      subject: overwritten ? resultSubject(this.orgId, recordId) : null,
    };
    this.results.set(`${actor.uid}/${id}`, row);
    this.ledger.rows.results.push(row);
  }

  /** The first result again, less any values that the member has since lost the right to see. */
  private repeat(actor: Actor, { entity, recordId }: Submission, row: ResultRow): ChangeResult {
    const result: ChangeResult = { id: row.id, ...JSON.parse(row.result) };
    const record = row.subject === resultSubject(this.orgId, recordId) && this.records.get(entity, recordId);
    if (!record || !row.overwritten) return result;
    if (!canSee(actor, entity, record, parentOf(entity, record, this.records))) return result;
    const lost: NonNullable<ChangeResult['overwritten']> = JSON.parse(row.overwritten);
    return {
      ...result,
      overwritten: lost.filter(({ field }) => canSeeField(actor, entity, field)),
    };
  }
}
