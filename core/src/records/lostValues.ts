import { z } from 'zod';

export interface Overwritten {
  field: string;
  /** The value that lost, whichever side it came from. `null` is an empty field. */
  value: unknown;
}

/** A record that has no thread keeps the values that lost a conflict itself, until an editor clears them. */
export interface KeepsLostValues {
  lostValues?: Overwritten[];
}

/** Only the server writes them. Whatever a client sends is passed over, except `null`, which clears them. */
export const lostValuesSchema = z.custom<Overwritten[]>();
