import type { LegendEntry } from '@incident/core/charts/legend';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Row } from '../kit/Row';
import { Picture } from './Picture';

type Props = { entries: readonly LegendEntry[] };

export function Legend({ entries }: Props) {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, symbol }) => (
        <Row key={label} gap="xs">
          <Picture drawing={symbol} />
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
});
