import type { Attached } from '@incident/core/records/attachments';
import type { BaseRecord } from '@incident/core/records/base';
import { filesOf, kindOf } from '@incident/core/kinds/kinds';
import { mediaPathOf } from '@incident/core/device/entry';
import { chunks } from '../../foundation/db/chunks';
import type { JobKind } from '../../foundation/jobs/job';
import type { OrgWrite, Subscriber } from '../../foundation/records/orgWrite';
import type { MediaRow } from '../../foundation/files/tables';

/** Removes a file unless a row claims it. A job, because a file store cannot roll back with a transaction. */
export const removeFileJob: JobKind<{ orgId: string; id: string; key: string }> = {
  name: 'remove file',
  retryAfterSeconds: [10, 60, 600, ...Array<number>(30).fill(6 * 3600)],
  async run({ db, files }, { orgId, id, key }) {
    const claim = await db
      .selectFrom('media')
      .select('file_key')
      .where('id', '=', id)
      .where('org_id', '=', orgId)
      .executeTakeFirst();
    if (claim?.file_key !== key) await files.remove(key);
  },
};

async function removeFiles(write: OrgWrite, rows: readonly MediaRow[]) {
  if (rows.length === 0) return;
  const { db, orgId } = write;
  const ids = rows.map(({ id }) => id);
  await db.deleteFrom('media').where('id', 'in', ids).where('org_id', '=', orgId).execute();
  for (const { id, file_key } of rows) write.enqueue(removeFileJob, { orgId, id, key: file_key });
}

const filesOfRecords = ({ db, orgId }: OrgWrite, ids: string[]) =>
  db.selectFrom('media').selectAll().where('record_id', 'in', ids).where('org_id', '=', orgId).execute();

/** The attachment that a record falls back on if the one that it lists is refused. */
export const findReplaced = async (write: OrgWrite, recordId: string) =>
  (await filesOfRecords(write, [recordId])).find((row) => row.replaced_at);

/** For when the file that a record lists has arrived. */
export async function removeReplaced(write: OrgWrite, recordId: string) {
  const row = await findReplaced(write, recordId);
  if (row) await removeFiles(write, [row]);
}

interface Drop {
  paths: Set<string>;
  /** The record before these changes, and after them. */
  first: BaseRecord & Attached;
  last: (BaseRecord & Attached) | undefined;
}

/** A file goes with its record, and when its record stops listing it. An attachment waits for its successor. */
export const removeDroppedFiles: Subscriber = async (write, applied) => {
  const drops = new Map<string, Drop>();
  const recordIds = new Set<string>();
  for (const { entity, id, before, after } of applied.flatMap(({ writes }) => writes)) {
    if (!before || !kindOf(entity).files) continue;
    const key = `${entity} ${id}`;
    const earlier = drops.get(key);
    const paths = new Set([...(earlier?.paths ?? []), ...filesOf(entity, before)]);
    for (const path of after ? filesOf(entity, after) : []) paths.delete(path);
    drops.set(key, { paths, first: earlier?.first ?? before, last: after });
    if (!after || paths.size > 0) recordIds.add(id);
  }

  for (const ids of chunks([...recordIds])) {
    const stored = await filesOfRecords(write, ids);
    const arrived = new Set(stored.map(({ id }) => mediaPathOf(id)));
    const mark = ({ id, org_id }: MediaRow, values: Partial<MediaRow>) =>
      write.db.updateTable('media').set(values).where('id', '=', id).where('org_id', '=', org_id).execute();
    const gone: MediaRow[] = [];
    for (const row of stored) {
      const drop = drops.get(`${row.entity} ${row.record_id}`);
      if (!drop) continue;
      const { paths, first, last } = drop;
      const path = mediaPathOf(row.id);
      const listed = last?.attachmentPath;
      if (listed === path) await mark(row, { replaced_at: null });
      else if (last && !paths.has(path) && !row.replaced_at) continue;
      else if (!listed || arrived.has(listed)) gone.push(row);
      else if (first.attachmentPath === path)
        await mark(row, { replaced_at: write.now, name: first.attachmentName ?? row.name });
      else if (!row.replaced_at) gone.push(row);
    }
    await removeFiles(write, gone);
  }
};
