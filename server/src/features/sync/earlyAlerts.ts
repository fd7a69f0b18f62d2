import type { Alert, AlertKind } from '@incident/core/records/alert';
import type { FeedRow } from './feed';

/** The bell of 0.1.0's app fails as a whole on any other kind. */
const earlyKinds: AlertKind[] = ['reported', 'assigned', 'overdue', 'reply', 'closed', 'shared', 'rule'];

/** That app words `rule` as "Needs your attention". Once it is updated, it pulls the true kinds. */
export function withEarlyKind(row: FeedRow): FeedRow {
  if (row.entity !== 'alert' || !row.json || row.isDamaged) return row;
  const alert: Alert = JSON.parse(row.json.toString());
  if (earlyKinds.includes(alert.kind)) return row;
  return { ...row, json: Buffer.from(JSON.stringify({ ...alert, kind: 'rule' })) };
}
