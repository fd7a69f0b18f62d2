import { importLimits, importOptionsSchema, type ImportOptions } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import { id, parseOrRefuse, text } from '@incident/core/records/values';
import type { Actor } from '@incident/core/rules/permissions';
import { flagParam } from '@incident/core/search/params';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { fileTooLarge, takeUpload } from '../../foundation/http/readUpload';
import { whileAsked, type Weight } from '../../foundation/heavyWork';
import { assess } from './assess';
import type { Plan } from './plan.worker';
import { createPlanner, LARGE_FILE_BYTES } from './planner';
import { describeRun, requireRun, runsOf } from './runs';
import { openSpool } from '../../foundation/files/spool';
import { storeImport } from './store';
import { importMigrations } from './tables';
import { undoImport } from './undo';
import { forgetUpdatesOfDeleted } from './undoUpdates';

const tags = ['Import'];
const config = { access: 'import' } as const;
const params = z.object({ id });
const LISTED_RUNS = 200;
const LONGEST_NAME = 200;

function readOptions(given: unknown): ImportOptions {
  let options = given || {};
  try {
    if (typeof options === 'string') options = JSON.parse(options);
  } catch {
    throw new Refusal('malformed', { field: 'options' });
  }
  return parseOrRefuse(importOptionsSchema, options);
}

const importing = (actor: Actor): Actor => ({ ...actor, via: 'import' });

export const imports: Capability = {
  migrations: importMigrations,
  subscribers: [forgetUpdatesOfDeleted],

  routes(api, services) {
    const { db, now, heavyWork } = services;
    const planner = createPlanner(services);
    const stopping = new AbortController();
    api.addHook('preClose', async () => stopping.abort());
    api.addHook('onClose', () => planner.close());

    api.post(
      '/imports',
      {
        config,
        schema: {
          tags,
          summary: 'Import a register from a CSV or XLSX file',
          description:
            'Multipart, with `file` and optionally `options` as JSON: `{columns: {occurredAt: "Datum", ...}, ' +
            'leaveOut, words, defaults, dateOrder, dateOrders, decimalMark, encoding, sheet, changedRows, dryRun}`. ' +
            'Answers when it has finished, with `{id, created, updated, skipped, problems: [{row, column, message}], ...}`.',
          consumes: ['multipart/form-data'],
        },
      },
      async (request, reply) => {
        const actor = importing(request.actor);
        const length = Number(request.headers['content-length'] ?? Infinity);
        heavyWork.requireRoom(length > LARGE_FILE_BYTES ? 'large' : 'medium', actor.orgId);
        const spool = await openSpool();
        try {
          const { fields, file } = await takeUpload(request, importLimits.bytes, async (part) => {
            await spool.fill(part.file);
            return { name: part.filename ?? '', isCut: part.file.truncated };
          });
          if (file.isCut) throw fileTooLarge(importLimits.bytes);
          const options = readOptions(fields.options);
          const name = () => parseOrRefuse(text(LONGEST_NAME), file.name.slice(-LONGEST_NAME));
          const carryOut = async (plan: Plan) =>
            options.dryRun
              ? (await assess(db, actor.orgId, plan)).reply
              : storeImport(services, actor, plan, name(), stopping.signal);
          // The app drops a preview at each new choice. One that still waits gives up its place.
          const waiting = options.dryRun ? whileAsked(reply) : undefined;
          const inTurn = <Result>(weight: Weight, work: () => Promise<Result>) =>
            heavyWork.run(
              weight,
              actor.orgId,
              () => (stopping.signal.aborted ? Promise.reject(new Refusal('import_interrupted')) : work()),
              waiting,
            );

          const asked = { actor, spool, options };
          const small =
            spool.size() <= LARGE_FILE_BYTES && (await inTurn('medium', () => planner.planSmall(asked)));
          // A large plan is itself large, so its turn lasts until its last commit.
          return await (small
            ? carryOut(small)
            : inTurn('large', async () => carryOut(await planner.planLarge(asked))));
        } finally {
          await spool.close();
        }
      },
    );

    api.get(
      '/imports',
      { config, schema: { tags, summary: 'The latest imports, with the progress of a running one' } },
      async ({ actor }) => {
        const rows = await runsOf(db, actor.orgId).orderBy('started_at', 'desc').limit(LISTED_RUNS).execute();
        return { items: rows.map((row) => describeRun(row, now())) };
      },
    );

    api.get('/imports/:id', { config, schema: { tags, summary: 'One import', params } }, async (request) =>
      describeRun(await requireRun(db, request.actor.orgId, request.params.id), now()),
    );

    api.delete(
      '/imports/:id',
      {
        config,
        schema: {
          tags,
          summary: 'Undo an import',
          params,
          querystring: z.object({
            force: flagParam
              .optional()
              .describe('Go on although its incidents were edited since, or a later import relies on them'),
          }),
        },
      },
      async ({ actor, params: { id: importId }, query }) => {
        await undoImport(services, importing(actor), importId, query.force === 'true', stopping.signal);
        return describeRun(await requireRun(db, actor.orgId, importId), now());
      },
    );
  },
};
