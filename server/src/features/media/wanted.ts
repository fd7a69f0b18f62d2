import { Refusal } from '@incident/core/problems';
import type { Actor } from '@incident/core/rules/permissions';
import type { FileUpload } from '@incident/core/device/ports';
import { isAmong } from '../../foundation/db/dialects';
import type { Db } from '../../foundation/db/tables';
import { requireVisible } from '../../foundation/records/read';

/** Those of a device's files that the server has lost, and that the member may see. */
export async function wantedAmong(db: Db, actor: Actor, ids: readonly string[]): Promise<FileUpload[]> {
  const rows = await db
    .selectFrom('media')
    .select(['id', 'entity', 'record_id as recordId'])
    .where(isAmong(db, 'id', JSON.stringify(ids)))
    .where('org_id', '=', actor.orgId)
    .where('lost_at', 'is not', null)
    .execute();
  const wanted: FileUpload[] = [];
  for (const row of rows) {
    try {
      await requireVisible(db, actor, row.entity, row.recordId);
      wanted.push(row);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return wanted;
}
