import { filesOf, kindOf } from '@incident/core/records/kinds';
import { chunks } from '../db/chunks';
import type { JobKind } from '../jobs/job';
import type { Subscriber } from '../records/orgWrite';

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

/** A file goes with its record, and when its record stops listing it. */
export const removeDroppedFiles: Subscriber = async (write, applied) => {
  const dropped = new Map<string, Set<string>>();
  const recordIds = new Set<string>();
  const deleted = new Set<string>();
  for (const { entity, id, before, after } of applied.flatMap(({ writes }) => writes)) {
    if (!before || !kindOf(entity).files) continue;
    const key = `${entity} ${id}`;
    const paths = new Set([...(dropped.get(key) ?? []), ...filesOf(entity, before)]);
    for (const path of after ? filesOf(entity, after) : []) paths.delete(path);
    dropped.set(key, paths);
    if (!after) deleted.add(key);
    if (!after || paths.size > 0) recordIds.add(id);
  }

  const { db, orgId } = write;
  for (const ids of chunks([...recordIds])) {
    const stored = await db
      .selectFrom('media')
      .selectAll()
      .where('record_id', 'in', ids)
      .where('org_id', '=', orgId)
      .execute();
    const gone = stored.filter(({ id, entity, record_id }) => {
      const key = `${entity} ${record_id}`;
      return deleted.has(key) || dropped.get(key)?.has(`media/${id}`);
    });
    if (gone.length === 0) continue;
    await db
      .deleteFrom('media')
      .where(
        'id',
        'in',
        gone.map(({ id }) => id),
      )
      .where('org_id', '=', orgId)
      .execute();
    for (const { id, file_key } of gone) write.enqueue(removeFileJob, { orgId, id, key: file_key });
  }
};
