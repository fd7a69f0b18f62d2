import { ruleApplies, type Rule } from '@incident/core/integrations/automation';
import { derivedId } from '@incident/core/records/ids';
import type { Incident } from '@incident/core/records/incident';
import { addDays, dayIn } from '@incident/core/time/calendar';
import { notify } from '../notifications/notify';
import type { Notification } from '../notifications/lines';
import type { OrgWrite, Subscriber } from '../../foundation/records/orgWrite';
import { systemActor } from '../../foundation/records/writer';
import { queueCall } from '../webhooks/delivery';
import { firedEventsIn, type FiredEvent } from '../webhooks/firedEvents';
import { listRules } from './rules';

function passOn(write: OrgWrite, { effect }: Rule, fired: FiredEvent, toSend: Notification[]) {
  const { id: cause, incident, actionId } = fired;
  if (effect.type === 'webhook') queueCall(write, effect.webhookId, fired);
  if (effect.type === 'notify')
    toSend.push({ recipientUid: effect.memberUid, kind: 'rule', incidentId: incident.id, actionId, cause });
}

/** Whether it added one. */
async function addAction(
  write: OrgWrite,
  { id, effect, authorUid }: Rule,
  incident: Incident,
): Promise<boolean> {
  if (effect.type !== 'action') return false;
  // A new action can fall overdue, and it reopens a closed incident. One per rule and incident ends both circles.
  const recordId = derivedId('rule', id, incident.id);
  const { existing, owner, organisation } = await write.read((records) => ({
    existing: records.get('action', recordId),
    owner: records.get('member', effect.memberUid),
    organisation: records.get('organisation', write.orgId),
  }));
  if (existing || !owner?.active || !organisation) return false;
  const fields = {
    incidentId: incident.id,
    title: effect.title,
    ownerUid: owner.uid,
    priority: effect.priority,
    dueDate: addDays(dayIn(organisation.timeZone, write.now), effect.dueInDays),
  };
  // `apply` and not `save`: a refusal here must not undo the report that set the rule off.
  const [result] = await write.apply(systemActor(write.orgId, authorUid), [
    { entity: 'action', recordId, fields },
  ]);
  return result?.status === 'applied';
}

/** Runs in the transaction that stores the event, so a rule fires exactly as often as the event happens. */
export const runRules: Subscriber = async (write, applied) => {
  const firedEvents = await firedEventsIn(write, applied);
  if (firedEvents.length === 0) return;
  const rules = (await listRules(write.db, write.orgId)).filter(({ active }) => active);
  const toSend: Notification[] = [];
  for (const fired of firedEvents) {
    const { event, incident } = fired;
    const applying = rules.filter((rule) => ruleApplies(rule, event, incident));
    let added = false;
    for (const rule of applying) added = (await addAction(write, rule, incident)) || added;
    // The new action keeps the incident open, so nobody may hear that it was closed.
    if (added && event === 'incident.closed') write.withdrawClosing(incident.id);
    else for (const rule of applying) passOn(write, rule, fired, toSend);
  }
  await notify(write, toSend);
};
