import type { Capability } from '../../foundation/capability';
import { deadlineJob, watchDeadlines } from './deadlines';
import { notificationMailJob, urgentMailJob } from './mail';
import { reminderJob, repeatJob } from './notify';
import { freeAlertRowsJob, pruneAlerts } from './prune';
import { awaitAnswers, remindOwners, tellMembers } from './subscribers';
import { withdrawAlerts } from './upkeep';

export const notifications: Capability = {
  subscribers: [tellMembers, awaitAnswers, remindOwners, watchDeadlines, withdrawAlerts],
  jobs: [reminderJob, deadlineJob, repeatJob, notificationMailJob, urgentMailJob, freeAlertRowsJob],
  periodic: [pruneAlerts],
};
