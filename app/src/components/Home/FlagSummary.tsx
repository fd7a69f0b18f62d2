import { describeFlag, openFlags } from '@incident/core/forms/legal/flags';
import type { Incident } from '@incident/core/records/incident';
import { useNavigation } from '@react-navigation/native';
import { useLanguage } from '../../i18n/language';
import { useCaseAnswers } from '../../store/forms';
import { Notice } from '../kit/Notice';
import { incidentName } from '../shared/incidentName';

export function FlagSummary({ incident }: { incident: Incident }) {
  const language = useLanguage();
  const navigation = useNavigation();
  const flags = openFlags(useCaseAnswers(incident));
  return (
    <Notice
      testID="home-flag"
      tone={flags.some(({ duty }) => duty.reportable) ? 'danger' : 'warning'}
      title={incidentName(incident.number, incident.title)}
      text={flags.map((flag) => describeFlag(flag, language)).join('\n')}
      onPress={() => navigation.navigate('IncidentDetail', { id: incident.id, tab: 'standard' })}
    />
  );
}
