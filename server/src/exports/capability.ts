import { id } from '@incident/core/records/values';
import { flagParam } from '@incident/core/search/params';
import { languages } from '@incident/core/text/define';
import { z } from 'zod';
import type { Capability } from '../capability';
import { documentFormats } from '../documents/model';
import { renderers, sendDocument } from '../documents/send';
import { readDossier } from './dossier';
import { incidentReport } from './incidentReport';

const querystring = z.object({
  format: z.enum(documentFormats),
  language: z.enum(languages).optional().describe("The member's own unless stated"),
  injuries: flagParam.optional().describe('Include injured persons, which is health data'),
});

export const incidentExport: Capability = {
  routes(api, services) {
    api.addHook('onClose', () => renderers.close());

    api.get(
      '/incidents/:id/export',
      {
        config: { access: 'staff' },
        compress: false,
        schema: {
          tags: ['Export'],
          summary: 'The report of one incident',
          params: z.object({ id }),
          querystring,
        },
      },
      async ({ actor, session, params, query }, reply) => {
        const dossier = await readDossier(services, actor, params.id);
        const language = query.language ?? session.member.language ?? 'en';
        const model = incidentReport(dossier, language, query.injuries === 'true');
        return sendDocument(reply, model, query.format, `incident-${dossier.sheet.file.incident.number}`);
      },
    );
  },
};
