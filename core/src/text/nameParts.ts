import { fold } from './fold';

export const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** Particles, titles and joining words. They stand in many names, and tell nobody apart. */
const COMMON = new Set(
  'van der den het ten ter von de te in op el al le la du da di the and en dhr mevr mw mr mrs ms dr'.split(
    ' ',
  ),
);

export const wordsIn = (text: string): string[] => fold(text).match(WORD) ?? [];

/** The words that may stand for a name on their own. An initial or a number does not. */
export const partsOfName = (name: string): string[] =>
  wordsIn(name).filter((word) => word.length > 1 && !COMMON.has(word) && !/\d/.test(word));
