import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '@incident/core/problems';
import type { BaseRecord } from '@incident/core/records/kind';
import { filesOf, kindOf, type AnyRecord, type Entity } from '@incident/core/records/kinds';
import type { UploadReply } from '@incident/core/records/media';
import { photoLimits } from '@incident/core/records/values';
import { allowIf, can, type Actor, type Subject } from '@incident/core/rules/permissions';
import { mediaIdOf, mediaPathOf } from '@incident/core/sync/device/entry';
import { HOUR } from '@incident/core/time/calendar';
import type { Db } from '../db/tables';
import { enqueue } from '../jobs/job';
import { isDeleted, requireVisible } from '../records/read';
import type { Services } from '../services';
import { findClaim } from './claims';
import { prepareAttachment, preparePhoto } from './inspect';
import { removeFileJob } from './removal';
import type { MediaRow } from './tables';

export interface Upload {
  id: string;
  entity: Entity;
  recordId: string;
  name: string;
  bytes: Buffer;
}

export const takesAttachments = (entity: Entity) => entity === 'analysis';

/** The name that the record gives a file comes before the one that it was uploaded under. */
function displayName(record: BaseRecord, id: string, uploadedAs: string): string {
  const { attachmentPath, attachmentName } = record as AnyRecord;
  return (attachmentPath === mediaPathOf(id) && (attachmentName as string | undefined)) || uploadedAs || id;
}

const findMedia = (db: Db, orgId: string, id: string) =>
  db.selectFrom('media').selectAll().where('id', '=', id).where('org_id', '=', orgId).executeTakeFirst();

/** In any status: a coordinator who opens the investigation quickly must not cost the report its photos. */
const mayAddFiles = (actor: Actor, record: BaseRecord) => can(actor, 'edit', record as Subject);

/** Throws unless the upload may be stored. Gives its record, or nothing if it is stored already. */
async function admit(db: Db, actor: Actor, { id, entity, recordId }: Upload, sha256: string) {
  if (!kindOf(entity).files) throw new Refusal('invalid', { field: 'entity' });
  if (await isDeleted(db, actor.orgId, entity, recordId)) throw new Refusal('deleted');
  const record = await requireVisible(db, actor, entity, recordId);
  allowIf(mayAddFiles(actor, record));

  const stored = await findMedia(db, actor.orgId, id);
  const owner = stored ?? (await findClaim(db, actor.orgId, id));
  const isAnothers = owner && (owner.entity !== entity || owner.record_id !== recordId);
  if (isAnothers || (stored && stored.sha256 !== sha256)) throw new Refusal('file_id_taken', { field: 'id' });
  if (stored) return undefined;
  const listed = filesOf(entity, record);
  if (listed.includes(mediaPathOf(id))) return record;
  const others = await db
    .selectFrom('media')
    .select('id')
    .where('record_id', '=', recordId)
    .where('org_id', '=', actor.orgId)
    .execute();
  if (new Set([...listed, ...others.map((other) => mediaPathOf(other.id))]).size >= photoLimits.count) {
    throw new Refusal('too_many_photos', { field: 'file', params: { max: photoLimits.count } });
  }
  return record;
}

/** Resolves once the file and its row are both on disk. */
export async function storeUpload(services: Services, actor: Actor, upload: Upload): Promise<UploadReply> {
  const { db, files, writer } = services;
  const { id, entity, recordId, name } = upload;
  const received = { bytes: upload.bytes.length, sha256: hash('sha256', upload.bytes) };

  const record = await admit(db, actor, upload, received.sha256);
  if (record) {
    const { bytes, contentType } = takesAttachments(entity)
      ? await prepareAttachment(upload.bytes, displayName(record, id, name))
      : await preparePhoto(upload.bytes);
    const file = { orgId: actor.orgId, id, key: hash('sha256', `${actor.orgId} ${id} ${received.sha256}`) };
    // If the process dies, or the record is deleted, before the row is stored, this job clears the file away.
    const jobId = `unclaimed ${file.key}`;
    await enqueue(db, removeFileJob, file, { id: jobId, runAt: services.now() + HOUR });
    await files.put(file.key, bytes);
    await writer.transact(actor.orgId, async (write) => {
      if (!(await admit(write.db, actor, upload, received.sha256))) return;
      const row: MediaRow = {
        id,
        org_id: actor.orgId,
        entity,
        record_id: recordId,
        file_key: file.key,
        content_type: contentType,
        name,
        ...received,
      };
      await write.db.insertInto('media').values(row).execute();
      await write.db.deleteFrom('jobs').where('id', '=', jobId).execute();
    });
  }
  return { path: mediaPathOf(id), ...received };
}

/** A file follows the record that it was uploaded for, whichever other records list its path. */
export async function openMedia({ db, files }: Services, actor: Actor, id: string) {
  const row = await findMedia(db, actor.orgId, id);
  if (!row) throw new Refusal('not_found');
  const record = await requireVisible(db, actor, row.entity, row.record_id);
  const stream = await files.open(row.file_key);
  if (!stream) throw new Refusal('not_found');
  const downloadAs = takesAttachments(row.entity) ? displayName(record, id, row.name) : undefined;
  return { stream, contentType: row.content_type, downloadAs };
}

/** The bytes at a path; undefined while the file is on its way, or if it belongs to none of these records. */
export async function readMedia(
  { db, files }: Services,
  orgId: string,
  recordIds: readonly string[],
  path: string,
) {
  const row = await findMedia(db, orgId, mediaIdOf(path));
  const stream = row && recordIds.includes(row.record_id) ? await files.open(row.file_key) : undefined;
  return stream && buffer(stream);
}
