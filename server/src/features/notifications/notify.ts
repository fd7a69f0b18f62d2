import { isOverdue } from '@incident/core/rules/status';
import { dayIn } from '@incident/core/time/calendar';
import type { JobKind } from '../../foundation/jobs/job';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { findRecords, readOrganisation } from '../../foundation/records/read';
import { queueMail } from './mail';
import { Sender, type Notification, type Reminder } from './sender';

/** What reaches a bell is also mailed, where the operator set a mail server. */
export function senderFor(write: OrgWrite): Sender {
  const sender = new Sender(write, reminderJob);
  if (write.context.settings.SMTP_URL) sender.onReceive((push) => queueMail(write, push));
  return sender;
}

export const notify = (write: OrgWrite, notifications: readonly Notification[]) =>
  senderFor(write).send(notifications);

/** Looks at the actions again, since some were finished or moved during the night. */
export const reminderJob: JobKind<Reminder> = {
  name: 'overdue reminder',
  retryAfterSeconds: [5, 60, 600, 3600],
  concurrency: 1,
  run: ({ writer }, { orgId, actionIds }) =>
    writer.transact(orgId, async (write) => {
      const today = dayIn((await readOrganisation(write.db, orgId)).timeZone, write.now);
      const actions = await findRecords(write.db, orgId, 'action', actionIds);
      await notify(
        write,
        actions
          .filter((action) => isOverdue(action, today))
          .map(({ id, incidentId, ownerUid, dueDate }) => ({
            recipientUid: ownerUid,
            kind: 'overdue',
            incidentId,
            actionId: id,
            cause: `${id} ${dueDate}`,
          })),
      );
    }),
};
