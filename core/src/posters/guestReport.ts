import { z } from 'zod';
import { incidentKind } from '../kinds/incident';
import { observationKind } from '../kinds/observation';
import { Refusal } from '../problems';
import { contactDetailsSchema, guestUid } from '../records/guest';
import { id, instant, mediaPath, photoLimits, text, textLimits } from '../records/values';
import { reportFields } from '../report/input';
import type { Actor } from '../rules/permissions';
import type { Change } from '../sync/protocol';

/** A guest has a reporter's rights. */
export const guestOf = (orgId: string): Actor => ({ uid: guestUid, orgId, role: 'reporter', via: 'poster' });

const asked = Object.fromEntries(reportFields.map((field) => [field, incidentKind.fields[field]?.nullish()]));

export const receipt = id.toLowerCase();

/** What the quick report asks, by the incident's own schemas. */
export const guestReportSchema = z.strictObject({
  id,
  receipt,
  sentAt: instant,
  at: instant.optional().describe('When it was written, on the same clock as `sentAt`.'),
  fromClock: z.boolean().optional().describe('`occurredAt` was read from that clock, and not picked.'),
  unsafeSituation: z.boolean().optional().describe('Makes an observation, which has no number.'),
  ...asked,
  siteId: id.nullish().describe("The poster's own, if given."),
  photoPaths: z.array(mediaPath).max(photoLimits.count).optional(),
  contactDetails: contactDetailsSchema.optional(),
});
export type GuestReport = z.output<typeof guestReportSchema>;

export const guestAnswerSchema = z.strictObject({ id, text: text(textLimits.message, 1) });

/** The change that stores a report, as the app's own quick report would make it. */
export function changeOfReport(
  report: GuestReport,
  poster: { id: string; siteId: string },
): Omit<Change, 'id'> & { entity: 'incident' | 'observation' } {
  const { id, receipt, sentAt, at = sentAt, fromClock, unsafeSituation, photoPaths = [], ...given } = report;
  const { contactDetails = {}, siteId, ...values } = given;
  if (siteId && siteId !== poster.siteId) throw new Refusal('unknown_site', { field: 'siteId' });
  // Members read these ids, so none of them may be the writer's secret.
  if ([id, ...photoPaths].some((seen) => seen.toLowerCase().endsWith(receipt)))
    throw new Refusal('invalid', { field: 'receipt' });

  const told = Object.entries(contactDetails).filter(([, value]) => value);
  const observed = Object.entries(values).filter(([field]) => field in observationKind.fields);
  return {
    entity: unsafeSituation ? 'observation' : 'incident',
    recordId: id,
    op: 'put',
    at,
    fromClock,
    fields: {
      ...(unsafeSituation ? { ...Object.fromEntries(observed), type: 'unsafe_situation' } : values),
      siteId: poster.siteId,
      posterId: poster.id,
      ...(told.length > 0 && { contactDetails: Object.fromEntries(told) }),
    },
    add: { photoPaths },
  };
}
