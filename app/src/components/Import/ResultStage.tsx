import type { ImportReply } from '@incident/core/imports/protocol';
import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { PillButton } from '../kit/PillButton';
import { Screen } from '../shared/Screen';
import { Counts } from './Counts';
import { ProblemsCard } from './ProblemsCard';
import { useCounted } from './useCounted';

export function ResultStage({ reply, onDone }: { reply: ImportReply; onDone: () => void }) {
  const t = useText('imports');
  const list = useText('incidentList');
  const counted = useCounted();
  const navigation = useNavigation();
  return (
    <Screen title={list('import')} width="narrow" onBack={onDone}>
      <Card title={t('finished', counted(reply.created))}>
        <Counts reply={reply} stored />
        <PillButton label={t('seeCharts')} onPress={() => navigation.navigate('Charts', reply.period)} />
        <PillButton
          variant="secondary"
          label={t('seeIncidents')}
          onPress={() => navigation.navigate('Incidents')}
        />
        <PillButton variant="text" label={t('another')} onPress={onDone} />
      </Card>
      <ProblemsCard reply={reply} />
    </Screen>
  );
}
