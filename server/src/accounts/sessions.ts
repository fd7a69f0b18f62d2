import { Refusal } from '@incident/core/problems';
import type { Member } from '@incident/core/records/member';
import type { Actor } from '@incident/core/rules/roles';
import type { Watermark } from '@incident/core/sync/protocol';
import { DAY } from '@incident/core/time/calendar';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { Services } from '../services';
import { hashToken, newToken } from './secrets';

/** Counted from the last use, so a worker who reports twice a year is still signed in. */
const lifetime = 365 * DAY;

export interface Session {
  token: string;
  actor: Actor;
  member: Member;
  /** How far the organisation had come when the member's role was read. */
  head: Watermark;
}

export async function startSession(db: Db, { uid, orgId }: Member, now: number): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), uid, org_id: orgId, expires_at: now + lifetime })
    .execute();
  return token;
}

export async function endSession(db: Db, token: string) {
  await db.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();
}

export async function endAllSessions(db: Db, uid: string) {
  await db.deleteFrom('sessions').where('uid', '=', uid).execute();
}

export async function endOtherSessions(db: Db, uid: string, token: string) {
  await db
    .deleteFrom('sessions')
    .where('uid', '=', uid)
    .where('token_hash', '!=', hashToken(token))
    .execute();
}

/** Read on every request, so that a changed role or a deactivation holds at once in every process. */
export async function requireSession({ db, now }: Services, token: string): Promise<Session> {
  const tokenHash = hashToken(token);
  // Written out, because building it anew for every request costs several times as much as running it.
  const { rows } = await sql<{ expires_at: number; epoch: string; seq: number; data: string | null }>`
    select s.expires_at, o.epoch, o.seq, r.data from sessions s
    join organisations o on o.id = s.org_id
    join records r on r.org_id = s.org_id and r.id = s.uid and r.entity = 'member'
    where s.token_hash = ${tokenHash}`.execute(db);
  const [row] = rows;
  if (!row?.data || row.expires_at <= now()) throw new Refusal('unauthorized');

  const member: Member = JSON.parse(row.data);
  if (!member.active) throw new Refusal('deactivated');
  if (row.expires_at < now() + lifetime - 30 * DAY) {
    await db
      .updateTable('sessions')
      .set({ expires_at: now() + lifetime })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { token, member, actor: actorOf(member), head: { epoch: row.epoch, version: row.seq } };
}

export const actorOf = ({ uid, orgId, role = 'reporter' }: Member): Actor => ({
  uid,
  orgId,
  role,
  via: 'app',
});
