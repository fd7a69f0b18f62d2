import type { MailFault } from '@incident/core/mail/outcome';
import type { Migrations } from '../db/open';
import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    /** Each organisation's last failure, and whether any of its mail has gone since. */
    mail_failures: { org_id: string; failed_at: number; fault: MailFault; recovered: 0 | 1 };
  }
}

export const mailMigrations: Migrations = {
  '035-mail-failures': {
    async up({ schema }: Db) {
      await schema
        .createTable('mail_failures')
        .addColumn('org_id', 'text', (column) => column.primaryKey())
        .addColumn('failed_at', 'bigint', (column) => column.notNull())
        .addColumn('fault', 'text', (column) => column.notNull())
        .addColumn('recovered', 'integer', (column) => column.notNull())
        .execute();
    },
  },
};
