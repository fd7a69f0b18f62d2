import * as z from 'zod';

/** The reply of `GET /geo/context`. Of all the statuses, only `failed` is worth asking again. */
export const geoContextSchema = z.object({
  address: z.string().optional(),
  tempC: z.number().optional(),
  code: z.number().int().optional(),
  windKmh: z.number().optional(),
  windDirDeg: z.number().int().optional(),
  addressStatus: z.enum(['found', 'approximate', 'no_data', 'failed']),
  weatherStatus: z.enum(['found', 'no_source', 'no_data', 'failed']),
});
export type GeoContext = z.infer<typeof geoContextSchema>;

const sourceState = z.enum(['connected', 'not_set', 'failing']);

/** The reply of `GET /geo/sources`. */
export const geoSourcesSchema = z.object({ weather: sourceState, geocoder: sourceState });
export type GeoSources = z.infer<typeof geoSourcesSchema>;
