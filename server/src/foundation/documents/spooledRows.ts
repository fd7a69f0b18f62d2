import { deserialize, serialize } from 'node:v8';
import type { Spool } from '../files/spool';
import type { WorksheetValue } from './workbook';

/** A worksheet's rows, waiting on disk. Several can share a spool, if they add in turn. */
export class SpooledRows {
  private readonly parts: [start: number, end: number][] = [];

  constructor(private readonly spool: Spool) {}

  async add(rows: WorksheetValue[][]): Promise<void> {
    if (rows.length === 0) return;
    const start = this.spool.size();
    await this.spool.fill([serialize(rows)]);
    this.parts.push([start, this.spool.size()]);
  }

  async *[Symbol.asyncIterator](): AsyncGenerator<WorksheetValue[][]> {
    for (const [start, end] of this.parts) yield deserialize(await this.spool.read(start, end));
  }
}
