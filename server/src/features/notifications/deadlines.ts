import { deadlineIn, reminderOf } from '@incident/core/investigation/deadline';
import { morningOf } from '@incident/core/notifications/reminders';
import type { Inquiry } from '@incident/core/records/investigation';
import { addDays, dayIn, type Day } from '@incident/core/time/calendar';
import type { JobKind } from '../../foundation/jobs/job';
import type { OrgWrite, Subscriber } from '../../foundation/records/orgWrite';
import { readOrganisation } from '../../foundation/records/read';
import { retryAfterSeconds, tell } from './notify';

type Watch = { orgId: string; id: string; dueOn: Day };

function runningUntil(inquiry: Inquiry | undefined, today: Day): Day | undefined {
  const deadline = inquiry && deadlineIn(inquiry, today);
  return deadline?.state === 'running' ? deadline.dueOn : undefined;
}

async function calendarOf({ db, orgId, now }: OrgWrite) {
  const { timeZone } = await readOrganisation(db, orgId);
  return { today: dayIn(timeZone, now), morning: (day: Day) => morningOf(timeZone, day) };
}

/** Looks at one deadline each morning, until the report is sent or the date moves. */
export const deadlineJob: JobKind<Watch> = {
  name: 'report deadline',
  retryAfterSeconds,
  run: ({ writer }, watch) =>
    writer.transact(watch.orgId, async (write) => {
      const { today, morning } = await calendarOf(write);
      const inquiry = await write.read((records) => records.get('inquiry', watch.id));
      if (!inquiry || runningUntil(inquiry, today) !== watch.dueOn) return;
      const { incidentId } = inquiry;
      write.enqueue(deadlineJob, watch, { runAt: morning(addDays(today, 1)), aboutId: incidentId });
      const reminder = reminderOf(deadlineIn(inquiry, today), today);
      if (!reminder) return;
      const kind = reminder.isLate ? 'reportLate' : 'reportDue';
      await tell(write, () => [{ kind, incidentId, cause: `${watch.id} ${reminder.name}` }]);
    }),
};

export const watchDeadlines: Subscriber = async (write, applied) => {
  for (const { entity, id, before, after } of applied.flatMap(({ writes }) => writes)) {
    if (entity !== 'inquiry' || !after) continue;
    const { today, morning } = await calendarOf(write);
    const dueOn = runningUntil(after, today);
    if (!dueOn || dueOn === runningUntil(before, today)) continue;
    write.enqueue(
      deadlineJob,
      { orgId: write.orgId, id, dueOn },
      { runAt: morning(today), aboutId: after.incidentId },
    );
  }
};
