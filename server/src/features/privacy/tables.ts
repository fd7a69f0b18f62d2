import type { Migrations } from '../../foundation/db/open';
import type { Db } from '../../foundation/db/tables';

declare module '../../foundation/db/tables' {
  interface Tables {
    /** The last sweep took what was closed before `swept_before`, as the records stood at `swept_seq`. */
    retention: { org_id: string; years: number; swept_before: string; swept_seq: number };
    /** Only the id stays, so that its devices are told to clear themselves. */
    removed_organisations: { id: string };
  }
}

export const privacyMigrations: Migrations = {
  '160-privacy': {
    async up({ schema }: Db) {
      await schema
        .createTable('retention')
        .addColumn('org_id', 'text', (column) => column.primaryKey())
        .addColumn('years', 'integer', (column) => column.notNull())
        .addColumn('swept_before', 'text', (column) => column.notNull())
        .addColumn('swept_seq', 'bigint', (column) => column.notNull())
        .execute();
      await schema
        .createTable('removed_organisations')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .execute();
    },
  },
};
