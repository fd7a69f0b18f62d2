import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { Context } from '../context';
import { giveWay } from '../giveWay';
import { describeFile, examineFile, fingerprintOf, type Examined } from './storedFile';
import type { MediaRow } from './tables';

/** Every file's row, a page at a time. */
export async function* allMedia(db: Db): AsyncGenerator<MediaRow> {
  for (let after = { id: '', org_id: '' }; ;) {
    const rows = await db
      .selectFrom('media')
      .selectAll()
      .where(sql<boolean>`(id, org_id) > (${after.id}, ${after.org_id})`)
      .orderBy('id')
      .orderBy('org_id')
      .limit(1000)
      .execute();
    if (rows.length === 0) return;
    yield* rows;
    after = rows.at(-1)!;
    await giveWay();
  }
}

/** Brings a row in line with what was found, unless its file was stored anew meanwhile. Gives whether it changed. */
export async function noteFinding(db: Db, row: MediaRow, { bytes }: Examined, now: number): Promise<boolean> {
  const isLost = row.lost_at !== null;
  if (bytes ? !isLost && row.stored_sha256 : isLost) return false;
  const { numUpdatedRows } = await db
    .updateTable('media')
    .set(bytes ? { lost_at: null, ...fingerprintOf(bytes) } : { lost_at: now })
    .where('id', '=', row.id)
    .where('org_id', '=', row.org_id)
    .where('stored_sha256', row.stored_sha256 ? '=' : 'is', row.stored_sha256)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** The files that were stored once, and are now missing or damaged. */
export class LostFiles {
  private marks = new Map<string, string>();
  /** Set when a file turned out lost, since one seldom goes alone. */
  needsSurvey = false;

  constructor(private readonly context: Context) {}

  /** For a pull: present while the organisation has lost files, and different when they change. */
  markOf(orgId: string): string | undefined {
    return this.marks.get(orgId);
  }

  get any(): boolean {
    return this.marks.size > 0;
  }

  /** Also takes in what other processes have found. */
  async refresh() {
    const rows = await this.context.db
      .selectFrom('media')
      .select(({ fn }) => ['org_id', fn.countAll().as('count'), fn.max('lost_at').as('latest')])
      .where('lost_at', 'is not', null)
      .groupBy('org_id')
      .execute();
    this.marks = new Map(rows.map(({ org_id, count, latest }) => [org_id, `${count}-${latest}`]));
  }

  /** The file's bytes, if they are sound. If not, devices are asked for it from now on. */
  async read(row: MediaRow): Promise<Buffer | undefined> {
    const { bytes, isNews } = await this.examine(row);
    if (isNews && !bytes) this.needsSurvey = true;
    if (isNews && (!bytes || row.lost_at !== null)) await this.refresh();
    return bytes;
  }

  /** Compares the list of stored files with the rows, and reads only the files that give cause. */
  async survey(signal?: AbortSignal) {
    this.needsSurvey = false;
    const sizes = await this.context.files.sizes();
    for await (const row of allMedia(this.context.db)) {
      if (signal?.aborted) return;
      const size = sizes.get(row.file_key);
      const isAsNoted = row.lost_at === null ? size === (row.stored_bytes ?? row.bytes) : size === undefined;
      if (!isAsNoted) await this.examine(row);
    }
    await this.refresh();
  }

  private async examine(row: MediaRow) {
    const { db, files, log, now } = this.context;
    const found = await examineFile(files, row);
    const isNews = await noteFinding(db, row, found, now());
    if (isNews && found.fault) {
      log.error({ damage: describeFile(row, found.fault) }, 'a file is lost: devices are asked for it');
    }
    return { bytes: found.bytes, isNews };
  }
}
