import type { Migrations } from '../../foundation/db/open';
import type { Db } from '../../foundation/db/tables';

declare module '../../foundation/db/tables' {
  interface Tables {
    api_keys: {
      id: string;
      org_id: string;
      hash: string;
      label: string;
      author_uid: string;
      created_at: number;
      last_used_at: number | null;
    };
    /** The hash of the body that each idempotency key first came with. `id` is that of the record it made. */
    api_requests: { id: string; org_id: string; body_hash: string };
  }
}

export const publicApiMigrations: Migrations = {
  '074-public-api': {
    async up({ schema }: Db) {
      await schema
        .createTable('api_keys')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('hash', 'text', (column) => column.notNull().unique())
        .addColumn('label', 'text', (column) => column.notNull())
        .addColumn('author_uid', 'text', (column) => column.notNull())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .addColumn('last_used_at', 'bigint')
        .execute();
      await schema
        .createTable('api_requests')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('body_hash', 'text', (column) => column.notNull())
        .execute();
    },
  },
};
