import type { Capability } from '../../foundation/capability';
import { notificationMailJob, urgentMailJob } from './mail';
import { reminderJob, repeatJob } from './notify';
import { freeAlertRowsJob, pruneAlerts } from './prune';
import { awaitAnswers, remindOwners, tellMembers } from './subscribers';
import { withdrawAlerts } from './upkeep';

export const notifications: Capability = {
  subscribers: [tellMembers, awaitAnswers, remindOwners, withdrawAlerts],
  jobs: [reminderJob, repeatJob, notificationMailJob, urgentMailJob, freeAlertRowsJob],
  periodic: [pruneAlerts],
};
