import { DAY } from '../time/calendar';
import type { BaseRecord } from './base';

/** Of an injury. Nobody can switch these off. */
export const pressingKinds = ['urgent', 'unanswered'] as const;

export const switchableKinds = [
  'reported',
  'unsafe',
  'reply',
  'acknowledged',
  'closed',
  'reopened',
  'shared',
  'assigned',
  'dueSoon',
  'overdue',
  'actionReopened',
  'toVerify',
  'stillOverdue',
  'reportDue',
  'reportLate',
  'toSign',
  'signed',
  'declined',
  'rule',
] as const;

export const alertKinds = [...pressingKinds, ...switchableKinds] as const;
export type AlertKind = (typeof alertKinds)[number];

export const isPressing = ({ kind }: Pick<Alert, 'kind'>) => pressingKinds.some((one) => one === kind);

/** What the bell keeps. */
export const alertLimits = { perMember: 100, days: 90 } as const;

export const isExpired = ({ createdAt }: Alert, now: number) =>
  Date.parse(createdAt) < now - alertLimits.days * DAY;

/** A notification under the bell. It holds no text: the app words it from the records that it points to. */
export interface Alert extends BaseRecord {
  recipientUid: string;
  kind: AlertKind;
  incidentId?: string;
  observationId?: string;
  actionId?: string;
  /** Stands for this many: the unread messages of its thread, or else news of its kind that points to no record. */
  count?: number;
  read: boolean;
  /** Of its latest news. */
  createdAt: string;
  /**
   * Only in the server's store, where one record stands for the same alert to many coordinators: whether each has
   * read it. `recipientUid` is then the organisation's id. A device receives it as its member's own.
   */
  readers?: Record<string, boolean>;
}

export const recipientsOf = ({ readers, recipientUid }: Alert): string[] =>
  readers ? Object.keys(readers) : [recipientUid];
