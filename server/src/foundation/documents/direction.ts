import bidiFactory from 'bidi-js';

export const bidi = bidiFactory();

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

export const hasRightToLeft = (text: string) => RIGHT_TO_LEFT.test(text);

/** By most of its letters, not its first: a Dutch sentence may start with an Arabic name. */
export function readsRightToLeft(line: string): boolean {
  if (!hasRightToLeft(line)) return false;
  const letters = line.match(/\p{L}/gu) ?? [];
  return 2 * letters.filter(hasRightToLeft).length > letters.length;
}

const LONGEST_NAME = 40;

/** A name stays in line with the column that it stands in. Sentences start from their own side. */
export const alignsRight = (line: string, wholeText: string) =>
  wholeText.length > LONGEST_NAME && readsRightToLeft(line);

/** The Unicode bidirectional algorithm's level of each UTF-16 unit. An odd one runs from right to left. */
export const levelsOf = (line: string) =>
  bidi.getEmbeddingLevels(
    // The library reads half of an emoji as a Latin letter.
    line.replace(/\p{Cs}|[\u{1F000}-\u{1FAFF}\u{E0000}-\u{E007F}]/gu, (sign) => '*'.repeat(sign.length)),
    readsRightToLeft(line) ? 'rtl' : 'ltr',
  );
