import { MissingRecord } from '../components/shared/MissingRecord';
import { EditObservation } from '../components/Observations/EditObservation';
import { recordedTypes } from '../components/Observations/types';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useRecord } from '../store/records';

export function ObservationEditor({ route }: ScreenProps<{ id?: string; type?: string } | undefined>) {
  const { id, type } = route.params ?? {};
  const t = useText('observations');
  const observation = useRecord('observation', id);
  if (id && !observation) return <MissingRecord title={t('observation')} />;
  const asked = recordedTypes.find((recorded) => recorded === type);
  return (
    <EditObservation
      key={id}
      observation={observation}
      type={observation?.type ?? asked ?? 'unsafe_situation'}
    />
  );
}
