import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

type Props = { children: (width: number) => ReactNode };

/** Draws its content once the width is known. A hidden screen measures zero, and keeps its last width. */
export function Measured({ children }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))}>
      {width > 0 && children(width)}
    </View>
  );
}
