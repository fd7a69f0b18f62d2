import type { BaseRecord } from './base';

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
