import { z } from 'zod';
import { fold } from '../text/fold';
import type { Test } from './params';

export const MAX_QUERY_LENGTH = 200;
export const queryParam = z.string().max(MAX_QUERY_LENGTH);

/** All but `#`, which marks a number. */
const PUNCTUATION = /[!"%&'()*+,\-./:;<=>?@[\\\]^_`{|}~«»¿¡\u2010-\u2027]+/g;

/** Text as it is searched: "P-24/07" and "B.V." read as "p2407" and "bv". */
export const searchable = (text: string): string => fold(text).replace(PUNCTUATION, '');

interface Word {
  /** Written as one, and written apart. */
  forms: string[];
  number?: number;
}

function wordsOf(query = ''): Word[] {
  const typed = fold(query)
    .replace(/#(?: |$)/g, (hash) => (hash === '#' ? '' : '#'))
    .split(/ |[,;](?!\d)/)
    .filter(Boolean);
  const words = typed.flatMap((word): Word | [] => {
    const parts = word.split(PUNCTUATION).filter(Boolean);
    if (parts.length === 0) return [];
    const digits = /^#?(\d+)$/.exec(parts.join(' '))?.[1];
    return {
      forms: [...new Set([parts.join(''), parts.join(' ')])],
      number: digits ? Number(digits) : undefined,
    };
  });
  // Punctuation alone finds nothing, rather than everything.
  return words.length > 0 ? words : typed.map((word) => ({ forms: [word] }));
}

/** The number that a query consists of, if it does. */
export function numberAskedFor(query: string | undefined): number | undefined {
  const [word, another] = wordsOf(query);
  return another ? undefined : word?.number;
}

/**
 * One test per word. `12` finds number 12 and any text with 12 in it; `#12` finds the number, or that very text.
 * Each of `texts` gives a `searchable` text.
 */
export function wordTests<R>(
  query: string | undefined,
  numberOf: (record: R) => number | undefined,
  texts: readonly ((record: R) => string)[],
): Test<R>[] {
  return wordsOf(query).map(({ forms, number }) => (record) => {
    for (const textOf of texts) {
      const text = textOf(record);
      for (const form of forms) if (text.includes(form)) return true;
    }
    return number !== undefined && numberOf(record) === number;
  });
}

/** A record never changes in place, so its text is made once, and forgotten with it. */
export function keptText<R extends object>(partsOf: (record: R) => readonly (string | undefined)[]) {
  const texts = new WeakMap<R, string>();
  return (record: R): string => {
    let text = texts.get(record);
    if (text === undefined) texts.set(record, (text = searchable(partsOf(record).join(' '))));
    return text;
  };
}
