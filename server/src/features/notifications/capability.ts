import type { Capability } from '../../foundation/capability';
import { notificationMailJob } from './mail';
import { remindOwners, tellMembers } from './news';
import { reminderJob } from './notify';
import { pruneAlerts, withdrawAlerts } from './upkeep';

export const notifications: Capability = {
  subscribers: [tellMembers, remindOwners, withdrawAlerts],
  jobs: [reminderJob, notificationMailJob],
  periodic: [pruneAlerts],
};
