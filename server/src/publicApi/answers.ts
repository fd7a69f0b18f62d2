import { countingAnswers } from '@incident/core/forms/answers';
import { CaseSheet } from '@incident/core/forms/caseSheet';
import { FormLibrary } from '@incident/core/forms/library';
import type { Incident } from '@incident/core/records/incident';
import type { Entity, RecordOf } from '@incident/core/records/kinds';
import { dayIn } from '@incident/core/time/calendar';
import { chunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { listRecords, readOrganisation } from '../records/read';
import type { Services } from '../services';

const hasAnswers = ({ standardFields, industryFields }: Incident) =>
  Object.keys(standardFields).length + Object.keys(industryFields).length > 0;

/** What the form's conditions look at, for many incidents in a few queries. */
async function readChildren(db: Db, orgId: string, incidents: Incident[]) {
  const found = new Map<string, unknown[]>();
  for (const ids of chunks(incidents.map(({ id }) => id))) {
    const rows = await db
      .selectFrom('records')
      .select(['org_id', 'parent_id', 'entity', 'data'])
      .where('parent_id', 'in', ids)
      .execute();
    for (const { org_id, parent_id, entity, data } of rows) {
      const key = `${parent_id} ${entity}`;
      if (data && org_id === orgId) found.set(key, [...(found.get(key) ?? []), JSON.parse(data)]);
    }
  }
  return <E extends Entity>(entity: E, id: string) => (found.get(`${id} ${entity}`) ?? []) as RecordOf[E][];
}

/** Drops the answers to questions that are hidden now, and those that tell of someone's injury. */
export async function withPublicAnswers(
  { db, now }: Services,
  orgId: string,
  incidents: Incident[],
): Promise<Incident[]> {
  const answered = incidents.filter(hasAnswers);
  if (answered.length === 0) return incidents;
  const organisation = await readOrganisation(db, orgId);
  const library = new FormLibrary(organisation, await listRecords(db, orgId, 'form'));
  const sites = new Map((await listRecords(db, orgId, 'site')).map((site) => [site.id, site]));
  const children = await readChildren(db, orgId, answered);
  const today = dayIn(organisation.timeZone, now());
  return incidents.map((incident) => {
    if (!hasAnswers(incident)) return incident;
    const { id, siteId = '' } = incident;
    const file = {
      incident,
      injuries: children('injury', id),
      actions: children('action', id),
      notices: children('notice', id),
      site: sites.get(siteId),
    };
    return { ...incident, ...countingAnswers(new CaseSheet(library, file, today)) };
  });
}
