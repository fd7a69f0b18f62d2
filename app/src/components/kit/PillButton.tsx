import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, size, space, touchRow } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const looks = {
  primary: { fill: colors.primary, border: colors.primary, text: 'onPrimary' },
  secondary: { fill: colors.card, border: colors.fieldBorder, text: 'primary' },
  text: { fill: colors.transparent, border: colors.transparent, text: 'primary' },
  danger: { fill: colors.danger, border: colors.danger, text: 'onPrimary' },
  dangerText: { fill: colors.transparent, border: colors.transparent, text: 'danger' },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  style,
  accessibilityLabel,
  ...rest
}: Props) {
  const { fill, border, text } = looks[variant];
  return (
    <Touchable
      {...rest}
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        fill === colors.transparent && styles.bare,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={colors[text]} />
      )}
      <AppText variant="strong" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...touchRow,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: size.hairline,
  },
  bare: { paddingHorizontal: space.sm },
  // A browser breaks a long word, such as a file's name, only in a box that may be narrower than it.
  label: { flexShrink: 1, minWidth: 0 },
});
