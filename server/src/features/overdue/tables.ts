import type { Migrations } from '../../foundation/db/open';
import type { Db } from '../../foundation/db/tables';

declare module '../../foundation/db/tables' {
  interface Tables {
    /** How far an organisation has been looked at: up to this version, on this day, which ends at `day_ends_at`. */
    overdue_checks: { org_id: string; seq: number; day: string; day_ends_at: number };
    /** Its key is what makes the event fire once, however many processes look. */
    overdue_events: { org_id: string; action_id: string; due_date: string };
  }
}

export const overdueMigrations: Migrations = {
  '072-overdue': {
    async up({ schema }: Db) {
      await schema
        .createTable('overdue_checks')
        .addColumn('org_id', 'text', (column) => column.primaryKey())
        .addColumn('seq', 'bigint', (column) => column.notNull())
        .addColumn('day', 'text', (column) => column.notNull())
        .addColumn('day_ends_at', 'bigint', (column) => column.notNull())
        .execute();
      await schema
        .createTable('overdue_events')
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('action_id', 'text', (column) => column.notNull())
        .addColumn('due_date', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('overdue_events_key', ['action_id', 'due_date', 'org_id'])
        .execute();
    },
  },
};
