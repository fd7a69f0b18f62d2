import { z } from 'zod';
import type { Problem } from '../problems';
import type { BaseRecord } from '../records/base';
import type { Entity } from '../records/entities';
import type { Overwritten } from '../records/lostValues';
import { id, instant, text } from '../records/values';

export const syncLimits = {
  changes: 500,
  fieldsPerChange: 500,
  bodyBytes: 8 * 1024 * 1024,
  nesting: 16,
} as const;

/** What a screen, the API or an import wants changed. */
export interface Edit {
  entity: Entity;
  recordId: string;
  /** `put` unless stated. The first put of an id creates the record. */
  op?: 'put' | 'delete';
  /** Only what changed. An answer in a map is `map.key`, and `null` clears. */
  fields?: Record<string, unknown>;
  add?: Record<string, string[]>;
  remove?: Record<string, string[]>;
  /** `occurredAt` was read from the device's clock (true), or picked by the user (false). */
  fromClock?: boolean;
  /** The version that the editor saw. A device takes the one it holds, unless an editor that lay open states it. */
  base?: number;
  /** With a new `status`: the one that the editor saw. It tells starting an investigation from reopening it. */
  from?: string;
  /** Changes nothing if the record exists already, as when two people make the same thing under a derived id. */
  createOnly?: boolean;
}

export interface Change extends Edit {
  id: string;
  op: 'put' | 'delete';
  /** When it was made, on the device's clock. */
  at: string;
  /** An edit that must never create the record, though it has no `base`. */
  mustExist?: boolean;
  /** The server had acknowledged it before a restore. */
  resent?: boolean;
  /** The server mends the record, whatever its status. Not part of the wire format. */
  isRepair?: boolean;
}

const listEdits = z.record(z.string(), z.array(z.string()));

/** The shape of one change. Its entity and values are judged by `applyChange`. */
export const changeSchema = z.object({
  id,
  entity: z.string(),
  recordId: id,
  op: z.enum(['put', 'delete']),
  at: instant,
  base: z.int().nonnegative().optional(),
  from: text(40).optional(),
  mustExist: z.boolean().optional(),
  resent: z.boolean().optional(),
  createOnly: z.boolean().optional(),
  fromClock: z.boolean().optional(),
  // Not `z.record`, which would copy them.
  fields: z.custom<Record<string, unknown>>((value) => z.core.util.isPlainObject(value)).optional(),
  add: listEdits.optional(),
  remove: listEdits.optional(),
});

export const cursorSchema = z.string().max(8000);

/** Changes are parsed one by one, so that a malformed one does not stop the others. */
export const pushSchema = z.object({
  deviceId: text(100, 1),
  sentAt: instant,
  changes: z.array(z.looseObject({ id: z.string().max(100) })).max(syncLimits.changes),
  /** Asks for the `page` that a pull from this cursor would give after the push. */
  pull: z.object({ since: cursorSchema.optional() }).optional(),
});

export interface ChangeResult {
  id: string;
  status: 'applied' | 'rejected';
  number?: number;
  overwritten?: Overwritten[];
  /** Why the change's status step was left out, while the rest of it was applied. */
  dropped?: Problem;
  error?: Problem;
}

/** How far the organisation's store has come. A restore from backup starts a new epoch. */
export interface Watermark {
  epoch: string;
  version: number;
}

export interface PushReply {
  results: ChangeResult[];
  /** A copy that has been pulled up to here contains every applied change of this push. */
  pushed: Watermark;
  /** If it was asked for, and others' news is little. It leaves out the texts of this push: see `echo.ts`. */
  page?: PullReply;
}

/** Repeats the `cursor` of a page that has `more`, unless it is too long for a header. */
export const NEXT_CURSOR_HEADER = 'next-cursor';

export interface PullReply {
  cursor: string;
  more: boolean;
  /** The cursor was from another epoch, and this page starts from the beginning. */
  reset: boolean;
  /** By collection name. */
  records: Record<string, BaseRecord[]>;
  removed: { entity: Entity; id: string }[];
  /** Once `more` is false, the copy contains everything up to here. */
  pulled: Watermark;
  /** About how many records later pages hold. */
  remaining: number;
  /** Present while the server lacks files that it once had, and different when that list changes. */
  filesWanted?: string;
}
