import { z } from 'zod';
import { alertKinds, recipientsOf, type Alert } from '../records/alert';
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
    readers: z.record(id, z.boolean()),
  },
  defaults: { read: false },
  required: ['recipientUid', 'kind'],
  create: (_context, at) => ({ createdAt: at }),
  prepare(values, before, { base }, { actor }) {
    // A thread's line counts on, and nobody has read the messages that came after they looked.
    if (before?.kind === 'reply' && base && base < before.version) values.delete('read');
    if (!before?.readers || !values.has('read')) return;
    values.set('readers', { ...before.readers, [actor.uid]: values.get('read') === true });
    values.delete('read');
  },
  // Each member sets only their own mark, so two of them never conflict.
  isAutomatic: (_alert, field) => field === 'readers',
  permit: ({ actor, before }) => allowIf(before !== undefined || actor.via === 'system'),
  permitDelete: (alert, { actor }) =>
    allowIf(recipientsOf(alert).includes(actor.uid) || actor.via === 'system'),
  insteadOfDelete({ readers, ...alert }, { uid, via }) {
    if (!readers || via === 'system') return undefined;
    const { [uid]: _own, ...others } = readers;
    return Object.keys(others).length > 0 ? { ...alert, readers: others } : undefined;
  },
  audience: 'owner',
  sharersOf: ({ readers }) => readers && Object.keys(readers),
  redact: ({ readers, ...alert }, { uid }) =>
    readers ? { ...alert, recipientUid: uid, read: readers[uid] === true } : alert,
};
