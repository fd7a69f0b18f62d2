import { z } from 'zod';
import { Refusal } from '../problems';
import { allowIf, can, roles, scopesOf, type Actor, type Role } from '../rules/permissions';
import { languages, type Language } from '../text/languages';
import { formerMemberLabel } from '../text/vocabulary';
import { alertKinds, type AlertKind } from './alert';
import type { BaseRecord, Kind, Records, Step } from '../kinds/kind';
import type { Organisation } from './organisation';
import { email, id, name, text } from './values';

/** A sync cursor names them, and travels in a URL. */
export const maxSites = 50;

/** Others get less than the member themself: see `redact`. */
export interface Member extends BaseRecord {
  uid: string;
  name: string;
  active: boolean;
  /** The account was deleted: name and e-mail are gone. */
  former?: boolean;
  email?: string;
  role?: Role;
  /** A supervisor's sites. */
  siteIds?: string[];
  /** Signs in with an authenticator app. */
  twoFactor?: boolean;
  /** Must set one up, and until then acts as a reporter and is told that role. The server derives it. */
  awaitsTwoFactor?: boolean;
  language?: Language;
  pushToken?: string;
  /** The notifications that the member switched off. */
  muted?: AlertKind[];
}

export function memberName(member: Member | undefined, language: Language): string {
  return member && !member.former ? member.name : formerMemberLabel[language];
}

const actingRole = ({ role, awaitsTwoFactor }: Member): Role =>
  role && !awaitsTwoFactor ? role : 'reporter';

export const actorOf = (member: Member): Actor => ({
  uid: member.uid,
  orgId: member.orgId,
  role: actingRole(member),
  siteIds: member.siteIds,
  via: 'app',
});

export const mustUseTwoFactor = (member: Member, organisation: Organisation | undefined): boolean =>
  Boolean(organisation?.requireTwoFactor) && can(member, 'seeInjuries');

export function markAwaitingTwoFactor(member: Member, organisation: Organisation | undefined): Member {
  if (mustUseTwoFactor(member, organisation) && !member.twoFactor) member.awaitsTwoFactor = true;
  else delete member.awaitsTwoFactor;
  return member;
}

export const hasSites = (role: Role | undefined): boolean => scopesOf({ role }, 'see').includes('site');

/** Sites end with the role, so that they do not come back unnoticed with it. */
function decideSites({ authority, records, before, after }: Step<Member>): void {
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
export const isActiveAdmin = (member: Member | undefined): boolean =>
  member !== undefined && member.active && can(member, 'administer');

export function requireAdminRemains(before: Member | undefined, after: Member, records: Records): void {
  if (!isActiveAdmin(before) || isActiveAdmin(after)) return;
  const others = records.list('member').filter((member) => member.active && member.uid !== after.uid);
  const isLastToLeave = after.former && !others.length;
  if (!isLastToLeave && !others.some(isActiveAdmin)) throw new Refusal('last_admin');
}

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
    muted: { item: z.enum(alertKinds), max: alertKinds.length },
  },
  defaults: { name: '', active: true, language: 'en' },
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

  decide(step) {
    const { authority, before, after, records } = step;
    if (!after.name && !after.former) throw new Refusal('required', { field: 'name' });
    decideSites(step);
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
