import { z } from 'zod';
import { Refusal } from '../problems';
import {
  industries,
  standardProfiles,
  defaultTimeZone,
  targetLimits,
  type Organisation,
} from '../records/organisation';
import { name, text, textLimits, timeZone } from '../records/values';
import { markAwaitingTwoFactor } from '../rules/members';
import { allowIf, can } from '../rules/permissions';
import { fold } from '../text/fold';
import { attachmentFields } from './investigation';
import { firstFormId } from './keepShown';
import type { Kind } from './kind';
import { mergeEntry } from '../forms/names';

/** Two admins may add "Yard" and "yard" offline. What was listed already stays, since answers name it. */
const withoutRepeats = (names: readonly string[], listed: readonly string[] = []) =>
  names.filter(
    (added) => listed.includes(added) || names.find((other) => fold(other) === fold(added)) === added,
  );

export const organisationKind: Kind<Organisation> = {
  collection: 'organisations',
  fields: {
    name,
    address: text(textLimits.address),
    registrationNumber: text(textLimits.name),
    ...attachmentFields,
    industry: z.enum(industries),
    timeZone,
    country: z.string().regex(/^[A-Z]{2}$/),
    standardProfile: z.enum(standardProfiles),
    injuryDetails: z.boolean(),
    requireTwoFactor: z.boolean(),
    targetInjuryFrequency: z.number().min(0).max(targetLimits.targetInjuryFrequency),
    targetOnTime: z.number().min(0).max(targetLimits.targetOnTime),
    targetDaysToClose: z.number().min(0).max(targetLimits.targetDaysToClose),
  },
  trustedFields: { demo: z.boolean() },
  lists: { departments: { item: name, max: 500 }, mergedNames: { item: mergeEntry, max: 2000 } },
  sensitiveFields: {
    standardProfile: 'confidential',
    firstFormId: 'confidential',
    departments: 'confidential',
    mergedNames: 'confidential',
    injuryDetails: 'confidential',
    requireTwoFactor: 'confidential',
    targetInjuryFrequency: 'confidential',
    targetOnTime: 'confidential',
    targetDaysToClose: 'confidential',
  },
  defaults: { timeZone: defaultTimeZone, country: 'NL', standardProfile: 'iso45001', injuryDetails: true },
  required: ['name', 'industry'],
  create: (_context, at) => ({ createdAt: at }),
  permit: ({ actor, before, after }) =>
    allowIf(after.id === actor.orgId && (before ? can(actor, 'administer') : actor.via === 'system')),
  decide({ actor, authority, records, before, after, touched, alsoWrite }) {
    if (before && (touched.includes('standardProfile') || touched.includes('industry')))
      after.firstFormId = firstFormId(before, records);
    if (touched.includes('departments'))
      after.departments = withoutRepeats(after.departments, before?.departments);
    const field = 'requireTwoFactor';
    if (!touched.includes(field)) return;
    if (after.requireTwoFactor && actor.via === 'app' && !records.get('member', actor.uid)?.twoFactor)
      throw new Refusal('two_factor_yourself_first', { field });
    if (!authority) return;
    for (const member of records.list('member'))
      alsoWrite('member', markAwaitingTwoFactor({ ...member }, after));
  },
  audience: 'everyone',
  files: { attachment: true, pictureOnly: true, verb: 'administer' },
};
