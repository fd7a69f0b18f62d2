import { randomUUID } from 'node:crypto';
import type { Invite, SignedIn } from '@incident/core/accounts/protocol';
import type { Problem } from '@incident/core/problems';
import { kindOf } from '@incident/core/kinds/kinds';
import type { Entity, RecordOf } from '@incident/core/records/entities';
import type { UploadReply } from '@incident/core/sync/media';
import type { Actor } from '@incident/core/rules/permissions';
import type { Role } from '@incident/core/records/role';
import type { Change, ChangeResult, Edit, PullReply, PushReply } from '@incident/core/sync/protocol';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** The parsed JSON, if it was JSON. */
  body: Body & { error?: Problem };
}

export const testPassword = 'correct horse battery';

/** Calls a server over real HTTP, with a session token, an API key or neither. */
export class Client {
  constructor(
    public url: string,
    public token?: string,
  ) {}

  async request<Body = Record<string, unknown>>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body:
        isJson && typeof body !== 'string' && !Buffer.isBuffer(body)
          ? JSON.stringify(body)
          : (body as BodyInit | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = bytes.length > 0 && response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: gotJson ? JSON.parse(bytes.toString()) : {},
    };
  }

  /** The body of a call that must succeed. */
  async ok<Body = Record<string, unknown>>(method: string, path: string, body?: unknown): Promise<Body> {
    const reply = await this.request<Body>(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path} answered ${reply.status}: ${reply.bytes}`);
    return reply.body;
  }
}

export const changeOf = (edit: Edit & Partial<Change>): Change => ({
  id: randomUUID(),
  op: 'put',
  at: new Date().toISOString(),
  ...edit,
});

export const incidentFields = (fields: Record<string, unknown> = {}) => ({
  title: 'Pallet fell from the rack',
  category: 'safety',
  occurredAt: new Date(Date.now() - 3600_000).toISOString(),
  ...fields,
});

/** A signed-in member, speaking the sync protocol by hand. */
export class TestMember extends Client {
  readonly uid: string;
  readonly orgId: string;
  readonly email: string;
  deviceId: string = randomUUID();

  constructor(
    url: string,
    readonly signedIn: SignedIn,
  ) {
    super(url, signedIn.token);
    this.uid = signedIn.member.uid;
    this.orgId = signedIn.member.orgId;
    this.email = signedIn.member.email ?? '';
  }

  /** For calling `services.writer` directly. */
  get actor(): Actor {
    return { uid: this.uid, orgId: this.orgId, role: this.signedIn.member.role ?? 'reporter', via: 'app' };
  }

  async invite(role: Role, name = `Test ${role}`): Promise<TestMember> {
    const { code } = await this.ok<Invite>('POST', '/invites', { role });
    return registerMember(this.url, { name, inviteCode: code });
  }

  /** Signs in again, at another address if the server has moved. */
  async login(url = this.url): Promise<this> {
    this.url = url;
    this.token = (
      await new Client(url).ok<SignedIn>('POST', '/auth/login', { email: this.email, password: testPassword })
    ).token;
    return this;
  }

  async push(edits: (Edit & Partial<Change>)[], sentAt = new Date().toISOString()): Promise<ChangeResult[]> {
    const body = { deviceId: this.deviceId, sentAt, changes: edits.map(changeOf) };
    return (await this.ok<PushReply>('POST', '/sync', body)).results;
  }

  /** The result of one change, applied or not. */
  async send(edit: Edit & Partial<Change>): Promise<ChangeResult> {
    return (await this.push([edit]))[0] as ChangeResult;
  }

  /** Throws if the change is rejected. */
  async edit(entity: Entity, recordId: string, fields: Record<string, unknown>, rest: Partial<Change> = {}) {
    const result = await this.send({ entity, recordId, fields, ...rest });
    if (result.error) throw new Error(`${entity} was rejected: ${JSON.stringify(result.error)}`);
    return result;
  }

  /** Gives the new record's id. */
  async create(entity: Entity, fields: Record<string, unknown>): Promise<string> {
    const id = randomUUID();
    await this.edit(entity, id, fields);
    return id;
  }

  report(fields?: Record<string, unknown>): Promise<string> {
    return this.create('incident', incidentFields(fields));
  }

  /** One page. */
  pull(since?: string, wait?: number): Promise<PullReply> {
    const query = new URLSearchParams({ ...(since && { since }), ...(wait && { wait: String(wait) }) });
    return this.ok<PullReply>('GET', `/sync?${query}`);
  }

  /** Every record of a kind that this member receives. */
  async all<E extends Entity>(entity: E): Promise<RecordOf[E][]> {
    const found: RecordOf[E][] = [];
    let page: PullReply | undefined;
    do {
      page = await this.pull(page?.cursor);
      found.push(...(page.records[kindOf(entity).collection] as RecordOf[E][]));
    } while (page.more);
    return found;
  }

  async find<E extends Entity>(entity: E, id: string): Promise<RecordOf[E] | undefined> {
    return (await this.all(entity)).find((record) => record.id === id);
  }

  upload(
    entity: Entity,
    recordId: string,
    bytes: Uint8Array,
    { id = randomUUID() as string, name = 'photo.jpg' } = {},
  ) {
    const form = new FormData();
    for (const [field, value] of Object.entries({ id, entity, recordId })) form.set(field, value);
    form.set('file', new Blob([new Uint8Array(bytes)]), name);
    return this.request<UploadReply>('POST', '/media', form);
  }
}

async function registerMember(url: string, details: object): Promise<TestMember> {
  const account = { email: `${randomUUID()}@example.com`, password: testPassword, ...details };
  return new TestMember(url, await new Client(url).ok<SignedIn>('POST', '/auth/register', account));
}

/** Starts an organisation and gives its admin. */
export function registerAdmin(
  url: string,
  organisation: object = {},
  name = 'Test admin',
): Promise<TestMember> {
  return registerMember(url, {
    name,
    organisation: { name: 'Test Bouw', industry: 'construction', ...organisation },
  });
}

export async function registerTeam(url: string, organisation?: object) {
  const admin = await registerAdmin(url, organisation);
  const [coordinator, reporter] = await Promise.all([admin.invite('coordinator'), admin.invite('reporter')]);
  return { admin, coordinator, reporter };
}
