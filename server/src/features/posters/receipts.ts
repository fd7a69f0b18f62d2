import { mediaIdOf } from '@incident/core/device/entry';
import { guestOf } from '@incident/core/posters/guestReport';
import { posterLimits, type GuestMessage, type ReceiptReply } from '@incident/core/posters/protocol';
import { Refusal } from '@incident/core/problems';
import { guestUid } from '@incident/core/records/guest';
import { derivedId } from '@incident/core/records/ids';
import type { Incident } from '@incident/core/records/incident';
import type { Message } from '@incident/core/records/message';
import type { Observation } from '@incident/core/records/observation';
import { hashToken } from '../../foundation/auth/secrets';
import type { Db } from '../../foundation/db/tables';
import type { ReceivedFile } from '../../foundation/http/readUpload';
import { findRecord, isDeleted, listChildren, requireRecord } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import type { Services } from '../../foundation/services';
import { findClaim } from '../media/claims';
import { findMedia, storeUpload } from '../media/media';
import { requireAllowance, spendAllowance } from './allowance';
import type { ReceiptRow } from './tables';

export const findReceipt = (db: Db, receipt: string) =>
  db
    .selectFrom('receipts')
    .selectAll()
    .where('hash', '=', hashToken(receipt.toLowerCase()))
    .executeTakeFirst();

async function requireReport(db: Db, { org_id, entity, record_id }: ReceiptRow) {
  if (await isDeleted(db, org_id, entity, record_id)) throw new Refusal('deleted');
  return requireRecord(db, org_id, entity, record_id);
}

/** The receipt of an unsafe situation follows the incident that a coordinator made of it. */
async function followUpOf(db: Db, receipt: ReceiptRow) {
  const report = await requireReport(db, receipt);
  const incident =
    'type' in report
      ? await findRecord(db, receipt.org_id, 'incident', report.raisedIncidentId ?? '')
      : report;
  const thread = incident ? await listChildren(db, receipt.org_id, 'message', incident.id) : [];
  const messages = thread.filter(({ guestReportId }) => guestReportId === receipt.record_id);
  return { report, incident, messages };
}

const asGuestMessage = ({ id, authorUid, text, createdAt }: Message): GuestMessage => ({
  id,
  from: authorUid === guestUid ? 'guest' : 'team',
  text,
  createdAt,
});

/** In an incident's words. Of a voided report, a guest only needs to know that nothing more will come of it. */
async function statusOf(db: Db, report: Incident | Observation): Promise<ReceiptReply['status']> {
  if (!('type' in report)) return report.voidReason ? 'closed' : report.status;
  if (report.resolved) return 'closed';
  const actions = await listChildren(db, report.orgId, 'action', report.id);
  return actions.length > 0 ? 'actions_open' : undefined;
}

/** A restore can leave a report without photos that had arrived. Those that members listed are not the guest's to know. */
async function photosAwaited(db: Db, { id, orgId, photoPaths }: Incident | Observation): Promise<string[]> {
  const awaited: string[] = [];
  for (const path of photoPaths) {
    if (await findMedia(db, orgId, mediaIdOf(path))) continue;
    const claim = await findClaim(db, orgId, mediaIdOf(path));
    if (claim?.record_id === id && claim.listed_by === guestUid) awaited.push(path);
  }
  return awaited;
}

export async function openReceipt(db: Db, receipt: ReceiptRow): Promise<ReceiptReply> {
  const { report, incident, messages } = await followUpOf(db, receipt);
  const status = await statusOf(db, incident ?? report);
  const awaitedPhotos = await photosAwaited(db, report);
  return {
    number: incident?.number,
    status,
    urgent: incident?.urgentAt && status !== 'closed' ? { seenAt: incident.acknowledgedAt } : undefined,
    messages: messages.filter(({ text }) => text).map(asGuestMessage),
    ...(awaitedPhotos.length > 0 && { awaitedPhotos }),
  };
}

/** The same `id` again changes nothing. */
export function takeAnswer({ writer }: Services, receipt: ReceiptRow, answer: { id: string; text: string }) {
  return writer.transact(receipt.org_id, async (write) => {
    const { incident, messages } = await followUpOf(write.db, receipt);
    if (!incident || messages.length === 0) throw new Refusal('no_question');
    // Derived, so that a guest cannot name a message of someone else's.
    const recordId = derivedId('answer', receipt.hash, answer.id);
    if (messages.some(({ id }) => id === recordId)) return;
    const max = posterLimits.answersPerReport;
    if (messages.filter(({ authorUid }) => authorUid === guestUid).length >= max)
      throw new Refusal('too_many', { params: { max } });
    const fields = { incidentId: incident.id, guestReportId: receipt.record_id, text: answer.text };
    await write.save(systemActor(receipt.org_id, guestUid), { entity: 'message', recordId, fields });
  });
}

/** Only a photo that the report lists. The file's own name is left out, since it may tell whose phone took it. */
export async function takePhoto(services: Services, receipt: ReceiptRow, id: string, file: ReceivedFile) {
  const { db, writer } = services;
  const { org_id: orgId, entity, record_id: recordId } = receipt;
  const { photoPaths } = await requireReport(db, receipt);
  if (!photoPaths.includes(`media/${id}`)) throw new Refusal('not_found', { field: 'id' });
  const allowance = {
    require: () => requireAllowance(db, receipt.poster_id, 'bytes', services.now()),
    spend: (bytes: number) =>
      writer.transact(orgId, (write) => spendAllowance(write, receipt.poster_id, 'bytes', bytes)),
  };
  const upload = { id, entity, recordId, file: { ...file, name: '' } };
  return storeUpload(services, guestOf(orgId), upload, { allowance });
}
