import type { Bar } from '@incident/core/charts/card';
import { drawBar } from '@incident/core/charts/drawing';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Touchable } from '../kit/Touchable';
import { useChartTools } from './chartContext';
import { Picture } from './Picture';

type Props = { bars: readonly Bar[]; width: number };

/** Names stand above their bars as real text, so a long one wraps instead of being cut off. */
export function BarChart({ bars, width }: Props) {
  const { words, open } = useChartTools();
  const longest = Math.max(1, ...bars.map(({ count }) => count));
  return (
    <View>
      {bars.map(({ label, count, detail, faint, drill }, index) => (
        <Touchable
          key={index}
          aria-label={`${detail ? `${label} · ${detail}` : label}: ${words.number(count)}`}
          onPress={() => count > 0 && open(drill)}
          style={styles.bar}
        >
          <View style={styles.names}>
            <AppText variant="label" color="body" grow>
              {label}
              {detail && <AppText variant="caption">{` · ${detail}`}</AppText>}
            </AppText>
            <AppText variant="strong">{words.number(count)}</AppText>
          </View>
          <Picture drawing={drawBar(count / longest, faint ? 'faint' : 'primary', width, size.dot)} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.touch, justifyContent: 'center', gap: space.xs, paddingVertical: space.xs },
  names: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
});
