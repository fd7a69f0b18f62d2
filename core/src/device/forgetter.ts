import { problem } from '../problems';
import { entities, parentKeyOf } from '../kinds/kinds';
import type { Member } from '../records/member';
import type { Viewer } from '../rules/permissions';
import { canSeeField } from '../access/sensitivity';
import { GONE_IDS_PER_CALL, type ErasedFields, type Gone } from '../sync/gone';
import { isVerdict, refusalFor, withStallTimeout } from './connection';
import { isBookkeeping, isEmptied, jsonOfEntry, parentOfEntry, type QueueEntry } from './entry';
import { afterErasure } from './erased';
import { idsIn, KEPT } from './housekeeping';
import type { Parts } from './parts';

/** Holds the organisation's `erasedAt` up to which this device has followed. */
const ERASED_AT = 'erasedAt';

type Revise = (entry: QueueEntry) => QueueEntry | undefined;

const subjectsOf = (entry: QueueEntry) => [
  entry.change.recordId,
  parentOfEntry(entry)?.[1] ?? entry.change.recordId,
];

/** What may stay of a change to a record that was deleted. */
function afterDeletion(entry: QueueEntry): QueueEntry | undefined {
  const { title, ...untitled } = entry;
  // A restore may bring the record back, and then the deletion has to go again.
  if (entry.change.op === 'delete') return title === undefined ? entry : untitled;
  if (entry.pushed || entry.resent || isBookkeeping(entry)) return undefined;
  // Its author must still learn that it never arrived.
  const { id, entity, recordId, op, at } = entry.change;
  return {
    key: entry.key,
    change: { id, entity, recordId, op, at, mustExist: true },
    creates: false,
    incidentId: entry.incidentId,
    refusal: problem('deleted'),
  };
}

/** What may stay of an acknowledged change, now that the member has this role. */
function forViewer(viewer: Viewer, entry: QueueEntry): QueueEntry | undefined {
  const { change } = entry;
  if (!entry.pushed || change.op === 'delete') return entry;
  const isVisible = (field: string) => canSeeField(viewer, change.entity, field);
  if (Object.keys({ ...change.fields, ...change.add, ...change.remove }).every(isVisible)) return entry;
  const visible = <Value>(values?: Record<string, Value>) =>
    values && Object.fromEntries(Object.entries(values).filter(([field]) => isVisible(field)));
  const left = { fields: visible(change.fields), add: visible(change.add), remove: visible(change.remove) };
  const isEmpty = !Object.keys({ ...left.fields, ...left.add, ...left.remove }).length;
  return isEmpty ? undefined : { ...entry, change: { ...change, ...left } };
}

/**
 * Takes out of the queue, the log, the kept values and the device's own files what has been deleted or erased, and
 * what the member's role may no longer see. A pull cannot say which that is: it does not tell a deletion from a loss of
 * access, and says nothing of either to a device that had lost access or signed out before. So the server is asked.
 */
export class Forgetter {
  /** The state of the copy for which storage was last gone through. */
  private searchedAt: string | undefined;
  /** Records that the log speaks of and the member no longer sees. No pull will tell of their deletion. */
  private outOfSight: string[] = [];
  /** The keys of the changes that were not acknowledged then. They can only be judged once they are. */
  private undecided: string[] = [];
  private readonly listeners = new Set<(names: string[]) => void>();

  constructor(
    private readonly parts: Parts,
    private readonly closed: AbortSignal,
    private readonly uid: string,
    /** Removes a kept value, after the writes that are under way. */
    private readonly removeKept: (key: string) => Promise<void>,
  ) {}

