import { can } from '@incident/core/rules/permissions';
import { latestMadeFirst } from '@incident/core/search/keepSorted';
import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useChildren, useMe } from '../../store/records';
import { EmptyState } from '../kit/EmptyState';
import { AddButton } from '../shared/AddButton';
import { TabPage } from '../shared/TabPage';
import type { TabProps } from '../shared/tabProps';
import { AnalysisCard } from './AnalysisCard';

export default function AnalysisTab({ incident }: TabProps) {
  const t = useText('analysis');
  const navigation = useNavigation();
  const analyses = [...useChildren('analysis', incident.id)].sort(latestMadeFirst);
  const mayEdit = can(useMe(), 'investigate') && incident.status !== 'closed';
  const edit = (id?: string) => navigation.navigate('AnalysisEditor', { incidentId: incident.id, id });
  return (
    <TabPage
      footer={<AddButton verb="investigate" incident={incident} label={t('add')} onPress={() => edit()} />}
    >
      {!analyses.length && <EmptyState icon="git-network-outline" title={t('none')} text={t('noneHint')} />}
      {analyses.map((analysis) => (
        <AnalysisCard
          key={analysis.id}
          analysis={analysis}
          onEdit={mayEdit ? () => edit(analysis.id) : undefined}
        />
      ))}
    </TabPage>
  );
}
