import { ERASED } from '../records/erasure';
import { fold } from '../text/fold';
import { partsOfName, WORD, wordsIn } from '../text/nameParts';

const EXCERPT_MARGIN = 60;

/** The same for "Piet de Vries" and "Vries, Piet de". */
export const nameKey = (name: string) => wordsIn(name).sort().join(' ');

const isName = (term: string) => !/[@\d]/.test(term);
const digitsOf = (term: string) => (/^[\d\s()+./-]{8,}$/.test(term) ? [[term.replace(/\D/g, '')]] : []);

const partsOf = (term: string) => (isName(term) ? partsOfName(term) : []);

interface Options {
  /** Also takes a first name or a surname on its own. */
  inPart?: boolean;
  /** More terms, of people whom the text is hardly about. A part of those counts only if written as a name. */
  bystanders?: readonly string[];
}

/** Finds a person's names, addresses and numbers in texts: as whole words, whatever their case and accents. */
export class Mentions {
  private readonly phrases: string[][];
  private readonly doubtful: Set<string>;
  private readonly firstNames: Set<string | undefined>;

  constructor(terms: readonly string[], { inPart = false, bystanders = [] }: Options = {}) {
    const all = [...terms, ...bystanders];
    const parts = inPart ? all.flatMap(partsOf) : [];
    this.phrases = [...all.map(wordsIn), ...all.flatMap(digitsOf), ...parts.map((word) => [word])]
      .filter((words) => words.length > 0)
      .sort((a, b) => b.length - a.length);
    const certain = terms.flatMap(partsOf);
    this.doubtful = new Set(bystanders.flatMap(partsOf).filter((word) => !certain.includes(word)));
    this.firstNames = new Set(bystanders.map((term) => partsOf(term)[0]));
  }

  /** "Post fell over" and "a bent post" do not name the Ann Post who closed the report. */
  private isPlainWord(written: string, opensText: boolean): boolean {
    const word = fold(written);
    return (
      this.doubtful.has(word) && (!/^\p{Lu}/u.test(written) || (opensText && !this.firstNames.has(word)))
    );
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
      if (!phrase || (phrase.length === 1 && this.isPlainWord(found[at]![0], at === 0))) continue;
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
