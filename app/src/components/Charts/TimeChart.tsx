import type { TimeChart as Chart } from '@incident/core/charts/card';
import { drawTime, readingsOf } from '@incident/core/charts/drawTime';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, radius, size, space, typography } from '../../theme';
import { AppText } from '../kit/AppText';
import { Touchable } from '../kit/Touchable';
import { useChartTools } from './chartContext';
import { Picture } from './Picture';

type Props = { chart: Chart; width: number };

/** Each column is a button. Hovering, touching or focusing it reads out its values below the chart. */
export function TimeChart({ chart, width }: Props) {
  const t = useText('chartScreen');
  const { words, open } = useChartTools();
  const [active, setActive] = useState<number>();
  const readings = readingsOf(chart);
  const drawing = useMemo(() => drawTime(chart, { width }, words.number), [chart, width, words]);
  const readout = active === undefined ? undefined : readings[active]?.readout;

  return (
    <View>
      <Picture drawing={drawing} />
      {readings.map((reading, index) => {
        const box = drawing.columns[index];
        const show = () => setActive(index);
        return (
          <Touchable
            key={index}
            aria-label={reading.readout}
            onHoverIn={show}
            onFocus={show}
            onPressIn={show}
            // Holding a column reads it without leaving the screen.
            onLongPress={show}
            onPress={() => reading.count > 0 && open(reading.drill)}
            style={[
              styles.column,
              { left: box?.x, width: box?.width, height: box?.height },
              index === active && styles.active,
            ]}
          />
        );
      })}
      <AppText
        aria-hidden
        testID="readout"
        variant="caption"
        color={readout ? 'heading' : 'muted'}
        style={styles.readout}
      >
        {readout ?? t('hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, borderRadius: radius.sm },
  active: { borderWidth: size.hairline, borderColor: colors.off },
  // Room for two lines, so that the cards below stay put while the pointer moves.
  readout: { marginTop: space.xs, minHeight: 2 * typography.caption.lineHeight },
});
