import { randomUUID } from 'node:crypto';
import type { HistoryReply } from '@incident/core/sync/history';
import type { Change } from '@incident/core/sync/protocol';
import { DAY, MINUTE } from '@incident/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { changeOf, incidentFields, registerAdmin, registerTeam, type TestMember } from '../support/client';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();
const newIncident = (fields?: Record<string, unknown>) =>
  changeOf({ entity: 'incident', recordId: randomUUID(), fields: incidentFields(fields) });
const fromNow = (milliseconds: number) => new Date(Date.now() + milliseconds).toISOString();
const historyOf = async (member: TestMember, id: string) =>
  (await member.ok<HistoryReply>('GET', `/incidents/${id}/history`)).entries;

describe('numbers and repeats', () => {
  test('devices that push at once get numbers without gaps or doubles, per organisation', async () => {
    const teams = await Promise.all([registerTeam(server.url), registerTeam(server.url)]);
    const numbers = await Promise.all(
      teams.map(async ({ reporter }) => {
        const pushes = Array.from({ length: 15 }, () =>
          reporter.push([newIncident(), newIncident({ title: 'x' }), newIncident()]),
        );
        return (await Promise.all(pushes))
          .flat()
          .flatMap(({ number }) => number ?? [])
          .sort((a, b) => a - b);
      }),
    );
    const expected = Array.from({ length: 30 }, (_, index) => index + 1);
    expect(numbers).toEqual([expected, expected]);
  });

  test('a change that is sent again while the first call still runs makes one incident', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    const change = newIncident();
    const results = (
      await Promise.all([reporter.push([change, change]), reporter.push([change]), reporter.push([change])])
    ).flat();
    expect(results).toEqual(Array(4).fill({ id: change.id, status: 'applied', number: 1 }));
    expect(await historyOf(admin, change.recordId)).toHaveLength(1);
    expect((await reporter.send(newIncident())).number).toBe(2);
  });

  test('a late repeat does not undo a newer edit', async () => {
    const admin = await registerAdmin(server.url);
    const id = await admin.report();
    const first = changeOf({ entity: 'incident', recordId: id, fields: { title: 'First title' } });
    await admin.push([first, { entity: 'incident', recordId: id, fields: { title: 'Second title' } }, first]);
    await admin.push([first]);
    expect((await admin.find('incident', id))?.title).toBe('Second title');
  });

  test('two organisations can hold the same ids without meeting', async () => {
    const [one, other] = await Promise.all([registerAdmin(server.url), registerAdmin(server.url)]);
    const change = newIncident({ title: 'Ours' });
    await one.push([change]);
    await other.push([{ ...change, fields: incidentFields({ title: 'Theirs' }) }]);
    await other.push([{ entity: 'incident', recordId: change.recordId, op: 'delete' }]);
    expect((await one.find('incident', change.recordId))?.title).toBe('Ours');
    expect((await historyOf(one, change.recordId)).map(({ op }) => op)).toEqual(['create']);
  });
});

