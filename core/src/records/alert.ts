import { z } from 'zod';
import { allowIf } from '../rules/permissions';
import type { BaseRecord, Kind } from '../kinds/kind';
import { id } from './values';

export const alertKinds = [
  'reported',
  'assigned',
  'overdue',
  'reply',
  'closed',
  'reopened',
  'shared',
  'rule',
] as const;
export type AlertKind = (typeof alertKinds)[number];

/** What the bell keeps. */
export const alertLimits = { perMember: 100, days: 90 } as const;

/** A notification under the bell. It holds no text: the app words it from the records that it points to. */
export interface Alert extends BaseRecord {
  recipientUid: string;
  kind: AlertKind;
  incidentId?: string;
  actionId?: string;
  /** Stands for this many of its kind, and then points to no record. */
  count?: number;
  read: boolean;
  createdAt: string;
}

export const alertKind: Kind<Alert> = {
  collection: 'alerts',
  parent: 'optional',
  fields: { read: z.boolean() },
  trustedFields: {
    recipientUid: id,
    kind: z.enum(alertKinds),
    incidentId: id,
    actionId: id,
    count: z.int().min(2),
  },
  defaults: { read: false },
  required: ['recipientUid', 'kind'],
  create: (_context, at) => ({ createdAt: at }),
  permit: ({ actor, before }) => allowIf(before !== undefined || actor.via === 'system'),
  permitDelete: (alert, { actor }) => allowIf(alert.recipientUid === actor.uid || actor.via === 'system'),
  audience: 'owner',
};
