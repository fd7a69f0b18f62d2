import { hash } from 'node:crypto';
import { meansNothing } from '@incident/core/imports/cells';
import { identityOf, referenceKey, type Identified } from '@incident/core/imports/identity';
import { fold } from '@incident/core/text/fold';
import { dayIn } from '@incident/core/time/calendar';

/** Short enough to hold one for each of an organisation's incidents in memory. */
const digest = (text: string) => hash('sha256', text, 'buffer').toString('base64url', 0, 15);

export const fingerprint = (...parts: Parameters<typeof identityOf>) => digest(identityOf(...parts));

/** What a corrected row may still share with its incident. */
export interface Likeness {
  reference: string;
  day: string;
  title: string;
}

export function likenessOf(
  { reference, occurredAt, title }: Identified,
  timeZone: string,
): Likeness | undefined {
  if (!reference || meansNothing(reference)) return undefined;
  return { reference: referenceKey(reference), day: dayIn(timeZone, occurredAt), title: digest(fold(title)) };
}