describe('what is accepted', () => {
  test('a typed address without coordinates, and any text, arrive as they were', async () => {
    const { reporter } = await registerTeam(server.url);
    const title = `Łukasz's "🦺" <b>; drop table`;
    const id = await reporter.report({
      title,
      address: 'Kade 1',
      locationOff: true,
      description: 'a\u0000b\ud800',
    });
    expect(await reporter.find('incident', id)).toMatchObject({
      title,
      address: 'Kade 1',
      description: 'ab\ufffd',
    });
  });

  test('each bad change is rejected beside its field, and its neighbours go through', async () => {
    const admin = await registerAdmin(server.url);
    const results = await admin.push([
      newIncident({ title: 'ab' }),
      newIncident({ title: 'x'.repeat(121) }),
      newIncident({ occurredAt: fromNow(DAY) }),
      newIncident({ lat: 123 }),
      newIncident({ photoPaths: Array.from({ length: 11 }, () => `media/${randomUUID()}`) }),
      newIncident({ siteId: 'a\u0000b' }),
      { ...newIncident(), entity: 'constructor' } as unknown as Change,
      { ...newIncident(), at: 'yesterday' },
      { ...newIncident(), recordId: 'one' },
      newIncident(),
    ]);
    expect(results.map(({ error, number }) => error?.field ?? number)).toEqual([
      'title',
      'title',
      'occurredAt',
      'lat',
      'photoPaths',
      'siteId',
      'entity',
      'at',
      'recordId',
      1,
    ]);
  });

  test('an offline edit to an incident that was locked or deleted meanwhile is refused, and deleted stays deleted', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    const creation = newIncident();
    const { recordId } = creation;
    await reporter.push([creation]);
    await admin.edit('incident', recordId, { status: 'investigating' });
    const edit = changeOf({ entity: 'incident', recordId, fields: { title: 'Too late' } });
    const refused = await reporter.send(edit);
    expect(refused.error?.code).toBe('incident_locked');
    expect(await reporter.send(edit)).toEqual(refused);

    await admin.send({ entity: 'incident', recordId, op: 'delete' });
    const late = await reporter.push([
      creation,
      { ...creation, id: randomUUID() },
      { entity: 'message', recordId: randomUUID(), fields: { incidentId: recordId, text: 'Hello?' } },
    ]);
    expect(late.map(({ error }) => error?.code)).toEqual([undefined, 'deleted', 'deleted']);
    expect(await admin.all('incident')).toEqual([]);
  });

  test('a whole life in one push ends as it would in many', async () => {
    const admin = await registerAdmin(server.url);
    const [incident, action] = [newIncident(), randomUUID()];
    const close = {
      entity: 'incident',
      recordId: incident.recordId,
      fields: { status: 'closed', severity: 'minor' },
    } as const;
    const results = await admin.push([
      incident,
      {
        entity: 'action',
        recordId: action,
        fields: {
          incidentId: incident.recordId,
          title: 'Fix the rack',
          ownerUid: admin.uid,
          dueDate: '2099-01-01',
        },
      },
      close,
      { entity: 'action', recordId: action, fields: { status: 'done' } },
      close,
    ]);
    expect(results.map(({ error }) => error?.message)).toEqual([
      undefined,
      undefined,
      '1 action still open',
      undefined,
      undefined,
    ]);
    expect((await admin.find('incident', incident.recordId))?.status).toBe('closed');
  });
});

describe('conflicts', () => {
  async function twoEditors() {
    const team = await registerTeam(server.url);
    const recordId = await team.reporter.report();
    const base = (await team.admin.find('incident', recordId))?.version;
    const edit = (fields: Record<string, unknown>, at: number) =>
      changeOf({ entity: 'incident', recordId, base, fields, at: fromNow(at) });
    return { ...team, recordId, edit };
  }

  test('the later edit wins per field, whichever arrives first, and the history keeps what lost', async () => {
    const { admin, coordinator, recordId, edit } = await twoEditors();
    await admin.send(edit({ title: 'Later title' }, -MINUTE));
    const earlier = edit({ title: 'Earlier title' }, -5 * MINUTE);
    const result = await coordinator.send(earlier);
    expect(result.overwritten).toEqual([{ field: 'title', value: 'Earlier title' }]);
    expect(await coordinator.send(earlier)).toEqual(result);
    expect((await coordinator.send(edit({ description: 'Mine' }, -5 * MINUTE))).overwritten).toBeUndefined();
    expect(await admin.find('incident', recordId)).toMatchObject({
      title: 'Later title',
      description: 'Mine',
    });

    expect(await historyOf(admin, recordId)).toMatchObject([
      {
        op: 'create',
        changes: expect.arrayContaining([{ field: 'title', to: 'Pallet fell from the rack' }]),
      },
      { uid: admin.uid, changes: [{ field: 'title', from: 'Pallet fell from the rack', to: 'Later title' }] },
      { uid: coordinator.uid, changes: [], overwritten: result.overwritten },
      { changes: [{ field: 'description', from: '', to: 'Mine' }] },
    ]);
  });

  test('a phone that is two days fast reports at the true time, and later edits by others still win', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    const fast = fromNow(2 * DAY);
    const creation = { ...newIncident({ occurredAt: fast }), at: fast };
    const { recordId } = creation;
    await reporter.push(
      [creation, { entity: 'incident', recordId, at: fast, fields: { title: 'From the fast phone' } }],
      fast,
    );
    const stored = await admin.find('incident', recordId);
    expect(Math.abs(Date.parse(stored?.occurredAt ?? '') - Date.now())).toBeLessThan(5 * MINUTE);
    await admin.edit('incident', recordId, { title: 'From the office' });
    expect((await admin.find('incident', recordId))?.title).toBe('From the office');
  });

  test('a repeat shows a demoted member no value that they may no longer see', async () => {
    const { admin, coordinator, recordId, edit } = await twoEditors();
    await admin.send(
      edit({ 'standardFields.directCause': 'Secret cause', sharedWith: [coordinator.uid] }, -MINUTE),
    );
    const change = edit({ 'standardFields.directCause': 'Other cause' }, 0);
    expect((await coordinator.send(change)).overwritten).toHaveLength(1);
    await admin.ok('PATCH', `/members/${coordinator.uid}`, { role: 'reporter' });
    expect(await coordinator.send(change)).toMatchObject({ status: 'applied', overwritten: [] });
    expect((await coordinator.request('GET', `/incidents/${recordId}/history`)).status).toBe(403);
  });
});

