import { can } from '@incident/core/rules/permissions';
import { latestMadeFirst } from '@incident/core/search/keepSorted';
import { useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useText } from '../../i18n/useText';
import { useReadingThread } from '../../store/alerts';
import { useChildren, useMe } from '../../store/records';
import { EmptyState } from '../kit/EmptyState';
import { TabPage } from '../shared/TabPage';
import type { TabProps } from '../shared/tabProps';
import { PillButton } from '../kit/PillButton';
import { Stack } from '../kit/Stack';
import { useGuestReport } from '../Posters/useGuestReport';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { ThreadNote } from './ThreadNote';

const PAGE = 50;

export default function MessagesTab({ incident }: TabProps) {
  const t = useText('messages');
  const messages = useChildren('message', incident.id);
  useReadingThread(incident.id);
  const guestReport = useGuestReport(incident);
  const mayAsk = can(useMe(), 'share', incident);
  const [drawn, setDrawn] = useState(PAGE);
  const thread = useMemo(
    () => [...messages].sort(latestMadeFirst).slice(0, drawn).reverse(),
    [messages, drawn],
  );
  const scroller = useRef<ScrollView>(null);
  const scrolledFor = useRef(0);

  function followNewest() {
    if (scrolledFor.current === messages.length) return;
    scroller.current?.scrollToEnd({ animated: scrolledFor.current > 0 });
    scrolledFor.current = messages.length;
  }

  return (
    <TabPage
      scrollRef={scroller}
      onContentSizeChange={followNewest}
      footer={<Composer incidentId={incident.id} guestReportId={mayAsk ? guestReport?.id : undefined} />}
    >
      {!messages.length && <EmptyState icon="chatbubbles-outline" title={t('empty')} text={t('emptyHint')} />}
      {messages.length > drawn && (
        <PillButton variant="text" label={t('earlier')} onPress={() => setDrawn(drawn + PAGE)} />
      )}
      <Stack aria-live="polite">
        {thread.map((message) =>
          message.note ? (
            <ThreadNote key={message.id} note={message.note} at={message.createdAt} by={message.authorUid} />
          ) : (
            <Bubble key={message.id} message={message} />
          ),
        )}
      </Stack>
    </TabPage>
  );
}
