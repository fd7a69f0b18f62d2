import { StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '../../theme';
import { Counter } from './Counter';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const looks = {
  outline: { fill: colors.card, border: colors.border, icon: colors.heading },
  primary: { fill: colors.primary, border: colors.primary, icon: colors.onPrimary },
  danger: { fill: tones.danger.fill, border: colors.danger, icon: colors.danger },
  plain: { fill: colors.transparent, border: colors.transparent, icon: colors.primary },
} as const;

type Props = {
  icon: IconName;
  /** The name that screen readers say. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  /** A red counter on the button's shoulder, hidden at zero. Say it in `label` too. */
  count?: number;
  disabled?: boolean;
  /** For paging, where quick taps in a row are meant. */
  repeats?: boolean;
  testID?: string;
};

export function RoundButton({ icon, label, variant = 'outline', count, ...rest }: Props) {
  const look = looks[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, { backgroundColor: look.fill, borderColor: look.border }]}
    >
      <Icon name={icon} size="lg" color={look.icon} />
      <Counter count={count} style={styles.counter} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.hairline,
  },
  counter: { position: 'absolute', top: -space.xs, right: -space.xs },
});
