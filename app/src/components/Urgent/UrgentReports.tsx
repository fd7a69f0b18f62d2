import type { Incident } from '@incident/core/records/incident';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { useAwaitingAnswer } from '../../store/urgent';
import { ListRow } from '../kit/ListRow';
import { PillButton } from '../kit/PillButton';
import { Stack } from '../kit/Stack';
import { incidentName } from '../shared/incidentName';
import { UrgentCard } from './UrgentCard';

const PAGE = 3;

function Report({ incident }: { incident: Incident }) {
  const navigation = useNavigation();
  const site = useRecord('site', incident.siteId);
  const open = () => navigation.navigate('IncidentDetail', { id: incident.id });
  return (
    <UrgentCard incident={incident} onAnswered={open}>
      <ListRow
        title={incidentName(incident.number, incident.title)}
        subtitle={site?.name ?? incident.address}
        onPress={open}
      />
    </UrgentCard>
  );
}

/** On Home and under the bell, until someone is on them. */
export function UrgentReports() {
  const t = useText('urgent');
  const waiting = useAwaitingAnswer();
  const [shown, setShown] = useState(PAGE);
  if (waiting.length === 0) return null;
  return (
    <Stack>
      {waiting.slice(0, shown).map((incident) => (
        <Report key={incident.id} incident={incident} />
      ))}
      {waiting.length > shown && (
        <PillButton
          variant="dangerText"
          label={t('more', { count: waiting.length - shown })}
          onPress={() => setShown(waiting.length)}
        />
      )}
    </Stack>
  );
}
