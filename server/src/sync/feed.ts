import type { Entity } from '@incident/core/records/kinds';
import { isStaff, type Actor } from '@incident/core/rules/roles';
import { sql, type RawBuilder } from 'kysely';
import { selectBytes } from '../db/selectBytes';
import type { Db } from '../db/tables';
import type { Cursor } from './cursor';

export const pageLimits = {
  records: 2500,
  characters: 2_000_000,
  /** So few sequence numbers make one page without measuring them first. */
  unmeasured: 50,
};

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

function sourcesFor({ uid, orgId, role }: Actor, { seq, floor, staffUntil }: Cursor): Source[] {
  const byRole = (audience: 'everyone' | 'staff'): Source => ({
    seq: sql`r.seq`,
    size: sql`r.size`,
    data: sql`r.data`,
    from: sql`records r where r.org_id = ${orgId} and r.audience = ${audience} and r.seq > ${seq}
      and (r.size > 0 or r.seq > ${floor})`,
  });
  // The cross join and the `|| ''` keep the planners to one lookup by id for each access row.
  const byName = (audience: 'staff' | 'none'): Source => ({
    seq: sql`a.seq`,
    size: sql`r.size * a.visible`,
    data: sql`case when a.visible = 1 then r.data end`,
    from: sql`record_access a cross join records r
      where a.uid = ${uid} and a.audience = ${audience} and a.seq > ${seq} and (a.visible = 1 or a.seq > ${floor})
      and r.org_id = ${orgId} and r.id = a.id and r.entity || '' = a.entity`,
  });
  const sources = [byRole('everyone'), isStaff({ role }) ? byRole('staff') : byName('staff'), byName('none')];
  if (isStaff({ role }) || !staffUntil) return sources;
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

/** Where the page must end to stay within its limits; undefined if all that is left fits. */
async function endOfPage(db: Db, sources: Source[]): Promise<number | undefined> {
  const firsts = sources.map(
    ({ seq, size, from }, index) =>
      sql`select * from (select ${seq} as seq, ${size} as size from ${from} order by ${seq}
        limit ${sql.lit(pageLimits.records + 1)}) ${sql.id(`source${index}`)}`,
  );
  const { rows } = await sql<{ seq: number; size: number }>`${unionAll(firsts)}`.execute(db);
  rows.sort((a, b) => a.seq - b.seq);
  let characters = 0;
  const overflow = rows.findIndex(
    ({ size }, index) =>
      ((characters += size) > pageLimits.characters && index > 0) || index === pageLimits.records,
  );
  return rows[overflow - 1]?.seq;
}

async function countRows(db: Db, sources: Source[]): Promise<number> {
  const counts = sources.map(({ from }) => sql`select count(*) as count from ${from}`);
  const { rows } = await sql<{ count: number }>`${unionAll(counts)}`.execute(db);
  return rows.reduce((sum, { count }) => sum + count, 0);
}

const [newline, space, openingBrace] = [0x0a, 0x20, 0x7b];

/**
 * The database joins the page into one run of bytes, a line per record (stored JSON holds no line break).
 * Making a string of each record, only to encode it again, took longer than everything else in a pull.
 */
async function readRows(db: Db, sources: Source[], end: number | undefined): Promise<FeedRow[]> {
  const lines = sources.map(
    ({ seq, data, from }) =>
      sql`select ${seq} || ' ' || r.entity || ' ' || coalesce(${data}, r.id) as line
        from ${from} ${end ? sql`and ${seq} <= ${end}` : sql``}`,
  );
  const page = await selectBytes(db, sql`string_agg(line, ${'\n'})`, sql`(${unionAll(lines)}) feed`);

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
 * What a member has not seen since the cursor. The rows come from one statement, and so from one moment:
 * the last page holds everything up to `head`, even if a record was written again meanwhile.
 */
export async function readPage(db: Db, actor: Actor, cursor: Cursor, head: number): Promise<Page> {
  if (cursor.seq >= head) return { rows: [], seq: cursor.seq, more: false, remaining: 0 };
  const sources = sourcesFor(actor, cursor);
  const end = head - cursor.seq > pageLimits.unmeasured ? await endOfPage(db, sources) : undefined;
  const rows = await readRows(db, sources, end);
  if (!end) return { rows, seq: Math.max(head, rows.at(-1)?.seq ?? 0), more: false, remaining: 0 };
  return {
    rows,
    seq: end,
    more: true,
    remaining: await countRows(db, sourcesFor(actor, { ...cursor, seq: end })),
  };
}
