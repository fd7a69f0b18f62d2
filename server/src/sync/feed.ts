import type { Entity } from '@incident/core/records/kinds';
import { can, type Actor } from '@incident/core/rules/permissions';
import { sql, type RawBuilder } from 'kysely';
import { undecoded } from '../db/dialects';
import { statement } from '../db/statement';
import type { Db } from '../db/tables';
import type { Cursor } from './cursor';

/** A record that is larger than that by itself gets a page of its own. */
export const pageLimits = { records: 2500, bytes: 2_000_000 };

/** A record's stored JSON, or the id of one that the member must drop. */
export type FeedRow = { seq: number; entity: Entity } & ({ json: Buffer } | { removedId: string });

export interface Page {
  rows: FeedRow[];
  /** The sequence number up to which the page is complete. */
  seq: number;
  more: boolean;
  remaining: number;
}

/** One index range that feeds a member. `r` is the record. */
interface Source {
  seq: RawBuilder<number>;
  size: RawBuilder<number>;
  data: RawBuilder<string | null>;
  from: RawBuilder<unknown>;
}

/** Whose feed it is, where it starts and ends, and the limits of a page. */
type Range = Pick<Actor, 'uid' | 'orgId'> &
  Pick<Cursor, 'seq' | 'floor' | 'staffUntil'> &
  typeof pageLimits & { end: number };

/** With a lower bound alone, the plan that PostgreSQL keeps would count on a third of all rows, and scan them. */
const openEnd = Number.MAX_SAFE_INTEGER;

type Reader = 'staff' | 'reporter' | 'demoted';

function sourcesFor(reader: Reader, { uid, orgId, seq, end, floor, staffUntil }: Range): Source[] {
  const byRole = (audience: 'everyone' | 'staff'): Source => ({
    seq: sql`r.seq`,
    size: sql`r.size`,
    data: sql`r.data`,
    from: sql`records r where r.org_id = ${orgId} and r.audience = ${sql.lit(audience)}
      and r.seq > ${seq} and r.seq <= ${end} and (r.size > 0 or r.seq > ${floor})`,
  });
  // The cross join and the `|| ''` keep the planners to one lookup by id for each access row.
  const byName = (audience: 'staff' | 'none'): Source => ({
    seq: sql`a.seq`,
    size: sql`r.size * a.visible`,
    data: sql`case when a.visible = 1 then r.data end`,
    from: sql`record_access a cross join records r
      where a.uid = ${uid} and a.audience = ${sql.lit(audience)}
      and a.seq > ${seq} and a.seq <= ${end} and (a.visible = 1 or a.seq > ${floor})
      and r.org_id = ${orgId} and r.id = a.id and r.entity || '' = a.entity`,
  });
  const sources = [
    byRole('everyone'),
    reader === 'staff' ? byRole('staff') : byName('staff'),
    byName('none'),
  ];
  if (reader !== 'demoted') return sources;
  const lostWithRole: Source = {
    seq: sql`r.seq`,
    size: sql`0`,
    data: sql`null`,
    from: sql`${byRole('staff').from} and r.created_seq <= ${staffUntil} and not exists (
      select 1 from record_access a
      where a.uid = ${uid} and a.record_seq = r.created_seq and (a.visible = 1 or a.seq > ${floor}))`,
  };
  return [...sources, lostWithRole];
}

const unionAll = (queries: RawBuilder<unknown>[]) => sql.join(queries, sql` union all `);

/** The number and size of the next records: enough of them to overflow a page. */
const nextSizes = (sources: Source[], { records }: Range) =>
  unionAll(
    sources.map(
      ({ seq, size, from }, index) =>
        sql`select * from (select ${seq} as seq, ${size} as size from ${from} order by ${seq}
          limit ${records} + 1) ${sql.id(`source${index}`)}`,
    ),
  );

/**
 * The database joins the page into one run of bytes, a line per record (stored JSON holds no line break).
 * Making a string of each record, only to encode it again, took longer than everything else in a pull.
 */
