import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { changeOf, incidentFields, registerTeam } from '../support/client';
import { runCommand } from '../support/process';
import { startTestServer } from '../support/server';
import type { TestStore } from '../support/store';

async function serve(store?: TestStore) {
  const server = await startTestServer({ store });
  onTestFinished(server.close);
  return server;
}

/** A team that reported once before a backup and once after it. */
async function workPastBackup() {
  const first = await serve();
  const { admin, reporter } = await registerTeam(first.url);
  const [kept, lost] = ['In the backup', 'After the backup'].map((title) =>
    changeOf({ entity: 'incident', recordId: randomUUID(), fields: incidentFields({ title }) }),
  ) as [ReturnType<typeof changeOf>, ReturnType<typeof changeOf>];
  await reporter.push([kept]);
  const early = (await admin.pull()).cursor;
  await first.stop();
  const backup = await first.store.copy();

  const second = await serve(first.store);
  admin.url = reporter.url = second.url;
  expect(await admin.pull(early)).toMatchObject({ reset: false, cursor: early });
  await reporter.push([lost]);
  const { cursor } = await reporter.pull();
  await second.stop();
  return { admin, reporter, kept, lost, backup, early, cursor };
}

test('after a marked restore everyone signs in again, and what was lost returns under its first ids', async () => {
  const { admin, reporter, kept, lost, backup, cursor } = await workPastBackup();
  const { code, output } = await runCommand(['mark-restore'], backup.env);
  expect([code, output]).toEqual([0, expect.stringContaining('Recheck members')]);
  const { url } = await serve(backup);
  reporter.url = url;
  expect((await reporter.request('GET', '/sync')).status).toBe(401);
  await Promise.all([admin.login(url), reporter.login(url)]);
  await admin.report();

  expect(await reporter.pull(cursor)).toMatchObject({
    reset: true,
    removed: [],
    records: { incidents: [{ id: kept.recordId }] },
  });
  const reply = changeOf({
    entity: 'message',
    recordId: randomUUID(),
    fields: { incidentId: lost.recordId, text: 'Seen' },
  });
  expect((await admin.send(reply)).error?.code).toBe('not_found');
  expect((await reporter.push([kept, lost])).map(({ number }) => number)).toEqual([1, 3]);
  expect((await admin.send(reply)).status).toBe('applied');
});

test('a cursor from the future gives away a restore that nobody marked', async () => {
  const { admin, reporter, backup, early, cursor } = await workPastBackup();
  admin.url = reporter.url = (await serve(backup)).url;
  const page = await reporter.pull(cursor);
  expect(page.reset).toBe(true);
  expect((await admin.pull(early)).reset).toBe(true);
  expect((await reporter.pull(page.cursor)).reset).toBe(false);
});
