import { filesOf, kindOf } from '@incident/core/kinds/kinds';
import { mediaIdOf } from '@incident/core/device/entry';
import { bulkInsert } from '../../foundation/db/bulkInsert';
import type { Db } from '../../foundation/db/tables';
import type { Subscriber } from '../../foundation/records/orgWrite';
import type { ClaimRow } from '../../foundation/files/tables';

const storeClaims = bulkInsert<ClaimRow>((db, rows) =>
  db
    .insertInto('media_claims')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing()),
);

/** Whoever reads a record sees the paths that are still on their way, and must not get there first with another file. */
export const claimListedFiles: Subscriber = ({ db, orgId }, applied) => {
  const claims: ClaimRow[] = [];
  for (const { actor, writes } of applied) {
    for (const { entity, id, before, after } of writes) {
      if (!after || !kindOf(entity).files) continue;
      const had = before ? filesOf(entity, before) : [];
      for (const path of filesOf(entity, after))
        if (!had.includes(path))
          claims.push({ id: mediaIdOf(path), org_id: orgId, entity, record_id: id, listed_by: actor.uid });
    }
  }
  return storeClaims(db, claims);
};

export const findClaim = (db: Db, orgId: string, id: string) =>
  db
    .selectFrom('media_claims')
    .selectAll()
    .where('id', '=', id)
    .where('org_id', '=', orgId)
    .executeTakeFirst();
