import { readStoreInfo } from '../db/open';
import type { Services } from '../services';
import type { Api } from './api';

export function healthRoutes(api: Api, { db, log, damage, lostFiles }: Services) {
  const config = { access: 'public' } as const;

  api.get(
    '/health',
    {
      config,
      schema: { summary: 'Answers 200 when ready, and 503 while the database is out of reach or damaged' },
    },
    async (_request, reply) => {
      reply.header('cache-control', 'no-store');
      try {
        await readStoreInfo(db, 'format');
      } catch (error) {
        log.warn({ err: error }, 'not ready');
        if (!damage.has('database')) return reply.code(503).send({ status: 'unavailable' });
      }
      const found = { database: damage.has('database'), records: damage.has('record'), files: lostFiles.any };
      const damaged = Object.entries(found).flatMap(([part, isDamaged]) => (isDamaged ? part : []));
      if (damaged.length === 0) return { status: 'ok' };
      // Traffic is routed by this answer, and one bad record or file must not take every server out.
      return reply.code(found.database ? 503 : 200).send({ status: 'damaged', damaged });
    },
  );

  api.get(
    '/health/live',
    { config, schema: { summary: 'Answers 200 while the process runs' } },
    (_request, reply) => reply.header('cache-control', 'no-store').send({ status: 'ok' }),
  );
}
