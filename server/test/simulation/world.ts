import { Readable } from 'node:stream';
import type { SignedIn } from '@incident/core/accounts/protocol';
import { incidentIdOf, type AnyRecord, type Entity } from '@incident/core/records/kinds';
import type { Incident } from '@incident/core/records/incident';
import type { Member } from '@incident/core/records/member';
import type { Role } from '@incident/core/rules/permissions';
import { canSee, viewOf } from '@incident/core/rules/policy';
import { sql } from 'kysely';
import { addMember, signIn } from '../../src/accounts/accounts';
import { actorOf } from '@incident/core/records/member';
import type { Tables } from '../../src/db/tables';
import type { Api } from '../../src/http/api';
import { buildApi } from '../../src/http/buildApi';
import { requireRecord } from '../../src/records/read';
import { systemActor } from '../../src/records/writer';
import { openServices, type Services } from '../../src/services';
import { readSettings } from '../../src/settings';
import { markRestore } from '../../src/sync/restore';
import { testPhoto } from '../support/photos';
import { createStore, postgresUrl, type TestStore } from '../support/store';

const START = Date.parse('2027-03-01T08:00:00Z');
const fixedId = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const ROLES: Role[] = ['admin', 'coordinator', 'reporter', 'reporter'];

export interface Backup {
  tables: [name: keyof Tables, rows: object[]][];
  files: Map<string, Uint8Array>;
}

/** By entity and id. */
export type Snapshot = Map<string, { entity: Entity; record: AnyRecord }>;
export const keyOf = (entity: string, id: string) => `${entity} ${id}`;

/** The real server on a real database, with one organisation, a clock of its own and its files in memory. */
export class World {
  readonly orgId = fixedId(0);
  /** The first is the admin. */
  readonly uids: string[] = [];
  now = START;
  private files = new Map<string, Uint8Array>();
  private tables: (keyof Tables)[] = [];
  private beginning!: Backup;
  services!: Services;
  api!: Api;
  photo!: Buffer;

  private constructor(private readonly store: TestStore) {}

  static async open(): Promise<World> {
    const world = new World(await createStore());
    await world.start();
    return world;
  }

  private async start() {
    const { orgId } = this;
    this.services = await openServices(
      readSettings({ LOG_LEVEL: 'error', WEB_DIR: this.store.env.DATA_DIR, ...this.store.env }),
      () => this.now,
    );
    const { db, writer } = this.services;
    // The server is never killed here, so waiting for the disk would prove nothing.
    if (!postgresUrl) await sql`pragma synchronous = off`.execute(db);
    this.services.files = {
      put: async (key, bytes) => void this.files.set(key, bytes),
      open: async (key) => (this.files.has(key) ? Readable.from([this.files.get(key)]) : undefined),
      remove: async (key) => void this.files.delete(key),
    };
    this.api = await buildApi(this.services);
    this.photo = await testPhoto({ width: 8, height: 8 });

    await writer.found(orgId, async (write) => {
      const fields = { name: 'Simulated Bouw', industry: 'construction' };
      await write.save(systemActor(orgId), { entity: 'organisation', recordId: orgId, fields });
      for (const [index, role] of ROLES.entries()) {
        const person = {
          name: `Member ${index}`,
          email: `member${index}@example.com`,
          role,
          passwordHash: 'unused',
        };
        this.uids.push((await addMember(write, person)).member.uid);
      }
    });
    this.tables = (await db.introspection.getTables()).map(({ name }) => name as keyof Tables);
    this.beginning = await this.backUp();
  }

  async backUp(): Promise<Backup> {
    const tables: Backup['tables'] = [];
    for (const name of this.tables)
      tables.push([name, await this.services.db.selectFrom(name).selectAll().execute()]);
    return { tables, files: new Map(this.files) };
  }

  async restore({ tables, files }: Backup) {
    await this.services.db.transaction().execute(async (db) => {
      for (const [name, rows] of tables) {
        await db.deleteFrom(name).execute();
        if (rows.length) await db.insertInto(name).values(rows).execute();
      }
    });
    this.files = new Map(files);
    await markRestore(this.services.db);
  }

  async startOver() {
    this.now = START;
    await this.restore(this.beginning);
  }

  member(uid: string): Promise<Member> {
    return requireRecord(this.services.db, this.orgId, 'member', uid);
  }

  async signIn(uid: string): Promise<SignedIn> {
    return signIn(this.services.db, await this.member(uid), this.now);
  }

  /** Read from the table, and so apart from the feed that devices are served from. */
  async snapshot(): Promise<Snapshot> {
    const rows = await this.services.db
      .selectFrom('records')
      .select(['entity', 'id', 'data'])
      .where('size', '>', 0)
      .execute();
    return new Map(
      rows.map(({ entity, id, data }) => [keyOf(entity, id), { entity, record: JSON.parse(data!) }]),
    );
  }

  async close() {
    await this.api.close();
    await this.services.close();
    await this.store.remove();
  }
}

const memberIn = (snapshot: Snapshot, uid: string) =>
  snapshot.get(keyOf('member', uid))!.record as AnyRecord & Member;

/** What the policy lets a member have, by entity and id. */
export function viewFor(snapshot: Snapshot, uid: string): Map<string, AnyRecord> {
  const viewer = actorOf(memberIn(snapshot, uid));
  const view = new Map<string, AnyRecord>();
  for (const [key, { entity, record }] of snapshot) {
    const parent = snapshot.get(keyOf('incident', incidentIdOf(entity, record) ?? ''))?.record as
      Incident | undefined;
    if (canSee(viewer, entity, record, parent)) view.set(key, viewOf(viewer, entity, record));
  }
  return view;
}
