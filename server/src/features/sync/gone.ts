import type { Entity } from '@incident/core/records/entities';
import { id } from '@incident/core/records/values';
import { GONE_IDS_PER_CALL, type Gone } from '@incident/core/sync/gone';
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
};
