import type { Db } from '../../foundation/db/tables';
import { newEpoch } from '../../foundation/records/writer';

/** Voids one organisation's cursors, unless another request has just done so. */
export async function startNewEpoch(db: Db, orgId: string, current: string) {
  await db
    .updateTable('organisations')
    .set({ epoch: newEpoch() })
    .where('id', '=', orgId)
    .where('epoch', '=', current)
    .execute();
}

/**
 * Run after a backup was put back. Old cursors become void, so devices send again what the store has lost,
 * and everyone signs in again, since the backup may hold sessions and reset links that were ended later.
 */
export function markRestore(db: Db): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.updateTable('organisations').set({ epoch: newEpoch() }).execute();
    await transaction.deleteFrom('sessions').execute();
    await transaction.deleteFrom('reset_links').execute();
  });
}
