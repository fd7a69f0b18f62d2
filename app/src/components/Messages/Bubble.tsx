import type { Message } from '@incident/core/records/message';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useText } from '../../i18n/useText';
import { useMe, useSyncState } from '../../store/records';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { PhotoGallery } from '../shared/photos/PhotoGallery';
import { Stack } from '../kit/Stack';
import { SyncBadge } from '../shared/SyncBadge';

export function Bubble({ message }: { message: Message }) {
  const t = useText('messages');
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
      {!!text && (
        <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          <AppText color={mine ? 'onPrimary' : 'heading'} selectable>
            {text}
          </AppText>
        </View>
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

const WIDEST = '82%';

const styles = StyleSheet.create({
  photos: { maxWidth: WIDEST },
  bubble: {
    maxWidth: WIDEST,
    paddingHorizontal: space.md + space.xxs,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.card,
  },
  mine: { backgroundColor: colors.primary, borderTopRightRadius: radius.sm },
  theirs: {
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: size.hairline,
    borderTopLeftRadius: radius.sm,
  },
});
