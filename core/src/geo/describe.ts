import { formatNumber } from '../text/format';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { compassPointOf } from '../weather/wind';
import { metresBetween, offsetFrom, type Fix, type Position } from './distance';

/** Of latitude. A degree of longitude is shorter, so its last decimal claims a little more. */
const METRES_PER_DEGREE = 111_000;
const MOST_DECIMALS = 5;

/** As many decimals as the fix bears out: two for 3 km, four for 30 m. */
function decimalsFor(accuracyM = 1): number {
  return Math.max(0, Math.min(MOST_DECIMALS, Math.ceil(Math.log10(METRES_PER_DEGREE / accuracyM))));
}

export function describeCoordinates({ lat, lng, accuracyM }: Fix, language: Language): string {
  const t = translator('geo', language);
  const degrees = (value: number) => `${formatNumber(Math.abs(value), language, decimalsFor(accuracyM))}°`;
  return `${degrees(lat)} ${lat < 0 ? t('south') : 'N'} · ${degrees(lng)} ${lng < 0 ? 'W' : t('east')}`;
}

export function describeDistance(metres: number, language: Language): string {
  const whole = Math.round(metres);
  return whole < 1000 ? `${whole} m` : `${formatNumber(whole / 1000, language, whole < 10_000 ? 1 : 0)} km`;
}

export function describeAccuracy({ accuracyM }: Partial<Fix>, language: Language): string | undefined {
  if (accuracyM === undefined) return undefined;
  return translator('geo', language)('accuracy', { distance: describeDistance(accuracyM, language) });
}

/** Nothing when the site lies within what the fix may be off by: no direction could be told. */
export function describeFromSite(
  fix: Fix,
  site: Position & { name: string },
  language: Language,
): string | undefined {
  const metres = metresBetween(site, fix);
  if (metres <= (fix.accuracyM ?? 1)) return undefined;
  const t = translator('geo', language);
  const { north, east } = offsetFrom(site, fix);
  const direction = t(`towards.${compassPointOf((Math.atan2(east, north) * 180) / Math.PI + 360)}`);
  return t('fromSite', { distance: describeDistance(metres, language), direction, site: site.name });
}
