import { morningOf, stageOf } from '@incident/core/notifications/reminders';
import type { Action } from '@incident/core/records/action';
import type { Records } from '@incident/core/records/entities';
import { dayIn, type Day } from '@incident/core/time/calendar';
import type { JobKind } from '../../foundation/jobs/job';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { findRecords, readOrganisation } from '../../foundation/records/read';
import type { Notification } from './lines';
import { queueMail } from './mail';
import { addressed, newsOfInjury, toOverseer, toOwner, type News } from './news';
import { Sender, type Reminder } from './sender';

/** What reaches a bell is also mailed, where the operator set a mail server. */
function senderFor(write: OrgWrite): Sender {
  const sender = new Sender(write, reminderJob);
  if (write.context.settings.SMTP_URL) sender.onReceive((push) => queueMail(write, push));
  return sender;
}

export const notify = (write: OrgWrite, notifications: readonly Notification[]) =>
  senderFor(write).send(notifications);

export const tell = async (write: OrgWrite, find: (records: Records) => News[]) =>
  notify(write, await write.read((records) => addressed(find(records), records)));

/** Days begin at midnight, and people hear of them at 08:00 in the organisation's zone. */
export async function remindOf(write: OrgWrite, actionIds: readonly string[]): Promise<void> {
  const { timeZone } = await readOrganisation(write.db, write.orgId);
  const at = morningOf(timeZone, dayIn(timeZone, write.now));
  const sender = senderFor(write);
  await Promise.all(actionIds.map((id) => sender.schedule(id, at)));
}

function remindersOf(action: Action, today: Day, records: Records): News[] {
  const stage = stageOf(action, today);
  const cause = `${action.id} ${action.dueDate}`;
  if (stage === undefined) return [];
  if (stage === 'soon') return [toOwner('dueSoon', action, cause)];
  if (stage === 0) return [toOwner('overdue', action, cause)];
  const weekly = `${cause} week ${stage}`;
  return [toOwner('overdue', action, weekly), toOverseer('stillOverdue', action, weekly, records)];
}

export const retryAfterSeconds = [5, 60, 600, 3600];

/** Looks at the actions again, since some were finished or moved during the night. */
export const reminderJob: JobKind<Reminder> = {
  name: 'overdue reminder',
  retryAfterSeconds,
  concurrency: 1,
  run: ({ writer }, { orgId, actionIds }) =>
    writer.transact(orgId, async (write) => {
      const today = dayIn((await readOrganisation(write.db, orgId)).timeZone, write.now);
      const actions = await findRecords(write.db, orgId, 'action', actionIds);
      await tell(write, (records) => actions.flatMap((action) => remindersOf(action, today, records)));
    }),
};

/** Tells of the injuries that nobody has answered. `urgentAt` keeps it from a report that was corrected since. */
export const repeatJob: JobKind<{ orgId: string; reports: { id: string; urgentAt?: string }[] }> = {
  name: 'repeat urgent reports',
  retryAfterSeconds,
  run: ({ writer }, { orgId, reports }) =>
    writer.transact(orgId, (write) =>
      tell(write, (records) =>
        reports.flatMap(({ id, urgentAt }) => {
          const incident = records.get('incident', id);
          return incident && incident.urgentAt === urgentAt ? newsOfInjury('unanswered', incident) : [];
        }),
      ),
    ),
};
