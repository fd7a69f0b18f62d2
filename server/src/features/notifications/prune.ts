import { alertLimits, isExpired, recipientsOf, type Alert } from '@incident/core/records/alert';
import { latestMadeFirst } from '@incident/core/search/keepSorted';
import { DAY } from '@incident/core/time/calendar';
import { sql } from 'kysely';
import { chunks } from '../../foundation/db/chunks';
import type { Db } from '../../foundation/db/tables';
import type { JobKind, PeriodicTask } from '../../foundation/jobs/job';
import { enqueue } from '../../foundation/jobs/queue';
import { channelOf, type Channel } from '../../foundation/records/channels';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { scanRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { giveWay } from '../../foundation/giveWay';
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

/** By channel, the ids of the alerts that none of their members keeps. Other requests are served meanwhile. */
async function findSurplus(db: Db, orgId: string, now: number) {
  const channels = new Map<string, Channel>();
  const bells = new Map<string, Map<string, Alert>>();
  let hasEmptyRows = false;
  for await (const { records, deletedIds } of scanRecords(db, orgId, 'alert', 0, AT_ONCE)) {
    hasEmptyRows ||= deletedIds.length > 0;
    for (const alert of records) {
      channels.set(alert.id, channelOf('alert', alert));
      for (const uid of recipientsOf(alert))
        bells.set(uid, (bells.get(uid) ?? new Map()).set(alert.id, alert));
    }
  }
  for (const bell of bells.values()) {
    const newest = [...bell.values()].sort(latestMadeFirst).slice(0, alertLimits.perMember);
    for (const alert of newest) if (!isExpired(alert, now)) channels.delete(alert.id);
    await giveWay();
  }
  const surplus = new Map<Channel, string[]>();
  for (const [id, channel] of channels) if (!surplus.get(channel)?.push(id)) surplus.set(channel, [id]);
  return { surplus: [...surplus.values()], hasEmptyRows };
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
  isLongTerm: true,
  async run({ db }, { orgId, upTo }) {
    const emptied = db
      .selectFrom('records')
      .select('id')
      .where('entity', '=', 'alert')
      .where('org_id', '=', orgId)
      .where('seq', '<=', upTo)
      .where('size', '=', 0)
      .limit(AT_ONCE);
    for (let rows; (rows = await emptied.execute()).length > 0; await giveWay()) {
      await deleteRows(
        db,
        orgId,
        rows.map(({ id }) => id),
      );
    }
  },
};

async function prune({ db, writer, clock }: Services, orgId: string) {
  const { surplus, hasEmptyRows } = await findSurplus(db, orgId, clock.earliest());
  for (const ids of surplus.flatMap((all) => [...chunks(all, AT_ONCE)])) {
    await writer.transact(orgId, (write) => removeTogether(write, ids));
    // SQLite answers without yielding, and requests must get their turn.
    await giveWay();
  }
  if (!hasEmptyRows && surplus.length === 0) return;
  const { seq: upTo } = await db
    .selectFrom('organisations')
    .select('seq')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const runAt = clock.latest() + alertLimits.days * DAY;
  const id = `free alert rows ${orgId} ${Math.floor(runAt / (7 * DAY))}`;
  await enqueue(db, freeAlertRowsJob, { orgId, upTo }, { id, orgId, runAt });
}

/** Apart from the write path, which would otherwise have to count a member's alerts on every report. */
export const pruneAlerts: PeriodicTask = {
  name: 'prune alerts',
  everySeconds: 3600,
  async run(services) {
    for (const { id } of await services.db.selectFrom('organisations').select('id').execute()) {
      await prune(services, id);
      await giveWay();
    }
  },
};
