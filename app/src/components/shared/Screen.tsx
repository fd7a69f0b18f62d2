import { useNavigation } from '@react-navigation/native';
import { use, useEffect, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../../hooks/useWide';
import { PlacementContext } from '../../navigation/placement';
import { colors, size, space } from '../../theme';
import { DemoStrip } from './DemoStrip';
import { ScreenHeader } from './ScreenHeader';
import { Stack } from '../kit/Stack';

type Props = {
  title: string;
  /** Drawn in place of the title, which still names the browser's tab. */
  heading?: ReactNode;
  /** Replaces going back as the chevron's action. */
  onBack?: () => void;
  /** Round buttons or badges at the end of the header. */
  actions?: ReactNode;
  /** Stays below the header while the content scrolls: tabs, a search box. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Beside the content on wide windows, below it on phones. */
  side?: ReactNode;
  /** Turn off for content that scrolls by itself, such as a virtualised list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** `narrow` keeps lines short on wide windows. */
  width?: 'narrow' | 'page' | 'desk';
  children?: ReactNode;
};

export function Screen({
  title,
  heading,
  onBack,
  actions,
  pinned,
  footer,
  side,
  scroll = true,
  scrollRef,
  width = 'page',
  children,
}: Props) {
  const navigation = useNavigation();
  const placement = use(PlacementContext);
  const insets = useSafeAreaInsets();
  const wide = useWide();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const aboveBottomBar = placement === 'tab' && !wide;
  const bottomInset = aboveBottomBar ? space.xxl : insets.bottom;
  const column = [styles.column, wide && styles.wideColumn, { maxWidth: size[width] }];
  const body = (
    <View style={[styles.body, wide && styles.wideBody, !scroll && styles.fill]}>
      <Stack style={wide || !scroll ? styles.fill : !side && styles.grow}>{children}</Stack>
      {side && <Stack style={wide && styles.side}>{side}</Stack>}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: wide ? 0 : insets.left, paddingRight: insets.right },
      ]}
    >
      <DemoStrip />
      <Stack gap="sm" style={[column, styles.top, wide && styles.wideTop]}>
        <ScreenHeader
          {...{ title, heading, onBack, actions }}
          back={wide ? !placement : placement !== 'tab'}
        />
        {pinned}
      </Stack>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: space.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {body}
        </ScrollView>
      ) : (
        <View style={[column, styles.content, styles.fill]}>{body}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: space.sm + bottomInset }]}>
          <Stack gap="xs" style={column}>
            {footer}
          </Stack>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  wideColumn: { paddingHorizontal: space.xl },
  top: { paddingVertical: space.sm },
  wideTop: { paddingTop: space.lg },
  scroller: { flex: 1, outlineOffset: -size.outline },
  content: { flexGrow: 1, paddingTop: space.xs },
  body: { flexGrow: 1, gap: space.md },
  wideBody: { flexDirection: 'row', gap: space.lg },
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  side: { width: size.sidePanel },
  footer: {
    paddingTop: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
});
