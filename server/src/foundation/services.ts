import type { Logger } from 'pino';
import { sessionFinder } from './auth/sessions';
import { capabilities } from '../capabilities';
import type { Clock } from './clock/clock';
import { openClock } from './clock/storedClock';
import { playedTime, systemTime, type TimeSource } from './clock/timeSource';
import { openDatabase, readStoreInfo, type Migrations } from './db/open';
import type { Db } from './db/tables';
import type { FileStore } from './files/fileStore';
import { openFiles } from './files/openFiles';
import { Damage, isCorruption } from './integrity/damage';
import { JobRunner } from './jobs/runner';
import { createLog } from './log';
import { LostFiles } from './files/lostFiles';
import { reasonOf } from './operatorError';
import { CommitWatcher } from './records/commitWatcher';
import { Writer } from './records/writer';
import type { Settings } from './settings';

/** What every route, job and command works with. */
export interface Services {
  settings: Settings;
  log: Logger;
  db: Db;
  files: FileStore;
  writer: Writer;
  jobs: JobRunner;
  commits: CommitWatcher;
  sessions: ReturnType<typeof sessionFinder>;
  /** A random key made with the store, for signing what the server hands out. */
  secret: string;
  damage: Damage;
  lostFiles: LostFiles;
  /** For deadlines and for deleting by age, which must bear a jump of the clock. */
  clock: Clock;
  /** What the clock says, in milliseconds. */
  now(): number;
  /** The base of links that are sent out, with no slash at the end. */
  publicUrl(): string;
  /** The port in use, which differs from the setting when that is 0. */
  port: number;
  close(): Promise<void>;
}

export const migrations: Migrations = Object.assign({}, ...capabilities.map((one) => one.migrations));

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

  const base = {
    settings,
    log,
    db,
    files,
    commits: new CommitWatcher(db, log),
    sessions: sessionFinder(db),
    secret: await readStoreInfo(db, 'secret'),
    damage,
    clock,
    now: clock.now,
    port: settings.PORT,
    publicUrl: () => settings.PUBLIC_URL ?? urlOf(host, services.port),
    async close() {
      services.commits.close();
      await services.jobs.stop();
      await db.destroy();
    },
  } satisfies Omit<Services, 'writer' | 'jobs' | 'lostFiles'>;

  // These need the whole of it.
  const services = base as unknown as Services;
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
