import { incidentFilterSchema } from '@incident/core/search/incidentFilter';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import type { Capability } from '../capability';
import { exportOptions, languageOf } from './exportOptions';
import { readRegister } from './readRegister';
import { spreadsheets } from './spreadsheets';

export const register: Capability = {
  routes(api, services) {
    api.get(
      '/exports/incidents',
      {
        config: { access: 'staff' },
        schema: {
          tags: ['KPIs'],
          summary: 'The incidents that pass a filter, as a spreadsheet',
          querystring: incidentFilterSchema.extend({
            ...exportOptions,
            format: z.enum(['xlsx', 'csv']).default('xlsx'),
          }),
        },
      },
      async ({ actor, query }, reply) => {
        const options = {
          language: await languageOf(services.db, actor, query),
          injuryData: query.injuries === 'true',
        };
        const { contentType, write } = spreadsheets[query.format];
        const content = write(await readRegister(services, actor.orgId, query, options));
        return reply
          .type(contentType)
          .header('content-disposition', contentDisposition(`incidents.${query.format}`))
          .send(content);
      },
    );
  },
};
