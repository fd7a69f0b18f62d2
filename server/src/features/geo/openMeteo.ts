import type { Position } from '@incident/core/geo/distance';
import type { WeatherReading } from '@incident/core/weather/describe';
import * as z from 'zod';
import { askSource } from './source';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
/** The archive trails today by up to six days; the forecast endpoint keeps 92 days of the past. */
const ARCHIVE_LAG_DAYS = 7;
const FORECAST_PAST_DAYS = 92;

const VARIABLES = ['temperature_2m', 'weather_code', 'wind_speed_10m', 'wind_direction_10m'] as const;
type Variable = (typeof VARIABLES)[number];

const series = z.array(z.number().nullable()).optional();
const replySchema = z.object({
  utc_offset_seconds: z.number().default(0),
  hourly_units: z
    .object({
      temperature_2m: z.string().optional(),
      wind_speed_10m: z.string().optional(),
    })
    .default({}),
  hourly: z.object({
    time: z.array(z.string()),
    temperature_2m: series,
    weather_code: series,
    wind_speed_10m: series,
    wind_direction_10m: series,
  }),
});

/** The weather at a place and time, or nothing when the source has no value for it. */
export async function fetchWeather(
  baseUrl: string,
  { lat, lng, at }: Position & { at: Date },
  now: Date,
  signal: AbortSignal,
): Promise<WeatherReading | undefined> {
  const dateAt = (shiftMs: number) => new Date(at.getTime() + shiftMs).toISOString().slice(0, 10);
  const params = {
    latitude: lat,
    longitude: lng,
    hourly: VARIABLES.join(','),
    start_date: dateAt(-HOUR_MS),
    end_date: dateAt(HOUR_MS),
    timezone: 'GMT',
    temperature_unit: 'celsius',
    wind_speed_unit: 'kmh',
  };
  for (const path of endpointsFor((now.getTime() - at.getTime()) / DAY_MS)) {
    const reply = await askSource(baseUrl, path, params, signal);
    const weather = reply === undefined ? undefined : readWeather(reply, at);
    if (weather) return weather;
  }
  return undefined;
}

/** Best first. An operator may hold only part of the past in either, so the other is tried too. */
function endpointsFor(ageDays: number): string[] {
  if (ageDays <= 1) return ['/v1/forecast'];
  if (ageDays <= ARCHIVE_LAG_DAYS) return ['/v1/forecast', '/v1/archive'];
  if (ageDays <= FORECAST_PAST_DAYS) return ['/v1/archive', '/v1/forecast'];
  return ['/v1/archive'];
}

/** Takes each value from the nearest hour that has one, at most an hour away. Throws on a foreign reply. */
export function readWeather(reply: unknown, at: Date): WeatherReading | undefined {
  const { hourly, hourly_units: units, utc_offset_seconds: offset } = replySchema.parse(reply);
  // Times are local and carry no offset of their own.
  const hours = hourly.time
    .map((time, index) => ({ index, gap: Math.abs(Date.parse(`${time}Z`) - offset * 1000 - at.getTime()) }))
    .filter(({ gap }) => gap <= HOUR_MS)
    .sort((a, b) => a.gap - b.gap);
  const valueOf = (variable: Variable) =>
    hours.map(({ index }) => hourly[variable]?.[index]).find((value) => value != null);

  const tempC = valueOf('temperature_2m');
  const code = valueOf('weather_code');
  const windKmh = valueOf('wind_speed_10m');
  const direction = valueOf('wind_direction_10m');
  const weather: WeatherReading = {
    // We ask for °C and km/h. A figure in another unit is left out rather than stored under ours.
    ...(tempC !== undefined && (units.temperature_2m ?? '°C') === '°C' && { tempC }),
    ...(code !== undefined && { code: Math.round(code) }),
    ...(windKmh !== undefined && (units.wind_speed_10m ?? 'km/h') === 'km/h' && { windKmh }),
    ...(direction !== undefined && { windDirDeg: Math.round(direction) % 360 }),
  };
  return Object.keys(weather).length > 0 ? weather : undefined;
}
