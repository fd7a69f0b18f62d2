import { Refusal } from '@incident/core/problems';
import { MINUTE } from '@incident/core/time/calendar';
import type { Services } from '../services';
import { hashToken } from './secrets';

const window = 15 * MINUTE;

export interface Limit {
  key: string;
  /** Attempts per 15 minutes. */
  max: number;
}

/** A crew of 200 behind one address, each using up their own ten tries, stays under it. */
export const addressLimit = (address: string): Limit => ({ key: `address ${address}`, max: 3000 });

/** The tight limit is per address, so that a stranger cannot lock a member out with ten wrong guesses. */
export const accountLimits = (email: string, address: string): Limit[] => [
  { key: `account ${email} ${address}`, max: 10 },
  { key: `account ${email}`, max: 100 },
];

/**
 * Counts an attempt before it is judged, so that parallel guesses count too. The counts are in the database,
 * which every process shares. An attempt that one limit refuses does not count against the later ones.
 */
export async function countAttempt({ db, now }: Services, limits: readonly Limit[]) {
  const time = now();
  const allowed = await db.transaction().execute(async (transaction) => {
    for (const { key, max } of limits) {
      const hashed = hashToken(key);
      await transaction
        .deleteFrom('attempt_counts')
        .where('key', '=', hashed)
        // A count from a clock that was ahead would otherwise last for years.
        .where(({ eb, or }) =>
          or([eb('resets_at', '<=', time), eb('resets_at', '>', time + window + MINUTE)]),
        )
        .execute();
      const { count } = await transaction
        .insertInto('attempt_counts')
        .values({ key: hashed, count: 1, resets_at: time + window })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempt_counts.count', '+', 1) })),
        )
        .returning('count')
        .executeTakeFirstOrThrow();
      if (count > max) return false;
    }
    return true;
  });
  if (!allowed) throw new Refusal('too_many_requests');
}

export async function forgetAttempts({ db }: Services, limits: readonly Limit[]) {
  // One row at a time: two rows in one statement could deadlock with a count in progress.
  for (const { key } of limits)
    await db.deleteFrom('attempt_counts').where('key', '=', hashToken(key)).execute();
}
