import type { TwoFactorSetup } from '@incident/core/accounts/twoFactor';
import { Refusal } from '@incident/core/problems';
import type { Context } from '../../foundation/context';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { seal, unseal } from '../../foundation/auth/sealing';
import type { Db } from '../../foundation/db/tables';
import type { Services } from '../../foundation/services';
import { hashToken, newCode } from '../../foundation/auth/secrets';
import { countAttempt, forgetAttempts, type Limit } from '../../foundation/auth/throttle';

const recovery = { count: 10, groups: 3, groupLength: 4 };
const field = 'code';

/** Per account and not per address: only someone who has the password gets this far. */
export const codeLimit = (uid: string): Limit => ({ key: `code ${uid}`, max: 5 });

const findAuthenticator = (db: Db, uid: string) =>
  db.selectFrom('authenticators').selectAll().where('uid', '=', uid).executeTakeFirst();

/** The 30-second step that the code belongs to: this one, or the one before or after it. */
async function stepOf(
  { settings }: Context,
  stored: string | null | undefined,
  token: string,
  timestamp: number,
) {
  const key = stored && unseal(settings, stored);
  if (!key) return undefined;
  const { Secret, TOTP } = await import('otpauth');
  const totp = new TOTP({ secret: Secret.fromBase32(key) });
  const delta = totp.validate({ token, timestamp, window: 1 });
  return delta === null ? undefined : totp.counter({ timestamp }) + delta;
}

/** An authenticator that the member has already keeps working until this one is confirmed. */
export async function offerAuthenticator(
  { db, settings }: Context,
  uid: string,
  names: { issuer: string; label: string },
): Promise<TwoFactorSetup> {
  const { TOTP } = await import('otpauth');
  // In the address, a colon parts the two names.
  const totp = new TOTP({ issuer: names.issuer.replaceAll(':', ' '), label: names.label });
  const key = totp.secret.base32;
  const unconfirmed = seal(settings, key);
  await db
    .insertInto('authenticators')
    .values({ uid, unconfirmed, last_step: 0 })
    .onConflict((conflict) => conflict.column('uid').doUpdateSet({ unconfirmed }))
    .execute();
  return { uri: totp.toString(), key };
}

/** Gives the recovery codes, which take the place of earlier ones. */
export async function confirmAuthenticator(
  { db, context, now }: OrgWrite,
  uid: string,
  code: string,
): Promise<string[]> {
  const secret = (await findAuthenticator(db, uid))?.unconfirmed;
  const step = await stepOf(context, secret, code, now);
  if (step === undefined) throw new Refusal(code ? 'wrong_code' : 'required', { field });

  await removeAuthenticator(db, uid);
  await db.insertInto('authenticators').values({ uid, secret, last_step: step }).execute();
  const codes = Array.from({ length: recovery.count }, () =>
    Array.from({ length: recovery.groups }, () => newCode(recovery.groupLength)),
  );
  await db
    .insertInto('recovery_codes')
    .values(codes.map((groups) => ({ uid, code_hash: hashToken(groups.join('')) })))
    .execute();
  return codes.map((groups) => groups.join('-'));
}

export async function removeAuthenticator(db: Db, uid: string) {
  await db.deleteFrom('authenticators').where('uid', '=', uid).execute();
  await db.deleteFrom('recovery_codes').where('uid', '=', uid).execute();
}

/** The write is the check, so of two uses at once only one succeeds. */
async function spend(services: Services, uid: string, code: string): Promise<boolean> {
  const { db, now } = services;
  const step = await stepOf(services, (await findAuthenticator(db, uid))?.secret, code, now());
  const use =
    step === undefined
      ? db
          .deleteFrom('recovery_codes')
          .where('uid', '=', uid)
          .where('code_hash', '=', hashToken(code))
          .returning('uid')
      : db
          .updateTable('authenticators')
          .set({ last_step: step })
          .where('uid', '=', uid)
          .where('last_step', '<', step)
          .returning('uid');
  return (await use.executeTakeFirst()) !== undefined;
}

/** Takes a code from the authenticator or a recovery code, each once. */
export async function requireCode(services: Services, uid: string, code: string | undefined) {
  if (!code) throw new Refusal('code_required', { field });
  const limits = [codeLimit(uid)];
  await countAttempt(services, limits);
  if (!(await spend(services, uid, code))) throw new Refusal('wrong_code', { field });
  await forgetAttempts(services, limits);
}
