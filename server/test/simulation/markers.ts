import assert from 'node:assert/strict';
import type { Edit } from '@incident/core/sync/protocol';
import type { Mirror } from './mirror';
import { actionsOf, all, find, keyOf, type Json, type Snapshot } from './oracle/records';
import { isForStaff, isStaff, sees } from './oracle/rights';

/** Where a marker was typed. Every private text is one marker, so it can be found wherever it goes. */
export interface Origin {
  entity: string;
  recordId: string;
  field: string;
  incidentId?: string;
}

const PATTERN = /marker\d+x/g;

export const markersIn = (text: string): string[] => text.match(PATTERN) ?? [];
/** The only notices that are played are those to the inspectorate, which tell of a serious injury. */
export const isHealthData = ({ entity }: Origin) =>
  ['injury', 'notice', 'moment', 'statement', 'document'].includes(entity);

function mayHave(member: Json, { entity, recordId, field, incidentId }: Origin, snapshot: Snapshot): boolean {
  const record = find(snapshot, entity, recordId);
  if (isForStaff(entity, field)) return record !== undefined && isStaff(member);
  if (record && sees(member, entity, record, snapshot)) return true;
  const onIt = entity === 'observation' && field === 'title' ? all(snapshot, 'action') : [];
  if (onIt.some(({ observationId, ownerUid }) => observationId === recordId && ownerUid === member.uid))
    return true;
  const incident = find(snapshot, 'incident', incidentId);
  if (!incident) return false;
  // A note in the thread may quote an action or an analysis, and outlives it.
  if (sees(member, 'incident', incident, snapshot)) return true;
  const ownsAction = actionsOf(snapshot, incident.id).some(({ ownerUid }) => ownerUid === member.uid);
  return entity === 'incident' && field === 'title' && ownsAction;
}

/** What a search needs to know of a phone. */
export interface Holder {
  uid: string;
  values: ReadonlyMap<string, string>;
  /** How many it has written. */
  writes: number;
  /** The moment at which its last complete sync began. */
  syncedAt: number;
  /** The markers that were typed on it. */
  typed: ReadonlySet<string>;
}

export class Markers {
  /** Goes up whenever the server's records change. */
  moment = 0;
  private count = 0;
  private readonly origins = new Map<string, Origin>();
  /** By marker and member, the last moment at which they might have it: `Infinity` while they may. */
  private readonly allowedUntil = new Map<string, Map<string, number>>();
  /** The state of the mirror that was last followed, and the markers that were planted since. */
  private followed: unknown;
  private planted: string[] = [];
  private readonly searched = new Map<Holder, string>();
  private readonly lastStaff = new Map<string, number>();
  private readonly deletedAt = new Map<string, number>();
  private readonly found = new Map<string, string[]>();

  next(): string {
    return `marker${++this.count}x`;
  }

  /** Notes where the markers of an edit are going. */
  plant({ entity, recordId, fields = {} }: Edit, incidentId: string | undefined) {
    for (const [field, value] of Object.entries(fields))
      for (const marker of markersIn(JSON.stringify(value))) {
        this.origins.set(marker, { entity, recordId, field, incidentId });
        if (!this.allowedUntil.has(marker)) this.allowedUntil.set(marker, new Map());
        this.planted.push(marker);
      }
  }

  /** Call it after every change on the server. */
  follow({ records, deleted, state }: Mirror, members: readonly Json[]) {
    const moment = ++this.moment;
    for (const member of members) if (isStaff(member)) this.lastStaff.set(member.uid, moment);
    const markers = state === this.followed ? this.planted : this.origins.keys();
    [this.followed, this.planted] = [state, []];
    for (const marker of markers) {
      const origin = this.origins.get(marker)!;
      const until = this.allowedUntil.get(marker)!;
      for (const member of members)
        if (mayHave(member, origin, records)) until.set(member.uid, Infinity);
        else if (until.get(member.uid) === Infinity) until.set(member.uid, moment - 1);
      const { incidentId = '' } = origin;
      // A restore can bring it back.
      if (!deleted.has(keyOf('incident', incidentId))) this.deletedAt.delete(incidentId);
      else if (!this.deletedAt.has(incidentId)) this.deletedAt.set(incidentId, moment);
    }
  }

  private lastAllowed(uid: string, marker: string): number {
    return this.allowedUntil.get(marker)?.get(uid) ?? -1;
  }

  /** Returns how many markers the text rightly holds. */
  search(text: string, place: string, isAllowed: (origin: Origin, marker: string) => boolean): number {
    const markers = markersIn(text);
    for (const marker of markers) this.require(isAllowed(this.origins.get(marker)!, marker), marker, place);
    return markers.length;
  }

  private require(isAllowed: boolean, marker: string, place: string) {
    if (!isAllowed)
      assert.fail(`Access: ${place} holds ${marker}, from ${JSON.stringify(this.origins.get(marker))}`);
  }

  /** For a reply that was worked out at some moment from `since` on. */
  searchReply(text: string, place: string, uid: string, since = this.moment): number {
    return this.search(text, place, (_origin, marker) => this.lastAllowed(uid, marker) >= since);
  }

  wasDeletedBy(incidentId: string | undefined, moment: number): boolean {
    return (this.deletedAt.get(incidentId ?? '') ?? Infinity) <= moment;
  }

  /** A phone cannot know what happened after its last sync. Its user's own work stays, unless the incident is gone. */
  searchStore(holder: Holder) {
    const { uid, values, writes, syncedAt, typed } = holder;
    // So only a write or a sync can put it in the wrong.
    const state = `${writes} ${syncedAt}`;
    if (this.searched.get(holder) === state) return;
    this.searched.set(holder, state);
    for (const [key, value] of values) {
      if (!this.found.has(value)) this.found.set(value, markersIn(value));
      for (const marker of this.found.get(value)!) {
        const lastAllowed = this.lastAllowed(uid, marker);
        if (lastAllowed >= syncedAt) continue;
        const { entity, field, incidentId } = this.origins.get(marker)!;
        const isOwnWork = /^(queue|sent|kept)\//.test(key) && (typed.has(marker) || lastAllowed >= 0);
        const isWithheld =
          key.startsWith('sent/') && isForStaff(entity, field) && this.wasDemotedBy(uid, syncedAt);
        const isDeleted = this.wasDeletedBy(incidentId, syncedAt);
        this.require(isOwnWork && !isWithheld && !isDeleted, marker, `a phone's ${key}`);
      }
    }
  }

  private wasDemotedBy(uid: string, moment: number): boolean {
    return (this.lastStaff.get(uid) ?? -1) < moment;
  }
}
