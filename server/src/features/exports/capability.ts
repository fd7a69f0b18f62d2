import { Refusal } from '@incident/core/problems';
import { id } from '@incident/core/records/values';
import { allowIf, can } from '@incident/core/rules/permissions';
import { flagParam } from '@incident/core/search/params';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { exportOptions, readExportOptions } from '../../foundation/documents/exportOptions';
import { documentFormats } from '../../foundation/documents/model';
import { closeRenderers, sendDocument } from '../../foundation/documents/send';
import { sendSpooled } from '../../foundation/documents/sendSpooled';
import { workbookType } from '../../foundation/documents/workbook';
import { whileAsked } from '../../foundation/heavyWork';
import { requireVisible } from '../../foundation/records/read';
import { weightOfRegister } from '../../foundation/records/registerWeight';
import { readAccidentRegister, registerDocument, registerWorkbook } from './accidentRegister';
import { readDossier } from './dossier';
import { employerReport } from './employerReport';
import { incidentReport } from './incidentReport';
import { tellingOf } from './telling';

const reportQuery = z.object({
  format: z.enum(documentFormats),
  layout: z
    .enum(['standard', 'inspectorate'])
    .default('standard')
    .describe(
      "`inspectorate` is the employer's report with its improvement plan. It always holds injury data",
    ),
  ...exportOptions,
});

const registerQuery = z.object({
  format: z.enum(['pdf', 'xlsx']),
  year: z
    .string()
    .regex(/^\d{4}$/)
    .optional()
    .describe('All years unless stated'),
  names: flagParam.optional().describe("Include the injured persons' names"),
  language: exportOptions.language,
});

const shared = { config: { access: 'export' }, compress: false } as const;

export const incidentExport: Capability = {
  routes(api, services) {
    api.addHook('onClose', closeRenderers);

    api.get(
      '/incidents/:id/export',
      {
        ...shared,
        schema: {
          tags: ['Export'],
          summary: 'The report of one incident',
          params: z.object({ id }),
          querystring: reportQuery,
        },
      },
      async ({ actor, session, params, query }, reply) => {
        const forInspector = query.layout === 'inspectorate';
        if (forInspector && query.injuries === 'false') throw new Refusal('invalid', { field: 'injuries' });
        const { language, injuryData: isAsked } = readExportOptions(query, session);
        const injuryData = isAsked || forInspector;
        allowIf(!injuryData || can(actor, 'seeInjuries'));
        const { number } = await requireVisible(services.db, actor, 'incident', params.id);
        const [layout, name] = forInspector
          ? [employerReport, 'werkgeversrapportage']
          : [incidentReport, 'incident'];
        return sendDocument(services, reply, { name: `${name}-${number}`, format: query.format }, async () =>
          layout(tellingOf(await readDossier(services, actor, params.id, { injuryData }), language)),
        );
      },
    );

    api.get(
      '/exports/accident-register',
      {
        ...shared,
        schema: {
          tags: ['Export'],
          summary: 'The accident register. It is health data',
          querystring: registerQuery,
        },
      },
      async ({ actor, session, query }, reply) => {
        allowIf(can(actor, 'seeInjuries'));
        const { language } = readExportOptions(query, session);
        const { year } = query;
        const read = () =>
          readAccidentRegister(services, actor.orgId, { language, year, names: query.names === 'true' });
        const weight = await weightOfRegister(services.db, actor.orgId);
        const name = `accident-register${year ? `-${year}` : ''}`;
        if (query.format === 'pdf')
          return sendDocument(services, reply, { name, format: 'pdf', weight }, async () =>
            registerDocument(await read()),
          );
        return sendSpooled(reply, { name: `${name}.xlsx`, type: workbookType }, (spool) =>
          services.heavyWork.run(
            weight,
            actor.orgId,
            async () => spool.fill(registerWorkbook(await read())),
            whileAsked(reply),
          ),
        );
      },
    );
  },
};
