import { concerns } from '@incident/core/notifications/audience';
import { recipientsOf, type Alert } from '@incident/core/records/alert';
import { parentKeyOf } from '@incident/core/kinds/kinds';
import { actorOf } from '@incident/core/rules/members';
import type { Write } from '@incident/core/changes/write';
import { channelsOf, holdersOf, memberChannel } from '../../foundation/records/channels';
import type { OrgWrite, Subscriber } from '../../foundation/records/orgWrite';
import { findRecords } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';

export function removeAlerts(write: OrgWrite, ids: readonly string[]) {
  const edits = ids.map((recordId) => ({ entity: 'alert', recordId, op: 'delete' }) as const);
  return write.apply(systemActor(write.orgId), edits);
}

function hasLost(before: readonly string[], after: readonly string[]): boolean {
  const kept = new Set(after);
  return before.some((one) => !kept.has(one));
}

/** The alerts whose recipients may have lost access by this write. */
async function alertsInDoubt(write: OrgWrite, one: Write): Promise<readonly Alert[]> {
  if (!one.before) return [];
  if (one.entity !== 'member') {
    const originId = parentKeyOf(one.entity, one.before)?.[1] ?? one.id;
    const isNarrowed = hasLost(holdersOf(one.entity, one.before), holdersOf(one.entity, one.after));
    const isVoided = one.entity === 'incident' && one.fields.includes('voidReason');
    return isNarrowed || isVoided ? write.read((records) => records.children('alert', originId)) : [];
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

/** An alert goes in the commit that ends its recipient's access to what it is about, or voids its action. */
export const withdrawAlerts: Subscriber = async (write, applied) => {
  const lost = new Set<string>();
  for (const one of applied.flatMap(({ writes }) => writes)) {
    for (const alert of await alertsInDoubt(write, one)) {
      const concernsAnyone = await write.read((records) =>
        recipientsOf(alert).some((recipientUid) => concerns({ ...alert, recipientUid }, records)),
      );
      if (!concernsAnyone) lost.add(alert.id);
    }
  }
  if (lost.size > 0) await removeAlerts(write, [...lost]);
};
