import { connect, refuseNewerStore } from '../foundation/db/open';
import { sqliteFile } from '../foundation/db/sqlite';
import type { Db } from '../foundation/db/tables';
import { openFiles } from '../foundation/files/openFiles';
import { isCorruption } from '../foundation/integrity/damage';
import { findDamagedRecords } from '../foundation/integrity/records';
import checkStructure from '../foundation/integrity/structure.worker';
import { createLog } from '../foundation/log';
import { allMedia, noteFinding } from '../foundation/files/lostFiles';
import { describeFile, examineFile } from '../foundation/files/storedFile';
import type { MediaRow } from '../foundation/files/tables';
import { explainAs, reasonOf } from '../foundation/operatorError';
import { migrations } from '../capabilities';
import type { Settings } from '../foundation/settings';
import { requireEmbeddedStore } from './embedded';

/** Opens the store as it is: an upgrade would rewrite what is to be judged, and close the way back. */
export async function withStoreAsItIs<Value>(settings: Settings, work: (db: Db) => Promise<Value>) {
  const db = await connect(settings, createLog(settings));
  return work(db).finally(() => db.destroy());
}

const asFinding = (error: unknown): string[] => {
  if (!isCorruption(error)) throw error;
  return [`The database is damaged: ${reasonOf(error)}`];
};

/** The damage in the database's structure and in its records, a line for each. */
export async function checkDatabase(settings: Settings): Promise<string[]> {
  const structure = settings.DATABASE_URL ? [] : checkStructure(sqliteFile(settings.DATA_DIR));
  const records = await withStoreAsItIs(settings, findDamagedRecords).catch(asFinding);
  return [...new Set([...structure, ...records])];
}

/** Whether the row is from a store that can note a loss, which 0.1.0's cannot. */
export const notesLosses = (row: MediaRow) => 'lost_at' in row;

export const isStillListed = async (db: Db, { id, org_id }: MediaRow) =>
  Boolean(
    await db
      .selectFrom('media')
      .select('id')
      .where('id', '=', id)
      .where('org_id', '=', org_id)
      .executeTakeFirst(),
  );

async function checkFiles(settings: Settings, db: Db): Promise<string[]> {
  await refuseNewerStore(db, migrations);
  const files = await openFiles(settings);
  const findings: string[] = [];
  for await (const row of allMedia(db)) {
    const found = await examineFile(files, row);
    if (found.fault && (await isStillListed(db, row))) findings.push(describeFile(row, found.fault));
    if (notesLosses(row)) await noteFinding(db, row, found, Date.now());
  }
  return findings;
}

/** Reads all of the store, and names what is damaged. Safe beside a running server, which then asks for lost files. */
export async function checkStore(settings: Settings): Promise<string[]> {
  if (!settings.DATABASE_URL) await requireEmbeddedStore(settings);
  try {
    const database = await checkDatabase(settings);
    const files = await withStoreAsItIs(settings, (db) => checkFiles(settings, db)).catch(asFinding);
    return [...new Set([...database, ...files])];
  } catch (error) {
    return explainAs('The check did not finish')(error);
  }
}
