import { Refusal, type Problem } from '../../problems';
import { derivedId } from '../ids';
import { conflictNote } from '../notes';
import { syncLimits, type Change, type ChangeResult, type PushReply } from '../protocol';
import { isVerdict } from './connection';
import type { RecordKey } from './copy';
import { hasUnsentFiles, isBookkeeping, sendable, type QueueEntry } from './entry';
import { instantNow, type Parts } from './parts';

/** Under the 1 MB that many proxies accept, for text in Latin script. Any other shrinks on a 413. */
const BATCH_CHARACTERS = 750_000;

/** Sends the queue's changes, and records what the server made of them. */
export class Pusher {
  private batchCharacters = BATCH_CHARACTERS;

  constructor(private readonly parts: Parts) {}

  get hasWork(): boolean {
    return !sendable(this.parts.queue.entries).next().done;
  }

  async run(): Promise<void> {
    for (let batch = this.nextBatch(); batch.entries.length; batch = this.nextBatch()) {
      const { entries, json } = batch;
      try {
        const changeIds = entries.map(({ change }) => change.id);
        await this.record(entries, await this.parts.connection.push(json, changeIds));
      } catch (error) {
        if (!isVerdict(error)) throw error;
        if (entries.length > 1) this.batchCharacters = json.length / 2;
        else await this.refuse([[entries[0]!, error.problem]]);
      }
    }
  }

  private nextBatch(): { entries: QueueEntry[]; json: string } {
    const { queue, copy, ports, deviceId } = this.parts;
    const entries: QueueEntry[] = [];
    const changes: string[] = [];
    let characters = 0;
    for (const entry of sendable(queue.entries)) {
      const { change, epoch } = entry;
      const json = JSON.stringify(
        change.base && epoch !== copy.epoch ? { ...change, base: undefined } : change,
      );
      characters += json.length;
      if (entries.length && (characters > this.batchCharacters || entries.length === syncLimits.changes))
        break;
      entries.push(entry);
      changes.push(json);
    }
    const json = `{"deviceId":"${deviceId}","sentAt":"${instantNow(ports)}","changes":[${changes.join(',')}]}`;
    return { entries, json };
  }

  private async record(entries: QueueEntry[], { results, pushed }: PushReply): Promise<void> {
    const { queue, view, board } = this.parts;
    const applied: QueueEntry[] = [];
    const notes: QueueEntry[] = [];
    const refused: [QueueEntry, Problem][] = [];
    entries.forEach((entry, index) => {
      const result = results[index]!;
      // Another tab, or the user, may have dealt with it meanwhile.
      if (queue.get(entry.key)?.change.id !== result.id) return;
      if (result.status === 'applied') {
        applied.push({ ...entry, pushed, number: result.number });
        notes.push(...this.notesOn(entry, result));
      } else refused.push([entry, result.error ?? new Refusal('invalid').problem]);
    });

    // Notes first: once their change counts as sent, nothing would bring them back.
    await queue.update([...notes, ...applied.filter(hasUnsentFiles)]);
    applied.forEach((entry) => queue.remember(entry));
    view.showNumbers(applied);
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
    const isKept = (entry: QueueEntry) => entry.awaits !== undefined || !isBookkeeping(entry);
    await queue.update(
      entries.filter(isKept),
      entries.filter((entry) => !isKept(entry)),
    );
    view.rebase([], queue.entries);
    board.post();
  }

  /** What the server misses, if the change was made before a restore. */
  private lostRecord(
    { change, creates, epoch, incidentId }: QueueEntry,
    { code }: Problem,
  ): RecordKey | undefined {
    if (epoch === this.parts.copy.epoch) return undefined;
    if (code === 'unknown_site') return ['site', String(change.fields?.siteId)];
    if (code !== 'not_found') return undefined;
    return creates && incidentId ? ['incident', incidentId] : [change.entity, change.recordId];
  }
}
