import type { Push, PushService } from '@incident/core/notifications/pushService';

/** `undecided`: the system will still ask. `unavailable`: this platform has no reminders. */
export type PushPermission = 'granted' | 'undecided' | 'denied' | 'unavailable';

/** `register` asks for permission, and `onReceive` hears of taps, also the one that started the app. */
export interface DevicePush extends PushService {
  permission(): Promise<PushPermission>;
  /** Drops every reminder, except those that are scheduled again in the same turn. */
  cancelAll(): Promise<void>;
  /** Warns at once, with sound. */
  raise(id: string, push: Push): Promise<void>;
  /** Takes a warning off the lock screen. */
  withdraw(id: string): Promise<void>;
}
