import type { ResetLink } from '@incident/core/accounts/passwords';
import { Refusal } from '@incident/core/problems';
import type { Member } from '@incident/core/records/member';
import { translator } from '@incident/core/text/translate';
import { DAY, HOUR } from '@incident/core/time/calendar';
import type { Db } from '../../foundation/db/tables';
import type { JobKind } from '../../foundation/jobs/job';
import { mailJob } from '../../foundation/mail/mail';
import { OperatorError } from '../../foundation/operatorError';
import { findRecord } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { isLocalOnly } from '../../foundation/http/localOnly';
import { hashToken, newToken } from '../../foundation/auth/secrets';

/** A link that is passed on by hand takes longer to reach its member. */
export const linkLifetimes = { mailed: HOUR, handed: DAY };

async function createLink(
  { db, clock, publicUrl }: Services,
  uid: string,
  lifetime: number,
  madeBy: string | null = null,
): Promise<ResetLink> {
  const token = newToken();
  const expiresAt = clock.latest() + lifetime;
  await db
    .insertInto('reset_links')
    .values({ token_hash: hashToken(token), uid, made_by: madeBy, expires_at: expiresAt })
    .execute();
  return {
    url: `${publicUrl()}/reset-password?token=${token}`,
    expiresAt: new Date(expiresAt).toISOString(),
    localOnly: isLocalOnly(publicUrl()),
  };
}

export async function endResetLinks(db: Db, uid: string) {
  await db.deleteFrom('reset_links').where('uid', '=', uid).execute();
}

/** Takes the place of the member's earlier links, which is how one that went astray is withdrawn. */
export async function handOutResetLink(services: Services, member: Member, madeBy?: string) {
  if (!member.active) throw new Refusal('unknown_member');
  await endResetLinks(services.db, member.uid);
  return createLink(services, member.uid, linkLifetimes.handed, madeBy);
}

export const findAccount = (db: Db, email: string) =>
  db.selectFrom('accounts').select(['uid', 'org_id']).where('email', '=', email).executeTakeFirst();

/** For the operator's command line. */
export async function memberWithEmail(db: Db, email: string): Promise<Member> {
  const account = await findAccount(db, email.trim().toLowerCase());
  const member = account && (await findRecord(db, account.org_id, 'member', account.uid));
  if (!member?.active) throw new OperatorError(`No active member has the address ${email}.`);
  return member;
}

/** The way back in for an only admin on a server without mail. */
export async function resetLinkForEmail(services: Services, email: string): Promise<ResetLink> {
  return handOutResetLink(services, await memberWithEmail(services.db, email));
}

/** The link is made as the mail leaves, so that the store never holds it and an outage does not use up its hour. */
export const resetMailJob: JobKind<{ account?: { uid: string; org_id: string } }> = {
  ...mailJob,
  name: 'reset mail',
  async run(services, { account }, attempt) {
    const member = account && (await findRecord(services.db, account.org_id, 'member', account.uid));
    if (!member?.active || !member.email) return;
    const t = translator('resetMail', member.language ?? 'en');
    const { url } = await createLink(services, member.uid, linkLifetimes.mailed);
    await mailJob.run(
      services,
      { to: member.email, subject: t('subject'), text: t('body', { url }) },
      attempt,
    );
  },
};

export async function endResetLinksBy(db: Db, adminUid: string) {
  await db.deleteFrom('reset_links').where('made_by', '=', adminUid).execute();
}
