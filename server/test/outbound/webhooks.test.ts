import { randomUUID } from 'node:crypto';
import type { Webhook } from '@incident/core/integrations/webhooks';
import { DAY, HOUR } from '@incident/core/time/calendar';
import { Webhook as Verifier } from 'standardwebhooks';
import { describe, expect, it, vi } from 'vitest';
import { jobsPerLane } from '../../src/foundation/jobs/runner';
import { findOverdueActions } from '../../src/features/overdue/capability';
import { incidentFields, type TestMember } from '../support/client';
import { startReceiver } from '../support/receiver';
import { startTestServer } from '../support/server';
import { addAction, addWebhook, allowLoopback, closeIncident, daysFromToday, setUp } from './setUp';

const listed = async (admin: TestMember) => (await admin.ok<{ items: Webhook[] }>('GET', '/webhooks')).items;
const failing = () => startReceiver((response) => void response.writeHead(503).end());

describe('a webhook', () => {
  it('gets a signed call when an incident is reported, and none for a draft', async () => {
    const { admin, reporter, settle } = await setUp();
    const { url, calls } = await startReceiver();
    const { secret } = await addWebhook(admin, 'incident.reported', url);
    const occurredAt = '2026-03-01T08:00:00.000Z';
    const incidentId = await reporter.report({ title: 'Łuk <b>"fell"</b>', occurredAt, status: 'draft' });
    await settle();
    expect(calls).toEqual([]);

    await reporter.edit('incident', incidentId, { status: 'reported' });
    await settle();
    expect(calls.map(({ body, headers }) => new Verifier(secret).verify(body, headers))).toEqual([
      {
        event: 'incident.reported',
        orgId: admin.orgId,
        incidentId,
        number: 1,
        title: 'Łuk <b>"fell"</b>',
        status: 'reported',
        occurredAt,
      },
    ]);
    const [webhook] = await listed(admin);
    expect(webhook).toMatchObject({ lastStatus: 200, active: true });
    expect(webhook).not.toHaveProperty('secret');
  });

  it('hears of each closing, and of nothing while it is off', async () => {
    const { admin, settle } = await setUp();
    const { url, calls } = await startReceiver();
    const { id } = await addWebhook(admin, 'incident.closed', url);
    const incidentId = await admin.report();
    await closeIncident(admin, incidentId);
    await closeIncident(admin, incidentId);
    await settle();
    await admin.ok('PATCH', `/webhooks/${id}`, { active: false });
    await closeIncident(admin, incidentId);
    await settle();
    expect(calls.map(({ body }) => JSON.parse(body).status)).toEqual(['closed', 'closed']);
  });

  it('is tried once and retried three times, at growing intervals and under one id', async () => {
    let time = Date.now();
    const { admin, settle } = await setUp({ now: () => time });
    const { url, calls } = await failing();
    await addWebhook(admin, 'incident.reported', url);
    await admin.report();
    const counts = [];
    for (const seconds of [0, 4, 1, 59, 1, 899, 1, 86_400]) {
      time += seconds * 1000;
      await settle();
      counts.push(calls.length);
    }
    expect(counts).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
    expect(new Set(calls.map(({ headers }) => headers['webhook-id'])).size).toBe(1);
    expect((await listed(admin))[0]?.lastStatus).toBe(503);
  });

  it('is not held up by thousands of calls that wait for a receiver that hangs', async () => {
    const { server, admin } = await setUp();
    const [hanging, healthy] = await Promise.all([startReceiver(() => undefined), startReceiver()]);
    await addWebhook(admin, 'incident.reported', hanging.url);
    await addWebhook(admin, 'incident.closed', healthy.url);
    const report = () => ({ entity: 'incident', recordId: randomUUID(), fields: incidentFields() }) as const;
    for (let batch = 0; batch < 5; batch++) await admin.push(Array.from({ length: 500 }, report));
    await closeIncident(admin, await admin.report());

    await vi.waitUntil(() => healthy.calls.length === 1 && hanging.calls.length >= jobsPerLane, 30_000);
    const calls = server.services.db.selectFrom('jobs').select('id').where('kind', '=', 'webhook');
    expect((await calls.where('attempts', '=', 0).execute()).length).toBeGreaterThan(2400);
  });

  it('is retried after a restart', async () => {
    const time = Date.now();
    const { server, admin, settle } = await setUp({ now: () => time });
    const { url, calls } = await startReceiver(
      (response, count) => void response.writeHead(count > 1 ? 200 : 500).end(),
    );
    await addWebhook(admin, 'incident.reported', url);
    await admin.report();
    await settle();
    await server.stop();

    const restarted = await startTestServer({
      store: server.store,
      env: allowLoopback,
      now: () => time + HOUR,
    });
    await restarted.services.jobs.drain();
    await restarted.stop();
    expect(calls).toHaveLength(2);
  });

  it('is not kept waiting by a receiver that never answers', async () => {
    const { admin } = await setUp();
    const [silent, quick] = [await startReceiver(() => {}), await startReceiver()];
    await addWebhook(admin, 'incident.reported', silent.url);
    await addWebhook(admin, 'incident.reported', quick.url);
    for (let count = 0; count < 30; count++) await admin.report();
    await expect.poll(() => quick.calls.length, { timeout: 60_000 }).toBe(30);
    expect((await listed(admin))[0]).not.toHaveProperty('lastCalledAt');
  });

  it('drops its waiting calls with the incident', async () => {
    const time = Date.now();
    const { admin, settle } = await setUp({ now: () => time });
    const { url, calls } = await failing();
    await addWebhook(admin, 'incident.reported', url);
    const recordId = await admin.report();
    await settle();
    await admin.send({ entity: 'incident', recordId, op: 'delete' });
    await settle(HOUR);
    expect(calls).toHaveLength(1);
  });

  it('can be tested, and tells why a call failed', async () => {
    const { admin } = await setUp();
    const { url, calls } = await startReceiver();
    const { id, secret } = await addWebhook(admin, 'rule', url);
    expect(await admin.ok('POST', `/webhooks/${id}/test`)).toMatchObject({ lastStatus: 200 });
    expect(new Verifier(secret).verify(calls[0]!.body, calls[0]!.headers)).toEqual({
      event: 'test',
      orgId: admin.orgId,
    });

    const hangsUp = await startReceiver((response) => void response.destroy());
    const broken = await addWebhook(admin, 'rule', hangsUp.url);
    expect(await admin.ok('POST', `/webhooks/${broken.id}/test`)).toMatchObject({
      lastFailure: 'unreachable',
    });
  });

  it('follows no redirect', async () => {
    const { admin } = await setUp();
    const target = await startReceiver();
    const { url } = await startReceiver(
      (response) => void response.writeHead(307, { location: target.url }).end(),
    );
    const { id } = await addWebhook(admin, 'rule', url);
    expect(await admin.ok('POST', `/webhooks/${id}/test`)).toMatchObject({ lastStatus: 307 });
    expect(target.calls).toEqual([]);
  });
});

