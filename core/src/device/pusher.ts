import { Refusal, type Problem } from '../problems';
import { derivedId } from '../records/ids';
import { conflictNote } from '../changes/conflictNotes';
import { syncLimits, type Change, type ChangeResult, type PushReply } from '../sync/protocol';
import { isVerdict } from './connection';
import type { RecordKey } from '../records/entities';
import {
  hasUnsentFiles,
  isBookkeeping,
  parentOfEntry,
  jsonOfChange,
  sendable,
  type QueueEntry,
} from './entry';
import { instantNow, type Parts } from './parts';
import type { Puller } from './puller';

/** Under the 1 MB that many proxies accept. */
const LARGEST_BATCH = 750_000;
/** What even a poor link carries. A single change may be larger. */
const SMALLEST_BATCH = 16_000;

/** No less than its size in UTF-8, found without encoding it. */
const bytesOf = (text: string) => text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);

/** Sends the queue's changes, and records what the server made of them. */
export class Pusher {
  /** Lowered for good when something on the way refuses a batch. */
  private acceptedBytes = LARGEST_BATCH;
  /** Halves when a batch does not get through, and grows back slowly. */
  private carriedBytes = LARGEST_BATCH;
  /** Whether the last answer has also brought the copy up to date. Sending never waits for that. */
  hasPulled = Promise.resolve(false);

  constructor(
    private readonly parts: Parts,
    private readonly puller: Puller,
  ) {}

  get hasWork(): boolean {
    return !sendable(this.parts.queue.entries).next().done;
  }

  async run(): Promise<void> {
    // An answer that was on its way already is older than the sync that asked for this run.
    this.hasPulled = Promise.resolve(false);
    let pull: { since?: string } | undefined = { since: this.parts.copy.cursor };
    for (let batch = this.nextBatch(pull); batch.entries.length; batch = this.nextBatch(pull)) {
      const { entries, json, bytes } = batch;
      this.hasPulled = Promise.resolve(false);
      try {
        const changes = entries.map(({ change }) => change);
        const reply = await this.parts.connection.push(json, changes);
        await this.record(entries, reply);
        // If the page cannot be stored, the pull that follows says so.
        if (reply.page) this.hasPulled = this.puller.take(reply.page, pull?.since).catch(() => false);
        pull = reply.page && { since: reply.page.cursor };
        this.carriedBytes = Math.min(this.carriedBytes * 1.25, LARGEST_BATCH);
      } catch (error) {
        if (!isVerdict(error)) {
          this.carriedBytes = Math.max(bytes / 2, SMALLEST_BATCH);
          throw error;
        }
        if (entries.length > 1) this.acceptedBytes = bytes / 2;
        else await this.refuse([[entries[0]!, error.problem]]);
      }
    }
  }

  private nextBatch(pull: object | undefined): { entries: QueueEntry[]; json: string; bytes: number } {
    const { queue, copy, ports, deviceId } = this.parts;
    const entries: QueueEntry[] = [];
    const changes: string[] = [];
    const limit = Math.min(this.acceptedBytes, this.carriedBytes);
    let bytes = 0;
    for (const entry of sendable(queue.entries)) {
      const { change, epoch } = entry;
      const json = jsonOfChange(
        change.base && epoch !== copy.epoch ? { ...change, base: undefined } : change,
      );
      const total = bytes + bytesOf(json);
      if (entries.length && (total > limit || entries.length === syncLimits.changes)) break;
      bytes = total;
      entries.push(entry);
      changes.push(json);
    }
    const envelope = JSON.stringify({ deviceId, sentAt: instantNow(ports), pull });
    return { entries, json: `${envelope.slice(0, -1)},"changes":[${changes.join(',')}]}`, bytes };
  }

  private async record(entries: QueueEntry[], { results, pushed, page }: PushReply): Promise<void> {
    const { queue, view, board } = this.parts;
    const applied: QueueEntry[] = [];
    const notes: QueueEntry[] = [];
    const refused: [QueueEntry, Problem][] = [];
    entries.forEach((entry, index) => {
      const result = results[index]!;
      // Another tab, or the user, may have dealt with it meanwhile.
      if (queue.get(entry.key)?.change.id !== result.id) return;
      if (result.status === 'applied') {
        // Not a spread with further keys, which in V8 gives every copy a hidden class of its own.
        applied.push(Object.assign({}, entry, { pushed, number: result.number }));
        notes.push(...this.notesOn(entry, result));
      } else refused.push([entry, result.error ?? new Refusal('invalid').problem]);
    });

    // Notes first: once their change counts as sent, nothing would bring them back.
    await queue.update([...notes, ...applied.filter(hasUnsentFiles)]);
    applied.forEach((entry) => queue.remember(entry));
    // The page shows them too, while the next batch travels.
    if (!page || !this.hasWork) view.showNumbers(applied);
    await this.refuse(refused);
    board.post({ failure: undefined });
  }

  private notesOn(entry: QueueEntry, { overwritten = [], number }: ChangeResult): QueueEntry[] {
    const { key, change, incidentId } = entry;
    const isRenumbered = entry.creates && entry.number && number && entry.number !== number;
    if (!incidentId || (!overwritten.length && !isRenumbered)) return [];
    const at = instantNow(this.parts.ports);
    const notes: Change[] = overwritten.map((lost) => conflictNote(change, lost, incidentId, at));
    if (isRenumbered && change.entity === 'incident') {
      const note = { kind: 'renumbered', from: entry.number, to: number };
      const recordId = derivedId(incidentId, entry.number!, number);
      const id = derivedId(recordId, 'change');
      notes.push({ id, entity: 'message', recordId, op: 'put', at, fields: { incidentId, note } });
    }
    const { epoch } = this.parts.copy;
    return notes.map((note) => ({
      key: `${key}.${note.id}`,
      change: note,
      creates: true,
      incidentId,
      epoch,
    }));
  }

  private async refuse(refused: [QueueEntry, Problem][]): Promise<void> {
    if (!refused.length) return;
    const { queue, view, board } = this.parts;
    const entries = refused.map(([entry, refusal]) => ({
      ...entry,
      refusal,
      awaits: this.lostRecord(entry, refusal),
    }));
    // A step that counted before a restore has merely been overtaken.
    const isOvertaken = ({ resent, refusal }: QueueEntry) => resent && refusal?.code === 'step_outdated';
    const isKept = (entry: QueueEntry) =>
      entry.awaits !== undefined || !(isBookkeeping(entry) || isOvertaken(entry));
    await queue.update(
      entries.filter(isKept),
      entries.filter((entry) => !isKept(entry)),
    );
    view.rebase([], queue.entries);
    board.post();
  }

  /** What the server misses, if the change was made before a restore. */
  private lostRecord(entry: QueueEntry, { code }: Problem): RecordKey | undefined {
    const { change, creates, epoch } = entry;
    if (epoch === this.parts.copy.epoch) return undefined;
    if (code === 'unknown_site') return ['site', String(change.fields?.siteId)];
    if (code !== 'not_found') return undefined;
    return (creates && parentOfEntry(entry)) || [change.entity, change.recordId];
  }
}
