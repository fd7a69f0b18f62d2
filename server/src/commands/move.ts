import { sql } from 'kysely';
import { lockFolder } from '../foundation/db/folderLock';
import type { Db, Tables } from '../foundation/db/tables';
import { diskStore } from '../foundation/files/diskStore';
import { openFiles } from '../foundation/files/openFiles';
import { explainAs, OperatorError } from '../foundation/operatorError';
import type { Settings } from '../foundation/settings';
import { copyFiles, requireEmbeddedStore, withDatabase, type Outcome } from './embedded';

const rowsPerStatement = 500;

async function copyTable(from: Db, to: Db, table: keyof Tables): Promise<number> {
  await to.deleteFrom(table).execute();
  let [copied, after] = [0, 0];
  for (;;) {
    const { rows } = await sql<{ row_position: number }>`
      select rowid as row_position, * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit ${rowsPerStatement}`.execute(from);
    const last = rows.at(-1);
    if (!last) return copied;
    await to
      .insertInto(table)
      .values(rows.map(({ row_position, ...row }) => row))
      .execute();
    copied += rows.length;
    after = last.row_position;
  }
}

async function requireEmpty(db: Db) {
  if (await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst()) {
    throw new OperatorError('The database at DATABASE_URL holds organisations already. Nothing was moved.');
  }
}

const copyMedia = async (db: Db, settings: Settings) =>
  copyFiles(db, diskStore(settings.DATA_DIR), await openFiles(settings));

/**
 * Copies every table in one transaction, and the media first if S3 is set. The store keeps its secret and its
 * epochs, so sign-ins and cursors stay valid. The embedded store stays behind, whole.
 */
export async function moveToPostgres(settings: Settings): Promise<{ rows: number; media?: Outcome }> {
  if (!settings.DATABASE_URL) throw new OperatorError('Set DATABASE_URL to the empty database to move to.');
  await requireEmbeddedStore(settings);

  async function move(from: Db, to: Db) {
    await requireEmpty(to);
    const media = settings.s3 && (await copyMedia(from, settings));
    const tables = await from.introspection.getTables();
    let rows = 0;
    await to.transaction().execute(async (transaction) => {
      await sql`lock table organisations`.execute(transaction);
      await requireEmpty(transaction);
      for (const { name } of tables) rows += await copyTable(from, transaction, name as keyof Tables);
    });
    await sql`analyze`.execute(to);
    return { rows, media };
  }

  const unlock = lockFolder(settings.DATA_DIR, 'alone');
  return withDatabase(
    { ...settings, DATABASE_URL: undefined },
    (from) => withDatabase(settings, (to) => move(from, to)),
    { holdsLock: true },
  )
    .catch(explainAs('The move did not finish, and the embedded store is as it was'))
    .finally(unlock);
}

/** Copies, and removes nothing, so it bears repeating and may run beside the server. */
export async function moveToS3(settings: Settings): Promise<Outcome> {
  if (!settings.s3)
    throw new OperatorError('Set S3_ENDPOINT, S3_BUCKET and the two keys to the bucket to move to.');
  return withDatabase(settings, (db) => copyMedia(db, settings)).catch(explainAs('The move did not finish'));
}
