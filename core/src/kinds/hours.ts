import { Refusal } from '../problems';
import { hoursWorked, hoursId, type Hours } from '../records/hours';
import { lostValuesSchema } from '../records/lostValues';
import { id, month } from '../records/values';
import { allowIf, can } from '../rules/permissions';
import type { Kind } from './kind';

export const hoursKind: Kind<Hours> = {
  collection: 'hours',
  fields: {
    month,
    siteId: id,
    hours: hoursWorked,
    lostValues: lostValuesSchema,
  },
  required: ['month'],
  permit: ({ actor }) => allowIf(can(actor, 'enterHours')),
  decide({ before, after, touched, authority, records }) {
    const moved = before && touched.find((field) => field !== 'hours' && field !== 'lostValues');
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
