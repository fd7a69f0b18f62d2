import { guestUid } from '@incident/core/records/guest';
import type { Message } from '@incident/core/records/message';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useText } from '../../i18n/useText';
import { useMe, useSyncState } from '../../store/records';
import { AppText } from '../kit/AppText';
import { PhotoGallery } from '../shared/photos/PhotoGallery';
import { Badge } from '../kit/Badge';
import { SpeechBubble, WIDEST_BUBBLE } from '../kit/SpeechBubble';
import { Stack } from '../kit/Stack';
import { SyncBadge } from '../shared/SyncBadge';

export function Bubble({ message }: { message: Message }) {
  const t = useText('messages');
  const posters = useText('posters');
  const dates = useDates();
  const author = useMemberName(message.authorUid);
  const mine = useMe().uid === message.authorUid;
  const { text, photoPaths = [] } = message;
  const isSynced = useSyncState('message', message.id) === 'synced';
  // Its only photo was refused.
  if (!text && !photoPaths.length && isSynced) return null;
  return (
    <Stack gap="xs" testID="message" align={mine ? 'flex-end' : 'flex-start'}>
      <AppText variant="small">{`${mine ? t('you') : author} · ${dates.recent(message.createdAt)}`}</AppText>
      {!!text && <SpeechBubble mine={mine} text={text} />}
      {message.guestReportId && message.authorUid !== guestUid && (
        <Badge tone="warning" icon="eye-outline" label={posters('guestReads')} />
      )}
      {photoPaths.length > 0 && (
        <View style={styles.photos}>
          <PhotoGallery paths={photoPaths} justify={mine ? 'flex-end' : 'flex-start'} />
        </View>
      )}
      <SyncBadge entity="message" id={message.id} />
    </Stack>
  );
}

const styles = StyleSheet.create({ photos: { maxWidth: WIDEST_BUBBLE } });
