import { expect, test } from 'vitest';
import { boxOf, isEmpty, markOf, patchesOf } from '../src/photos/marks';

const photo = { width: 1600, height: 1200 };
const blur = (from: [number, number], to = from) =>
  markOf('blur', { x: from[0], y: from[1] }, { x: to[0], y: to[1] }, photo);

test('a blur covers the stroke in any direction, and stays on the photo', () => {
  expect(boxOf(blur([500.2, 400.2], [100.8, -50]))).toEqual({ x: 100, y: 0, width: 401, height: 401 });
  expect(isEmpty(blur([100, -500], [400, -200]))).toBe(true);
});

test('a tap or a flat swipe makes a whole mark', () => {
  expect(boxOf(blur([800, 600]))).toEqual({ x: 640, y: 440, width: 320, height: 320 });
  expect(boxOf(blur([200, 600], [900, 600]))).toEqual({ x: 200, y: 560, width: 700, height: 80 });
  const { from, to } = markOf('arrow', { x: 1590, y: 10 }, { x: 1590, y: 10 }, photo);
  expect([to, from.x < 1400, from.y > 200]).toEqual([{ x: 1590, y: 10 }, true, true]);
});

test('a blur keeps at most sixteen colours, and a small one only one', () => {
  expect(patchesOf(photo)).toEqual({ width: 4, height: 4 });
  expect(patchesOf({ width: 70, height: 12 })).toEqual({ width: 1, height: 1 });
});
