import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addWebhook, allowLoopback } from '../outbound/setUp';
import { buildBundle } from '../support/bundle';
import { changeOf, Client, incidentFields, registerTeam, TestMember, testPassword } from '../support/client';
import { startReceiver } from '../support/receiver';
import { download, emptyStore, reportWithPhoto, serveInProcess } from './support';

/** Two processes that start at the same moment on one empty store. */
async function twoProcesses() {
  const [env, bundle] = [{ ...(await emptyStore()), ...allowLoopback }, await buildBundle()];
  const [first, second] = await Promise.all([serveInProcess(env, bundle), serveInProcess(env, bundle)]);
  const atSecond = (member: TestMember) => new TestMember(second.url, member.signedIn);
  return { first, second, atSecond, ...(await registerTeam(first.url)) };
}

const patiently = { timeout: 60_000 };

test('two processes number reports without gaps, and call a webhook once for each', async () => {
  const { admin, reporter, atSecond, first, second } = await twoProcesses();
  const receiver = await startReceiver();
  await addWebhook(admin, 'incident.reported', receiver.url);
  const changes = Array.from({ length: 60 }, () =>
    changeOf({ entity: 'incident', recordId: randomUUID(), fields: incidentFields() }),
  );
  // Every change goes to both, as when a device repeats a call whose answer was lost.
  const results = await Promise.all(
    changes.map((change) => Promise.all([reporter.send(change), atSecond(reporter).send(change)])),
  );
  const oneToSixty = changes.map((_, index) => index + 1);
  const sorted = (numbers: (number | undefined)[]) => numbers.sort((a = 0, b = 0) => a - b);
  expect(results.map(([, again]) => again)).toEqual(results.map(([once]) => once));
  expect(sorted(results.map(([{ number }]) => number))).toEqual(oneToSixty);

  await expect.poll(() => receiver.calls.length, patiently).toBeGreaterThanOrEqual(60);
  expect(await Promise.all([first.kill('SIGTERM'), second.kill('SIGTERM')])).toEqual([0, 0]);
  expect(sorted(receiver.calls.map(({ body }) => JSON.parse(body).number))).toEqual(oneToSixty);
});

test('what one process stores, the other shows at once: live updates, files, figures and access', async () => {
  const { admin, reporter, coordinator, atSecond } = await twoProcesses();
  const desk = atSecond(coordinator);
  const incidents = async () => (await desk.ok('GET', '/kpis')).incidents;
  expect(await incidents()).toBe(0);

  const waiting = desk.pull((await desk.pull()).cursor, 60);
  await desk.ok('GET', '/me');
  const report = await reportWithPhoto(reporter, 'Seen elsewhere');
  expect((await waiting).records.incidents).toMatchObject([{ title: 'Seen elsewhere' }]);
  expect(await download(desk, report.path)).toEqual(report.photo);
  expect(await incidents()).toBe(1);
  await admin.send({ entity: 'incident', recordId: report.id, op: 'delete' });
  expect(await incidents()).toBe(0);

  await coordinator.ok('POST', '/auth/logout');
  expect((await desk.request('GET', '/me')).status).toBe(401);
});

test('wrong passwords count together, whichever process hears them', async () => {
  const { first, second, admin } = await twoProcesses();
  const signIn = async ({ url }: { url: string }, password: string) =>
    (await new Client(url).request('POST', '/auth/login', { email: admin.email, password })).status;
  for (let round = 0; round < 5; round++) {
    expect([await signIn(first, 'mistyped one'), await signIn(second, 'mistyped two')]).toEqual([401, 401]);
  }
  expect([await signIn(first, testPassword), await signIn(second, testPassword)]).toEqual([429, 429]);
});

test('the job of a process that is killed is taken over by another', async () => {
  const [env, bundle] = [{ ...(await emptyStore()), ...allowLoopback }, await buildBundle()];
  const first = await serveInProcess(env, bundle);
  const { admin } = await registerTeam(first.url);
  const receiver = await startReceiver((response, count) => void (count > 1 && response.end()));
  await addWebhook(admin, 'incident.reported', receiver.url);
  await admin.report();
  await expect.poll(() => receiver.calls.length, patiently).toBe(1);
  await first.kill('SIGKILL');
  await serveInProcess(env, bundle);
  await expect.poll(() => receiver.calls.length, patiently).toBe(2);
  expect(receiver.calls[1]?.headers['webhook-id']).toBe(receiver.calls[0]?.headers['webhook-id']);
});
