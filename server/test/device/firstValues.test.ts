import { hoursId } from '@incident/core/records/hours';
import { inquiryId } from '@incident/core/records/investigation';
import { expect, test } from 'vitest';
import { registerTeam } from '../support/client';
import { TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { notesAt } from './support';

const server = sharedTestServer();
const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

test.each([
  ['earlier', 10, 1200, 900],
  ['later', 1, 900, 1200],
])(
  "of two first entries of a month's hours, one typed %s that arrives last",
  async (_when, ago, kept, lost) => {
    const { admin, coordinator } = await registerTeam(server.url);
    const id = hoursId(admin.orgId, '2026-11');
    await admin.edit('hours', id, { month: '2026-11', hours: 1200 }, { at: minutesAgo(5) });
    await coordinator.edit('hours', id, { month: '2026-11', hours: 900 }, { at: minutesAgo(ago) });
    const stored = await admin.find('hours', id);
    expect(stored).toMatchObject({ hours: kept, lostValues: [{ field: 'hours', value: lost }] });
    await admin.edit('hours', id, { lostValues: null }, { base: stored!.version });
    expect(await admin.find('hours', id)).not.toHaveProperty('lostValues');
  },
);

test("two first entries of an incident's inquiry leave a note in its thread", async () => {
  const { admin, coordinator } = await registerTeam(server.url);
  const incidentId = await admin.report();
  const desks = [await TestDevice.synced(admin), await TestDevice.synced(coordinator)];
  await desks[0]!.edit('inquiry', inquiryId(incidentId), { incidentId, investigatedBy: 'employer' });
  await desks[1]!.edit('inquiry', inquiryId(incidentId), { incidentId, investigatedBy: 'inspectorate' });
  for (const desk of desks) await desk.sync();
  expect(await notesAt(admin)).toMatchObject([
    { kind: 'overwritten', entity: 'inquiry', field: 'investigatedBy' },
  ]);
});
