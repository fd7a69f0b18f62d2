import { listed } from '@incident/core/imports/cells';
import { problem, Refusal, type Problem } from '@incident/core/problems';
import type { Actor } from '@incident/core/rules/permissions';
import type { Db } from '../../foundation/db/tables';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { scanRecords } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import type { Services } from '../../foundation/services';
import { importedRows, inTurn, requireRun, runsOf } from './runs';
import type { ImportedRow } from './tables';
import { undoUpdates } from './undoUpdates';

const ROWS_PER_COMMIT = 200;

/** The incidents that were changed since they came in, or that got an action, a message or anything else. */
async function countEdited(db: Db, orgId: string, importId: string): Promise<number> {
  let count = 0;
  for await (const rows of importedRows(db, importId, ROWS_PER_COMMIT)) {
    const ids = rows.map(({ incident_id }) => incident_id);
    const records = db
      .selectFrom('records')
      .select(['id', 'parent_id', 'seq', 'size'])
      .where('org_id', '=', orgId);
    const latest = new Map<string, number>();
    for (const { id, seq, size } of await records.where('id', 'in', ids).execute())
      if (size > 0) latest.set(id, seq);
    const children = await records.where('parent_id', 'in', ids).where('entity', '!=', 'alert').execute();
    for (const { parent_id: parent, seq } of children) {
      if (parent && seq > (latest.get(parent) ?? Infinity)) latest.set(parent, seq);
    }
    count += rows.filter(({ incident_id, version }) => (latest.get(incident_id) ?? 0) > version).length;
  }
  return count;
}

/** What someone should know first. A later import did not add the rows that this one held, so they would be gone. */
async function warningsFor(db: Db, orgId: string, id: string): Promise<Problem[]> {
  const count = await countEdited(db, orgId, id);
  const runs = await runsOf(db, orgId).where('status', '!=', 'undone').orderBy('started_at').execute();
  const files = runs.filter((run) => JSON.parse(run.relies_on).includes(id)).map((run) => run.file_name);
  return [
    ...(files.length > 0 ? [problem('import_relied_on', { params: { files: listed(files) } })] : []),
    ...(count > 0 ? [problem('import_edited', { params: { count } })] : []),
  ];
}

async function removeRows(write: OrgWrite, actor: Actor, importId: string, rows: ImportedRow[]) {
  const ids = rows.map(({ incident_id }) => incident_id);
  const results = await write.apply(
    actor,
    ids.map((recordId) => ({ entity: 'incident', recordId, op: 'delete' })),
  );
  const refused = results.find(({ error }) => error)?.error;
  if (refused) throw new Refusal(refused);
  await write.db
    .deleteFrom('imported_rows')
    .where('import_id', '=', importId)
    .where('incident_id', 'in', ids)
    .execute();
  return -ids.length;
}

async function unusedSites(db: Db, orgId: string, siteIds: string[]): Promise<string[]> {
  const unused = new Set<string | undefined>(siteIds);
  for (const entity of unused.size > 0 ? (['hours', 'observation', 'incident'] as const) : []) {
    for await (const { records } of scanRecords(db, orgId, entity)) {
      for (const { siteId } of records) unused.delete(siteId);
    }
  }
  return siteIds.filter((id) => unused.has(id));
}

/** Removes an import's incidents, its updates, and the sites that it added and that nothing else has come to use. */
export async function undoImport(
  services: Services,
  actor: Actor,
  id: string,
  force: boolean,
  signal: AbortSignal,
) {
  const { db } = services;
  const { orgId } = actor;
  if ((await requireRun(db, orgId, id)).status === 'undone') return;
  const [warning, ...also] = force ? [] : await warningsFor(db, orgId, id);
  if (warning) throw new Refusal(also.length > 0 ? { ...warning, also } : warning);

  const begin = (transaction: Db) =>
    transaction
      .updateTable('imports')
      .set({ status: 'undoing', alive_at: services.now() })
      .where('id', '=', id)
      .execute();
  await inTurn(services, { id, orgId, begin, signal, endsAs: 'undone' }, async (step) => {
    for await (const rows of importedRows(db, id, ROWS_PER_COMMIT)) {
      await step((write) => removeRows(write, actor, id, rows));
    }
    for (let more = true; more;) {
      await step(async (write) => {
        more = await undoUpdates(write, actor, id, ROWS_PER_COMMIT);
        return 0;
      });
    }
    const sites = await unusedSites(db, orgId, JSON.parse((await requireRun(db, orgId, id)).site_ids));
    await step(async (write) => {
      await write.apply(
        systemActor(orgId, actor.uid),
        sites.map((recordId) => ({ entity: 'site', recordId, op: 'delete' })),
      );
      return 0;
    });
  });
}
