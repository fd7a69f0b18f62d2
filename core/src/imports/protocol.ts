import { z } from 'zod';
import type { Period } from '../kpis/period';
import type { Problem } from '../problems';
import type { Category, IncidentStatus, Severity, VoidReason } from '../records/incident';

const MEGABYTE = 1024 * 1024;

export const importLimits = {
  bytes: 50 * MEGABYTE,
  unpackedBytes: 160 * MEGABYTE,
  rows: 200_000,
  columns: 1000,
  newSites: 100,
  peoplePerRow: 200,
  /** These bound the reply, not the import. */
  listedProblems: 10_000,
  listedWords: 200,
  previewRows: 5,
  listedUpdates: 200,
} as const;

export const inMegabytes = (bytes: number) => bytes / MEGABYTE;

export const dateOrders = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof dateOrders)[number];
export const decimalMarks = [',', '.'] as const;
export type DecimalMark = (typeof decimalMarks)[number];

export const changedRowChoices = ['update', 'skip', 'add'] as const;

/** What a word can stand for, besides one of the target's own codes. */
export const LEAVE_EMPTY = '';
export const NEW_SITE = 'new';

const name = z.string().max(1000);

export const importOptionsSchema = z.strictObject({
  columns: z.record(name, name).optional(),
  /** Headings of columns that are not even kept. */
  leaveOut: z.array(name).max(importLimits.columns).optional(),
  /** Per target, the file's word and the code that it stands for. */
  words: z.record(name, z.record(z.string(), name)).optional(),
  /** Per target, the value for rows that have none. */
  defaults: z.record(name, z.union([z.string(), z.number(), z.boolean()])).optional(),
  dateOrder: z.enum(dateOrders).optional(),
  /** Per target. It goes before `dateOrder`. */
  dateOrders: z.record(name, z.enum(dateOrders)).optional(),
  decimalMark: z.enum(decimalMarks).optional(),
  encoding: z.string().max(40).optional(),
  sheet: name.optional(),
  /** For rows that differ from the incident that an earlier import made of them. They are skipped by default. */
  changedRows: z.enum(changedRowChoices).optional(),
  /** Accepted for older clients: long text is always cut, and kept whole beside it. */
  cutLongText: z.boolean().optional(),
  dryRun: z.boolean().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export interface RowProblem extends Omit<Problem, 'field' | 'also'> {
  /** As a spreadsheet numbers it. */
  row: number;
  sheet?: string;
  column?: string;
  /** False for a remark on a row that is imported all the same. */
  skipped: boolean;
}

export interface ColumnView {
  heading: string;
  example?: string;
  target?: string;
  /** For a column of dates such as 7/1/27. */
  dateOrder?: DateOrder;
}

export interface WordView {
  word: string;
  rows: number;
  /** Absent while the word is not understood. */
  code?: string;
}

export interface RowView {
  row: number;
  sheet?: string;
  title: string;
  occurredAt: string;
  category?: Category;
  severity?: Severity;
  status: IncidentStatus;
  voidReason?: VoidReason;
  nearMiss: boolean;
  site?: string;
  reference?: string;
}

export interface Difference {
  entity: 'incident' | 'injury';
  /** Which of the incident's people, from 1. */
  person?: number;
  /** `person` for someone who is added or removed as a whole. */
  field: string;
  /** For a kept column. */
  heading?: string;
  from?: unknown;
  to?: unknown;
  /** Edited in the app, so an update leaves it as it is. */
  stays?: true;
}

export interface UpdateView {
  row: number;
  sheet?: string;
  number?: number;
  title: string;
  differences: Difference[];
}

/** How a file was understood. */
export interface Reading {
  sheet?: string;
  sheets: string[];
  sheetsRead: string[];
  headerRow: number;
  columns: ColumnView[];
  words: Record<string, WordView[]>;
  rows: number;
  failed: number;
  problems: RowProblem[];
  problemCount: number;
  /** What holds for the whole file. */
  notes: Problem[];
  /** The oldest rows that are new. */
  preview: RowView[];
  /** The days of the first and the last row that can be imported. */
  period?: Period;
  /** What must be settled first. Only a dry run is answered with it; an import is refused. */
  question?: Problem;
  /** In a dry run, the choices that were made for an earlier file with these columns. They are not applied. */
  remembered?: { fileName: string; options: ImportOptions };
}

/** In a dry run the counts say what an import would do. */
export interface ImportReply extends Reading {
  /** Absent when nothing was stored. */
  id?: string;
  created: number;
  updated: number;
  /** The rows that correct an incident, whether or not they are to update it. */
  changed: number;
  updates: UpdateView[];
  /** `duplicates` and `failed` together. */
  skipped: number;
  duplicates: number;
}

export type ImportStatus = 'running' | 'finished' | 'interrupted' | 'undoing' | 'undone';

export interface ImportRun {
  id: string;
  fileName: string;
  uid: string;
  startedAt: string;
  status: ImportStatus;
  /** The incidents that it set out to add, and those of them that are in. */
  total: number;
  created: number;
  updated: number;
}