test("the history keeps the reporter's first words, through any number of edits, and those of each action", async () => {
  const { admin, reporter } = await registerTeam(server.url);
  const id = await reporter.report({ description: 'First words', address: 'Kade 1' });
  await admin.edit('incident', id, { description: 'Second words', address: null });
  await admin.edit('incident', id, { description: 'Third words' });
  const fields = { incidentId: id, title: 'Fix the rack', ownerUid: admin.uid, dueDate: '2099-01-01' };
  await admin.edit('action', await admin.create('action', fields), { title: 'Replace the rack' });

  const created = (await historyOf(admin, id)).filter(({ op }) => op === 'create');
  const firstValues = (kind: string) =>
    Object.fromEntries(
      created.find(({ entity }) => entity === kind)?.changes.map(({ field, to }) => [field, to]) ?? [],
    );
  expect(firstValues('incident')).toMatchObject({
    title: 'Pallet fell from the rack',
    description: 'First words',
    address: 'Kade 1',
  });
  expect(firstValues('action')).toEqual(fields);
});

describe('limits', () => {
  const nested = (levels: number) => `${'['.repeat(levels)}${']'.repeat(levels)}`;
  const body = (changes: unknown) => ({ deviceId: 'phone', sentAt: fromNow(0), changes });

  test('brackets and quotes in text are not nesting', async () => {
    const admin = await registerAdmin(server.url);
    const fields = { title: 'Ends in \\', description: `"${'[{'.repeat(40)}` };
    expect(await admin.find('incident', await admin.report(fields))).toMatchObject(fields);
  });

  test.each([
    ['501 changes', body(Array.from({ length: 501 }, () => newIncident())), 400, 'too_many'],
    ['9 MB', body([newIncident({ description: 'x'.repeat(9 * 1024 * 1024) })]), 413, 'too_large'],
    ['deep nesting', `{"changes":${nested(100_000)}}`, 400, 'too_deep'],
    ['half a body', '{"changes":[', 400, 'malformed'],
    [
      'Latin-1',
      Buffer.from(JSON.stringify(body([newIncident({ title: 'Café' })])), 'latin1'),
      400,
      'malformed',
    ],
    ['no body', '', 400, 'required'],
    ['a change without an id', body([{}]), 400, 'required'],
  ])('%s is refused', async (_name, given, status, code) => {
    const admin = await registerAdmin(server.url);
    expect(await admin.request('POST', '/sync', given)).toMatchObject({ status, body: { error: { code } } });
  });
});
