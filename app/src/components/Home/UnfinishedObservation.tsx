import type { Observation } from '@incident/core/records/observation';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { homeText } from '../../i18n/home';
import { useText } from '../../i18n/useText';
import { readInput, type Input } from '../../store/recordForms';
import { useRecord } from '../../store/records';
import { Notice } from '../Notice';

/** Offers the observation that a closed app cut short. */
export function UnfinishedObservation() {
  const t = useText(homeText);
  const navigation = useNavigation();
  const [input, setInput] = useState<Input<Partial<Observation>>>();
  useFocusEffect(useCallback(() => void readInput<Partial<Observation>>('observation').then(setInput), []));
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
