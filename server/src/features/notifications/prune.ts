import { setImmediate } from 'node:timers/promises';
import { alertLimits, isExpired, recipientsOf, type Alert } from '@incident/core/records/alert';
import { latestMadeFirst } from '@incident/core/search/keepSorted';
import { DAY } from '@incident/core/time/calendar';
import { sql } from 'kysely';
import { chunks } from '../../foundation/db/chunks';
import type { Db } from '../../foundation/db/tables';
import type { JobKind, PeriodicTask } from '../../foundation/jobs/job';
import { enqueue } from '../../foundation/jobs/queue';
import { channelOf } from '../../foundation/records/channels';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { scanRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { removeAlerts } from './upkeep';

/** Few enough that nobody notices the wait. */
const AT_ONCE = 250;

/** The `|| ''` keeps planners from scanning all alerts for these few. */
const deleteRows = (db: Db, orgId: string, ids: readonly string[]) =>
  db
    .deleteFrom('records')
    .where('org_id', '=', orgId)
    .where('id', 'in', ids)
    .where(sql`entity || ''`, '=', 'alert')
    .execute();

function surplusOf(alerts: Alert[], now: number): Alert[] {
  const counts = new Map<string, number>();
  return alerts.sort(latestMadeFirst).filter((alert) => {
    const places = recipientsOf(alert).map((uid) => counts.set(uid, (counts.get(uid) ?? 0) + 1).get(uid)!);
    return places.every((place) => place > alertLimits.perMember) || isExpired(alert, now);
  });
}

/** Of alerts in one channel, only the first leaves a row, which tells devices to drop them all. */
async function removeTogether(write: OrgWrite, [first, ...others]: string[]) {
  const { db, orgId } = write;
  const isThere = await write.read((records) => records.get('alert', first!));
  // Its member has just cleared it. The next round takes the others.
  if (!isThere) return;
  await removeAlerts(write, [first!]);
  if (others.length === 0) return;
  await write.flush();
  await deleteRows(db, orgId, others);
  await db
    .updateTable('records')
    .set({ took_along: others.join() })
    .where('org_id', '=', orgId)
    .where('id', '=', first!)
    .where('entity', '=', 'alert')
    .execute();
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
      await deleteRows(
        db,
        orgId,
        rows.map(({ id }) => id),
      );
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
  const byChannel = new Map<string, string[]>();
  for (const alert of surplusOf([...alerts.values()], clock.earliest())) {
    const channel = channelOf('alert', alert);
    if (!byChannel.get(channel)?.push(alert.id)) byChannel.set(channel, [alert.id]);
  }
  for (const ids of [...byChannel.values()].flatMap((all) => [...chunks(all, AT_ONCE)])) {
    await writer.transact(orgId, (write) => removeTogether(write, ids));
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
