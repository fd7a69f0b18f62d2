import { randomUUID } from 'node:crypto';
import { newApiKeySchema, type ApiKey } from '@incident/core/integrations/apiKeys';
import { Refusal } from '@incident/core/problems';
import { id } from '@incident/core/records/values';
import type { Actor } from '@incident/core/rules/permissions';
import { HOUR } from '@incident/core/time/calendar';
import { z } from 'zod';
import { hashToken, newToken } from '../../foundation/auth/secrets';
import { requireRoom } from '../../foundation/records/limit';
import type { Api } from '../../foundation/http/api';
import type { Services } from '../../foundation/services';

type KeyActor = Actor & { keyId: string };

/** A key has a coordinator's rights, and writes in the name of the admin who made it. */
export async function actorForKey({ db, now }: Services, key: string): Promise<KeyActor | undefined> {
  const row = await db
    .selectFrom('api_keys')
    .selectAll()
    .where('hash', '=', hashToken(key))
    .executeTakeFirst();
  if (!row) return undefined;
  // Not on every call, or each read would wait for the disk.
  if (now() - (row.last_used_at ?? 0) > HOUR) {
    await db.updateTable('api_keys').set({ last_used_at: now() }).where('id', '=', row.id).execute();
  }
  return { uid: row.author_uid, orgId: row.org_id, role: 'coordinator', via: 'api', keyId: row.id };
}

/** On routes whose access is `apiKey`. */
export const keyIdOf = (actor: Actor) => (actor as KeyActor).keyId;

export function keyRoutes(api: Api, { db, writer }: Services) {
  const tags = ['API keys'];
  const config = { access: 'administer' } as const;

  api.get('/api-keys', { config, schema: { tags, summary: 'List keys' } }, async ({ actor }) => {
    const rows = await db
      .selectFrom('api_keys')
      .selectAll()
      .where('org_id', '=', actor.orgId)
      .orderBy('created_at')
      .execute();
    const items = rows.map((row): ApiKey => ({
      id: row.id,
      label: row.label,
      authorUid: row.author_uid,
      createdAt: new Date(row.created_at).toISOString(),
      lastUsedAt: row.last_used_at ? new Date(row.last_used_at).toISOString() : undefined,
    }));
    return { items };
  });

  api.post(
    '/api-keys',
    { config, schema: { tags, summary: 'Make a key; only this reply holds it', body: newApiKeySchema } },
    ({ actor, body: { label } }) =>
      writer.transact(actor.orgId, async (write) => {
        await requireRoom(write, 'api_keys');
        const created = { id: randomUUID(), label, key: `ik_${newToken()}` };
        const owner = { org_id: actor.orgId, author_uid: actor.uid, created_at: write.now };
        await write.db
          .insertInto('api_keys')
          .values({ id: created.id, label, hash: hashToken(created.key), ...owner })
          .execute();
        return created;
      }),
  );

  api.delete(
    '/api-keys/:id',
    { config, schema: { tags, summary: 'Revoke a key', params: z.object({ id }) } },
    async ({ actor, params }, reply) => {
      await db
        .deleteFrom('api_keys')
        .where('id', '=', params.id)
        .where('org_id', '=', actor.orgId)
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('not_found'));
      return reply.code(204).send();
    },
  );
}
