import { DAY } from '@incident/core/time/calendar';
import type { PeriodicTask } from '../../foundation/jobs/job';
import { inviteLifetime } from './invites';
import { linkLifetimes } from './resetLinks';
import { sessionLifetime } from '../../foundation/auth/sessions';

const expiring = [
  { table: 'sessions', lifetime: sessionLifetime, keptFor: 0 },
  { table: 'reset_links', lifetime: linkLifetimes.handed, keptFor: 0 },
  // Kept for a while, so that a late worker reads "expired" and not "unknown".
  { table: 'invites', lifetime: inviteLifetime, keptFor: 90 * DAY },
] as const;

export const clearExpired: PeriodicTask = {
  name: 'clear expired sign-ins',
  everySeconds: 3600,
  async run({ db, clock }) {
    await db.deleteFrom('attempt_counts').where('resets_at', '<=', clock.earliest()).execute();
    for (const { table, lifetime, keptFor } of expiring) {
      await db
        .deleteFrom(table)
        .where('expires_at', '<=', clock.earliest() - keptFor)
        .execute();
      // What a clock that was ahead handed out must not last for years.
      const limit = clock.latest() + lifetime;
      await db.updateTable(table).set({ expires_at: limit }).where('expires_at', '>', limit).execute();
    }
  },
};
