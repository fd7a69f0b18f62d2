import { randomUUID } from 'node:crypto';
import { countOverdue, nextActionsOf, recentIncidents } from '@incident/core/home/glance';
import { beforeAll, expect, test } from 'vitest';
import { incidentFields, registerTeam, type TestMember } from '../support/client';
import { TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { titlesAt } from './support';

const COUNT = 1500;
const server = sharedTestServer();
const ids = Array.from({ length: COUNT }, () => randomUUID());
/** Dates are scattered over the order of arrival, and so over the chunks. */
const rankOf = (index: number) => (index * 7) % COUNT;
const idAt = (rank: number) => ids.find((_, index) => rankOf(index) === rank)!;
const dayAt = (rank: number) => new Date(Date.UTC(2020, 0, 1 + rank)).toISOString().slice(0, 10);
let admin: TestMember;

beforeAll(async () => {
  ({ admin } = await registerTeam(server.url));
  const description = 'A load shifted on the forks. '.repeat(30);
  const edits = ids.flatMap((id, index) => [
    {
      entity: 'incident' as const,
      recordId: id,
      fields: incidentFields({ description, occurredAt: `${dayAt(rankOf(index))}T10:00:00Z` }),
    },
    {
      entity: 'action' as const,
      recordId: randomUUID(),
      fields: {
        incidentId: id,
        title: `Check ${rankOf(index)}`,
        ownerUid: admin.uid,
        dueDate: dayAt(rankOf(index)),
      },
    },
  ]);
  for (let start = 0; start < edits.length; start += 500) await admin.push(edits.slice(start, start + 500));
});

const isChunk = (key: string) => key.startsWith('copy/') && key !== 'copy/head';

test('a large copy opens with what Home shows and its counts, and the rest follows', async () => {
  const device = await TestDevice.synced(admin);
  await device.restart({ early: true });
  const { records } = device.engine;
  expect(records.list('incident').length).toBeLessThan(COUNT / 4);
  expect(recentIncidents(records.list('incident')).map(({ id }) => id)).toEqual(
    [1499, 1498, 1497, 1496].map(idAt),
  );
  expect(nextActionsOf(admin.uid, records.list('action')).map(({ title }) => title)).toEqual([
    'Check 0',
    'Check 1',
    'Check 2',
  ]);
  const { counts } = device.status.reading!;
  expect([counts!.openIncidents, countOverdue(counts!.actionsToDo, dayAt(40))]).toEqual([COUNT, 40]);

  await device.engine.whenRead;
  expect(device.status.reading).toBeUndefined();
  expect([records.list('incident').length, records.list('action').length]).toEqual([COUNT, COUNT]);
});

test('an unsent report leaves the counts standing, and an unsent edit withdraws them', async () => {
  const device = await TestDevice.synced(admin);
  await device.edit('incident', randomUUID(), incidentFields());
  await device.restart({ early: true });
  expect(device.status.reading?.counts?.openIncidents).toBe(COUNT);
  expect(device.engine.records.list('incident').filter(({ version }) => !version)).toHaveLength(1);

  // Saved while its record is still unread.
  expect(device.incident(idAt(700))).toBeUndefined();
  await device.edit('incident', idAt(700), { title: 'Edited early' });
  await device.restart({ early: true });
  expect(device.status.reading).toEqual({ counts: undefined });
  await device.engine.whenRead;
  expect(device.incident(idAt(700))?.title).toBe('Edited early');
});

test('a new report is saved before the rest is read, and is still there after', async () => {
  const device = await TestDevice.synced(admin);
  await device.restart({ early: true });
  const { engine } = device;
  const recordId = randomUUID();
  const fields = incidentFields({ title: 'Saved early' });
  await engine.save({ entity: 'incident', recordId, fields }, { isNew: true });
  expect(device.status.reading?.counts?.openIncidents).toBe(COUNT);
  expect(device.incident(recordId)?.title).toBe('Saved early');

  await engine.whenRead;
  expect(engine.records.list('incident')).toHaveLength(COUNT + 1);
  expect([...device.status.unsynced.keys()]).toEqual([recordId]);
});

test('a chunk that turns out damaged has the copy pulled again, and loses no unsent work', async () => {
  const device = await TestDevice.synced(admin);
  await device.edit('incident', randomUUID(), incidentFields({ title: 'Unsent' }));
  const [key] = [...device.storage.values].find(
    ([name, value]) => isChunk(name) && value.includes(idAt(700)),
  )!;
  device.storage.values.set(key, '["incident",{');
  await device.restart({ early: true });
  await device.engine.whenRead;
  expect(device.status.complete).toBe(false);
  await device.sync();
  expect(device.engine.records.list('incident')).toHaveLength(COUNT + 1);
  expect(await titlesAt(admin)).toContain('Unsent');

  await device.restart({ early: true });
  expect(device.status.reading?.counts?.openIncidents).toBe(COUNT + 1);
});
