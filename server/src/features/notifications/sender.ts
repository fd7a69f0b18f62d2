import { isWanted, type AddressedPush } from '@incident/core/notifications/audience';
import type { PushService } from '@incident/core/notifications/pushService';
import { byMorning } from '@incident/core/notifications/reminders';
import { recipientsOf } from '@incident/core/records/alert';
import { chunks } from '../../foundation/db/chunks';
import type { JobKind } from '../../foundation/jobs/job';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { systemActor } from '../../foundation/records/writer';
import { editsOf, linesOf, type Notification } from './lines';

export interface Reminder {
  orgId: string;
  actionIds: string[];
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
    const lines = await write.read((records) => editsOf(linesOf(wanted), records, write.orgId, write.now));
    const { version } = write.watermark;
    await write.apply(
      systemActor(write.orgId),
      lines.map(({ edit }) => edit),
    );

    const ringing = lines.flatMap(({ edit, rings }) => (rings ? edit.recordId : []));
    for (const alert of await write.read((records) => ringing.map((id) => records.get('alert', id)))) {
      if (!alert || alert.version <= version) continue;
      for (const recipientUid of recipientsOf(alert))
        this.handlers.forEach((handler) => handler({ ...alert, recipientUid }));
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
