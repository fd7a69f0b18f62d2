import { accounts } from './accounts/capability';
import type { Capability } from './capability';
import { geo } from './geo/capability';
import { jobMigrations } from './jobs/tables';
import { mailJob } from './mail/mail';
import { media } from './media/capability';
import { recordMigrations } from './records/tables';
import { sites } from './sites/capability';
import { sync } from './sync/capability';

export const capabilities: readonly Capability[] = [
  { migrations: { ...recordMigrations, ...jobMigrations }, jobs: [mailJob] },
  accounts,
  sites,
  sync,
  media,
  geo,
];
