import { hash, randomUUID } from 'node:crypto';
import { FormLibrary } from '@incident/core/forms/library';
import type { FormSettings } from '@incident/core/records/organisation';
import { likenessOf } from '@incident/core/imports/identity';
import { planImport } from '@incident/core/imports/plan';
import type { ImportOptions, Reading } from '@incident/core/imports/protocol';
import type { RowRecords } from '@incident/core/imports/rows';
import type { NewSite } from '@incident/core/imports/sites';
import { importTargets, type Setting } from '@incident/core/imports/targets';
import { Refusal, type Problem } from '@incident/core/problems';
import type { CustomForm } from '@incident/core/records/form';
import { chunks } from '../../foundation/db/chunks';
import { fingerprint } from './fingerprint';
import { pack } from './packing';
import { readTable } from './readTable';

/** Small enough that a sync which arrives during a commit hardly notices it. */
const ROWS_PER_COMMIT = 200;

export interface PlanTask extends Omit<Setting, 'library'> {
  bytes: Uint8Array;
  options: ImportOptions;
  settings: FormSettings;
  forms: readonly CustomForm[];
  now: number;
  mayCreateSites: boolean;
}

export interface PlannedRow {
  row: number;
  fingerprint: string;
  /** 2 for the second of identical rows. */
  occurrence: number;
  likeness?: string;
}

/** Two packed arrays in step, of `PlannedRow` and of `RowRecords`. */
export interface PlannedBatch {
  rows: Uint8Array;
  records: Uint8Array;
}

export interface Plan {
  reading: Reading;
  newSites: NewSite[];
  /** Of the file and its worksheet. */
  fileHash: string;
  /** Oldest first, so that numbers rise with time. */
  batches: PlannedBatch[];
}

async function plan({ bytes, options, settings, forms, ...task }: PlanTask): Promise<Plan> {
  const setting = { ...task, library: new FormLibrary(settings, forms) };
  const targets = importTargets(setting);
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const table = await readTable(file, options, targets);

  const accepted: { time: number; planned: PlannedRow; json: string }[] = [];
  const occurrences = new Map<string, number>();
  const accept = (row: number, { siteName, place, ...records }: RowRecords) => {
    const key = fingerprint(records.incident, place, settings.timeZone);
    const occurrence = (occurrences.get(key) ?? 0) + 1;
    occurrences.set(key, occurrence);
    accepted.push({
      time: Date.parse(records.incident.occurredAt),
      planned: {
        row,
        fingerprint: key,
        occurrence,
        likeness: likenessOf(records.incident, settings.timeZone),
      },
      json: options.dryRun ? '' : JSON.stringify(records),
    });
  };
  const planned = planImport(table, options, { ...setting, targets, newId: randomUUID }, accept);

  accepted.sort((a, b) => a.time - b.time);
  const batches = chunks(accepted, ROWS_PER_COMMIT).map((part) => ({
    rows: pack(JSON.stringify(part.map((one) => one.planned))),
    records: pack(`[${part.map(({ json }) => json).join()}]`),
  }));
  return { ...planned, batches, fileHash: `${hash('sha256', file, 'base64url')}/${table.sheet ?? ''}` };
}

/** A thrown `Refusal` would arrive in the other thread as a plain error. */
export default async function planOrRefuse(task: PlanTask): Promise<Plan | { refusal: Problem }> {
  try {
    return await plan(task);
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.problem };
    throw error;
  }
}
