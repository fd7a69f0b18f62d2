import assert from 'node:assert/strict';
import { Refusal } from '@incident/core/problems';
import type { Entity } from '@incident/core/records/entities';
import { SyncEngine } from '@incident/core/device/engine';
import { homeGlance } from '@incident/core/home/glance';
import type { QueueEntry } from '@incident/core/device/entry';
import type { SignedIn } from '@incident/core/accounts/protocol';
import { MemoryFiles, MemoryStorage } from '../../../core/test/support/memoryPorts';
import type { Author } from './edits';
import { markersIn, type Holder, type Markers } from './markers';
import type { Network } from './network';
import type { World } from './world';

/** A device that runs the real engine, and can be killed between any two writes to its storage. */
export class Phone implements Author, Holder {
  engine!: SyncEngine;
  clockAhead = 0;
  isOffline = false;
  syncedAt = 0;
  writes = 0;
  readonly typed = new Set<string>();
  /** By media id, the incident that each photo was taken for. */
  readonly photos = new Map<string, string | undefined>();
  readonly files = new MemoryFiles();
  readonly values = new Map<string, string>();
  private signedIn!: SignedIn;
  /** How many more writes this run of the app will make. */
  private life = { writesLeft: Infinity };

  constructor(
    readonly uid: string,
    private readonly world: World,
    private readonly network: Network,
    private readonly markers: Markers,
    private readonly newId: () => string,
  ) {}

  readonly now = () => this.world.now + this.clockAhead;

  get entries(): QueueEntry[] {
    return [...this.engine.status.current.unsynced.values()].flatMap(({ entries }) => entries);
  }

  list(entity: Entity) {
    return this.engine.records.list(entity);
  }

  takePhoto(): string {
    const id = this.newId();
    this.files.files.set(id, { content: this.world.photo, storedAt: this.now() });
    return `media/${id}`;
  }

  async sync(): Promise<boolean> {
    const { moment } = this.markers;
    const succeeded = await this.engine.sync();
    if (succeeded) this.syncedAt = Math.max(this.syncedAt, moment);
    return succeeded;
  }

  async signIn() {
    this.signedIn = await this.world.signIn(this.uid);
    await this.restart();
  }

  killAfter(writes: number) {
    if (this.life.writesLeft >= 0) this.life.writesLeft = writes;
  }

  async restart() {
    this.life.writesLeft = -1;
    await this.engine?.close();
    const life = (this.life = { writesLeft: Infinity });
    const storage = new MemoryStorage(this.values);
    storage.beforeWrite = () => {
      if (--life.writesLeft < 0) throw new Error('Killed');
      this.writes++;
    };
    const transport = this.network.transportFor(this.uid, this.signedIn.token, () => this.isOffline);
    this.engine = await SyncEngine.open(
      {
        storage,
        files: this.files,
        transport,
        now: this.now,
        newId: this.newId,
        letOthersRun: async () => undefined,
      },
      this.signedIn,
      homeGlance,
    );
    await this.engine.whenRead;
  }

  async signOutAndIn() {
    await this.restart();
    await this.engine.closeAndClear();
    for (const [key, value] of this.values)
      assert(/^(queue|kept)\//.test(key) || !markersIn(value).length, `Access: ${key} outlived signing out`);
    await this.signIn();
  }

  /** Does what the user would on picking the phone up: starts the app, or signs in again. */
  async wake() {
    if (this.engine.status.current.failure?.code === 'unauthorized') await this.signIn();
    else if (this.life.writesLeft < 0) await this.restart();
  }

  /** Resolves to the entry that the action added to the queue, if it added one. */
  async act(action: (engine: SyncEngine) => Promise<void>): Promise<QueueEntry | undefined> {
    const before = new Set(this.entries.map(({ change }) => change.id));
    try {
      await action(this.engine);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    return this.entries.findLast(({ change }) => !before.has(change.id));
  }
}
