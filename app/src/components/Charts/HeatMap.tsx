import type { Chart } from '@incident/core/charts/card';
import { riskCell } from '@incident/core/kpis/dimensions';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { BodyMap } from '../shared/BodyMap';
import { RiskMatrix } from '../shared/RiskMatrix';
import { useChartTools } from './chartContext';
import { DatumRow } from './DatumRow';

/** The table has them all. */
const MOST_PARTS_LISTED = 6;

type Props = { chart: Extract<Chart, { kind: 'risk' | 'body' }> };

export function HeatMap({ chart: { kind, cells } }: Props) {
  const { words, open } = useChartTools();
  const openCell = (key: string) => cells[key] && open(cells[key].drill);
  if (kind === 'risk') {
    return (
      <RiskMatrix
        label={words.t('risk')}
        counts={(severity, likelihood) => cells[riskCell(severity, likelihood)]?.count ?? 0}
        onPress={(severity, likelihood) => openCell(riskCell(severity, likelihood))}
      />
    );
  }
  const counts = Object.fromEntries(Object.entries(cells).map(([part, { count }]) => [part, count]));
  const mostHurt = Object.values(cells)
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_PARTS_LISTED);
  return (
    <View style={styles.frame}>
      <View style={styles.figure}>
        <BodyMap counts={counts} onPress={({ part }) => openCell(part)} />
      </View>
      <View style={styles.list}>
        {mostHurt.map((datum) => (
          <DatumRow key={datum.label} datum={datum} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  figure: { flexGrow: 1, flexBasis: size.sidebar },
  list: { flexGrow: 1, flexBasis: size.pie },
});
