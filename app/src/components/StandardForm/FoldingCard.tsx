import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { colors, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';
import { FieldGroup } from './FieldGroup';

type Props = {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  unfolded: boolean;
  onToggle: () => void;
  testID?: string;
  children: ReactNode;
};

export function FoldingCard({ title, subtitle, badge, unfolded, onToggle, testID, children }: Props) {
  // Drawn when first unfolded and then kept, so that folding loses no text that could not be saved.
  const [drawn, setDrawn] = useState(unfolded);
  const stacked = useLargeText();
  if (unfolded && !drawn) setDrawn(true);

  return (
    <Card gap="none" style={styles.card} testID={testID}>
      <View role="heading" aria-level={2}>
        <Touchable aria-expanded={unfolded} onPress={onToggle} style={styles.header}>
          <Stack gap="none" grow>
            <AppText variant="heading">{title}</AppText>
            {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
            {stacked && <Row>{badge}</Row>}
          </Stack>
          {!stacked && badge}
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color={colors.heading} />
        </Touchable>
      </View>
      {drawn && (
        <Stack gap="lg" style={unfolded ? styles.body : styles.folded}>
          <FieldGroup>{children}</FieldGroup>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  header: { minHeight: size.button, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  body: { paddingTop: space.xs, paddingBottom: space.md },
  folded: { display: 'none' },
});
