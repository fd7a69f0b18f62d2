import { posterLimits } from '@incident/core/posters/protocol';
import { Refusal } from '@incident/core/problems';
import { DAY } from '@incident/core/time/calendar';
import type { Db } from '../../foundation/db/tables';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import type { PosterRow } from './tables';

// Counted per poster and never per address: a crew shares one, and an address would identify a writer.

type Counts = Pick<PosterRow, 'counted_from' | 'reports' | 'bytes'>;
type Measure = 'reports' | 'bytes';

export const freshCounts = (now: number): Counts => ({ counted_from: now, reports: 0, bytes: 0 });

/** A count from a clock that was far ahead would otherwise last for years. */
const currentCounts = (stored: Counts, now: number): Counts =>
  Math.abs(now - stored.counted_from) < DAY ? stored : freshCounts(now);

export function fullUntil(poster: Counts, now: number): number | undefined {
  const { counted_from, reports, bytes } = currentCounts(poster, now);
  return reports >= posterLimits.reports || bytes >= posterLimits.bytes ? counted_from + DAY : undefined;
}

async function countsOf(db: Db, posterId: string, now: number) {
  const stored = await db
    .selectFrom('posters')
    .select(['counted_from', 'reports', 'bytes'])
    .where('id', '=', posterId)
    .executeTakeFirstOrThrow();
  return currentCounts(stored, now);
}

/** Photos have their own allowance, so that a flood of them never stops a report. */
export async function requireAllowance(db: Db, posterId: string, measure: Measure, now: number) {
  if ((await countsOf(db, posterId, now))[measure] >= posterLimits[measure]) throw new Refusal('poster_full');
}

export async function spendAllowance(
  { db, now }: OrgWrite,
  posterId: string,
  measure: Measure,
  amount: number,
) {
  const counts = await countsOf(db, posterId, now);
  await db
    .updateTable('posters')
    .set({ ...counts, [measure]: counts[measure] + amount })
    .where('id', '=', posterId)
    .execute();
}
