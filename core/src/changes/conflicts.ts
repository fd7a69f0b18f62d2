import type { Kind } from '../kinds/kind';
import { kindOf } from '../kinds/kinds';
import type { AnyRecord } from '../records/entities';
import { ERASED, erasedKey } from '../records/erasure';
import { isDerivedId } from '../records/ids';
import type { Overwritten } from '../records/lostValues';
import type { Stamp, Stamps } from '../records/stamps';
import { distance } from '../rules/machines';
import type { Actor } from '../rules/permissions';
import type { Write } from './write';
import { valueAt } from './fields';

/** The key under which the last step backwards is stamped. */
export const REOPENED = 'status.back';

export function lastByOthers(stamp: Stamp | undefined, deviceId: string): Stamp | undefined {
  return stamp?.deviceId === deviceId ? stamp.rival : stamp;
}

function goesBack({ entity, before, after }: Write): boolean {
  const { machine } = kindOf(entity);
  const statusOf = (record: unknown) => (record as { status: string }).status;
  return machine !== undefined && distance(machine, statusOf(before), statusOf(after)) < 0;
}

/** A record's stamps after a write. Two devices can each create a derived id, and its first values then conflict. */
export function stampsAfter(
  stamps: Stamps | undefined,
  write: Write,
  stamp: Stamp,
  { via }: Actor,
): Stamps | undefined {
  const { id, before, after } = write;
  if (!after || (!before && !(via === 'app' && isDerivedId(id)))) return undefined;
  // A first status is no step.
  const fields = before ? write.fields : write.fields.filter((field) => field !== 'status');
  const keys = write.erased ? [...fields, ...write.erased.map(erasedKey)] : fields;
  const next = { ...stamps, ...Object.fromEntries(keys.map((key) => [key, stamp])) };
  if (!fields.includes('status') && !write.reopens) return next;
  for (const key of write.reopens || goesBack(write) ? ['status', REOPENED] : ['status']) {
    const last = lastByOthers(stamps?.[key], stamp.deviceId);
    next[key] = last
      ? { ...stamp, rival: { version: last.version, deviceId: last.deviceId, at: last.at } }
      : stamp;
  }
  return next;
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
    if (field === 'status' && kind.machine) continue;
    const erasedIn = stamps?.[erasedKey(field)]?.version ?? 0;
    // A name from before its erasure must not come back, not even as a value that lost.
    if (erasedIn > (editor.base ?? 0) && valueAt(stored, field) === ERASED) values.delete(field);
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
