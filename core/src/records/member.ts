import { z } from 'zod';
import { Refusal } from '../problems';
import { allowIf, can, roles, type Actor, type Role } from '../rules/permissions';
import { languages, type Language } from '../text/define';
import { formerMemberLabel } from '../text/vocabulary';
import { alertKinds, type AlertKind } from './alert';
import type { BaseRecord, Kind } from './kind';
import { email, id, name, text } from './values';

/** A sync cursor names them, and travels in a URL. */
const MAX_SITES = 50;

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
  language?: Language;
  pushToken?: string;
  /** The notifications that the member switched off. */
  muted?: AlertKind[];
}

export function memberName(member: Member | undefined, language: Language): string {
  return member && !member.former ? member.name : formerMemberLabel[language];
}

export const actorOf = ({ uid, orgId, role = 'reporter', siteIds }: Member): Actor => ({
  uid,
  orgId,
  role,
  siteIds,
  via: 'app',
});

const adminFields = ['role', 'active', 'siteIds'];
const isActiveAdmin = (member: Member) => member.active && can(member, 'administer');

export const memberKind: Kind<Member> = {
  collection: 'members',
  fields: {
    name,
    language: z.enum(languages),
    pushToken: text(500),
    role: z.enum(roles),
    active: z.boolean(),
  },
  trustedFields: { email, former: z.boolean() },
  lists: {
    siteIds: { item: id, max: MAX_SITES },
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

  decide({ before, after, records }) {
    if (!after.name && !after.former) throw new Refusal('required', { field: 'name' });
    if (!before || !isActiveAdmin(before) || isActiveAdmin(after)) return;
    const others = records.list('member').filter((member) => member.active && member.uid !== after.uid);
    const isLastToLeave = after.former && !others.length;
    if (!isLastToLeave && !others.some(isActiveAdmin)) throw new Refusal('last_admin');
  },

  audience: 'everyone',

  redact(member, viewer) {
    if (member.uid === viewer.uid) return member;
    const { pushToken, muted, language, ...confidential } = member;
    const { email, role, siteIds, ...forAll } = confidential;
    return can(viewer, 'seeConfidential') ? confidential : forAll;
  },
};
