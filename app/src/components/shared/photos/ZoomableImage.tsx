import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

type Props = {
  uri: string;
  label: string;
  /** A sideways swipe on the unzoomed photo: 1 for the next one, -1 for the one before. */
  onSwipe: (by: number) => void;
};

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Load this lazily: its two libraries are a large part of the web app. */
export default function ZoomableImage({ uri, label, onSwipe }: Props) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const moveBy = (dx: number, dy: number) => {
    'worklet';
    const slack = (scale.get() - 1) / 2;
    x.set(clamp(x.get() + dx, -width * slack, width * slack));
    y.set(clamp(y.get() + dy, -height * slack, height * slack));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveBy(0, 0);
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY));
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onEnd(({ translationX }, completed) => {
      if (completed && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      x.set(withTiming(0));
      y.set(withTiming(0));
    });

  // The web build has no Babel plugin to find the dependencies.
  const zoom = useAnimatedStyle(
    () => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }] }),
    [x, y, scale],
  );

  // On Android a modal is a window of its own, and needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, swipe, doubleTap)}>
        <View collapsable={false} testID="zoomable" style={styles.fill}>
          <Animated.Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            style={[styles.fill, zoom]}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
