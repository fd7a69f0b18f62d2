import { setMaxListeners } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { DAY } from '@incident/core/time/calendar';
import { isAmong } from '../db/dialects';
import { statement } from '../db/statement';
import type { Context } from '../context';
import type { JobType, Periodic } from './queue';
import { Rota } from './rota';
import type { JobRow } from './tables';

const pollMilliseconds = 1000;
const leaseMilliseconds = 15_000;
const defaultConcurrency = 8;
export const jobsPerLane = 8;
/** No ordinary job is set further ahead than the next morning, so one that is off by more has met a jump of the clock. */
const longestWait = 2 * DAY;

type Place = Pick<JobRow, 'kind' | 'lane'>;

const findDue = statement((given: { kind: string; now: number; fullLanes: string; room: number }, db) =>
  db
    .selectFrom('jobs')
    .select(['id', 'lane'])
    .where('kind', '=', given.kind)
    .where('run_at', '<=', given.now)
    .where(({ not }) => not(isAmong(db, 'lane', given.fullLanes)))
    .orderBy('run_at')
    .limit(given.room),
);

/** Runs stored jobs and periodic tasks. Any number of processes may share one database. */
export class JobRunner<Given extends Context> {
  private readonly running = new Map<string, Place & { done: Promise<void> }>();
  private readonly stopping = new AbortController();
  private readonly periodicDue = new Map<string, number>();
  private readonly rotas = new Map<string, Rota>();
  private timers: NodeJS.Timeout[] = [];
  private round: Promise<void> = Promise.resolve();
  private roundWaiting = false;
  private recalledAt = -Infinity;

  constructor(
    private readonly services: Given,
    private readonly kinds: readonly JobType<never, Given>[],
    private readonly tasks: readonly Periodic<Given>[],
  ) {
    setMaxListeners(0, this.stopping.signal);
    for (const { name, takesTurns } of kinds) if (takesTurns) this.rotas.set(name, new Rota(name));
  }

  start() {
    this.timers = [
      setInterval(() => this.wake(), pollMilliseconds),
      setInterval(() => this.renewLeases().catch(this.logFault), leaseMilliseconds / 3),
    ];
    this.wake();
  }

  /** Looks for due work now rather than at the next poll. */
  wake() {
    if (this.timers.length > 0 && !this.roundWaiting) void this.nextRound();
  }

  /** Runs what is due, and what that leads to, to its end. */
  async drain() {
    do {
      await Promise.all([...this.running.values()].map(({ done }) => done));
      await this.nextRound();
    } while (this.running.size > 0);
  }

  async stop() {
    this.timers.splice(0).forEach(clearInterval);
    this.stopping.abort();
    await this.round;
    await Promise.all([...this.running.values()].map(({ done }) => done));
  }

  private readonly logFault = (error: unknown) =>
    this.services.log.error({ err: error }, 'job runner failed');

  private nextRound() {
    this.roundWaiting = true;
    this.round = this.round
      .then(async () => {
        // SQLite answers without yielding, so a backlog of jobs that wait for nothing else would shut requests out.
        await setImmediate();
        this.roundWaiting = false;
        if (this.stopping.signal.aborted) return;
        await this.recallStranded();
        for (const task of this.tasks) await this.startIfDue(task);
        for (const kind of this.kinds) await this.startDueJobs(kind);
      })
      .catch(this.logFault);
    return this.round;
  }

  /** A job that a jump of the clock left far from its time runs now, and that attempt does not count. */
  private async recallStranded() {
    const now = this.services.now();
    if (Math.abs(now - this.recalledAt) < longestWait / 2) return;
    const { db } = this.services;
    const longTerm = this.kinds.flatMap(({ name, isLongTerm }) => (isLongTerm ? name : []));
    await db
      .updateTable('jobs')
      .set((eb) => ({
        run_at: 0,
        attempts: eb
          .case()
          .when('attempts', '>', 0)
          .then(eb('attempts', '-', 1))
          .else(eb.lit(0))
          .end(),
      }))
      .where('run_at', '>', 0)
      .where(({ not }) => not(isAmong(db, 'kind', JSON.stringify(longTerm))))
      .where((eb) => eb.or([eb('run_at', '<', now - longestWait), eb('run_at', '>', now + longestWait)]))
      .execute();
    this.recalledAt = now;
  }

