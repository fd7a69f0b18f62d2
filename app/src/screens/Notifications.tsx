import { headlineOf } from '@incident/core/notifications/text';
import type { Alert } from '@incident/core/records/alert';
import { latestMadeFirst } from '@incident/core/search/keepSorted';
import { fold } from '@incident/core/text/fold';
import { useMemo, useState } from 'react';
import { AppText } from '../components/kit/AppText';
import { CardList } from '../components/shared/CardList';
import { confirm } from '../components/kit/confirm';
import { EmptyState } from '../components/kit/EmptyState';
import { Notice } from '../components/kit/Notice';
import { AlertCard } from '../components/Notifications/AlertCard';
import { subjectOf } from '../components/Notifications/subject';
import { PillButton } from '../components/kit/PillButton';
import { RoundButton } from '../components/kit/RoundButton';
import { Row } from '../components/kit/Row';
import { Screen } from '../components/shared/Screen';
import { SearchField } from '../components/kit/SearchField';
import { UrgentReports } from '../components/Urgent/UrgentReports';
import { useAttempt } from '../hooks/useAttempt';
import { useLanguage } from '../i18n/language';
import { useText } from '../i18n/useText';
import { markRead } from '../store/alerts';
import { drawnOnce } from '../store/inFront';
import { currentRecords, save } from '../store/records';
import { useBell } from '../store/urgent';

const renderCard = (alert: Alert) => <AlertCard alert={alert} />;
const remove = ({ id }: Alert) => save({ entity: 'alert', recordId: id, op: 'delete' });

export function Notifications() {
  const t = useText('notifications');
  const common = useText('common');
  const menu = useText('navigation');
  const language = useLanguage();
  const { waiting, alerts } = useBell();
  const [query, setQuery] = useState('');
  const { run, error } = useAttempt();
  const unread = alerts.filter(({ read }) => !read);

  const found = useMemo(() => {
    const wordsOf = (alert: Alert) =>
      `${headlineOf(alert, language)} ${subjectOf(alert, currentRecords()) ?? ''}`;
    const wanted = fold(query.trim());
    return alerts.filter((alert) => !wanted || fold(wordsOf(alert)).includes(wanted)).sort(latestMadeFirst);
  }, [alerts, query, language]);

  const saveEach = (some: Alert[], change: typeof markRead) =>
    run(() => drawnOnce(() => Promise.all(some.map(change))));

  async function clearAll() {
    const question = { title: t('clearQuestion'), text: t('clearEffect'), confirmLabel: t('clearAll') };
    if (await confirm({ ...question, danger: true })) await saveEach(alerts, remove);
  }

  const tools = (
    <>
      <SearchField label={common('search')} value={query} onChangeText={setQuery} />
      <Row wrap justify="space-between">
        <AppText variant="label" role="status">
          {unread.length ? t('unreadCount', { count: unread.length }) : t('allRead')}
        </AppText>
        <PillButton
          variant="text"
          label={t('markAllRead')}
          disabled={!unread.length}
          onPress={() => saveEach(unread, markRead)}
        />
      </Row>
      {error && <Notice tone="danger" text={error} />}
    </>
  );

  const hasAny = alerts.length > 0;
  const none = waiting.length ? (
    <></>
  ) : (
    <EmptyState icon="notifications-outline" title={t('none')} text={t('noneHint')} />
  );
  return (
    <Screen
      title={menu('Notifications')}
      width="narrow"
      scroll={false}
      pinned={hasAny && tools}
      actions={hasAny && <RoundButton icon="trash-outline" label={t('clearAll')} onPress={clearAll} />}
    >
      <CardList
        records={found}
        renderCard={renderCard}
        query={query}
        header={waiting.length ? <UrgentReports /> : undefined}
        empty={hasAny ? <AppText align="center">{common('nothingFound')}</AppText> : none}
      />
    </Screen>
  );
}
