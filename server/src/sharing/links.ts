import { randomUUID } from 'node:crypto';
import type { Incident } from '@incident/core/records/incident';
import { linkLifetimeDays, type ShareReply } from '@incident/core/sharing/links';
import { summarise } from '@incident/core/sharing/summary';
import type { Language } from '@incident/core/text/define';
import { formatDate } from '@incident/core/text/format';
import { translator } from '@incident/core/text/translate';
import { DAY } from '@incident/core/time/calendar';
import { hashToken, newToken } from '../accounts/secrets';
import { chunks } from '../db/chunks';
import type { PeriodicTask } from '../jobs/job';
import { mailJob } from '../mail/mail';
import type { OrgWrite, Subscriber } from '../records/orgWrite';
import { findRecord, listChildren, readOrganisation } from '../records/read';
import type { SharedPage } from './page';
import { sharingText } from './text';

/** One link per address, so that each can be revoked by itself. */
export async function createLinks(
  write: OrgWrite,
  incident: Incident,
  { emails, text, language }: { emails: string[]; text: string; language: Language },
): Promise<ShareReply> {
  const { db, orgId, now, services } = write;
  const t = translator(sharingText, language);
  const organisation = await readOrganisation(db, orgId);
  const site = incident.siteId ? await findRecord(db, orgId, 'site', incident.siteId) : undefined;
  const actions = await listChildren(db, orgId, 'action', incident.id);
  const expiresAt = now + linkLifetimeDays * DAY;
  const [from, until] = [now, expiresAt].map((time) =>
    formatDate(time, 'date', language, organisation.timeZone),
  );
  const summary = summarise({ incident, organisation, site, actions }, language);
  const page: SharedPage = { ...summary, text, validity: t('validity', { from, until }) };

  const links: ShareReply['links'] = [];
  for (const email of new Set(emails)) {
    const [id, token] = [randomUUID(), newToken()];
    const url = `${services.publicUrl()}/shared/${token}`;
    const row = { id, org_id: orgId, incident_id: incident.id, email, expires_at: expiresAt };
    await db
      .insertInto('share_links')
      .values({ ...row, token_hash: hashToken(token), page: JSON.stringify(page) })
      .execute();
    links.push({ id, email, url, expiresAt: new Date(expiresAt).toISOString() });
    if (services.settings.SMTP_URL) {
      const body = t('mailBody', { sender: organisation.name, title: incident.title, url, until });
      write.enqueue(
        mailJob,
        { to: email, subject: summary.heading, text: body },
        { id, aboutId: incident.id },
      );
    }
  }
  return { links, mailed: links.length > 0 && Boolean(services.settings.SMTP_URL) };
}

export const dropLinksOfDeleted: Subscriber = async ({ db, orgId }, applied) => {
  const deleted = applied
    .flatMap(({ writes }) => writes)
    .filter(({ entity, after }) => entity === 'incident' && !after);
  for (const ids of chunks(deleted.map(({ id }) => id))) {
    await db.deleteFrom('share_links').where('incident_id', 'in', ids).where('org_id', '=', orgId).execute();
  }
};

export const clearExpiredLinks: PeriodicTask = {
  name: 'clear expired links',
  everySeconds: 3600,
  async run({ db, now }) {
    await db.deleteFrom('share_links').where('expires_at', '<=', now()).execute();
  },
};
