import path from 'node:path';
import type { Piscina } from 'piscina';
import { packagePath, runsFromSource } from './packagePath';

interface PoolOptions {
  maxThreads?: number;
  /** A thread whose heap outgrows this is ended, and its task fails. */
  maxMegabytes?: number;
  idleMilliseconds?: number;
}

export interface WorkerPool<Task, Result> {
  run(task: Task, options?: Parameters<Piscina['run']>[1]): Promise<Result>;
  close(): Promise<void>;
}

/** How to end each pool whose threads wait for a next task. */
const idle = new Set<() => Promise<void>>();

/** Gives their memory back now. The next task starts a new thread. */
export const endIdleThreads = () => Promise.all([...idle].map((close) => close()));

/**
 * Runs the default export of a `*.worker.ts` file, named from `server/src`, off the event loop.
 * Threads start at the first task and stop when idle, so they cost an idle server nothing.
 */
export function workerPool<Task, Result>(
  file: `${string}.worker.ts`,
  { maxThreads = 1, maxMegabytes, idleMilliseconds = 30_000 }: PoolOptions = {},
): WorkerPool<Task, Result> {
  const entry = runsFromSource
    ? {
        filename: packagePath('server/src/foundation/sourceWorker.mjs'),
        workerData: packagePath(`server/src/${file}`),
      }
    : { filename: new URL(`${path.basename(file, '.ts')}.js`, import.meta.url).href };
  let pool: Promise<Piscina<Task, Result>> | undefined;
  let tasks = 0;

  async function close() {
    const closing = pool;
    pool = undefined;
    idle.delete(close);
    await (await closing)?.destroy();
  }

  return {
    async run(task, options) {
      pool ??= import('piscina').then(
        ({ Piscina }) =>
          new Piscina({
            ...entry,
            minThreads: 0,
            maxThreads,
            // Where cores are scarce, requests go before background work.
            niceIncrement: 10,
            idleTimeout: idleMilliseconds,
            // By default each thread keeps 48 MB for new objects alone.
            resourceLimits: { maxOldGenerationSizeMb: maxMegabytes, maxYoungGenerationSizeMb: 12 },
          }),
      );
      idle.delete(close);
      tasks++;
      try {
        return await (await pool).run(task, options);
      } finally {
        if (--tasks === 0) idle.add(close);
      }
    },
    close,
  };
}
