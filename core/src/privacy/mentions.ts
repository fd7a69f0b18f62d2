import { ERASED } from '../records/erasure';
import { fold } from '../text/fold';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const PARTICLES = new Set([
  'van',
  'der',
  'den',
  'het',
  'ten',
  'ter',
  'von',
  'the',
  'and',
  'dhr',
  'mevr',
  'mrs',
]);
const EXCERPT_MARGIN = 60;

export const wordsIn = (text: string): string[] => fold(text).match(WORD) ?? [];

/** The same for "Piet de Vries" and "Vries, Piet de". */
export const nameKey = (name: string) => wordsIn(name).sort().join(' ');

const isName = (term: string) => !/[@\d]/.test(term);
const digitsOf = (term: string) => (/^[\d\s()+./-]{8,}$/.test(term) ? [[term.replace(/\D/g, '')]] : []);

/** Finds a person's names, addresses and numbers in texts: as whole words, whatever their case and accents. */
export class Mentions {
  private readonly phrases: string[][];

  /** `inPart` also takes a first name or a surname on its own. */
  constructor(terms: readonly string[], { inPart = false } = {}) {
    const parts = (inPart ? terms.filter(isName) : [])
      .flatMap(wordsIn)
      .filter((word) => word.length > 2 && !PARTICLES.has(word));
    this.phrases = [...terms.map(wordsIn), ...terms.flatMap(digitsOf), ...parts.map((word) => [word])]
      .filter((words) => words.length > 0)
      .sort((a, b) => b.length - a.length);
  }

  private spansIn(text: string): [start: number, end: number][] {
    const folded = fold(text);
    const phrases = this.phrases.filter((words) => words.every((word) => folded.includes(word)));
    if (phrases.length === 0) return [];
    const found = [...text.matchAll(WORD)];
    const words = found.map(([word]) => fold(word));
    const spans: [number, number][] = [];
    for (let at = 0; at < words.length; at++) {
      const phrase = phrases.find((one) => one.every((word, index) => words[at + index] === word));
      if (!phrase) continue;
      const [first, last] = [found[at]!, found[at + phrase.length - 1]!];
      spans.push([first.index, last.index + last[0].length]);
      at += phrase.length - 1;
    }
    return spans;
  }

  /** The words around the first mention. Undefined if there is none. */
  excerptOf(text: string): string | undefined {
    const [span] = this.spansIn(text);
    if (!span) return undefined;
    const [start, end] = [Math.max(0, span[0] - EXCERPT_MARGIN), span[1] + EXCERPT_MARGIN];
    return `${start > 0 ? '…' : ''}${text.slice(start, end).replace(/\s+/g, ' ')}${end < text.length ? '…' : ''}`;
  }

  masked(text: string): string {
    return this.spansIn(text).reduceRight(
      (rest, [start, end]) => rest.slice(0, start) + ERASED + rest.slice(end),
      text,
    );
  }
}
