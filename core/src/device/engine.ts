import { problem, Refusal, type Problem } from '../problems';
import type { AnyRecord, RecordKey } from '../records/entities';
import type { Member } from '../records/member';
import type { Organisation } from '../records/organisation';
import { DAY } from '../time/calendar';
import type { Edit } from '../sync/protocol';
import { Connection, needsSignIn } from './connection';
import { covers, ServerCopy, type TakeGlance } from './copy';
import { Editor } from './editor';
import type { QueueEntry } from './entry';
import { Forgetter } from './forgetter';
import type { Glance, RecordSource } from './glance';
import {
  clearAllButUnsent,
  forgetOldWork,
  KEPT,
  makingRoom,
  removeAllKept,
  removeUnheld,
} from './housekeeping';
import type { Parts } from './parts';
import type { DevicePorts } from './ports';
import { Puller } from './puller';
import { Pusher } from './pusher';
import { Queue } from './queue';
import { StatusBoard } from './status';
import { coalesce } from '../time/turns';
import { Uploader } from './uploader';
import { View } from './view';

/** The layout of storage. An app that finds a higher one leaves the store alone. */
const FORMAT = 1;
const DEVICE = 'device';
const LAST_SUCCESS = 'lastSuccess';

/** What signing in returned. It stands in for the two records until they are pulled. */
export interface Account {
  member: Member;
  organisation: Organisation;
}

async function readDeviceId({ storage, newId }: DevicePorts): Promise<string> {
  if ((await storage.get(DEVICE)) === undefined) {
    await storage.write([[DEVICE, JSON.stringify({ format: FORMAT, id: newId() })]], {
      key: DEVICE,
      value: undefined,
    });
  }
  const { format, id } = JSON.parse((await storage.get(DEVICE))!) as { format: number; id: string };
  if (format > FORMAT) throw new Refusal('app_outdated');
  return id;
}

function glanceAt(glance: Glance, copy: ServerCopy, queue: Queue, account: Member): ReturnType<TakeGlance> {
  const { kinds } = glance;
  if (!copy.pulled) return { kinds, needed: [] };
  const records = ((entity) => copy.records[entity].values()) as RecordSource;
  const me = (copy.records.member.get(account.uid) as Member | undefined) ?? account;
  const { needed, counts } = glance.take(records, me);
  // Or a report that the copy already counts would be shown as new, and counted again.
  const queued = queue.entries.map(({ change }): RecordKey => [change.entity, change.recordId]);
  return { kinds, needed: [...needed, ...queued], counts };
}

/** One account's records and unsent work on one device. It sets no timers of its own: see `Scheduler`. */
export class SyncEngine {
  readonly records: View;
  readonly status: StatusBoard;
  /** Resolves when `records` has the whole copy. Saves and syncs wait for that by themselves. */
  readonly whenRead: Promise<void>;

  private readonly editor: Editor;
  private readonly forgetter: Forgetter;
  private readonly puller: Puller;
  private readonly pusher: Pusher;
  private readonly uploader: Uploader;
  private readonly push = coalesce(() => this.pusher.run());
  private readonly pull = coalesce(() => this.puller.run());
  private readonly upload = coalesce(() => this.uploader.run());
  private readonly forget = coalesce(() => this.forgetter.run());
  private readonly running = new Set<Promise<unknown>>();
  private syncs = 0;
  private tidiedAt = -Infinity;

  private constructor(
    private readonly parts: Parts,
    private readonly closing: AbortController,
    uid: string,
  ) {
    this.records = parts.view;
    this.status = parts.board;
    this.editor = new Editor(parts);
    this.forgetter = new Forgetter(parts, closing.signal, uid, (key) => this.editor.keep(key, null));
    this.puller = new Puller(parts);
    this.pusher = new Pusher(parts, this.puller);
    this.uploader = new Uploader(parts);
    this.whenRead = this.status.isReading ? this.readRest() : Promise.resolve();
    // Whoever waits for it hears of a failure.
    this.whenRead.catch(() => undefined);
  }

  private async readRest(): Promise<void> {
    const { copy, queue, view, ports } = this.parts;
    await ports.letOthersRun();
    const isAsOpened = await copy.loadRest((keys) => {
      view.stageFromCopy(keys);
      return ports.letOthersRun();
    });
    if (isAsOpened) view.rebase([], queue.entries);
    else view.rebuild(queue.entries);
    this.status.post({ reading: undefined, complete: copy.pulled !== undefined });
  }

