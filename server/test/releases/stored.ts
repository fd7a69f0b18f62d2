import type { SignedIn } from '@incident/core/accounts/protocol';
import type { Entity } from '@incident/core/records/entities';

/** `expected.json`: how to get into a release's server store, and what it answered when it was written. */
export interface Expected {
  writtenAt: number;
  admin: SignedIn;
  apiKey: string;
  cursor: string;
  records: Partial<Record<Entity, object[]>>;
  /** By address, as the admin got them. */
  replies: Record<string, object>;
  /** The SHA-256 of each file, by path. */
  files: Record<string, string>;
  sharePath: string;
  inviteCode: string;
  webhookSecret: string;
  /** Since 0.2.0. */
  supervisor: SignedIn;
  /** A coordinator with an authenticator. */
  twoFactor: { email: string; key: string; recoveryCode: string };
  posterToken: string;
  /** Opens the report that came by that poster. */
  receipt: string;
}

/** `device.json`: a reporter's phone, offline with work in hand. */
export interface StoredDevice {
  serverUrl: string;
  signedIn: SignedIn;
  scope: string;
  /** What the engine stored, by key within the scope. */
  storage: Record<string, string>;
  /** In base64, by media id. */
  files: Record<string, { content: string; storedAt: number }>;
  /** The ids of an incident in the copy, of one in the queue, and of an unfinished form. */
  ids: { synced: string; queued: string; unfinished: string };
}