  private track(id: string, place: Place, work: Promise<void>) {
    const done = work.catch(this.logFault).finally(() => {
      this.running.delete(id);
      this.wake();
    });
    this.running.set(id, { ...place, done });
  }

  /** Looks again while it had to pass over jobs, since those may have hidden the jobs of other lanes. */
  private async startDueJobs(kind: JobType<never, Given>): Promise<void> {
    const { db } = this.services;
    const busy = [...this.running.values()].filter((job) => job.kind === kind.name);
    const room = (kind.concurrency ?? defaultConcurrency) - busy.length;
    if (room <= 0) return;
    const inLane = new Map<string, number>();
    const takePlace = (lane: string) =>
      !lane || inLane.set(lane, (inLane.get(lane) ?? 0) + 1).get(lane)! <= jobsPerLane;
    for (const { lane } of busy) takePlace(lane);
    const fullLanes = [...inLane].flatMap(([lane, count]) => (count >= jobsPerLane ? lane : []));

    const now = this.services.now();
    const rota = this.rotas.get(kind.name);
    const due = await (rota?.next(db, now) ??
      findDue(db, { kind: kind.name, now, fullLanes: JSON.stringify(fullLanes), room }));
    const ids = due.filter(({ id, lane }) => !this.running.has(id) && takePlace(lane)).map(({ id }) => id);
    if (ids.length === 0) return;
    // The repeated test of run_at is the claim: of two processes, only one still finds it true.
    const claimed = await db
      .updateTable('jobs')
      .set((eb) => ({ run_at: now + leaseMilliseconds, attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', ids)
      .where('run_at', '<=', now)
      .returningAll()
      .execute();
    for (const job of claimed)
      this.track(job.id, { kind: kind.name, lane: job.lane }, this.attempt(kind, job));
    if ((rota || due.length === room) && ids.length < room) await this.startDueJobs(kind);
  }

  private async attempt(kind: JobType<never, Given>, job: JobRow) {
    const { db, log } = this.services;
    const { signal } = this.stopping;
    const reschedule = (values: Partial<JobRow>) =>
      db.updateTable('jobs').set(values).where('id', '=', job.id).execute();
    try {
      await kind.run(this.services, JSON.parse(job.payload) as never, {
        jobId: job.id,
        orgId: job.org_id ?? undefined,
        number: job.attempts,
        signal,
      });
    } catch (error) {
      if (signal.aborted) return void (await reschedule({ run_at: 0, attempts: job.attempts - 1 }));
      const wait = kind.retryAfterSeconds[job.attempts - 1];
      const details = { err: error, kind: kind.name, job: job.id, attempt: job.attempts };
      log.warn(details, wait === undefined ? 'job given up' : 'job failed and will be retried');
      if (wait !== undefined) return void (await reschedule({ run_at: this.services.now() + wait * 1000 }));
    }
    await db.deleteFrom('jobs').where('id', '=', job.id).execute();
  }

  private async renewLeases() {
    if (this.running.size === 0) return;
    const now = this.services.now();
    await this.services.db
      .updateTable('jobs')
      .set({ run_at: now + leaseMilliseconds })
      .where('id', 'in', [...this.running.keys()])
      // A job that was rescheduled a moment ago keeps its own time.
      .where('run_at', '<', now + leaseMilliseconds)
      .execute();
  }

  private async startIfDue(task: Periodic<Given>) {
    const id = `periodic:${task.name}`;
    const now = this.services.now();
    const next = now + task.everySeconds * 1000;
    const due = this.periodicDue.get(id) ?? 0;
    if (this.running.has(id) || (now < due && due <= next)) return;
    this.periodicDue.set(id, next);
    const claimed = await this.services.db
      .insertInto('periodic_runs')
      .values({ name: task.name, next_at: next })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ next_at: next })
          // A time well beyond one interval means that the clock was put back. Just beyond, another process was quicker.
          .where((eb) =>
            eb.or([
              eb('periodic_runs.next_at', '<=', now),
              eb('periodic_runs.next_at', '>', next + leaseMilliseconds),
            ]),
          ),
      )
      .returning('name')
      .executeTakeFirst();
    if (claimed) this.track(id, { kind: id, lane: '' }, task.run(this.services));
  }
}
