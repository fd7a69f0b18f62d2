import { incidentFilterSchema } from '@incident/core/search/incidentFilter';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { exportOptions, readExportOptions } from '../../foundation/documents/exportOptions';
import { sendSpooled } from '../../foundation/documents/sendSpooled';
import { openSpool, type Spool } from '../../foundation/files/spool';
import { whileAsked } from '../../foundation/heavyWork';
import { weightOfRegister } from '../../foundation/records/registerWeight';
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
      async ({ actor: { orgId }, session, query }, reply) => {
        const options = { ...readExportOptions(query, session), signal: whileAsked(reply) };
        const { type, write } = spreadsheets[query.format];
        async function make(file: Spool) {
          const spool = await openSpool();
          try {
            const content = await readRegister(services, orgId, query, { ...options, spool });
            await file.fill(write(content, options.language));
          } finally {
            await spool.close();
          }
        }
        const weight = await weightOfRegister(services.db, orgId);
        return sendSpooled(reply, { name: `incidents.${query.format}`, type }, (file) =>
          services.heavyWork.run(weight, orgId, () => make(file), options.signal),
        );
      },
    );
  },
};
