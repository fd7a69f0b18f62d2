import { id } from '@incident/core/records/values';
import { sql } from 'kysely';
import type { Db } from '../../foundation/db/tables';
import { enqueue } from '../../foundation/jobs/queue';
import { OperatorError } from '../../foundation/operatorError';
import { readOrganisation } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { findAccount } from '../accounts/resetLinks';
import { removeFileJob } from '../media/removal';

export interface Holdings {
  id: string;
  name: string;
  members: number;
  incidents: number;
  files: number;
}

/** By its id, or by the address of any of its members. */
export async function holdingsOf(db: Db, idOrEmail: string): Promise<Holdings> {
  const given = idOrEmail.trim().toLowerCase();
  const orgId = id.safeParse(given).success ? given : (await findAccount(db, given))?.org_id;
  const exists =
    orgId && (await db.selectFrom('organisations').select('id').where('id', '=', orgId).executeTakeFirst());
  if (!orgId || !exists) throw new OperatorError(`No organisation has the id or the member ${idOrEmail}.`);
  const count = async (table: 'accounts' | 'media' | 'records') => {
    const only = table === 'records' ? sql`and entity = 'incident' and size > 0` : sql``;
    const { rows } = await sql<{ total: number }>`
      select count(*) as total from ${sql.table(table)} where org_id = ${orgId} ${only}`.execute(db);
    return Number(rows[0]?.total);
  };
  return {
    id: orgId,
    name: (await readOrganisation(db, orgId)).name,
    members: await count('accounts'),
    incidents: await count('records'),
    files: await count('media'),
  };
}

/** How a row without an `org_id` belongs to one. */
const owners = [
  { column: 'uid', table: 'accounts', key: 'uid' },
  { column: 'import_id', table: 'imports', key: 'id' },
];

/** Goes through whatever tables there are, so that a new one is not forgotten. */
async function removeRows(db: Db, orgId: string) {
  const tables = await db.introspection.getTables();
  const has = (table: (typeof tables)[number], column: string) =>
    table.columns.some(({ name }) => name === column);
  for (const table of tables.filter((one) => !has(one, 'org_id'))) {
    const owner = owners.find(({ column }) => has(table, column));
    if (!owner) continue;
    await sql`
      delete from ${sql.table(table.name)} where ${sql.ref(owner.column)} in
      (select ${sql.ref(owner.key)} from ${sql.table(owner.table)} where org_id = ${orgId})`.execute(db);
  }
  // The tokens of release 0.1.0 name no member themselves, and their devices must still hear of the removal.
  for (const { name } of tables.filter((one) => has(one, 'org_id') && one.name !== 'early_tokens'))
    await sql`delete from ${sql.table(name)} where org_id = ${orgId}`.execute(db);
  await db
    .deleteFrom('store_info')
    .where('name', '=', 'first organisation')
    .where('value', '=', orgId)
    .execute();
}

/** Gives the number of files that could not be removed now. The server goes on trying those. */
export async function removeOrganisation({ db, files }: Services, orgId: string): Promise<number> {
  const removals = await db.transaction().execute(async (transaction) => {
    // First, since that waits for a writer who holds the row, and refuses the next.
    await transaction.deleteFrom('organisations').where('id', '=', orgId).execute();
    const stored = await transaction
      .selectFrom('media')
      .select(['id', 'file_key'])
      .where('org_id', '=', orgId)
      .execute();
    const ofOrganisation = transaction.selectFrom('jobs').where('org_id', '=', orgId);
    const waiting = await ofOrganisation.select('payload').where('kind', '=', removeFileJob.name).execute();
    await removeRows(transaction, orgId);
    await transaction.insertInto('removed_organisations').values({ id: orgId }).execute();
    const all = [
      ...stored.map((row) => ({ orgId, id: row.id, key: row.file_key })),
      ...waiting.map(({ payload }) => JSON.parse(payload) as { orgId: string; id: string; key: string }),
    ];
    for (const file of all) await enqueue(transaction, removeFileJob, file, { id: `removal ${file.key}` });
    return all;
  });

  let left = 0;
  for (const { key } of removals) {
    try {
      await files.remove(key);
      await db.deleteFrom('jobs').where('id', '=', `removal ${key}`).execute();
    } catch {
      left++;
    }
  }
  return left;
}
