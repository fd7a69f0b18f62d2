import type { Entity, RecordOf, Records } from '../records/entities';
import type { Incident } from '../records/incident';
import type { Site } from '../records/site';

/** By kind, the list that holds it: those that the form looks at. */
export const formParts = {
  injury: 'injuries',
  action: 'actions',
  notice: 'notices',
  analysis: 'analyses',
  cause: 'causes',
  signoff: 'signoffs',
} as const;

/** Likewise, with the rest of the investigation file. */
export const fileParts = {
  ...formParts,
  moment: 'moments',
  statement: 'statements',
  document: 'documents',
  inquiry: 'inquiries',
} as const;

type Lists = { [E in keyof typeof fileParts as (typeof fileParts)[E]]: readonly RecordOf[E][] };

/** An incident with the records that belong to it. */
export type CaseFile = { incident: Incident; site?: Site } & Partial<Lists>;
export type WholeFile = CaseFile & Lists;

type Source = Pick<Records, 'get' | 'children'>;

function gather(records: Source, incident: Incident, parts: Partial<Record<Entity, string>>): CaseFile {
  const file: CaseFile & Record<string, unknown> = {
    incident,
    site: incident.siteId ? records.get('site', incident.siteId) : undefined,
  };
  for (const [entity, list] of Object.entries(parts))
    file[list] = records.children(entity as Entity, incident.id);
  return file;
}

/** With the records that its form looks at. */
export const caseFileOf = (records: Source, incident: Incident) => gather(records, incident, formParts);

/** Whether both hold the very same records. */
export function isSameFile(a: CaseFile, b: CaseFile): boolean {
  const isSame = (one: readonly object[] = [], other: readonly object[] = []) =>
    one === other || (one.length === other.length && one.every((record, index) => record === other[index]));
  return (
    a.incident === b.incident &&
    a.site === b.site &&
    Object.values(fileParts).every((list) => isSame(a[list], b[list]))
  );
}

export const wholeFileOf = (records: Source, incident: Incident) =>
  gather(records, incident, fileParts) as WholeFile;
