import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  Activity,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { InFront } from '../../store/inFront';
import { space } from '../../theme';
import { OnceSynced } from './OnceSynced';

/** FlashList lays out every row that it is given, so it gets them a page at a time. */
const PAGE = 100;
const STAY_AT_TOP = { disabled: true };

type Props<R> = {
  records: readonly R[];
  /** Keep it stable. `previous` is the row above, for group headings. */
  renderCard: (record: R, previous: R | undefined) => ReactElement;
  /** When this changes, the list starts from the top. */
  query: string;
  header?: ReactElement;
  empty: ReactElement;
  footer?: ReactElement;
};

export function CardList<R extends { id: string }>({
  records,
  renderCard,
  query,
  header,
  empty,
  footer,
}: Props<R>) {
  const list = useRef<FlashListRef<{ record: R; previous: R | undefined }>>(null);
  // A browser collapses a screen in the background. FlashList would measure its rows as empty, and draw them all.
  const collapsed = !useContext(InFront) && Platform.OS === 'web';
  const [drawn, setDrawn] = useState({ query, rows: PAGE });
  const shown = drawn.query === query ? drawn.rows : PAGE;
  const rows = useMemo(
    () => records.slice(0, shown).map((record, index) => ({ record, previous: records[index - 1] })),
    [records, shown],
  );
  // A hidden FlashList stops tracking which rows it shows, and throws if it then gets fewer: start a new one.
  const [last, setLast] = useState({ length: rows.length, collapsed, generation: 0 });
  if (last.length !== rows.length || last.collapsed !== collapsed) {
    const shrankWhileHidden = (collapsed || last.collapsed) && rows.length < last.length;
    setLast({ length: rows.length, collapsed, generation: last.generation + Number(shrankWhileHidden) });
  }
  // A screen reader follows the order in which rows were made, and FlashList reuses rows wherever they fit. It
  // reuses none of another type, so each query gets new ones.
  const typeOf = useCallback(() => query, [query]);
  const keyOf = useCallback(({ record }: { record: R }) => `${record.id} ${query}`, [query]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <View style={styles.frame}>
      <Activity mode={collapsed ? 'hidden' : 'visible'}>
        <FlashList
          key={last.generation}
          ref={list}
          testID="card-list"
          tabIndex={0}
          data={rows}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={({ item }) => <View style={styles.row}>{renderCard(item.record, item.previous)}</View>}
          ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
          ListEmptyComponent={<OnceSynced>{empty}</OnceSynced>}
          ListFooterComponent={
            footer && shown >= records.length ? <View style={styles.row}>{footer}</View> : null
          }
          onEndReached={() => shown < records.length && setDrawn({ query, rows: shown + PAGE })}
          onEndReachedThreshold={4}
          maintainVisibleContentPosition={STAY_AT_TOP}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list reaches into the gutters, so that it cuts off no shadow or focus ring.
  frame: { flex: 1, marginHorizontal: -space.lg },
  row: { paddingHorizontal: space.lg, paddingTop: space.xxs, paddingBottom: space.sm + space.xxs },
  content: { paddingBottom: space.xxl },
});
