import { isPressing, type Alert } from '@incident/core/records/alert';
import { awaitsAnswerFrom } from '@incident/core/rules/urgency';
import { pushService } from '../device/push';
import { readPreference, writePreference } from './preferences';
import { currentMe, currentRecords } from './records';

/** The alerts of an injury that nobody has answered yet. */
export function pressingAlerts(): Alert[] {
  const [me, records] = [currentMe(), currentRecords()];
  function isWaiting({ incidentId }: Alert) {
    const about = incidentId ? [records.get('incident', incidentId)] : records.list('incident');
    return about.some((incident) => incident && awaitsAnswerFrom(me, incident));
  }
  return records.list('alert').filter((alert) => isPressing(alert) && !alert.read && isWaiting(alert));
}

/** Warns of each alert once, and withdraws the others. What was raised is stored: a background sync starts afresh. */
export async function matchWarnings(alerts: readonly Alert[]): Promise<void> {
  const stored = (await readPreference('warningsRaised')) ?? '';
  const raised = stored.split(' ').filter(Boolean);
  const ids = alerts.map(({ id }) => id);
  for (const alert of alerts) if (!raised.includes(alert.id)) await pushService.raise(alert.id, alert);
  for (const id of raised) if (!ids.includes(id)) await pushService.withdraw(id);
  if (ids.join(' ') !== stored) await writePreference('warningsRaised', ids.join(' '));
}