  /** Rejects when the unsent work cannot be read. With a `glance`, it may resolve before `whenRead`. */
  static async open(
    platform: DevicePorts,
    { member, organisation }: Account,
    glance?: Glance,
  ): Promise<SyncEngine> {
    const deviceId = await readDeviceId(platform);
    const copy: ServerCopy = new ServerCopy(
      platform.storage,
      platform.newId,
      glance && (() => glanceAt(glance, copy, queue, member)),
    );
    const ports = { ...platform, storage: makingRoom(platform.storage, copy) };
    const queue: Queue = new Queue(ports);
    await queue.load();
    const { isWhole, counts } = await copy.loadGlance();
    if (!copy.records.member.has(member.uid)) copy.put('member', member as Member & AnyRecord);
    if (!copy.records.organisation.size) copy.put('organisation', organisation as Organisation & AnyRecord);

    const view = new View(copy, member);
    view.rebuild(queue.entries);
    const board = new StatusBoard(queue);
    const lastSuccessAt = Number(await ports.storage.get(LAST_SUCCESS)) || undefined;
    const countsHold = queue.entries.every(
      (entry) => covers(copy.pulled, entry.pushed) || glance?.survives(entry),
    );
    const reading = isWhole ? undefined : { counts: countsHold ? counts : undefined };
    board.post({ complete: copy.pulled !== undefined, lastSuccessAt, reading });
    const closing = new AbortController();
    const connection = new Connection(ports.transport, closing.signal);
    return new SyncEngine({ ports, deviceId, connection, copy, queue, view, board }, closing, member.uid);
  }

  /** Why `save` would refuse the edit, if it would. */
  check(edit: Edit): Problem | undefined {
    return this.editor.check(edit);
  }

  /**
   * Resolves when the edit is durable and shown. Throws a `Refusal` otherwise. A report that `isNew`, with an id
   * that was made just now, needs only the glance, and does not wait for `whenRead`.
   */
  save(edit: Edit, { isNew = false } = {}): Promise<void> {
    const task = () => this.editor.save(edit);
    return isNew ? this.trackAtOnce(task) : this.track(task);
  }

  /** Offers a refused change or file again, with corrected values if any are given. */
  retry(key: string, corrections?: Edit['fields']): Promise<void> {
    return this.track(() => this.editor.retry(key, corrections));
  }

  /** Reopens a closed incident, and offers again all that was refused because it was closed. */
  reopenAndRetry(incidentId: string): Promise<void> {
    return this.track(() => this.editor.reopenAndRetry(incidentId));
  }

  /** Gives up a refused change or file. A refused new record takes its edits and children with it. */
  discard(key: string): Promise<void> {
    return this.track(async () => {
      const { queue } = this.parts;
      const files = queue.entries.flatMap((entry) => entry.files ?? []);
      await this.editor.discard(key);
      await removeUnheld(files, this.parts);
    });
  }

  /** Queues changes that were saved outside this account, as they are. Their files must be here already. */
  adopt(entries: readonly QueueEntry[]): Promise<void> {
    return this.track(async () => {
      const { queue, view, board } = this.parts;
      for (const entry of entries) {
        if (queue.entries.some(({ change }) => change.id === entry.change.id)) continue;
        const adopted = { ...entry, key: queue.nextKey(entry.change.id) };
        await queue.append(adopted);
        view.add(adopted);
      }
      board.post();
    });
  }

  /** Small values that screens keep for this account. Files whose ids they mention are kept too. */
  async readKept<Value>(name: string): Promise<Value | undefined> {
    const json = await this.parts.ports.storage.get(KEPT + name);
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  }

  async listKept<Value>(prefix: string): Promise<Map<string, Value>> {
    const stored = await this.parts.ports.storage.read(KEPT + prefix);
    return new Map([...stored].map(([key, json]) => [key.slice(KEPT.length), JSON.parse(json) as Value]));
  }

  /** Tells which kept values are about to go with their record, so that no screen stores them again. */
  onForgotten(listener: (names: string[]) => void): () => void {
    return this.forgetter.subscribe(listener);
  }

