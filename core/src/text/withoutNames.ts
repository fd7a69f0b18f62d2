import { fold } from './fold';
import { partsOfName, WORD } from './nameParts';

/**
 * Gives a function that puts `mark` for each word of these names. Many names are also plain words, so one in
 * small letters goes only with `anyCase`: for a text that is known to be about these very people.
 */
export function withoutNames(
  names: readonly string[],
  mark: string,
  anyCase = false,
): (text: string) => string {
  const parts = new Set(names.flatMap(partsOfName));
  // Dutch writes "Piet's hand" as "Piets hand".
  const isPart = (folded: string) => parts.has(folded) || parts.has(folded.replace(/s$/, ''));
  const isName = (word: string) => isPart(fold(word)) && (anyCase || word !== word.toLowerCase());
  return (text) => text.replace(WORD, (word) => (isName(word) ? mark : word));
}
