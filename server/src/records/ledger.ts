import type { Incident } from '@incident/core/records/incident';
import type { BaseRecord } from '@incident/core/records/kind';
import { incidentIdOf, type AnyRecord, type Entity } from '@incident/core/records/kinds';
import { audienceOf as levelOf } from '@incident/core/rules/policy';
import { can, ownerOf, type Actor, type Subject, type Viewer } from '@incident/core/rules/permissions';
import type { Outcome, Write } from '@incident/core/sync/apply';
import { withStamps } from '@incident/core/sync/conflicts';
import { valueAt } from '@incident/core/sync/fields';
import type { Change } from '@incident/core/sync/protocol';
import { dequal } from 'dequal/lite';
import type { StoredEntry } from './history';
import { PendingRows } from './pendingRows';
import type { Held, WorkingSet } from './workingSet';

function audienceOf(entity: Entity, record: BaseRecord, incident: Subject = record as Subject) {
  const level = levelOf(entity, record);
  const owner = [ownerOf(record as Subject) ?? []].flat();
  if (level === 'everyone') return { roles: level, uids: [] as string[] };
  if (level === 'owner') return { roles: 'none' as const, uids: owner };
  const involved = [...owner, incident.reporterUid ?? [], incident.sharedWith ?? []].flat();
  return { roles: 'staff' as const, uids: level === 'involved' ? involved : [] };
}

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

/** Who sees an incident's actions, analyses and messages follows from who sees the incident. */
export function changesAudience(write: Write): write is Write & { before: Incident; after: Incident } {
  if (write.entity !== 'incident' || !write.before || !write.after) return false;
  return !dequal(
    audienceOf('incident', write.before, undefined),
    audienceOf('incident', write.after, undefined),
  );
}

/** Turns accepted changes into rows: the record, its place in each member's feed, and its history. */
export class Ledger {
  rows = new PendingRows();
  /** Everyone whose feed this transaction has added to. */
  readonly reach = { roles: new Set<'everyone' | 'staff' | 'none'>(), uids: new Set<string>() };

  constructor(
    private readonly orgId: string,
    private readonly records: WorkingSet,
    readonly counters: Counters,
  ) {}

  enter(change: Change, { at, writes, overwritten }: Accepted, { actor, deviceId, receivedAt }: Source) {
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
    const parents = writes.map((write) =>
      this.parentOf(write.entity, (write.after ?? write.before) as BaseRecord),
    );
    writes.forEach((write, index) => {
      const { before, after } = write;
      const { held, version, isPersonal } = this.store(write, parents[index], deviceId, at);
      if (!after) this.purge(held);
      if (isPersonal) return;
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
    const { roles, uids } = this.reach;
    return roles.has('everyone') || (roles.has('staff') && can(viewer, 'see')) || uids.has(viewer.uid);
  }

  purge(held: Held) {
    this.rows.purges.push({ id: held.id, recordSeq: held.createdSeq, aboutSeq: this.aboutSeq(held) });
  }

  private aboutSeq(held: Held): number {
    return ((held.parentId && this.records.known('incident', held.parentId)) || held).createdSeq;
  }

  private parentOf(entity: Entity, record: BaseRecord): Incident | undefined {
    const id = entity === 'incident' ? undefined : incidentIdOf(entity, record);
    return id ? (this.records.known('incident', id)?.record as Incident | undefined) : undefined;
  }

  private store(write: Write, parent: Incident | undefined, deviceId: string, at: string) {
    const { entity, id, before, after } = write;
    const version = ++this.counters.seq;
    const latest = (after ?? before) as BaseRecord;
    const parentId = entity === 'incident' ? null : (incidentIdOf(entity, latest) ?? null);
    const held =
      this.records.known(entity, id) ??
      this.records.create({
        entity,
        id,
        parentId,
        createdSeq: version,
        record: undefined,
        stamps: undefined,
      });

    if (after) after.version = version;
    if (write.entity === 'incident' && !before) this.counters.lastNumber++;
    held.record = after;
    held.stamps = before && after && withStamps(held.stamps, write.fields, { version, deviceId, at });

    const { roles, uids } = audienceOf(entity, latest, parent);
    this.reach.roles.add(roles);
    const data = after ? JSON.stringify(after) : null;
    this.rows.records.set(held.createdSeq, {
      id,
      org_id: this.orgId,
      entity,
      parent_id: parentId,
      seq: version,
      created_seq: held.createdSeq,
      audience: roles,
      size: data ? Buffer.byteLength(data) : 0,
      stamps: held.stamps ? JSON.stringify(held.stamps) : null,
      data,
    });

    if (roles !== 'everyone') {
      const readers = after ? uids : [];
      for (const uid of readers) this.setAccess(held, roles, uid, version, 1);
      for (const uid of before ? audienceOf(entity, before, parent).uids : []) {
        if (!readers.includes(uid)) this.setAccess(held, roles, uid, version, 0);
      }
    }
    if (changesAudience(write)) this.passOnAudience(write.before, write.after);
    return { held, version, isPersonal: roles === 'none' };
  }

  private passOnAudience(before: Incident, after: Incident) {
    for (const child of this.records.heldChildren(after.id)) {
      if (!child.record) continue;
      const had = audienceOf(child.entity, child.record, before).uids;
      const { roles, uids: has } = audienceOf(child.entity, child.record, after);
      // A number of its own for each child, so that a page of a pull can end between any two.
      const seq = ++this.counters.seq;
      for (const uid of has) if (!had.includes(uid)) this.setAccess(child, roles, uid, seq, 1);
      for (const uid of had) if (!has.includes(uid)) this.setAccess(child, roles, uid, seq, 0);
    }
  }

  private setAccess(
    { entity, id, createdSeq }: Held,
    audience: 'everyone' | 'staff' | 'none',
    uid: string,
    seq: number,
    visible: 0 | 1,
  ) {
    this.reach.uids.add(uid);
    this.rows.access.set(`${uid}/${createdSeq}`, {
      uid,
      record_seq: createdSeq,
      id,
      entity,
      audience,
      seq,
      visible,
    });
  }
}
