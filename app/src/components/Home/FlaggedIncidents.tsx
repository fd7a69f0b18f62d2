import { can } from '@incident/core/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useAllWithFormStatus } from '../../store/formStatus';
import { useMe } from '../../store/records';
import { PillButton } from '../kit/PillButton';
import { FlagSummary } from './FlagSummary';

const MOST_SHOWN = 3;

/** Stays on Home until someone records the notification, or why none is needed. */
export function FlaggedIncidents() {
  const t = useText('formStatus');
  const navigation = useNavigation();
  const seesFlags = can(useMe(), 'seeInjuries');
  const flagged = useAllWithFormStatus(seesFlags ? 'flagged' : undefined);
  if (!seesFlags) return null;
  return (
    <>
      {flagged.slice(0, MOST_SHOWN).map((incident) => (
        <FlagSummary key={incident.id} incident={incident} />
      ))}
      {flagged.length > MOST_SHOWN && (
        <PillButton
          variant="text"
          label={t('moreFlagged', { count: flagged.length - MOST_SHOWN })}
          onPress={() => navigation.navigate('Incidents', { form: 'flagged' })}
        />
      )}
    </>
  );
}
