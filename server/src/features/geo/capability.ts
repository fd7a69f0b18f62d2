import { geoContextSchema, geoSourcesSchema } from '@incident/core/geo/context';
import { Refusal } from '@incident/core/problems';
import { instant, latitude, longitude } from '@incident/core/records/values';
import { correctClock } from '@incident/core/kinds/clock';
import { languages } from '@incident/core/text/languages';
import { MINUTE } from '@incident/core/time/calendar';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { createGeo } from './context';

const tags = ['Address and weather'];

/** Not `z.coerce`, which reads an empty parameter as zero: a real place in the Atlantic. */
const degrees = (range: z.ZodNumber) => z.string().trim().min(1).transform(Number).pipe(range);

const contextQuery = z.object({
  lat: degrees(latitude),
  lng: degrees(longitude),
  at: instant.optional().describe('The time that the weather is wanted for. Now by default.'),
  language: z.enum(languages).optional().describe("For an approximate address. The member's by default."),
  sentAt: instant.optional().describe("The caller's clock now, if `at` was read from it."),
});

/** For a caller whose clock is a little fast. */
const FUTURE_SLACK = 5 * MINUTE;

export const geo: Capability = {
  routes(api, services) {
    const lookUp = createGeo(services);

    api.get(
      '/geo/context',
      {
        config: { access: 'member' },
        schema: {
          tags,
          summary: 'Address and weather at a position',
          querystring: contextQuery,
          response: { 200: geoContextSchema },
        },
      },
      ({ actor, query: { lat, lng, at, sentAt, language } }) => {
        const now = services.now();
        const corrected = at && sentAt ? correctClock(at, { now, sentAt: Date.parse(sentAt) }) : at;
        const time = new Date(corrected ?? now);
        if (time.getTime() > now + FUTURE_SLACK) throw new Refusal('in_future', { field: 'at' });
        return lookUp.context(actor, { lat, lng }, time, language);
      },
    );

    api.get(
      '/geo/sources',
      {
        config: { access: 'administer' },
        schema: {
          tags,
          summary: 'Whether the weather source and the geocoder answer',
          response: { 200: geoSourcesSchema },
        },
      },
      () => lookUp.sources(),
    );
  },
};
