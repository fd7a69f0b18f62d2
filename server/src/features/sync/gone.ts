import type { Entity } from '@incident/core/records/entities';
import { erasuresIn } from '@incident/core/records/erasure';
import { canSeeField } from '@incident/core/access/sensitivity';
import { id, instant } from '@incident/core/records/values';
import { GONE_IDS_PER_CALL, type ErasedFields, type Gone } from '@incident/core/sync/gone';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';

const querystring = z.object({
  ids: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(id).max(GONE_IDS_PER_CALL))
    .describe('Comma-separated ids that the device still names, and that its copy lacks.'),
  upTo: z.coerce.number().int().min(0).describe('`pulled.version` of the last complete pull.'),
});

const erasedQuery = z.object({
  ids: querystring.shape.ids.describe(
    'Comma-separated ids of records of which the device holds earlier values.',
  ),
  after: instant.optional().describe("The organisation's `erasedAt` when the device last asked."),
});

/** It tells a member no more about an id than pushing a change to it would. */
export const goneRoute: NonNullable<Capability['routes']> = (api, { db }) => {
  api.get(
    '/sync/gone',
    {
      config: { access: 'member' },
      schema: { tags: ['Sync'], summary: 'Which of these records were deleted', querystring },
    },
    async ({ actor, query }): Promise<Gone> => {
      const rows = await db
        .selectFrom('records')
        .select(['entity', 'id', 'size', 'created_seq'])
        .where('org_id', '=', actor.orgId)
        .where('id', 'in', query.ids)
        .execute();
      const named = (found: typeof rows) =>
        found.map((row) => ({ entity: row.entity as Entity, id: row.id }));
      return {
        deleted: named(rows.filter(({ size }) => size === 0)),
        withheld: named(rows.filter(({ size, created_seq }) => size > 0 && created_seq <= query.upTo)),
      };
    },
  );

  api.get(
    '/sync/erased',
    {
      config: { access: 'member' },
      schema: {
        tags: ['Sync'],
        summary: 'Which fields of these records lost a name',
        querystring: erasedQuery,
      },
    },
    async ({ actor, query: { ids, after = '' } }): Promise<ErasedFields> => {
      const rows = await db
        .selectFrom('records')
        .select(['entity', 'id', 'stamps'])
        .where('org_id', '=', actor.orgId)
        .where('id', 'in', ids)
        .execute();
      return {
        erased: rows.flatMap(({ entity, id, stamps }) =>
          erasuresIn(JSON.parse(stamps ?? '{}'))
            .filter(({ field, at }) => at > after && canSeeField(actor, entity, field))
            .map(({ field }) => ({ id, field })),
        ),
      };
    },
  );
};
