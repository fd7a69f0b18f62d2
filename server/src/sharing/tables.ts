import type { Migrations } from '../db/open';
import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    share_links: {
      id: string;
      org_id: string;
      incident_id: string;
      token_hash: string;
      email: string;
      /** A `SharedPage`, as JSON. */
      page: string;
      expires_at: number;
    };
  }
}

export const sharingMigrations: Migrations = {
  '073-sharing': {
    async up({ schema }: Db) {
      await schema
        .createTable('share_links')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('incident_id', 'text', (column) => column.notNull())
        .addColumn('token_hash', 'text', (column) => column.notNull().unique())
        .addColumn('email', 'text', (column) => column.notNull())
        .addColumn('page', 'text', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .execute();
      await schema.createIndex('share_links_incident').on('share_links').column('incident_id').execute();
    },
  },
};
