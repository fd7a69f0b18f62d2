import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { giveWay } from '../../src/foundation/giveWay';
import { registerAdmin } from '../support/client';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();

test('a request of ten turns waits for no further slice of long work', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const order = [];
  async function work(name) {
    for (const slice of [1, 2]) {
      order.push(name + slice);
      await giveWay();
    }
  }
  const working = Promise.all([work('import'), work('export')]);
  for (let turn = 0; turn < 10; turn++) await setImmediate();
  order.push('request');
  await working;
  expect(order).toEqual(['import1', 'export1', 'request', 'import2', 'export2']);
});

test("one organisation's burst of transactions lets another's pass, and goes on after a failure", async () => {
  const [busy, other] = [await registerAdmin(server.url), await registerAdmin(server.url)];
  const { writer } = server.services;
  const order = [];
  const failing = writer.transact(busy.orgId, () => Promise.reject(new Error('Refused')));
  const burst = Array.from({ length: 200 }, () =>
    writer.transact(busy.orgId, async () => order.push('busy')),
  );
  await Promise.allSettled([
    failing,
    ...burst,
    writer.transact(other.orgId, async () => order.push('other')),
  ]);
  expect(order).toHaveLength(201);
  expect(order.at(-1)).toBe('busy');
});
