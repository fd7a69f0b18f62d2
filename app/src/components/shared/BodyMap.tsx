import { BODY_CAPTIONS, BODY_SHAPES, BODY_SIZE, type BodyShape } from '@incident/core/forms/bodyShapes';
import { BODY_PARTS, SIDES } from '@incident/core/forms/content/injury';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { colors, opacity, size } from '../../theme';
import { AppText } from '../kit/AppText';
import { countsAsTap } from '../kit/doubleTap';

const PALEST_HEAT = 0.2;
const CAPTION_WIDTH = 80;
const SIDE_CENTRES = { right: 40, left: 160 };

type Props = {
  /** Makes it a heat map. By ESAW part number, both sides together. */
  counts?: Readonly<Record<string, number>>;
  /** Answers to "body part and side". A part without a side marks both. */
  selected?: readonly string[];
  onPress: (shape: BodyShape) => void;
};

const across = (units: number) => `${(units / BODY_SIZE.width) * 100}%` as const;
const down = (units: number) => `${(units / BODY_SIZE.height) * 100}%` as const;

/** A shortcut for fingers and mice. Keyboards and screen readers use the list that must stand beside it. */
export function BodyMap({ counts, selected = [], onPress }: Props) {
  const { phrase } = useFormat();
  const highest = Math.max(1, ...Object.values(counts ?? {}));

  function heatOf({ code, part }: BodyShape): number {
    const count = counts?.[part];
    if (count) return PALEST_HEAT + ((1 - PALEST_HEAT) * count) / highest;
    return selected.includes(code) || selected.includes(part) ? 1 : 0;
  }

  const captions = [
    ...BODY_CAPTIONS.map(({ part, x, y }) => ({
      x,
      y,
      option: BODY_PARTS.find(({ code }) => code === part),
    })),
    ...SIDES.map((option) => ({ x: SIDE_CENTRES[option.code === 'left' ? 'left' : 'right'], y: 28, option })),
  ];

  return (
    <View aria-hidden style={styles.figure} testID="body-map">
      {captions.map(({ x, y, option }) => (
        <AppText
          key={option?.code}
          variant="small"
          align="center"
          allowFontScaling={false}
          style={[styles.caption, { left: across(x - CAPTION_WIDTH / 2), top: down(y) }]}
        >
          {option && phrase(option.label)}
        </AppText>
      ))}
      {BODY_SHAPES.map((shape) => (
        <Pressable
          key={shape.code}
          tabIndex={-1}
          testID={`body-${shape.code}`}
          onPress={(event) => countsAsTap(event) && onPress(shape)}
          style={({ pressed }) => [
            styles.shape,
            pressed && styles.pressed,
            {
              left: across(shape.x),
              top: down(shape.y),
              width: across(shape.width),
              height: down(shape.height),
              borderRadius: shape.radius,
            },
          ]}
        >
          <View style={[styles.heat, { opacity: heatOf(shape) }]} />
        </Pressable>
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
  shape: {
    position: 'absolute',
    overflow: 'hidden',
    backgroundColor: colors.page,
    borderWidth: size.hairline,
    borderColor: colors.off,
  },
  pressed: { opacity: opacity.pressed },
  heat: { flex: 1, backgroundColor: colors.primary },
  caption: { position: 'absolute', width: across(CAPTION_WIDTH) },
});
