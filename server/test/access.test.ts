import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { addAction, addWebhook, allowLoopback, daysFromToday, keyClient } from './outbound/setUp';
import { codeAt } from './support/authenticator';
import {
  Client,
  incidentFields,
  registerAdmin,
  registerTeam,
  testPassword,
  type TestMember,
} from './support/client';
import { guestReport, hangPoster } from './support/guest';
import { testPhoto } from './support/photos';
import { startReceiver } from './support/receiver';
import { startTestServer, type TestServer } from './support/server';

const members = ['reporter', 'coordinator', 'admin'] as const;
const callers = ['nobody', 'key', 'otherKey', 'otherAdmin', ...members] as const;
type Caller = (typeof callers)[number];

const everyone = callers;
const signedIn = [...members, 'otherAdmin'] as const;
const anyStaff = ['coordinator', 'admin', 'otherAdmin'] as const;
const anyAdmin = ['admin', 'otherAdmin'] as const;
const anyKey = ['key', 'otherKey'] as const;
// For a route that names one of our records. The reporter did not report it.
const ourStaff = ['coordinator', 'admin'] as const;
const ourAdmin = ['admin'] as const;
const ourKey = ['key'] as const;
/** None of these callers holds a guest's receipt. */
const onlyReceipt = [] as const;

/** The values of the route's parameters in order, and the rest of the request. */
type Request = { params?: string[]; query?: string; body?: unknown };
/** Makes a valid request, and whatever it needs, afresh for each caller. */
type Prepare = (admin: TestMember, caller: Client) => Request | Promise<Request>;
type Entry = [allowed: readonly Caller[], prepare?: Prepare];

const naming =
  (make: (admin: TestMember) => Promise<string>, rest: Request = {}): Prepare =>
  async (admin) => ({ params: [await make(admin)], ...rest });
const sending =
  (body: unknown): Prepare =>
  () => ({ body });
const incident = (admin: TestMember) => admin.report();
const webhook = async (admin: TestMember) =>
  (await addWebhook(admin, 'rule', (await startReceiver()).url)).id;
const newRule = (memberUid: string) => ({ event: 'incident.closed', effect: { type: 'notify', memberUid } });
const rule = async (admin: TestMember) =>
  (await admin.ok<{ id: string }>('POST', '/automation-rules', newRule(admin.uid))).id;
const observation = { type: 'deviation', title: 'Wrong bolts' };

const colleague = async (admin: TestMember) => (await admin.invite('reporter')).uid;

async function resetByLink(admin: TestMember) {
  const { url } = await admin.ok<{ url: string }>('POST', `/members/${await colleague(admin)}/reset-link`);
  return { body: { token: new URL(url).searchParams.get('token'), password: testPassword } };
}

async function link(admin: TestMember) {
  const id = await admin.report();
  const shared = await admin.ok<{ links: [{ id: string; url: string }] }>('POST', `/incidents/${id}/share`, {
    emails: ['a@example.test'],
  });
  return { incidentId: id, ...shared.links[0] };
}

async function photo(admin: TestMember) {
  const [recordId, id] = [await admin.report(), randomUUID()];
  await admin.edit('incident', recordId, {}, { add: { photoPaths: [`media/${id}`] } });
  return { id, recordId, bytes: await testPhoto() };
}

const poster = (key: 'id' | 'token') => async (admin: TestMember) => (await hangPoster(admin))[key];

function register() {
  const form = new FormData();
  const options = { columns: { occurredAt: 'Date', title: 'Title' }, defaults: { category: 'safety' } };
  form.set('options', JSON.stringify(options));
  form.set('file', new Blob([`Date,Title\n2025-03-14,Spill ${randomUUID()}\n`]), 'register.csv');
  return form;
}

const imported = async (admin: TestMember) =>
  (await admin.ok<{ id: string }>('POST', '/imports', register())).id;

