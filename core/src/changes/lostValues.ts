import type { WriteContext } from '../kinds/kind';
import type { KeepsLostValues, Overwritten } from '../records/lostValues';
import type { Change } from '../sync/protocol';

const MOST_KEPT = 10;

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
