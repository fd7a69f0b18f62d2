import type { MailFault, MailSource } from '@incident/core/mail/outcome';
import type { Services } from '../services';

/** Keeps how an attempt went, for the admins of the organisation that the job belongs to. */
export async function noteAttempt(
  { db, now }: Services,
  orgId: string | undefined,
  fault: MailFault | undefined,
) {
  if (!orgId) return;
  if (!fault) {
    await db
      .updateTable('mail_failures')
      .set({ recovered: 1 })
      .where('org_id', '=', orgId)
      .where('recovered', '=', 0)
      .execute();
    return;
  }
  const failure = { failed_at: now(), fault, recovered: 0 } as const;
  await db
    .insertInto('mail_failures')
    .values({ org_id: orgId, ...failure })
    .onConflict((conflict) => conflict.column('org_id').doUpdateSet(failure))
    .execute();
}

export async function readMailSource({ db, settings }: Services, orgId: string): Promise<MailSource> {
  if (!settings.SMTP_URL) return { mail: 'not_set' };
  const last = await db
    .selectFrom('mail_failures')
    .selectAll()
    .where('org_id', '=', orgId)
    .executeTakeFirst();
  if (!last) return { mail: 'connected' };
  return {
    mail: last.recovered ? 'connected' : 'failing',
    lastFailure: { at: new Date(last.failed_at).toISOString(), fault: last.fault },
  };
}
