import { formatDate } from '@incident/core/text/format';
import type { Language } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import type { JobKind } from '../../foundation/jobs/job';
import { attemptMail, mailJob } from '../../foundation/mail/mail';
import { findRecord, readOrganisation } from '../../foundation/records/read';

/**
 * Has the id of its link, and is worded as it leaves, so nothing goes for a link that has ended. It holds a
 * number and the link and nothing that was typed about the incident: a mail cannot be taken back.
 */
export const linkMailJob: JobKind<{ url: string; language: Language }> = {
  ...mailJob,
  name: 'link mail',
  async run(services, { url, language }, attempt) {
    const { db, clock } = services;
    const link = await db
      .selectFrom('share_links')
      .select(['id', 'org_id', 'incident_id', 'email', 'expires_at'])
      .where('id', '=', attempt.jobId)
      .where('expires_at', '>', clock.earliest())
      .executeTakeFirst();
    const incident = link && (await findRecord(db, link.org_id, 'incident', link.incident_id));
    if (!link || !incident) return;
    const { name, timeZone } = await readOrganisation(db, link.org_id);
    const t = translator('sharing', language);
    const subject = t('mailSubject', { sender: name, number: incident.number });
    const until = formatDate(link.expires_at, 'date', language, timeZone);
    const mail = {
      to: link.email,
      subject,
      text: t('mailBody', { subject, url, until }),
      toOutsider: true,
    } as const;
    await attemptMail(services, mail, attempt, ({ state, fault = null }) =>
      db
        .updateTable('share_links')
        .set({ mail_state: state, mail_fault: fault })
        .where('id', '=', link.id)
        .execute(),
    );
  },
};
