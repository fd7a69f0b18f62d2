import { id } from '@incident/core/records/values';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { documentFormats } from '../../foundation/documents/model';
import { renderers, sendDocument } from '../../foundation/documents/send';
import { readDossier } from './dossier';
import { incidentReport } from './incidentReport';
import { exportOptions, readExportOptions } from '../../foundation/documents/exportOptions';

const querystring = z.object({ format: z.enum(documentFormats), ...exportOptions });

export const incidentExport: Capability = {
  routes(api, services) {
    api.addHook('onClose', () => renderers.close());

    api.get(
      '/incidents/:id/export',
      {
        config: { access: 'export' },
        compress: false,
        schema: {
          tags: ['Export'],
          summary: 'The report of one incident',
          params: z.object({ id }),
          querystring,
        },
      },
      async ({ actor, session, params, query }, reply) => {
        const options = readExportOptions(query, session);
        const dossier = await readDossier(services, actor, params.id, options);
        const model = incidentReport(dossier, options.language);
        return sendDocument(reply, model, query.format, `incident-${dossier.answers.file.incident.number}`);
      },
    );
  },
};
