import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import type { SignedIn } from '@incident/core/accounts/protocol';
import type { Member } from '@incident/core/records/member';
import { sql } from 'kysely';
import { addMember, signIn } from '../../src/features/accounts/accounts';
import { capabilities } from '../../src/capabilities';
import type { Tables } from '../../src/foundation/db/tables';
import type { Api } from '../../src/foundation/http/api';
import { buildApi } from '../../src/foundation/http/buildApi';
import { JobRunner } from '../../src/foundation/jobs/runner';
import type { Subscriber } from '../../src/foundation/records/orgWrite';
import { systemActor, Writer } from '../../src/foundation/records/writer';
import type { Services } from '../../src/foundation/services';
import { openServices } from '../../src/openServices';
import { readSettings } from '../../src/foundation/settings';
import { markRestore } from '../../src/features/sync/restore';
import { testPhoto } from '../support/photos';
import { createStore, postgresUrl, type TestStore } from '../support/store';
import { Mirror, type Commit } from './mirror';
import { find, put, type Json, type Snapshot } from './oracle/records';
import { startOutside } from './outside';

const START = Date.parse('2027-03-01T08:00:00Z');
const IN_MEMORY = ['synchronous = off', 'journal_mode = memory', 'locking_mode = exclusive'];
const fixedId = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export interface Backup {
  tables: [name: keyof Tables, rows: object[]][];
  files: Map<string, Uint8Array>;
  mirror: Mirror;
}

/** The real server on a real database, with one organisation, a clock of its own and its files in memory. */
export class World {
  readonly orgId = fixedId(0);
  /** Supervisors start with the first. */
  readonly siteIds = [fixedId(1), fixedId(2)];
  /** In the order of the roles that the world was opened with. The first is the admin. */
  readonly uids: string[] = [];
  now = START;
  /** Hears what happens, to find out why a seed fails. */
  trace?: (...what: unknown[]) => void;
  mirror = new Mirror();
  /** What the server has stored and the mirror has yet to take. */
  readonly commits: Commit[] = [];
  services!: Services;
  api!: Api;
  photo!: Buffer;
  apiKey!: string;
  private files = new Map<string, Uint8Array>();
  private readonly tokens = new Map<string, string>();
  private tables: (keyof Tables)[] = [];
  private beginning!: Backup;

  private constructor(
    private readonly store: TestStore,
    readonly outside: Awaited<ReturnType<typeof startOutside>>,
  ) {}

  static async open(roles = ['admin', 'coordinator', 'supervisor', 'reporter', 'reporter']): Promise<World> {
    const world = new World(await createStore(), await startOutside());
    await world.start();
    await world.found(roles);
    return world;
  }

  private async start() {
    const { store, outside } = this;
    const services = (this.services = await openServices(
      readSettings({ LOG_LEVEL: 'error', WEB_DIR: store.env.DATA_DIR, ...store.env, ...outside.env }),
      () => this.now,
    ));
    // The server is never killed here, so going to the disk would prove nothing.
    for (const pragma of postgresUrl ? [] : IN_MEMORY) await sql.raw(`pragma ${pragma}`).execute(services.db);
    services.files = {
      put: async (key, bytes) => void this.files.set(key, bytes),
      open: async (key) => (this.files.has(key) ? Readable.from([this.files.get(key)]) : undefined),
      remove: async (key) => void this.files.delete(key),
    };
    services.writer = new Writer(services, [
      ...capabilities.flatMap((one) => one.subscribers ?? []),
      this.watch,
    ]);
    // Without the periodic tasks, whose timers would carry over from one seed to the next.
    services.jobs = new JobRunner(
      services,
      capabilities.flatMap((one) => one.jobs ?? []),
      [],
    );
    this.api = await buildApi(services, capabilities);
    this.photo = await testPhoto({ width: 8, height: 8 });
  }

  private readonly watch: Subscriber = async (_write, applied) => {
    for (const { actor, changeId, writes } of applied) {
      const stored = writes.map(({ entity, id, after }) => ({ entity, id, after }));
      this.commits.push({ uid: actor.uid, changeId, writes: JSON.parse(JSON.stringify(stored)) });
    }
  };

