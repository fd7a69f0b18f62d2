import { useEffect, type RefObject } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';
import { space } from '../../theme';

type Frame = { scroller: RefObject<ScrollView | null>; content: RefObject<View | null> };

/** Scrolls a part of the report to the top, leaving room for its label. */
export function reveal(part: Pick<View, 'measureLayout'> | null | undefined, { scroller, content }: Frame) {
  if (!content.current) return;
  part?.measureLayout(content.current, (_x, y) =>
    scroller.current?.scrollTo({ y: Math.max(0, y - space.xxl) }),
  );
}

/** The keyboard and the buttons above it leave a small phone little room: the focused field gets it. */
export function useRevealOverKeyboard(
  first: RefObject<TextInput | null>,
  second: RefObject<TextInput | null>,
  { scroller, content }: Frame,
) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const focused = [first.current, second.current].find((input) => input?.isFocused());
      reveal(focused, { scroller, content });
    });
    return () => subscription.remove();
  }, [first, second, scroller, content]);
}
