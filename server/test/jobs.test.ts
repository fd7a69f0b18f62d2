import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { JobKind, PeriodicTask } from '../src/foundation/jobs/job';
import { enqueue } from '../src/foundation/jobs/queue';
import { JobRunner } from '../src/foundation/jobs/runner';
import type { Subscriber } from '../src/foundation/records/orgWrite';
import { Writer } from '../src/foundation/records/writer';
import { changeOf, incidentFields, registerAdmin } from './support/client';
import { sharedTestServer } from './support/fixture';

const server = sharedTestServer();

function runnerFor(kinds: JobKind<never>[], tasks: PeriodicTask[] = []) {
  const runner = new JobRunner(server.services, kinds, tasks);
  onTestFinished(() => runner.stop());
  return runner;
}

function recordingKind(act?: JobKind<string>['run']) {
  const runs: string[] = [];
  const kind: JobKind<string> = {
    name: randomUUID(),
    retryAfterSeconds: [500, 3000],
    async run(services, payload, attempt) {
      runs.push(payload);
      await act?.(services, payload, attempt);
    },
  };
  return { kind, runs };
}

describe('the job runner', () => {
  test('a failing job is retried on its schedule, then dropped', async () => {
    const { kind, runs } = recordingKind(() => Promise.reject(new Error('down')));
    const runner = runnerFor([kind]);
    await enqueue(server.services.db, kind, 'call');
    const counts = [];
    for (const seconds of [0, 100, 400, 500, 2500, 9000]) {
      server.advanceClock(seconds * 1000);
      await runner.drain();
      counts.push(runs.length);
    }
    expect(counts).toEqual([1, 1, 2, 2, 3, 3]);
  });

  test('two runners share the jobs and the periodic tasks, and run each once', async () => {
    const { kind, runs } = recordingKind();
    let ticks = 0;
    const task = { name: randomUUID(), everySeconds: 600, run: async () => void ticks++ };
    const payloads = Array.from({ length: 30 }, (_, index) => `job ${index}`);
    for (const payload of payloads) await enqueue(server.services.db, kind, payload);
    const runners = [runnerFor([kind], [task]), runnerFor([kind], [task])];
    const drain = () => Promise.all(runners.map((runner) => runner.drain()));
    await drain();
    expect([runs.sort(), ticks]).toEqual([payloads.sort(), 1]);
    server.advanceClock(600_000);
    await drain();
    expect(ticks).toBe(2);
  });

  test('a stuck job delays no other, and is taken over when its lease runs out', async () => {
    const stuck = recordingKind((_services, payload, { signal }) =>
      payload === 'stuck'
        ? new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
        : Promise.resolve(),
    );
    for (const payload of ['stuck', 'quick']) await enqueue(server.services.db, stuck.kind, payload);
    // Never started, so it renews no lease: to the store it looks like a process that died.
    void runnerFor([stuck.kind]).drain();
    await expect
      .poll(() =>
        server.services.db.selectFrom('jobs').select('payload').where('kind', '=', stuck.kind.name).execute(),
      )
      .toEqual([{ payload: '"stuck"' }]);

    const healthy = recordingKind();
    const successor = runnerFor([{ ...healthy.kind, name: stuck.kind.name }]);
    server.advanceClock(60_000);
    await successor.drain();
    expect(healthy.runs).toEqual(['stuck']);
  });
});

describe('subscribers', () => {
  const report = (title: string) =>
    changeOf({ entity: 'incident', recordId: randomUUID(), fields: incidentFields({ title }) });

  function writerThatAnnounces(kind: JobKind<string>) {
    const subscriber: Subscriber = async (write, applied) => {
      for (const event of applied.flatMap(({ events }) => events)) {
        if (event.type !== 'incident.reported') continue;
        if (event.incident.title === 'Breaks the subscriber') throw new Error('broken');
        write.enqueue(kind, event.incident.title, { aboutId: event.incident.id });
      }
    };
    return new Writer(server.services, [subscriber]);
  }

  test('a repeated change causes one event, and a deleted incident none that still waits', async () => {
    const { actor } = await registerAdmin(server.url);
    const { kind, runs } = recordingKind();
    const writer = writerThatAnnounces(kind);
    const [kept, deleted] = [report('Kept'), report('Deleted')];
    await Promise.all([1, 2].map(() => writer.push({ actor, changes: [kept, deleted] })));
    await writer.push({ actor, changes: [{ entity: 'incident', recordId: deleted.recordId, op: 'delete' }] });
    await runnerFor([kind]).drain();
    expect(runs).toEqual(['Kept']);
  });

  test('a push that fails stores nothing, uses no number, and spares those in the same commit', async () => {
    const admin = await registerAdmin(server.url);
    const { kind, runs } = recordingKind();
    const writer = writerThatAnnounces(kind);
    const outcomes = await Promise.allSettled(
      [['First'], ['Rolled back', 'Breaks the subscriber'], ['Second']].map((titles) =>
        writer.push({ actor: admin.actor, changes: titles.map(report) }),
      ),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect((await admin.all('incident')).map(({ number, title }) => `${number} ${title}`)).toEqual([
      '1 First',
      '2 Second',
    ]);
    await runnerFor([kind]).drain();
    expect(runs.sort()).toEqual(['First', 'Second']);
  });
});
