import { z } from 'zod';
import type { Overwritten } from './protocol';

/** A record that has no thread keeps the values that lost a conflict itself, until an editor clears them. */
export interface KeepsLostValues {
  lostValues?: Overwritten[];
}

const MOST_KEPT = 10;

/** Only the server writes them. Whatever a client sends is passed over, except `null`, which clears them. */
export const lostValuesSchema = z.custom<Overwritten[]>();

export function passOverLostValues(values: Map<string, unknown>): void {
  if (values.get('lostValues') !== null) values.delete('lostValues');
}

export function keepLostValues(record: KeepsLostValues, overwritten: readonly Overwritten[]): void {
  if (overwritten.length)
    record.lostValues = [...(record.lostValues ?? []), ...overwritten].slice(-MOST_KEPT);
}
