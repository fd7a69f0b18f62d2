import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';

type Props = {
  accent: string;
  /** Outlined in red. Say why in a badge. */
  urgent?: boolean;
  title: string;
  excerpt?: string;
  /** The bottom line. Parts that are missing are left out. */
  meta: readonly (string | false | undefined)[];
  onPress: () => void;
  testID: string;
  /** Badges. */
  children: ReactNode;
};

/** More than fits on a line of the widest card; the rest would be measured and read aloud for nothing. */
const EXCERPT_LENGTH = 200;

/** A record in a list. */
export function AccentCard({ accent, urgent, title, excerpt, meta, onPress, testID, children }: Props) {
  return (
    <Card onPress={onPress} testID={testID} style={[styles.card, urgent && styles.urgent]}>
      <View style={[styles.accent, { backgroundColor: accent }]} />
      <Stack gap="sm" grow>
        <Stack gap="xxs">
          <AppText variant="strong" color="primary" numberOfLines={2}>
            {title}
          </AppText>
          {!!excerpt && <AppText numberOfLines={1}>{excerpt.slice(0, EXCERPT_LENGTH)}</AppText>}
        </Stack>
        <Row wrap gap="xs">
          {children}
        </Row>
        <AppText variant="caption" numberOfLines={2}>
          {meta.filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
      <Icon name="chevron-forward" color={colors.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: space.md + space.xxs },
  urgent: { borderColor: colors.danger, borderWidth: size.outline },
  accent: { width: size.accent, borderRadius: radius.pill },
});
