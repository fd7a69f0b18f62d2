import { keep, readKept, useKept } from './kept';

/** What is written in an incident's thread and not sent yet. */
type Unsent = { text: string; photoPaths: string[] };

const blank: Unsent = { text: '', photoPaths: [] };
const nameOf = (incidentId: string) => `message/${incidentId}`;

export const readUnsentMessage = (incidentId: string) => readKept<Unsent>(nameOf(incidentId)) ?? blank;
export const useUnsentMessage = (incidentId: string) => useKept<Unsent>(nameOf(incidentId))[0] ?? blank;

export function changeUnsentMessage(
  incidentId: string,
  change: (unsent: Unsent) => Partial<Unsent>,
): Promise<void> {
  const before = readUnsentMessage(incidentId);
  const after = { ...before, ...change(before) };
  return keep(nameOf(incidentId), after.text || after.photoPaths.length ? after : undefined);
}

export const addMessagePhoto = (incidentId: string, path: string) =>
  changeUnsentMessage(incidentId, ({ photoPaths }) => ({ photoPaths: [...photoPaths, path] }));
