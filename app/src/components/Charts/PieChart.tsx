import type { Chart } from '@incident/core/charts/card';
import { drawSwatch } from '@incident/core/charts/drawing';
import { SYMBOL_SIZE } from '@incident/core/charts/legend';
import { drawPie, sliceAt } from '@incident/core/charts/drawPie';
import { useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, size, space, touchRow } from '../../theme';
import { AppText } from '../kit/AppText';
import { Touchable } from '../kit/Touchable';
import { useChartTools } from './chartContext';
import { Picture } from './Picture';

type Props = { chart: Extract<Chart, { kind: 'pie' }> };

export function PieChart({ chart: { slices, total } }: Props) {
  const { words, open } = useChartTools();
  const [active, setActive] = useState(-1);
  const shown = slices[active] ?? total;
  const drawing = useMemo(() => drawPie(slices, size.pie, words.number(shown.count)), [slices, shown, words]);
  // A quick tap can press and release before the state has followed.
  const pointed = useRef(-1);
  const pointAt = (x: number, y: number) => {
    pointed.current = sliceAt(slices, size.pie, x, y);
    setActive(pointed.current);
  };
  const leave = () => setActive(-1);

  return (
    <View style={styles.frame}>
      <View testID="pie">
        <Picture drawing={drawing} />
        <Pressable
          role="button"
          aria-label={`${total.label}: ${words.incidents(total.count)}`}
          style={styles.ring}
          onPointerMove={({ nativeEvent }) => pointAt(nativeEvent.offsetX, nativeEvent.offsetY)}
          onPressIn={({ nativeEvent }) => pointAt(nativeEvent.locationX, nativeEvent.locationY)}
          onHoverOut={leave}
          onPress={() => {
            open((slices[pointed.current] ?? total).drill);
            pointed.current = -1;
            leave();
          }}
        />
      </View>
      <View style={styles.legend}>
        {slices.map(({ label, count, paint, drill }, index) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${words.incidents(count)}, ${words.percent(count / total.count)}`}
            onHoverIn={() => setActive(index)}
            onHoverOut={leave}
            onPress={() => open(drill)}
            style={[styles.entry, index === active && styles.active]}
          >
            <Picture drawing={drawSwatch(paint, SYMBOL_SIZE)} />
            <AppText variant="label" color="body" grow>
              {label}
            </AppText>
            <AppText variant="strong">{words.number(count)}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  ring: { position: 'absolute', width: size.pie, height: size.pie, borderRadius: radius.pill },
  legend: { flexGrow: 1, flexBasis: size.pie + space.xl },
  entry: { ...touchRow, gap: space.sm, paddingHorizontal: space.sm, borderRadius: radius.field },
  active: { backgroundColor: colors.primarySoft },
});
