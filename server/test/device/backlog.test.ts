import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { registerTeam } from '../support/client';
import { TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { callsOf, titlesAt } from './support';

const server = sharedTestServer();
const story = (word: string) => `${word} `.repeat(150).trim();

function overhear(device: TestDevice): string[] {
  const replies: string[] = [];
  device.link = async (call) => {
    const reply = await call.send();
    replies.push(JSON.stringify(reply.body));
    return reply;
  };
  return replies;
}

test('a backlog goes compressed, comes back without its texts, and leaves the copy as a pull would', async () => {
  const { coordinator, reporter } = await registerTeam(server.url);
  const earlier = await reporter.report();
  const device = await TestDevice.synced(reporter);
  await coordinator.edit('incident', earlier, { title: 'News for the reporter' });
  for (let count = 0; count < 510; count++) await device.report({ description: story('Łukasz') });
  const trimmed = await device.report({ title: ' Typed loosely ' });
  await device.edit('incident', trimmed, { description: 'Added later' });
  device.calls.length = 0;
  const replies = overhear(device);
  await device.sync();

  expect(device.calls.map(({ kind, gzip }) => [kind, gzip])).toEqual([
    ['push', true],
    ['push', true],
    ['push', false],
  ]);
  expect(replies.join()).not.toContain('ukasz');
  await device.restart();
  const stored = await reporter.all('incident');
  expect(stored).toHaveLength(512);
  expect(stored.map(({ id }) => device.incident(id))).toEqual(stored);
  expect(device.incident(earlier)?.title).toBe('News for the reporter');
  expect(device.status.unsynced.size).toBe(0);
});

test('much news from others does not hold up the answer to a push, and follows in a pull', async () => {
  const { coordinator, reporter } = await registerTeam(server.url);
  const device = await TestDevice.synced(coordinator);
  for (let count = 0; count < 20; count++) await reporter.report({ description: story('x'.repeat(30)) });
  await device.report();
  const replies = overhear(device);
  await device.sync();
  expect(replies[0]!.length).toBeLessThan(500);
  expect(device.engine.records.list('incident')).toHaveLength(21);
});

test('an admin who steps down gets, with that push, what a reporter may hold', async () => {
  const { admin, coordinator, reporter } = await registerTeam(server.url);
  await admin.ok('PATCH', `/members/${coordinator.uid}`, { role: 'admin' });
  await reporter.report();
  const device = await TestDevice.synced(admin);
  await device.edit('member', admin.uid, { role: 'reporter' });
  await device.sync();
  expect(device.engine.records.list('incident')).toEqual([]);
});

test('behind a firewall that refuses compressed bodies, they go plain from then on', async () => {
  const { admin, reporter } = await registerTeam(server.url);
  const device = await TestDevice.synced(reporter);
  device.link = async (call) => (call.gzip ? { status: 403, body: '<html>Blocked</html>' } : call.send());
  for (const title of ['First', 'Second']) {
    await device.report({ title, description: story('x'.repeat(30)) });
    await device.sync();
  }
  expect(callsOf(device, 'push')).toHaveLength(3);
  expect(await titlesAt(admin)).toEqual(['First', 'Second']);
});

test.each([
  ['inflates past the limit', gzipSync(Buffer.alloc(9 * 1024 * 1024, ' ')), 413, 'too_large'],
  ['is cut short', gzipSync('{"changes":[]}').subarray(0, 15), 400, 'malformed'],
])('a compressed body that %s is refused', async (_name, body, status, code) => {
  const { admin } = await registerTeam(server.url);
  const reply = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
    body: new Uint8Array(body),
  });
  expect([reply.status, await reply.json()]).toMatchObject([status, { error: { code } }]);
});
