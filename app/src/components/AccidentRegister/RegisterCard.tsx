import { describePerson } from '@incident/core/forms/describe';
import { registerGrounds } from '@incident/core/forms/legal/flags';
import { isStillAbsent, type RegisterEntry } from '@incident/core/forms/legal/register';
import { capitalise } from '@incident/core/text/capitalise';
import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { colors } from '../../theme';
import { AccentCard } from '../kit/AccentCard';
import { Badge } from '../kit/Badge';
import { incidentName } from '../shared/incidentName';

const NATURE = ['injuryType', 'bodyParts', 'mechanism'];

export function RegisterCard({ entry: { day, person } }: { entry: RegisterEntry }) {
  const t = useText('accidentRegister');
  const { language, date, phrase } = useFormat();
  const navigation = useNavigation();
  const { incident } = person.incident.file;
  const nature = describePerson(person, { language }).filter(({ key }) => NATURE.includes(key));
  const count = person.workDaysLost;

  return (
    <AccentCard
      testID="register-entry"
      accent={colors.danger}
      title={incidentName(incident.number, incident.title)}
      excerpt={nature.map(({ value }) => value).join(' · ')}
      meta={[date(day), person.text('personName'), count ? t('workDays', { count }) : undefined]}
      onPress={() => navigation.navigate('IncidentDetail', { id: incident.id, tab: 'standard' })}
    >
      {registerGrounds(person).map(({ code, level, label }) => (
        <Badge
          key={code}
          tone={level === 'check' ? 'warning' : 'neutral'}
          label={capitalise(phrase(label))}
        />
      ))}
      {isStillAbsent(person) && <Badge tone="warning" label={t('stillAbsent')} />}
    </AccentCard>
  );
}
