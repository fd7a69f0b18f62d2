import {
  inviteCode,
  inviteCodeLength,
  joinsAsCrew,
  newInviteSchema,
  type Invite,
} from '@incident/core/accounts/protocol';
import { Refusal } from '@incident/core/problems';
import { hasSites, isActiveAdmin } from '@incident/core/rules/members';
import type { Member } from '@incident/core/records/member';
import { allowIf } from '@incident/core/rules/permissions';
import { DAY } from '@incident/core/time/calendar';
import { z } from 'zod';
import type { Db, Tables } from '../../foundation/db/tables';
import type { Api } from '../../foundation/http/api';
import { isLocalOnly } from '../../foundation/http/localOnly';
import type { Services } from '../../foundation/services';
import { newCode } from '../../foundation/auth/secrets';

export const inviteLifetime = 14 * DAY;

export async function requireOpenInvite(db: Db, code: string, now: number): Promise<Tables['invites']> {
  const invite = await db.selectFrom('invites').selectAll().where('code', '=', code).executeTakeFirst();
  const field = 'inviteCode';
  if (!invite) throw new Refusal('invite_unknown', { field });
  if (invite.used_by) throw new Refusal('invite_used', { field });
  if (invite.expires_at <= now) throw new Refusal('invite_expired', { field });
  return invite;
}

export async function countUse(db: Db, { code, uses, joined }: Tables['invites'], uid: string) {
  await db
    .updateTable('invites')
    .set({ joined: joined + 1, used_by: joined + 1 < uses ? null : uid })
    .where('code', '=', code)
    .execute();
}

export const sitesOf = ({ site_ids }: Tables['invites']): string[] | undefined =>
  site_ids ? JSON.parse(site_ids) : undefined;

/** An invite whose maker is unknown may be theirs, so it ends too. */
export async function endInvitesBy(db: Db, { uid, orgId }: Member) {
  await db
    .deleteFrom('invites')
    .where('org_id', '=', orgId)
    .where('used_by', 'is', null)
    .where(({ eb, or }) => or([eb('made_by', '=', uid), eb('made_by', 'is', null)]))
    .execute();
}

export function inviteRoutes(api: Api, { db, writer, clock, publicUrl }: Services) {
  const config = { access: 'administer' } as const;
  const tags = ['Members'];
  const describe = (invite: Tables['invites']): Invite => ({
    code: invite.code,
    role: invite.role,
    siteIds: sitesOf(invite),
    expiresAt: new Date(invite.expires_at).toISOString(),
    link: `${publicUrl()}/join?code=${invite.code}`,
    localOnly: isLocalOnly(publicUrl()),
    uses: invite.uses,
    joined: invite.joined,
    usedBy: invite.used_by ?? undefined,
  });

  api.post(
    '/invites',
    {
      config,
      schema: {
        tags,
        summary: 'Make an invite code for one person, or for a crew of reporters',
        body: newInviteSchema,
      },
    },
    ({ actor, body: { role, siteIds = [], uses } }) =>
      writer.transact(actor.orgId, async (write) => {
        // Again under the lock, or an invite could outlive a deactivation that it raced.
        allowIf(await write.read((records) => isActiveAdmin(records.get('member', actor.uid))));
        if (uses > 1 && !joinsAsCrew(role)) throw new Refusal('uses_need_reporter', { field: 'uses' });
        const field = 'siteIds';
        if (siteIds.length && !hasSites(role)) throw new Refusal('sites_need_supervisor', { field });
        if (await write.read((records) => siteIds.some((siteId) => !records.get('site', siteId))))
          throw new Refusal('unknown_site', { field });
        const invite = {
          code: newCode(inviteCodeLength),
          org_id: actor.orgId,
          role,
          site_ids: siteIds.length ? JSON.stringify([...new Set(siteIds)]) : null,
          made_by: actor.uid,
          expires_at: clock.latest() + inviteLifetime,
          uses,
          joined: 0,
          used_by: null,
        };
        await write.db.insertInto('invites').values(invite).execute();
        return describe(invite);
      }),
  );

  api.get(
    '/invites',
    { config, schema: { tags, summary: 'List unexpired invites, newest first' } },
    async ({ actor }) => {
      const rows = await db
        .selectFrom('invites')
        .selectAll()
        .where('org_id', '=', actor.orgId)
        .where('expires_at', '>', clock.latest())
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
