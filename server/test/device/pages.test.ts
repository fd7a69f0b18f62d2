import { expect, test } from 'vitest';
import { pageLimits } from '../../src/features/sync/feed';
import { registerAdmin } from '../support/client';
import { TestDevice } from '../support/device';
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
