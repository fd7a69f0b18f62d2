import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useText } from '../../i18n/useText';
import { colors, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { Counter } from './Counter';
import { Icon } from './Icon';
import type { Option } from './option';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  /** The group's name for screen readers. */
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `tabs` switches between views; `choice` answers a question. */
  kind?: 'tabs' | 'choice';
  /** The value is the app's, and not yet the user's. */
  proposed?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  kind = 'choice',
  proposed,
  disabled,
  testID,
}: Props<Value>) {
  const t = useText('common');
  const scroller = useRef<ScrollView>(null);
  const places = useRef(new Map<Value, LayoutRectangle>());
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const [countEndsAt, setCountEndsAt] = useState(0);
  // An answer that has scrolled out of sight would not be considered.
  const stacked = useLargeText() && kind === 'choice';
  const hiddenWidth = width > 0 ? contentWidth - width : 0;

  useEffect(() => {
    const place = value === undefined ? undefined : places.current.get(value);
    if (place && hiddenWidth > 0) scroller.current?.scrollTo({ x: place.x - (width - place.width) / 2 });
  }, [value, width, hiddenWidth]);

  const pager = (side: 'start' | 'end') => (
    <Touchable
      repeats
      aria-label={t(side === 'start' ? 'scrollBack' : 'scrollOn')}
      onPress={() => scroller.current?.scrollTo({ x: offset + (side === 'start' ? -width : width) / 2 })}
      style={[styles.pager, styles[side]]}
    >
      <Icon name={side === 'start' ? 'chevron-back' : 'chevron-forward'} />
      {side === 'end' && countEndsAt > offset + width - size.touch && (
        <Counter count={options.find(({ count }) => count)?.count} style={styles.countAhead} />
      )}
    </Touchable>
  );

  return (
    <View style={styles.track} testID={testID}>
      <ScrollView
        ref={scroller}
        horizontal={!stacked}
        scrollEnabled={!stacked}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.x)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        contentContainerStyle={styles.content}
      >
        <View
          role={kind === 'tabs' ? 'tablist' : 'radiogroup'}
          aria-label={label}
          style={!stacked && styles.group}
        >
          {options.map((option) => {
            const chosen = option.value === value;
            const filled = chosen && !proposed;
            return (
              <Touchable
                key={option.value}
                {...(kind === 'tabs'
                  ? { role: 'tab', 'aria-selected': chosen }
                  : { role: 'radio', 'aria-checked': chosen })}
                disabled={disabled}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) => {
                  places.current.set(option.value, layout);
                  if (option.count) setCountEndsAt(layout.x + layout.width);
                }}
                style={styles.segment}
              >
                <View
                  style={[
                    styles.thumb,
                    kind === 'tabs' && styles.tab,
                    chosen && (proposed ? styles.proposed : styles.chosen),
                  ]}
                >
                  {option.icon && (
                    <Icon name={option.icon} size="sm" color={filled ? colors.onPrimary : colors.body} />
                  )}
                  <AppText variant="label" color={filled ? 'onPrimary' : 'body'} numberOfLines={1}>
                    {option.label}
                  </AppText>
                  <Counter count={option.count} />
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      {hiddenWidth > 0 && offset > space.sm && pager('start')}
      {offset < hiddenWidth - space.sm && pager('end')}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: size.hairline,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { flexGrow: 1 },
  group: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    minWidth: size.touch,
    padding: space.xxs + size.hairline,
    borderRadius: radius.pill,
  },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    borderRadius: radius.pill,
  },
  // A reporter's four tabs fit a 360 px phone in Dutch.
  tab: { paddingHorizontal: space.sm },
  chosen: { backgroundColor: colors.primary },
  proposed: { borderColor: colors.primary, borderWidth: size.outline, borderStyle: 'dashed' },
  pager: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
  },
  countAhead: { position: 'absolute', top: space.xs, left: space.xxs },
  start: { left: 0, borderRightWidth: size.hairline },
  end: { right: 0, borderLeftWidth: size.hairline },
});
