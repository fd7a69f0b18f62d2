import type { Migrations } from '../db/open';
import type { Db } from '../db/tables';

export interface JobRow {
  id: string;
  kind: string;
  payload: string;
  org_id: string | null;
  about_id: string | null;
  /** Empty for a job that shares a lane with no other. */
  lane: string;
  /** When it is due. While it runs this is the end of the lease, so the job of a dead process falls due again. */
  run_at: number;
  attempts: number;
}

declare module '../db/tables' {
  interface Tables {
    jobs: JobRow;
    periodic_runs: { name: string; next_at: number };
  }
}

export const jobMigrations: Migrations = {
  '030-jobs': {
    async up(db: Db) {
      await db.schema
        .createTable('jobs')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('payload', 'text', (column) => column.notNull())
        .addColumn('org_id', 'text')
        .addColumn('about_id', 'text')
        .addColumn('run_at', 'bigint', (column) => column.notNull())
        .addColumn('attempts', 'integer', (column) => column.notNull())
        .execute();
      await db.schema.createIndex('jobs_due').on('jobs').columns(['kind', 'run_at']).execute();
      await db.schema.createIndex('jobs_about').on('jobs').column('about_id').execute();
      await db.schema
        .createTable('periodic_runs')
        .addColumn('name', 'text', (column) => column.primaryKey())
        .addColumn('next_at', 'bigint', (column) => column.notNull())
        .execute();
    },
  },
  '031-job-lanes': {
    async up({ schema }: Db) {
      await schema
        .alterTable('jobs')
        .addColumn('lane', 'text', (column) => column.notNull().defaultTo(''))
        .execute();
      // With the lane in the index, passing over a full lane reads none of its rows.
      await schema.dropIndex('jobs_due').execute();
      await schema.createIndex('jobs_due').on('jobs').columns(['kind', 'run_at', 'lane']).execute();
    },
  },
  '032-job-turns': {
    async up({ schema }: Db) {
      await schema.createIndex('jobs_in_lane').on('jobs').columns(['kind', 'lane', 'run_at']).execute();
    },
  },
};
