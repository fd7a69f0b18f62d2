import { z } from 'zod';
import { Refusal } from '../problems';
import { allowIf, can } from '../rules/permissions';
import type { BaseRecord, Kind } from '../kinds/kind';
import { markAwaitingTwoFactor } from './member';
import { name, timeZone } from './values';

export const industries = ['construction', 'chemical', 'logistics', 'general'] as const;
export const standardProfiles = ['iso45001', 'vca', 'custom'] as const;
export type Industry = (typeof industries)[number];
export type StandardProfile = (typeof standardProfiles)[number];

export const defaultTimeZone = 'Europe/Amsterdam';

/** Its `id` is the `orgId` of every record in it. */
export interface Organisation extends BaseRecord {
  name: string;
  industry: Industry;
  timeZone: string;
  /** ISO 3166-1 alpha-2. It picks the legal rules. */
  country: string;
  /** Reporters do not receive it. */
  standardProfile?: StandardProfile;
  departments: string[];
  /** Whether injury type and body part are recorded. Reporters do not receive it. */
  injuryDetails?: boolean;
  /** Of everyone who sees injury data. */
  requireTwoFactor?: boolean;
  /** Holds made-up data, and says so on screen. */
  demo?: boolean;
  createdAt: string;
}

export const organisationKind: Kind<Organisation> = {
  collection: 'organisations',
  fields: {
    name,
    industry: z.enum(industries),
    timeZone,
    country: z.string().regex(/^[A-Z]{2}$/),
    standardProfile: z.enum(standardProfiles),
    injuryDetails: z.boolean(),
    requireTwoFactor: z.boolean(),
  },
  trustedFields: { demo: z.boolean() },
  lists: { departments: { item: name, max: 500 } },
  sensitiveFields: {
    standardProfile: 'confidential',
    departments: 'confidential',
    injuryDetails: 'confidential',
    requireTwoFactor: 'confidential',
  },
  defaults: { timeZone: defaultTimeZone, country: 'NL', standardProfile: 'iso45001', injuryDetails: true },
  required: ['name', 'industry'],
  create: (_context, at) => ({ createdAt: at }),
  permit: ({ actor, before, after }) =>
    allowIf(after.id === actor.orgId && (before ? can(actor, 'administer') : actor.via === 'system')),
  decide({ actor, authority, records, after, touched, alsoWrite }) {
    const field = 'requireTwoFactor';
    if (!touched.includes(field)) return;
    if (after.requireTwoFactor && actor.via === 'app' && !records.get('member', actor.uid)?.twoFactor)
      throw new Refusal('two_factor_yourself_first', { field });
    if (!authority) return;
    for (const member of records.list('member'))
      alsoWrite('member', markAwaitingTwoFactor({ ...member }, after));
  },
  audience: 'everyone',
};
