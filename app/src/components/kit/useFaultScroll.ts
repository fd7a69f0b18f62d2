import { createContext, useMemo, useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, ScrollView, View } from 'react-native';
import { space } from '../../theme';

/** How a field with an error asks to be seen. A new value makes those fields ask again. */
export const FaultContext = createContext<{ show(field: View): void } | undefined>(undefined);

/** Scrolls to the first field with an error if it is out of sight, and again at each of the `tries` to save. */
export function useFaultScroll(tries?: number) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0, isTaken: false });

  const faults = useMemo(
    () => ({
      tries,
      show(field: View) {
        // Fields ask from top to bottom, all in one go.
        if (view.current.isTaken || !content.current) return;
        view.current.isTaken = true;
        queueMicrotask(() => (view.current.isTaken = false));
        field.measureLayout(content.current, (_x, y, _width, fieldHeight) => {
          const { top, height } = view.current;
          if (y < top || y + fieldHeight > top + height)
            scroller.current?.scrollTo({ y: Math.max(0, y - space.lg) });
        });
      },
    }),
    [tries],
  );

  const scrolling = {
    ref: scroller,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) =>
      void (view.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => void (view.current.height = nativeEvent.layout.height),
  };
  return { faults, scrolling, content };
}
