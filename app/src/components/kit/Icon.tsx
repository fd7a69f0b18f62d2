import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';
import { colors, fonts, iconSize } from '../../theme';

/** Write names out in full: the web build keeps only the glyphs that it finds quoted in the source. */
export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: keyof typeof iconSize; color?: string };

export function Icon({ name, size = 'md', color = colors.primary }: Props) {
  const side = iconSize[size];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color, fontSize: side, lineHeight: side, width: side }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fonts.icons, textAlign: 'center', userSelect: 'none', flexShrink: 0 },
});
