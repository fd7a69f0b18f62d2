import { Refusal } from '@incident/core/problems';
import { id } from '@incident/core/records/values';
import { languageCodes } from '@incident/core/text/languages';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { workerPool } from '../../foundation/workerPool';
import { guestRoutes } from './guestRoutes';
import type { Print } from './poster.worker';
import {
  createPoster,
  describePoster,
  livePosters,
  placeOf,
  withdrawPoster,
  withdrawPostersOfDeletedSites,
} from './posters';
import { posterMigrations } from './tables';

const tags = ['Posters'];
const config = { access: 'administer' } as const;
const params = z.object({ id });
const newPoster = z.object({
  siteId: id,
  replaces: id.optional().describe('A poster that is withdrawn in the same step.'),
});

export const posters: Capability = {
  migrations: posterMigrations,
  subscribers: [withdrawPostersOfDeletedSites],

  async routes(api, services) {
    const { db, writer } = services;
    // Printed seldom, so the thread gives its memory back at once.
    const printers = workerPool<Print, Uint8Array>('features/posters/poster.worker.ts', {
      idleMilliseconds: 1,
    });
    api.addHook('onClose', () => printers.close());
    await api.register(async (scope) => guestRoutes(scope, services));

    api.get('/posters', { config, schema: { tags, summary: 'List posters in use' } }, async ({ actor }) => {
      const rows = await livePosters(db).where('org_id', '=', actor.orgId).orderBy('created_at').execute();
      return { items: rows.map((row) => describePoster(services, row)) };
    });

    api.post(
      '/posters',
      { config, schema: { tags, summary: 'Make a poster for a site', body: newPoster } },
      ({ actor, body: { siteId, replaces } }) =>
        writer.transact(actor.orgId, async (write) => {
          if (replaces) await withdrawPoster(write, replaces);
          return describePoster(services, await createPoster(write, siteId));
        }),
    );

    api.delete(
      '/posters/:id',
      { config, schema: { tags, summary: 'Withdraw a poster; its receipts keep working', params } },
      async ({ actor, params }, reply) => {
        await writer.transact(actor.orgId, (write) => withdrawPoster(write, params.id));
        return reply.code(204).send();
      },
    );

    api.get(
      '/posters/:id/pdf',
      {
        config,
        schema: {
          tags,
          summary: 'The poster as an A4 page',
          params,
          querystring: z.object({ language: z.enum(languageCodes).default('en') }),
        },
      },
      async ({ actor, params, query: { language } }, reply) => {
        const poster = await livePosters(db)
          .where('id', '=', params.id)
          .where('org_id', '=', actor.orgId)
          .executeTakeFirstOrThrow(() => new Refusal('not_found'));
        const { url } = describePoster(services, poster);
        const print = { ...(await placeOf(db, poster)), url, language };
        const pdf = await services.heavyWork.run('medium', actor.orgId, () => printers.run(print));
        return reply
          .type('application/pdf')
          .header('content-disposition', contentDisposition('poster.pdf'))
          .send(Buffer.from(pdf));
      },
    );
  },
};
