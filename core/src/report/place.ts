import type { GeoContext } from '../geo/context';
import type { Position } from '../geo/distance';
import { weatherSchema, type Incident } from '../records/incident';

type Place = Pick<Incident, 'lat' | 'lng' | 'address' | 'addressSource' | 'weather'>;

export function positionIn({ lat, lng }: Place): Position | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Whether `GET /geo/context` could add anything. */
export function needsLookup(place: Place): boolean {
  return positionIn(place) !== undefined && (!place.address || !place.weather);
}

/** What a lookup adds. It fills gaps only, so it can never replace what someone typed. */
export function lookedUpFields(place: Place, context: GeoContext): Place {
  const weather = weatherSchema.safeParse({ ...context, source: 'auto' });
  return {
    ...(!place.address &&
      context.address && {
        address: context.address,
        addressSource: context.addressStatus === 'approximate' ? 'approximate' : 'auto',
      }),
    ...(!place.weather && context.weatherStatus === 'found' && weather.success && { weather: weather.data }),
  };
}

/** Whether a gap is left that a source may still fill. */
export function isWorthRetrying(place: Place, { addressStatus, weatherStatus }: GeoContext): boolean {
  return (!place.address && addressStatus === 'failed') || (!place.weather && weatherStatus === 'failed');
}
