import { can } from '@incident/core/rules/permissions';
import { canEditAction } from '@incident/core/rules/status';
import { useState } from 'react';
import { EditAction } from '../components/Actions/EditAction';
import { ActionSummary } from '../components/Actions/ActionSummary';
import { MissingRecord } from '../components/shared/MissingRecord';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useOrigin } from '../store/followUp';
import { useMe, useRecord } from '../store/records';

type Params = { id?: string; incidentId?: string; observationId?: string; causeId?: string };

export function ActionEditor({ route }: ScreenProps<Params | undefined>) {
  const { id, causeId, ...parent } = route.params ?? {};
  const t = useText('actions');
  const me = useMe();
  const action = useRecord('action', id);
  const origin = useOrigin(id ? (action ?? {}) : parent);
  const isClosed = origin && 'status' in origin && origin.status === 'closed';
  // An editor that is open stays, with its input, when a colleague closes the incident.
  const [editedId, setEditedId] = useState<string>();
  if (origin && !isClosed && editedId !== id) setEditedId(id);
  const mayEdit = action ? canEditAction(me, action, origin) : can(me, 'addAction', origin);
  if (origin && mayEdit && (!id || editedId === id)) {
    return <EditAction key={id ?? origin.id} {...{ origin, action, causeId }} />;
  }
  return action ? <ActionSummary action={action} /> : <MissingRecord title={t('action')} />;
}
