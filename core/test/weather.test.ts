import { expect, test } from 'vitest';
import { describeWeather } from '../src/weather/describe';
import { beaufortOf, compassPointOf, kmhOfBeaufort, MAX_BEAUFORT } from '../src/weather/wind';

test('describes a full reading in both languages', () => {
  const weather = { tempC: 12, code: 3, windKmh: 18, windDirDeg: 240 };
  expect(describeWeather(weather, 'en')).toBe('12 °C, overcast · SW 18 km/h (3 Bft)');
  expect(describeWeather(weather, 'nl')).toBe('12 °C, zwaar bewolkt · ZW 18 km/u (3 Bft)');
});

test('leaves out what is not known, and keeps zeroes', () => {
  expect(describeWeather({ tempC: -3.54 }, 'nl')).toBe('-3,5 °C');
  expect(describeWeather({ tempC: -0.01, code: 0 }, 'en')).toBe('0 °C, clear');
  expect(describeWeather({ code: 42, windKmh: 0, windDirDeg: 90 }, 'en')).toBe('0 km/h (0 Bft)');
  expect(describeWeather({ windDirDeg: 90 }, 'nl')).toBe('wind O');
  expect(describeWeather({}, 'en')).toBe('');
});

test('the force changes at the edges of the Beaufort table', () => {
  expect([0.4, 1, 19.4, 19.5, 49, 50, 117, 118, 300].map(beaufortOf)).toEqual([0, 1, 3, 4, 6, 7, 11, 12, 12]);
});

test('an estimated force reads back as the same force', () => {
  for (let force = 0; force <= MAX_BEAUFORT; force++) expect(beaufortOf(kmhOfBeaufort(force))).toBe(force);
});

test('north wraps round', () => {
  expect([0, 22, 23, 337, 338, 360].map(compassPointOf)).toEqual(['n', 'n', 'ne', 'nw', 'n', 'n']);
});
