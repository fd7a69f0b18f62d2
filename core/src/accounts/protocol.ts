import { z } from 'zod';
import { maxSites, type Member } from '../records/member';
import { industries, type Organisation } from '../records/organisation';
import { codePointCount, email, failWith, id, name, timeZone } from '../records/values';
import { roles, type Role } from '../records/role';
import { languages } from '../text/languages';

export const passwordLimits = { min: 8, max: 200 } as const;

/** Kept exactly as typed: spaces count. */
export const newPassword = z.string().check((payload) => {
  const { min, max } = passwordLimits;
  const length = codePointCount(payload.value);
  if (length > max) failWith(payload, 'too_long', { max, length });
  else if (length < min) failWith(payload, length ? 'too_short' : 'required', { min });
});

export const givenPassword = z
  .string()
  .min(1)
  .max(2 * passwordLimits.max);

export const inviteCodeLength = 8;

/** People copy codes with spaces, dashes and small letters. */
const typedCode = z.string().overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase());

/** From an authenticator app, or a recovery code. */
export const givenCode = typedCode.max(100);

export const inviteCode = typedCode.check((payload) => {
  if (!payload.value) failWith(payload, 'required');
  else if (payload.value.length !== inviteCodeLength || /\W/.test(payload.value)) {
    failWith(payload, 'invite_unknown');
  }
});

export const loginSchema = z.object({ email, password: givenPassword, code: givenCode.optional() });
export type Login = z.output<typeof loginSchema>;

export const newOrganisationSchema = z.object({
  name,
  industry: z.enum(industries),
  timeZone: timeZone.optional(),
});

/** Give `organisation` to start one, or `inviteCode` to join one. */
export const signUpSchema = z.object({
  // In the order of the form, since the first problem is the one that is shown.
  inviteCode: inviteCode.optional(),
  organisation: newOrganisationSchema.optional(),
  name,
  email,
  password: newPassword,
  language: z.enum(languages).optional(),
});
export type Registration = z.output<typeof signUpSchema>;

export interface SignedIn {
  token: string;
  member: Member;
  organisation: Organisation;
}

const siteIds = z.array(id).max(maxSites).describe("A supervisor's sites.");

export const inviteUses = z.int().min(1).max(1000);

/** A code that a whole crew has seen must open nobody else's records. */
export const joinsAsCrew = (role: Role) => role === 'reporter';

export const newInviteSchema = z.object({
  role: z.enum(roles),
  siteIds: siteIds.optional(),
  uses: inviteUses.default(1).describe('More than 1 only for reporters.'),
});

export const memberChangeSchema = z
  .strictObject({ role: z.enum(roles), active: z.boolean(), siteIds })
  .partial();

export interface Invite {
  code: string;
  role: Role;
  siteIds?: string[];
  expiresAt: string;
  /** Opens the app's registration with the code and the server's address filled in. */
  link: string;
  /** The link's address is reachable only from the machine that runs the server. */
  localOnly: boolean;
  uses: number;
  joined: number;
  /** Who took the last use. */
  usedBy?: string;
}
