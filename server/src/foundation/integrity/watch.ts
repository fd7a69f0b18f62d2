import { statSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { DAY, MINUTE } from '@incident/core/time/calendar';
import { sqliteFile } from '../db/sqlite';
import type { Services } from '../services';
import { workerPool } from '../workerPool';
import { findDamagedRecords } from './records';

/** A database up to this size is checked in less time than a thread takes to start. */
const smallBytes = 8 * 1024 * 1024;
const roundMilliseconds = 5000;

/**
 * Looks for damage that no request has met yet: at the start, and then daily. Each process does so for itself,
 * since each answers `/health`. Gives the function that ends it.
 */
export async function watchStore(services: Services): Promise<() => Promise<void>> {
  const { settings, db, damage, lostFiles, log } = services;
  const stopping = new AbortController();
  const { signal } = stopping;
  const pool = workerPool<string, string[]>('foundation/integrity/structure.worker.ts', {
    idleMilliseconds: 0,
  });
  const file = settings.DATABASE_URL ? undefined : sqliteFile(settings.DATA_DIR);
  const isSmall = () => file !== undefined && statSync(file).size <= smallBytes;

  async function checkDatabase() {
    if (file) {
      const faults = isSmall()
        ? (await import('./structure.worker')).default(file)
        : await pool.run(file, { signal });
      damage.replace('database', faults);
    }
    const records = await findDamagedRecords(db, signal);
    if (!signal.aborted) damage.replace('record', records);
  }
  const logFailure = (err: unknown) => signal.aborted || log.warn({ err }, 'the store could not be checked');

  // A large store serves first, and is checked once the devices that waited for it have had their turn.
  let untilCheck = isSmall() ? DAY : MINUTE;
  if (isSmall()) await checkDatabase().catch(logFailure);
  lostFiles.needsSurvey = true;

  async function keepWatching() {
    while (!signal.aborted) {
      await (lostFiles.needsSurvey ? lostFiles.survey(signal) : lostFiles.refresh()).catch(logFailure);
      await setTimeout(roundMilliseconds, undefined, { signal }).catch(() => undefined);
      untilCheck -= roundMilliseconds;
      if (untilCheck > 0 || signal.aborted) continue;
      untilCheck = DAY;
      lostFiles.needsSurvey = true;
      await checkDatabase().catch(logFailure);
    }
  }
  const watching = keepWatching();
  return async () => {
    stopping.abort();
    await watching;
    await pool.close();
  };
}
