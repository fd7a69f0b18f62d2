import { setImmediate } from 'node:timers/promises';
import { listed } from '@incident/core/imports/cells';
import type { ImportReply } from '@incident/core/imports/protocol';
import type { RowRecords } from '@incident/core/imports/rows';
import type { NewSite } from '@incident/core/imports/sites';
import { problem } from '@incident/core/problems';
import type { Actor } from '@incident/core/rules/permissions';
import { fold } from '@incident/core/text/fold';
import { v7 } from 'uuid';
import type { OrgWrite, Submission } from '../../foundation/records/orgWrite';
import type { Services } from '../../foundation/services';
import { duplicateTest, type DuplicateTest } from './duplicates';
import { unpack } from './packing';
import type { Plan, PlannedRow } from './plan.worker';
import { inTurn } from './runs';
import type { ImportedRow } from './tables';

/** Also notes the new rows that look like a rewritten old one. */
async function countDuplicates({ batches, reading }: Plan, { isDuplicate, looksFamiliar }: DuplicateTest) {
  let count = 0;
  const rewritten: number[] = [];
  for (const { rows } of batches) {
    for (const row of unpack<PlannedRow>(rows)) {
      if (isDuplicate(row)) count++;
      else if (looksFamiliar(row)) rewritten.push(row.row);
    }
    await setImmediate();
  }
  if (rewritten.length > 0) {
    const rows = listed(rewritten.sort((a, b) => a - b).map(String));
    reading.notes.push(problem('import_rewritten_rows', { params: { rows } }));
  }
  return count;
}

function replyOf({ reading }: Plan, duplicates: number): ImportReply {
  const skipped = duplicates + reading.failed;
  return { created: reading.rows - skipped, skipped, duplicates, ...reading };
}

export async function previewImport({ db }: Services, { orgId }: Actor, plan: Plan): Promise<ImportReply> {
  if (plan.batches.length === 0) return replyOf(plan, 0);
  return replyOf(plan, await countDuplicates(plan, await duplicateTest(db, orgId, plan.fileHash)));
}

/** Stores the rows of one import, a commit at a time. */
class RowWriter {
  private readonly sitesToAdd: Map<string, NewSite>;
  /** By the id that the plan gave it. */
  private readonly siteIds = new Map<string, string>();
  private readonly addedSites: string[] = [];

  constructor(
    private readonly actor: Actor,
    private readonly importId: string,
    private readonly plan: Plan,
  ) {
    this.sitesToAdd = new Map(plan.newSites.map((site) => [site.id, site]));
  }

  /** A site is added with the first incident that needs it, unless someone has added it since the plan was made. */
  private async addSite(write: OrgWrite, { id, name }: NewSite) {
    this.sitesToAdd.delete(id);
    const existing = await write.read((records) =>
      records.list('site').find((site) => fold(site.name) === fold(name)),
    );
    if (existing) return void this.siteIds.set(id, existing.id);
    await write.save(this.actor, { entity: 'site', recordId: id, fields: { name } });
    this.addedSites.push(id);
    await write.db
      .updateTable('imports')
      .set({ site_ids: JSON.stringify(this.addedSites) })
      .where('id', '=', this.importId)
      .execute();
  }

  /** Gives the number of incidents added. */
  async store(write: OrgWrite, rows: (PlannedRow & RowRecords)[]): Promise<number> {
    const { actor, importId, plan } = this;
    const incidents: Submission[] = [];
    for (const { incident } of rows) {
      const newSite = this.sitesToAdd.get(incident.siteId ?? '');
      if (newSite) await this.addSite(write, newSite);
      const siteId = this.siteIds.get(incident.siteId ?? '') ?? incident.siteId;
      // Ids that rise with time go at the end of the index, so a commit costs the same in a store of any size.
      incidents.push({ entity: 'incident', recordId: v7(), fields: { ...incident, siteId, importId } });
    }
    const results = await write.apply(actor, incidents);

    const injuries: Submission[] = [];
    const stored: Omit<ImportedRow, 'version'>[] = [];
    rows.forEach(({ row, fingerprint, people }, index) => {
      const [incidentId = '', error] = [incidents[index]?.recordId, results[index]?.error];
      if (error) {
        plan.reading.failed++;
        plan.reading.problemCount++;
        plan.reading.problems.push({
          row,
          code: error.code,
          params: error.params,
          message: error.message,
          skipped: true,
        });
        return;
      }
      stored.push({ import_id: importId, incident_id: incidentId, row_number: row, fingerprint });
      for (const person of people)
        injuries.push({ entity: 'injury', recordId: v7(), fields: { ...person, incidentId } });
    });
    const refused = (await write.apply(actor, injuries)).find(({ error }) => error);
    if (refused)
      throw new Error(`An injured person passed the plan but not the write path: ${refused.error?.code}`);

    const { version } = write.watermark;
    if (stored.length > 0) {
      await write.db
        .insertInto('imported_rows')
        .values(stored.map((row) => ({ ...row, version })))
        .execute();
    }
    return stored.length;
  }
}

export async function storeImport(
  services: Services,
  actor: Actor,
  plan: Plan,
  fileName: string,
  signal: AbortSignal,
): Promise<ImportReply> {
  const { db, now } = services;
  const { orgId, uid } = actor;
  const id = v7();
  const run = { id, org_id: orgId, uid, file_name: fileName, file_hash: plan.fileHash, site_ids: '[]' };
  const begin = (transaction: typeof db) =>
    transaction
      .insertInto('imports')
      .values({ ...run, status: 'running', total: 0, created: 0, started_at: now(), alive_at: now() })
      .execute();

  let duplicates = 0;
  await inTurn(services, { id, orgId, begin, signal }, async (step) => {
    const known = await duplicateTest(db, orgId, plan.fileHash);
    duplicates = await countDuplicates(plan, known);
    const total = replyOf(plan, duplicates).created;
    await db.updateTable('imports').set({ total }).where('id', '=', id).execute();

    const writer = new RowWriter(actor, id, plan);
    for (const batch of total > 0 ? plan.batches : []) {
      const records = unpack<RowRecords>(batch.records);
      const rows = unpack<PlannedRow>(batch.rows).flatMap((row, index) =>
        known.isDuplicate(row) ? [] : { ...row, ...(records[index] as RowRecords) },
      );
      await (rows.length > 0 ? step((write) => writer.store(write, rows)) : setImmediate());
    }
    return 'finished';
  });

  const reply = replyOf(plan, duplicates);
  if (reply.created > 0) return { id, ...reply };
  await db.deleteFrom('imports').where('id', '=', id).execute();
  return reply;
}