  subscribe(listener: (names: string[]) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private get viewer(): Viewer {
    return (this.parts.copy.records.member.get(this.uid) as Member | undefined) ?? { uid: this.uid };
  }

  private get erasedAt(): string | undefined {
    const [organisation] = this.parts.copy.records.organisation.values();
    return organisation?.erasedAt as string | undefined;
  }

  private get state(): string {
    return `${this.parts.copy.losses} ${this.viewer.role} ${this.erasedAt}`;
  }

  /** Whether the copy has lost a record, the member has another role, or an undecided change has arrived. */
  get isDue(): boolean {
    const isOpen = (entry: QueueEntry | undefined) => entry !== undefined && !entry.pushed;
    return (
      this.searchedAt !== this.state || !this.undecided.every((key) => isOpen(this.parts.queue.get(key)))
    );
  }

  /** Reads storage only when there is a reason to, since it runs after every save. */
  async run(): Promise<void> {
    const { copy, queue, ports } = this.parts;
    const { state, isDue } = this;
    const upTo = copy.pulled?.version;
    if (upTo === undefined) return;
    const undecided = queue.entries.filter(({ pushed }) => !pushed).map(({ key }) => key);
    const refused = queue.entries.filter((entry) => entry.refusal && !isEmptied(entry));
    const ids = new Set(this.missingSubjects(refused));
    if (isDue) {
      const [kept, log] = [await ports.storage.read(KEPT), await queue.logged()];
      this.outOfSight = this.missingSubjects([...log, ...queue.entries.filter(({ pushed }) => pushed)]);
      for (const id of this.notHeld([...kept].flat().flatMap(idsIn))) ids.add(id);
    }
    const gone = await this.ask([...new Set([...ids, ...this.outOfSight])], upTo);
    if (isDue || gone.deleted.length) await this.forget(gone);
    this.outOfSight = this.outOfSight.filter((id) => !gone.deleted.some((record) => record.id === id));
    if (!isDue) return;
    await this.followErasures();
    this.searchedAt = state;
    this.undecided = undecided;
  }

  private async ask(ids: string[], upTo: number): Promise<Gone> {
    const replies = await this.askAbout<Gone>(ids, `/sync/gone?upTo=${upTo}&`);
    return {
      deleted: replies.flatMap(({ deleted = [] }) => deleted),
      withheld: replies.flatMap(({ withheld = [] }) => withheld),
    };
  }

  private async askAbout<Reply>(ids: string[], question: string): Promise<Partial<Reply>[]> {
    const { transport } = this.parts.ports;
    const replies: Partial<Reply>[] = [];
    for (let start = 0; start < ids.length; start += GONE_IDS_PER_CALL) {
      const path = `${question}ids=${ids.slice(start, start + GONE_IDS_PER_CALL).join()}`;
      const reply = await withStallTimeout((transfer) => transport.get(path, transfer), [this.closed]);
      const body = (reply.body ?? {}) as Partial<Reply & Gone & ErasedFields>;
      // A server that is older than the app does not know the question. That must not stop the photos.
      if (reply.status === 200 && (body.deleted ?? body.erased)) replies.push(body);
      else if (!isVerdict(refusalFor(reply))) throw refusalFor(reply);
    }
    return replies;
  }

  /** The pull has cleaned the copy. The log and unfinished input still quote what was there. */
  private async followErasures(): Promise<void> {
    const { ports, queue, copy } = this.parts;
    const { erasedAt } = this;
    const followed = erasedAt && (await ports.storage.get(ERASED_AT));
    if (!erasedAt || followed === erasedAt) return;
    const entries = [...queue.entries, ...(await queue.logged())];
    const ids = new Set([...entries.flatMap(subjectsOf), ...(await ports.storage.keys(KEPT)).flatMap(idsIn)]);
    const question = `/sync/erased?${followed && followed < erasedAt ? `after=${followed}&` : ''}`;
    const erased = (await this.askAbout<ErasedFields>([...ids], question)).flatMap((one) => one.erased ?? []);
    const isErased = (id: string) => erased.some((one) => one.id === id);
    const isOnItsWay = (entry: QueueEntry) => !entry.pushed && !entry.refusal;
    const mustWait = queue.entries.some((entry) => isOnItsWay(entry) && isErased(entry.change.recordId));
    await this.clear(
      (entry) => (isOnItsWay(entry) ? entry : afterErasure(entry, erased, copy.records)),
      (key) => idsIn(key).some(isErased),
    );
    if (!mustWait) await ports.storage.write([[ERASED_AT, erasedAt]]);
  }

  private missingSubjects(entries: QueueEntry[]): string[] {
    const { records } = this.parts.copy;
    return entries
      .filter(({ change, title }) => change.op !== 'delete' || title !== undefined)
      .filter(({ change }) => change.entity !== 'alert' && !records[change.entity].has(change.recordId))
      .flatMap(subjectsOf)
      .filter((id) => !records.incident.has(id));
  }

  /** The server keeps no row of a pruned alert, so it cannot say that one was deleted. */
  private marksLostAlert({ change, pushed }: QueueEntry): boolean {
    const isMark = pushed !== undefined && change.entity === 'alert' && change.op === 'put';
    return isMark && !this.parts.copy.records.alert.has(change.recordId);
  }

  /** An action's owner may lack its incident, and still has input that names it. */
  private notHeld(ids: string[]): Set<string> {
    const { records } = this.parts.copy;
    const missing = new Set(ids.filter((id) => !entities.some((entity) => records[entity].has(id))));
    for (const entity of missing.size ? entities : [])
      for (const record of records[entity].values()) missing.delete(parentKeyOf(entity, record)?.[1] ?? '');
    return missing;
  }

  private async forget(gone: Gone): Promise<void> {
    const { viewer } = this;
    const deleted = new Set(gone.deleted.map(({ id }) => id));
    const revise: Revise = (entry) => {
      if (isEmptied(entry)) return entry;
      if (this.marksLostAlert(entry)) return undefined;
      return subjectsOf(entry).some((id) => deleted.has(id))
        ? afterDeletion(entry)
        : forViewer(viewer, entry);
    };
    const missing = this.notHeld(gone.withheld.map(({ id }) => id));
    const withheld = gone.withheld.filter(({ id }) => missing.has(id));
    await this.clear(revise, (key, value) => isLost(key, value, { ...gone, withheld }, viewer));
  }

  private async clear(revise: Revise, mustGo: (key: string, value: string) => boolean): Promise<void> {
    const { ports, queue, view, board } = this.parts;
    const kept = [...(await ports.storage.read(KEPT))];
    const lost = kept.filter(([key, value]) => mustGo(key, value));
    const entries = [...queue.entries, ...(await queue.logged())];
    const revised = entries.filter((entry) => revise(entry) !== entry);
    if (!lost.length && !revised.length) return;

    // Files first: after a kill, only what names them leads to them again.
    const staying = [
      ...kept.filter((one) => !lost.includes(one)).map(([, value]) => value),
      ...entries.flatMap((entry) => revise(entry) ?? []).map(jsonOfEntry),
    ];
    const stillNamed = new Set(staying.flatMap(idsIn));
    const named = new Set([...lost.map(([, value]) => value), ...revised.map(jsonOfEntry)].flatMap(idsIn));
    for (const { id } of await ports.files.list())
      if (named.has(id) && !stillNamed.has(id)) await ports.files.remove(id);

    const names = lost.map(([key]) => key.slice(KEPT.length));
    if (names.length) this.listeners.forEach((listener) => listener(names));
    for (const [key] of lost) await this.removeKept(key);
    await queue.revise(revise);
    view.rebase([], queue.entries);
    board.post();
  }
}

/** A kept value's key names its record, and the field if it is one answer. Its incident may be named in the value. */
function isLost(key: string, value: string, { deleted, withheld }: Gone, viewer: Viewer): boolean {
  return (
    deleted.some(({ entity, id }) => key.includes(id) || (entity === 'incident' && value.includes(id))) ||
    withheld.some(({ id }) => key.includes(id)) ||
    key.split('/').some((part) => !canSeeField(viewer, 'incident', part))
  );
}
