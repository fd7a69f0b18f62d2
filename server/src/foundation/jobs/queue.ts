import { randomUUID } from 'node:crypto';
import { bulkInsert } from '../db/bulkInsert';
import type { Db } from '../db/tables';
import type { JobRow } from './tables';

export interface Attempt {
  /** The same for every attempt at one job. */
  jobId: string;
  orgId: string | undefined;
  /** Counts from 1. */
  number: number;
  /** Aborts when the server stops. The job then runs again at the next start. */
  signal: AbortSignal;
}

/** Outgoing work. It runs at least once, and again after a crash, so `run` must bear repeating. */
export interface JobType<Payload, Given = never> {
  name: string;
  /** The wait after each failure (a throw). When the list runs out the job is logged and dropped. */
  retryAfterSeconds: readonly number[];
  /** How many of this kind one process runs at once. Kinds never wait for each other. */
  concurrency?: number;
  /** Organisations take turns, job by job, so that the backlog of one holds up no other. */
  takesTurns?: true;
  /** It is set months ahead, so a distant time is no sign that the clock has jumped. */
  isLongTerm?: true;
  run(services: Given, payload: Payload, attempt: Attempt): Promise<void>;
}

/** Runs once per interval, in whichever process comes first. */
export interface Periodic<Given> {
  name: string;
  everySeconds: number;
  run(services: Given): Promise<void>;
}

export interface JobOptions {
  /** A second job with this id is ignored while the first still waits. */
  id?: string;
  orgId?: string;
  /** The incident or other record that the payload tells of. Deleting that record drops the job. */
  aboutId?: string;
  /** Only a few jobs of one lane run at once, so a slow lane holds up no other. */
  lane?: string;
  runAt?: number;
}

export function jobRow<Payload>(kind: JobType<Payload>, payload: Payload, options: JobOptions = {}): JobRow {
  return {
    id: options.id ?? randomUUID(),
    kind: kind.name,
    payload: JSON.stringify(payload),
    org_id: options.orgId ?? null,
    about_id: options.aboutId ?? null,
    lane: options.lane ?? (kind.takesTurns && options.orgId) ?? '',
    run_at: options.runAt ?? 0,
    attempts: 0,
  };
}

export const insertJobs = bulkInsert<JobRow>((db, rows) =>
  db
    .insertInto('jobs')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing()),
);

/** Stores a job outside a write. Inside one use `write.enqueue`, which also starts it on commit. */
export function enqueue<Payload>(db: Db, kind: JobType<Payload>, payload: Payload, options?: JobOptions) {
  return insertJobs(db, [jobRow(kind, payload, options)]);
}
