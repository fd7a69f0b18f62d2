import type { Actor } from '@incident/core/rules/permissions';
import type { Migrations } from './db/open';
import type { Api } from './http/api';
import type { JobKind, PeriodicTask } from './jobs/job';
import type { Subscriber } from './records/orgWrite';
import type { Services } from './services';

/** All that one folder adds to the server. List it in `capabilities.ts`. */
export interface Capability {
  migrations?: Migrations;
  /** Each route states `config: { access }`. Use the `onClose` hook to release what the routes hold. */
  routes?(api: Api, services: Services): void | Promise<void>;
  subscribers?: readonly Subscriber[];
  jobs?: readonly JobKind<never>[];
  periodic?: readonly PeriodicTask[];
  /** Who an API key stands for, on routes whose access is `apiKey`. */
  actorForKey?(services: Services, key: string): Promise<Actor | undefined>;
}
