import { isWanted, type AddressedPush } from '@incident/core/notifications/audience';
import type { PushService } from '@incident/core/notifications/pushService';
import { byMorning } from '@incident/core/notifications/reminders';
import { derivedId } from '@incident/core/records/ids';
import { chunks } from '../../foundation/db/chunks';
import type { JobKind } from '../../foundation/jobs/job';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { systemActor } from '../../foundation/records/writer';

export interface Notification extends AddressedPush {
  /** Names what happened. One cause tells a member once. */
  cause: string;
}

export interface Reminder {
  orgId: string;
  actionIds: string[];
}

/** More of one kind for one member in one commit become a single line with a count. */
export const MOST_SEPARATE = 5;

function condense(notifications: readonly Notification[]): Notification[] {
  const groups = new Map<string, Map<string, Notification>>();
  for (const notification of notifications) {
    const key = `${notification.recipientUid} ${notification.kind}`;
    groups.set(key, (groups.get(key) ?? new Map()).set(notification.cause, notification));
  }
  return [...groups.values()].flatMap((byCause) => {
    const group = [...byCause.values()];
    const [first] = group;
    if (!first || group.length <= MOST_SEPARATE) return group;
    const { recipientUid, kind, cause } = first;
    return { recipientUid, kind, count: group.length, cause: `${cause} and ${group.length - 1} more` };
  });
}

/** The server's `PushService`. It delivers to the bell, within the transaction that it is made for. */
export class Sender implements PushService<AddressedPush> {
  private readonly handlers = new Set<(push: AddressedPush) => void>();
  private readonly times = new Map<string, number>();
  private storing: Promise<void> | undefined;

  constructor(
    private readonly write: OrgWrite,
    private readonly reminderJob: JobKind<Reminder>,
  ) {}

  /** The bell travels by sync, which needs no token. */
  async register() {
    return '';
  }

  schedule(actionId: string, at: number): Promise<void> {
    this.times.set(actionId, at);
    return (this.storing ??= Promise.resolve().then(() => this.storeReminders()));
  }

  onReceive(handler: (push: AddressedPush) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Leaves out members who left, muted the kind, may not see the record, or were told already. */
  async send(notifications: readonly Notification[]): Promise<void> {
    const { write } = this;
    const wanted: Notification[] = [];
    // In parts, since a read starts again whenever it meets a record that is not loaded.
    for (const part of chunks(notifications)) {
      wanted.push(...(await write.read((records) => part.filter((one) => isWanted(one, records)))));
    }
    if (wanted.length === 0) return;
    const edits = condense(wanted).map(({ cause, ...push }) => ({
      entity: 'alert' as const,
      recordId: derivedId('alert', cause, push.kind, push.recipientUid),
      fields: Object.fromEntries(Object.entries(push).filter(([, value]) => value !== undefined)),
    }));
    const { version } = write.watermark;
    await write.apply(systemActor(write.orgId), edits);

    const alerts = await write.read((records) => edits.map(({ recordId }) => records.get('alert', recordId)));
    for (const alert of alerts) {
      if (alert && alert.version > version) this.handlers.forEach((handler) => handler(alert));
    }
  }

  private storeReminders() {
    const { write } = this;
    for (const { at, actionIds } of byMorning(this.times)) {
      write.enqueue(this.reminderJob, { orgId: write.orgId, actionIds }, { runAt: at });
    }
    this.times.clear();
    this.storing = undefined;
  }
}
