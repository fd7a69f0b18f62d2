import type { MailFault, MailOutcome } from '@incident/core/mail/outcome';
import type { Migrations } from '../../foundation/db/open';
import type { Db } from '../../foundation/db/tables';
import { cleanOldLinks } from './cleanOldLinks';

declare module '../../foundation/db/tables' {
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
      /** Null when the sharer passes the link on. */
      mail_state: MailOutcome['state'] | null;
      mail_fault: MailFault | null;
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
  '073-sharing-mail': {
    async up(db: Db) {
      await db.schema.alterTable('share_links').addColumn('mail_state', 'text').execute();
      await db.schema.alterTable('share_links').addColumn('mail_fault', 'text').execute();
      await cleanOldLinks(db);
    },
  },
};
