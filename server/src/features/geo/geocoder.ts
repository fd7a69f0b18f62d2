import type { Position } from '@incident/core/geo/distance';
import * as z from 'zod';
import { askSource } from './source';

const part = z.string().nullish();

const nominatimSchema = z.object({
  display_name: z.string(),
  name: part,
  address: z.record(z.string(), z.string()).default({}),
});
const photonSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({
        name: part,
        street: part,
        housenumber: part,
        district: part,
        city: part,
        county: part,
        countrycode: part,
      }),
    }),
  ),
});
/** How Nominatim says that there is nothing here, with status 200. */
const nothingHereSchema = z.object({ error: z.string() });
const replySchema = z.union([nominatimSchema, photonSchema, nothingHereSchema]);

const NUMBER_BEFORE_STREET = new Set(['au', 'ca', 'fr', 'gb', 'ie', 'lu', 'nz', 'us', 'za']);

type Parts = Partial<Record<'street' | 'number' | 'landmark' | 'town' | 'country', string | null>>;

export type Geocoder = (position: Position, signal: AbortSignal) => Promise<string | undefined>;

/**
 * Nominatim and Photon share `/reverse?lat&lon`. Nominatim needs `format` to answer in JSON and Photon
 * refuses that parameter, which tells them apart without a setting. No language is asked for: the local
 * name is the one on the street sign, and Photon refuses Dutch.
 */
export function createGeocoder(baseUrl: string): Geocoder {
  let dialects: Record<string, string>[] = [{ format: 'jsonv2' }, {}];
  return async ({ lat, lng }, signal) => {
    for (const dialect of dialects) {
      const reply = await askSource(baseUrl, '/reverse', { lat, lon: lng, ...dialect }, signal);
      if (reply === undefined) continue;
      const address = readAddress(reply);
      dialects = [dialect];
      return address;
    }
    throw new Error('The geocoder refused the request');
  };
}

/** A short address from either service's reply. Throws on a foreign reply. */
export function readAddress(reply: unknown): string | undefined {
  const parsed = replySchema.parse(reply);
  if ('error' in parsed) return undefined;
  if ('features' in parsed) {
    const place = parsed.features[0]?.properties;
    return (
      place &&
      joinParts({
        street: place.street,
        number: place.housenumber,
        landmark: place.name ?? place.district,
        town: place.city ?? place.county,
        country: place.countrycode,
      })
    );
  }
  const { address } = parsed;
  const short = joinParts({
    street: address.road ?? address.pedestrian,
    number: address.house_number,
    landmark: parsed.name || (address.neighbourhood ?? address.industrial ?? address.suburb),
    town: address.village ?? address.town ?? address.city ?? address.hamlet ?? address.municipality,
    country: address.country_code,
  });
  return short ?? (parsed.display_name || undefined);
}

function joinParts({ street, number, landmark, town, country }: Parts): string | undefined {
  const numberFirst = NUMBER_BEFORE_STREET.has(country?.toLowerCase() ?? '');
  const spot = street
    ? (numberFirst ? [number, street] : [street, number]).filter(Boolean).join(' ')
    : landmark;
  return [...new Set([spot, town])].filter(Boolean).join(', ') || undefined;
}
