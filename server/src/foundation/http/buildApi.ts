import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { Refusal } from '@incident/core/problems';
import { photoLimits, parseOrRefuse } from '@incident/core/records/values';
import { MINUTE } from '@incident/core/time/calendar';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Capability } from '../capability';
import type { Services } from '../services';
import { acceptConnectionsFirst } from './acceptFirst';
import { enforceAccess } from './access';
import type { Api } from './api';
import { sendError } from './errors';
import { healthRoutes } from './health';
import { parseJsonBodies } from './jsonBody';
import { serveOpenApi } from './openApi';
import { logRequests } from './requestLog';
import { serveWebApp } from './webApp';

/** Forms and URL templates send `?from=&to=` for what was left open. */
const withoutEmpty = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function validatorFor({ schema, httpPart }: { schema: z.ZodType; httpPart?: string }) {
  return (input: unknown) => {
    try {
      return {
        value: parseOrRefuse(schema, httpPart === 'querystring' ? withoutEmpty(input as object) : input),
      };
    } catch (error) {
      if (error instanceof Refusal) return { error };
      throw error;
    }
  };
}

/** Nothing here asks for HTTPS unless the public address has it, so the app also opens on a local network. */
function securityHeaders(overHttps: boolean) {
  const local = ["'self'", 'blob:', 'data:'];
  return {
    // The access hook sets them on pages. On an idle sync they would outweigh the reply.
    global: false,
    contentSecurityPolicy: {
      directives: {
        imgSrc: local,
        connectSrc: local,
        fontSrc: local,
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: overHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: overHttps,
    originAgentCluster: overHttps,
  };
}

export async function buildApi(services: Services, capabilities: readonly Capability[]): Promise<Api> {
  const { settings } = services;
  const api: Api = Fastify({
    // Fastify's own info lines quote addresses, which hold tokens and search words.
    loggerInstance: services.log.child(
      {},
      { level: ['info', 'debug'].includes(settings.LOG_LEVEL) ? 'warn' : settings.LOG_LEVEL },
    ) as FastifyBaseLogger,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    bodyLimit: 1024 * 1024,
    // Enough for 10 MB at 50 kbit/s.
    requestTimeout: 30 * MINUTE,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorFor);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found'), request, reply));
  acceptConnectionsFirst(api);
  parseJsonBodies(api);
  logRequests(api, services.log);

  await api.register(helmet, securityHeaders(settings.PUBLIC_URL?.startsWith('https:') ?? false));
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    // The JSON parser inflates requests, up to the route's limit and no further.
    globalDecompression: false,
    // Below this, compressing saves a packet or two and costs more than all the rest of the request.
    threshold: 4096,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 }, chunkSize: 256 * 1024 },
    zlibOptions: { level: 3, chunkSize: 256 * 1024 },
  });
  // A route that takes more passes its own limits to `request.parts`.
  await api.register(multipart, { limits: { fileSize: photoLimits.bytes, files: 1, fields: 10, parts: 12 } });
  enforceAccess(api, services, capabilities.find((one) => one.actorForKey)?.actorForKey);
  await serveOpenApi(api);
  await serveWebApp(api, settings.WEB_DIR);

  healthRoutes(api, services);
  for (const { routes } of capabilities)
    if (routes) await api.register(async (scope) => routes(scope, services));
  return api;
}
