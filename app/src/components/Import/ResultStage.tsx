import type { ImportReply } from '@incident/core/imports/protocol';
import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useDates';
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
  const today = useToday();
  const period = reply.period && { from: reply.period.from, to: today };
  const title =
    reply.created === 0 && reply.updated > 0
      ? t('finishedUpdate', counted(reply.updated))
      : t('finished', counted(reply.created));
  return (
    <Screen title={list('import')} width="narrow" onBack={onDone}>
      <Card title={title}>
        <Counts reply={reply} stored />
        <PillButton label={t('seeCharts')} onPress={() => navigation.navigate('Charts', period)} />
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
