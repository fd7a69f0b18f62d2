import type { BaseRecord } from '@incident/core/records/base';
import { kindOf, parentKeyOf } from '@incident/core/kinds/kinds';
import type { AnyRecord } from '@incident/core/records/entities';
import type { Actor, Viewer } from '@incident/core/rules/permissions';
import type { Outcome } from '@incident/core/changes/apply';
import type { Write } from '@incident/core/changes/write';
import { stampsAfter } from '@incident/core/changes/conflicts';
import { valueAt } from '@incident/core/changes/fields';
import type { Change } from '@incident/core/sync/protocol';
import { channelOf, channelsOf, holdersOf, type Channel, type Holder } from './channels';
import { checksumOf } from './checksum';
import type { StoredEntry } from './history';
import { PendingRows } from './pendingRows';
import { storedJsonOf } from './storedJson';
import type { Held, WorkingSet } from './workingSet';

export interface Counters {
  seq: number;
  lastNumber: number;
}

/** Who made a change, where and when. */
export interface Source {
  actor: Actor;
  deviceId: string;
  receivedAt: string;
}

type Accepted = Extract<Outcome, { applied: true }>;
type Line = Pick<StoredEntry, 'op' | 'fields' | 'changes' | 'overwritten' | 'number'>;

/** Turns accepted changes into rows: the record, its grants and its history. */
export class Ledger {
  rows = new PendingRows();
  /** The channels and holders for whom this transaction has news. */
  private readonly withNews = new Set<Channel>();

  constructor(
    private readonly orgId: string,
    private readonly records: WorkingSet,
    readonly counters: Counters,
  ) {}

  enter(
    change: Pick<Change, 'entity' | 'recordId'>,
    { at, writes, overwritten }: Accepted,
    { actor, deviceId, receivedAt }: Source,
  ) {
    const lost = overwritten.length > 0 ? overwritten : undefined;
    const isTarget = (write: Write) => write.id === change.recordId && write.entity === change.entity;
    const note = (held: Held, version: number, { op, fields, changes, overwritten, number }: Line) => {
      const { entity, id: recordId } = held;
      const { uid, via } = actor;
      const entry: StoredEntry = {
        version,
        fields,
        entity,
        recordId,
        op,
        uid,
        via,
        at,
        receivedAt,
        changes,
        overwritten,
        number,
      };
      (op === 'delete' ? this.rows.lastLines : this.rows.history).push({
        org_id: this.orgId,
        about_seq: this.aboutSeq(held),
        record_seq: held.createdSeq,
        seq: version,
        entry: JSON.stringify(entry),
      });
    };

    // Read first: a deletion takes the parent away before its children are stored.
    const parents = writes.map(({ entity, before, after }) => {
      const key = parentKeyOf(entity, (after ?? before)!);
      return key ? holdersOf(key[0], this.records.known(...key)?.record) : [];
    });
    writes.forEach((write, index) => {
      const { before, after } = write;
      const { held, version, isPersonal } = this.store(write, parents[index]!, actor, deviceId, at);
      if (!after) this.purge(held);
      if (isPersonal || ((write.reopens || write.erased) && !write.fields.length)) return;
      if (after && !before) {
        note(held, version, { op: 'create', fields: write.fields });
      } else if (after) {
        const changes = write.fields.map((field) => ({
          field,
          from: valueAt(before as BaseRecord as AnyRecord, field),
          to: valueAt(after as BaseRecord as AnyRecord, field),
        }));
        note(held, version, { op: 'update', changes, overwritten: isTarget(write) ? lost : undefined });
      } else if (isTarget(write)) {
        note(held, version, {
          op: 'delete',
          changes: [],
          number: write.entity === 'incident' ? write.before?.number : undefined,
        });
      }
    });

    // A change that lost on every field stores no record, but its values must not vanish.
    const target = lost && !writes.some(isTarget) && this.records.known(change.entity, change.recordId);
    if (target) note(target, ++this.counters.seq, { op: 'update', changes: [], overwritten: lost });
  }

  concerns(viewer: Viewer): boolean {
    return channelsOf(viewer).some((channel) => this.withNews.has(channel));
  }

  purge(held: Held) {
    this.rows.purges.push({ id: held.id, recordSeq: held.createdSeq, aboutSeq: this.aboutSeq(held) });
  }

  aboutSeq(held: Held): number {
    return ((held.parent && this.records.known(...held.parent)) || held).createdSeq;
  }

  private store(write: Write, parentHolders: Holder[], actor: Actor, deviceId: string, at: string) {
    const { entity, id, before, after } = write;
    const version = ++this.counters.seq;
    const latest = (after ?? before) as BaseRecord;
    const parent = parentKeyOf(entity, latest);
    const held =
      this.records.known(entity, id) ??
      this.records.create({
        entity,
        id,
        parent,
        createdSeq: version,
        record: undefined,
        stamps: undefined,
      });

    if (after) after.version = version;
    if (write.entity === 'incident' && !before) this.counters.lastNumber++;
    held.record = after;
    held.stamps = stampsAfter(held.stamps, write, { version, deviceId, at }, actor);

    const channel = channelOf(entity, latest);
    const wasInvolved = channel === 'involved' || (before && channelOf(entity, before) === 'involved');
    const data = after ? storedJsonOf(after) : null;
    this.rows.records.set(held.createdSeq, {
      id,
      org_id: this.orgId,
      entity,
      parent_id: parent?.[1] ?? null,
      seq: version,
      created_seq: held.createdSeq,
      about_seq: wasInvolved
        ? this.aboutSeq(held)
        : (this.rows.records.get(held.createdSeq)?.about_seq ?? null),
      audience: channel,
      size: data?.length ?? 0,
      checksum: data ? checksumOf(data) : null,
      stamps: held.stamps ? JSON.stringify(held.stamps) : null,
      data,
    });

    // A deleted record keeps its grants, through which their holders hear of the deletion.
    const [had, has] = [new Set(holdersOf(entity, before)), new Set(holdersOf(entity, latest))];
    for (const holder of has) if (!had.has(holder)) this.grant(held, holder, version, 1);
    for (const holder of had) if (!has.has(holder)) this.grant(held, holder, version, 0);
    const throughParent = wasInvolved ? parentHolders : [];
    for (const reader of [channel, ...had, ...has, ...throughParent]) this.withNews.add(reader);
    return { held, version, isPersonal: kindOf(entity).audience === 'owner' };
  }

  private grant(held: Held, holder: Holder, seq: number, live: 0 | 1) {
    this.rows.grants.set(`${holder}/${held.createdSeq}`, {
      org_id: this.orgId,
      about_seq: this.aboutSeq(held),
      holder,
      record_seq: held.createdSeq,
      seq,
      live,
    });
  }
}
