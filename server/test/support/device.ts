import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Entity } from '@incident/core/records/entities';
import { SyncEngine } from '@incident/core/device/engine';
import { homeGlance } from '@incident/core/home/glance';
import type { QueueEntry } from '@incident/core/device/entry';
import type { HttpReply, Transfer } from '@incident/core/device/ports';
import { MemoryFiles, MemoryStorage } from '../../../core/test/support/memoryPorts';
import { incidentFields, type TestMember } from './client';
import { testPhoto } from './photos';
import { httpTransport } from './transport';

export interface Call {
  kind: 'pull' | 'push' | 'upload';
  /** The path of a pull, the JSON of a push, or the id of a file. */
  content: string;
  gzip?: boolean;
  transfer: Transfer;
  /** Passes the call on to the server. */
  send(): Promise<HttpReply>;
}

export type Link = (call: Call) => Promise<HttpReply>;
export const goodLink: Link = (call) => call.send();
export const noLink: Link = () => Promise.reject(new Error('No network'));

/** The app's real engine, on storage in memory, talking to a server through a link that a test can spoil. */
export class TestDevice {
  engine!: SyncEngine;
  link = goodLink;
  clockAhead = 0;
  readonly calls: Call[] = [];

  private constructor(
    readonly member: TestMember,
    readonly storage: MemoryStorage,
    readonly files: MemoryFiles,
  ) {}

  /** Signed in, and not yet synced. */
  static async open(
    member: TestMember,
    storage = new MemoryStorage(),
    files = new MemoryFiles(),
  ): Promise<TestDevice> {
    const device = new TestDevice(member, storage, files);
    await device.restart();
    return device;
  }

  static async synced(member: TestMember): Promise<TestDevice> {
    const device = await TestDevice.open(member);
    await device.sync();
    return device;
  }

  readonly now = () => Date.now() + this.clockAhead;

  /** Starts the app afresh on the same storage, with the member's present address and token. */
  async restart({ early = false } = {}) {
    await this.engine?.close();
    const { member, storage, files, now } = this;
    const server = httpTransport(member.url, member.token ?? '', files);
    const through = (call: Call) => {
      this.calls.push(call);
      return this.link(call);
    };
    this.engine = await SyncEngine.open(
      {
        storage,
        files,
        now,
        newId: randomUUID,
        letOthersRun: () => setImmediate(),
        transport: {
          get: (path, transfer) =>
            through({ kind: 'pull', content: path, transfer, send: () => server.get(path, transfer) }),
          post: (path, json, transfer, gzip) =>
            through({
              kind: 'push',
              content: json,
              gzip,
              transfer,
              send: () => server.post(path, json, transfer, gzip),
            }),
          upload: (file, transfer) =>
            through({
              kind: 'upload',
              content: file.id,
              transfer,
              send: () => server.upload(file, transfer),
            }),
        },
      },
      member.signedIn,
      homeGlance,
    );
    if (!early) await this.engine.whenRead;
  }

  get status() {
    return this.engine.status.current;
  }

  get refused(): QueueEntry[] {
    return [...this.status.unsynced.values()].flatMap(({ entries }) =>
      entries.filter(({ refusal }) => refusal),
    );
  }

  /** Throws unless the sync succeeds. */
  async sync() {
    if (!(await this.engine.sync())) throw new Error(`Sync failed: ${this.status.failure?.code}`);
  }

  incident(id: string) {
    return this.engine.records.get('incident', id);
  }

  edit(entity: Entity, recordId: string, fields: Record<string, unknown>) {
    return this.engine.save({ entity, recordId, fields });
  }

  async create(entity: Entity, fields: Record<string, unknown>): Promise<string> {
    const id = randomUUID();
    await this.edit(entity, id, fields);
    return id;
  }

  report(fields?: Record<string, unknown>): Promise<string> {
    return this.create('incident', incidentFields(fields));
  }

  /** Gives the path by which a record lists it. */
  async takePhoto(): Promise<string> {
    const id = randomUUID();
    this.files.files.set(id, {
      content: await testPhoto({ seed: this.files.files.size }),
      storedAt: this.now(),
    });
    return `media/${id}`;
  }
}

/** Holds something up until the test lets it go on. */
export function gate() {
  let [arrive, open] = [() => {}, () => {}];
  const reached = new Promise<void>((resolve) => (arrive = resolve));
  const opened = new Promise<void>((resolve) => (open = resolve));
  return {
    reached,
    open,
    pass() {
      arrive();
      return opened;
    },
  };
}
