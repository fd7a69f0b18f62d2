import type { Injury } from '../records/injury';
import type { Language } from '../text/languages';
import { compareCodes } from '../text/order';
import { translator } from '../text/translate';

export const inOrderOfRecording = (injuries: readonly Injury[]) =>
  [...injuries].sort(
    (a, b) => (a.personNumber ?? 0) - (b.personNumber ?? 0) || compareCodes(a.createdAt, b.createdAt),
  );

/** Which of the incident's people this is, from 1. */
export const positionOf = (injury: Injury, people: readonly Injury[]) =>
  injury.personNumber ?? inOrderOfRecording(people).findIndex(({ id }) => id === injury.id) + 1;

/** "Injured person 2 (Piet Bos)". It holds a name, so it is health data. */
export function personTitle(
  { position, injury }: { position: number; injury: Injury },
  language: Language,
): string {
  const title = translator('forms', language)('person', { number: position });
  return injury.personName ? `${title} (${injury.personName})` : title;
}
