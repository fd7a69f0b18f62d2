import { z } from 'zod';
import { Refusal } from '../problems';
import { parties, type Notice } from '../records/notice';
import { id, instant, text, textLimits, name } from '../records/values';
import { allowIf, can } from '../rules/permissions';
import type { Kind } from './kind';

export const noticeKind: Kind<Notice> = {
  collection: 'notices',
  parent: { of: ['incident'] },
  fields: {
    incidentId: id,
    party: z.enum(parties),
    notifiedAt: instant,
    notifiedBy: text(textLimits.name),
    reference: text(textLimits.name),
    reason: text(textLimits.message),
    covers: z.array(name).max(1000),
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
