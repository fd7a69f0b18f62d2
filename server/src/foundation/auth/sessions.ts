import { Refusal } from '@incident/core/problems';
import { actorOf } from '@incident/core/rules/members';
import type { Member } from '@incident/core/records/member';
import type { Actor } from '@incident/core/rules/permissions';
import type { Watermark } from '@incident/core/sync/protocol';
import { DAY } from '@incident/core/time/calendar';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { isAmong } from '../db/dialects';
import { statement } from '../db/statement';
import type { Db } from '../db/tables';
import { findRecord } from '../records/read';
import type { Context } from '../context';
import { hashToken } from './secrets';
import { holderOf, newSessionToken } from './tokens';

/** Counted from the last use, so a worker who reports twice a year is still signed in. */
export const sessionLifetime = 365 * DAY;

export interface Session {
  token: string;
  actor: Actor;
  member: Member;
  /** How far the organisation had come when the member's role was read. */
  head: Watermark;
}

export async function startSession(db: Db, { uid, orgId }: Member, now: number): Promise<string> {
  const token = await newSessionToken(db, { uid, orgId });
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), uid, org_id: orgId, expires_at: now + sessionLifetime })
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

interface SessionRow {
  token_hash: string;
  expires_at: number;
  epoch: string;
  seq: number;
  data: string | null;
}

// The subqueries and the `|| ''` keep the planners to lookups by id, also when their statistics are old.
const findSessions = statement(
  ({ hashes }: { hashes: string }, db) => sql<SessionRow>`
    select s.token_hash, s.expires_at,
      (select o.epoch from organisations o where o.id = s.org_id) as epoch,
      (select o.seq from organisations o where o.id = s.org_id) as seq,
      (select r.data from records r where r.org_id = s.org_id and r.id = s.uid and r.entity || '' = 'member') as data
    from sessions s where ${isAmong(db, 's.token_hash', hashes)}`,
);

/** Requests that arrive together share one query. Nothing is remembered. */
export function sessionFinder(db: Db) {
  return new DataLoader<string, SessionRow | undefined>(
    async (hashes) => {
      const rows = await findSessions(db, { hashes: JSON.stringify(hashes) });
      const byHash = new Map(rows.map((row) => [row.token_hash, row]));
      return hashes.map((hash) => byHash.get(hash));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch), maxBatchSize: 250 },
  );
}

export type SessionFinder = ReturnType<typeof sessionFinder>;

/** Not "unknown": after a restore, an organisation that is newer than the backup is unknown too. */
const isRemoved = async (db: Db, orgId: string) =>
  (await db.selectFrom('removed_organisations').select('id').where('id', '=', orgId).execute()).length > 0;

/** A device clears itself on `deactivated`, so it must hear that however its sign-in ended. */
async function whyRefused(services: Context, token: string): Promise<Refusal> {
  const holder = await holderOf(services, token);
  const member = holder && (await findRecord(services.db, holder.orgId, 'member', holder.uid));
  const isGone = holder && !member && (await isRemoved(services.db, holder.orgId));
  return new Refusal(isGone || (member && !member.active) ? 'deactivated' : 'unauthorized');
}

/** Read on every request, so that a changed role or a deactivation holds at once in every process. */
export async function requireSession(
  services: Context & { sessions: SessionFinder },
  token: string,
): Promise<Session> {
  const { db, sessions, clock } = services;
  const tokenHash = hashToken(token);
  const row = await sessions.load(tokenHash);
  if (!row?.data || row.expires_at <= clock.earliest()) throw await whyRefused(services, token);

  const member: Member = JSON.parse(row.data);
  if (!member.active) throw new Refusal('deactivated');
  const renewed = clock.latest() + sessionLifetime;
  if (row.expires_at < renewed - 30 * DAY) {
    await db
      .updateTable('sessions')
      .set({ expires_at: renewed })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { token, member, actor: actorOf(member), head: { epoch: row.epoch, version: row.seq } };
}
