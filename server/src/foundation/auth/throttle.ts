import { Refusal, type ProblemCode } from '@incident/core/problems';
import { MINUTE } from '@incident/core/time/calendar';
import type { Db } from '../db/tables';
import type { Services } from '../services';
import { hashToken } from './secrets';

export interface Limit {
  key: string;
  max: number;
  /** The milliseconds from the first attempt until the count starts again; 15 minutes unless given. */
  window?: number;
}

const usualWindow = 15 * MINUTE;

/** A crew of 200 behind one address, each using up their own ten tries, stays under it. */
export const addressLimit = (address: string): Limit => ({ key: `address ${address}`, max: 3000 });

/** The tight limit is per address, so that a stranger cannot lock a member out with ten wrong guesses. */
export const accountLimits = (email: string, address: string): Limit[] => [
  { key: `account ${email} ${address}`, max: 10 },
  { key: `account ${email}`, max: 100 },
];

/** A count from a clock that was ahead would otherwise last for years. */
const latestReset = (time: number, { window = usualWindow }: Limit) => time + window + MINUTE;

/** Gives the new count. */
async function addTo(db: Db, time: number, limit: Limit, amount: number): Promise<number> {
  const key = hashToken(limit.key);
  await db
    .deleteFrom('attempt_counts')
    .where('key', '=', key)
    .where(({ eb, or }) => or([eb('resets_at', '<=', time), eb('resets_at', '>', latestReset(time, limit))]))
    .execute();
  const { count } = await db
    .insertInto('attempt_counts')
    .values({ key, count: amount, resets_at: time + (limit.window ?? usualWindow) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempt_counts.count', '+', amount) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * Counts an attempt before it is judged, so that parallel guesses count too. The counts are in the database,
 * which every process shares. An attempt that one limit refuses does not count against the later ones.
 */
export async function countAttempt({ db, now }: Services, limits: readonly Limit[], reason?: ProblemCode) {
  const time = now();
  const allowed = await db.transaction().execute(async (transaction) => {
    for (const limit of limits) if ((await addTo(transaction, time, limit, 1)) > limit.max) return false;
    return true;
  });
  if (!allowed) throw new Refusal('too_many_requests', reason && { reason });
}

/** With `spend`, for an allowance of which a refusal uses nothing. What runs at once may overdraw it a little. */
export async function leftOf({ db, now }: Services, limit: Limit): Promise<number> {
  const time = now();
  const spent = await db
    .selectFrom('attempt_counts')
    .select('count')
    .where('key', '=', hashToken(limit.key))
    .where('resets_at', '>', time)
    .where('resets_at', '<=', latestReset(time, limit))
    .executeTakeFirst();
  return limit.max - (spent?.count ?? 0);
}

export async function spend({ db, now }: Services, limit: Limit, amount = 1) {
  await addTo(db, now(), limit, amount);
}

export async function forgetAttempts({ db }: Services, limits: readonly Limit[]) {
  // One row at a time: two rows in one statement could deadlock with a count in progress.
  for (const { key } of limits)
    await db.deleteFrom('attempt_counts').where('key', '=', hashToken(key)).execute();
}