/** Who gets a success from each route. Written out by hand, so that it checks the routes and does not repeat them. */
const table: Record<string, Entry> = {
  'GET /health': [everyone],
  'GET /health/live': [everyone],
  'GET /openapi.json': [everyone],
  'GET /shared/:token': [everyone, naming(async (admin) => (await link(admin)).url.split('/').at(-1)!)],

  'POST /auth/register': [
    everyone,
    () => ({
      body: {
        email: `${randomUUID()}@example.test`,
        password: testPassword,
        name: 'New',
        organisation: { name: 'New', industry: 'general' },
      },
    }),
  ],
  'POST /auth/login': [everyone, ({ email }) => ({ body: { email, password: testPassword } })],
  'POST /auth/forgot-password': [everyone, ({ email }) => ({ body: { email } })],
  'POST /auth/reset-password': [everyone, resetByLink],
  'POST /auth/check-reset-link': [everyone, resetByLink],
  'POST /me/password': [signedIn, sending({ currentPassword: testPassword, password: testPassword })],
  'POST /members/:uid/reset-link': [ourAdmin, naming(colleague)],
  'POST /me/two-factor': [signedIn, sending({ password: testPassword })],
  'POST /me/two-factor/confirm': [
    signedIn,
    async (_admin, caller) => {
      const { body } = await caller.request<{ key?: string }>('POST', '/me/two-factor', {
        password: testPassword,
      });
      return { body: { code: body.key && codeAt(body.key, Date.now()) } };
    },
  ],
  'POST /me/two-factor/off': [signedIn, sending({ password: testPassword })],
  'DELETE /members/:uid/two-factor': [ourAdmin, naming(colleague)],
  'POST /auth/logout': [signedIn],
  'GET /me': [signedIn],
  'DELETE /me': [signedIn, async (admin) => (await admin.invite('admin')) && {}],
  'PATCH /members/:uid': [ourAdmin, naming(colleague, { body: { active: false } })],
  'GET /invites': [anyAdmin],
  'POST /invites': [anyAdmin, sending({ role: 'reporter' })],
  'DELETE /invites/:code': [
    ourAdmin,
    naming(
      async (admin) => (await admin.ok<{ code: string }>('POST', '/invites', { role: 'reporter' })).code,
    ),
  ],
  'GET /sites': [signedIn],
  'POST /sites': [anyAdmin, sending({ name: 'North' })],

  'GET /posters': [anyAdmin],
  'POST /posters': [ourAdmin, async (admin) => ({ body: { siteId: (await hangPoster(admin)).siteId } })],
  'DELETE /posters/:id': [ourAdmin, naming(poster('id'))],
  'GET /posters/:id/pdf': [ourAdmin, naming(poster('id'))],
  'GET /guest/:token/place': [everyone, naming(poster('token'))],
  'POST /guest/:token/reports': [
    everyone,
    (admin) => naming(poster('token'), { body: guestReport() })(admin, admin),
  ],
  'GET /guest/receipt/status': [onlyReceipt],
  'POST /guest/receipt/answers': [onlyReceipt, sending({ id: randomUUID(), text: 'Yes' })],
  'POST /guest/receipt/photos': [onlyReceipt, sending({})],

  'GET /sync': [signedIn],
  'GET /sync/gone': [signedIn, () => ({ query: `ids=${randomUUID()}&upTo=0` })],
  'GET /sync/erased': [signedIn, () => ({ query: `ids=${randomUUID()}` })],
  'POST /sync': [
    signedIn,
    () => ({ body: { deviceId: 'phone', sentAt: new Date().toISOString(), changes: [] } }),
  ],
  'GET /incidents/:id/history': [ourStaff, naming(incident)],
  'POST /media/wanted': [signedIn, () => ({ body: { ids: [randomUUID()] } })],
  'POST /media/:id/withdraw': [
    ourStaff,
    async (admin) => {
      const { id, recordId } = await photo(admin);
      return { params: [id], body: { entity: 'incident', recordId } };
    },
  ],
  'POST /media': [
    ourStaff,
    async (admin) => {
      const { id, recordId, bytes } = await photo(admin);
      const body = new FormData();
      for (const [field, value] of Object.entries({ id, recordId, entity: 'incident' }))
        body.set(field, value);
      body.set('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
      return { body };
    },
  ],
  'GET /media/:id': [
    ourStaff,
    naming(async (admin) => {
      const { id, recordId, bytes } = await photo(admin);
      await admin.upload('incident', recordId, bytes, { id });
      return id;
    }),
  ],

  'GET /geo/context': [signedIn, () => ({ query: `lat=51.9&lng=4.5&at=${new Date().toISOString()}` })],
  'GET /geo/sources': [anyAdmin],
  'GET /mail/source': [anyAdmin],

  'GET /incidents/:id/export': [ourStaff, naming(incident, { query: 'format=docx' })],
  'POST /incidents/:id/share': [ourStaff, naming(incident, { body: { emails: ['a@example.test'] } })],
  'GET /incidents/:id/links': [ourStaff, naming(incident)],
  'DELETE /incidents/:id/links/:linkId': [
    ourStaff,
    (admin) => link(admin).then(({ incidentId, id }) => ({ params: [incidentId, id] })),
  ],

  'GET /webhooks': [anyAdmin],
  'POST /webhooks': [anyAdmin, async () => ({ body: { event: 'rule', url: (await startReceiver()).url } })],
  'PATCH /webhooks/:id': [ourAdmin, naming(webhook, { body: { active: false } })],
  'POST /webhooks/:id/test': [ourAdmin, naming(webhook)],
  'DELETE /webhooks/:id': [ourAdmin, naming(webhook)],
  'GET /automation-rules': [anyAdmin],
  'POST /automation-rules': [ourAdmin, ({ uid }) => ({ body: newRule(uid) })],
  'PATCH /automation-rules/:id': [ourAdmin, naming(rule, { body: { active: false } })],
  'PUT /automation-rules/:id': [
    ourAdmin,
    async (admin) => ({ params: [await rule(admin)], body: newRule(admin.uid) }),
  ],
  'DELETE /automation-rules/:id': [ourAdmin, naming(rule)],
  'POST /privacy/people': [anyAdmin, sending({ query: 'Piet' })],
  'POST /privacy/findings': [anyAdmin, sending({ name: 'Piet Bos' })],
  'POST /privacy/export': [anyAdmin, sending({ name: 'Piet Bos', keys: ['none'] })],
  'POST /privacy/erasures': [anyAdmin, sending({ terms: ['Piet Bos'], keys: ['none'] })],
  'GET /privacy/retention': [anyAdmin],
  'GET /privacy/retention/preview': [anyAdmin, () => ({ query: 'years=5' })],
  'PUT /privacy/retention': [anyAdmin, sending({ years: null })],
  'GET /api-keys': [anyAdmin],
  'POST /api-keys': [anyAdmin, sending({ label: 'ERP' })],
  'DELETE /api-keys/:id': [ourAdmin, naming(async (admin) => (await keyClient(admin)).id)],

  'GET /api/v1/incidents': [anyKey],
  'POST /api/v1/incidents': [anyKey, sending(incidentFields())],
  'GET /api/v1/incidents/:id': [ourKey, naming(incident)],
  'GET /api/v1/actions': [anyKey],
  'POST /api/v1/actions': [
    ourKey,
    async (admin) => ({
      body: {
        incidentId: await admin.report(),
        title: 'Fix it',
        ownerUid: admin.uid,
        dueDate: daysFromToday(1),
      },
    }),
  ],
  'GET /api/v1/actions/:id': [ourKey, naming(async (admin) => addAction(admin, await admin.report()))],
  'GET /api/v1/observations': [anyKey],
  'POST /api/v1/observations': [anyKey, sending(observation)],
  'GET /api/v1/observations/:id': [ourKey, naming((admin) => admin.create('observation', observation))],
  'GET /api/v1/sites': [anyKey],
  'GET /api/v1/members': [anyKey],

  'POST /imports': [anyStaff, () => ({ body: register() })],
  'GET /imports': [anyStaff],
  'GET /imports/:id': [ourStaff, naming(imported)],
  'DELETE /imports/:id': [ourStaff, naming(imported)],
  'GET /exports/incidents': [anyStaff, () => ({ query: 'format=csv' })],
  'GET /exports/accident-register': [anyStaff, () => ({ query: 'format=xlsx' })],

  'GET /kpis': [signedIn],
  'GET /kpis/export': [anyStaff, () => ({ query: 'format=pdf' })],
};

/** These end a sign-in or an account, so they get a cast of their own. */
const usesUpCaller = ['POST /auth/logout', 'DELETE /me', 'POST /me/two-factor/confirm'];
/** The files of the web app and of the API's reference, which are the same for everyone. */
const isStatic = (url: string) =>
  ['/*', '/guest/:token', '/guest/receipt'].includes(url) || /^\/docs(\/|$)/.test(url);

let server: TestServer;
let sharedCast: Awaited<ReturnType<typeof newCast>>;

async function newCast() {
  const [team, otherAdmin] = await Promise.all([registerTeam(server.url), registerAdmin(server.url)]);
  const [key, otherKey] = await Promise.all([keyClient(team.admin), keyClient(otherAdmin)]);
  return { ...team, otherAdmin, key, otherKey, nobody: new Client(server.url) };
}

beforeAll(async () => {
  server = await startTestServer({ env: allowLoopback });
  sharedCast = await newCast();
});
afterAll(() => server.close());

describe('access', () => {
  it('is stated here for every route', () => {
    const routes = server.api.routeTable.filter(({ method, url }) => method !== 'HEAD' && !isStatic(url));
    expect(routes.map(({ method, url }) => `${method} ${url}`).sort()).toEqual(Object.keys(table).sort());
  });

  it.each(Object.entries(table))('%s', async (route, [allowed, prepare]) => {
    const [method, pattern] = route.split(' ') as [string, string];
    const cast = usesUpCaller.includes(route) ? await newCast() : sharedCast;
    const takesKey = allowed.includes('key');
    // The admin goes last, since preparing needs their sign-in.
    for (const caller of callers) {
      const { params = [], query = '', body } = (await prepare?.(cast.admin, cast[caller])) ?? {};
      const path = pattern.replace(/:\w+/g, () => params.shift()!);
      const { status } = await cast[caller].request(method, `${path}?${query}`, body);
      const isKnown = caller !== 'nobody' && takesKey === anyKey.some((key) => key === caller);
      const byRole = isKnown ? (caller.startsWith('other') ? [400, 404] : [403, 404]) : [401];
      const refusals = allowed === onlyReceipt ? [404] : byRole;
      expect(allowed.includes(caller) ? [200, 201, 204] : refusals, caller).toContain(status);
    }
  });
});
