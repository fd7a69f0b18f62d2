import { Refusal } from '../../problems';
import { filesOf } from '../../records/kinds';
import { isVerdict } from './connection';
import { covers } from './copy';
import { mediaPathOf, type QueueEntry } from './entry';
import type { Parts } from './parts';

/** Sends the files of changes that the server has applied, one at a time. */
export class Uploader {
  constructor(private readonly parts: Parts) {}

  private next(): [entry: QueueEntry, id: string] | undefined {
    for (const entry of this.parts.queue.entries) {
      const id = entry.pushed && entry.unsentFiles?.find((file) => !entry.refusedFiles?.includes(file));
      if (id) return [entry, id];
    }
    return undefined;
  }

  get hasWork(): boolean {
    return this.next() !== undefined;
  }

  async run(): Promise<void> {
    const { queue, board } = this.parts;
    try {
      for (let next = this.next(); next; next = this.next()) {
        const [{ key, pushed }, id] = next;
        const refusal = (await this.send(...next))?.problem;
        const entry = queue.get(key);
        // After a restore the entry has started over, and this upload does not count.
        if (!entry || entry.pushed?.epoch !== pushed?.epoch) continue;
        await queue.update([
          refusal
            ? { ...entry, refusal, refusedFiles: [...(entry.refusedFiles ?? []), id] }
            : { ...entry, unsentFiles: entry.unsentFiles?.filter((other) => other !== id) },
        ]);
        board.post();
      }
    } finally {
      if (board.current.upload) board.post({ upload: undefined });
    }
  }

  /** Resolves to nothing when the server has the file, or has no use for it. */
  private async send(entry: QueueEntry, id: string): Promise<Refusal | undefined> {
    const { connection, ports, board } = this.parts;
    const { entity, recordId } = entry.change;
    if (this.wasTakenOff(entry, id)) return undefined;
    if (!(await ports.files.has(id))) return entry.resent ? undefined : new Refusal('file_lost');

    const total = entry.files!.length;
    const done = total - entry.unsentFiles!.length;
    const report = (fraction: number) =>
      board.post({ upload: { recordId, fraction: (done + fraction) / total } });
    try {
      report(0);
      await connection.upload({ id, entity, recordId }, report);
      return undefined;
    } catch (error) {
      if (!isVerdict(error)) throw error;
      return error.problem.code === 'deleted' ? undefined : error;
    }
  }

  private wasTakenOff({ change, pushed }: QueueEntry, id: string): boolean {
    const { copy } = this.parts;
    const record = covers(copy.pulled, pushed) && copy.records[change.entity].get(change.recordId);
    return record ? !filesOf(change.entity, record).includes(mediaPathOf(id)) : false;
  }
}