  /** `undefined` removes the value. */
  keep(name: string, value: unknown): Promise<void> {
    const json = value === undefined ? null : JSON.stringify(value);
    return this.trackAtOnce(() => this.editor.keep(KEPT + name, json));
  }

  /**
   * Sends the text, then pulls and sends files. `onTextSynced` runs as soon as the records are level with the
   * server's, which may be long before the last file. Resolves to whether all went well; the status says why not.
   */
  sync(onTextSynced?: () => void): Promise<boolean> {
    return this.attempt(async () => {
      this.syncs++;
      this.status.post({ syncing: true });
      try {
        await this.exchange(onTextSynced);
      } finally {
        this.status.post({ syncing: --this.syncs > 0, download: undefined });
      }
      await this.noteSuccess();
    });
  }

  private async exchange(onTextSynced?: () => void): Promise<void> {
    // After a restore, what the server lost must go before anything that was built on it.
    // Signing out clears the copy and its epoch, yet the waiting edits still count on theirs.
    const { copy, queue } = this.parts;
    const mayBeRestored =
      !this.puller.knowsEpoch && (copy.epoch !== undefined || queue.entries.some(({ epoch }) => epoch));
    if (mayBeRestored || !this.pusher.hasWork) await this.pull();
    while (this.pusher.hasWork) {
      await this.push();
      if (!(await this.pusher.hasPulled)) await this.pull();
    }
    onTextSynced?.();
    await this.forget();
    if (!this.uploader.hasWork) return;
    await this.upload();
    await this.puller.retire();
  }

  /** Waits up to half a minute for others' changes. */
  async listen(signal: AbortSignal): Promise<'news' | 'quiet' | 'failed'> {
    let hasNews = false;
    const succeeded = await this.attempt(async () => {
      hasNews = await this.puller.listen(signal);
      if (this.forgetter.isDue) await this.forget();
      this.status.post({ lastSuccessAt: this.parts.ports.now() });
    }, signal);
    if (!succeeded) return 'failed';
    return hasNews ? 'news' : 'quiet';
  }

  /** Whether anything could be sent now. */
  get hasWork(): boolean {
    return this.pusher.hasWork || this.uploader.hasWork;
  }

  /** Shows what another tab has saved or pulled. */
  adoptStored(): Promise<void> {
    return this.track(() => this.puller.adoptStored());
  }

  private async attempt(task: () => Promise<void>, cancelled?: AbortSignal): Promise<boolean> {
    try {
      await this.track(task);
      return true;
    } catch (error) {
      if (cancelled?.aborted || this.closing.signal.aborted) return false;
      // All that can fail besides the network is storage.
      const failure = error instanceof Refusal ? error.problem : problem('storage_failed');
      if (needsSignIn(failure)) this.puller.knowsEpoch = false;
      this.status.post({ failure });
      return false;
    }
  }

  private async noteSuccess(): Promise<void> {
    const now = this.parts.ports.now();
    this.status.post({ lastSuccessAt: now, failure: undefined });
    await this.parts.ports.storage.write([[LAST_SUCCESS, String(now)]]);
    if (Math.abs(now - this.tidiedAt) < DAY) return;
    this.tidiedAt = now;
    await forgetOldWork(this.parts);
  }

  private track<T>(task: () => Promise<T>): Promise<T> {
    return this.trackAtOnce(this.status.isReading ? () => this.whenRead.then(task) : task);
  }

  private async trackAtOnce<T>(task: () => Promise<T>): Promise<T> {
    if (this.closing.signal.aborted) throw new Refusal('unauthorized');
    const result = task();
    this.running.add(result);
    try {
      return await result;
    } finally {
      this.running.delete(result);
    }
  }

  /** Cuts off all calls, and resolves when the engine will write no more. */
  async close(): Promise<void> {
    this.closing.abort();
    await Promise.allSettled([...this.running, this.whenRead]);
    await this.puller.idle();
  }

  /**
   * For signing out: closes, and removes from the device all but the work that has not been sent. A restore
   * ends every sign-in, so after one has `lapsed` the log may hold the only copy of what was sent, and stays.
   * A member who was `deactivated` loses their unfinished input too.
   */
  async closeAndClear({ lapsed = false, deactivated = false } = {}): Promise<void> {
    await this.close();
    if (deactivated) await removeAllKept(this.parts);
    await (lapsed ? this.parts.copy.giveUpStorage() : clearAllButUnsent(this.parts));
  }
}
