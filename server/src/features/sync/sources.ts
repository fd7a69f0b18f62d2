import { sql, type RawBuilder } from 'kysely';
import { isAmong } from '../../foundation/db/dialects';
import type { Db } from '../../foundation/db/tables';
import { guardedChannels, type Channel, type GuardedChannel } from '../../foundation/records/channels';
import type { Cursor } from './cursor';

/** One index range that feeds a member, in the order of `seq` and `place`. `r` is the record. */
export interface Source {
  seq: RawBuilder<number>;
  place?: RawBuilder<number>;
  /** Where this is false, the member is told to drop the record. */
  shows: RawBuilder<boolean>;
  from: RawBuilder<unknown>;
}

/** What the sources depend on. Members of the same shape share one statement. */
export interface Shape {
  wholeChannels: readonly GuardedChannel[];
  holderCount: number;
  hasFormerChannels: boolean;
}

/** The values that the sources bind. Lists are JSON, and holder 0 is the member. */
export type Values = Pick<Cursor, 'seq' | 'place' | 'floor' | 'formerUntil'> &
  Record<`holder${number}`, string> & {
    orgId: string;
    holders: string;
    formerChannels: string;
    /** The later of `seq` and `floor`. Records that were written before it come with their grant. */
    changedSince: number;
  };

const [always, never] = [sql<boolean>`true`, sql<boolean>`false`];

/** A grant on an incident covers all that belongs to it; one on an action, only that action. */
const covers = (grant: string) => {
  const g = sql.id(grant);
  return sql`${g}.org_id = r.org_id and ${g}.about_seq = r.about_seq
    and ${g}.record_seq in (${g}.about_seq, r.created_seq)`;
};

/** `end` bounds every source: with a lower bound alone, PostgreSQL would count on a third of all rows. */
export function sourcesFor(db: Db, shape: Shape, values: Values, end: RawBuilder<unknown>): Source[] {
  const { seq, place, floor, changedSince, holders, formerChannels, formerUntil } = values;
  // Hidden from PostgreSQL's planner, which takes a new organisation to be empty and would read all of it.
  const orgId = sql`(select cast(${values.orgId} as text))`;
  const isGranted = sql`exists (select 1 from grants h
    where ${covers('h')} and h.live = 1 and ${isAmong(db, 'h.holder', holders)})`;
  const isNews = sql`(r.size > 0 or r.seq > ${floor})`;
  const channel = (
    name: Channel | string,
    after: number,
    where: RawBuilder<unknown>,
    shows = always,
  ): Source => ({
    seq: sql`r.seq`,
    shows,
    from: sql`records r where r.audience = ${name} and r.org_id = ${orgId}
      and r.seq > ${after} and r.seq <= ${end} and ${where}`,
  });

  const whole = ['everyone', values.holder0!, ...shape.wholeChannels].map((name) =>
    channel(name, seq, isNews),
  );
  const closed = guardedChannels.filter((name) => !shape.wholeChannels.includes(name));

  // Most news is others' new reports. Each comes with its own grants, so nobody needs to look those up.
  const isNewReport = sql`r.seq = r.about_seq`;
  const isChanged = sql`not (${isNewReport}) and ${isGranted}`;
  // A record that has become sensitive keeps its `about_seq`, so those who had it through a grant hear of it.
  const changedUnderGrants = closed.map((name) =>
    channel(name, changedSince, isChanged, name === 'involved' ? always : never),
  );

  const isGained = sql`g.live = 1 and (r.seq < g.seq or r.seq <= ${floor} or ${isNewReport})
    and (r.audience = 'involved' and r.size > 0 or r.seq > ${floor})`;
  const isLost = sql`g.live = 0 and g.seq > ${floor} and r.created_seq < g.seq and ${isNews} and not ${isGranted}`;
  const changedGrants = Array.from(
    { length: closed.includes('involved') ? shape.holderCount : 0 },
    (_, index): Source => ({
      seq: sql`g.seq`,
      place: sql`r.created_seq`,
      shows: sql`g.live = 1 and r.audience = 'involved'`,
      // SQLite joins in the order of a cross join.
      from: sql`grants g cross join records r
        where g.holder = ${values[`holder${index}`]} and g.org_id = ${orgId} and g.seq >= ${seq} and g.seq <= ${end}
        and ${covers('g')} and (g.seq > ${seq} or r.created_seq > ${place}) and (${isGained} or ${isLost})`,
    }),
  );

  const wasRead = sql`(${isAmong(db, 'r.audience', formerChannels)} or exists (select 1 from grants f
    where ${covers('f')} and ${isAmong(db, 'f.holder', formerChannels)} and (f.live = 1 or f.seq > ${floor})))`;
  const isLeftBehind = sql`r.created_seq <= ${formerUntil} and ${isNews} and ${wasRead}
    and not (r.audience = 'involved' and ${isGranted})`;
  const leftBehind = shape.hasFormerChannels
    ? closed.map((name) => channel(name, seq, isLeftBehind, never))
    : [];

  return [...whole, ...changedUnderGrants, ...changedGrants, ...leftBehind];
}
