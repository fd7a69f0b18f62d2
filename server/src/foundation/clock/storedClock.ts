import { DAY, MINUTE } from '@incident/core/time/calendar';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Db } from '../db/tables';
import type { Services } from '../services';
import { Clock } from './clock';
import type { TimeSource } from './timeSource';

const memorySchema = z.array(z.object({ time: z.number(), heldFor: z.number() }));

/** The clock, with what the store remembers of it, so that a jump is also noticed across a restart. */
export async function openClock(db: Db, source: TimeSource, log: Logger): Promise<Clock> {
  const row = await db
    .selectFrom('store_info')
    .select('value')
    .where('name', '=', 'clock')
    .executeTakeFirst();
  try {
    return new Clock(source, row && memorySchema.parse(JSON.parse(row.value)));
  } catch (error) {
    log.warn({ err: error }, 'the stored time cannot be read');
    return new Clock(source);
  }
}

/** Logs each jump and keeps the store's memory fresh. Gives the function that ends this. */
export async function watchClock({ clock, db, log }: Services): Promise<() => Promise<void>> {
  async function remember() {
    const value = JSON.stringify(clock.memory);
    await db
      .insertInto('store_info')
      .values({ name: 'clock', value })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
      .execute()
      .catch((err: unknown) => log.warn({ err }, 'the time could not be stored'));
  }

  clock.onJump = (by, acrossRestart) => {
    const details = { seconds: Math.round(by / 1000) };
    if (by < 0) log.error(details, 'the clock jumped back');
    else if (!acrossRestart) log.error(details, 'the clock jumped ahead');
    else if (by > DAY) log.warn(details, 'the clock jumped ahead, or the server was off that long');
  };
  if (clock.isBeforeInstall)
    log.error('the clock is behind: it shows a time before this program was installed');

  await remember();
  const timer = setInterval(() => void remember(), MINUTE / 2);
  return () => {
    clearInterval(timer);
    return remember();
  };
}
