import { incidentFilterSchema } from '@incident/core/search/incidentFilter';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { exportOptions, readExportOptions } from '../../foundation/documents/exportOptions';
import { readRegister } from './readRegister';
import { spreadsheets } from './spreadsheets';

export const register: Capability = {
  routes(api, services) {
    api.get(
      '/exports/incidents',
      {
        config: { access: 'export' },
        schema: {
          tags: ['Export'],
          summary: 'The incidents that pass a filter, as a spreadsheet',
          querystring: incidentFilterSchema.extend({
            ...exportOptions,
            format: z.enum(['xlsx', 'csv']).default('xlsx'),
          }),
        },
      },
      async ({ actor, session, query }, reply) => {
        const options = readExportOptions(query, session);
        const { contentType, write } = spreadsheets[query.format];
        const content = await write(await readRegister(services, actor.orgId, query, options));
        return reply
          .type(contentType)
          .header('content-disposition', contentDisposition(`incidents.${query.format}`))
          .send(content);
      },
    );
  },
};
