import {
  changePasswordSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  resetTokenSchema,
  type ForgotReply,
} from '@incident/core/accounts/passwords';
import { Refusal } from '@incident/core/problems';
import { id } from '@incident/core/records/values';
import { allowIf } from '@incident/core/rules/permissions';
import { z } from 'zod';
import type { Db } from '../../foundation/db/tables';
import type { Api } from '../../foundation/http/api';
import { enqueue } from '../../foundation/jobs/queue';
import { requireRecord } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { endResetLinks, findAccount, handOutResetLink, resetMailJob } from './resetLinks';
import { hashChosenPassword, hashToken, passwordMatches } from '../../foundation/auth/secrets';
import { endAllSessions, endOtherSessions, type Session } from '../../foundation/auth/sessions';
import { accountLimits, addressLimit, countAttempt, forgetAttempts } from '../../foundation/auth/throttle';

const resetMailsPerQuarterHour = 3;

/** Gives the account's e-mail address. */
async function storePassword(db: Db, uid: string, passwordHash: string): Promise<string> {
  await endResetLinks(db, uid);
  const { email } = await db
    .updateTable('accounts')
    .set({ password_hash: passwordHash })
    .where('uid', '=', uid)
    .returning('email')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return email;
}

/** Asked of a signed-in member before they change how they sign in. */
export async function requirePassword(services: Services, uid: string, password: string, field: string) {
  const limits = [{ key: `password ${uid}`, max: 10 }];
  await countAttempt(services, limits);
  const account = await services.db
    .selectFrom('accounts')
    .select('password_hash')
    .where('uid', '=', uid)
    .executeTakeFirst();
  if (!(await passwordMatches(account?.password_hash, password)))
    throw new Refusal('wrong_password', { field });
  await forgetAttempts(services, limits);
}

async function changePassword({ db }: Services, { actor, token }: Session, password: string) {
  const passwordHash = await hashChosenPassword(password);
  await db.transaction().execute(async (transaction) => {
    await storePassword(transaction, actor.uid, passwordHash);
    await endOtherSessions(transaction, actor.uid, token);
  });
}

async function resetPassword({ db, clock }: Services, token: string, password: string): Promise<string> {
  const passwordHash = await hashChosenPassword(password);
  return db.transaction().execute(async (transaction) => {
    // Deleting is the check, so of two uses at once only one succeeds.
    const { uid } = await transaction
      .deleteFrom('reset_links')
      .where('token_hash', '=', hashToken(token))
      .where('expires_at', '>', clock.latest())
      .returning('uid')
      .executeTakeFirstOrThrow(() => new Refusal('reset_link_invalid', { field: 'token' }));
    await endAllSessions(transaction, uid);
    return storePassword(transaction, uid, passwordHash);
  });
}

export function passwordRoutes(api: Api, services: Services) {
  const { db, jobs, settings } = services;
  const tags = ['Accounts'];
  const bodyLimit = 16 * 1024;
  const open = { config: { access: 'public' }, bodyLimit } as const;

  api.post(
    '/me/password',
    {
      config: { access: 'member' },
      bodyLimit,
      schema: {
        tags,
        summary: 'Change the password, and end the other sign-ins',
        body: changePasswordSchema,
      },
    },
    async ({ session, body }, reply) => {
      await requirePassword(services, session.actor.uid, body.currentPassword, 'currentPassword');
      await changePassword(services, session, body.password);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/forgot-password',
    { ...open, schema: { tags, summary: 'Ask for a reset link by mail', body: forgotPasswordSchema } },
    async ({ body: { email }, ip }): Promise<ForgotReply> => {
      if (!settings.SMTP_URL) return { canMail: false };
      await countAttempt(services, [
        addressLimit(ip),
        { key: `reset ${email}`, max: resetMailsPerQuarterHour },
      ]);
      // A job for an unknown address too, so that the reply takes the same steps either way.
      const account = await findAccount(db, email);
      await enqueue(db, resetMailJob, { account }, { orgId: account?.org_id });
      jobs.wake();
      return { canMail: true };
    },
  );

  api.post(
    '/auth/check-reset-link',
    { ...open, schema: { tags, summary: 'Whether a reset link still works', body: resetTokenSchema } },
    async ({ body, ip }, reply) => {
      await countAttempt(services, [addressLimit(ip)]);
      await db
        .selectFrom('reset_links')
        .select('uid')
        .where('token_hash', '=', hashToken(body.token))
        .where('expires_at', '>', services.clock.latest())
        .executeTakeFirstOrThrow(() => new Refusal('reset_link_invalid', { field: 'token' }));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/reset-password',
    { ...open, schema: { tags, summary: 'Set a password by a reset link', body: resetPasswordSchema } },
    async ({ body, ip }, reply) => {
      await countAttempt(services, [addressLimit(ip)]);
      const email = await resetPassword(services, body.token, body.password);
      // Whoever forgot a password has often used up their tries first.
      await forgetAttempts(services, accountLimits(email, ip));
      return reply.code(204).send();
    },
  );

  api.post(
    '/members/:uid/reset-link',
    {
      config: { access: 'administer' },
      schema: {
        tags: ['Members'],
        summary: 'Make a password reset link to pass on; only this reply holds it',
        params: z.object({ uid: id }),
      },
    },
    async ({ actor, params }) => {
      // Or an unlocked phone would be enough to take over its admin's account.
      allowIf(params.uid !== actor.uid);
      return handOutResetLink(
        services,
        await requireRecord(db, actor.orgId, 'member', params.uid),
        actor.uid,
      );
    },
  );
}
