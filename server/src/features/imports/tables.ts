import type { ImportStatus } from '@incident/core/imports/protocol';
import type { Migrations } from '../../foundation/db/open';
import type { Db } from '../../foundation/db/tables';

export interface ImportRow {
  id: string;
  org_id: string;
  uid: string;
  file_name: string;
  file_hash: string;
  status: ImportStatus;
  total: number;
  created: number;
  updated: number;
  /** The earlier imports that held some of its rows already, as a JSON array of ids. */
  relies_on: string;
  /** The file's headings and the options, as JSON. */
  choices: string | null;
  /** The sites that it added, as a JSON array of ids. */
  site_ids: string;
  started_at: number;
  /** Renewed while a process works on it. */
  alive_at: number;
}

/** It outlasts an edit or a deletion of the incident, so that neither brings the row in a second time. */
export interface ImportedRow {
  import_id: string;
  incident_id: string;
  /** The row's `line`. */
  row_number: number;
  fingerprint: string;
  /** The organisation's sequence number after the commit that stored it. Anything later is an edit. */
  version: number;
}

/** An incident that an import updated. The history between the two versions says how. */
export interface UpdatedRow {
  import_id: string;
  incident_id: string;
  org_id: string;
  after_version: number;
  version: number;
  /** A JSON array of their answers. */
  removed_people: string;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    imports: ImportRow;
    imported_rows: ImportedRow;
    updated_rows: UpdatedRow;
  }
}

export const importMigrations: Migrations = {
  '090-imports': {
    async up({ schema }: Db) {
      await schema
        .createTable('imports')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('uid', 'text', (column) => column.notNull())
        .addColumn('file_name', 'text', (column) => column.notNull())
        .addColumn('file_hash', 'text', (column) => column.notNull())
        .addColumn('status', 'text', (column) => column.notNull())
        .addColumn('total', 'integer', (column) => column.notNull())
        .addColumn('created', 'integer', (column) => column.notNull())
        .addColumn('site_ids', 'text', (column) => column.notNull())
        .addColumn('started_at', 'bigint', (column) => column.notNull())
        .addColumn('alive_at', 'bigint', (column) => column.notNull())
        .execute();
      await schema.createIndex('imports_org').on('imports').columns(['org_id', 'started_at']).execute();

      await schema
        .createTable('imported_rows')
        .addColumn('import_id', 'text', (column) => column.notNull())
        .addColumn('incident_id', 'text', (column) => column.notNull())
        .addColumn('row_number', 'integer', (column) => column.notNull())
        .addColumn('fingerprint', 'text', (column) => column.notNull())
        .addColumn('version', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('imported_rows_key', ['import_id', 'incident_id'])
        .execute();
    },
  },
  '091-import-updates': {
    async up({ schema }: Db) {
      const imports = schema.alterTable('imports');
      await imports.addColumn('updated', 'integer', (column) => column.notNull().defaultTo(0)).execute();
      await imports.addColumn('relies_on', 'text', (column) => column.notNull().defaultTo('[]')).execute();
      await imports.addColumn('choices', 'text').execute();
    },
  },
  '092-updated-rows': {
    async up({ schema }: Db) {
      await schema
        .createTable('updated_rows')
        .addColumn('import_id', 'text', (column) => column.notNull())
        .addColumn('incident_id', 'text', (column) => column.notNull())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('after_version', 'bigint', (column) => column.notNull())
        .addColumn('version', 'bigint', (column) => column.notNull())
        .addColumn('removed_people', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('updated_rows_key', ['import_id', 'incident_id'])
        .execute();
      await schema.createIndex('updated_rows_incident').on('updated_rows').column('incident_id').execute();
    },
  },
};