function linesOf(db: Db, sources: Source[]) {
  const lines = sources.map(
    ({ seq, data, from }) =>
      sql`select ${seq} || ' ' || r.entity || ' ' || coalesce(${data}, r.id) as line from ${from}`,
  );
  const joined = undecoded(db, sql`coalesce(string_agg(line, ${sql.lit('\n')}), '')`);
  return sql`(select ${joined} from (${unionAll(lines)}) feed)`;
}

type Lines = { lines: Buffer | string | null };

const queriesFor = (reader: Reader) => ({
  /** All that is left, or null if that is more than a page. Measured and read in one moment. */
  rest: statement((range: Range, db) => {
    const sources = sourcesFor(reader, range);
    return sql<Lines>`select case when count(*) <= 1 or (count(*) <= ${range.records} and sum(size) <= ${range.bytes})
      then ${linesOf(db, sources)} end as lines from (${nextSizes(sources, range)}) sizes`;
  }),
  sizes: statement(
    (range: Range) => sql<{ seq: number; size: number }>`${nextSizes(sourcesFor(reader, range), range)}`,
  ),
  upTo: statement(
    (range: Range, db) => sql<Lines>`select ${linesOf(db, sourcesFor(reader, range))} as lines`,
  ),
  counts: statement((range: Range) => {
    const counts = sourcesFor(reader, range).map(({ from }) => sql`select count(*) as count from ${from}`);
    return sql<{ count: number }>`${unionAll(counts)}`;
  }),
});

const queries = {
  staff: queriesFor('staff'),
  reporter: queriesFor('reporter'),
  demoted: queriesFor('demoted'),
};

/** The sequence number of the last record that fits on the page. */
function endOfPage(sizes: { seq: number; size: number }[]): number | undefined {
  let bytes = 0;
  return sizes
    .sort((a, b) => a.seq - b.seq)
    .slice(0, pageLimits.records)
    .filter(({ size }, index) => (bytes += size) <= pageLimits.bytes || index === 0)
    .at(-1)?.seq;
}

const [newline, space, openingBrace] = [0x0a, 0x20, 0x7b];

function rowsIn(lines: Buffer | string): FeedRow[] {
  const page = typeof lines === 'string' ? Buffer.from(lines) : lines;
  const rows: FeedRow[] = [];
  for (let start = 0; start < page.length;) {
    const entityAt = page.indexOf(space, start) + 1;
    const bodyAt = page.indexOf(space, entityAt) + 1;
    const lineBreak = page.indexOf(newline, bodyAt);
    const stop = lineBreak < 0 ? page.length : lineBreak;
    const seq = Number(page.toString('latin1', start, entityAt));
    const entity = page.toString('latin1', entityAt, bodyAt - 1) as Entity;
    rows.push(
      page[bodyAt] === openingBrace
        ? { seq, entity, json: page.subarray(bodyAt, stop) }
        : { seq, entity, removedId: page.toString('latin1', bodyAt, stop) },
    );
    start = stop + 1;
  }
  return rows.sort((a, b) => a.seq - b.seq);
}

/**
 * What a member has not seen since the cursor. The last page comes from one statement, and so from one moment:
 * it holds everything up to `head`, even if a record was written again meanwhile.
 */
export async function readPage(db: Db, actor: Actor, cursor: Cursor, head: number): Promise<Page> {
  const { seq, floor, staffUntil } = cursor;
  if (seq >= head) return { rows: [], seq, more: false, remaining: 0 };
  const { rest, sizes, upTo, counts } =
    queries[can(actor, 'see') ? 'staff' : staffUntil ? 'demoted' : 'reporter'];
  const range = { uid: actor.uid, orgId: actor.orgId, seq, end: openEnd, floor, staffUntil, ...pageLimits };

  const [whole] = await rest(db, range);
  if (whole && whole.lines !== null) {
    const rows = rowsIn(whole.lines);
    return { rows, seq: Math.max(head, rows.at(-1)?.seq ?? 0), more: false, remaining: 0 };
  }
  // A record that grows meanwhile gets a later number, and so leaves this page.
  const end = endOfPage(await sizes(db, range)) ?? seq;
  const [part] = await upTo(db, { ...range, end });
  const left = await counts(db, { ...range, seq: end });
  const remaining = left.reduce((sum, { count }) => sum + count, 0);
  return { rows: rowsIn(part?.lines ?? ''), seq: end, more: true, remaining };
}
