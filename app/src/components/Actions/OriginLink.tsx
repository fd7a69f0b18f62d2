import type { Action } from '@incident/core/records/action';
import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useOrigin } from '../../store/followUp';
import { ListRow } from '../kit/ListRow';
import { incidentName } from '../shared/incidentName';

type Props = { action: Pick<Action, 'incidentId' | 'observationId' | 'incidentNumber' | 'incidentTitle'> };

/** Names the action's incident or observation, and opens it for those who may see it. */
export function OriginLink({ action }: Props) {
  const t = useText('incidentDetail');
  const kinds = useText('kinds');
  const navigation = useNavigation();
  const origin = useOrigin(action);
  const number = origin && 'number' in origin ? origin.number : action.incidentNumber;
  const screen = action.observationId ? 'ObservationDetail' : 'IncidentDetail';
  return (
    <ListRow
      icon={action.observationId ? 'eye-outline' : 'document-text-outline'}
      title={incidentName(number, action.incidentTitle)}
      subtitle={action.observationId ? kinds('observation') : t('incident')}
      onPress={origin && (() => navigation.navigate(screen, { id: origin.id }))}
    />
  );
}
