import { z } from 'zod';
import { Refusal } from '../problems';
import { lostValuesSchema } from '../records/lostValues';
import { MAX_CONCLUSIONS, reviewId, type Review } from '../records/review';
import { month, text } from '../records/values';
import { allowIf, can } from '../rules/permissions';
import type { Kind } from './kind';

export const reviewKind: Kind<Review> = {
  collection: 'reviews',
  fields: {
    firstMonth: month,
    lastMonth: month,
    selection: z.string().max(3000),
    conclusions: text(MAX_CONCLUSIONS),
    lostValues: lostValuesSchema,
  },
  required: ['firstMonth', 'lastMonth'],
  permit: ({ actor }) => allowIf(can(actor, 'export')),
  decide({ before, after, touched }) {
    const moved = before && touched.find((field) => field !== 'conclusions' && field !== 'lostValues');
    if (moved) throw new Refusal('fixed_field', { field: moved });
    if (after.id !== reviewId(after.orgId, after)) throw new Refusal('invalid', { field: 'recordId' });
  },
  audience: 'confidential',
};
