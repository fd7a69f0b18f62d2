import { accounts } from './accounts/capability';
import { automation } from './automation/capability';
import type { Capability } from './capability';
import { incidentExport } from './exports/capability';
import { geo } from './geo/capability';
import { imports } from './imports/capability';
import { jobMigrations } from './jobs/tables';
import { kpis } from './kpis/capability';
import { mailJob } from './mail/mail';
import { media } from './media/capability';
import { notifications } from './notifications/capability';
import { overdue } from './overdue/capability';
import { publicApi } from './publicApi/capability';
import { recordMigrations } from './records/tables';
import { register } from './register/capability';
import { sharing } from './sharing/capability';
import { sites } from './sites/capability';
import { sync } from './sync/capability';
import { webhooks } from './webhooks/capability';

export const capabilities: readonly Capability[] = [
  { migrations: { ...recordMigrations, ...jobMigrations }, jobs: [mailJob] },
  accounts,
  sites,
  sync,
  media,
  geo,
  incidentExport,
  sharing,
  webhooks,
  overdue,
  automation,
  notifications,
  publicApi,
  kpis,
  register,
  imports,
];
