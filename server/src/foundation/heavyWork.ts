import { Refusal } from '@incident/core/problems';
import type { FastifyReply } from 'fastify';
import PQueue from 'p-queue';

/**
 * The lanes are the server's memory budget: what may run at once in all of them together, and an idle server,
 * fit in 700 MB. There are three so that an import of a minute holds up neither a photo nor a document.
 */
export const lanes = {
  /** A large import, spreadsheet or image. */
  large: { megabytes: 280, atOnce: 1, placesPerOrganisation: 8, places: 32 },
  /** A PDF or Word file, a small import. */
  medium: { megabytes: 120, atOnce: 1, placesPerOrganisation: 32, places: 128 },
  /** A usual upload. */
  small: { megabytes: 45, atOnce: 2, placesPerOrganisation: 250, places: 1000 },
} as const;

export type Weight = keyof typeof lanes;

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

  /** Refuses when the line is full, as `run` would: for a route to ask before it takes in a large body. */
  requireRoom(weight: Weight, orgId: string): void {
    this.lanes[weight].requireRoom(orgId);
  }

  /** `signal` gives up the place in line; work that has begun goes on. Work must not ask for a second turn. */
  run<Result>(weight: Weight, orgId: string, work: () => Promise<Result>, signal?: AbortSignal) {
    return this.lanes[weight].run(orgId, work, signal);
  }
}
