import { expect, test } from 'vitest';
import { describeCoordinates, describeFromSite } from '../src/geo/describe';

const quay = { lat: 51.922512, lng: 4.479234 };

test('coordinates have no more decimals than the fix bears out', () => {
  expect(describeCoordinates({ ...quay, accuracyM: 3000 }, 'en')).toBe('51.92° N · 4.48° E');
  expect(describeCoordinates({ ...quay, accuracyM: 30 }, 'nl')).toBe('51,9225° N · 4,4792° O');
  expect(describeCoordinates({ lat: -33.85678, lng: -70.1 }, 'en')).toBe('33.85678° S · 70.1° W');
});

test('the way from the site is told only where the fix is sharp enough for it', () => {
  const site = { name: 'Gate', lat: 60, lng: 4 };
  // At 60° north a thousandth of a degree is 111 m northwards, and half of that eastwards.
  expect(describeFromSite({ lat: 60.001, lng: 3.998 }, site, 'en')).toBe('157 m north-west of Gate');
  expect(describeFromSite({ lat: 59.98, lng: 4 }, site, 'nl')).toBe('2,2 km ten zuiden van Gate');
  expect(describeFromSite({ lat: 59.98, lng: 4, accuracyM: 3000 }, site, 'en')).toBeUndefined();
});
