import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api } from './api';

const hashedName = /[.-][0-9a-f]{16,}[.@]/;

/** A browser that opens an address, as opposed to the app calling the API. */
export const asksForPage = ({ method, headers }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') &&
  !headers.authorization &&
  !!headers.accept?.includes('text/html');

export const sendWebApp = (reply: FastifyReply) => reply.sendFile('index.html');

/** Serves the web build. Any other address that a browser opens is one of the app's own screens. */
export async function serveWebApp(api: Api, root: string) {
  if (!existsSync(root)) api.log.warn(`Setting WEB_DIR: there is no web app in ${root}`);
  await api.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const immutable = hashedName.test(path.basename(file));
      response.setHeader('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });

  api.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, schema: { hide: true } },
    (request, reply) => {
      const file = request.params['*'];
      if (path.extname(file)) return reply.sendFile(file);
      return file === '' || asksForPage(request) ? sendWebApp(reply) : reply.callNotFound();
    },
  );
}
