import { setImmediate } from 'node:timers/promises';
import { concerns } from '@incident/core/notifications/audience';
import { alertLimits, type Alert } from '@incident/core/records/alert';
import { incidentIdOf } from '@incident/core/kinds/kinds';
import { actorOf } from '@incident/core/rules/members';
import { latestMadeFirst } from '@incident/core/search/keepSorted';
import type { Write } from '@incident/core/changes/write';
import { DAY } from '@incident/core/time/calendar';
import { chunks } from '../../foundation/db/chunks';
import type { PeriodicTask } from '../../foundation/jobs/job';
import { channelsOf, holdersOf, memberChannel } from '../../foundation/records/channels';
import { recordIn } from '../../foundation/records/checksum';
import type { OrgWrite, Subscriber } from '../../foundation/records/orgWrite';
import { findRecords } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';

function remove(write: OrgWrite, ids: readonly string[]) {
  const edits = ids.map((recordId) => ({ entity: 'alert', recordId, op: 'delete' }) as const);
  return write.apply(systemActor(write.orgId), edits);
}

function hasLost(before: readonly string[], after: readonly string[]): boolean {
  const kept = new Set(after);
  return before.some((one) => !kept.has(one));
}

/** The alerts whose recipients may have lost access by this write. */
async function alertsInDoubt(write: OrgWrite, one: Write): Promise<readonly Alert[]> {
  const onIncident = (id: string) => write.read((records) => records.children('alert', id));
  if (!one.before) return [];
  if (one.entity !== 'member') {
    const incidentId = incidentIdOf(one.entity, one.before);
    const isNarrowed = hasLost(holdersOf(one.entity, one.before), holdersOf(one.entity, one.after));
    return incidentId && isNarrowed ? onIncident(incidentId) : [];
  }
  if (one.after?.active && !hasLost(channelsOf(actorOf(one.before)), channelsOf(actorOf(one.after))))
    return [];

  await write.flush();
  const rows = await write.db
    .selectFrom('records')
    .select('id')
    .where('audience', '=', memberChannel(one.id))
    .where('org_id', '=', write.orgId)
    .where('size', '>', 0)
    .execute();
  return findRecords(
    write.db,
    write.orgId,
    'alert',
    rows.map(({ id }) => id),
  );
}

/** An alert goes in the commit that ends its recipient's access to what it is about. */
export const withdrawAlerts: Subscriber = async (write, applied) => {
  const lost = new Set<string>();
  for (const one of applied.flatMap(({ writes }) => writes)) {
    for (const alert of await alertsInDoubt(write, one)) {
      if (!(await write.read((records) => concerns(alert, records)))) lost.add(alert.id);
    }
  }
  if (lost.size > 0) await remove(write, [...lost]);
};

function surplusOf(alerts: Alert[], now: number): Alert[] {
  const counts = new Map<string, number>();
  return alerts.sort(latestMadeFirst).filter(({ recipientUid, createdAt }) => {
    const place = (counts.get(recipientUid) ?? 0) + 1;
    counts.set(recipientUid, place);
    return place > alertLimits.perMember || Date.parse(createdAt) < now - alertLimits.days * DAY;
  });
}

/** Apart from the write path, which would otherwise have to count a member's alerts on every report. */
export const pruneAlerts: PeriodicTask = {
  name: 'prune alerts',
  everySeconds: 3600,
  async run({ db, writer, clock }) {
    for (const { id: orgId } of await db.selectFrom('organisations').select('id').execute()) {
      const rows = await db
        .selectFrom('records')
        .select(['data', 'checksum'])
        .where('org_id', '=', orgId)
        .where('size', '>', 0)
        .where('entity', '=', 'alert')
        .execute();
      const alerts = rows.flatMap((row) => recordIn<Alert>(row) ?? []);
      // SQLite answers without yielding, and requests must get their turn between organisations.
      await setImmediate();
      for (const ids of chunks(surplusOf(alerts, clock.earliest()).map(({ id }) => id))) {
        await writer.transact(orgId, (write) => remove(write, ids));
      }
    }
  },
};
