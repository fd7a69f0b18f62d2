import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';

type Props = {
  /** The share of the width that each column takes. */
  weights: readonly number[];
  /** Each with a key. */
  items: readonly (ReactElement | false | undefined)[];
};

/** Rows of equal height. A last row that is not full takes the whole width. */
export function Grid({ weights, items }: Props) {
  const present = items.filter((item) => !!item);
  const rows = Array.from({ length: Math.ceil(present.length / weights.length) }, (_, row) =>
    present.slice(row * weights.length, (row + 1) * weights.length),
  );
  return (
    <Stack>
      {rows.map((row, index) => (
        <Row key={index} gap="md" align="stretch">
          {row.map((item, column) => (
            <View key={item.key} style={[styles.cell, { flex: weights[column] }]}>
              {item}
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: 0 } });
