import type { Db } from '../../foundation/db/tables';

// A migration: it reads the shapes that release 0.1.0 stored, and uses no rule that may change.

interface OldPage {
  language: string;
  /** `Incident #1 · <organisation>` */
  heading: string;
  title: string;
  text: string;
  facts: { label: string; value: string }[];
}

interface OldIncident {
  status: string;
  description: string;
  category?: string;
  anyoneHurt?: string;
}

/** The title was the report's own. So was the text, unless the sharer changed it. */
function cleaned(page: OldPage, incident: OldIncident, hasInjured: boolean): OldPage {
  const [number, ...organisation] = page.heading.split(' · ');
  const category = page.facts.find(({ label }) => label === 'Category' || label === 'Categorie');
  const mayBeHurt = hasInjured || incident.anyoneHurt !== 'no' || incident.category === 'health';
  return {
    ...page,
    heading: organisation.join(' · '),
    title: [number, category?.value].filter(Boolean).join(' · '),
    text: mayBeHurt && page.text === incident.description ? '' : page.text,
  };
}

/** Ends the links to drafts and those that a newer one replaced, and takes the report's words off the others. */
async function cleanPages(db: Db) {
  const links = await db.selectFrom('share_links').selectAll().orderBy('expires_at', 'desc').execute();
  const kept = new Set<string>();
  for (const { id, org_id, incident_id, email, page } of links) {
    const records = db
      .selectFrom('records')
      .select('data')
      .where('org_id', '=', org_id)
      .where('data', 'is not', null);
    const stored = await records
      .where('entity', '=', 'incident')
      .where('id', '=', incident_id)
      .executeTakeFirst();
    const incident: OldIncident | undefined = stored?.data ? JSON.parse(stored.data) : undefined;
    const recipient = `${org_id} ${incident_id} ${email}`;
    if (!incident || incident.status === 'draft' || kept.has(recipient)) {
      await db.deleteFrom('share_links').where('id', '=', id).execute();
      continue;
    }
    kept.add(recipient);
    const injured = await records
      .where('entity', '=', 'injury')
      .where('parent_id', '=', incident_id)
      .executeTakeFirst();
    await db
      .updateTable('share_links')
      .set({ page: JSON.stringify(cleaned(JSON.parse(page), incident, injured !== undefined)) })
      .where('id', '=', id)
      .execute();
  }
}

/** A waiting mail had the id of its link, and held the title above the address. */
async function rewordMails(db: Db) {
  const mails = await db.selectFrom('jobs').select(['id', 'payload']).where('kind', '=', 'mail').execute();
  for (const { id, payload } of mails) {
    const { text }: { text: string } = JSON.parse(payload);
    const url = text.match(/^\S+\/shared\/\S+$/gm)?.at(-1);
    if (!url) continue;
    const link = await db
      .updateTable('share_links')
      .set({ mail_state: 'waiting' })
      .where('id', '=', id)
      .returning('page')
      .executeTakeFirst();
    if (!link) {
      await db.deleteFrom('jobs').where('id', '=', id).execute();
      continue;
    }
    const { language }: OldPage = JSON.parse(link.page);
    await db
      .updateTable('jobs')
      .set({ kind: 'link mail', payload: JSON.stringify({ url, language }) })
      .where('id', '=', id)
      .execute();
  }
}

export async function cleanOldLinks(db: Db) {
  await cleanPages(db);
  await rewordMails(db);
}
