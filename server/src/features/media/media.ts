import { hash } from 'node:crypto';
import { Refusal } from '@incident/core/problems';
import type { Attached } from '@incident/core/records/attachments';
import type { BaseRecord } from '@incident/core/records/base';
import { filesOf, isAttachment, kindOf } from '@incident/core/kinds/kinds';
import type { AnyRecord, Entity } from '@incident/core/records/entities';
import type { UploadReply } from '@incident/core/sync/media';
import { photoLimits } from '@incident/core/records/values';
import { allowIf, can, type Actor, type Subject } from '@incident/core/rules/permissions';
import { mediaIdOf, mediaPathOf } from '@incident/core/device/entry';
import { HOUR } from '@incident/core/time/calendar';
import type { Db } from '../../foundation/db/tables';
import { enqueue } from '../../foundation/jobs/queue';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { isDeleted, requireVisible } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import type { UploadAllowance } from './allowance';
import { findClaim } from './claims';
import { lanes } from '../../foundation/heavyWork';
import type { ReceivedFile } from '../../foundation/http/readUpload';
import { prepareAttachment, preparePhoto, type Inspected } from '../../foundation/files/inspect';
import { removeFileJob, removeReplaced } from './removal';
import { fingerprintOf } from '../../foundation/files/storedFile';
import type { ClaimRow, MediaRow } from '../../foundation/files/tables';

export interface Upload {
  id: string;
  entity: Entity;
  recordId: string;
  file: ReceivedFile;
}

export interface UploadTerms {
  allowance?: UploadAllowance;
  /** The sender has left. */
  signal?: AbortSignal;
}

/** The name that the record gives a file comes before the one that it was uploaded under. */
function displayName(record: BaseRecord, id: string, uploadedAs: string): string {
  const { attachmentPath, attachmentName } = record as AnyRecord;
  return (attachmentPath === mediaPathOf(id) && (attachmentName as string | undefined)) || uploadedAs || id;
}

export const findMedia = (db: Db, orgId: string, id: string) =>
  db.selectFrom('media').selectAll().where('id', '=', id).where('org_id', '=', orgId).executeTakeFirst();

/**
 * In any status: a coordinator who opens the investigation quickly must not cost the report its photos.
 * A path that someone else listed is theirs to fill or give up, and the investigators'.
 */
export function mayAddFile(actor: Actor, entity: Entity, record: BaseRecord, claim: ClaimRow | undefined) {
  const lister = (claim?.record_id === record.id && claim.listed_by) || actor.uid;
  if (lister !== actor.uid && !can(actor, 'investigate')) return false;
  const { fromAuthorOnly, verb = 'edit' } = kindOf(entity).files ?? {};
  return fromAuthorOnly ? (record as Subject).authorUid === actor.uid : can(actor, verb, record as Subject);
}

/** Throws unless the upload may be stored. Gives its record, and the file's row if it was stored before. */
async function admit(db: Db, actor: Actor, { id, entity, recordId, file: { sha256 } }: Upload) {
  if (!kindOf(entity).files) throw new Refusal('invalid', { field: 'entity' });
  if (await isDeleted(db, actor.orgId, entity, recordId)) throw new Refusal('deleted');
  const record = await requireVisible(db, actor, entity, recordId);

  const stored = await findMedia(db, actor.orgId, id);
  const claim = await findClaim(db, actor.orgId, id);
  const owner = stored ?? claim;
  const isAnothers = owner && (owner.entity !== entity || owner.record_id !== recordId);
  // Whoever sees the record may bring its file back, as it was sent or as it was served: the hash vouches for it.
  if (stored && !isAnothers && [stored.sha256, stored.stored_sha256].includes(sha256))
    return { record, stored };
  allowIf(mayAddFile(actor, entity, record, claim));
  if (isAnothers || stored) throw new Refusal('file_id_taken', { field: 'id' });
  const listed = filesOf(entity, record);
  if (listed.includes(mediaPathOf(id))) return { record };
  const others = await db
    .selectFrom('media')
    .select('id')
    .where('record_id', '=', recordId)
    .where('org_id', '=', actor.orgId)
    .execute();
  if (new Set([...listed, ...others.map((other) => mediaPathOf(other.id))]).size >= photoLimits.count) {
    throw new Refusal('too_many_photos', { field: 'file', params: { max: photoLimits.count } });
  }
  return { record };
}

const prepare = ({ id, entity, file: { name } }: Upload, record: BaseRecord, bytes: Buffer) =>
  isAttachment(entity, record, mediaPathOf(id)) && !kindOf(entity).files?.pictureOnly
    ? prepareAttachment(bytes, displayName(record, id, name))
    : preparePhoto(bytes);

