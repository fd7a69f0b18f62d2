import { dequal } from 'dequal/lite';
import type { Records, AnyRecord, Entity, RecordOf, RecordKey } from '../records/entities';
import { entities, parentKeyOf } from '../kinds/kinds';
import { actorOf } from '../rules/members';
import type { Member } from '../records/member';
import { applyChange, type Outcome } from '../changes/apply';
import type { Write } from '../changes/write';
import type { Change } from '../sync/protocol';
import { covers, perEntity, type ServerCopy } from './copy';
import { isRefusedChange, type QueueEntry } from './entry';

/** The ids of the records that were added, changed or removed. */
export type ViewChange = Partial<Record<Entity, ReadonlySet<string>>>;

const none: readonly never[] = [];

/** What screens show: the server's copy with the queue applied. Unchanged records and lists keep their identity. */
export class View implements Records {
  private readonly shown = perEntity(() => new Map<string, AnyRecord>());
  private readonly byParent = perEntity(() => new Map<string, Map<string, AnyRecord>>());
  private readonly lists = new Map<Entity, readonly AnyRecord[]>();
  private readonly childLists = perEntity(() => new Map<string, readonly AnyRecord[]>());
  /** The records that differ from the copy because of the queue. */
  private overlaid: RecordKey[] = [];
  /** What was shown when listeners were last told, of the records set since. */
  private previous = new Map<Entity, Map<string, AnyRecord | undefined>>();
  private readonly listeners = new Set<(change: ViewChange) => void>();
  /** For the write path, which also reads halfway through a replay of the queue. */
  private readonly uncached: Records = {
    get: (entity, id) => this.get(entity, id),
    list: (entity) => [...this.shown[entity].values()] as never[],
    children: (entity, parentId) => [...(this.byParent[entity].get(parentId)?.values() ?? [])] as never[],
  };

  constructor(
    private readonly copy: ServerCopy,
    private readonly account: Member,
  ) {}

  get<E extends Entity>(entity: E, id: string): RecordOf[E] | undefined {
    return this.shown[entity].get(id) as RecordOf[E] | undefined;
  }

  /** In no particular order. */
  list<E extends Entity>(entity: E): readonly RecordOf[E][] {
    let list = this.lists.get(entity);
    if (!list) this.lists.set(entity, (list = Array.from(this.shown[entity].values())));
    return list as unknown as RecordOf[E][];
  }

  children<E extends Entity>(entity: E, parentId: string): readonly RecordOf[E][] {
    const found = this.byParent[entity].get(parentId);
    if (!found?.size) return none;
    let list = this.childLists[entity].get(parentId);
    if (!list) this.childLists[entity].set(parentId, (list = Array.from(found.values())));
    return list as unknown as RecordOf[E][];
  }

  subscribe(listener: (change: ViewChange) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** What the change would do, without doing it. */
  preview(change: Change): Outcome {
    const member = (this.copy.records.member.get(this.account.uid) as Member | undefined) ?? this.account;
    return applyChange(change, { actor: actorOf(member), records: this.uncached });
  }

  /** Shows one more entry. The cost does not depend on how much is stored or queued. */
  add(entry: QueueEntry): void {
    this.overlay(entry);
    this.announce();
  }

  /** Shows `touched` as the copy now has them, and the queue on top. */
  rebase(touched: Iterable<RecordKey>, entries: readonly QueueEntry[]): void {
    this.stage(touched, entries);
    this.announce();
  }

  /** As `rebase`, but lists stay as they are, and listeners hear nothing, until the next `announce`. */
  stage(touched: Iterable<RecordKey>, entries: readonly QueueEntry[]): void {
    this.stageFromCopy(this.overlaid);
    this.overlaid = [];
    this.stageFromCopy(touched);
    for (const entry of entries) this.overlay(entry);
  }

  /** Without the queue, so a `rebase` must follow. */
  stageFromCopy(keys: Iterable<RecordKey>): void {
    for (const [entity, id] of keys) this.set(entity, id, this.copy.records[entity].get(id));
  }

  /** Screens go over all records at each announcement. Doing so only as those double keeps a long pull linear. */
  announceIfDoubled(): void {
    const total = (maps: Map<string, unknown>[]) => maps.reduce((sum, { size }) => sum + size, 0);
    if (2 * total([...this.previous.values()]) >= total(Object.values(this.shown))) this.announce();
  }

  /** For a copy that was read afresh. */
  rebuild(entries: readonly QueueEntry[]): void {
    const everything = entities.flatMap((entity) =>
      [...this.shown[entity].keys(), ...this.copy.records[entity].keys()].map((id): RecordKey => [
        entity,
        id,
      ]),
    );
    this.rebase(everything, entries);
  }

  /** Shows the numbers that the server gave, before the pull that brings them. */
  showNumbers(entries: readonly QueueEntry[]): void {
    entries.forEach((entry) => this.showNumber(entry));
    this.announce();
  }

  private showNumber({ change, creates, number, pushed }: QueueEntry): void {
    const record = creates && pushed && number && this.shown.incident.get(change.recordId);
    if (record && record.number === undefined) this.set('incident', record.id, { ...record, number });
  }

  private overlay(entry: QueueEntry): void {
    const { change, creates } = entry;
    if (covers(this.copy.pulled, entry.pushed)) return;
    // A refused new record stays in sight, marked; a refused edit does not.
    if (creates ? this.copy.records[change.entity].has(change.recordId) : isRefusedChange(entry)) return;
    const outcome = this.preview(change);
    if (!outcome.applied) return;
    outcome.writes.forEach((write) => this.write(write));
    this.showNumber(entry);
  }

  private write({ entity, id, after }: Write): void {
    this.overlaid.push([entity, id]);
    this.set(entity, id, after as AnyRecord | undefined);
  }

  private set(entity: Entity, id: string, record: AnyRecord | undefined): void {
    const old = this.shown[entity].get(id);
    if (old === record) return;
    let previous = this.previous.get(entity);
    if (!previous) this.previous.set(entity, (previous = new Map()));
    if (!previous.has(id)) previous.set(id, old);

    if (record) this.shown[entity].set(id, record);
    else this.shown[entity].delete(id);
    const parentId = parentKeyOf(entity, (record ?? old)!)?.[1];
    if (!parentId) return;
    let siblings = this.byParent[entity].get(parentId);
    if (!siblings) this.byParent[entity].set(parentId, (siblings = new Map()));
    if (record) siblings.set(id, record);
    else siblings.delete(id);
  }

  announce(): void {
    const change: ViewChange = {};
    for (const [entity, previous] of this.previous) {
      const ids = new Set<string>();
      const childLists = this.childLists[entity];
      for (const [id, old] of previous) {
        const record = this.shown[entity].get(id);
        if (old?.version === record?.version && dequal(old, record)) this.set(entity, id, old);
        else {
          ids.add(id);
          const parentId = childLists.size && parentKeyOf(entity, (record ?? old)!)?.[1];
          if (parentId) childLists.delete(parentId);
        }
      }
      if (!ids.size) continue;
      change[entity] = ids;
      this.lists.delete(entity);
    }
    this.previous.clear();
    if (Object.keys(change).length) this.listeners.forEach((listener) => listener(change));
  }
}
