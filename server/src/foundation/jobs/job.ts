import type { Services } from '../services';
import type { JobType, Periodic } from './queue';

// A job is given all `Services`, and so lies above them. The queue and the runner are among them.

export type JobKind<Payload> = JobType<Payload, Services>;
export type PeriodicTask = Periodic<Services>;
