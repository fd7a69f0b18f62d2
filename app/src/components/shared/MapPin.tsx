import { describeAccuracy, describeCoordinates, describeFromSite } from '@incident/core/geo/describe';
import { offsetFrom, type Fix, type Position } from '@incident/core/geo/distance';
import { positionIn } from '@incident/core/report/place';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { openMap } from '../../device/maps';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { colors, radius, size, space, touchRow } from '../../theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Stack } from '../kit/Stack';
import { toast } from '../kit/toast';
import { Touchable } from '../kit/Touchable';

const SIDE = size.thumbnail;
/** From the middle to the edge, less the room that the pin and the flag stand in. */
const REACH = SIDE / 2 - 16;
/** A sharp fix is not blown up to look like a rough one. */
const SMALLEST_REACH_M = 50;
const PIN = 'M0 0C-2-5-7-8-7-13A7 7 0 0 1 7-13C7-8 2-5 0 0Z';
const FLAG = 'M-1 0V-16H1L11-11.5L1-7V0Z';

/** North is up. The disc is where the device may have been, and the flag is the site. No map provider is asked. */
function Sketch({ fix, site }: { fix: Fix; site?: Position }) {
  const { north, east } = site ? offsetFrom(fix, site) : { north: 0, east: 0 };
  const { accuracyM = 0 } = fix;
  const scale =
    REACH / Math.max(SMALLEST_REACH_M, Math.max(Math.abs(north), Math.abs(east)) / 2, accuracyM * 0.75);
  const [x, y] = [(east * scale) / 2, (-north * scale) / 2];
  return (
    <View style={styles.sketch}>
      <Svg width={SIDE} height={SIDE} viewBox={`${-SIDE / 2} ${-SIDE / 2 - 6} ${SIDE} ${SIDE}`}>
        <Circle cx={-x} cy={-y} r={accuracyM * scale} fill={colors.card} stroke={colors.off} />
        {site && (
          <>
            <Path d={`M${-x} ${-y}L${x} ${y}`} stroke={colors.muted} strokeDasharray="2 3" />
            <Path d={FLAG} transform={`translate(${x} ${y})`} fill={colors.success} />
          </>
        )}
        <G transform={`translate(${-x} ${-y})`}>
          <Path d={PIN} fill={colors.primary} />
          <Circle cy={-13} r={2.5} fill={colors.card} />
        </G>
      </Svg>
    </View>
  );
}

/** A record's position, if it has one. A tap opens it on the device's own map. */
export function MapPin({ record }: { record: Partial<Fix> & { siteId?: string } }) {
  const t = useText('incidentDetail');
  const language = useLanguage();
  const site = useRecord('site', record.siteId);
  const position = positionIn(record);
  if (!position) return null;

  const fix = { ...position, accuracyM: record.accuracyM };
  const sitePosition = site && positionIn(site);
  const coordinates = describeCoordinates(fix, language);
  const notes = [
    describeAccuracy(fix, language),
    site && sitePosition && describeFromSite(fix, { ...sitePosition, name: site.name }, language),
  ].filter(Boolean);
  return (
    <Touchable
      role="link"
      aria-label={t('pin', { position: [coordinates, ...notes].join('. ') })}
      onPress={() => void openMap(position).catch(() => toast(t('noMap'), 'error'))}
      style={touchRow}
    >
      <Sketch fix={fix} site={sitePosition} />
      <Stack gap="xxs" grow>
        <AppText variant="label">{coordinates}</AppText>
        {notes.map((note) => (
          <AppText key={note} variant="caption">
            {note}
          </AppText>
        ))}
      </Stack>
      <Icon name="open-outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sketch: {
    marginVertical: space.xxs,
    borderRadius: radius.field,
    overflow: 'hidden',
    backgroundColor: colors.primarySoft,
  },
});