  private async found(roles: string[]) {
    const { orgId, siteIds, uids } = this;
    const { db, writer } = this.services;
    await writer.createOrganisation(orgId, async (write) => {
      const save = (entity: string, recordId: string, fields: Json) =>
        write.save(systemActor(orgId), { entity, recordId, fields });
      await save('organisation', orgId, { name: 'Simulated Bouw', industry: 'construction' });
      for (const [index, id] of siteIds.entries()) await save('site', id, { name: `Site ${index}` });
      for (const [index, role] of roles.entries()) {
        const person = { name: `Member ${index}`, email: `member${index}@example.com`, role };
        const { uid } = (await addMember(write, { ...person, passwordHash: 'unused' })).member;
        if (role === 'supervisor') await save('member', uid, { siteIds: siteIds.slice(0, 1) });
        uids.push(uid);
      }
    });
    this.catchUp();
    const add = async (url: string, payload: Json) => {
      const reply = await this.ask(uids[0]!, 'POST', url, payload);
      assert.equal(reply.statusCode, 200, reply.body);
      return reply.json();
    };
    for (const event of ['incident.reported', 'incident.closed'])
      await add('/webhooks', { event, url: this.outside.hookUrl });
    this.apiKey = (await add('/api-keys', { label: 'Simulated' })).key;
    this.tables = (await db.introspection.getTables()).map(({ name }) => name as keyof Tables);
    this.beginning = await this.backUp();
  }

  /** Takes into the mirror what the server did by itself, or on a call other than a push. */
  catchUp() {
    for (const commit of this.commits.splice(0)) {
      assert(!this.mirror.wasApplied(commit.changeId), 'A change that was sent twice was applied twice');
      this.mirror.take(commit, 'server', this.now);
    }
  }

  async backUp(): Promise<Backup> {
    const tables: Backup['tables'] = [];
    for (const name of this.tables)
      tables.push([name, await this.services.db.selectFrom(name).selectAll().execute()]);
    return { tables, files: new Map(this.files), mirror: this.mirror.copy() };
  }

  async restore({ tables, files, mirror }: Backup) {
    await this.services.db.transaction().execute(async (db) => {
      for (const [name, rows] of tables) {
        await db.deleteFrom(name).execute();
        if (rows.length) await db.insertInto(name).values(rows).execute();
      }
    });
    this.files = new Map(files);
    this.mirror = mirror.copy();
    this.commits.length = 0;
    this.trace?.('restore');
    this.tokens.clear();
    await markRestore(this.services.db);
  }

  async startOver() {
    this.now = START;
    this.outside.calls.length = this.outside.mails.length = 0;
    await this.restore(this.beginning);
  }

  member(uid: string): Json {
    return find(this.mirror.records, 'member', uid)!;
  }

  signIn(uid: string): Promise<SignedIn> {
    return signIn(this.services.db, this.member(uid) as Member, this.now);
  }

  async headersOf(uid: string) {
    if (!this.tokens.has(uid)) this.tokens.set(uid, (await this.signIn(uid)).token);
    return { authorization: `Bearer ${this.tokens.get(uid)}` };
  }

  /** A call by a member that does not come from one of their phones. */
  async ask(uid: string, method: 'GET' | 'POST' | 'PATCH', url: string, payload?: Json) {
    return this.api.inject({ method, url, payload, headers: await this.headersOf(uid) });
  }

  /** Read from the table, and so apart from the mirror and from the feed that devices are served from. */
  async snapshot(): Promise<Snapshot> {
    const rows = await this.services.db
      .selectFrom('records')
      .select(['entity', 'id', 'data'])
      .where('size', '>', 0)
      .execute();
    const snapshot: Snapshot = new Map();
    for (const { entity, id, data } of rows) put(snapshot, entity, id, JSON.parse(data!));
    return snapshot;
  }

  async close() {
    await this.api.close();
    await this.services.close();
    this.outside.close();
    await this.store.remove();
  }
}
