import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, touchRow } from '../../theme';
import { AppText } from './AppText';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** A switch whose whole row is the target, so that it works in gloves. */
export function Toggle({ label, hint, value, onChange, disabled }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="xxs" grow>
        <AppText variant="strong">{label}</AppText>
        {!!hint && <AppText variant="caption">{hint}</AppText>}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: touchRow,
  track: { width: size.button, padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.off },
  on: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: space.xl, height: space.xl, borderRadius: radius.pill, backgroundColor: colors.card },
});