/** Stores the bytes, and then has `writeRow` claim them under the organisation's lock. It gives whether it did. */
async function putFile(
  { db, files, writer, now }: Services,
  file: { orgId: string; id: string; key: string },
  bytes: Buffer,
  writeRow: (write: OrgWrite) => Promise<boolean>,
) {
  // If the process dies, or the record is deleted, before the row is stored, this job clears the file away.
  const jobId = `unclaimed ${file.key}`;
  await enqueue(db, removeFileJob, file, { id: jobId, runAt: now() + HOUR });
  await files.put(file.key, bytes);
  await writer.transact(file.orgId, async (write) => {
    if (await writeRow(write)) await write.db.deleteFrom('jobs').where('id', '=', jobId).execute();
  });
}

async function storeAgain(services: Services, { id, org_id, file_key }: MediaRow, bytes: Buffer) {
  await putFile(services, { orgId: org_id, id, key: file_key }, bytes, async ({ db }) => {
    const { numUpdatedRows } = await db
      .updateTable('media')
      .set({ ...fingerprintOf(bytes), lost_at: null })
      .where('id', '=', id)
      .where('org_id', '=', org_id)
      .where('file_key', '=', file_key)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0n;
  });
  await services.lostFiles.refresh();
}

async function storeNew(services: Services, actor: Actor, upload: Upload, { bytes, contentType }: Inspected) {
  const { id, entity, recordId, file } = upload;
  const { orgId } = actor;
  const key = hash('sha256', `${orgId} ${id} ${file.sha256}`);
  await putFile(services, { orgId, id, key }, bytes, async (write) => {
    const latest = await admit(write.db, actor, upload);
    if (latest.stored) return false;
    if ((latest.record as Attached).attachmentPath === mediaPathOf(id)) await removeReplaced(write, recordId);
    const row: MediaRow = {
      id,
      org_id: orgId,
      entity,
      record_id: recordId,
      file_key: key,
      content_type: contentType,
      name: file.name,
      bytes: file.size,
      sha256: file.sha256,
      ...fingerprintOf(bytes),
      lost_at: null,
    };
    await write.db.insertInto('media').values(row).execute();
    return true;
  });
}

/** Resolves once the file and its row are both on disk. */
export async function storeUpload(
  services: Services,
  actor: Actor,
  upload: Upload,
  { allowance, signal }: UploadTerms = {},
): Promise<UploadReply> {
  const { db, heavyWork, lostFiles } = services;
  const { id, file } = upload;

  /** Gives whether it is done: only the file's header tells whether it fits in these `megabytes`. */
  async function storeWithin(megabytes: number): Promise<boolean> {
    // An earlier try, on which the sender gave up, may have been stored during the wait.
    const { record, stored } = await admit(db, actor, upload);
    if (stored && (await lostFiles.read(stored))) return true;
    const bytes = await file.read();
    if (stored?.stored_sha256 === file.sha256) await storeAgain(services, stored, bytes);
    else {
      const preparation = await prepare(upload, record, bytes);
      if (preparation.megabytes + file.size / 2 ** 20 > megabytes) return false;
      if (stored) await storeAgain(services, stored, (await preparation.run()).bytes);
      else {
        await allowance?.require(file.size);
        await storeNew(services, actor, upload, await preparation.run());
        await allowance?.spend(file.size);
      }
    }
    return true;
  }

  if (!(await heavyWork.run('small', actor.orgId, () => storeWithin(lanes.small.megabytes), signal)))
    await heavyWork.run('large', actor.orgId, () => storeWithin(Infinity), signal);
  return { path: mediaPathOf(id), bytes: file.size, sha256: file.sha256 };
}

/** A file follows the record that it was uploaded for, whichever other records list its path. */
export async function openMedia({ db, lostFiles }: Services, actor: Actor, id: string) {
  const row = await findMedia(db, actor.orgId, id);
  if (!row) throw new Refusal('not_found');
  const record = await requireVisible(db, actor, row.entity, row.record_id);
  async function read() {
    const bytes = await lostFiles.read(row!);
    if (!bytes) throw new Refusal('file_missing');
    return bytes;
  }
  const isPhoto = row.content_type.startsWith('image/') && !isAttachment(row.entity, record, mediaPathOf(id));
  const downloadAs = isPhoto ? undefined : displayName(record, id, row.name);
  return { read, size: row.stored_bytes ?? row.bytes, contentType: row.content_type, downloadAs };
}

/** The bytes at a path; undefined while the file is on its way or lost, or if it belongs to none of these records. */
export async function readMedia(
  { db, lostFiles }: Services,
  orgId: string,
  recordIds: readonly string[],
  path: string,
) {
  const row = await findMedia(db, orgId, mediaIdOf(path));
  return row && recordIds.includes(row.record_id) ? lostFiles.read(row) : undefined;
}
