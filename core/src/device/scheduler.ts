import { needsSignIn } from './connection';
import type { SyncEngine } from './engine';

const FIRST_RETRY = 1000;
const LONGEST_RETRY = 30_000;
/** However busy the organisation, or however soon a proxy answers, a device listens at most this often. */
const LISTEN_INTERVAL = 1000;

/** Doubles with each failure, spread out so that a crew that lost the network together does not return together. */
export function retryDelay(failures: number, random = Math.random()): number {
  return Math.min(FIRST_RETRY * 2 ** (failures - 1), LONGEST_RETRY) * (0.5 + random / 2);
}

/** Decides when the engine syncs: when asked, again after a failure, and on news while the app is in front. */
export class Scheduler {
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private listening: AbortController | undefined;
  private isInFront = false;
  private isStopped = false;

  constructor(
    private readonly engine: SyncEngine,
    /** Runs whenever the records have been brought level with the server's. */
    private readonly onSynced: () => void,
  ) {}

  /** On a save, on reconnecting, and when the user asks. */
  async syncNow(): Promise<boolean> {
    if (this.isStopped) return false;
    clearTimeout(this.timer);
    const succeeded = await this.engine.sync(() => {
      this.onSynced();
      void this.listen();
    });
    if (succeeded) this.failures = 0;
    else this.retryLater();
    return succeeded;
  }

  setInFront(isInFront: boolean): void {
    this.isInFront = isInFront;
    if (isInFront) void this.syncNow();
    else this.stopListening();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.stopListening();
  }

  private stopListening(): void {
    this.listening?.abort();
    this.listening = undefined;
  }

  private retryLater(): void {
    if (this.isStopped || needsSignIn(this.engine.status.current.failure)) return;
    if (!(this.isInFront || this.engine.hasWork)) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.syncNow(), retryDelay(++this.failures));
  }

  private async listen(): Promise<void> {
    if (this.listening || !this.isInFront || this.isStopped) return;
    const { signal } = (this.listening = new AbortController());
    while (!signal.aborted) {
      const pause = new Promise((resolve) => setTimeout(resolve, LISTEN_INTERVAL));
      const heard = await this.engine.listen(signal);
      if (signal.aborted) return;
      if (heard === 'failed') {
        this.stopListening();
        return this.retryLater();
      }
      if (heard === 'news') this.onSynced();
      if (this.engine.hasWork && !this.engine.status.current.syncing && !this.failures) void this.syncNow();
      await pause;
    }
  }
}
