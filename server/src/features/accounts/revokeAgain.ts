import { isActiveAdmin } from '@incident/core/rules/members';
import { sql } from 'kysely';
import type { Db } from '../../foundation/db/tables';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { listRecords } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import { removeAuthenticator } from './authenticators';

/** Every way in that is no sign-in: which of its rows work, and what ends one. */
const waysIn = [
  { table: 'api_keys', key: 'id' },
  { table: 'share_links', key: 'id' },
  { table: 'invites', key: 'code' },
  // Reports name their poster, and rules their webhook, so those rows stay.
  { table: 'posters', key: 'id', works: sql`token is not null`, ended: sql`token = null` },
  { table: 'webhooks', key: 'id', works: sql`active = 1`, ended: sql`active = 0` },
];

async function endWaysIn({ db, orgId }: OrgWrite, replaced: Db) {
  for (const { table, key, works = sql`1 = 1`, ended } of waysIn) {
    const working = sql<{ key: string }>`
      select ${sql.ref(key)} as key from ${sql.table(table)} where org_id = ${orgId} and ${works}`;
    const still = new Set((await working.execute(replaced)).rows.map((row) => row.key));
    const end = ended ? sql`update ${sql.table(table)} set ${ended}` : sql`delete from ${sql.table(table)}`;
    for (const row of (await working.execute(db)).rows.filter((one) => !still.has(one.key))) {
      await sql`${end} where ${sql.ref(key)} = ${row.key}`.execute(db);
      // The mail that waits with a link has the link's id.
      await db.deleteFrom('jobs').where('id', '=', row.key).execute();
    }
  }
}

async function copyCredentials(db: Db, replaced: Db, uid: string) {
  const rowsOf = (table: string) =>
    sql<never>`select * from ${sql.table(table)} where uid = ${uid}`.execute(replaced);
  for (const { password_hash } of (await rowsOf('accounts')).rows)
    await db.updateTable('accounts').set({ password_hash }).where('uid', '=', uid).execute();
  await removeAuthenticator(db, uid);
  for (const table of ['authenticators', 'recovery_codes'] as const)
    for (const row of (await rowsOf(table)).rows) await db.insertInto(table).values(row).execute();
}

/**
 * Gives a restored organisation the passwords, rights and revocations of the later store that it replaces.
 * Answers with those whose rights stay: an only admin, whose successor joined after the backup.
 */
export async function revokeAgain(write: OrgWrite, replaced: Db): Promise<string[]> {
  const { db, orgId } = write;
  await endWaysIn(write, replaced);
  const restored = new Set((await listRecords(db, orgId, 'member')).map(({ uid }) => uid));
  const sites = new Set((await listRecords(db, orgId, 'site')).map(({ id }) => id));
  const members = (await listRecords(replaced, orgId, 'member')).filter(({ former }) => !former);
  // Admins first, since the last one cannot step down.
  members.sort((a, b) => Number(isActiveAdmin(b)) - Number(isActiveAdmin(a)));
  const refused: string[] = [];
  for (const { uid, role, active, twoFactor = null, siteIds = [] } of members) {
    if (!restored.has(uid)) continue;
    await copyCredentials(db, replaced, uid);
    const rights = { role, active, siteIds: siteIds.filter((id) => sites.has(id)) };
    const edits = [{ twoFactor }, rights].map((fields) => ({
      entity: 'member' as const,
      recordId: uid,
      fields,
    }));
    if ((await write.apply(systemActor(orgId), edits)).some(({ error }) => error)) refused.push(uid);
  }
  return refused;
}
