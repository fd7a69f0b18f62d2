import { can } from '@incident/core/rules/permissions';
import { canEditAction } from '@incident/core/rules/status';
import { useState } from 'react';
import { EditAction } from '../components/Actions/EditAction';
import { ActionSummary } from '../components/Actions/ActionSummary';
import { MissingRecord } from '../components/shared/MissingRecord';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useMe, useRecord } from '../store/records';

export function ActionEditor({ route }: ScreenProps<{ id?: string; incidentId?: string } | undefined>) {
  const { id, incidentId } = route.params ?? {};
  const t = useText('actions');
  const me = useMe();
  const action = useRecord('action', id);
  const incident = useRecord('incident', id ? action?.incidentId : incidentId);
  // An editor that is open stays, with its input, when a colleague closes the incident.
  const [editedId, setEditedId] = useState<string>();
  if (incident && incident.status !== 'closed' && editedId !== id) setEditedId(id);
  const mayEdit = action ? canEditAction(me, action, incident) : can(me, 'addAction', incident);
  if (incident && mayEdit && (!id || editedId === id)) {
    return <EditAction key={id ?? incidentId} incident={incident} action={action} />;
  }
  return action ? <ActionSummary action={action} /> : <MissingRecord title={t('action')} />;
}
