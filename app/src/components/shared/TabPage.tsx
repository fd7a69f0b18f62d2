import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../../hooks/useWide';
import { size, space } from '../../theme';
import { Stack } from '../kit/Stack';

type Props = {
  /** Beside the content on wide windows, below it on phones. */
  side?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onContentSizeChange?: () => void;
  children: ReactNode;
};

/** The scrolling body of one tab of an incident. */
export function TabPage({ side, footer, scrollRef, onContentSizeChange, children }: Props) {
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={onContentSizeChange}
        style={styles.scroller}
        contentContainerStyle={[
          styles.content,
          wide && styles.wide,
          { paddingBottom: space.lg + (footer ? 0 : bottom) },
        ]}
      >
        <Stack grow={wide}>{children}</Stack>
        {side && <Stack style={wide && styles.side}>{side}</Stack>}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: space.sm + bottom }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The page reaches into the gutters, so that it cuts off no shadow or focus ring.
  page: { flex: 1, marginHorizontal: -space.lg },
  scroller: { flex: 1, outlineOffset: -size.outline },
  content: { gap: space.md, paddingHorizontal: space.lg },
  wide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  side: { width: size.sidePanel },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
