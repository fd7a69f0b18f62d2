import { Refusal } from '@incident/core/problems';
import { can, type Actor, type Verb } from '@incident/core/rules/permissions';
import type { FastifyRequest } from 'fastify';
import { requireSession, type Session } from '../auth/sessions';
import type { Capability } from '../capability';
import { requireVisible } from '../records/read';
import type { Services } from '../services';
import type { Api } from './api';
import { asksForPage, sendWebApp } from './webApp';

/** A verb admits the members who have it throughout their organisation. */
export type Access = 'public' | 'member' | 'apiKey' | Verb;

export interface RouteEntry {
  method: string;
  url: string;
  access: Access;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Who is calling. Not set on public routes. */
    actor: Actor;
    /** Set on the routes for signed-in members. */
    session: Session;
  }
  interface FastifyInstance {
    routeTable: RouteEntry[];
  }
}

export const docsPrefix = '/docs';

/** The documentation's routes come from a plugin, which cannot declare their access. */
function accessOf(url: string | undefined, declared: Access | undefined): Access | undefined {
  return declared ?? (url === docsPrefix || url?.startsWith(`${docsPrefix}/`) ? 'public' : undefined);
}

export const bearerToken = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** The one check of who may call what. It runs before the body is read. */
export function enforceAccess(api: Api, services: Services, actorForKey: Capability['actorForKey']) {
  api.decorate('routeTable', []);
  api.decorateRequest('actor');
  api.decorateRequest('session');

  api.addHook('onRoute', (route) => {
    const access = accessOf(route.url, route.config?.access);
    if (!access) throw new Error(`${route.method} ${route.url} does not declare config.access`);
    for (const method of [route.method].flat()) api.routeTable.push({ method, url: route.url, access });
    if (access !== 'public') {
      route.schema = { ...route.schema, security: [{ [access === 'apiKey' ? 'apiKey' : 'session']: [] }] };
    }
  });

  api.addHook('onRequest', async (request, reply) => {
    if (request.url.includes('%00')) throw new Refusal('malformed');
    const { url, config } = request.routeOptions;
    const access = accessOf(url, config.access);
    if (request.is404 || access === 'public') return void reply.helmet();
    // A screen of the web app may have the same address as a route.
    if (access !== 'apiKey' && asksForPage(request)) {
      reply.helmet();
      return sendWebApp(reply);
    }

    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    const token = bearerToken(request);
    if (access === 'apiKey') {
      const actor = token && (await actorForKey?.(services, token));
      if (!actor) throw new Refusal('invalid_api_key');
      request.actor = actor;
      return;
    }
    if (!token) throw new Refusal('unauthorized');
    request.session = await requireSession(services, token);
    request.actor = request.session.actor;
    if (access === 'member' || (access && can(request.actor, access))) return;
    const { member } = request.session;
    if (member.awaitsTwoFactor && access && can(member, access)) throw new Refusal('two_factor_required');
    // An incident that the caller may not see is not there, whatever they ask of it.
    if (url?.startsWith('/incidents/:id'))
      await requireVisible(services.db, request.actor, 'incident', (request.params as { id: string }).id);
    throw new Refusal('forbidden');
  });
}
