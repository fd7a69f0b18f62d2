import { z } from 'zod';
import { Refusal } from '../problems';
import { everyone } from '../rules/audiences';
import { allowIf, isAdmin, isStaff } from '../rules/roles';
import { languages, type Language } from '../text/define';
import { formerMemberLabel } from '../text/vocabulary';
import { alertKinds, type AlertKind } from './alert';
import type { BaseRecord, Kind } from './kind';
import { email, name, text } from './values';

export const roles = ['reporter', 'coordinator', 'admin'] as const;
export type Role = (typeof roles)[number];

/** Others get less than the member themself: see `redact`. */
export interface Member extends BaseRecord {
  uid: string;
  name: string;
  active: boolean;
  /** The account was deleted: name and e-mail are gone. */
  former?: boolean;
  email?: string;
  role?: Role;
  language?: Language;
  pushToken?: string;
  /** The notifications that the member switched off. */
  muted?: AlertKind[];
}

export function memberName(member: Member | undefined, language: Language): string {
  return member && !member.former ? member.name : formerMemberLabel[language];
}

const adminFields = ['role', 'active'];
const isActiveAdmin = (member: Member) => member.active && isAdmin(member);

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
  lists: { muted: { item: z.enum(alertKinds), max: alertKinds.length } },
  defaults: { name: '', active: true, language: 'en' },
  required: ['role'],
  create: (_context, _at, uid) => ({ uid }),

  permit({ actor, before, after, change }) {
    if (actor.via === 'system') return;
    // Judged on the fields named, changed or not, so that a refusal tells nothing about hidden values.
    const named = Object.keys({ ...change.fields, ...change.add, ...change.remove });
    allowIf(before !== undefined && !before.former);
    allowIf(named.every((field) => (adminFields.includes(field) ? isAdmin(actor) : after.uid === actor.uid)));
  },

  decide({ before, after, records }) {
    if (!after.name && !after.former) throw new Refusal('required', { field: 'name' });
    if (!before || !isActiveAdmin(before) || isActiveAdmin(after)) return;
    const others = records.list('member').filter((member) => member.active && member.uid !== after.uid);
    const isLastToLeave = after.former && !others.length;
    if (!isLastToLeave && !others.some(isAdmin)) throw new Refusal('last_admin');
  },

  audience: () => everyone,

  redact(member, viewer) {
    if (member.uid === viewer.uid) return member;
    const { pushToken, muted, language, ...forStaff } = member;
    const { email, role, ...forAll } = forStaff;
    return isStaff(viewer) ? forStaff : forAll;
  },
};
