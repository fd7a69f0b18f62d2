import type { CallFailure, WebhookTrigger } from '@incident/core/integrations/webhooks';
import type { Migrations } from '../../foundation/db/open';
import type { Db } from '../../foundation/db/tables';

export interface WebhookRow {
  id: string;
  org_id: string;
  author_uid: string | null;
  event: WebhookTrigger;
  url: string;
  /** It has passed through `seal`. */
  secret: string;
  active: number;
  created_at: number;
  last_called_at: number | null;
  last_status: number | null;
  last_failure: CallFailure | null;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    webhooks: WebhookRow;
  }
}

export const webhookMigrations: Migrations = {
  '070-webhooks': {
    async up({ schema }: Db) {
      await schema
        .createTable('webhooks')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('event', 'text', (column) => column.notNull())
        .addColumn('url', 'text', (column) => column.notNull())
        .addColumn('secret', 'text', (column) => column.notNull())
        .addColumn('active', 'integer', (column) => column.notNull())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .addColumn('last_called_at', 'bigint')
        .addColumn('last_status', 'integer')
        .addColumn('last_failure', 'text')
        .execute();
      await schema.createIndex('webhooks_org').on('webhooks').column('org_id').execute();
    },
  },
  '070-webhooks-author': {
    up: ({ schema }: Db) => schema.alterTable('webhooks').addColumn('author_uid', 'text').execute(),
  },
};
