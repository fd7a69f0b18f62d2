import { z } from 'zod';
import { Refusal } from '../problems';
import { allowIf, can } from '../rules/permissions';
import { derivedId } from './ids';
import type { BaseRecord, Kind } from '../kinds/kind';
import { id } from './values';

export const MAX_HOURS = 100_000_000;
export const hoursWorked = z.number().min(0).max(MAX_HOURS);

/** Hours worked in one month by own and hired staff: at one site, or without a site in the whole organisation. */
export interface Hours extends BaseRecord {
  month: string;
  siteId?: string;
  /** Absent once cleared. The record stays, since a deleted id can never be used again. */
  hours?: number;
}

/** Every device derives the same id, so two people who enter the same month edit one record. */
export function hoursId(orgId: string, month: string, siteId?: string): string {
  return derivedId('hours', orgId, month, siteId ?? '');
}

export const hoursKind: Kind<Hours> = {
  collection: 'hours',
  fields: {
    month: z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/),
    siteId: id,
    hours: hoursWorked,
  },
  required: ['month'],
  permit: ({ actor }) => allowIf(can(actor, 'enterHours')),
  decide({ before, after, touched, authority, records }) {
    const moved = before && touched.find((field) => field !== 'hours');
    if (moved) throw new Refusal('fixed_field', { field: moved });
    if (after.id !== hoursId(after.orgId, after.month, after.siteId)) {
      throw new Refusal('invalid', { field: 'recordId' });
    }
    if (authority && !before && after.siteId && !records.get('site', after.siteId)) {
      throw new Refusal('unknown_site', { field: 'siteId' });
    }
  },
  audience: 'confidential',
};
