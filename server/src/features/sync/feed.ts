import type { BaseRecord } from '@incident/core/records/base';
import type { Entity } from '@incident/core/records/entities';
import type { Actor } from '@incident/core/rules/permissions';
import { sql, type RawBuilder } from 'kysely';
import { undecoded } from '../../foundation/db/dialects';
import { statement } from '../../foundation/db/statement';
import type { Db } from '../../foundation/db/tables';
import { memberChannel, siteHolder, sitesOf, wholeChannelsOf } from '../../foundation/records/channels';
import { checksumOf } from '../../foundation/records/checksum';
import type { Fresh } from '../../foundation/records/orgWrite';
import { completeCursor, hasReached, type Cursor, type Position } from './cursor';
import { sourcesFor, type Shape, type Source, type Values } from './sources';

/** A record that is larger than that by itself gets a page of its own. */
export const pageLimits = { records: 2500, bytes: 2_000_000 };
/** Besides what the push itself stored. On a slow link, more would hold up the answer to it. */
const bytesWithPush = 64_000;

export interface FeedRow {
  seq: number;
  entity: Entity;
  /** A removal may name several, between commas. */
  id: string;
  /** The record as it is stored, or else from memory. One that has neither, the member must drop. */
  json?: Buffer;
  record?: BaseRecord;
  isDamaged: boolean;
}

export interface Page {
  rows: FeedRow[];
  more: boolean;
  next: Cursor;
}

type Bound = Values & typeof pageLimits & { freshAfter: number; freshUpTo: number };

const isFresh = ({ freshAfter, freshUpTo }: Bound) => sql`r.seq > ${freshAfter} and r.seq <= ${freshUpTo}`;

const noEnd = sql.lit(Number.MAX_SAFE_INTEGER);
const unionAll = (queries: RawBuilder<unknown>[]) => sql.join(queries, sql` union all `);

/** The position and size of what comes next: from each source enough to overflow a page. */
const upcoming = (sources: Source[], values: Bound) =>
  unionAll(
    sources.map(
      ({ seq, place, shows, from }, index) => sql`select * from (
        select ${seq} as seq, ${place ?? sql`0`} as place, case when ${shows} and not (${isFresh(values)}) then r.size else 0 end as size
        from ${from} order by ${sql.join(place ? [seq, place] : [seq])} limit ${values.records} + 1
      ) ${sql.id(`source${index}`)}`,
    ),
  );

/**
 * The page as one run of bytes: for each record a heading line, and then its JSON. Making a string of each
 * record, only to encode it again, took longer than everything else in a pull.
 */
function joined(db: Db, sources: Source[], values: Bound) {
  const ids = sql`case when r.size = 0 and r.took_along is not null then r.id || ',' || r.took_along else r.id end`;
  const entries = sources.map(({ seq, place, shows, from }) => {
    const body = sql`case when not (${shows}) then null when r.size > 0 and ${isFresh(values)} then '= 0\n'
      else r.checksum || ' ' || octet_length(r.data) || '\n' || r.data end`;
    const fits = place ? sql`(${seq}, ${place}) <= (select seq, place from edge)` : sql`true`;
    return sql`select ${seq} || ' ' || r.created_seq || ' ' || r.entity || ' ' || ${ids} || ' ' ||
      coalesce(${body}, case when ${shows} and r.size > 0 then '? 0\n' else '\n' end) as entry from ${from} and ${fits}`;
  });
  return sql`select ${undecoded(db, sql`string_agg(entry, '')`)} from (${unionAll(entries)}) entries`;
}

const queriesFor = (shape: Shape) => ({
  /** One statement, and so one moment: a last page holds all that was committed before it. */
  page: statement(
    (values: Bound, db) => sql<Position & { later: number; entries: Buffer | string }>`
      with upcoming as materialized (${upcoming(sourcesFor(db, shape, values, noEnd), values)}),
      edge as materialized (
        select seq, place from (
          select seq, place, row_number() over feed as number, sum(size) over feed as bytes
          from upcoming window feed as (order by seq, place rows unbounded preceding)
        ) counted
        where number = 1 or (number <= ${values.records} and bytes <= ${values.bytes})
        order by number desc limit 1
      )
      select seq, place,
        (select count(*) from upcoming u where (u.seq, u.place) > (edge.seq, edge.place)) as later,
        (${joined(db, sourcesFor(db, shape, values, sql`(select seq from edge)`), values)}) as entries
      from edge`,
  ),
  counts: statement((values: Bound, db) => {
    const sources = sourcesFor(db, shape, values, noEnd);
    return sql<{
      count: number;
    }>`${unionAll(sources.map(({ from }) => sql`select count(*) as count from ${from}`))}`;
  }),
});

