import type { NewRule, Rule } from '@incident/core/integrations/automation';
import type { Migrations } from '../../foundation/db/open';
import { statement } from '../../foundation/db/statement';
import type { Db } from '../../foundation/db/tables';

declare module '../../foundation/db/tables' {
  interface Tables {
    automation_rules: {
      id: string;
      org_id: string;
      /** A `NewRule`, as JSON. */
      definition: string;
      active: number;
      author_uid: string;
      created_at: number;
    };
  }
}

export const ruleMigrations: Migrations = {
  '071-automation': {
    async up({ schema }: Db) {
      await schema
        .createTable('automation_rules')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('definition', 'text', (column) => column.notNull())
        .addColumn('active', 'integer', (column) => column.notNull())
        .addColumn('author_uid', 'text', (column) => column.notNull())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .execute();
      await schema.createIndex('automation_rules_org').on('automation_rules').column('org_id').execute();
    },
  },
};

const findRules = statement(({ orgId }: { orgId: string }, db) =>
  db.selectFrom('automation_rules').selectAll().where('org_id', '=', orgId).orderBy('created_at'),
);

export async function listRules(db: Db, orgId: string): Promise<Rule[]> {
  const rows = await findRules(db, { orgId });
  return rows.map(({ id, definition, active, author_uid }) => ({
    ...(JSON.parse(definition) as NewRule),
    id,
    active: active === 1,
    authorUid: author_uid,
  }));
}
