import { formatNumber } from '@incident/core/text/format';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { colors, opacity, radius, space } from '../../theme';
import { AppText } from '../kit/AppText';

const WIDTH = 720;
const HEIGHT = 120;
/** One square of the grid is a thousandth of a degree, about a hundred metres from north to south. */
const SQUARE = 40;
const PIN = 'M0 0C-5-11-15-18-15-29A15 15 0 0 1 15-29C15-18 5-11 0 0Z';
const TIP = { x: WIDTH / 2, y: HEIGHT * 0.62 };

/** The meridians and parallels round the position, so that no map provider learns of it. */
function graticule(lat: number, lng: number): string {
  const lines = (length: number, through: number, degrees: number) => {
    const first = (through - degrees * 1000 * SQUARE) % SQUARE;
    return Array.from({ length: length / SQUARE + 2 }, (_, index) => first + index * SQUARE);
  };
  return [
    ...lines(WIDTH, TIP.x, lng).map((x) => `M${x} 0V${HEIGHT}`),
    ...lines(HEIGHT, TIP.y, -lat).map((y) => `M0 ${y}H${WIDTH}`),
  ].join('');
}

export function MapPin({ lat, lng }: { lat: number; lng: number }) {
  const t = useText('incidentDetail');
  const language = useLanguage();
  const degrees = (value: number) => `${formatNumber(Math.abs(value), language, 5)}°`;
  const position = `${degrees(lat)} ${lat < 0 ? t('south') : 'N'} · ${degrees(lng)} ${lng < 0 ? 'W' : t('east')}`;
  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label={t('pin', { position })}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Path d={graticule(lat, lng)} stroke={colors.fieldBorder} />
          <G transform={`translate(${TIP.x} ${TIP.y})`}>
            <Circle r={SQUARE / 2} fill={colors.card} opacity={opacity.pressed} />
            <Path d={PIN} fill={colors.primary} />
            <Circle cy={-29} r={6} fill={colors.card} />
          </G>
        </Svg>
      </View>
      <AppText variant="small" align="center" selectable style={styles.position}>
        {position}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.field, overflow: 'hidden', backgroundColor: colors.primarySoft },
  position: { padding: space.sm },
});
