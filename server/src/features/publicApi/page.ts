import type { RecordOf } from '@incident/core/records/entities';
import { instant } from '@incident/core/records/values';
import type { Test } from '@incident/core/search/params';
import { HOUR } from '@incident/core/time/calendar';
import { z } from 'zod';
import type { Db } from '../../foundation/db/tables';
import { scanRecords } from '../../foundation/records/read';

export type Listed = 'incident' | 'action' | 'observation';

export const pageParams = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional()
    .describe('The `next` of the previous page'),
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  updatedSince: instant.optional().describe('Only what was created or changed at or after this time'),
});

/** A filter may pass few records, so a short page still reads this many at a time. */
const smallestSlice = 100;

/** How far the clocks of two server processes may differ, or one may be put back. */
const clockSlack = HOUR;

/** Versions and `updatedAt` rise together, so halving finds where recent changes start without reading the rest. */
async function versionBefore(db: Db, orgId: string, entity: Listed, since: string): Promise<number> {
  const time = Date.parse(since) - clockSlack;
  const { seq } = await db
    .selectFrom('organisations')
    .select('seq')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  let [low, high] = [0, seq];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const row = await db
      .selectFrom('records')
      .select('data')
      .where('org_id', '=', orgId)
      .where('entity', '=', entity)
      .where('seq', '>=', middle)
      .where('size', '>', 0)
      .orderBy('seq')
      .limit(1)
      .executeTakeFirst();
    if (row?.data && Date.parse(JSON.parse(row.data).updatedAt) < time) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** In order of last change, so a walk misses nothing: a record that changes meanwhile comes again at the end. */
export async function readPage<E extends Listed>(
  db: Db,
  orgId: string,
  entity: E,
  { cursor, limit, updatedSince }: z.output<typeof pageParams>,
  matches: Test<RecordOf[E]>,
): Promise<{ items: RecordOf[E][]; next: string | null }> {
  const start = cursor
    ? Number(cursor)
    : updatedSince
      ? await versionBefore(db, orgId, entity, updatedSince)
      : 0;
  const items: RecordOf[E][] = [];
  for await (const { records } of scanRecords(db, orgId, entity, start, Math.max(limit, smallestSlice) + 1)) {
    for (const record of records) {
      if ((updatedSince && record.updatedAt < updatedSince) || !matches(record)) continue;
      if (items.length === limit) return { items, next: String(items.at(-1)?.version) };
      items.push(record);
    }
  }
  return { items, next: null };
}
