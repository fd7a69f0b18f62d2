import { z } from 'zod';
import { Refusal } from '../problems';
import { switchableKinds } from '../records/alert';
import { maxSites, type Member } from '../records/member';
import { roles } from '../records/role';
import { name, text, email, id } from '../records/values';
import { hasSites, markAwaitingTwoFactor, requireAdminRemains, actingRole } from '../rules/members';
import { allowIf, can } from '../rules/permissions';
import { languages } from '../text/languages';
import type { Proposal, Kind } from './kind';

/** Sites end with the role, so that they do not come back unnoticed with it. */
function decideSites({ authority, records, before, after }: Proposal<Member>): void {
  const field = 'siteIds';
  const added = after.siteIds?.filter((siteId) => !before?.siteIds?.includes(siteId)) ?? [];
  if (!hasSites(after.role)) {
    if (added.length) throw new Refusal('sites_need_supervisor', { field });
    if (after.siteIds?.length) after.siteIds = [];
  }
  // A site may be deleted while an invite or an offline change names it.
  if (
    authority &&
    added.some((siteId) => !records.get('site', siteId) && !authority.isDeleted('site', siteId))
  )
    throw new Refusal('unknown_site', { field });
}

const adminFields = ['role', 'active', 'siteIds'];

export const memberKind: Kind<Member> = {
  collection: 'members',
  fields: {
    name,
    language: z.enum(languages),
    pushToken: text(500),
    role: z.enum(roles),
    active: z.boolean(),
  },
  trustedFields: { email, former: z.boolean(), twoFactor: z.boolean() },
  lists: {
    siteIds: { item: id, max: maxSites },
    muted: { item: z.enum(switchableKinds), max: switchableKinds.length },
  },
  defaults: { name: '', active: true },
  required: ['role'],
  create: (_context, _at, uid) => ({ uid }),

  permit({ actor, before, after, change }) {
    if (actor.via === 'system') return;
    // Judged on the fields named, changed or not, so that a refusal tells nothing about hidden values.
    const named = Object.keys({ ...change.fields, ...change.add, ...change.remove });
    allowIf(before !== undefined && !before.former);
    allowIf(
      named.every((field) =>
        adminFields.includes(field) ? can(actor, 'administer') : after.uid === actor.uid,
      ),
    );
  },

  decide(proposal) {
    const { authority, before, after, records } = proposal;
    if (!after.name && !after.former) throw new Refusal('required', { field: 'name' });
    decideSites(proposal);
    if (authority) markAwaitingTwoFactor(after, records.get('organisation', after.orgId));
    requireAdminRemains(before, after, records);
  },

  audience: 'everyone',

  redact(member, viewer) {
    if (member.uid === viewer.uid) return { ...member, role: actingRole(member) };
    const { pushToken, muted, language, ...confidential } = member;
    const { email, role, siteIds, twoFactor, awaitsTwoFactor, ...forAll } = confidential;
    return can(viewer, 'seeConfidential') ? confidential : forAll;
  },
};
