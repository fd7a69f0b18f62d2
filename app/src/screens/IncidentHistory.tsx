import { useMemo } from 'react';
import { CardList } from '../components/shared/CardList';
import { EmptyState } from '../components/kit/EmptyState';
import { HistoryCard } from '../components/History/HistoryCard';
import { historyLines, type HistoryLine } from '../components/History/lines';
import { useHistory } from '../components/History/useHistory';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { Stack } from '../components/kit/Stack';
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
  const { entries, hasMore, error, busy, loadMore } = useHistory(id);
  const library = useFormLibrary();
  const lines = useMemo(() => historyLines(entries, library), [entries, library]);
  const footer = hasMore ? (
    <Stack gap="sm">
      {error && <Notice tone="warning" text={error} />}
      <PillButton variant="secondary" label={t('later')} busy={busy} onPress={loadMore} />
    </Stack>
  ) : undefined;
  return (
    <Screen
      title={number ? `${detail('history')} #${number}` : detail('history')}
      width="narrow"
      scroll={false}
    >
      {error && !hasMore ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('needsConnection')}
          text={error}
          action={{ label: common('retry'), onPress: loadMore }}
        />
      ) : (
        <CardList records={lines} renderCard={renderCard} query={id} empty={<Loading />} footer={footer} />
      )}
    </Screen>
  );
}
