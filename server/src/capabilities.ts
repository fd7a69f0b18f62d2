import { accounts } from './features/accounts/capability';
import { automation } from './features/automation/capability';
import type { Capability } from './foundation/capability';
import { incidentExport } from './features/exports/capability';
import { geo } from './features/geo/capability';
import { imports } from './features/imports/capability';
import type { Migrations } from './foundation/db/open';
import { jobMigrations } from './foundation/jobs/tables';
import { kpis } from './features/kpis/capability';
import { mailJob } from './foundation/mail/mail';
import { media } from './features/media/capability';
import { notifications } from './features/notifications/capability';
import { overdue } from './features/overdue/capability';
import { posters } from './features/posters/capability';
import { privacy } from './features/privacy/capability';
import { publicApi } from './features/publicApi/capability';
import { recordMigrations } from './foundation/records/tables';
import { register } from './features/register/capability';
import { sharing } from './features/sharing/capability';
import { sites } from './features/sites/capability';
import { sync } from './features/sync/capability';
import { webhooks } from './features/webhooks/capability';

export const capabilities: readonly Capability[] = [
  { migrations: { ...recordMigrations, ...jobMigrations }, jobs: [mailJob] },
  accounts,
  sites,
  sync,
  media,
  posters,
  geo,
  incidentExport,
  sharing,
  // Before all that announce a closing, since a rule can undo it.
  automation,
  webhooks,
  overdue,
  notifications,
  publicApi,
  kpis,
  register,
  imports,
  privacy,
];

export const migrations: Migrations = Object.assign({}, ...capabilities.map((one) => one.migrations));
