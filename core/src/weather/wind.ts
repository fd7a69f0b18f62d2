/** Lowest speed of forces 1 to 12 in whole km/h, as in the KNMI and WMO tables. */
const FORCE_FROM_KMH = [1, 6, 12, 20, 29, 39, 50, 62, 75, 89, 103, 118];

export const MAX_BEAUFORT = FORCE_FROM_KMH.length;

/** Rounds first, so the force always agrees with the whole km/h shown beside it. */
export function beaufortOf(windKmh: number): number {
  return FORCE_FROM_KMH.filter((from) => Math.round(windKmh) >= from).length;
}

/** The speed that stands for a force someone estimated: the scale's own v = 0.836 B^1.5 m/s. */
export function kmhOfBeaufort(force: number): number {
  return Math.round(0.836 * force ** 1.5 * 3.6);
}

export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

/** The point that the wind blows from. */
export function compassPointOf(degrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(degrees / DEGREES_PER_POINT) % COMPASS_POINTS.length] ?? 'n';
}

export function degreesOf(point: CompassPoint): number {
  return COMPASS_POINTS.indexOf(point) * DEGREES_PER_POINT;
}
