import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, textGrowth, typography, type ColorName, type TextVariant } from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the room that is left in a row, and wraps inside it. */
  grow?: boolean;
};

export function AppText({ variant = 'body', color, align, grow, style, ...rest }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={textGrowth[variant]}
      {...rest}
      style={[
        variants[variant],
        color && { color: colors[color] },
        align && { textAlign: align },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({ ...typography });
const styles = StyleSheet.create({ grow: { flex: 1, minWidth: 0 } });
