import { bulkInsert } from '../db/bulkInsert';
import { chunks } from '../db/chunks';
import { asText } from '../db/dialects';
import type { Db } from '../db/tables';
import { insertJobs } from '../jobs/queue';
import type { JobRow } from '../jobs/tables';
import { noteStaff } from './staff';
import type { GrantRow, HistoryRow, RecordRow, ResultRow } from './tables';

/** Encoded once, for its size, its checksum and the database. */
type EncodedRow = Omit<RecordRow, 'data'> & { data: Buffer | null };

const storeRecords = bulkInsert<EncodedRow>((db, rows) =>
  db
    .insertInto('records')
    .values(rows.map((row) => ({ ...row, data: asText(row.data) })))
    .onConflict((conflict) =>
      conflict.columns(['org_id', 'id', 'entity']).doUpdateSet(({ ref, fn }) => ({
        seq: ref('excluded.seq'),
        audience: ref('excluded.audience'),
        about_seq: fn.coalesce('records.about_seq', 'excluded.about_seq'),
        size: ref('excluded.size'),
        checksum: ref('excluded.checksum'),
        stamps: ref('excluded.stamps'),
        data: ref('excluded.data'),
      })),
    ),
);

const storeGrants = bulkInsert<GrantRow>((db, rows) =>
  db
    .insertInto('grants')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['org_id', 'about_seq', 'holder', 'record_seq'])
        .doUpdateSet(({ ref }) => ({ seq: ref('excluded.seq'), live: ref('excluded.live') })),
    ),
);

const storeHistory = bulkInsert<HistoryRow>((db, rows) => db.insertInto('history').values(rows));
const storeResults = bulkInsert<ResultRow>((db, rows) => db.insertInto('change_results').values(rows));

/** What a transaction has decided to store, gathered so that each table takes one statement per hundred rows or so. */
export class PendingRows {
  readonly records = new Map<number, EncodedRow>();
  readonly grants = new Map<string, GrantRow>();
  readonly history: HistoryRow[] = [];
  readonly results: ResultRow[] = [];
  readonly jobs: JobRow[] = [];
  /** Records whose earlier values must go from history, results and jobs. */
  readonly purges: { id: string; recordSeq: number; aboutSeq: number }[] = [];
  /** History that is written after the purges, and so outlives them. */
  readonly lastLines: HistoryRow[] = [];

  async store(db: Db, orgId: string) {
    const records = [...this.records.values()];
    await storeRecords(db, records);
    await noteStaff(db, records);
    await storeGrants(db, [...this.grants.values()]);
    await storeHistory(db, this.history);
    await storeResults(db, this.results);
    await insertJobs(db, this.jobs);
    await this.purge(db, orgId);
    await storeHistory(db, this.lastLines);
  }

  private async purge(db: Db, orgId: string) {
    for (const part of chunks(this.purges)) {
      const ids = part.map(({ id }) => id);
      const recordSeqs = part.map(({ recordSeq }) => recordSeq);
      const aboutSeqs = part.map(({ aboutSeq }) => aboutSeq);
      await db
        .deleteFrom('history')
        .where('org_id', '=', orgId)
        .where('about_seq', 'in', aboutSeqs)
        .where((eb) => eb.or([eb('about_seq', 'in', recordSeqs), eb('record_seq', 'in', recordSeqs)]))
        .execute();
      await db.deleteFrom('jobs').where('about_id', 'in', ids).where('org_id', '=', orgId).execute();
      await db
        .updateTable('change_results')
        .set({ overwritten: null, subject: null })
        .where(
          'subject',
          'in',
          ids.map((id) => resultSubject(orgId, id)),
        )
        .execute();
    }
  }
}

/** Devices make record ids, so two organisations can hold the same one. */
export const resultSubject = (orgId: string, recordId: string) => `${orgId}/${recordId}`;
