import {
  erasureSchema,
  findingsQuerySchema,
  peopleQuerySchema,
  personExportSchema,
  privacyLimits,
  retentionSchema,
  retentionYears,
  type Findings,
  type Retention,
} from '@incident/core/privacy/protocol';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { documentFormats } from '../../foundation/documents/model';
import { sendDocument } from '../../foundation/documents/send';
import { weightOfRegister } from '../../foundation/records/registerWeight';
import { eraseInSlices } from './eraseInSlices';
import { findPeople, findPerson } from './find';
import { personReport } from './personReport';
import { dailyRetention, previewRetention, readRetention, retentionJob, setRetention } from './retention';
import { privacyMigrations } from './tables';

const tags = ['Privacy'];
const config = { access: 'administer' } as const;

/** Names travel in bodies, since a proxy may log addresses. */
export const privacy: Capability = {
  migrations: privacyMigrations,
  jobs: [retentionJob],
  periodic: [dailyRetention],

  routes(api, services) {
    const { db, writer } = services;

    api.post(
      '/privacy/people',
      {
        config,
        schema: { tags, summary: 'Find people by name, address or number', body: peopleQuerySchema },
      },
      async ({ actor, body }) => ({ items: await findPeople(db, actor.orgId, body.query) }),
    );

    api.post(
      '/privacy/findings',
      { config, schema: { tags, summary: 'List what holds or names a person', body: findingsQuerySchema } },
      async ({ actor, body }): Promise<Findings> => {
        const { terms, items } = await findPerson(db, actor.orgId, body.name, body.language);
        return {
          terms,
          items: items.slice(0, privacyLimits.places).map(({ part, texts, ...finding }) => finding),
          more: items.length > privacyLimits.places,
        };
      },
    );

    api.post(
      '/privacy/export',
      {
        config,
        schema: {
          tags,
          summary: 'The chosen findings as a document',
          querystring: z.object({ format: z.enum(documentFormats).default('docx') }),
          body: personExportSchema,
        },
      },
      async ({ actor, query, body }, reply) =>
        sendDocument(
          services,
          reply,
          { name: 'personal-data', format: query.format, weight: await weightOfRegister(db, actor.orgId) },
          () => personReport(services, actor.orgId, body),
        ),
    );

    api.post(
      '/privacy/erasures',
      { config, schema: { tags, summary: 'Erase a person from the chosen findings', body: erasureSchema } },
      async ({ actor, body }, reply) => {
        await eraseInSlices(services, actor, body.keys, body.terms);
        return reply.code(204).send();
      },
    );

    api.get(
      '/privacy/retention',
      { config, schema: { tags, summary: 'The retention period' } },
      async ({ actor }): Promise<Retention> => ({
        years: (await readRetention(db, actor.orgId))?.years ?? null,
      }),
    );

    api.get(
      '/privacy/retention/preview',
      {
        config,
        schema: {
          tags,
          summary: 'What a retention period would erase now',
          querystring: z.object({ years: z.coerce.number().pipe(retentionYears) }),
        },
      },
      ({ actor, query }) => previewRetention(services, actor.orgId, query.years),
    );

    api.put(
      '/privacy/retention',
      {
        config,
        schema: { tags, summary: 'Set the retention period, or switch it off', body: retentionSchema },
      },
      async ({ actor, body }): Promise<Retention> => {
        await writer.transact(actor.orgId, (write) => setRetention(write, body.years));
        return body;
      },
    );
  },
};
