export type Position = { lat: number; lng: number };
/** A position from a device, with how far off it may be, in metres, if the device said so. */
export type Fix = Position & { accuracyM?: number };

const EARTH_RADIUS_M = 6_371_000;
/** Wide enough for a large yard or plant whose site is pinned at its gate. */
const ON_SITE_M = 1000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function metresBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** How far north and east of `origin` a position lies, in metres. Good for the few kilometres of a sketch. */
export function offsetFrom(origin: Position, { lat, lng }: Position) {
  const degreesEast = ((lng - origin.lng + 540) % 360) - 180;
  return {
    north: radians(lat - origin.lat) * EARTH_RADIUS_M,
    east: radians(degreesEast) * EARTH_RADIUS_M * Math.cos(radians(origin.lat)),
  };
}

/** A fix that may be further off than a site is wide says nothing about which site this is. */
export const tellsSite = ({ accuracyM = 0 }: Partial<Fix>) => accuracyM <= ON_SITE_M;

/** The nearest site that has a position, if it is close enough to be the place itself. */
export function siteAt<Site extends Partial<Position>>(
  position: Position,
  sites: Iterable<Site>,
): Site | undefined {
  let nearest: Site | undefined;
  let shortest = ON_SITE_M;
  for (const site of sites) {
    if (site.lat === undefined || site.lng === undefined) continue;
    const metres = metresBetween(position, { lat: site.lat, lng: site.lng });
    if (metres <= shortest) [nearest, shortest] = [site, metres];
  }
  return nearest;
}
