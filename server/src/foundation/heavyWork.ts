import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@incident/core/problems';
import type { FastifyReply } from 'fastify';
import PQueue from 'p-queue';
import { returnFreedMemory, stopHoarding } from './allocator';
import { endIdleThreads } from './workerPool';

/** Three, so that an import of a minute need hold up neither a photo nor a document. `megabytes` is per turn. */
export const lanes = {
  /** A large import, spreadsheet or image. */
  large: { megabytes: 280, atOnce: 1, placesPerOrganisation: 8, places: 32 },
  /** A PDF or Word file, a small import. */
  medium: { megabytes: 120, atOnce: 1, placesPerOrganisation: 32, places: 128 },
  /** A usual upload. */
  small: { megabytes: 45, atOnce: 2, placesPerOrganisation: 250, places: 1000 },
} as const;

export type Weight = keyof typeof lanes;

/** What the server may use, less what the small lane may add at any time. */
const SHARED_MEGABYTES = 700 - lanes.small.atOnce * lanes.small.megabytes;
/** After this long, work is taken to hold all the memory that it is going to. */
const GROWING_MILLISECONDS = 15_000;

/** Every release of the app sends again after this code. */
export const serverBusy = () => new Refusal('too_many_requests', { reason: 'server_busy' });

/** Aborts when the caller has hung up. */
export function whileAsked({ raw }: FastifyReply): AbortSignal {
  const asked = new AbortController();
  if (raw.destroyed) asked.abort();
  else raw.once('close', () => asked.abort());
  return asked.signal;
}

class Lane {
  private readonly queue: PQueue;
  /** Of the organisations with work here: how much, and the round in which the last of it is due. */
  private readonly lines = new Map<string, { length: number; lastRound: number }>();
  private round = 0;

  constructor(private readonly limits: (typeof lanes)[Weight]) {
    this.queue = new PQueue({ concurrency: limits.atOnce });
  }

  requireRoom(orgId: string) {
    const own = this.lines.get(orgId)?.length ?? 0;
    // An organisation's first is always let in, so that others cannot take every place.
    if (own >= this.limits.placesPerOrganisation || (own > 0 && this.queue.size >= this.limits.places))
      throw serverBusy();
  }

  async run<Result>(orgId: string, work: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    this.requireRoom(orgId);
    const line = this.lines.get(orgId) ?? { length: 0, lastRound: 0 };
    this.lines.set(orgId, line);
    line.length++;
    const round = (line.lastRound = Math.max(this.round, line.lastRound + 1));

    // The queue would free the place of running work on an abort, while that still holds its memory.
    const waiting = new AbortController();
    const giveUp = () => waiting.abort(serverBusy());
    if (signal?.aborted) giveUp();
    signal?.addEventListener('abort', giveUp);
    const start = () => {
      signal?.removeEventListener('abort', giveUp);
      this.round = round;
      return work();
    };
    try {
      return await this.queue.add(start, { priority: -round, signal: waiting.signal });
    } finally {
      if (--line.length === 0) this.lines.delete(orgId);
    }
  }
}

/** Work that needs much memory takes turns, one organisation after the other. What waits must hold little. */
export class HeavyWork {
  private readonly lanes = {
    large: new Lane(lanes.large),
    medium: new Lane(lanes.medium),
    small: new Lane(lanes.small),
  };

  /** The medium and large work that runs, with what the process may come to use by it. */
  private readonly running = new Set<{ since: number; ceiling: number; ended: Promise<unknown> }>();

  /** Caches, idle threads and what the allocator keeps all count, so it is measured and not added up. */
  megabytesInUse = () => process.memoryUsage.rss() / 1e6;

  /** Refuses when the line is full, as `run` would: for a route to ask before it takes in a large body. */
  requireRoom(weight: Weight, orgId: string): void {
    this.lanes[weight].requireRoom(orgId);
  }

  /** `signal` gives up the place in line; work that has begun goes on. Work must not ask for a second turn. */
  run<Result>(weight: Weight, orgId: string, work: () => Promise<Result>, signal?: AbortSignal) {
    void stopHoarding();
    const start = weight === 'small' ? work : () => this.whenItFits(lanes[weight].megabytes, work, signal);
    return this.lanes[weight].run(orgId, start, signal);
  }

  /** Medium and large work run side by side while there is memory for both, and otherwise one after the other. */
  private async whenItFits<Result>(megabytes: number, work: () => Promise<Result>, signal?: AbortSignal) {
    for (const other of this.running) {
      const expected = () =>
        Math.max(
          this.megabytesInUse(),
          performance.now() - other.since < GROWING_MILLISECONDS ? other.ceiling : 0,
        );
      while (this.running.has(other) && expected() + megabytes > SHARED_MEGABYTES) {
        await Promise.race([other.ended, sleep(250)]);
        if (signal?.aborted) throw serverBusy();
      }
    }
    let end = () => {};
    const ended = new Promise<void>((resolve) => (end = resolve));
    const turn = { since: performance.now(), ceiling: this.megabytesInUse() + megabytes, ended };
    this.running.add(turn);
    try {
      if (turn.ceiling > SHARED_MEGABYTES) await endIdleThreads().then(returnFreedMemory);
      return await work();
    } finally {
      this.running.delete(turn);
      end();
    }
  }
}
