import type { Action } from '@incident/core/records/action';
import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { incidentName } from '../shared/incidentName';
import { ListRow } from '../kit/ListRow';

/** Names the action's incident, and opens it for those who may see it. */
export function IncidentLink({
  action,
}: {
  action: Pick<Action, 'incidentId' | 'incidentNumber' | 'incidentTitle'>;
}) {
  const t = useText('incidentDetail');
  const navigation = useNavigation();
  const incident = useRecord('incident', action.incidentId);
  return (
    <ListRow
      icon="document-text-outline"
      title={incidentName(incident?.number ?? action.incidentNumber, action.incidentTitle)}
      subtitle={t('incident')}
      onPress={incident && (() => navigation.navigate('IncidentDetail', { id: incident.id }))}
    />
  );
}
