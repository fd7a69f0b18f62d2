import type { Role } from '@incident/core/rules/permissions';
import type { Migrations } from '../db/open';
import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    /** What signs a member in. Name, role and the rest are in the member's synced record. */
    accounts: { uid: string; org_id: string; email: string; password_hash: string };
    sessions: { token_hash: string; uid: string; org_id: string; expires_at: number };
    invites: { code: string; org_id: string; role: Role; expires_at: number; used_by: string | null };
    /** `made_by` is the admin who was shown the link. */
    reset_links: { token_hash: string; uid: string; made_by: string | null; expires_at: number };
    attempt_counts: { key: string; count: number; resets_at: number };
  }
}

export const accountMigrations: Migrations = {
  '020-accounts': {
    async up(db: Db) {
      await db.schema
        .createTable('accounts')
        .addColumn('uid', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('password_hash', 'text', (column) => column.notNull())
        .execute();
      await db.schema
        .createTable('sessions')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .addColumn('uid', 'text', (column) => column.notNull())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .execute();
      await db.schema.createIndex('sessions_uid').on('sessions').column('uid').execute();
      await db.schema
        .createTable('invites')
        .addColumn('code', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('role', 'text', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .addColumn('used_by', 'text')
        .execute();
      await db.schema.createIndex('invites_org').on('invites').column('org_id').execute();
      await db.schema
        .createTable('attempt_counts')
        .addColumn('key', 'text', (column) => column.primaryKey())
        .addColumn('count', 'integer', (column) => column.notNull())
        .addColumn('resets_at', 'bigint', (column) => column.notNull())
        .execute();
    },
  },
  '021-reset-links': {
    async up(db: Db) {
      await db.schema
        .createTable('reset_links')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .addColumn('uid', 'text', (column) => column.notNull())
        .addColumn('made_by', 'text')
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .execute();
    },
  },
};
