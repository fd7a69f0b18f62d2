import { z } from 'zod';
import { alertKinds, type Alert } from '../records/alert';
import { id, instant } from '../records/values';
import { allowIf } from '../rules/permissions';
import type { Kind } from './kind';

export const alertKind: Kind<Alert> = {
  collection: 'alerts',
  parent: { of: ['incident', 'observation'], optional: true },
  fields: { read: z.boolean() },
  trustedFields: {
    recipientUid: id,
    kind: z.enum(alertKinds),
    incidentId: id,
    observationId: id,
    actionId: id,
    count: z.int().min(2),
    createdAt: instant,
  },
  defaults: { read: false },
  required: ['recipientUid', 'kind'],
  create: (_context, at) => ({ createdAt: at }),
  prepare(values, before, { base }) {
    // A thread's line counts on, and nobody has read the messages that came after they looked.
    if (before && base && base < before.version) values.delete('read');
  },
  permit: ({ actor, before }) => allowIf(before !== undefined || actor.via === 'system'),
  permitDelete: (alert, { actor }) => allowIf(alert.recipientUid === actor.uid || actor.via === 'system'),
  audience: 'owner',
};
