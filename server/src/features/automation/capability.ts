import { randomUUID } from 'node:crypto';
import { newRuleSchema, type NewRule, type Rule } from '@incident/core/integrations/automation';
import { Refusal } from '@incident/core/problems';
import { id } from '@incident/core/records/values';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { requireRoom } from '../../foundation/records/limit';
import type { Db } from '../../foundation/db/tables';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { findRecord } from '../../foundation/records/read';
import { listRules, ruleMigrations } from './rules';
import { runRules } from './run';

const tags = ['Automation'];
const config = { access: 'administer' } as const;
const params = z.object({ id });

async function requireReferences({ db, orgId }: OrgWrite, { siteId, effect }: NewRule) {
  if (siteId && !(await findRecord(db, orgId, 'site', siteId)))
    throw new Refusal('unknown_site', { field: 'siteId' });
  if (effect.type === 'webhook') {
    await db
      .selectFrom('webhooks')
      .select('id')
      .where('org_id', '=', orgId)
      .where('id', '=', effect.webhookId)
      .executeTakeFirstOrThrow(() => new Refusal('not_found', { field: 'effect.webhookId' }));
  } else if (!(await findRecord(db, orgId, 'member', effect.memberUid))?.active) {
    throw new Refusal('unknown_member', { field: 'effect.memberUid' });
  }
}

async function requireRule(db: Db, orgId: string, ruleId: string): Promise<Rule> {
  const rule = (await listRules(db, orgId)).find((candidate) => candidate.id === ruleId);
  if (!rule) throw new Refusal('not_found');
  return rule;
}

export const automation: Capability = {
  migrations: ruleMigrations,
  subscribers: [runRules],

  routes(api, { db, writer }) {
    api.get('/automation-rules', { config, schema: { tags, summary: 'List rules' } }, async ({ actor }) => ({
      items: await listRules(db, actor.orgId),
    }));

    api.post(
      '/automation-rules',
      { config, schema: { tags, summary: 'Add a rule', body: newRuleSchema } },
      ({ actor, body }) =>
        writer.transact(actor.orgId, async (write) => {
          await requireRoom(write, 'automation_rules');
          await requireReferences(write, body);
          const row = { id: randomUUID(), org_id: actor.orgId, author_uid: actor.uid, created_at: write.now };
          await write.db
            .insertInto('automation_rules')
            .values({ ...row, definition: JSON.stringify(body), active: 1 })
            .execute();
          return requireRule(write.db, actor.orgId, row.id);
        }),
    );

    api.put(
      '/automation-rules/:id',
      {
        config,
        schema: { tags, summary: 'Change a rule, which then acts in your name', params, body: newRuleSchema },
      },
      ({ actor, params, body }) =>
        writer.transact(actor.orgId, async (write) => {
          const rule = await requireRule(write.db, actor.orgId, params.id);
          await requireReferences(write, body);
          await write.db
            .updateTable('automation_rules')
            .set({ definition: JSON.stringify(body), author_uid: actor.uid })
            .where('id', '=', rule.id)
            .execute();
          return requireRule(write.db, actor.orgId, rule.id);
        }),
    );

    api.patch(
      '/automation-rules/:id',
      {
        config,
        schema: {
          tags,
          summary: 'Switch a rule on or off',
          params,
          body: z.strictObject({ active: z.boolean() }),
        },
      },
      async ({ actor, params, body: { active } }) => {
        const rule = await requireRule(db, actor.orgId, params.id);
        await db
          .updateTable('automation_rules')
          .set({ active: Number(active) })
          .where('id', '=', rule.id)
          .execute();
        return { ...rule, active };
      },
    );

    api.delete(
      '/automation-rules/:id',
      { config, schema: { tags, summary: 'Delete a rule', params } },
      async ({ actor, params }, reply) => {
        const rule = await requireRule(db, actor.orgId, params.id);
        await db.deleteFrom('automation_rules').where('id', '=', rule.id).execute();
        return reply.code(204).send();
      },
    );
  },
};
