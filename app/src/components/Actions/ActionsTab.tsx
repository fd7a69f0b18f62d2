import { isOpenAction } from '@incident/core/rules/status';
import { mostUrgentFirst } from '@incident/core/search/actionFilter';
import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useChildren } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { AddButton } from '../shared/AddButton';
import { TabPage } from '../shared/TabPage';
import type { TabProps } from '../shared/tabProps';
import { ProgressBar } from '../kit/ProgressBar';
import { ActionCard } from './ActionCard';

export default function ActionsTab({ incident }: TabProps) {
  const t = useText('actions');
  const navigation = useNavigation();
  const actions = [...useChildren('action', incident.id)].sort(mostUrgentFirst);
  const done = actions.filter((action) => !isOpenAction(action)).length;
  const progress = t('progress', { done, total: actions.length });
  return (
    <TabPage
      footer={
        <AddButton
          verb="addAction"
          incident={incident}
          label={t('add')}
          onPress={() => navigation.navigate('ActionEditor', { incidentId: incident.id })}
        />
      }
    >
      {actions.length ? (
        <Card gap="sm">
          <AppText variant="strong">{progress}</AppText>
          <ProgressBar value={done / actions.length} label={progress} />
        </Card>
      ) : (
        <EmptyState icon="checkbox-outline" title={t('none')} text={t('noneHint')} />
      )}
      {actions.map((action) => (
        <ActionCard key={action.id} action={action} withinIncident />
      ))}
    </TabPage>
  );
}
