import type { Observation } from '@incident/core/records/observation';
import type { RecordInput } from '@incident/core/changes/inputEdits';
import { useNavigation } from '@react-navigation/native';
import { recordInputName } from '../../hooks/useRecordInput';
import { useText } from '../../i18n/useText';
import { useKept } from '../../store/kept';
import { useRecord } from '../../store/records';
import { Notice } from '../kit/Notice';

/** Offers the observation that a closed app cut short. */
export function UnfinishedObservation() {
  const t = useText('home');
  const navigation = useNavigation();
  const [input] = useKept<RecordInput<Partial<Observation>>>(recordInputName('observation'));
  const saved = useRecord('observation', input?.id);
  if (!input || saved) return null;
  return (
    <Notice
      tone="warning"
      icon="create-outline"
      title={t('unfinishedObservation')}
      text={input.entered.title?.trim() || t('finishIt')}
      onPress={() => navigation.navigate('ObservationEditor')}
    />
  );
}
