import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, radius, size } from '../../theme';
import { table } from '../../theme/table';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Touchable } from '../kit/Touchable';
import { OnceSynced } from '../shared/OnceSynced';
import { fitting, type useSorted } from './columns';
import { cellStyle, rowStyle, TableRow, Tick, type RowEvent } from './TableRow';

/** Rows are drawn a page at a time, and in the order that a screen reader reads them. */
const PAGE = 40;

type Props<R> = ReturnType<typeof useSorted<R>> & {
  label: string;
  nameOf: (record: R) => string;
  /** When this changes, the table starts from the top. */
  query: string;
  onOpen: (id: string) => void;
  /** The record in the pane, which then follows the arrow keys. */
  openId?: string;
  ticks?: { ids: ReadonlySet<string>; onChange: (ids: ReadonlySet<string>) => void };
  empty: ReactElement;
  rowTestID: string;
};

export function Table<R extends { id: string }>({
  rows,
  columns,
  sort,
  onSort,
  label,
  nameOf,
  query,
  onOpen,
  openId,
  ticks,
  empty,
  rowTestID,
}: Props<R>) {
  const t = useText('desk');
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const [width, setWidth] = useState(0);
  const [cursor, setCursor] = useState<{ id: string; byKey: boolean }>();
  const order = `${query} ${sort?.key} ${sort?.descending}`;
  const [drawn, setDrawn] = useState({ order, count: PAGE });
  const room = width - (ticks ? table.tick : 0);
  const shown = useMemo(() => fitting(columns, room), [columns, room]);
  const indexOf = (id: string | undefined) => (id ? rows.findIndex((row) => row.id === id) : -1);
  const openAt = indexOf(openId);
  const cursorAt = Math.max(0, indexOf(cursor?.id));
  const reached = drawn.order === order ? drawn.count : PAGE;
  // Beyond that lies a record that was opened by its link, and drawing all rows up to it would take long.
  const furthest = Math.max(...[openAt, cursorAt].filter((index) => index < reached + PAGE), 0);
  const count = Math.max(reached, furthest + 2);

  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [order]);
  const keepInView = useCallback((row: View) => {
    if (!content.current) return;
    row.measureLayout(content.current, (_x, y, _width, rowHeight) => {
      const { top, height } = viewport.current;
      const to = Math.min(y, Math.max(top, y + rowHeight - height));
      if (height && to !== top) scroller.current?.scrollTo({ y: to, animated: false });
    });
  }, []);

  function handle(event: RowEvent, id: string) {
    if (event === 'open') {
      setCursor({ id, byKey: false });
      onOpen(id);
    } else if (event === 'tick') {
      const ids = new Set(ticks?.ids);
      if (!ids.delete(id)) ids.add(id);
      ticks?.onChange(ids);
    } else {
      const next = rows[indexOf(id) + (event === 'down' ? 1 : -1)];
      if (next) setCursor({ id: next.id, byKey: true });
      if (next && openId) onOpen(next.id);
    }
  }
  // One handler that never changes lets the rows skip a redraw.
  const latest = useRef(handle);
  useEffect(() => void (latest.current = handle));
  const [onEvent] = useState(() => (event: RowEvent, id: string) => latest.current(event, id));

  const ticked = ticks?.ids.size ? rows.filter(({ id }) => ticks.ids.has(id)).length : 0;
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
    >
      {rows.length === 0 ? (
        <OnceSynced>{empty}</OnceSynced>
      ) : (
        <View role="table" aria-label={label} style={styles.table}>
          <View role="row" style={[rowStyle, styles.head]}>
            {ticks && (
              <View role="columnheader">
                <Tick
                  label={t('selectAll')}
                  checked={ticked === rows.length || (ticked > 0 && 'mixed')}
                  onPress={() => ticks.onChange(new Set(ticked ? [] : rows.map(({ id }) => id)))}
                />
              </View>
            )}
            {shown.map((column) => {
              const way = sort?.key === column.key && (sort.descending ? 'descending' : 'ascending');
              return (
                <View
                  key={column.key}
                  role="columnheader"
                  aria-sort={way || undefined}
                  style={cellStyle(column)}
                >
                  <Touchable repeats onPress={() => onSort(column.key)} style={styles.heading}>
                    <AppText variant="small" color={way ? 'primary' : 'muted'} numberOfLines={1}>
                      {column.heading}
                    </AppText>
                    {way && <Icon name={way === 'ascending' ? 'arrow-up' : 'arrow-down'} size="sm" />}
                  </Touchable>
                </View>
              );
            })}
          </View>
          <ScrollView
            ref={scroller}
            role="rowgroup"
            testID="card-list"
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={50}
            onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
            onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
              viewport.current.top = contentOffset.y;
              const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
              if (isNearEnd && count < rows.length) setDrawn({ order, count: count + PAGE });
            }}
          >
            <View ref={content} collapsable={false}>
              {rows.slice(0, count).map((record, index) => (
                <TableRow
                  key={record.id}
                  record={record}
                  columns={shown}
                  name={nameOf(record)}
                  isOpen={index === openAt}
                  isTicked={ticks?.ids.has(record.id)}
                  isTabStop={index === (cursorAt < count ? cursorAt : 0)}
                  takesFocus={cursor?.id === record.id && cursor.byKey}
                  onEvent={onEvent}
                  onShown={keepInView}
                  testID={rowTestID}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  table: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: size.hairline,
    borderRadius: radius.field,
  },
  head: { backgroundColor: colors.field, borderColor: colors.fieldBorder },
  heading: {
    flex: 1,
    minHeight: table.row - size.hairline,
    flexDirection: 'row',
    alignItems: 'center',
    outlineOffset: -size.outline,
  },
});
