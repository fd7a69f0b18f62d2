import type { Migrations } from '../../foundation/db/open';
import type { Db } from '../../foundation/db/tables';

export interface PosterRow {
  id: string;
  org_id: string;
  site_id: string;
  /** In the clear, since it hangs on a wall and must be printed again. Null once withdrawn. */
  token: string | null;
  created_at: number;
  /** What it has taken since `counted_from`. */
  counted_from: number;
  reports: number;
  bytes: number;
}

/** Holds nothing of the writer: no address, device, language or time of reading. It outlives a deleted report. */
export interface ReceiptRow {
  hash: string;
  org_id: string;
  poster_id: string;
  entity: 'incident' | 'observation';
  record_id: string;
  number: number | null;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    posters: PosterRow;
    receipts: ReceiptRow;
  }
}

export const posterMigrations: Migrations = {
  '120-posters': {
    async up({ schema }: Db) {
      await schema
        .createTable('posters')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('site_id', 'text', (column) => column.notNull())
        .addColumn('token', 'text', (column) => column.unique())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .addColumn('counted_from', 'bigint', (column) => column.notNull())
        .addColumn('reports', 'integer', (column) => column.notNull())
        .addColumn('bytes', 'bigint', (column) => column.notNull())
        .execute();
      await schema.createIndex('posters_org').on('posters').column('org_id').execute();
      await schema
        .createTable('receipts')
        .addColumn('hash', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('poster_id', 'text', (column) => column.notNull())
        .addColumn('entity', 'text', (column) => column.notNull())
        .addColumn('record_id', 'text', (column) => column.notNull())
        .addColumn('number', 'integer')
        .execute();
    },
  },
};
