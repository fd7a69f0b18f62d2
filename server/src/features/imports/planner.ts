import type { ImportOptions } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import { can, type Actor } from '@incident/core/rules/permissions';
import type { Spool } from '../../foundation/files/spool';
import { readFormLibrary } from '../../foundation/records/caseFiles';
import { listRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { workerPool } from '../../foundation/workerPool';
import type planOrRefuse from './plan.worker';
import type { Plan, PlanTask } from './plan.worker';
import { earlierChoices } from './runs';

export interface ImportRequest {
  actor: Actor;
  /** Holds the file. */
  spool: Spool;
  options: ImportOptions;
}

export const LARGE_FILE_BYTES = 1024 * 1024;
/** Of 200 rows each. */
const MOST_SMALL_BATCHES = 50;

const pool = (maxMegabytes: number, idleMilliseconds: number) =>
  workerPool<PlanTask, Awaited<ReturnType<typeof planOrRefuse>>>('features/imports/plan.worker.ts', {
    maxMegabytes,
    idleMilliseconds,
  });

/** Reads files off the event loop. When a table outgrows its thread, the thread ends and not the server. */
export function createPlanner({ db, now }: Services) {
  // Previews follow each other quickly. The thread of a large file ends at once, to give its memory back.
  const [small, large] = [pool(64, 10_000), pool(208, 1)];

  async function planIn(threads: typeof small, { actor, spool, options }: ImportRequest) {
    const { settings, versions: forms } = await readFormLibrary(db, actor.orgId);
    const sites = await listRecords(db, actor.orgId, 'site');
    const members = (await listRecords(db, actor.orgId, 'member')).filter(({ name }) => name);
    const task = {
      bytes: await spool.read(),
      options,
      settings,
      forms,
      sites,
      members,
      earlier: options.dryRun ? await earlierChoices(db, actor.orgId) : [],
      now: now(),
      mayCreateSites: can(actor, 'administer'),
    };
    const outcome = await threads
      .run(task, { transferList: [task.bytes.buffer as ArrayBuffer] })
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      });
    if (outcome && 'refusal' in outcome) throw new Refusal(outcome.refusal);
    return outcome;
  }

  return {
    /** Gives nothing if the file proves to be a large one, as a few packed bytes can. */
    async planSmall(request: ImportRequest): Promise<Plan | undefined> {
      const plan = await planIn(small, request);
      return plan && plan.batches.length <= MOST_SMALL_BATCHES ? plan : undefined;
    },
    async planLarge(request: ImportRequest): Promise<Plan> {
      const plan = await planIn(large, request);
      if (!plan) throw new Refusal('import_too_many_cells', { field: 'file' });
      return plan;
    },
    close: () => Promise.all([small.close(), large.close()]),
  };
}