describe('a webhook address', () => {
  it('is refused when it is malformed or private', async () => {
    const { admin } = await setUp({ env: {} });
    const { url, calls } = await startReceiver();
    const cases = [
      ['', 'invalid_url'],
      ['not an address', 'invalid_url'],
      [url.replace('http:', 'ftp:'), 'invalid_url'],
      [url, 'private_address'],
      [url.replace('127.0.0.1', 'localhost'), 'private_address'],
      [url.replace('127.0.0.1', '2130706433'), 'private_address'],
    ];
    for (const [address, code] of cases) {
      const { status, body } = await admin.request('POST', '/webhooks', { event: 'rule', url: address });
      expect([status, body.error?.code, body.error?.field]).toEqual([400, code, 'url']);
    }
    expect(calls).toEqual([]);
  });

  it('is checked again at every call', async () => {
    const { server, admin } = await setUp({ env: { WEBHOOK_ALLOWED_HOSTS: '127.0.0.1,localhost' } });
    const { url, calls } = await startReceiver();
    const byAddress = await addWebhook(admin, 'rule', url);
    const byName = await addWebhook(admin, 'rule', url.replace('127.0.0.1', 'localhost'));
    server.services.settings.WEBHOOK_ALLOWED_HOSTS = [];
    for (const { id } of [byAddress, byName]) {
      expect(await admin.ok('POST', `/webhooks/${id}/test`)).toMatchObject({
        lastFailure: 'private_address',
      });
    }
    expect(calls).toEqual([]);
  });
});

describe('an overdue action', () => {
  async function watching() {
    const context = await setUp();
    const { url, calls } = await startReceiver();
    await addWebhook(context.admin, 'action.overdue', url);
    return { ...context, calls, incidentId: await context.admin.report() };
  }

  it('causes one call by itself, and another only for a new due date', async () => {
    const { admin, settle, calls, incidentId } = await watching();
    const id = await addAction(admin, incidentId, { dueDate: daysFromToday(-1) });
    await expect.poll(() => calls.length, { timeout: 60_000 }).toBe(1);
    expect(JSON.parse(calls[0]!.body)).toMatchObject({
      event: 'action.overdue',
      incidentId,
      status: 'actions_open',
    });

    await admin.edit('action', id, { status: 'in_progress' });
    await settle(DAY);
    expect(calls).toHaveLength(1);
    await admin.edit('action', id, { dueDate: daysFromToday(-2) });
    await settle();
    expect(calls).toHaveLength(2);
  });

  it("turns so at midnight in the organisation's zone, unless it is done", async () => {
    let time = Date.parse('2027-03-28T21:59:59Z');
    const { admin, settle } = await setUp({ now: () => time });
    const { url, calls } = await startReceiver();
    await addWebhook(admin, 'action.overdue', url);
    const incidentId = await admin.report({ occurredAt: '2026-01-01T00:00:00Z' });
    await addAction(admin, incidentId, { dueDate: '2027-03-28' });
    await addAction(admin, incidentId, { dueDate: '2027-03-28', status: 'done' });
    await settle();
    expect(calls).toHaveLength(0);
    time += 1000;
    await settle();
    expect(calls).toHaveLength(1);
  });

  it('causes one call when several look at the same moment', async () => {
    const { server, admin, settle, calls, incidentId } = await watching();
    await addAction(admin, incidentId, { dueDate: daysFromToday(-1) });
    await Promise.all([1, 2, 3].map(() => findOverdueActions.run(server.services)));
    await settle();
    expect(calls).toHaveLength(1);
  });
});
