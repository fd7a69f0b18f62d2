import { isEmpty, markOf, type Mark, type Point, type Tool } from '@incident/core/photos/marks';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Drawing } from './Drawing';
import type { DrawingProps } from './drawingProps';

type Props = Omit<DrawingProps, 'scale' | 'sketch'> & {
  label: string;
  /** Absent while nothing may be drawn. */
  tool?: Tool;
  onMark: (mark: Mark) => void;
};

/** Fits the photo, and turns a stroke into a mark. A stroke may begin beside the photo, to reach its very edge. */
export function Board({ label, tool, onMark, ...drawing }: Props) {
  const { photo } = drawing;
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [sketch, setSketch] = useState<Mark>();
  const stroke = useRef<{ from: Point; onPage: Point }>(undefined);
  const scale = Math.min(room.width / photo.width, room.height / photo.height);

  function begin({ nativeEvent: { locationX, locationY, pageX, pageY } }: GestureResponderEvent) {
    const from = {
      x: (locationX - room.width / 2) / scale + photo.width / 2,
      y: (locationY - room.height / 2) / scale + photo.height / 2,
    };
    stroke.current = { from, onPage: { x: pageX, y: pageY } };
  }

  // By the page's coordinates: once the finger leaves the board, `locationX` is that of another view.
  function markAt({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Mark | undefined {
    if (!stroke.current || !tool) return undefined;
    const { from, onPage } = stroke.current;
    const to = { x: from.x + (pageX - onPage.x) / scale, y: from.y + (pageY - onPage.y) / scale };
    const mark = markOf(tool, from, to, photo);
    return isEmpty(mark) ? undefined : mark;
  }

  function end(event: GestureResponderEvent) {
    const mark = markAt(event);
    setSketch(undefined);
    if (mark) onMark(mark);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.board, keepsPageStill]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      onStartShouldSetResponder={() => !!tool}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={(event) => setSketch(markAt(event))}
      onResponderRelease={end}
      onResponderTerminate={() => setSketch(undefined)}
    >
      <View style={styles.centred}>
        {scale > 0 && <Drawing {...drawing} scale={scale} sketch={sketch} />}
      </View>
    </View>
  );
}

const keepsPageStill = Platform.select({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' } as object as ViewStyle,
});

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  centred: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
