import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { describeDamaged, isDamaged } from '../records/checksum';
import type { RecordRow } from '../records/tables';
import { giveWay } from '../giveWay';

function isSound(row: RecordRow): boolean {
  if (row.checksum !== undefined) return !isDamaged(row);
  // A store that is checked before its upgrade has no checksums yet.
  try {
    JSON.parse(row.data ?? 'null');
    return true;
  } catch {
    return false;
  }
}

/** Reads every record, a page at a time, and names the damaged ones. */
export async function findDamagedRecords(db: Db, signal?: AbortSignal): Promise<string[]> {
  const found: string[] = [];
  for (let after = { org_id: '', id: '', entity: '' }; !signal?.aborted; await giveWay()) {
    const rows = await db
      .selectFrom('records')
      .selectAll()
      .where(sql<boolean>`(org_id, id, entity) > (${after.org_id}, ${after.id}, ${after.entity})`)
      .orderBy('org_id')
      .orderBy('id')
      .orderBy('entity')
      .limit(250)
      .execute();
    if (rows.length === 0) break;
    found.push(...rows.filter((row) => !isSound(row)).map(describeDamaged));
    after = rows.at(-1)!;
  }
  return found;
}
