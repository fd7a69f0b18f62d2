import { ActivityIndicator, StyleSheet } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, space } from '../../theme';

export function Loading() {
  const t = useText('common');
  return (
    <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
