import { randomUUID } from 'node:crypto';
import { Refusal } from '@incident/core/problems';
import type { Incident } from '@incident/core/records/incident';
import {
  canShareOutside,
  linkLifetimeDays,
  type ShareLink,
  type ShareReply,
} from '@incident/core/sharing/links';
import { summarise, type OwnWords } from '@incident/core/sharing/summary';
import { formatDate } from '@incident/core/text/format';
import type { Language } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import { DAY } from '@incident/core/time/calendar';
import { hashToken, newToken } from '../../foundation/auth/secrets';
import { chunks } from '../../foundation/db/chunks';
import type { Db, Tables } from '../../foundation/db/tables';
import type { PeriodicTask } from '../../foundation/jobs/job';
import type { OrgWrite, Subscriber } from '../../foundation/records/orgWrite';
import { listChildren, readOrganisation } from '../../foundation/records/read';
import { linkMailJob } from './mail';
import type { SharedPage } from './page';

const lifetime = linkLifetimeDays * DAY;

type LinkRow = Tables['share_links'];

export function describeLink({ id, email, expires_at, mail_state, mail_fault }: LinkRow): ShareLink {
  return {
    id,
    email,
    expiresAt: new Date(expires_at).toISOString(),
    ...(mail_state && { mail: { state: mail_state, fault: mail_fault ?? undefined } }),
  };
}

/** Ends a link and drops its waiting mail. False when there was no such link. */
export async function endLink(
  db: Db,
  link: Pick<LinkRow, 'org_id' | 'incident_id'> & ({ id: string } | { email: string }),
): Promise<boolean> {
  const ended = await db
    .deleteFrom('share_links')
    .where((where) => where.and(link))
    .returning('id')
    .execute();
  for (const { id } of ended) await db.deleteFrom('jobs').where('id', '=', id).execute();
  return ended.length > 0;
}

/** One link per address, so that each can be revoked by itself. It replaces the one that the address had. */
export async function createLinks(
  write: OrgWrite,
  incident: Incident,
  { emails, title, text, language }: OwnWords & { emails: string[]; language: Language },
): Promise<ShareReply> {
  if (emails.length === 0) return { links: [], mailed: false };
  if (!canShareOutside(incident)) throw new Refusal('draft_stays_inside');
  const { db, orgId, now, context } = write;
  const t = translator('sharing', language);
  const organisation = await readOrganisation(db, orgId);
  const actions = await listChildren(db, orgId, 'action', incident.id);
  const expiresAt = context.clock.latest() + lifetime;
  const [from, until] = [now, expiresAt].map((time) =>
    formatDate(time, 'date', language, organisation.timeZone),
  );
  const summary = summarise({ incident, organisation, actions }, { title, text }, language);
  const page: SharedPage = { ...summary, validity: t('validity', { from, until }) };
  const mailed = Boolean(context.settings.SMTP_URL);

  const links: ShareReply['links'] = [];
  for (const email of new Set(emails)) {
    const recipient = { org_id: orgId, incident_id: incident.id, email };
    const token = newToken();
    const url = `${context.publicUrl()}/shared/${token}`;
    const row: LinkRow = {
      ...recipient,
      id: randomUUID(),
      token_hash: hashToken(token),
      page: JSON.stringify(page),
      expires_at: expiresAt,
      mail_state: mailed ? 'waiting' : null,
      mail_fault: null,
    };
    await endLink(db, recipient);
    await db.insertInto('share_links').values(row).execute();
    if (mailed) write.enqueue(linkMailJob, { url, language }, { id: row.id, aboutId: incident.id });
    links.push({ ...describeLink(row), url });
  }
  return { links, mailed };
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
  async run({ db, clock }) {
    await db.deleteFrom('share_links').where('expires_at', '<=', clock.earliest()).execute();
    // A link that was made while the clock ran ahead would otherwise outlast its 30 days.
    const last = clock.latest() + lifetime;
    await db.updateTable('share_links').set({ expires_at: last }).where('expires_at', '>', last).execute();
  },
};
