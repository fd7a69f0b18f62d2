import { setImmediate } from 'node:timers/promises';
import { alertLimits, isExpired, type Alert } from '@incident/core/records/alert';
import { latestMadeFirst } from '@incident/core/search/keepSorted';
import { DAY } from '@incident/core/time/calendar';
import { chunks } from '../../foundation/db/chunks';
import type { JobKind, PeriodicTask } from '../../foundation/jobs/job';
import { enqueue } from '../../foundation/jobs/queue';
import { scanRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { removeAlerts } from './upkeep';

/** Few enough that nobody notices the wait. */
const AT_ONCE = 100;

function surplusOf(alerts: Alert[], now: number): Alert[] {
  const counts = new Map<string, number>();
  return alerts.sort(latestMadeFirst).filter((alert) => {
    const place = (counts.get(alert.recipientUid) ?? 0) + 1;
    counts.set(alert.recipientUid, place);
    return place > alertLimits.perMember || isExpired(alert, now);
  });
}

/** A deleted alert's row tells devices to drop it. It can go once the alert has expired on any device that missed that. */
export const freeAlertRowsJob: JobKind<{ orgId: string; upTo: number }> = {
  name: 'free alert rows',
  retryAfterSeconds: [3600],
  concurrency: 1,
  async run({ db }, { orgId, upTo }) {
    const emptied = db
      .selectFrom('records')
      .select('id')
      .where('entity', '=', 'alert')
      .where('org_id', '=', orgId)
      .where('seq', '<=', upTo)
      .where('size', '=', 0)
      .limit(AT_ONCE);
    for (let rows; (rows = await emptied.execute()).length > 0; await setImmediate()) {
      const ids = rows.map(({ id }) => id);
      await db
        .deleteFrom('records')
        .where('org_id', '=', orgId)
        .where('id', 'in', ids)
        .where('entity', '=', 'alert')
        .execute();
    }
  },
};

async function prune({ db, writer, clock }: Services, orgId: string, upTo: number) {
  const alerts = new Map<string, Alert>();
  let hasEmptyRows = false;
  for await (const { records, deletedIds } of scanRecords(db, orgId, 'alert')) {
    for (const alert of records) alerts.set(alert.id, alert);
    hasEmptyRows ||= deletedIds.length > 0;
  }
  const surplus = surplusOf([...alerts.values()], clock.earliest()).map(({ id }) => id);
  for (const ids of chunks(surplus, AT_ONCE)) {
    await writer.transact(orgId, (write) => removeAlerts(write, ids));
    // SQLite answers without yielding, and requests must get their turn.
    await setImmediate();
  }
  if (!hasEmptyRows) return;
  const runAt = clock.latest() + alertLimits.days * DAY;
  const id = `free alert rows ${orgId} ${Math.floor(runAt / (7 * DAY))}`;
  await enqueue(db, freeAlertRowsJob, { orgId, upTo }, { id, orgId, runAt });
}

/** Apart from the write path, which would otherwise have to count a member's alerts on every report. */
export const pruneAlerts: PeriodicTask = {
  name: 'prune alerts',
  everySeconds: 3600,
  async run(services) {
    for (const { id, seq } of await services.db.selectFrom('organisations').select(['id', 'seq']).execute()) {
      await prune(services, id, seq);
      await setImmediate();
    }
  },
};
