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

type Parts = readonly (readonly [Entity, keyof Lists])[];

const partsOfForm = Object.entries(formParts) as unknown as Parts;
const partsOfFile = Object.entries(fileParts) as unknown as Parts;

const siteOf = (records: Source, { siteId }: Incident) => (siteId ? records.get('site', siteId) : undefined);

function gather(records: Source, incident: Incident, parts: Parts): CaseFile {
  const file: Record<string, unknown> = { incident, site: siteOf(records, incident) };
  for (const [entity, list] of parts) file[list] = records.children(entity, incident.id);
  return file as CaseFile;
}

/** With the records that its form looks at. */
export const caseFileOf = (records: Source, incident: Incident) => gather(records, incident, partsOfForm);

const isSameList = (one: readonly object[], other: readonly object[]) =>
  one === other || (one.length === other.length && one.every((record, index) => record === other[index]));

/** Whether its incident still has the very same site and records. It makes nothing, so a whole register can be asked. */
export function isUpToDate(file: CaseFile, records: Source): boolean {
  for (const [entity, list] of partsOfFile) {
    const held = file[list];
    if (held && !isSameList(held, records.children(entity, file.incident.id))) return false;
  }
  return file.site === siteOf(records, file.incident);
}

export const wholeFileOf = (records: Source, incident: Incident) =>
  gather(records, incident, partsOfFile) as WholeFile;
