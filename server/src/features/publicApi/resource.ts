import { Refusal } from '@incident/core/problems';
import type { Organisation } from '@incident/core/records/organisation';
import type { RecordOf } from '@incident/core/records/entities';
import { id } from '@incident/core/records/values';
import type { Test } from '@incident/core/search/params';
import { z } from 'zod';
import type { Api } from '../../foundation/http/api';
import { readOrganisation, requireVisible } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { createRecord } from './create';
import { pageParams, readPage, type Listed } from './page';

export const tags = ['Public API'];
export const config = { access: 'apiKey' } as const;

const headers = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional().describe('Makes it safe to send the call again'),
});

interface Resource<E extends Listed, Filter extends z.ZodObject> {
  entity: E;
  body: z.ZodType<Record<string, unknown>>;
  reply: z.ZodType;
  filter: Filter;
  matcher(filter: z.output<Filter>, organisation: Organisation): Test<RecordOf[E]>;
  /** Absent: every record of the kind. */
  serves?: Test<RecordOf[E]>;
  /** Takes out what the public API must not give. */
  present?(records: RecordOf[E][], orgId: string): Promise<RecordOf[E][]>;
}

/** List, read and create for one kind of record. */
export function addResource<E extends Listed, Filter extends z.ZodObject>(
  api: Api,
  services: Services,
  {
    entity,
    body,
    reply: item,
    filter,
    matcher,
    serves = () => true,
    present = async (records) => records,
  }: Resource<E, Filter>,
) {
  const { db } = services;
  const path = `/api/v1/${entity}s`;
  const presentOne = async (record: RecordOf[E]) => (await present([record], record.orgId))[0];
  // Strict, since a misspelt filter would pass for a list of matches.
  const querystring = z.strictObject({ ...(filter.shape as object), ...pageParams.shape });
  const page = z.object({ items: z.array(item), next: z.string().nullable() });

  api.get(
    path,
    {
      config,
      schema: {
        tags,
        summary: `List ${entity}s, in order of last change`,
        querystring,
        response: { 200: page },
      },
    },
    async ({ actor: { orgId }, query }) => {
      const matches = matcher(query as z.output<Filter>, await readOrganisation(db, orgId));
      const { items, next } = await readPage(db, orgId, entity, query, (one) => serves(one) && matches(one));
      return { items: await present(items, orgId), next };
    },
  );

  api.get(
    `${path}/:id`,
    {
      config,
      schema: { tags, summary: `Read an ${entity}`, params: z.object({ id }), response: { 200: item } },
    },
    async ({ actor, params }) => {
      const record = await requireVisible(db, actor, entity, params.id);
      if (!serves(record)) throw new Refusal('not_found');
      return presentOne(record);
    },
  );

  api.post(
    path,
    { config, schema: { tags, summary: `Create an ${entity}`, headers, body, response: { 201: item } } },
    async (request, reply) => {
      const record = await createRecord(
        services,
        request.actor,
        entity,
        request.body,
        request.headers['idempotency-key'],
      );
      return reply.code(201).send(await presentOne(record));
    },
  );
}
