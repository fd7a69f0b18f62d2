import { Refusal } from '../problems';
import { filesOf } from '../kinds/kinds';
import { PAUSE_AT_LIMIT } from '../sync/media';
import { isVerdict } from './connection';
import { covers } from './copy';
import { mediaPathOf, type QueueEntry } from './entry';
import { LostFiles } from './lostFiles';
import type { Parts } from './parts';

/** Sends the files of changes that the server has applied, one at a time. */
export class Uploader {
  private readonly lostFiles: LostFiles;
  private atLimit: { refusal: Refusal; since: number } | undefined;

  constructor(private readonly parts: Parts) {
    this.lostFiles = new LostFiles(parts);
  }

  private next(): [entry: QueueEntry, id: string] | undefined {
    for (const entry of this.parts.queue.entries) {
      const id = entry.pushed && entry.unsentFiles?.find((file) => !entry.refusedFiles?.includes(file));
      if (id) return [entry, id];
    }
    return undefined;
  }

  get hasWork(): boolean {
    return this.next() !== undefined || this.lostFiles.hasWork;
  }

  /** New files go before those that the server asks back. */
  async run(): Promise<void> {
    await this.sendQueued();
    while (this.lostFiles.hasWork) {
      await this.lostFiles.send(() => this.next() !== undefined);
      await this.sendQueued();
    }
  }

  private async sendQueued(): Promise<void> {
    const { queue, board, connection } = this.parts;
    try {
      for (let next = this.next(); next; next = this.next()) {
        const [{ key, pushed, change }, id] = next;
        const refusal = (await this.send(...next))?.problem;
        if (refusal) await connection.withdraw({ id, entity: change.entity, recordId: change.recordId });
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
    if (!(await ports.files.has(id)))
      return entry.resent || this.isBeingTakenOff(entry, id) ? undefined : new Refusal('file_lost');

    if (this.atLimit && Math.abs(ports.now() - this.atLimit.since) < PAUSE_AT_LIMIT)
      throw this.atLimit.refusal;

    const total = entry.files!.length;
    const done = total - entry.unsentFiles!.length;
    const report = (fraction: number) =>
      board.post({ upload: { recordId, fraction: (done + fraction) / total } });
    try {
      report(0);
      await connection.upload({ id, entity, recordId }, report);
      return undefined;
    } catch (error) {
      if (error instanceof Refusal && error.problem.reason === 'upload_limit')
        this.atLimit = { refusal: error, since: ports.now() };
      if (!isVerdict(error)) throw error;
      return error.problem.code === 'deleted' ? undefined : error;
    }
  }

  /** A photo that was marked up is erased at once, while the edit that replaces it may still be on its way. */
  private isBeingTakenOff({ change: { recordId } }: QueueEntry, id: string): boolean {
    return this.parts.queue.entries.some(
      ({ change }) =>
        change.recordId === recordId &&
        Object.values(change.remove ?? {})
          .flat()
          .includes(mediaPathOf(id)),
    );
  }

  private wasTakenOff({ change, pushed }: QueueEntry, id: string): boolean {
    const { copy } = this.parts;
    const record = covers(copy.pulled, pushed) && copy.records[change.entity].get(change.recordId);
    return record ? !filesOf(change.entity, record).includes(mediaPathOf(id)) : false;
  }
}
