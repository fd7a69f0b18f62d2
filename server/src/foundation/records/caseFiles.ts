import type { CaseFile } from '@incident/core/forms/caseFile';
import { FormLibrary } from '@incident/core/forms/library';
import type { Analysis } from '@incident/core/records/analysis';
import type { Incident } from '@incident/core/records/incident';
import type { Entity } from '@incident/core/records/entities';
import type { Site } from '@incident/core/records/site';
import { chunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { recordIn } from './checksum';
import { listRecords, readOrganisation } from './read';

export type FullCaseFile = CaseFile & { analyses: readonly Analysis[] };

const lists = { action: 'actions', analysis: 'analyses', injury: 'injuries', notice: 'notices' } as const;
/** The kinds of record, beside the incident, that a case file holds. */
export const caseFileParts = Object.keys(lists) as (keyof typeof lists)[];

export async function readFormLibrary(db: Db, orgId: string): Promise<FormLibrary> {
  return new FormLibrary(await readOrganisation(db, orgId), await listRecords(db, orgId, 'form'));
}

/** Many incidents with the records that their forms look at, in a few queries. No access policy is applied. */
export async function readCaseFiles(
  db: Db,
  orgId: string,
  incidents: readonly Incident[],
  sites: readonly Site[],
): Promise<FullCaseFile[]> {
  const sitesById = new Map<string | undefined, Site>(sites.map((site) => [site.id, site]));
  const files = new Map(
    incidents.map((incident) => [
      incident.id,
      {
        incident,
        site: sitesById.get(incident.siteId),
        actions: [],
        analyses: [],
        injuries: [],
        notices: [],
      },
    ]),
  );
  const listOf: Partial<Record<Entity, (typeof lists)[keyof typeof lists]>> = lists;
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
      if (record) files.get(row.parent_id)?.[list].push(record as never);
    }
  }
  return [...files.values()];
}
