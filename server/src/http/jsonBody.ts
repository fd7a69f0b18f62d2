import { Refusal } from '@incident/core/problems';
import { syncLimits } from '@incident/core/sync/protocol';
import type { Api } from './api';

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (levels === 0) return true;
  for (const item of Array.isArray(value) ? value : Object.values(value)) {
    if (typeof item === 'object' && isDeeperThan(levels - 1, item)) return true;
  }
  return false;
}

/** Fastify's parser, with a limit on nesting. Clients often label an empty body as JSON, so that is no body. */
export function parseJsonBodies(api: Api) {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null, undefined);
    void parse(request, bytes.toString(), (error, body) => {
      const max = syncLimits.nesting;
      done(error ?? (isDeeperThan(max, body) ? new Refusal('too_deep', { params: { max } }) : null), body);
    });
  });
}
