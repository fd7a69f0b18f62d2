import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../theme';

type Props = {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: string;
};

export function ProgressBar({ value, label, color = colors.primary }: Props) {
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: size.progress, borderRadius: radius.pill, backgroundColor: colors.primarySoft },
  fill: { height: size.progress, borderRadius: radius.pill },
});
