import { fileParts, formParts, wholeFileOf, type WholeFile } from '@incident/core/forms/caseFile';
import { FormLibrary } from '@incident/core/forms/library';
import type { Incident } from '@incident/core/records/incident';
import type { Entity } from '@incident/core/records/entities';
import type { Site } from '@incident/core/records/site';
import { chunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { recordIn } from './checksum';
import { listRecords, readOrganisation } from './read';

/** The kinds of record, beside the incident, that its form looks at. */
export const caseFileParts = Object.keys(formParts) as Entity[];

export async function readFormLibrary(db: Db, orgId: string): Promise<FormLibrary> {
  return new FormLibrary(await readOrganisation(db, orgId), await listRecords(db, orgId, 'form'));
}

/** Many incidents with the records that belong to them, in a few queries. No access policy is applied. */
export async function readCaseFiles(
  db: Db,
  orgId: string,
  incidents: readonly Incident[],
  sites: readonly Site[],
): Promise<WholeFile[]> {
  const sitesById = new Map<string | undefined, Site>(sites.map((site) => [site.id, site]));
  const files = new Map(
    incidents.map((incident) => [
      incident.id,
      {
        ...wholeFileOf({ get: () => undefined, children: () => [] }, incident),
        site: sitesById.get(incident.siteId),
      },
    ]),
  );
  const listOf: Partial<Record<Entity, (typeof fileParts)[keyof typeof fileParts]>> = fileParts;
  for (const ids of chunks([...files.keys()])) {
    // By parent alone, so that no planner prefers an index of the whole organisation.
    const rows = await db
      .selectFrom('records')
      .select(['org_id', 'entity', 'parent_id', 'data', 'checksum'])
      .where('parent_id', 'in', ids)
      .orderBy('created_seq')
      .execute();
    for (const row of rows) {
      const list = listOf[row.entity];
      if (row.org_id !== orgId || !list || !row.parent_id) continue;
      const record = recordIn<object>(row);
      if (record) (files.get(row.parent_id)?.[list] as object[] | undefined)?.push(record);
    }
  }
  return [...files.values()];
}
