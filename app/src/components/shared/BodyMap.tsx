import { BODY_CAPTIONS, BODY_SHAPES, BODY_SIZE, type BodyShape } from '@incident/core/forms/bodyShapes';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useFormat } from '../../i18n/useFormat';
import { colors, fonts, opacity, radius, typography } from '../../theme';
import { countsAsTap } from '../kit/doubleTap';

const PALEST_HEAT = 0.2;

type Props = {
  /** Makes it a heat map. By ESAW part number, both sides together. */
  counts?: Readonly<Record<string, number>>;
  /** Answers to "body part and side". A part without a side marks both. */
  selected?: readonly string[];
  onPress: (shape: BodyShape) => void;
};

const across = (units: number) => `${(units / BODY_SIZE.width) * 100}%` as const;
const down = (units: number) => `${(units / BODY_SIZE.height) * 100}%` as const;
const placeOf = ({ box }: BodyShape) => ({
  left: across(box.x),
  top: down(box.y),
  width: across(box.width),
  height: down(box.height),
});

/** A shortcut for fingers and mice. Keyboards and screen readers use the list that must stand beside it. */
export function BodyMap({ counts, selected = [], onPress }: Props) {
  const { phrase } = useFormat();
  const highest = Math.max(1, ...Object.values(counts ?? {}));

  function heatOf({ code, part }: BodyShape): number {
    const count = counts?.[part];
    if (count) return PALEST_HEAT + ((1 - PALEST_HEAT) * count) / highest;
    return selected.includes(code) || selected.includes(part) ? 1 : 0;
  }

  return (
    <View aria-hidden style={styles.figure} testID="body-map">
      <Svg width="100%" height="100%" viewBox={`0 0 ${BODY_SIZE.width} ${BODY_SIZE.height}`}>
        {BODY_SHAPES.map((shape) => (
          <Path
            key={shape.id}
            d={shape.path}
            fill={heatOf(shape) ? colors.primary : colors.page}
            fillOpacity={heatOf(shape) || 1}
            stroke={colors.off}
            strokeLinejoin="round"
          />
        ))}
        {BODY_CAPTIONS.map(({ text, x, y }) => (
          <Text
            key={`${x} ${y}`}
            {...{ x, y }}
            textAnchor="middle"
            fill={colors.muted}
            fontFamily={fonts.semibold}
            fontSize={typography.small.fontSize}
          >
            {phrase(text)}
          </Text>
        ))}
      </Svg>
      {BODY_SHAPES.map((shape) => (
        <Pressable
          key={shape.id}
          tabIndex={-1}
          testID={`body-${shape.id}`}
          onPress={(event) => countsAsTap(event) && onPress(shape)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed, placeOf(shape)]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    width: BODY_SIZE.width,
    maxWidth: '100%',
    aspectRatio: BODY_SIZE.width / BODY_SIZE.height,
    alignSelf: 'center',
  },
  target: { position: 'absolute', borderRadius: radius.sm },
  pressed: { backgroundColor: colors.primarySoft, opacity: opacity.pressed },
});
