import { optionsOf } from '../forms/definition';
import { Refusal } from '../problems';
import { fold } from '../text/fold';
import { spellingsOf } from '../text/languages';
import { yesNoUnknownLabels } from '../text/vocabulary';
import { meansNothing, withoutBrackets, wordKey } from './cells';
import { importLimits, LEAVE_EMPTY, NEW_SITE, type WordView } from './protocol';
import { listOf, wordSynonyms, yesNoSynonyms } from './synonyms';
import type { Target } from './targets';

/** Sites and people have names, in which a point or a dash can be all the difference. */
export const isNameList = ({ key }: Target) => key === 'site' || key === 'reporter';

const YES_OR_NO = new Map(
  (['yes', 'no'] as const).flatMap((code) =>
    [...spellingsOf(yesNoUnknownLabels[code]), ...listOf(yesNoSynonyms[code])].map(
      (word) => [wordKey(word), code] as const,
    ),
  ),
);
export const yesOrNo = (word: string) => YES_OR_NO.get(wordKey(word));

/** The words of one column, and the codes that they stand for. */
export class Words {
  private readonly known = new Map<string, string>();
  private readonly chosen = new Map<string, string>();
  private readonly seen = new Map<string, WordView>();
  private readonly keyOf: (text: string) => string;

  constructor(
    private readonly target: Target,
    chosen: Record<string, string> = {},
  ) {
    this.keyOf = isNameList(target) ? fold : wordKey;
    const options = optionsOf(target.question);
    const synonyms = target.question.type === 'ynu' ? yesNoSynonyms : wordSynonyms[target.key];
    const learn = (word: string, code: string) => {
      const key = this.keyOf(word);
      if (key && !this.known.has(key)) this.known.set(key, code);
    };
    for (const { code, label } of options) for (const word of spellingsOf(label)) learn(word, code);
    for (const { code, label } of options) {
      learn(code, code);
      if (isNameList(target)) continue;
      for (const word of spellingsOf(label)) learn(withoutBrackets(word), code);
      for (const word of synonyms && Object.hasOwn(synonyms, code) ? listOf(synonyms[code]) : [])
        learn(word, code);
    }

    const codes = [
      ...options.map(({ code }) => code),
      LEAVE_EMPTY,
      ...(target.key === 'site' ? [NEW_SITE] : []),
    ];
    for (const [word, code] of Object.entries(chosen)) {
      if (!codes.includes(code)) throw new Refusal('invalid', { field: `words.${target.key}.${word}` });
      this.chosen.set(fold(word), code);
    }
  }

  codeOf(word: string): string | undefined {
    return (
      this.chosen.get(fold(word)) ??
      this.known.get(this.keyOf(word)) ??
      (meansNothing(word) ? LEAVE_EMPTY : undefined)
    );
  }

  /** A cell can hold several picks, and a pick's label can hold a comma. */
  split(text: string): string[] {
    if (this.target.question.type !== 'many') return [text];
    return text
      .split(/[;|\n]/)
      .flatMap((part) => (this.codeOf(part) === undefined ? part.split(',') : part))
      .map((word) => word.trim())
      .filter(Boolean);
  }

  /** The entry for this word, which all its spellings share. */
  entry(word: string): WordView {
    const key = fold(word);
    let entry = this.seen.get(key);
    if (!entry) this.seen.set(key, (entry = { word, rows: 0, code: this.codeOf(word) }));
    return entry;
  }

  all(): WordView[] {
    return [...this.seen.values()];
  }

  /** Those that still need a meaning first, then the most frequent. */
  listed(): WordView[] {
    const isOpen = ({ code }: WordView) => Number(code === undefined);
    return this.all()
      .filter(({ rows }) => rows > 0)
      .sort((a, b) => isOpen(b) - isOpen(a) || b.rows - a.rows)
      .slice(0, importLimits.listedWords);
  }
}
