import { can } from '@incident/core/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useAllWithFormStatus } from '../../store/formStatus';
import { useMe, useRecords } from '../../store/records';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';

export function FormFollowUp() {
  const t = useText('formStatus');
  const navigation = useNavigation();
  const investigates = can(useMe(), 'investigate');
  const incidents = useRecords('incident');
  const due = useAllWithFormStatus(investigates ? 'reviewDue' : undefined).length;
  if (!investigates || !incidents.length) return null;
  return (
    <Card gap="none">
      {due > 0 && (
        <ListRow
          icon="alarm-outline"
          title={t('reviewDue')}
          trailing={<Badge tone="warning" label={String(due)} />}
          onPress={() => navigation.navigate('Incidents', { form: 'reviewDue' })}
        />
      )}
      <ListRow
        icon="book-outline"
        title={t('register')}
        onPress={() => navigation.navigate('AccidentRegister')}
      />
    </Card>
  );
}
