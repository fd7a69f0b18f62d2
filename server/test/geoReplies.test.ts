import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readAddress } from '../src/features/geo/geocoder';
import { readWeather } from '../src/features/geo/openMeteo';

const hourly = (values: object, units = {}) => ({
  utc_offset_seconds: 3600,
  hourly_units: units,
  hourly: { time: ['2027-01-05T08:00', '2027-01-05T09:00', '2027-01-05T10:00'], ...values },
});
const at = new Date('2027-01-05T07:40:00Z');

test('weather comes from the nearest hour, and from the other neighbour in a gap', () => {
  const reply = hourly({
    temperature_2m: [1, 0, 3],
    wind_speed_10m: [10, null, 30],
    weather_code: [null, null, 61],
  });
  expect(readWeather(reply, at)).toEqual({ tempC: 0, windKmh: 10 });
});

test('a figure in another unit is not taken for ours', () => {
  const reply = hourly(
    { temperature_2m: [50, 50, 50], wind_speed_10m: [5, 5, 5] },
    { temperature_2m: '°F', wind_speed_10m: 'm/s' },
  );
  expect(readWeather(reply, at)).toBeUndefined();
});

const recordings = new URL('../../../shared/data/services/', import.meta.url);
const recorded = (name: string): unknown =>
  JSON.parse(readFileSync(new URL(`${name}.json`, recordings), 'utf8'));

describe.skipIf(!existsSync(recordings))(
  'recorded replies (skipped when the public test files are absent)',
  () => {
    test.each([
      ['nominatim_reverse_error', undefined],
      ['nominatim_reverse_tokyo', 'Sarue 1-chome, Koto'],
      ['nominatim_reverse_washington', 'H Street Northwest, Washington'],
      ['photon_reverse_0_0', 'Soul Buoy'],
      ['photon_reverse_lamspringe', 'Evensener Dorfstraße, Lamspringe'],
      ['photon_reverse_washington', '800 Black Lives Matter Plaza Northwest, Washington'],
    ])('%s', (name, address) => expect(readAddress(recorded(name))).toBe(address));

    test('the archive reply gives the two values that it has, read in its own zone', () => {
      const weather = readWeather(recorded('open_meteo_archive_nl'), new Date('1953-01-30T23:10:00Z'));
      expect(weather).toEqual({ tempC: 5.5, windKmh: 23.7 });
    });

    test('the forecast reply gives all four, and nothing outside its hours', () => {
      const reply = recorded('open_meteo_hourly_aalborg');
      expect(readWeather(reply, new Date('2026-01-22T11:00:00Z'))).toEqual({
        tempC: 0.5,
        code: 3,
        windKmh: 29.5,
        windDirDeg: 96,
      });
      expect(readWeather(reply, new Date('2026-01-21T11:00:00Z'))).toBeUndefined();
    });
  },
);
