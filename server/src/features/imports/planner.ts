import type { ImportOptions } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import { can, type Actor } from '@incident/core/rules/permissions';
import { readFormLibrary } from '../../foundation/records/caseFiles';
import { listRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { workerPool } from '../../foundation/workerPool';
import type planOrRefuse from './plan.worker';
import type { Plan, PlanTask } from './plan.worker';
import { earlierChoices } from './runs';

export const LARGE_FILE_BYTES = 1024 * 1024;
/** A small workbook with one cell in a far corner is a vast table. The thread then ends, not the server. */
const HEAP_MEGABYTES = 448;

const pool = (idleMilliseconds?: number) =>
  workerPool<PlanTask, Awaited<ReturnType<typeof planOrRefuse>>>('features/imports/plan.worker.ts', {
    maxMegabytes: HEAP_MEGABYTES,
    idleMilliseconds,
  });

/** Reads files off the event loop, one at a time. */
export function createPlanner({ db, now }: Services) {
  // A small file waits for no large one. The thread of a large one ends at once, to give its memory back.
  const [small, large] = [pool(), pool(1)];
  return {
    async plan(actor: Actor, bytes: Buffer, options: ImportOptions): Promise<Plan> {
      const { settings, versions: forms } = await readFormLibrary(db, actor.orgId);
      const sites = await listRecords(db, actor.orgId, 'site');
      const members = (await listRecords(db, actor.orgId, 'member')).filter(({ name }) => name);
      const task = {
        bytes,
        options,
        settings,
        forms,
        sites,
        members,
        earlier: options.dryRun ? await earlierChoices(db, actor.orgId) : [],
        now: now(),
        mayCreateSites: can(actor, 'administer'),
      };
      // A large buffer has its memory to itself, so it can be handed over and need not be copied.
      const planning =
        bytes.length > LARGE_FILE_BYTES
          ? large.run(task, { transferList: [bytes.buffer as ArrayBuffer] })
          : small.run(task);
      const outcome = await planning.catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? new Refusal('import_too_many_cells', { field: 'file' })
          : error;
      });
      if ('refusal' in outcome) throw new Refusal(outcome.refusal);
      return outcome;
    },
    close: () => Promise.all([small.close(), large.close()]),
  };
}
