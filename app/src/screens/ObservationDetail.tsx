import { MissingRecord } from '../components/shared/MissingRecord';
import { ObservationView } from '../components/Observations/ObservationView';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useRecord } from '../store/records';

export function ObservationDetail({ route }: ScreenProps<{ id: string }>) {
  const t = useText('observations');
  const observation = useRecord('observation', route.params.id);
  return observation ? (
    <ObservationView observation={observation} />
  ) : (
    <MissingRecord title={t('observation')} />
  );
}
