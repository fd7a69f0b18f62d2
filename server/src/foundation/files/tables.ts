import type { Entity } from '@incident/core/records/entities';
import { sql } from 'kysely';
import type { Migrations } from '../db/open';
import type { Db } from '../db/tables';

/** `bytes` and `sha256` are of the upload; the stored file may be a scaled copy. */
export interface MediaRow {
  id: string;
  org_id: string;
  entity: Entity;
  record_id: string;
  file_key: string;
  content_type: string;
  name: string;
  bytes: number;
  sha256: string;
  /** Of the stored file. Null for one that 0.1.0 stored, until it is first read. */
  stored_bytes: number | null;
  stored_sha256: string | null;
  /** When the file was found missing or damaged, until it is back. */
  lost_at: number | null;
  /** Set on an attachment that is kept only until the file that replaces it has arrived. */
  replaced_at?: number | null;
}

/** The record that first listed a path, and so the only one that its file can be uploaded for. */
export type ClaimRow = Pick<MediaRow, 'id' | 'org_id' | 'entity' | 'record_id'> & {
  /** Null for a path that was listed under 0.1.0. */
  listed_by: string | null;
};

declare module '../db/tables' {
  interface Tables {
    media: MediaRow;
    media_claims: ClaimRow;
  }
}

export const mediaMigrations: Migrations = {
  '040-media': {
    async up({ schema }: Db) {
      await schema
        .createTable('media')
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('entity', 'text', (column) => column.notNull())
        .addColumn('record_id', 'text', (column) => column.notNull())
        .addColumn('file_key', 'text', (column) => column.notNull())
        .addColumn('content_type', 'text', (column) => column.notNull())
        .addColumn('name', 'text', (column) => column.notNull())
        .addColumn('bytes', 'integer', (column) => column.notNull())
        .addColumn('sha256', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('media_key', ['id', 'org_id'])
        .execute();
      await schema.createIndex('media_record').on('media').column('record_id').execute();
    },
  },
  '041-media-claims': {
    async up({ schema }: Db) {
      await schema
        .createTable('media_claims')
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('entity', 'text', (column) => column.notNull())
        .addColumn('record_id', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('media_claims_key', ['id', 'org_id'])
        .execute();
    },
  },
  '042-media-fingerprints': {
    async up({ schema }: Db) {
      await schema.alterTable('media').addColumn('stored_bytes', 'integer').execute();
      await schema.alterTable('media').addColumn('stored_sha256', 'text').execute();
      await schema.alterTable('media').addColumn('lost_at', 'bigint').execute();
      await schema
        .createIndex('media_lost')
        .on('media')
        .columns(['org_id', 'lost_at'])
        .where(sql.ref('lost_at'), 'is not', null)
        .execute();
    },
  },
  '043-media-replaced': {
    async up({ schema }: Db) {
      await schema.alterTable('media').addColumn('replaced_at', 'bigint').execute();
    },
  },
  '044-media-listers': {
    async up({ schema }: Db) {
      await schema.alterTable('media_claims').addColumn('listed_by', 'text').execute();
    },
  },
};
