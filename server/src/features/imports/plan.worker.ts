import { hash, randomUUID } from 'node:crypto';
import { FormLibrary } from '@incident/core/forms/library';
import type { FormSettings } from '@incident/core/records/organisation';
import { planImport } from '@incident/core/imports/plan';
import type { EarlierChoices } from '@incident/core/imports/recall';
import type { ImportOptions, Reading } from '@incident/core/imports/protocol';
import type { RowRecords } from '@incident/core/imports/rows';
import type { NewSite } from '@incident/core/imports/sites';
import { importTargets, type Setting } from '@incident/core/imports/targets';
import { Refusal, type Problem } from '@incident/core/problems';
import type { CustomForm } from '@incident/core/records/form';
import { fingerprint, likenessOf, type Likeness } from './fingerprint';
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
  earlier: readonly EarlierChoices[];
}

export interface RowPlace {
  row: number;
  sheet?: string;
  /** Names the row within the whole file: its number, or where worksheets are joined, its place among all rows. */
  line: number;
  /** How many it has. */
  problems: number;
}

export interface PlannedRow extends RowPlace {
  fingerprint: string;
  likeness?: Likeness;
}

/** Two packed arrays in step, of `PlannedRow` and of `RowRecords`. */
export interface PlannedBatch {
  rows: Uint8Array;
  records: Uint8Array;
}

export interface Plan {
  options: ImportOptions;
  reading: Reading;
  failures: RowPlace[];
  newSites: NewSite[];
  /** Of the file and its worksheets. */
  fileHash: string;
  /** Oldest first, so that numbers rise with time. */
  batches: PlannedBatch[];
}

async function plan({ bytes, options, settings, forms, ...task }: PlanTask): Promise<Plan> {
  const setting = { ...task, library: new FormLibrary(settings, forms) };
  const targets = importTargets(setting);
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const table = await readTable(file, options, targets);
  const fileHash = `${hash('sha256', file, 'base64url')}/${table.sheetsRead.join('/')}`;
  // The pool holds the task to the end. Handed over to nobody, the file's bytes are freed before that.
  structuredClone(bytes.buffer, { transfer: [bytes.buffer as ArrayBuffer] });

  const batches: PlannedBatch[] = [];
  const failures: RowPlace[] = [];
  const waiting = { rows: [] as PlannedRow[], records: [] as RowRecords[] };
  // Packed as they come: unpacked, the records of a large file would take more memory than the file itself.
  const packWaiting = () =>
    batches.push({
      rows: pack(JSON.stringify(waiting.rows.splice(0))),
      records: pack(JSON.stringify(waiting.records.splice(0))),
    });
  const context = { ...setting, targets, newId: randomUUID };
  const planned = planImport(table, options, context, ({ number: row, sheet }, index, records, problems) => {
    const line = sheet === undefined ? row : index;
    if (!records) return void failures.push({ row, sheet, line, problems });
    const { incident, place } = records;
    const key = fingerprint(incident, place, settings.timeZone);
    const likeness = likenessOf(incident, settings.timeZone);
    waiting.rows.push({ row, sheet, line, problems, fingerprint: key, likeness });
    if (waiting.records.push(records) === ROWS_PER_COMMIT) packWaiting();
  });
  if (waiting.rows.length > 0) packWaiting();

  return { ...planned, options, failures, batches, fileHash };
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
