import { conditionOf, type Condition } from './conditions';
import { beaufortOf, compassPointOf, type CompassPoint } from './wind';

type Words = { en: string; nl: string };
type Language = keyof Words;

/** Any part may be missing: a source has gaps, and people enter only what they know. */
export type WeatherReading = { tempC?: number; code?: number; windKmh?: number; windDirDeg?: number };

const CONDITION_NAMES: Record<Condition, Words> = {
  clear: { en: 'clear', nl: 'onbewolkt' },
  mainlyClear: { en: 'mainly clear', nl: 'licht bewolkt' },
  partlyCloudy: { en: 'partly cloudy', nl: 'half bewolkt' },
  overcast: { en: 'overcast', nl: 'zwaar bewolkt' },
  fog: { en: 'fog', nl: 'mist' },
  freezingFog: { en: 'freezing fog', nl: 'aanvriezende mist' },
  lightDrizzle: { en: 'light drizzle', nl: 'lichte motregen' },
  drizzle: { en: 'drizzle', nl: 'motregen' },
  heavyDrizzle: { en: 'heavy drizzle', nl: 'dichte motregen' },
  freezingDrizzle: { en: 'freezing drizzle', nl: 'aanvriezende motregen' },
  lightRain: { en: 'light rain', nl: 'lichte regen' },
  rain: { en: 'rain', nl: 'regen' },
  heavyRain: { en: 'heavy rain', nl: 'zware regen' },
  freezingRain: { en: 'freezing rain', nl: 'ijzel' },
  lightSnow: { en: 'light snow', nl: 'lichte sneeuw' },
  snow: { en: 'snow', nl: 'sneeuw' },
  heavySnow: { en: 'heavy snow', nl: 'zware sneeuwval' },
  snowGrains: { en: 'snow grains', nl: 'motsneeuw' },
  lightShowers: { en: 'light showers', nl: 'lichte buien' },
  showers: { en: 'showers', nl: 'buien' },
  heavyShowers: { en: 'heavy showers', nl: 'zware buien' },
  snowShowers: { en: 'snow showers', nl: 'sneeuwbuien' },
  thunderstorm: { en: 'thunderstorm', nl: 'onweer' },
  hail: { en: 'thunderstorm with hail', nl: 'onweer met hagel' },
};

const POINT_NAMES: Record<CompassPoint, Words> = {
  n: { en: 'N', nl: 'N' },
  ne: { en: 'NE', nl: 'NO' },
  e: { en: 'E', nl: 'O' },
  se: { en: 'SE', nl: 'ZO' },
  s: { en: 'S', nl: 'Z' },
  sw: { en: 'SW', nl: 'ZW' },
  w: { en: 'W', nl: 'W' },
  nw: { en: 'NW', nl: 'NW' },
};

/** In lower case, or nothing for a code that we have no name for. */
export function describeCondition(code: number | undefined, language: Language): string | undefined {
  const condition = code === undefined ? undefined : conditionOf(code);
  return condition && CONDITION_NAMES[condition][language];
}

export function describeCompassPoint(point: CompassPoint, language: Language): string {
  return POINT_NAMES[point][language];
}

/** "SW 18 km/h (3 Bft)". A calm has no direction. */
export function describeWind({ windKmh, windDirDeg }: WeatherReading, language: Language): string {
  const from = windDirDeg === undefined ? '' : describeCompassPoint(compassPointOf(windDirDeg), language);
  if (windKmh === undefined) return from && `wind ${from}`;
  const force = beaufortOf(windKmh);
  const speed = `${Math.round(windKmh)} ${language === 'nl' ? 'km/u' : 'km/h'} (${force} Bft)`;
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
  return `${language === 'nl' ? digits.replace('.', ',') : digits} °C`;
}
