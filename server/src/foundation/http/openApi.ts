import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { readVersion } from '../packagePath';
import { docsPrefix } from './access';
import type { Api } from './api';

/** The reference at /docs, made from the routes' own schemas. It loads nothing from elsewhere. */
export async function serveOpenApi(api: Api) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Incident reporting',
        version: readVersion(),
        description: 'JSON, with ISO 8601 times. An error is `{"error": {"code", "message", "field"}}`.',
      },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: 'The token from /auth/login' },
          apiKey: { type: 'http', scheme: 'bearer', description: 'An API key made by an admin' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  await api.register(swaggerUi, { routePrefix: docsPrefix, validatorUrl: false });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => api.swagger());
}
