import { changeOfReport, guestOf, type GuestReport } from '@incident/core/posters/guestReport';
import { Refusal } from '@incident/core/problems';
import { hashToken } from '../../foundation/auth/secrets';
import { findRows } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { requireAllowance, spendAllowance } from './allowance';
import { requirePoster } from './posters';
import { findReceipt } from './receipts';

/** Stores the report once, however often it is sent, and gives its number. */
export async function takeReport({ db, writer, now }: Services, token: string, report: GuestReport) {
  const sender = { deviceId: 'poster', clockAhead: Date.parse(report.sentAt) - now() };
  const { org_id: orgId } = await requirePoster(db, token);
  return writer.transact(orgId, async (write): Promise<{ number?: number }> => {
    // Again under the lock, or a report could get past a withdrawal that it raced.
    const poster = await requirePoster(write.db, token);
    const first = await findReceipt(write.db, report.receipt);
    if (first?.org_id === orgId && first.record_id === report.id)
      return { number: first.number ?? undefined };

    const change = changeOfReport(report, { id: poster.id, siteId: poster.site_id });
    // All guests write under one id, so the write path would let this one edit another's report.
    for (const entity of ['incident', 'observation'] as const) {
      if (first || (await findRows(write.db, orgId, entity, [report.id])).length > 0)
        throw new Refusal('report_id_taken', { field: 'id' });
    }
    await requireAllowance(write.db, poster.id, 'reports', write.now);
    await spendAllowance(write, poster.id, 'reports', 1);
    const [result] = await write.apply(guestOf(orgId), [change], sender);
    if (result?.error) throw new Refusal(result.error);
    await write.db
      .insertInto('receipts')
      .values({
        hash: hashToken(report.receipt),
        org_id: orgId,
        poster_id: poster.id,
        entity: change.entity,
        record_id: report.id,
        number: result?.number ?? null,
      })
      .execute();
    return { number: result?.number };
  });
}
