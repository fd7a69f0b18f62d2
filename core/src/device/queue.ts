import { DAY } from '../time/calendar';
import { isConflictNote, jsonOfEntry, type QueueEntry } from './entry';
import type { DevicePorts, StorageWrite } from './ports';
import { takeTurns } from '../time/turns';

const QUEUE = 'queue/';
const SENT = 'sent/';
const SENT_CHARACTERS = 256_000;
const ORDER_DIGITS = 15;

/** How long acknowledged changes and their files are kept, in case the server is restored from a backup. */
export const KEEP_SENT = 30 * DAY;

const orderOf = (key: string) => Number(key.slice(0, ORDER_DIGITS));
const byKey = (a: QueueEntry, b: QueueEntry) => (a.key < b.key ? -1 : 1);

/** The user's own changes: those on their way, one key each, and a log of those that have arrived. */
export class Queue {
  readonly prefixes = [QUEUE, SENT];
  private byKey = new Map<string, QueueEntry>();
  private lastOrder = 0;
  /** What was last written to the log. Storage is often searched right after, and need not be parsed for it. */
  private justLogged = new Map<string, { json: string; entries: QueueEntry[] }>();
  private readonly inTurn = takeTurns();

  constructor(private readonly ports: Pick<DevicePorts, 'storage' | 'now'>) {}

  /** Rejects when storage cannot be read: unsent work is never taken to be absent. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const { storage } = this.ports;
      const stored = [...(await storage.read(QUEUE)).values()].map((json) => JSON.parse(json) as QueueEntry);
      for (const key of await storage.keys(SENT)) this.passed(key.slice(SENT.length));
      for (const { key } of stored) this.passed(key);
      // What this tab knows of an entry is at least as new, unless another tab has given it a new id.
      const merged = stored.map((entry) => {
        const known = this.byKey.get(entry.key);
        return known?.change.id === entry.change.id ? known : entry;
      });
      this.index(merged);
    });
  }

  private index(entries: QueueEntry[]): void {
    this.byKey = new Map(entries.sort(byKey).map((entry) => [entry.key, entry]));
  }

  private passed(key: string): void {
    this.lastOrder = Math.max(this.lastOrder, orderOf(key));
  }

  /** The clock orders the saves of two tabs; the counter keeps the order when the clock is set back. */
  nextKey(changeId: string): string {
    this.lastOrder = Math.max(this.lastOrder + 1, Math.floor(this.ports.now()));
    return `${String(this.lastOrder).padStart(ORDER_DIGITS, '0')}-${changeId}`;
  }

  get entries(): QueueEntry[] {
    return [...this.byKey.values()];
  }

  get(key: string): QueueEntry | undefined {
    return this.byKey.get(key);
  }

  /** A save: one write. */
  append(entry: QueueEntry): Promise<void> {
    return this.inTurn(async () => {
      await this.ports.storage.write([[QUEUE + entry.key, jsonOfEntry(entry)]]);
      this.byKey.set(entry.key, entry);
    });
  }

  /** Progress that a kill may lose, because sending the change again gives the same answer. */
  remember(entry: QueueEntry): void {
    if (this.byKey.has(entry.key)) this.byKey.set(entry.key, entry);
  }

  /** Adds or replaces entries, and then removes others. */
  update(entries: readonly QueueEntry[], removed: readonly QueueEntry[] = []): Promise<void> {
    if (!entries.length && !removed.length) return Promise.resolve();
    return this.inTurn(() => this.write(entries, removed));
  }

  private async write(entries: readonly QueueEntry[], removed: readonly QueueEntry[]): Promise<void> {
    await this.ports.storage.write([
      ...entries.map((entry): StorageWrite => [QUEUE + entry.key, jsonOfEntry(entry)]),
      ...removed.map((entry): StorageWrite => [QUEUE + entry.key, null]),
    ]);
    const addsKeys = entries.some(({ key }) => !this.byKey.has(key));
    for (const entry of entries) this.byKey.set(entry.key, entry);
    for (const { key } of removed) this.byKey.delete(key);
    if (addsKeys) this.index(this.entries);
  }

