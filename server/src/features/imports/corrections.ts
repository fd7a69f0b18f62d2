import { inOrderOfRecording } from '@incident/core/forms/people';
import {
  correctionOf,
  NO_LATER_WORK,
  type Correction,
  type Imported,
  type LaterWork,
} from '@incident/core/imports/differences';
import type { RowRecords } from '@incident/core/imports/rows';
import type { Incident } from '@incident/core/records/incident';
import type { Injury } from '@incident/core/records/injury';
import type { Stamps } from '@incident/core/records/stamps';
import type { Db } from '../../foundation/db/tables';
import { recordIn } from '../../foundation/records/checksum';
import type { StoredEntry } from '../../foundation/records/history';
import type { RecordRow } from '../../foundation/records/tables';

type Stored = Pick<RecordRow, 'id' | 'entity' | 'seq' | 'created_seq' | 'stamps' | 'data' | 'checksum'>;

/** An incident's row, and then those of all that belongs to it. */
export type Family = Stored[];

export async function familiesOf(db: Db, orgId: string, ids: readonly string[]) {
  const records = db
    .selectFrom('records')
    .select(['id', 'entity', 'parent_id', 'seq', 'created_seq', 'stamps', 'data', 'checksum'])
    .where('org_id', '=', orgId);
  const families = new Map<string | null, Family>();
  for (const own of await records.where('id', 'in', ids).execute()) families.set(own.id, [own]);
  for (const child of await records.where('parent_id', 'in', ids).execute())
    families.get(child.parent_id)?.push(child);
  return families;
}

/** Gives what imports wrote about one of these incidents, oldest first. */
export async function importedHistory(db: Db, orgId: string, families: readonly Family[]) {
  const entries = new Map<number | undefined, StoredEntry[]>(families.map(([own]) => [own?.created_seq, []]));
  const rows =
    families.length === 0
      ? []
      : await db
          .selectFrom('history')
          .select(['about_seq', 'entry'])
          .where('org_id', '=', orgId)
          .where('about_seq', 'in', [...entries.keys()] as number[])
          .execute();
  for (const row of rows) {
    const entry: StoredEntry = JSON.parse(row.entry);
    if (entry.via === 'import') entries.get(row.about_seq)?.push(entry);
  }
  return ([own]: Family) => (entries.get(own?.created_seq) ?? []).sort((a, b) => a.version - b.version);
}

/** Any version that no import wrote, also one whose history has been erased, is someone's work. */
export function laterWorkOn(family: Family, imported: readonly StoredEntry[]): LaterWork {
  const byImports = new Set(imported.map(({ version }) => version));
  const stamps = new Map(family.map((row) => [row.id, JSON.parse(row.stamps ?? '{}') as Stamps]));
  return {
    isEdited(recordId, field) {
      const stamp = stamps.get(recordId)?.[field];
      return stamp !== undefined && !byImports.has(stamp.version);
    },
    changedPeople: family.some(
      ({ entity, data, seq, created_seq }) => entity === 'injury' && !byImports.has(data ? created_seq : seq),
    ),
    hasActions: family.some(({ entity, data }) => entity === 'action' && data),
  };
}

export interface Corrected<Row> extends Correction {
  row: Row;
  incident: Incident;
}

/** Of these rows, those that would change their incident. Called in a transaction, no edit can come between. */
export async function correctionsFor<Row extends RowRecords & { incidentId: string }>(
  db: Db,
  orgId: string,
  rows: readonly Row[],
): Promise<Corrected<Row>[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ incidentId }) => incidentId);
  const families = await familiesOf(db, orgId, ids);

  const differing = rows.flatMap((row) => {
    const family = families.get(row.incidentId) ?? [];
    const [own] = family;
    const incident = own && recordIn<Incident>(own);
    if (!own || !incident) return [];
    const injuries = family.flatMap((one) => (one.entity === 'injury' && recordIn<Injury>(one)) || []);
    const imported: Imported = { incident, people: inOrderOfRecording(injuries) };
    return correctionOf(row, imported, NO_LATER_WORK).differences.length > 0 ? { row, family, imported } : [];
  });
  const historyOf = await importedHistory(
    db,
    orgId,
    differing.map(({ family }) => family),
  );
  return differing
    .map(({ row, family, imported }) => ({
      row,
      incident: imported.incident,
      ...correctionOf(row, imported, laterWorkOn(family, historyOf(family))),
    }))
    .filter(({ differences }) => differences.some(({ stays }) => !stays));
}
