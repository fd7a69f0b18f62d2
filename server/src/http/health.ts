import { readStoreInfo } from '../db/open';
import type { Services } from '../services';
import type { Api } from './api';

export function healthRoutes(api: Api, { db, log }: Services) {
  const config = { access: 'public' } as const;

  api.get(
    '/health',
    { config, schema: { summary: 'Answers 200 when ready, and 503 while the database is out of reach' } },
    async (_request, reply) => {
      reply.header('cache-control', 'no-store');
      try {
        await readStoreInfo(db, 'format');
        return { status: 'ok' };
      } catch (error) {
        log.warn({ err: error }, 'not ready');
        return reply.code(503).send({ status: 'unavailable' });
      }
    },
  );

  api.get(
    '/health/live',
    { config, schema: { summary: 'Answers 200 while the process runs' } },
    (_request, reply) => reply.header('cache-control', 'no-store').send({ status: 'ok' }),
  );
}