  /** Moves the entries that are done from the queue to the log. */
  retire(isDone: (entry: QueueEntry) => boolean): Promise<void> {
    return this.inTurn(async () => {
      const done = this.entries.filter(isDone);
      if (!this.byKey.size) this.justLogged.clear();
      if (!done.length) return;
      const writes: StorageWrite[] = [];
      let parts: string[] = [];
      let characters = 0;
      for (const [index, entry] of done.entries()) {
        const part = jsonOfEntry(entry);
        parts.push(part);
        characters += part.length;
        if (characters < SENT_CHARACTERS && entry !== done.at(-1)) continue;
        const [key, json] = [`${SENT}${entry.key}@${this.ports.now()}`, `[${parts.join(',')}]`];
        writes.push([key, json]);
        this.justLogged.set(key, { json, entries: done.slice(index + 1 - parts.length, index + 1) });
        [parts, characters] = [[], 0];
      }
      await this.ports.storage.write([
        ...writes,
        ...done.map(({ key }): StorageWrite => [QUEUE + key, null]),
      ]);
      for (const { key } of done) this.byKey.delete(key);
    });
  }

  private async readLog(): Promise<Map<string, QueueEntry[]>> {
    const stored = await this.ports.storage.read(SENT);
    const entriesIn = (key: string, json: string) => {
      const known = this.justLogged.get(key);
      return known?.json === json ? known.entries : (JSON.parse(json) as QueueEntry[]);
    };
    return new Map([...stored].map(([key, json]) => [key, entriesIn(key, json)]));
  }

  async logged(): Promise<QueueEntry[]> {
    return [...(await this.inTurn(() => this.readLog())).values()].flat();
  }

  /** Replaces each entry of the queue and the log by what `revised` makes of it. Nothing removes it. */
  revise(revised: (entry: QueueEntry) => QueueEntry | undefined): Promise<void> {
    return this.inTurn(async () => {
      const isChanged = (entry: QueueEntry) => revised(entry) !== entry;
      const left = (entries: QueueEntry[]) => entries.flatMap((entry) => revised(entry) ?? []);
      const changed = this.entries.filter(isChanged);
      await this.write(
        left(changed),
        changed.filter((entry) => !revised(entry)),
      );
      const log = [...(await this.readLog())].filter(([, entries]) => entries.some(isChanged));
      await this.ports.storage.write(
        log.map(([key, entries]) => [key, entries.some(revised) ? JSON.stringify(left(entries)) : null]),
      );
    });
  }

  /** Queues again, under their first ids, all changes that the server acknowledged in another epoch. */
  resendAllBut(epoch: string): Promise<void> {
    return this.inTurn(async () => {
      const isLost = (entry: QueueEntry) => entry.pushed !== undefined && entry.pushed.epoch !== epoch;
      const log = [...(await this.readLog())].filter(([, entries]) => entries.some(isLost));
      const logged = log.flatMap(([, entries]) => entries).filter(({ key }) => !this.byKey.has(key));
      const lost = [...logged, ...this.entries.filter(isLost)];
      // The conflict may now end otherwise. The answer to the resent change brings the note that is true.
      const again = lost
        .filter((entry) => !isConflictNote(entry))
        .map(({ pushed, refusal, refusedFiles, ...entry }) => ({
          ...entry,
          change: { ...entry.change, resent: true },
          unsentFiles: entry.files,
          resent: true,
        }));
      // A kill can lose an acknowledgement and keep its note, so a change that seems unsent may have one too.
      const going = [...again, ...this.entries.filter(({ pushed }) => !pushed)];
      const outdatedNotes = this.entries
        .filter(isConflictNote)
        .filter((note) => isLost(note) || going.some(({ key }) => note.key.startsWith(`${key}.`)));
      if (again.length || outdatedNotes.length) await this.write(again, outdatedNotes);
      if (log.length) await this.ports.storage.write(log.map(([key]) => [key, null]));
    });
  }

  /** Drops from the log what was acknowledged before `time`. */
  forgetSentBefore(time: number): Promise<void> {
    return this.inTurn(async () => {
      const { storage } = this.ports;
      const old = (await storage.keys(SENT)).filter((key) => Number(key.split('@')[1]) < time);
      if (old.length) await storage.write(old.map((key) => [key, null]));
    });
  }
}
