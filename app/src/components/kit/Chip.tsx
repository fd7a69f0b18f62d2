import { StyleSheet } from 'react-native';
import { colors, size, space, touchRow } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Selected by the app, and not yet by the user. */
  proposed?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  disabled?: boolean;
  testID?: string;
};

export function Chip({
  label,
  selected = false,
  proposed,
  icon,
  trailingIcon,
  role = 'button',
  accessibilityLabel,
  ...rest
}: Props) {
  const ink = selected ? 'primary' : 'heading';
  const leadingIcon = selected && !proposed && role !== 'button' ? 'checkmark' : icon;
  return (
    <Touchable
      {...rest}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && (proposed ? styles.proposed : styles.selected)]}
    >
      {leadingIcon && <Icon name={leadingIcon} size="sm" color={colors[ink]} />}
      <AppText variant="label" color={ink} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size="sm" color={colors[ink]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...touchRow,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: size.touch / 2,
    borderWidth: size.hairline,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  proposed: { borderColor: colors.primary, borderWidth: size.outline, borderStyle: 'dashed' },
  label: { flexShrink: 1, minWidth: 0 },
});
