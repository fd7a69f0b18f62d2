import type { HistoryReply } from '@incident/core/sync/history';
import { useMemo } from 'react';
import { useFetched } from '../api/useFetched';
import { CardList } from '../components/shared/CardList';
import { EmptyState } from '../components/kit/EmptyState';
import { HistoryCard } from '../components/History/HistoryCard';
import { historyLines, type HistoryLine } from '../components/History/lines';
import { Loading } from '../components/kit/Loading';
import { Screen } from '../components/shared/Screen';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useFormLibrary } from '../store/forms';
import { useRecord } from '../store/records';

const renderCard = (line: HistoryLine) => <HistoryCard line={line} />;

export function IncidentHistory({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const t = useText('history');
  const detail = useText('incidentDetail');
  const common = useText('common');
  const number = useRecord('incident', id)?.number;
  const { data, error, reload } = useFetched<HistoryReply>(`/incidents/${encodeURIComponent(id)}/history`);
  const library = useFormLibrary();
  const lines = useMemo(() => historyLines(data?.entries ?? [], library), [data, library]);
  return (
    <Screen
      title={number ? `${detail('history')} #${number}` : detail('history')}
      width="narrow"
      scroll={false}
    >
      {error ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('needsConnection')}
          text={error}
          action={{ label: common('retry'), onPress: reload }}
        />
      ) : (
        <CardList records={lines} renderCard={renderCard} query={id} empty={<Loading />} />
      )}
    </Screen>
  );
}
