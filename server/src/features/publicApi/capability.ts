import rateLimit from '@fastify/rate-limit';
import { observationTypes, type Observation } from '@incident/core/records/observation';
import { failWith, id, instant, name } from '@incident/core/records/values';
import { actionFilterSchema, actionMatcher } from '@incident/core/search/actionFilter';
import { incidentFilterSchema, incidentMatcher } from '@incident/core/search/incidentFilter';
import { allOf, isOneOf, listParam } from '@incident/core/search/params';
import { dayIn, MINUTE } from '@incident/core/time/calendar';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import type { Api } from '../../foundation/http/api';
import { listRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { withPublicAnswers } from './answers';
import { actorForKey, keyIdOf, keyRoutes } from './keys';
import { addResource, config, tags } from './resource';
import * as schemas from './schemas';
import { publicApiMigrations } from './tables';

export const callsPerMinute = 3000;

async function keyedRoutes(api: Api, services: Services) {
  const { db, now } = services;
  await api.register(rateLimit, {
    max: callsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: ({ actor }) => keyIdOf(actor),
  });

  addResource(api, services, {
    entity: 'incident',
    body: schemas.newIncident,
    reply: schemas.incidentReply,
    filter: incidentFilterSchema,
    matcher: (filter, { timeZone }) => incidentMatcher(filter, timeZone),
    present: (incidents, orgId) => withPublicAnswers(services, orgId, incidents),
  });

  addResource(api, services, {
    entity: 'action',
    body: schemas.newAction,
    reply: schemas.actionReply,
    // The reply promises an incident.
    serves: (action) => action.incidentId !== undefined,
    filter: actionFilterSchema.extend({ incidentId: id.optional() }),
    matcher: (filter, { timeZone }) =>
      allOf([
        actionMatcher(filter, dayIn(timeZone, now())),
        isOneOf(filter.incidentId, (action) => action.incidentId),
      ]),
  });

  addResource(api, services, {
    entity: 'observation',
    body: schemas.newObservation.extend({
      createdAt: instant
        .check((payload) => {
          if (Date.parse(payload.value) > now() + MINUTE) failWith(payload, 'in_future');
        })
        .optional(),
    }),
    reply: schemas.observationReply,
    filter: z.object({
      type: listParam(observationTypes).optional(),
      site: id.optional(),
      reference: name.optional(),
    }),
    matcher: ({ type, site, reference }) =>
      allOf<Observation>([
        isOneOf(type, (observation) => observation.type),
        isOneOf(site, (observation) => observation.siteId),
        reference && ((observation) => observation.reference === reference),
      ]),
  });

  for (const [entity, item] of [
    ['site', schemas.siteReply],
    ['member', schemas.memberReply],
  ] as const) {
    const response = { 200: z.object({ items: z.array(item as z.ZodType) }) };
    api.get(
      `/api/v1/${entity}s`,
      { config, schema: { tags, summary: `List ${entity}s, for their ids`, response } },
      async ({ actor }) => ({
        items: await listRecords(db, actor.orgId, entity),
      }),
    );
  }
}

export const publicApi: Capability = {
  migrations: publicApiMigrations,
  actorForKey,
  async routes(api, services) {
    keyRoutes(api, services);
    // A scope of its own, which is all that the rate limit covers.
    await api.register((scope) => keyedRoutes(scope, services));
  },
};
