import { z } from 'zod';
import type { WriteContext } from '../kinds/kind';
import type { Change, Overwritten } from '../sync/protocol';

/** A record that has no thread keeps the values that lost a conflict itself, until an editor clears them. */
export interface KeepsLostValues {
  lostValues?: Overwritten[];
}

const MOST_KEPT = 10;

/** Only the server writes them. Whatever a client sends is passed over, except `null`, which clears them. */
export const lostValuesSchema = z.custom<Overwritten[]>();

/** Nobody clears a value that they have not been shown. */
export function passOverLostValues(
  values: Map<string, unknown>,
  { entity, recordId, base = 0 }: Change,
  { authority }: WriteContext,
): void {
  if (!values.has('lostValues')) return;
  const lostAt = authority?.stampsOf(entity, recordId)?.lostValues?.version ?? 0;
  if (values.get('lostValues') !== null || lostAt > base) values.delete('lostValues');
}

export function keepLostValues(record: KeepsLostValues, overwritten: readonly Overwritten[]): void {
  if (overwritten.length)
    record.lostValues = [...(record.lostValues ?? []), ...overwritten].slice(-MOST_KEPT);
}
