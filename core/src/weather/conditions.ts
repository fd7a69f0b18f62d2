/** Open-Meteo's subset of the WMO 4677 weather codes, by the name that we give each. */
const CONDITION_BY_CODE = {
  0: 'clear',
  1: 'mainlyClear',
  2: 'partlyCloudy',
  3: 'overcast',
  45: 'fog',
  48: 'freezingFog',
  51: 'lightDrizzle',
  53: 'drizzle',
  55: 'heavyDrizzle',
  56: 'freezingDrizzle',
  57: 'freezingDrizzle',
  61: 'lightRain',
  63: 'rain',
  65: 'heavyRain',
  66: 'freezingRain',
  67: 'freezingRain',
  71: 'lightSnow',
  73: 'snow',
  75: 'heavySnow',
  77: 'snowGrains',
  80: 'lightShowers',
  81: 'showers',
  82: 'heavyShowers',
  85: 'snowShowers',
  86: 'snowShowers',
  95: 'thunderstorm',
  96: 'hail',
  99: 'hail',
} as const;

export type Condition = (typeof CONDITION_BY_CODE)[keyof typeof CONDITION_BY_CODE];

/** The codes offered to someone who enters the weather by hand. */
export const MANUAL_CODES = [0, 2, 3, 45, 53, 63, 65, 66, 73, 95] as const;

export function conditionOf(code: number): Condition | undefined {
  const known: Partial<Record<number, Condition>> = CONDITION_BY_CODE;
  return known[code];
}
