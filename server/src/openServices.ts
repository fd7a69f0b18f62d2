import { capabilities, migrations } from './capabilities';
import { sessionFinder } from './foundation/auth/sessions';
import { openClock } from './foundation/clock/storedClock';
import { playedTime, systemTime, type TimeSource } from './foundation/clock/timeSource';
import { openDatabase, readStoreInfo } from './foundation/db/open';
import { LostFiles } from './foundation/files/lostFiles';
import { openFiles } from './foundation/files/openFiles';
import { HeavyWork } from './foundation/heavyWork';
import { Damage, isCorruption } from './foundation/integrity/damage';
import { JobRunner } from './foundation/jobs/runner';
import { createLog } from './foundation/log';
import { reasonOf } from './foundation/operatorError';
import { CommitWatcher } from './foundation/records/commitWatcher';
import { Writer } from './foundation/records/writer';
import type { Services } from './foundation/services';
import type { Settings } from './foundation/settings';

export const urlOf = (host: string, port: number) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

/** Opens the store. Jobs run only after `jobs.start()`, so a command can use it beside a running server. */
export async function openServices(
  settings: Settings,
  time: TimeSource | (() => number) = systemTime(),
): Promise<Services> {
  const log = createLog(settings);
  const files = await openFiles(settings);
  const damage = new Damage(log);
  const db = await openDatabase(settings, migrations, log, {
    onError: (error) =>
      isCorruption(error) && damage.report(`The database is damaged: ${reasonOf(error)}`, 'database'),
  });
  const clock = await openClock(db, typeof time === 'function' ? playedTime(time) : time, log);
  const host = ['0.0.0.0', '::'].includes(settings.HOST) ? 'localhost' : settings.HOST;

  // The three that are left out are built on the whole.
  const services = {
    settings,
    log,
    db,
    files,
    commits: new CommitWatcher(db, log),
    sessions: sessionFinder(db),
    heavyWork: new HeavyWork(),
    secret: await readStoreInfo(db, 'secret'),
    damage,
    clock,
    now: clock.now,
    port: settings.PORT,
    publicUrl: (): string => settings.PUBLIC_URL ?? urlOf(host, services.port),
    async close() {
      services.commits.close();
      await services.jobs.stop();
      await db.destroy();
    },
  } satisfies Omit<Services, 'lostFiles' | 'writer' | 'jobs'> as Services;
  services.lostFiles = new LostFiles(services);
  services.writer = new Writer(
    services,
    capabilities.flatMap((one) => one.subscribers ?? []),
  );
  services.jobs = new JobRunner(
    services,
    capabilities.flatMap((one) => one.jobs ?? []),
    capabilities.flatMap((one) => one.periodic ?? []),
  );
  return services;
}
