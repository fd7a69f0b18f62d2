import { z } from 'zod';
import { Refusal } from '../problems';
import { allowIf, can } from '../rules/permissions';
import type { BaseRecord, Kind } from '../kinds/kind';
import { id, instant, name, text, textLimits } from './values';

export const parties = [
  'inspectorate',
  'environment_agency',
  'ilt',
  'client',
  'agency',
  'insurer',
  'works_council',
  'police',
] as const;
export type Party = (typeof parties)[number];

/** That a party was told (`notifiedAt`, `notifiedBy`), or the written `reason` why not. */
export interface Notice extends BaseRecord {
  incidentId: string;
  party: Party;
  notifiedAt?: string;
  notifiedBy?: string;
  reference?: string;
  reason?: string;
  /** The grounds of the flag that the reason answers. */
  grounds: string[];
  authorUid: string;
  createdAt: string;
}

export const noticeKind: Kind<Notice> = {
  collection: 'notices',
  parent: 'required',
  fields: {
    incidentId: id,
    party: z.enum(parties),
    notifiedAt: instant,
    notifiedBy: text(textLimits.name),
    reference: text(textLimits.name),
    reason: text(textLimits.message),
  },
  lists: { grounds: { item: name, max: 20 } },
  required: ['party'],
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at }),
  permit: ({ actor }) => allowIf(can(actor, 'investigate')),
  decide({ after }) {
    if (after.notifiedAt && !after.notifiedBy) throw new Refusal('required', { field: 'notifiedBy' });
    if (!after.notifiedAt && !after.reason) throw new Refusal('required', { field: 'reason' });
  },
  permitDelete: (_notice, { actor }) => allowIf(can(actor, 'investigate')),
  audience: 'health',
};
