import type { Table } from '@incident/core/charts/card';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, size, space } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useChartTools } from './chartContext';

type Props = { table: Table; label: string; width: number };

/** Roughly what a letter takes, to keep the longest word of each column whole. */
const LETTER = space.sm + size.hairline;

function columnWidths({ columns, rows }: Table, fontScale: number): number[] {
  return columns.map((heading, column) => {
    const texts = [
      heading,
      ...rows.map((row) => (column === 0 ? row.label : (row.cells[column - 1]?.text ?? ''))),
    ];
    const longestWord = Math.max(...texts.flatMap((text) => text.split(/[ -]/)).map((word) => word.length));
    return Math.min(size.pie, Math.max(size.touch, longestWord * LETTER + space.sm)) * fontScale;
  });
}

/** Where it does not fit, each row's name moves above its cells. If that is not enough, it scrolls sideways. */
export function DataTable({ table, label, width }: Props) {
  const { open } = useChartTools();
  const { fontScale } = useWindowDimensions();
  const widths = columnWidths(table, fontScale);
  const cellsWidth = widths.slice(1).reduce((sum, column) => sum + column, 0);
  const stacked = cellsWidth <= width && cellsWidth + (widths[0] ?? 0) > width;
  const cell = (column: number) =>
    column === 0 && stacked
      ? styles.above
      : [styles.cell, { width: widths[column] }, column === 0 && styles.first];
  const row = [styles.row, stacked && { flexWrap: 'wrap' as const, width }];
  return (
    <ScrollView horizontal tabIndex={0} persistentScrollbar contentContainerStyle={styles.fill}>
      <View role="table" aria-label={label} style={styles.fill}>
        <View role="row" style={row}>
          {table.columns.map((heading, column) => (
            <View key={column} role="columnheader" style={[cell(column), styles.heading]}>
              <AppText variant="small" align={column > 0 ? 'right' : undefined}>
                {heading}
              </AppText>
            </View>
          ))}
        </View>
        {table.rows.map(({ label: name, cells }, index) => (
          <View key={index} role="row" style={row}>
            <View role="rowheader" style={cell(0)}>
              <AppText variant="label" color="body">
                {name}
              </AppText>
            </View>
            {cells.map(({ text, drill }, column) => (
              <View key={column} role="cell" style={cell(column + 1)}>
                {drill ? (
                  <Touchable
                    aria-label={`${name}, ${table.columns[column + 1]}: ${text}`}
                    onPress={() => open(drill)}
                    style={styles.link}
                  >
                    <AppText variant="label" color="primary" align="right" style={styles.underlined}>
                      {text}
                    </AppText>
                  </Touchable>
                ) : (
                  <AppText variant="label" align="right">
                    {text}
                  </AppText>
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', borderBottomWidth: size.hairline, borderColor: colors.border },
  cell: { flexGrow: 1, paddingLeft: space.xs, minHeight: size.touch, justifyContent: 'center' },
  above: { width: '100%', paddingTop: space.sm, marginBottom: -space.sm },
  first: { flexGrow: 2, paddingLeft: 0 },
  heading: { minHeight: 0, justifyContent: 'flex-end', paddingBottom: space.sm },
  link: { minHeight: size.touch, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
