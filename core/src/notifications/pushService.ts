import type { Alert } from '../records/alert';

/** What a notification says. It holds no text, so it is safe on a lock screen and in a mailbox. */
export type Push = Pick<Alert, 'kind' | 'incidentId' | 'observationId' | 'actionId' | 'count'>;

/** Phones, the web and the server each have one. None of them uses a hosted push service. */
export interface PushService<Received extends Push = Push> {
  /** Gets ready to deliver, and gives the push token: empty, as nothing is sent from outside. */
  register(): Promise<string>;
  /** Tells the action's owner at `at` (milliseconds) that it is due or overdue. Calls made together are grouped. */
  schedule(actionId: string, at: number): Promise<void>;
  /** Hears of each notification that reached its member. Gives the function that stops listening. */
  onReceive(handler: (push: Received) => void): () => void;
}

/** Where a line leads that stands for many records. */
const lists: Partial<Record<Push['kind'], string>> = {
  urgent: '/',
  unanswered: '/',
  reportDue: '/',
  reportLate: '/',
  toSign: '/',
  unsafe: '/observations?type=unsafe_situation',
  assigned: '/actions',
  dueSoon: '/actions',
  actionReopened: '/actions',
  toVerify: '/actions',
  overdue: '/actions?overdue=true',
  stillOverdue: '/actions?owner=all&overdue=true',
};

const tabs: Partial<Record<Push['kind'], string>> = {
  reply: 'messages',
  reportDue: 'investigation',
  reportLate: 'investigation',
  signed: 'investigation',
  declined: 'investigation',
};

/** The screen that a notification opens, from the bell, a tap or a mail. */
export function pathOf({ kind, incidentId, observationId, actionId }: Push): string {
  if (actionId) return `/action?id=${actionId}`;
  if (incidentId) return `/incident/${incidentId}${tabs[kind] ? `?tab=${tabs[kind]}` : ''}`;
  if (observationId) return `/observation/${observationId}`;
  return lists[kind] ?? '/incidents';
}
