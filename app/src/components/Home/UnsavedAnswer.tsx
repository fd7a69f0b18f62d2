import type { Incident } from '@incident/core/records/incident';
import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { Notice } from '../kit/Notice';
import { partsOf } from '../StandardForm/parts';
import { useTypedAnswers } from '../StandardForm/useTypedAnswers';

export function UnsavedAnswer({ incident }: { incident: Incident }) {
  const t = useText('typing');
  const navigation = useNavigation();
  const typed = useTypedAnswers(partsOf(useCaseAnswers(incident)));
  if (!typed.length) return null;
  return (
    <Notice
      tone="warning"
      icon="create-outline"
      title={t('unsavedAnswer')}
      text={incident.title}
      onPress={() => navigation.navigate('IncidentDetail', { id: incident.id, tab: 'standard' })}
    />
  );
}
