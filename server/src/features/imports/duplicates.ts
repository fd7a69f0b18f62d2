import { likenessOf } from '@incident/core/imports/identity';
import type { Db } from '../../foundation/db/tables';
import { listRecords, readOrganisation, scanRecords } from '../../foundation/records/read';
import { fingerprint } from './fingerprint';
import type { PlannedRow } from './plan.worker';
import { importedRows, runsOf } from './runs';

const SLICE = 2000;

const countUp = (counts: Map<string, number>, key: string) => counts.set(key, (counts.get(key) ?? 0) + 1);

export interface DuplicateTest {
  /**
   * The row is in already: imported earlier, whatever has become of it since, or the same as an
   * incident as it stands now. Three identical rows against two such incidents add one.
   */
  isDuplicate(row: PlannedRow): boolean;
  /** An incident has the row's reference and time. */
  looksFamiliar(row: PlannedRow): boolean;
}

export async function duplicateTest(db: Db, orgId: string, fileHash: string): Promise<DuplicateTest> {
  const imported = new Map<string, number>();
  // The very same file is known by its row numbers, also under another mapping.
  const sameFile = new Set<number>();
  for (const run of await runsOf(db, orgId).where('created', '>', 0).execute()) {
    for await (const rows of importedRows(db, run.id, SLICE)) {
      for (const row of rows) {
        countUp(imported, row.fingerprint);
        if (run.file_hash === fileHash) sameFile.add(row.row_number);
      }
    }
  }

  const { timeZone } = await readOrganisation(db, orgId);
  const siteNames = new Map((await listRecords(db, orgId, 'site')).map(({ id, name }) => [id, name]));
  const present = new Map<string, number>();
  const likenesses = new Set<string | undefined>();
  const counted = new Set<number | undefined>();
  for await (const { records } of scanRecords(db, orgId, 'incident')) {
    for (const incident of records) {
      if (counted.has(incident.number)) continue;
      counted.add(incident.number);
      likenesses.add(likenessOf(incident, timeZone));
      countUp(present, fingerprint(incident, siteNames.get(incident.siteId ?? ''), timeZone));
    }
  }
  return {
    isDuplicate: ({ row, fingerprint: key, occurrence }) =>
      sameFile.has(row) || occurrence <= Math.max(imported.get(key) ?? 0, present.get(key) ?? 0),
    looksFamiliar: ({ likeness }) => likeness !== undefined && likenesses.has(likeness),
  };
}
