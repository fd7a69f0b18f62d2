import { memo, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, size, space } from '../../theme';
import { table } from '../../theme/table';
import { AppText } from '../kit/AppText';
import { countsAsTap } from '../kit/doubleTap';
import { Icon } from '../kit/Icon';
import { Touchable } from '../kit/Touchable';
import type { Column } from './columns';

export type RowEvent = 'open' | 'tick' | 'up' | 'down';

/** Enter presses the row, as it does any control. */
const eventsByKey: Partial<Record<string, RowEvent>> = { ArrowUp: 'up', ArrowDown: 'down', ' ': 'tick' };

type TickProps = { label: string; checked: boolean | 'mixed'; onPress: () => void; tabIndex?: -1 };

export function Tick({ label, checked, ...rest }: TickProps) {
  const icon = checked === 'mixed' ? 'remove-circle' : checked ? 'checkbox' : 'square-outline';
  return (
    <Touchable
      {...rest}
      repeats
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      style={styles.tick}
    >
      <Icon name={icon} color={checked ? colors.primary : colors.muted} />
    </Touchable>
  );
}

type TextProps = { children: string; main?: boolean; struck?: boolean };

export function CellText({ children, main, struck }: TextProps) {
  return (
    <AppText
      variant={main ? 'label' : 'caption'}
      numberOfLines={1}
      style={[styles.text, struck && styles.struck]}
    >
      {children}
    </AppText>
  );
}

type Props<R> = {
  record: R;
  columns: readonly Column<R>[];
  name: string;
  isOpen: boolean;
  /** Absent where rows cannot be selected. */
  isTicked: boolean | undefined;
  /** A table is one stop for the Tab key; the arrow keys move within it. */
  isTabStop: boolean;
  takesFocus: boolean;
  onEvent: (event: RowEvent, id: string) => void;
  /** Called when it becomes the open row. */
  onShown: (row: View) => void;
  testID: string;
};

function Row<R extends { id: string }>({
  record,
  columns,
  name,
  isOpen,
  isTicked,
  isTabStop,
  takesFocus,
  onEvent,
  onShown,
  testID,
}: Props<R>) {
  const t = useText('desk');
  const row = useRef<View>(null);
  const [hovered, setHovered] = useState(false);
  useEffect(() => void (takesFocus && row.current?.focus()), [takesFocus]);
  useEffect(() => void (isOpen && row.current && onShown(row.current)), [isOpen, onShown]);
  const keys = {
    onKeyDown(pressed: { key?: string; defaultPrevented: boolean; preventDefault(): void }) {
      const event = eventsByKey[pressed.key ?? ''];
      if (!event || pressed.defaultPrevented) return;
      pressed.preventDefault();
      onEvent(event, record.id);
    },
  };
  return (
    <Pressable
      {...keys}
      ref={row}
      role="row"
      aria-current={isOpen || undefined}
      tabIndex={isTabStop ? 0 : -1}
      testID={testID}
      onPress={(event) => countsAsTap(event) && onEvent('open', record.id)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        rowStyle,
        (hovered || isTicked) && styles.hovered,
        (isOpen || pressed) && styles.open,
      ]}
    >
      {isTicked !== undefined && (
        <View role="cell">
          <Tick
            label={t('select', { name })}
            checked={isTicked}
            tabIndex={-1}
            onPress={() => onEvent('tick', record.id)}
          />
        </View>
      )}
      {columns.map((column) => {
        const content = column.cell(record);
        return (
          <View key={column.key} role="cell" style={[cellStyle(column), styles.content]}>
            {typeof content === 'string' ? <CellText main={!column.width}>{content}</CellText> : content}
          </View>
        );
      })}
    </Pressable>
  );
}

export const TableRow = memo(Row) as typeof Row;

const styles = StyleSheet.create({
  row: {
    minHeight: table.row,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: size.hairline,
    borderColor: colors.border,
    outlineOffset: -size.outline,
  },
  hovered: { backgroundColor: colors.page },
  open: { backgroundColor: colors.primarySoft },
  // Badges go to a second line rather than push the words out.
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
  content: { paddingVertical: space.xs },
  rest: { flex: 1, minWidth: 0 },
  text: { maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
  tick: {
    width: table.tick,
    height: table.row - size.hairline,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -size.outline,
  },
});

export const rowStyle = styles.row;
export const cellStyle = ({ width }: { width?: number }) => [styles.cell, width ? { width } : styles.rest];
