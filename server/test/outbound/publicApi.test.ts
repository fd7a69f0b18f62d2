import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Incident } from '@incident/core/records/incident';
import { DAY } from '@incident/core/time/calendar';
import { describe, expect, it } from 'vitest';
import { callsPerMinute } from '../../src/features/publicApi/capability';
import { Client, incidentFields, registerAdmin } from '../support/client';
import { startReceiver } from '../support/receiver';
import { addAction, addWebhook, closeIncident, customForm, daysFromToday, keyClient, setUp } from './setUp';

type Page = { items: Incident[]; next: string | null };
const incidents = '/api/v1/incidents';

async function withKey() {
  const context = await setUp();
  const api = await keyClient(context.admin);
  const numbers = async (query: string) =>
    (await api.ok<Page>('GET', `${incidents}?${query}`)).items.map(({ number }) => number);
  return { ...context, api, numbers };
}

describe('the public API', () => {
  it('creates incidents and actions by the same rules as the app', async () => {
    const { api, admin, reporter, settle } = await withKey();
    const { url, calls } = await startReceiver();
    await addWebhook(admin, 'incident.reported', url);
    await reporter.report();
    const standardFields = { directCause: 'Ice', rootCauses: ['maintenance'] };
    const { status, body: incident } = await api.request<Incident>(
      'POST',
      incidents,
      incidentFields({ severity: 'fatal', standardFields }),
    );
    expect([status, incident.number, incident.status]).toEqual([201, 2, 'reported']);

    const action = {
      incidentId: incident.id,
      title: 'Grit the yard',
      ownerUid: reporter.uid,
      dueDate: daysFromToday(1),
    };
    const { id } = await api.ok<{ id: string }>('POST', '/api/v1/actions', action);
    expect(await api.ok('GET', `/api/v1/actions/${id}`)).toMatchObject(action);
    expect(await reporter.all('action')).toMatchObject([action]);
    expect(await admin.find('incident', incident.id)).toMatchObject({
      status: 'actions_open',
      standardFields,
    });
    await settle();
    expect(calls).toHaveLength(2);
  });

  it('reopens a closed incident with a new action', async () => {
    const { api, admin } = await withKey();
    const incidentId = await admin.report();
    await closeIncident(admin, incidentId);
    await api.ok('POST', '/api/v1/actions', {
      incidentId,
      title: 'One more',
      ownerUid: admin.uid,
      dueDate: daysFromToday(1),
    });
    expect(await api.ok('GET', `${incidents}/${incidentId}`)).toMatchObject({ status: 'actions_open' });
  });

  it('pages without missing a record that changes meanwhile', async () => {
    const { api, admin } = await withKey();
    const ids = Array.from({ length: 1201 }, () => randomUUID());
    await admin.push(
      ids.slice(0, 500).map((recordId) => ({ entity: 'incident', recordId, fields: incidentFields() })),
    );
    await admin.push(
      ids.slice(500, 1000).map((recordId) => ({ entity: 'incident', recordId, fields: incidentFields() })),
    );
    await admin.push(
      ids.slice(1000).map((recordId) => ({ entity: 'incident', recordId, fields: incidentFields() })),
    );
    const first = await api.ok<Page>('GET', `${incidents}?limit=1000`);
    await admin.edit('incident', ids[0]!, { title: 'Changed' });
    await admin.send({ entity: 'incident', recordId: ids[1100]!, op: 'delete' });
    const second = await api.ok<Page>('GET', `${incidents}?limit=201&cursor=${first.next}`);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([
      ...ids.toSpliced(1100, 1),
      ids[0],
    ]);
    expect(second.next).toBeNull();
  });

  it('filters, also by time of change', async () => {
    const { server, api, admin, numbers } = await withKey();
    const first = await admin.report({ category: 'environment', title: 'Diesel leak' });
    await admin.report({ nearMiss: true });
    server.advanceClock(DAY);
    await admin.report({ status: 'draft' });
    server.advanceClock(DAY);
    await addAction(admin, first, { dueDate: daysFromToday(-1) });
    const since = (days: number) => `updatedSince=${new Date(Date.now() + days * DAY).toISOString()}`;

    expect(await numbers('category=environment')).toEqual([1]);
    expect(await numbers('q=diesel&status=open')).toEqual([1]);
    expect(await numbers('nearMiss=true')).toEqual([2]);
    expect(await numbers(since(-1))).toEqual([2, 3, 1]);
    expect(await numbers(since(0.5))).toEqual([3, 1]);
    expect(await numbers(since(1.01))).toEqual([1]);
    expect(await numbers(since(3))).toEqual([]);
    expect(
      (await api.ok<Page>('GET', `/api/v1/actions?overdue=true&incidentId=${first}`)).items,
    ).toHaveLength(1);
    expect((await api.ok<Page>('GET', '/api/v1/actions?status=done')).items).toEqual([]);
  });

  it('creates once per idempotency key', async () => {
    const { api, admin, numbers } = await withKey();
    const fields = incidentFields();
    const send = (body: object, client: Client = api) =>
      client.request<Incident>('POST', incidents, body, { 'idempotency-key': 'erp-17' });
    expect((await send({ ...fields, siteId: randomUUID() })).body.error?.code).toBe('unknown_site');
    const replies = await Promise.all([send(fields), send(fields), send(fields)]);
    expect(replies.map(({ status, body }) => [status, body.number])).toEqual(Array(3).fill([201, 1]));
    expect((await send({ ...fields, title: 'Another' })).status).toBe(422);
    await send(fields, await keyClient(admin));
    expect(await numbers('')).toEqual([1, 2]);
  });

  it('gives the answers that count, whichever profile is active, and no injury data', async () => {
    const { api, admin } = await withKey();
    const id = await admin.report({
      anyoneHurt: 'yes',
      'standardFields.client': 'Port of Rotterdam',
      'standardFields.vcaClass': 'lost_time',
      'standardFields.personName': 'Piet Jansen',
      'standardFields.treatment': 'admitted',
      'industryFields.atHeight': 'no',
      'industryFields.fallHeight': 2.8,
    });
    await admin.create('injury', { incidentId: id, personName: 'Piet Jansen' });
    const { body, bytes } = await api.request<Page>('GET', incidents);
    expect(body.items[0]?.standardFields).toEqual({ client: 'Port of Rotterdam' });
    expect(body.items[0]?.industryFields).toEqual({ atHeight: 'no' });
    expect(bytes.toString()).not.toContain('Piet');

    await admin.edit('incident', id, { 'industryFields.atHeight': 'yes' });
    expect((await api.ok<Incident>('GET', `${incidents}/${id}`)).industryFields).toEqual({
      atHeight: 'yes',
      fallHeight: 2.8,
    });
  });

  it('gives answers that arrive after their form was replaced', async () => {
    const { api, admin } = await withKey();
    const formId = await admin.create('form', customForm(1, 'Crane number'));
    const id = await admin.report();
    await admin.edit('organisation', admin.orgId, { standardProfile: 'vca', industry: 'logistics' });
    const answers = {
      standardFields: { craneNumber: 'K-7', hazard: 'lifting' },
      industryFields: { workType: 'lifting', loadKg: 800 },
    };
    await admin.edit('incident', id, { ...answers, 'answerForms.craneNumber': formId });
    const { standardFields, industryFields } = await api.ok<Incident>('GET', `${incidents}/${id}`);
    expect({ standardFields, industryFields }).toEqual(answers);
  });

  it('keeps to its own organisation, and gives no e-mail addresses', async () => {
    const { server, api, admin, numbers } = await withKey();
    const stranger = await registerAdmin(server.url);
    const action = {
      incidentId: await stranger.report(),
      title: 'Not ours',
      ownerUid: admin.uid,
      dueDate: daysFromToday(1),
    };
    expect(await numbers('')).toEqual([]);
    expect((await api.request('POST', '/api/v1/actions', action)).status).toBe(404);
    expect((await api.ok<Page>('GET', '/api/v1/members')).items).toContainEqual({
      uid: admin.uid,
      name: 'Test admin',
      active: true,
    });
  });

  it('refuses bad input by name', async () => {
    const { api, numbers } = await withKey();
    const tomorrow = new Date(Date.now() + DAY).toISOString();
    const cases = [
      [incidents, '{"title":', 'malformed', undefined],
      [incidents, incidentFields({ title: undefined }), 'required', 'title'],
      [incidents, incidentFields({ occurredAt: tomorrow }), 'in_future', 'occurredAt'],
      [incidents, incidentFields({ status: 'closed' }), 'invalid', 'status'],
      [incidents, incidentFields({ number: 7 }), 'unknown_field', undefined],
      [incidents, incidentFields({ lat: 123 }), 'too_big', 'lat'],
      [
        '/api/v1/observations',
        { type: 'lmra', title: 'Check', link: 'javascript:alert(1)' },
        'invalid',
        'link',
      ],
      [
        '/api/v1/observations',
        { type: 'lmra', title: 'Check', createdAt: tomorrow },
        'in_future',
        'createdAt',
      ],
      [`${incidents}?cursor=abc`, undefined, 'invalid', 'cursor'],
      [`${incidents}?limit=5000`, undefined, 'too_big', 'limit'],
      [`${incidents}?updatedSince=yesterday`, undefined, 'invalid_date', 'updatedSince'],
      [`${incidents}?categry=health`, undefined, 'unknown_field', undefined],
    ] as const;
    for (const [path, sent, code, field] of cases) {
      const { status, body } = await api.request(sent ? 'POST' : 'GET', path, sent);
      expect([status, body.error?.code, body.error?.field]).toEqual([400, code, field]);
    }
    expect(await numbers('')).toEqual([]);
  });

  it('shows a key once, and refuses it after it is revoked', async () => {
    const { api, admin, numbers } = await withKey();
    await numbers('');
    const dates = { createdAt: expect.any(String), lastUsedAt: expect.any(String) };
    expect(await admin.ok('GET', '/api-keys')).toEqual({
      items: [{ id: api.id, label: 'ERP', authorUid: admin.uid, ...dates }],
    });
    await admin.ok('DELETE', `/api-keys/${api.id}`);
    const { status, body } = await api.request('GET', incidents);
    expect([status, body.error?.code]).toEqual([401, 'invalid_api_key']);
  });

  it('slows down one key that calls too often, and no other', async () => {
    const { api, admin } = await withKey();
    const call = () => api.request('GET', '/api/v1/sites');
    for (let sent = 0; sent < callsPerMinute; sent += 50) await Promise.all(Array.from({ length: 50 }, call));
    const { status, headers, body } = await api.request('GET', incidents);
    expect([status, body.error?.code, headers.has('retry-after')]).toEqual([429, 'too_many_requests', true]);
    expect((await (await keyClient(admin)).request('GET', incidents)).status).toBe(200);
  });

  it('is described on a page that loads nothing from elsewhere', async () => {
    const visitor = new Client((await setUp()).server.url);
    const { paths } = await visitor.ok<{ paths: Record<string, object> }>('GET', '/openapi.json');
    expect(JSON.stringify(paths[incidents])).toMatch(/updatedSince.*idempotency-key.*occurredAt/);
    const page = await visitor.request('GET', '/docs/');
    expect(page.status).toBe(200);
    expect(page.bytes.toString()).not.toMatch(/(src|href)="(https?:)?\/\//);
  });

  it('does what the examples in docs/api.md say', async () => {
    const { api, admin, settle } = await withKey();
    const { url, calls } = await startReceiver();
    const manual = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');
    const examples = [...manual.matchAll(/^curl "?\$SERVER([^\s"]+)"?(.*?)^```/gms)];
    expect(examples).toHaveLength(6);
    for (const [, path, rest] of examples.toReversed()) {
      const body = /-d '(.*)'/s.exec(rest!)?.[1]?.replace('https://alerts.example.com/hook', url);
      const key = /Idempotency-Key: ([\w-]+)/.exec(rest!)?.[1];
      const client = rest!.includes('$TOKEN') ? admin : api;
      const reply = await client.request(
        body ? 'POST' : 'GET',
        path!,
        body,
        key ? { 'idempotency-key': key } : {},
      );
      expect(reply.body.error).toBeUndefined();
    }
    await settle();
    expect(calls).toHaveLength(1);
    expect(await admin.all('observation')).toMatchObject([
      { type: 'lmra', reference: 'LMRA-5521' },
      { type: 'inspection', reference: 'WPI-88' },
      { type: 'deviation', reference: 'NC-2026-014', link: 'https://quality.example.com/nc/2026-014' },
    ]);
    expect(
      (await api.ok<Page>('GET', '/api/v1/observations?type=lmra&reference=LMRA-5521')).items,
    ).toHaveLength(1);
  });
});
