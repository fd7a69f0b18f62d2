import type { PullReply } from '../sync/protocol';
import type { Arrival } from './connection';
import { covers } from './copy';
import { hasUnsentFiles } from './entry';
import type { Parts } from './parts';
import { takeTurns } from '../time/turns';

/** Keeps the copy up to date, and takes out of the queue what the copy has come to contain. */
export class Puller {
  /** Whether the server has said, since sign-in, which epoch it is in. */
  knowsEpoch = false;
  private readonly inTurn = takeTurns();

  constructor(private readonly parts: Parts) {}

  run(): Promise<void> {
    return this.inTurn(() => this.pullFrom(this.parts.connection.pull(this.parts.copy.cursor)));
  }

  /** Waits for news from the server, and resolves to whether there was any. */
  async listen(signal: AbortSignal): Promise<boolean> {
    const { connection, copy } = this.parts;
    const since = copy.cursor;
    const page = (await connection.pull(since, signal)).read();
    await this.inTurn(() => this.continueWith(page, since));
    return page.removed.length > 0 || Object.values(page.records).some((records) => records.length > 0);
  }

  /** Takes the page that came with the answer to a push. Resolves to false if a pull is still needed. */
  take(page: PullReply, since: string | undefined): Promise<boolean> {
    return this.inTurn(async () => {
      // The next batch travels while this page is stored.
      await this.parts.ports.letOthersRun();
      return this.continueWith(page, since);
    });
  }

  /** Resolves when no page is being stored. */
  idle(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  private async continueWith(page: PullReply, since: string | undefined): Promise<boolean> {
    // A pull that ran meanwhile has overtaken this answer.
    if (this.parts.copy.cursor !== since) return false;
    await this.pullFrom(Promise.resolve({ read: () => page }));
    return true;
  }

  /** Takes over what another tab has stored. */
  adoptStored(): Promise<void> {
    return this.inTurn(async () => {
      // The queue is read first: what has left it by then is in the copy that is read after.
      await this.parts.queue.load();
      if (await this.parts.copy.isOutdated()) await this.reload();
      else this.parts.view.rebase([], this.parts.queue.entries);
      this.parts.board.post();
    });
  }

  private async reload(): Promise<void> {
    const { copy, queue, view } = this.parts;
    await copy.load();
    view.rebuild(queue.entries);
  }

  private async pullFrom(first: Promise<Arrival>): Promise<void> {
    // What has come is shown, also if the rest does not.
    await this.takePages(first).finally(() => this.parts.view.announce());
    await this.resumeAwaiting();
    await this.retire();
  }

  private async takePages(first: Promise<Arrival>): Promise<void> {
    const { connection, copy, queue, view, board } = this.parts;
    let received = 0;
    for (let next: Promise<Arrival> | undefined = first; next;) {
      const arrival: Arrival = await next;
      // The next page travels while this one is read and stored.
      const cursor = arrival.nextCursor ?? (arrival.read().more ? arrival.read().cursor : undefined);
      next = cursor ? connection.pull(cursor) : undefined;
      next?.catch(() => undefined);
      if (next) await this.parts.ports.letOthersRun();

      const page = arrival.read();
      const { epoch } = page.pulled;
      const isLost = queue.entries.some(({ pushed }) => pushed && pushed.epoch !== epoch);
      if (isLost || epoch !== copy.epoch) await queue.resendAllBut(epoch);
      const touched = copy.receive(page, arrival.readTexts?.());
      this.knowsEpoch = true;
      view.stage(touched, queue.entries);
      if (page.more) view.announceIfDoubled();
      else view.announce();
      received += touched.length;
      const download = page.more ? { received, total: received + page.remaining } : undefined;
      board.post({ download, failure: undefined, ...(!page.more && { complete: true }) });

      if (!(await copy.store())) {
        await this.reload();
        next = connection.pull(copy.cursor);
      }
    }
  }

  /** With the current epoch, a second refusal is final. */
  private async resumeAwaiting(): Promise<void> {
    const { copy, queue, view } = this.parts;
    const resumed = queue.entries
      .filter(({ awaits }) => awaits && copy.confirms(...awaits))
      .map(({ awaits, refusal, ...entry }) => ({
        ...entry,
        epoch: copy.epoch,
        change: { ...entry.change, base: undefined },
      }));
    if (!resumed.length) return;
    await queue.update(resumed);
    view.rebase([], queue.entries);
  }

  async retire(): Promise<void> {
    const { copy, queue } = this.parts;
    const reached = copy.isStored ? copy.stored : copy.pulled;
    await queue.retire((entry) => covers(reached, entry.pushed) && !hasUnsentFiles(entry));
  }
}
