import { ruleApplies, type Rule } from '@incident/core/integrations/automation';
import { derivedId } from '@incident/core/records/ids';
import { addDays, dayIn } from '@incident/core/time/calendar';
import { notify } from '../notifications/notify';
import type { Notification } from '../notifications/lines';
import type { OrgWrite, Subscriber } from '../../foundation/records/orgWrite';
import { systemActor } from '../../foundation/records/writer';
import { queueCall } from '../webhooks/delivery';
import { happeningsIn, type Happening } from '../webhooks/happenings';
import { listRules } from './rules';

async function carryOut(
  write: OrgWrite,
  { id, effect, authorUid }: Rule,
  happening: Happening,
  toSend: Notification[],
): Promise<void> {
  const { incident, actionId } = happening;
  if (effect.type === 'webhook') return queueCall(write, effect.webhookId, happening);
  if (effect.type === 'notify') {
    const about = { incidentId: incident.id, actionId, cause: happening.id };
    return void toSend.push({ recipientUid: effect.memberUid, kind: 'rule', ...about });
  }

  // A new action can fall overdue, and it reopens a closed incident. One per rule and incident ends both circles.
  const recordId = derivedId('rule', id, incident.id);
  const { existing, owner, organisation } = await write.read((records) => ({
    existing: records.get('action', recordId),
    owner: records.get('member', effect.memberUid),
    organisation: records.get('organisation', write.orgId),
  }));
  if (existing || !owner?.active || !organisation) return;
  const fields = {
    incidentId: incident.id,
    title: effect.title,
    ownerUid: owner.uid,
    priority: effect.priority,
    dueDate: addDays(dayIn(organisation.timeZone, write.now), effect.dueInDays),
  };
  // `apply` and not `save`: a refusal here must not undo the report that set the rule off.
  await write.apply(systemActor(write.orgId, authorUid), [{ entity: 'action', recordId, fields }]);
}

/** Runs in the transaction that stores the event, so a rule fires exactly as often as the event happens. */
export const runRules: Subscriber = async (write, applied) => {
  const happenings = await happeningsIn(write, applied);
  if (happenings.length === 0) return;
  const rules = (await listRules(write.db, write.orgId)).filter(({ active }) => active);
  const toSend: Notification[] = [];
  for (const happening of happenings) {
    for (const rule of rules) {
      if (ruleApplies(rule, happening.event, happening.incident))
        await carryOut(write, rule, happening, toSend);
    }
  }
  await notify(write, toSend);
};
