import type { Kind } from '../records/kind';
import type { AnyRecord } from '../records/kinds';
import { valueAt } from './fields';
import type { Overwritten } from './protocol';

/** Who last changed a field. `at` is on the corrected clock. */
export interface Stamp {
  version: number;
  deviceId: string;
  at: string;
}

/** By field. A field that still has the value it was created with has none. */
export type Stamps = Record<string, Stamp>;

export function withStamps(stamps: Stamps | undefined, fields: readonly string[], stamp: Stamp): Stamps {
  return { ...stamps, ...Object.fromEntries(fields.map((field) => [field, stamp])) };
}

interface Editor {
  deviceId: string;
  at: string;
  base: number | undefined;
}

/**
 * Last write wins, per field. Takes the fields that lose out of `values`, and returns every value that lost.
 * Only an edit that the editor had not seen is a conflict, so an edit made after seeing a value always beats it.
 */
export function settleConflicts(
  kind: Kind<AnyRecord>,
  stored: AnyRecord,
  stamps: Stamps | undefined,
  values: Map<string, unknown>,
  touched: readonly string[],
  editor: Editor,
): Overwritten[] {
  const overwritten: Overwritten[] = [];
  for (const field of touched) {
    const stamp = stamps?.[field];
    const unseen = stamp && stamp.deviceId !== editor.deviceId && stamp.version > (editor.base ?? 0);
    if (!unseen || !values.has(field) || kind.isAutomatic?.(stored, field)) continue;
    if (editor.at >= stamp.at) {
      overwritten.push({ field, value: valueAt(stored, field) ?? null });
    } else {
      overwritten.push({ field, value: values.get(field) });
      values.delete(field);
    }
  }
  return overwritten;
}
