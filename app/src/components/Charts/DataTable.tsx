import type { Table } from '@incident/core/charts/card';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, size, space, typography } from '../../theme';
import { AppText } from '../kit/AppText';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';
import { useChartTools } from './chartContext';

type Props = { table: Table; label: string; width: number };

/** Roughly what a letter takes, to keep the longest word of each column whole. */
const HEADING_LETTER = typography.small.fontSize * 0.6;
const CELL_LETTER = typography.label.fontSize * 0.62;

const longestWord = (texts: string[]) =>
  Math.max(0, ...texts.flatMap((text) => text.split(' ')).map((word) => word.length));

function columnWidths({ columns, rows }: Table, fontScale: number): number[] {
  return columns.map((heading, column) => {
    const texts = rows.map((row) => (column === 0 ? row.label : (row.cells[column - 1]?.text ?? '')));
    const needed = Math.max(longestWord([heading]) * HEADING_LETTER, longestWord(texts) * CELL_LETTER);
    const least = column === 0 ? size.thumbnail : size.touch;
    return Math.min(size.sidebar, Math.max(least, needed + (column === 0 ? 0 : space.md))) * fontScale;
  });
}

/** Where it does not fit, each row's name moves above its cells. If that is not enough, it scrolls sideways. */
export function DataTable({ table, label, width }: Props) {
  const t = useText('chartScreen');
  const { open } = useChartTools();
  const { fontScale } = useWindowDimensions();
  const widths = columnWidths(table, fontScale);
  const cellsWidth = widths.slice(1).reduce((sum, column) => sum + column, 0);
  const fits = cellsWidth + (widths[0] ?? 0) <= width;
  const labelled = !fits && Boolean(table.cellHeadings);
  const stacked = labelled || (!fits && cellsWidth <= width);
  function cell(column: number) {
    if (column === 0 && stacked) return labelled ? styles.title : styles.above;
    if (labelled) return [styles.labelled, { flexBasis: size.thumbnail * fontScale }];
    return [styles.cell, { width: widths[column] }, column === 0 && styles.first];
  }
  const row = [styles.row, stacked && { flexWrap: 'wrap' as const, width }];
  const grid = (
    <ScrollView horizontal tabIndex={0} persistentScrollbar contentContainerStyle={styles.fill}>
      <View role="table" aria-label={label} style={styles.fill}>
        <View role="row" style={labelled ? styles.unseen : row}>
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
                {labelled && (
                  <AppText aria-hidden variant="small" align="right">
                    {table.cellHeadings?.[column]}
                  </AppText>
                )}
                {drill ? (
                  <Touchable
                    aria-label={`${name}, ${table.columns[column + 1]}: ${text}`}
                    onPress={() => open(drill)}
                    style={[styles.link, labelled && styles.underHeading]}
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
  return (
    <Stack gap="sm">
      {!fits && !stacked && (
        <AppText aria-hidden variant="caption" align="right">
          {t('scrollSideways')}
        </AppText>
      )}
      {grid}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', borderBottomWidth: size.hairline, borderColor: colors.border },
  cell: { flexGrow: 1, paddingLeft: space.md, minHeight: size.touch, justifyContent: 'center' },
  above: { width: '100%', paddingTop: space.sm, marginBottom: -space.sm },
  title: { width: '100%', paddingVertical: space.sm },
  labelled: { flexGrow: 1, paddingLeft: space.xs, minHeight: size.touch },
  // The heading above it is part of the target.
  underHeading: { marginTop: -space.lg, paddingTop: space.lg, justifyContent: 'flex-start' },
  unseen: { height: size.hairline, overflow: 'hidden', opacity: 0 },
  first: { flexGrow: 2, paddingLeft: 0 },
  heading: { minHeight: 0, justifyContent: 'flex-end', paddingBottom: space.sm },
  link: { minHeight: size.touch, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
