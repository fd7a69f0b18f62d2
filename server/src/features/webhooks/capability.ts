import { randomBytes, randomUUID } from 'node:crypto';
import { newWebhookSchema, type Webhook } from '@incident/core/integrations/webhooks';
import { Refusal } from '@incident/core/problems';
import { id } from '@incident/core/records/values';
import { z } from 'zod';
import { countAttempt } from '../../foundation/auth/throttle';
import { listRules } from '../automation/rules';
import { seal } from '../../foundation/auth/sealing';
import type { Capability } from '../../foundation/capability';
import { requireRoom } from '../../foundation/records/limit';
import type { Db } from '../../foundation/db/tables';
import { isRefusedAddress } from './call';
import { callSubscribedWebhooks, deliver, webhookJob } from './delivery';
import { webhookMigrations, type WebhookRow } from './tables';

const tags = ['Webhooks'];
const config = { access: 'administer' } as const;
const params = z.object({ id });
const testsPerQuarterHour = 100;

function present(row: WebhookRow): Webhook {
  return {
    id: row.id,
    event: row.event,
    url: row.url,
    active: row.active === 1,
    authorUid: row.author_uid ?? undefined,
    lastCalledAt: row.last_called_at ? new Date(row.last_called_at).toISOString() : undefined,
    lastStatus: row.last_status ?? undefined,
    lastFailure: row.last_failure ?? undefined,
  };
}

const webhooksOf = (db: Db, orgId: string) =>
  db.selectFrom('webhooks').selectAll().where('org_id', '=', orgId);

const requireWebhook = (db: Db, orgId: string, webhookId: string) =>
  webhooksOf(db, orgId)
    .where('id', '=', webhookId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));

export const webhooks: Capability = {
  migrations: webhookMigrations,
  subscribers: [callSubscribedWebhooks],
  jobs: [webhookJob],

  routes(api, services) {
    const { db, writer, settings } = services;

    api.get(
      '/webhooks',
      { config, schema: { tags, summary: 'List webhooks with their last status' } },
      async ({ actor }) => ({
        items: (await webhooksOf(db, actor.orgId).orderBy('created_at').execute()).map(present),
      }),
    );

    api.post(
      '/webhooks',
      {
        config,
        schema: { tags, summary: 'Add a webhook; only this reply holds its secret', body: newWebhookSchema },
      },
      async ({ actor, body }) => {
        if (await isRefusedAddress(body.url, settings.WEBHOOK_ALLOWED_HOSTS)) {
          throw new Refusal('private_address', { field: 'url' });
        }
        const secret = `whsec_${randomBytes(32).toString('base64')}`;
        const row = await writer.transact(actor.orgId, async (write) => {
          await requireRoom(write, 'webhooks');
          return write.db
            .insertInto('webhooks')
            .values({
              ...body,
              id: randomUUID(),
              org_id: actor.orgId,
              author_uid: actor.uid,
              secret: seal(services.settings, secret),
              active: 1,
              created_at: write.now,
            })
            .returningAll()
            .executeTakeFirstOrThrow();
        });
        return { ...present(row), secret };
      },
    );

    api.patch(
      '/webhooks/:id',
      {
        config,
        schema: {
          tags,
          summary: 'Switch a webhook on or off',
          params,
          body: z.strictObject({ active: z.boolean() }),
        },
      },
      async ({ actor, params, body }) => {
        const row = await requireWebhook(db, actor.orgId, params.id);
        const active = Number(body.active);
        await db.updateTable('webhooks').set({ active }).where('id', '=', row.id).execute();
        return present({ ...row, active });
      },
    );

    api.post(
      '/webhooks/:id/test',
      { config, schema: { tags, summary: 'Send one signed test call, and give the outcome', params } },
      async ({ actor: { orgId }, params }) => {
        const row = await requireWebhook(db, orgId, params.id);
        await countAttempt(services, [{ key: `webhook test ${orgId}`, max: testsPerQuarterHour }]);
        const message = { messageId: `msg_${randomUUID()}`, body: JSON.stringify({ event: 'test', orgId }) };
        return present(await deliver(services, row, message));
      },
    );

    api.delete(
      '/webhooks/:id',
      { config, schema: { tags, summary: 'Delete a webhook', params } },
      async ({ actor: { orgId }, params }, reply) => {
        await writer.transact(orgId, async (write) => {
          const row = await requireWebhook(write.db, orgId, params.id);
          const rules = await listRules(write.db, orgId);
          if (rules.some(({ effect }) => effect.type === 'webhook' && effect.webhookId === row.id)) {
            throw new Refusal('webhook_in_use');
          }
          await write.db.deleteFrom('webhooks').where('id', '=', row.id).execute();
        });
        return reply.code(204).send();
      },
    );
  },
};
