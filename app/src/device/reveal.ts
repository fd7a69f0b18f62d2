import { AccessibilityInfo, type ScrollView, type View } from 'react-native';
import { space } from '../theme';

/** Scrolls a part of a page into view and moves the screen reader to it. `content` is the scroller's first child. */
export function reveal(
  target: View,
  scroller: ScrollView | null,
  content: View | null,
  _toTop?: boolean,
): void {
  if (content)
    target.measureLayout(content, (_x, y) => scroller?.scrollTo({ y: Math.max(0, y - space.xxl) }));
  AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}
