import { guestOf } from '@incident/core/posters/guestReport';
import { posterLimits, type GuestMessage, type ReceiptReply } from '@incident/core/posters/protocol';
import { Refusal } from '@incident/core/problems';
import { guestUid } from '@incident/core/records/guest';
import { derivedId } from '@incident/core/records/ids';
import type { Message } from '@incident/core/records/message';
import { hashToken } from '../../foundation/auth/secrets';
import type { Db } from '../../foundation/db/tables';
import { findRecord, isDeleted, listChildren, requireRecord } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import type { Services } from '../../foundation/services';
import { findMedia, storeUpload } from '../media/media';
import { useAllowance } from './allowance';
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
  return { incident, messages: thread.filter(({ guestReportId }) => guestReportId === receipt.record_id) };
}

const asGuestMessage = ({ id, authorUid, text, createdAt }: Message): GuestMessage => ({
  id,
  from: authorUid === guestUid ? 'guest' : 'team',
  text,
  createdAt,
});

export async function openReceipt(db: Db, receipt: ReceiptRow): Promise<ReceiptReply> {
  const { incident, messages } = await followUpOf(db, receipt);
  return {
    number: incident?.number,
    // A guest only needs to know that nothing more will come of it.
    status: incident?.voidReason ? 'closed' : incident?.status,
    urgent: incident?.urgentAt ? { seenAt: incident.acknowledgedAt } : undefined,
    messages: messages.filter(({ text }) => text).map(asGuestMessage),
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
export async function takePhoto(services: Services, receipt: ReceiptRow, id: string, bytes: Buffer) {
  const { db, writer } = services;
  const { org_id: orgId, entity, record_id: recordId } = receipt;
  const { photoPaths } = await requireReport(db, receipt);
  if (!photoPaths.includes(`media/${id}`)) throw new Refusal('not_found', { field: 'id' });
  if (!(await findMedia(db, orgId, id)))
    await writer.transact(orgId, (write) => useAllowance(write, receipt.poster_id, 'bytes', bytes.length));
  return storeUpload(services, guestOf(orgId), { id, entity, recordId, name: '', bytes });
}
