import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const looks = {
  outline: { fill: colors.card, border: colors.border, icon: colors.heading },
  primary: { fill: colors.primary, border: colors.primary, icon: colors.onPrimary },
  plain: { fill: colors.transparent, border: colors.transparent, icon: colors.primary },
} as const;

const HIGHEST_COUNT_SHOWN = 99;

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

export function RoundButton({ icon, label, variant = 'outline', count = 0, ...rest }: Props) {
  const look = looks[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, { backgroundColor: look.fill, borderColor: look.border }]}
    >
      <Icon name={icon} size="lg" color={look.icon} />
      {count > 0 && (
        <View style={styles.counter}>
          <AppText variant="small" color="onPrimary" allowFontScaling={false}>
            {count > HIGHEST_COUNT_SHOWN ? `${HIGHEST_COUNT_SHOWN}+` : count}
          </AppText>
        </View>
      )}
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
  counter: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: size.counter,
    height: size.counter,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
