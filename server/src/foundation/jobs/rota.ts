import { sql } from 'kysely';
import { statement } from '../db/statement';
import type { Db } from '../db/tables';

/** Finding the lanes reads the whole backlog, so a new lane waits this long at most to join. */
const RENEW_MILLISECONDS = 250;

/** The `|| ''` keeps planners from reading the jobs that are not due. */
const findLanes = statement((given: { kind: string; now: number }, db) =>
  db
    .selectFrom('jobs')
    .select(sql<string>`lane || ''`.as('name'))
    .distinct()
    .where('kind', '=', given.kind)
    .where('run_at', '<=', given.now),
);

const findFirst = statement((given: { kind: string; lane: string; now: number }, db) =>
  db
    .selectFrom('jobs')
    .select(['id', 'lane'])
    .where('kind', '=', given.kind)
    .where('lane', '=', given.lane)
    .where('run_at', '<=', given.now)
    .orderBy('run_at')
    .limit(sql.lit(1)),
);

/** Goes round the lanes of one kind of job. */
export class Rota {
  private readonly lanes = new Set<string>();
  private renewedAt = -Infinity;

  constructor(private readonly kind: string) {}

  /** The oldest due job of the lane whose turn it is, or none. */
  async next(db: Db, now: number) {
    const found = Math.abs(now - this.renewedAt) < RENEW_MILLISECONDS ? await this.take(db, now) : [];
    if (found.length > 0) return found;
    for (const { name } of await findLanes(db, { kind: this.kind, now })) this.lanes.add(name);
    this.renewedAt = now;
    return this.take(db, now);
  }

  private async take(db: Db, now: number) {
    for (const lane of this.lanes) {
      this.lanes.delete(lane);
      const found = await findFirst(db, { kind: this.kind, lane, now });
      if (found.length === 0) continue;
      this.lanes.add(lane);
      return found;
    }
    return [];
  }
}
