import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors, size } from '../../theme';

/** The standard asks for four blank modules on every side. */
const QUIET_ZONE = 4;

export function QrCode({ text, label }: { text: string; label: string }) {
  const { side, modules } = useMemo(() => {
    const code = encode(text, { ecc: 'M', border: QUIET_ZONE });
    const squares = code.data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return { side: code.size, modules: squares.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size.qr} height={size.qr} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={colors.card} />
        <Path d={modules} fill={colors.primaryDark} />
      </Svg>
    </View>
  );
}