const queriesByShape = new Map<string, ReturnType<typeof queriesFor>>();

function prepare(
  actor: Actor,
  { epoch, seq, place, floor, formerChannels, formerUntil }: Cursor,
  fresh?: Fresh,
) {
  const holders = [memberChannel(actor.uid), ...sitesOf(actor).map(siteHolder)];
  const shape: Shape = {
    wholeChannels: wholeChannelsOf(actor),
    holderCount: holders.length,
    hasFormerChannels: formerChannels.length > 0,
  };
  const key = JSON.stringify(shape);
  if (!queriesByShape.has(key)) queriesByShape.set(key, queriesFor(shape));
  const values: Bound = {
    orgId: actor.orgId,
    seq,
    place,
    floor,
    changedSince: Math.max(seq, floor),
    holders: JSON.stringify(holders),
    formerChannels: JSON.stringify(formerChannels),
    formerUntil,
    records: pageLimits.records,
    bytes: fresh ? bytesWithPush : pageLimits.bytes,
    freshAfter: fresh?.after ?? 0,
    freshUpTo: fresh?.epoch === epoch ? fresh.upTo : 0,
    ...Object.fromEntries(holders.map((holder, index) => [`holder${index}`, holder])),
  };
  return { ...queriesByShape.get(key)!, values };
}

/** Each record once, though two grants may bring it. */
function rowsIn(entries: Buffer, fresh?: Fresh): FeedRow[] {
  const rows = new Map<string | undefined, FeedRow>();
  for (let start = 0; start < entries.length;) {
    const bodyAt = entries.indexOf('\n', start) + 1;
    const [seq, key, entity, id = '', checksum, length] = entries
      .toString('latin1', start, bodyAt - 1)
      .split(' ');
    start = bodyAt + Number(length ?? 0);
    const record = checksum === '=' ? fresh?.get(entity as Entity, id) : undefined;
    const json = checksum && !record ? entries.subarray(bodyAt, start) : undefined;
    const isDamaged = json !== undefined && checksumOf(json) !== Number(checksum);
    rows.set(key, { seq: Number(seq), entity: entity as Entity, id, json, record, isDamaged });
  }
  return [...rows.values()].sort((a, b) => a.seq - b.seq);
}

/** Counted once for a whole pull, which would otherwise take time by the square of its pages. */
async function remainingAfter(db: Db, actor: Actor, next: Cursor, sent: number): Promise<number> {
  if (next.remaining > sent) return next.remaining - sent;
  const { counts, values } = prepare(actor, next);
  return (await counts(db, values)).reduce((sum, { count }) => sum + count, 0);
}

/** What a member has not had since the cursor. `head` is how far the organisation had come before the call. */
export async function readPage(
  db: Db,
  actor: Actor,
  cursor: Cursor,
  head: number,
  fresh?: Fresh,
): Promise<Page> {
  if (hasReached(cursor, head)) return { rows: [], more: false, next: cursor };
  const { page, values } = prepare(actor, cursor, fresh);
  const [edge] = await page(db, values);
  const { seq = 0, place = 0, later = 0, entries = '' } = edge ?? {};
  const rows = rowsIn(typeof entries === 'string' ? Buffer.from(entries) : entries, fresh);
  if (later === 0) {
    const version = Math.max(head, seq, cursor.seq);
    return { rows, more: false, next: completeCursor(actor, { epoch: cursor.epoch, version }) };
  }
  const next = { ...cursor, seq, place };
  // Nobody is given this page, so it needs no count.
  if (fresh) return { rows, more: true, next };
  return {
    rows,
    more: true,
    next: { ...next, remaining: await remainingAfter(db, actor, next, rows.length) },
  };
}
