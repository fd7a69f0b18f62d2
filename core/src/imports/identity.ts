import type { Incident } from '../records/incident';
import { fold } from '../text/fold';
import { MINUTE, wallClock } from '../time/calendar';

export type Identified = Pick<Incident, 'occurredAt' | 'title' | 'category' | 'reference'> &
  Partial<Pick<Incident, 'description'>>;

/** A spreadsheet takes 007 for the number 7, and a script writes that as 7.0. */
const plainReference = (reference = '') =>
  /^\d+(?:[.,]0+)?$/.test(reference) ? reference.replace(/^0+|[.,]0+$/g, '') : reference;

/** On the wall's clock, because a file cannot tell apart the two hours of the night on which it goes back. */
const minuteOf = (occurredAt: string, timeZone: string) =>
  Math.floor(wallClock(timeZone, occurredAt).getTime() / MINUTE);

/** By which a corrected row finds its incident. */
export const referenceKey = (reference: string | undefined) => fold(plainReference(reference));

/**
 * What makes two rows, or a row and an incident, the same. It holds nothing that saving a file again can
 * change, and nothing that a register fills in later, such as severity or status.
 */
export function identityOf(incident: Identified, siteName: string | undefined, timeZone: string): string {
  const { occurredAt, title, description, reference, category } = incident;
  return [
    minuteOf(occurredAt, timeZone),
    category,
    ...[title, description, plainReference(reference), siteName].map((text) => fold(text ?? '')),
  ].join('\n');
}
