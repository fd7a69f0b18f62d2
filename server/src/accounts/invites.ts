import { randomInt } from 'node:crypto';
import { inviteCode, inviteCodeLength, newInviteSchema, type Invite } from '@incident/core/accounts/protocol';
import { Refusal } from '@incident/core/problems';
import { DAY } from '@incident/core/time/calendar';
import { z } from 'zod';
import type { Db, Tables } from '../db/tables';
import type { Api } from '../http/api';
import type { Services } from '../services';

const lifetime = 14 * DAY;
/** Without the characters that are mistaken for each other: 0 and O; 1, I and L. */
const alphabet = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const newCode = () =>
  Array.from({ length: inviteCodeLength }, () => alphabet[randomInt(alphabet.length)]).join('');

export const isLocalOnly = (url: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

export async function requireOpenInvite(db: Db, code: string, now: number): Promise<Tables['invites']> {
  const invite = await db.selectFrom('invites').selectAll().where('code', '=', code).executeTakeFirst();
  const field = 'inviteCode';
  if (!invite) throw new Refusal('invite_unknown', { field });
  if (invite.used_by) throw new Refusal('invite_used', { field });
  if (invite.expires_at <= now) throw new Refusal('invite_expired', { field });
  return invite;
}

export function inviteRoutes(api: Api, { db, now, publicUrl }: Services) {
  const config = { access: 'administer' } as const;
  const tags = ['Members'];
  const describe = ({ code, role, expires_at, used_by }: Tables['invites']): Invite => ({
    code,
    role,
    expiresAt: new Date(expires_at).toISOString(),
    link: `${publicUrl()}/join?code=${code}`,
    localOnly: isLocalOnly(publicUrl()),
    usedBy: used_by ?? undefined,
  });

  api.post(
    '/invites',
    { config, schema: { tags, summary: 'Make an invite code for one person', body: newInviteSchema } },
    async ({ actor, body }) => {
      const invite = {
        code: newCode(),
        org_id: actor.orgId,
        role: body.role,
        expires_at: now() + lifetime,
        used_by: null,
      };
      await db.insertInto('invites').values(invite).execute();
      return describe(invite);
    },
  );

  api.get(
    '/invites',
    { config, schema: { tags, summary: 'List unexpired invites, newest first' } },
    async ({ actor }) => {
      const rows = await db
        .selectFrom('invites')
        .selectAll()
        .where('org_id', '=', actor.orgId)
        .where('expires_at', '>', now())
        .orderBy('expires_at', 'desc')
        .execute();
      return { items: rows.map(describe) };
    },
  );

  api.delete(
    '/invites/:code',
    { config, schema: { tags, summary: 'Revoke an invite', params: z.object({ code: inviteCode }) } },
    async ({ actor, params }, reply) => {
      const revoked = await db
        .deleteFrom('invites')
        .where('code', '=', params.code)
        .where('org_id', '=', actor.orgId)
        .returning('code')
        .executeTakeFirst();
      if (!revoked) throw new Refusal('not_found');
      return reply.code(204).send();
    },
  );
}
