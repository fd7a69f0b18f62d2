import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors } from '../../theme';
import { useAnnouncement } from './announce';
import { EmptyState } from './EmptyState';

/** Takes the place of a screen that can't be shown. */
export function Failure({ text, onRetry }: { text?: string; onRetry: () => void }) {
  const t = useText('common');
  useAnnouncement(t('crashTitle'));
  return (
    <View role="alert" style={styles.page}>
      <EmptyState
        icon="construct-outline"
        title={t('crashTitle')}
        text={text ?? t('crashText')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
