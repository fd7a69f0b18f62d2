import { setImmediate } from 'node:timers/promises';
import { replyOf } from '@incident/core/device/reply';
import { recordTextsIn } from '@incident/core/sync/lines';
import { expect, test } from 'vitest';
import { pageLimits } from '../../src/features/sync/feed';
import { registerAdmin, registerTeam } from '../support/client';
import { gate, TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();
Object.assign(pageLimits, { records: 3 });

/** With the organisation and the admin, that is three pages. */
async function deviceBeforeFirstPull() {
  const admin = await registerAdmin(server.url);
  for (let count = 0; count < 6; count++) await admin.report();
  return TestDevice.open(admin);
}

test('the next page is asked for before the one that has come is parsed', async () => {
  const device = await deviceBeforeFirstPull();
  const askedWhenParsed = new Map<unknown, number>();
  device.link = async (call) => {
    const reply = await call.send();
    return {
      status: reply.status,
      nextCursor: reply.nextCursor,
      get body() {
        if (!askedWhenParsed.has(reply)) askedWhenParsed.set(reply, device.calls.length);
        return reply.body;
      },
    };
  };
  await device.sync();
  expect([...askedWhenParsed.values()]).toEqual([2, 3, 3]);
  expect(device.engine.records.list('incident')).toHaveLength(6);
});

test('all pages come when a proxy drops the header that names the next', async () => {
  const device = await deviceBeforeFirstPull();
  device.link = async (call) => {
    const { status, body } = await call.send();
    return { status, body };
  };
  await device.sync();
  expect([device.status.complete, device.engine.records.list('incident').length]).toEqual([true, 6]);
});

test('a page that was cut short is asked for again, though the next had already come', async () => {
  const device = await deviceBeforeFirstPull();
  device.link = async (call) => {
    const reply = await call.send();
    return device.calls.length === 2 ? { status: 200, nextCursor: reply.nextCursor, body: '{"rec' } : reply;
  };
  expect(await device.engine.sync()).toBe(false);
  expect(device.status.complete).toBe(false);
  await device.sync();
  expect(device.engine.records.list('incident')).toHaveLength(6);
});

test.each([
  ['as the server sends them', (text) => text],
  ['on one line, as 0.1.0 sends them', (text) => JSON.stringify(JSON.parse(text))],
  ['indented on the way', (text) => JSON.stringify(JSON.parse(text), null, 2)],
])('pages %s are stored whole, each record under its own kind', async (_name, relay) => {
  const { coordinator, reporter } = await registerTeam(server.url);
  const description = 'First line\n,\n"Łukasz" said:\u2028}]';
  const [first, second] = [
    await reporter.report({ description }),
    await reporter.report({ title: 'Second' }),
  ];
  await coordinator.create('message', { incidentId: first, text: 'An\nanswer' });
  for (const member of [coordinator, reporter]) {
    const device = await TestDevice.open(member);
    device.link = async (call) => {
      const { status, text } = await call.send();
      return replyOf(status, {}, () => relay(text));
    };
    await device.sync();
    await device.restart();
    const { records } = device.engine;
    expect(records.get('incident', first)).toMatchObject({ description });
    expect(records.get('incident', second)).toMatchObject({ title: 'Second' });
    expect(records.list('message').map(({ text }) => text)).toEqual(['An\nanswer']);
  }
});

test('a device finds the text of each record in a page, also where the server hides fields', async () => {
  const { coordinator, reporter } = await registerTeam(server.url);
  await reporter.report();
  await reporter.report();
  for (const member of [coordinator, reporter]) {
    for (let since = '', more = true; more;) {
      const { body, bytes } = await member.request('GET', `/sync?since=${since}`);
      const texts = Object.entries(recordTextsIn(bytes.toString(), body));
      const parsed = texts.map(([name, list]) => [name, list.map((json) => JSON.parse(json))]);
      expect(Object.fromEntries(parsed)).toEqual(body.records);
      [since, more] = [body.cursor, body.more];
    }
  }
});

test('stored records travel in ASCII, and every script arrives as it was typed', async () => {
  const admin = await registerAdmin(server.url);
  const title = 'Łukasz, café, سقالة 🦺 \\u0141';
  const id = await admin.report({ title });
  const { bytes } = await admin.request('GET', '/sync');
  expect(bytes.toString()).toContain(String.raw`"title":"\u0141ukasz, caf\u00e9, \u0633`);
  const device = await TestDevice.synced(admin);
  await device.restart();
  expect(device.incident(id)?.title).toBe(title);
});

test('a sync that begins while the answer to a push is on its way brings what happened since', async () => {
  const admin = await registerAdmin(server.url);
  const phone = await TestDevice.synced(admin);
  const answer = gate();
  phone.link = async (call) => {
    const reply = await call.send();
    if (call.kind === 'push') await answer.pass();
    return reply;
  };
  await phone.report();
  const first = phone.sync();
  await answer.reached;

  const later = await admin.report({ title: 'From another device' });
  const second = phone.sync();
  await setImmediate();
  answer.open();
  await Promise.all([first, second]);
  expect(phone.incident(later)?.title).toBe('From another device');
});
