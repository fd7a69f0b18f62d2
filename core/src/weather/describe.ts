import { withDecimalMark } from '../text/format';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { conditionOf } from './conditions';
import { beaufortOf, compassPointOf, type CompassPoint } from './wind';

/** Any part may be missing: a source has gaps, and people enter only what they know. */
export type WeatherReading = { tempC?: number; code?: number; windKmh?: number; windDirDeg?: number };

/** In lower case, or nothing for a code that we have no name for. */
export function describeCondition(code: number | undefined, language: Language): string | undefined {
  const condition = code === undefined ? undefined : conditionOf(code);
  return condition && translator('weather', language)(`condition.${condition}`);
}

export function describeCompassPoint(point: CompassPoint, language: Language): string {
  return translator('weather', language)(`from.${point}`);
}

/** "SW 18 km/h (3 Bft)". A calm has no direction. */
export function describeWind({ windKmh, windDirDeg }: WeatherReading, language: Language): string {
  const t = translator('weather', language);
  const from = windDirDeg === undefined ? '' : describeCompassPoint(compassPointOf(windDirDeg), language);
  if (windKmh === undefined) return from && t('direction', { from });
  const force = beaufortOf(windKmh);
  const speed = t('speed', { speed: Math.round(windKmh), force });
  return from && force > 0 ? `${from} ${speed}` : speed;
}

/** "12 °C, overcast · SW 18 km/h (3 Bft)", leaving out what is not known. */
export function describeWeather(weather: WeatherReading, language: Language): string {
  const temperature = weather.tempC === undefined ? '' : describeTemperature(weather.tempC, language);
  const sky = [temperature, describeCondition(weather.code, language)].filter(Boolean).join(', ');
  return [sky, describeWind(weather, language)].filter(Boolean).join(' · ');
}

/** Keeps one decimal: around freezing it tells ice from water. */
function describeTemperature(tempC: number, language: Language): string {
  const digits = String(Math.round(tempC * 10) / 10);
  return `${withDecimalMark(digits, language)} °C`;
}
