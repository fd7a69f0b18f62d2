import { randomUUID } from 'node:crypto';
import { posterLimits, posterPath, type Poster, type PosterPlace } from '@incident/core/posters/protocol';
import { Refusal } from '@incident/core/problems';
import { contactsFor } from '@incident/core/records/contact';
import { newCode } from '../../foundation/auth/secrets';
import type { Db } from '../../foundation/db/tables';
import { isLocalOnly } from '../../foundation/http/localOnly';
import type { OrgWrite, Subscriber } from '../../foundation/records/orgWrite';
import { listRecords, readOrganisation, requireRecord } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { freshCounts, fullUntil } from './allowance';
import type { PosterRow } from './tables';

/** 79 random bits, and still short enough to type for someone whose camera is broken. */
const TOKEN_LENGTH = 16;

export type LivePoster = PosterRow & { token: string };

export const livePosters = (db: Db) =>
  db.selectFrom('posters').selectAll().where('token', 'is not', null).$narrowType<{ token: string }>();

export const findPoster = (db: Db, token: string) =>
  livePosters(db).where('token', '=', token.toUpperCase()).executeTakeFirst();

export async function requirePoster(db: Db, token: string): Promise<LivePoster> {
  const poster = await findPoster(db, token);
  if (!poster) throw new Refusal('not_found');
  return poster;
}

export async function placeOf(db: Db, { org_id, site_id }: PosterRow): Promise<PosterPlace> {
  return {
    organisation: (await readOrganisation(db, org_id)).name,
    site: (await requireRecord(db, org_id, 'site', site_id)).name,
    siteId: site_id,
    contacts: contactsFor(await listRecords(db, org_id, 'contact'), site_id),
  };
}

export function describePoster({ publicUrl, now }: Services, poster: LivePoster): Poster {
  const until = fullUntil(poster, now());
  return {
    id: poster.id,
    siteId: poster.site_id,
    token: poster.token,
    url: publicUrl() + posterPath(poster.token),
    localOnly: isLocalOnly(publicUrl()),
    createdAt: new Date(poster.created_at).toISOString(),
    fullUntil: until === undefined ? undefined : new Date(until).toISOString(),
  };
}

export async function createPoster(write: OrgWrite, siteId: string): Promise<LivePoster> {
  const { db, orgId, now } = write;
  const site = await write.read((records) => records.get('site', siteId));
  if (!site || site.archived) throw new Refusal(site ? 'site_archived' : 'unknown_site', { field: 'siteId' });
  const others = await livePosters(db).where('org_id', '=', orgId).where('site_id', '=', siteId).execute();
  const max = posterLimits.perSite;
  if (others.length >= max) throw new Refusal('too_many', { params: { max } });
  const poster = {
    id: randomUUID(),
    org_id: orgId,
    site_id: siteId,
    token: newCode(TOKEN_LENGTH),
    created_at: now,
    ...freshCounts(now),
  };
  await db.insertInto('posters').values(poster).execute();
  return poster;
}

/** The row stays, since the photos of reports that it took may still follow. */
const withdrawal = ({ db, orgId }: OrgWrite) =>
  db.updateTable('posters').set({ token: null }).where('org_id', '=', orgId).where('token', 'is not', null);

export const withdrawPoster = (write: OrgWrite, id: string) =>
  withdrawal(write)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));

export const withdrawPostersOfDeletedSites: Subscriber = async (write, applied) => {
  for (const { entity, id, after } of applied.flatMap(({ writes }) => writes))
    if (entity === 'site' && !after) await withdrawal(write).where('site_id', '=', id).execute();
};
