import type { Fix } from '@incident/core/geo/distance';

export type LocationUpdate = { status: 'found'; fix: Fix } | { status: 'off' } | { status: 'unavailable' };

export type LocationListener = (update: LocationUpdate) => void;

/** An older fix may be of another place: the depot that the van left this morning. */
export const RECENT_FIX_MS = 60_000;

type Coordinates = { latitude: number; longitude: number; accuracy: number | null };

/** Six decimals is a hand's width; more is noise. */
const tidy = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

export function positionOf({ latitude, longitude, accuracy }: Coordinates): LocationUpdate {
  // Android gives zero when it does not know, and iOS a negative number.
  const known = !!accuracy && accuracy > 0 && { accuracyM: Math.ceil(accuracy) };
  return { status: 'found', fix: { lat: tidy(latitude), lng: tidy(longitude), ...known } };
}
