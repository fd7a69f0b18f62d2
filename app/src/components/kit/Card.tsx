import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadow, size, space, type Space } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

type Props = {
  title?: string;
  /** Shown at the end of the title's line: a badge or a small button. */
  trailing?: ReactNode;
  gap?: Space;
  onPress?: () => void;
  /** The name of a pressable card for screen readers, where its text would not do. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

export function Card({ title, trailing, gap = 'md', onPress, label, style, testID, children }: Props) {
  const shared = { testID, style: [styles.card, { gap: space[gap] }, style] };
  const content = (
    <>
      {title !== undefined && (
        <Row>
          <AppText variant="heading" role="heading" aria-level={2} grow>
            {title}
          </AppText>
          {trailing}
        </Row>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...shared} aria-label={label} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...shared}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: size.hairline,
    borderRadius: radius.card,
    padding: space.lg,
  },
});
