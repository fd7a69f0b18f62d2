import type { SessionFinder } from './auth/sessions';
import type { Context } from './context';
import type { LostFiles } from './files/lostFiles';
import type { HeavyWork } from './heavyWork';
import type { JobRunner } from './jobs/runner';
import type { CommitWatcher } from './records/commitWatcher';
import type { Writer } from './records/writer';

/** What every route, job and command works with. */
export interface Services extends Context {
  writer: Writer;
  jobs: JobRunner<Services>;
  commits: CommitWatcher;
  sessions: SessionFinder;
  lostFiles: LostFiles;
  heavyWork: HeavyWork;
  close(): Promise<void>;
}
