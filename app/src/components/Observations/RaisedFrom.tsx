import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { PillButton } from '../kit/PillButton';

/** Leads back to the observation, which keeps its author, its actions and a guest's contact details. */
export function RaisedFrom({ incidentId }: { incidentId: string }) {
  const t = useText('observations');
  const navigation = useNavigation();
  const source = useRecords('observation').find(({ raisedIncidentId }) => raisedIncidentId === incidentId);
  return (
    source && (
      <PillButton
        variant="secondary"
        icon="eye-outline"
        label={t('raisedFrom')}
        onPress={() => navigation.navigate('ObservationDetail', { id: source.id })}
      />
    )
  );
}
