import { importLimits, importOptionsSchema, type ImportOptions } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import { id, parseOrRefuse, text } from '@incident/core/records/values';
import type { Actor } from '@incident/core/rules/permissions';
import { flagParam } from '@incident/core/search/params';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { readUpload } from '../../foundation/http/readUpload';
import { createPlanner } from './planner';
import { describeRun, requireRun, runsOf } from './runs';
import { previewImport, storeImport } from './store';
import { importMigrations } from './tables';
import { undoImport } from './undo';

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

  routes(api, services) {
    const { db, now } = services;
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
            'words, defaults, dateOrder, dateOrders, decimalMark, encoding, sheet, cutLongText, dryRun}`. ' +
            'Answers when it has finished, with `{id, created, skipped, problems: [{row, column, message}], ...}`.',
          consumes: ['multipart/form-data'],
        },
      },
      async (request) => {
        const { fields, file } = await readUpload(request, importLimits.bytes);
        const options = readOptions(fields.options);
        const actor = importing(request.actor);
        const plan = await planner.plan(actor, file.bytes, options);
        if (options.dryRun) return previewImport(services, actor, plan);
        const name = parseOrRefuse(text(LONGEST_NAME), file.name.slice(-LONGEST_NAME));
        return storeImport(services, actor, plan, name, stopping.signal);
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
            force: flagParam.optional().describe('Go on although some of its incidents were edited since'),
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
