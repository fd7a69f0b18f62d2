import { randomUUID } from 'node:crypto';
import { DAY } from '@incident/core/time/calendar';
import { describe, expect, it } from 'vitest';
import { changeOf, incidentFields, registerAdmin, type TestMember } from '../support/client';
import { startReceiver } from '../support/receiver';
import { addAction, addWebhook, closeIncident, daysFromToday, setUp } from './setUp';

const addRule = (admin: TestMember, effect: object, trigger: object = {}) =>
  admin.ok<{ id: string }>('POST', '/automation-rules', { event: 'incident.reported', ...trigger, effect });
const ruleAlerts = async (member: TestMember) =>
  (await member.all('alert')).filter(({ kind }) => kind === 'rule');
const followUp = (memberUid: string, dueInDays = 3) => ({
  type: 'action',
  memberUid,
  title: 'Sample the soil',
  dueInDays,
});

describe('a rule', () => {
  it('notifies a member only when every condition holds', async () => {
    const { admin, coordinator } = await setUp();
    const siteId = await admin.create('site', { name: 'North' });
    const match = { category: 'environment', severity: 'serious', siteId };
    await addRule(admin, { type: 'notify', memberUid: coordinator.uid }, match);
    for (const other of [{ category: 'safety' }, { severity: null }, { siteId: null }])
      await admin.report({ ...match, ...other });
    const incidentId = await admin.report(match);
    expect(await ruleAlerts(coordinator)).toMatchObject([{ incidentId, read: false }]);
  });

  it('tells a reporter nothing of an incident that they may not see', async () => {
    const { admin, reporter } = await setUp();
    await addRule(admin, { type: 'notify', memberUid: reporter.uid });
    await admin.report();
    const incidentId = await reporter.report();
    expect(await ruleAlerts(reporter)).toMatchObject([{ incidentId }]);
  });

  it('creates one action, also when the report is sent twice', async () => {
    const { admin, coordinator, reporter } = await setUp();
    await addRule(admin, followUp(coordinator.uid));
    const change = changeOf({ entity: 'incident', recordId: randomUUID(), fields: incidentFields() });
    await Promise.all([reporter.send(change), reporter.send(change)]);
    expect(await admin.all('action')).toMatchObject([
      { title: 'Sample the soil', ownerUid: coordinator.uid, dueDate: daysFromToday(3), incidentNumber: 1 },
    ]);
    expect((await admin.find('incident', change.recordId))?.status).toBe('actions_open');
  });

  it('does not feed on its own overdue actions', async () => {
    const { admin, settle } = await setUp();
    await addRule(admin, followUp(admin.uid, 0), { event: 'action.overdue' });
    await addAction(admin, await admin.report(), { dueDate: daysFromToday(-1) });
    for (let day = 0; day < 4; day++) await settle(DAY);
    expect(await admin.all('action')).toHaveLength(2);
  });

  it('reopens a closed incident once, so that it can be closed for good', async () => {
    const { admin } = await setUp();
    await addRule(admin, followUp(admin.uid), { event: 'incident.closed' });
    const id = await admin.report();
    await closeIncident(admin, id);
    const [action] = await admin.all('action');
    await admin.edit('action', action!.id, { status: 'done' });
    await admin.edit('incident', id, { status: 'closed' });
    expect((await admin.find('incident', id))?.status).toBe('closed');
    expect(await admin.all('action')).toMatchObject([{ status: 'done' }]);
  });

  it('tells nobody of a closing that it undoes, and says why the incident stays open', async () => {
    const { admin, reporter, settle } = await setUp();
    const receiver = await startReceiver();
    await addWebhook(admin, 'incident.closed', receiver.url);
    await addRule(admin, { type: 'notify', memberUid: admin.uid }, { event: 'incident.closed' });
    await addRule(admin, followUp(admin.uid), { event: 'incident.closed' });
    const id = await reporter.report();
    await closeIncident(admin, id);
    await settle();
    const told = async () => [
      receiver.calls.length,
      (await ruleAlerts(admin)).length,
      (await reporter.all('alert')).filter(({ kind }) => kind === 'closed').length,
    ];
    expect(await told()).toEqual([0, 0, 0]);
    expect(await admin.all('message')).toMatchObject([
      { note: { byRule: true, actionTitle: 'Sample the soil' } },
    ]);

    await admin.edit('action', (await admin.all('action'))[0]!.id, { status: 'done' });
    await admin.edit('incident', id, { status: 'closed' });
    await settle();
    expect(await told()).toEqual([1, 1, 1]);
  });

  it('can be changed, and stays switched off if it was', async () => {
    const { admin, coordinator } = await setUp();
    const { id } = await addRule(admin, followUp(admin.uid), { category: 'health' });
    const path = `/automation-rules/${id}`;
    await admin.ok('PATCH', path, { active: false });
    const changed = { event: 'incident.reported', effect: followUp(coordinator.uid) };
    expect(await admin.ok('PUT', path, changed)).toMatchObject({ ...changed, id, active: false });
    await admin.ok('PATCH', path, { active: true });
    await admin.report({ category: 'safety' });
    expect(await admin.all('action')).toMatchObject([{ ownerUid: coordinator.uid }]);
  });

  it('calls a webhook once per event, and keeps it from being deleted', async () => {
    const { admin, settle } = await setUp();
    const [byRule, subscribed] = [await startReceiver(), await startReceiver()];
    const first = await addWebhook(admin, 'rule', byRule.url);
    const second = await addWebhook(admin, 'incident.reported', subscribed.url);
    for (const { id } of [first, second])
      await addRule(admin, { type: 'webhook', webhookId: id }, { category: 'health' });
    await admin.report({ category: 'health' });
    await admin.report({ category: 'safety' });
    await settle();
    expect([byRule.calls.length, subscribed.calls.length]).toEqual([1, 2]);
    expect((await admin.request('DELETE', `/webhooks/${first.id}`)).body.error?.code).toBe('webhook_in_use');
  });

  it('does nothing when it is off, deleted, or its member has left', async () => {
    const { admin, coordinator } = await setUp();
    await admin.ok('PATCH', `/automation-rules/${(await addRule(admin, followUp(admin.uid))).id}`, {
      active: false,
    });
    await admin.ok('DELETE', `/automation-rules/${(await addRule(admin, followUp(admin.uid))).id}`);
    await addRule(admin, followUp(coordinator.uid));
    await admin.ok('PATCH', `/members/${coordinator.uid}`, { active: false });
    await admin.report();
    expect(await admin.all('action')).toEqual([]);
  });

  it("is refused when it is misspelt or names another organisation's things", async () => {
    const { server, admin } = await setUp();
    const stranger = await registerAdmin(server.url);
    const webhook = await addWebhook(stranger, 'rule', (await startReceiver()).url);
    const effect = followUp(admin.uid);
    const cases = [
      [{ catgory: 'safety', effect }, 'unknown_field'],
      [{ effect: followUp(admin.uid, -1) }, 'too_small'],
      [{ effect: followUp(stranger.uid) }, 'unknown_member'],
      [{ siteId: await stranger.create('site', { name: 'Theirs' }), effect }, 'unknown_site'],
      [{ effect: { type: 'webhook', webhookId: webhook.id } }, 'not_found'],
    ] as const;
    for (const [rule, code] of cases) {
      const { body } = await admin.request('POST', '/automation-rules', {
        event: 'incident.reported',
        ...rule,
      });
      expect(body.error?.code).toBe(code);
    }
  });

  it('is one of at most 50', async () => {
    const { admin } = await setUp();
    for (let count = 0; count < 50; count++) await addRule(admin, followUp(admin.uid));
    await expect(addRule(admin, followUp(admin.uid))).rejects.toThrow('too_many');
  });
});
