import type { Member } from '@incident/core/records/member';
import { isStaff } from '@incident/core/rules/members';
import type { Migration } from 'kysely';
import { chunks } from '../db/chunks';
import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    /** The members who are or once were more than reporters, so that a report need not read the whole crew. */
    staff: { org_id: string; uid: string };
  }
}

interface Row {
  org_id: string;
  id: string;
  entity: string;
  data: string | Buffer | null;
}

function isStaffRow({ entity, data }: Row): boolean {
  try {
    return entity === 'member' && data !== null && isStaff(JSON.parse(String(data)) as Member);
  } catch {
    // Damaged. One too many in the table does no harm.
    return true;
  }
}

export async function noteStaff(db: Db, rows: Row[]) {
  for (const part of chunks(rows.filter(isStaffRow))) {
    await db
      .insertInto('staff')
      .values(part.map(({ org_id, id }) => ({ org_id, uid: id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export const staffMigration: Migration = {
  async up(db: Db) {
    await db.schema
      .createTable('staff')
      .addColumn('org_id', 'text', (column) => column.notNull())
      .addColumn('uid', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('staff_key', ['org_id', 'uid'])
      .execute();
    const members = db.selectFrom('records').select(['org_id', 'id', 'entity', 'data']);
    for (const { id } of await db.selectFrom('organisations').select('id').execute())
      await noteStaff(db, await members.where('entity', '=', 'member').where('org_id', '=', id).execute());
  },
};
