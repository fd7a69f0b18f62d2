import type { AlertKind } from '@incident/core/records/alert';
import { canSee } from '@incident/core/rules/policy';
import { derivedId } from '@incident/core/sync/ids';
import type { OrgWrite } from '../records/orgWrite';
import { systemActor } from '../records/writer';

export interface Notification {
  recipientUid: string;
  kind: AlertKind;
  incidentId: string;
  actionId?: string;
  /** Names what happened. One cause tells a member once. */
  cause: string;
}

/** Puts an alert under a member's bell, unless they left, muted this kind, or may not see what it is about. */
export async function notify(write: OrgWrite, { cause, ...fields }: Notification): Promise<void> {
  const { recipientUid, kind, incidentId, actionId } = fields;
  const recordId = derivedId('alert', cause, kind, recipientUid);
  const isDue = await write.read((records) => {
    const member = records.get('member', recipientUid);
    const incident = records.get('incident', incidentId);
    if (!member?.active || !member.role || member.muted?.includes(kind) || !incident) return false;
    if (records.get('alert', recordId)) return false;
    const viewer = { uid: member.uid, role: member.role };
    const action = actionId && records.get('action', actionId);
    return action
      ? canSee(viewer, 'action', action, incident)
      : canSee(viewer, 'incident', incident, undefined);
  });
  if (!isDue) return;
  const edit = { entity: 'alert', recordId, fields: { ...fields, actionId: actionId ?? null } } as const;
  await write.apply(systemActor(write.orgId), [edit]);
}
