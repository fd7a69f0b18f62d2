import type { ImportReply } from '@incident/core/imports/protocol';
import type { NewSite } from '@incident/core/imports/sites';
import type { Problem } from '@incident/core/problems';
import type { Actor } from '@incident/core/rules/permissions';
import { fold } from '@incident/core/text/fold';
import { v7 } from 'uuid';
import type { OrgWrite, Submission } from '../../foundation/records/orgWrite';
import type { Services } from '../../foundation/services';
import { giveWay } from '../../foundation/giveWay';
import { assess, sortRows, withTotals, type Row } from './assess';
import { correctionsFor } from './corrections';
import type { Plan } from './plan.worker';
import { inTurn } from './runs';
import type { ImportedRow, UpdatedRow } from './tables';
import { withoutTexts } from './undoUpdates';

/** Stores the rows of one import, a commit at a time. */
class RowWriter {
  private readonly sitesToAdd: Map<string, NewSite>;
  /** By the id that the plan gave it. */
  private readonly siteIds = new Map<string, string>();
  private readonly addedSites: string[] = [];

  constructor(
    private readonly actor: Actor,
    private readonly importId: string,
    plan: Plan,
    /** Its counts follow what is stored. */
    private readonly reply: ImportReply,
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

  private async siteIdFor(write: OrgWrite, planned: string | undefined) {
    const newSite = this.sitesToAdd.get(planned ?? '');
    if (newSite) await this.addSite(write, newSite);
    return this.siteIds.get(planned ?? '') ?? planned;
  }

  private refuse({ row, sheet }: Row, { code, params, message }: Problem) {
    this.reply.failed++;
    this.reply.problemCount++;
    this.reply.problems.push({ row, sheet, code, params, message, skipped: true });
  }

  private async storePeople(write: OrgWrite, people: Submission[]) {
    const refused = (await write.apply(this.actor, people)).find(({ error }) => error);
    if (refused)
      throw new Error(`An injured person passed the plan but not the write path: ${refused.error?.code}`);
  }

  /** Gives the number of incidents added. */
  async add(write: OrgWrite, rows: Row[]): Promise<number> {
    const { actor, importId } = this;
    const incidents: Submission[] = [];
    for (const { incident } of rows) {
      const siteId = await this.siteIdFor(write, incident.siteId);
      // Ids that rise with time go at the end of the index, so a commit costs the same in a store of any size.
      incidents.push({ entity: 'incident', recordId: v7(), fields: { ...incident, siteId, importId } });
    }
    const results = await write.apply(actor, incidents);

    const injuries: Submission[] = [];
    const stored: Omit<ImportedRow, 'version'>[] = [];
    rows.forEach((row, index) => {
      const [incidentId = '', error] = [incidents[index]?.recordId, results[index]?.error];
      if (error) return this.refuse(row, error);
      const { line, fingerprint, people } = row;
      stored.push({ import_id: importId, incident_id: incidentId, row_number: line, fingerprint });
      for (const person of people)
        injuries.push({ entity: 'injury', recordId: v7(), fields: { ...person, incidentId } });
    });
    await this.storePeople(write, injuries);

    const { version } = write.watermark;
    if (stored.length > 0) {
      await write.db
        .insertInto('imported_rows')
        .values(stored.map((row) => ({ ...row, version })))
        .execute();
    }
    this.reply.created += stored.length;
    return stored.length;
  }

  /** Compares again under the lock, so that an edit made since the preview is safe too. */
  async update(write: OrgWrite, rows: (Row & { incidentId: string })[]) {
    const corrections = await correctionsFor(write.db, write.orgId, rows);
    if (corrections.length === 0) return;
    const before = write.watermark.version;
    const incidents: Submission[] = [];
    for (const { row, fields } of corrections) {
      const siteId = fields.siteId && (await this.siteIdFor(write, row.incident.siteId));
      incidents.push({ entity: 'incident', recordId: row.incidentId, fields: { ...fields, siteId } });
    }
    const results = await write.apply(this.actor, incidents);

    const injuries: Submission[] = [];
    const stored: Pick<UpdatedRow, 'incident_id' | 'removed_people'>[] = [];
    corrections.forEach(({ row, people, removedPeople }, index) => {
      const [{ incidentId }, error] = [row, results[index]?.error];
      if (error) return this.refuse(row, error);
      this.reply.updated++;
      stored.push({
        incident_id: incidentId,
        removed_people: JSON.stringify(removedPeople.map(withoutTexts)),
      });
      for (const { id = v7(), fields } of people)
        injuries.push({ entity: 'injury', recordId: id, fields: { ...fields, incidentId } });
      for (const { id: recordId } of removedPeople)
        injuries.push({ entity: 'injury', recordId, op: 'delete' });
    });
    await this.storePeople(write, injuries);
    const written = {
      import_id: this.importId,
      org_id: write.orgId,
      after_version: before,
      version: write.watermark.version,
    };
    if (stored.length > 0)
      await write.db
        .insertInto('updated_rows')
        .values(stored.map((row) => ({ ...row, ...written })))
        .execute();
    const { updated } = this.reply;
    await write.db.updateTable('imports').set({ updated }).where('id', '=', this.importId).execute();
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
  const { options, reading } = plan;
  const id = v7();
  const choices = JSON.stringify({ headings: reading.columns.map(({ heading }) => heading), options });
  const run = { id, org_id: orgId, uid, file_name: fileName, file_hash: plan.fileHash, choices };
  const nothingYet = { total: 0, created: 0, updated: 0, site_ids: '[]', relies_on: '[]' };
  const begin = (transaction: typeof db) =>
    transaction
      .insertInto('imports')
      .values({ ...run, ...nothingYet, status: 'running', started_at: now(), alive_at: now() })
      .execute();

  const reply = await inTurn(services, { id, orgId, begin, signal, endsAs: 'finished' }, async (step) => {
    const { reply: expected, matches } = await assess(db, orgId, plan);
    const reliesOn = new Set([...matches.byLine.values()].flatMap(({ importId }) => importId ?? []));
    await db
      .updateTable('imports')
      .set({ total: expected.created, relies_on: JSON.stringify([...reliesOn]) })
      .where('id', '=', id)
      .execute();

    const done = { ...expected, created: 0, updated: 0 };
    const writer = new RowWriter(actor, id, plan, done);
    for (const batch of expected.created + expected.updated > 0 ? plan.batches : []) {
      const { fresh, imported } = sortRows(batch, matches);
      const toUpdate = expected.updated > 0 ? imported : [];
      if (fresh.length + toUpdate.length === 0) await giveWay();
      else
        await step(async (write) => {
          await writer.update(write, toUpdate);
          return writer.add(write, fresh);
        });
    }
    return withTotals(done);
  });

  if (reply.created + reply.updated > 0) return { id, ...reply };
  await db.deleteFrom('imports').where('id', '=', id).execute();
  return reply;
}
