import { stageOf } from '@incident/core/notifications/reminders';
import type { Action } from '@incident/core/records/action';
import { isOverdue } from '@incident/core/rules/status';
import { addDays, DAY, dayIn, instantIn, type Day } from '@incident/core/time/calendar';
import type { Capability } from '../../foundation/capability';
import { chunks } from '../../foundation/db/chunks';
import type { PeriodicTask } from '../../foundation/jobs/job';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { findRecords, readOrganisation, scanRecords } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import type { Services } from '../../foundation/services';
import { remindOf } from '../notifications/notify';
import { overdueMigrations } from './tables';

/** Reads the actions again under the lock, since one may have been finished after the scan saw it. */
async function announce(write: OrgWrite, actionIds: string[], today: Day) {
  const { db, orgId } = write;
  const actions = (await findRecords(db, orgId, 'action', actionIds)).filter((action) =>
    isOverdue(action, today),
  );
  if (actions.length === 0) return;
  const fresh = await db
    .insertInto('overdue_events')
    .values(actions.map(({ id, dueDate }) => ({ org_id: orgId, action_id: id, due_date: dueDate })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('action_id')
    .execute();
  for (const action of actions.filter(({ id }) => fresh.some((row) => row.action_id === id))) {
    write.emit(systemActor(orgId), { type: 'action.overdue', action });
  }
}

interface Backlog {
  orgId: string;
  seq: number;
  checkedSeq: number | null;
  checkedDay: Day | null;
}

/** The first day of being overdue is left out: that is announced, once, whenever it is found. */
function entersStage(action: Action, since: Day, today: Day): boolean {
  const stage = stageOf(action, today);
  return since < today && stage !== undefined && stage !== 0 && stage !== stageOf(action, since);
}

/** Looks at every action once a day, and in between only at those that were written since. */
async function check({ db, writer, clock }: Services, { orgId, seq, checkedSeq, checkedDay }: Backlog) {
  const { timeZone } = await readOrganisation(db, orgId);
  const today = dayIn(timeZone, clock.likely());
  if (checkedDay && checkedDay > today) {
    // The clock was ahead. What it announced too early must still be announced on its day.
    await db
      .deleteFrom('overdue_events')
      .where('org_id', '=', orgId)
      .where('due_date', '>', dayIn(timeZone, clock.latest()))
      .execute();
  }
  for await (const { records } of scanRecords(
    db,
    orgId,
    'action',
    (checkedDay === today && checkedSeq) || 0,
  )) {
    const late = records.filter((action) => isOverdue(action, today)).map(({ id }) => id);
    for (const ids of chunks(late)) await writer.transact(orgId, (write) => announce(write, ids, today));
    const due = records
      .filter((action) => entersStage(action, checkedDay ?? today, today))
      .map(({ id }) => id);
    if (due.length > 0) await writer.transact(orgId, (write) => remindOf(write, due));
  }
  const progress = { seq, day: today, day_ends_at: instantIn(timeZone, addDays(today, 1)) };
  await db
    .insertInto('overdue_checks')
    .values({ org_id: orgId, ...progress })
    .onConflict((conflict) => conflict.column('org_id').doUpdateSet(progress))
    .execute();
}

/** With nothing written and no midnight passed, a round is one query that finds nothing. */
export const findOverdueActions: PeriodicTask = {
  name: 'find overdue actions',
  everySeconds: 5,
  async run(services) {
    const now = services.clock.likely();
    const backlogs = await services.db
      .selectFrom('organisations as org')
      .leftJoin('overdue_checks as checked', 'checked.org_id', 'org.id')
      .select(['org.id as orgId', 'org.seq', 'checked.seq as checkedSeq', 'checked.day as checkedDay'])
      .where((eb) =>
        eb.or([
          eb('checked.seq', 'is', null),
          eb('checked.seq', '!=', eb.ref('org.seq')),
          eb('checked.day_ends_at', '<=', now),
          eb('checked.day_ends_at', '>', now + 2 * DAY),
        ]),
      )
      .execute();
    for (const backlog of backlogs) {
      await check(services, backlog).catch((err: unknown) =>
        services.log.error({ err, orgId: backlog.orgId }, 'the search for overdue actions failed'),
      );
    }
  },
};

export const overdue: Capability = { migrations: overdueMigrations, periodic: [findOverdueActions] };
