import type { Entity } from '@incident/core/records/entities';
import { sql } from 'kysely';
import type { Migrations } from '../db/open';
import type { Db } from '../db/tables';
import type { Channel, Holder } from './channels';
import { grantsMigration } from './grantsMigration';
import { staffMigration } from './staff';

/** Every kind of record lives in this one table, as the JSON that a coordinator receives. */
export interface RecordRow {
  id: string;
  org_id: string;
  entity: Entity;
  parent_id: string | null;
  /** The record's version: the organisation's sequence number at its last write. */
  seq: number;
  created_seq: number;
  /** Set once grants have applied to the record: the `created_seq` of its incident, or else its own. */
  about_seq: number | null;
  audience: Channel;
  /** The bytes of `data`, and 0 once the record is deleted. */
  size: number;
  checksum: number | null;
  stamps: string | null;
  /** Null once deleted. The row stays, so that deleted stays deleted. */
  data: string | null;
  /** On a pruned alert: the ids, between commas, of those that went with it and left no row. */
  took_along?: string | null;
}

// Grants and history refer to a record by its `created_seq`. New rows then go at the end of their index,
// where a random id would make a commit rewrite a page for each.

/** Opens a record to a member or a site, or once did. `seq` is when it began or ended. */
export interface GrantRow {
  org_id: string;
  about_seq: number;
  holder: Holder;
  record_seq: number;
  seq: number;
  live: 0 | 1;
}

/** `about_seq` stands for the record's incident, or else the record itself. */
export interface HistoryRow {
  org_id: string;
  about_seq: number;
  record_seq: number;
  seq: number;
  entry: string;
}

/** The values that lost a conflict are kept apart, under their record, so that its deletion can remove them. */
export interface ResultRow {
  org_id: string;
  id: string;
  uid: string;
  result: string;
  overwritten: string | null;
  subject: string | null;
}

declare module '../db/tables' {
  interface Tables {
    /** The row that writers lock. The organisation's name and settings are in its synced record. */
    organisations: { id: string; epoch: string; seq: number; last_number: number };
    records: RecordRow;
    grants: GrantRow;
    history: HistoryRow;
    change_results: ResultRow;
  }
}

export const recordMigrations: Migrations = {
  '010-records': {
    async up({ schema }: Db) {
      await schema
        .createTable('organisations')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('epoch', 'text', (column) => column.notNull())
        .addColumn('seq', 'bigint', (column) => column.notNull())
        .addColumn('last_number', 'integer', (column) => column.notNull())
        .execute();

      await schema
        .createTable('records')
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('entity', 'text', (column) => column.notNull())
        .addColumn('parent_id', 'text')
        .addColumn('seq', 'bigint', (column) => column.notNull())
        .addColumn('created_seq', 'bigint', (column) => column.notNull())
        .addColumn('audience', 'text', (column) => column.notNull())
        .addColumn('size', 'integer', (column) => column.notNull())
        .addColumn('stamps', 'text')
        .addColumn('data', 'text')
        .addPrimaryKeyConstraint('records_key', ['org_id', 'id', 'entity'])
        .execute();
      // These do not start with the organisation, so that no planner uses them to look for an id.
      await schema
        .createIndex('records_feed')
        .on('records')
        .columns(['audience', 'org_id', 'seq', 'size'])
        .execute();
      await schema.createIndex('records_kind').on('records').columns(['entity', 'org_id', 'seq']).execute();
      await schema
        .createIndex('records_parent')
        .on('records')
        .columns(['parent_id', 'org_id'])
        .where(sql.ref('parent_id'), 'is not', null)
        .execute();

      await schema
        .createTable('record_access')
        .addColumn('uid', 'text', (column) => column.notNull())
        .addColumn('record_seq', 'bigint', (column) => column.notNull())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('entity', 'text', (column) => column.notNull())
        .addColumn('audience', 'text', (column) => column.notNull())
        .addColumn('seq', 'bigint', (column) => column.notNull())
        .addColumn('visible', 'integer', (column) => column.notNull())
        .addPrimaryKeyConstraint('record_access_key', ['uid', 'record_seq'])
        .execute();
      await schema
        .createIndex('record_access_feed')
        .on('record_access')
        .columns(['uid', 'audience', 'seq'])
        .execute();

      await schema
        .createTable('history')
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('about_seq', 'bigint', (column) => column.notNull())
        .addColumn('record_seq', 'bigint', (column) => column.notNull())
        .addColumn('seq', 'bigint', (column) => column.notNull())
        .addColumn('entry', 'text', (column) => column.notNull())
        .execute();
      await schema.createIndex('history_about').on('history').columns(['org_id', 'about_seq']).execute();

      await schema
        .createTable('change_results')
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('uid', 'text', (column) => column.notNull())
        .addColumn('overwritten', 'text')
        .addColumn('subject', 'text')
        .addColumn('result', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('change_results_key', ['org_id', 'id', 'uid'])
        .execute();
      await schema
        .createIndex('change_results_subject')
        .on('change_results')
        .column('subject')
        .where(sql.ref('subject'), 'is not', null)
        .execute();
    },
  },
  '011-grants': grantsMigration,
  '014-staff': staffMigration,
  '015-took-along': {
    up: ({ schema }: Db) => schema.alterTable('records').addColumn('took_along', 'text').execute(),
  },
};
