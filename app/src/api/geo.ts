import { geoContextSchema, type GeoContext } from '@incident/core/geo/context';
import type { Position } from '@incident/core/geo/distance';
import { currentLanguage } from '../i18n/language';
import { api } from './client';

type Options = {
  /** `at` was read from this device's clock, so the server should correct it. */
  fromClock?: boolean;
  signal?: AbortSignal;
};

export async function fetchGeoContext(
  position: Position,
  at: string,
  { fromClock, signal }: Options = {},
): Promise<GeoContext> {
  const params = {
    ...position,
    at,
    language: currentLanguage(),
    ...(fromClock && { sentAt: new Date().toISOString() }),
  };
  return geoContextSchema.parse((await api.get('/geo/context', { params, signal })).data);
}
