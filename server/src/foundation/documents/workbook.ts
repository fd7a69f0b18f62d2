import { setImmediate } from 'node:timers/promises';
import { serialize } from 'node:v8';
import { chunks } from '../db/chunks';
import { workerPool } from '../workerPool';
import type { PackedWorksheet, WorksheetColumn, WorksheetValue } from './workbook.worker';

export const workbookType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Worksheet<Row> {
  /** At most 31 characters, and none of `[]/\:*?`. */
  name: string;
  columns: WorksheetColumn[];
  rows: readonly Row[];
}

// The library holds a whole workbook in memory. So one is written at a time, in a thread that then ends.
const writer = workerPool<PackedWorksheet[], Uint8Array>('foundation/documents/workbook.worker.ts', {
  maxMegabytes: 2048,
  idleMilliseconds: 0,
});

/** An XLSX file whose worksheets each have a bold, frozen heading row with filters. */
export async function writeWorkbook<Row>(
  worksheets: readonly Worksheet<Row>[],
  valuesOf: (row: Row) => WorksheetValue[],
): Promise<Buffer> {
  const packed: PackedWorksheet[] = [];
  for (const { name, columns, rows } of worksheets) {
    const parts: Uint8Array[] = [];
    for (const part of chunks(rows)) {
      parts.push(serialize(part.map(valuesOf)));
      await setImmediate();
    }
    packed.push({ name, columns, parts });
  }
  return Buffer.from(await writer.run(packed));
}
