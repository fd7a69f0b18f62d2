import * as registered from '../locales';
import type { Locale } from '../locales/locale';

/** Any language that has a catalogue, the partial ones too. */
export type LanguageCode = keyof typeof registered;

/** A language that a member can choose. */
export type Language = {
  [Code in LanguageCode]: (typeof registered)[Code]['complete'] extends true ? Code : never;
}[LanguageCode];

export const locales: Record<LanguageCode, Locale> & Record<Language, Required<Locale>> = { ...registered };
export const languageCodes = Object.keys(locales) as LanguageCode[];
export const languages = languageCodes.filter((code): code is Language => locales[code].complete);

/** One piece of wording, in whichever language it is read: `phrase[language]`. */
export type Phrase = Readonly<Record<Language, string>>;

/** Worded when it is read, since the web app may load that language later. */
export function phraseFrom(word: (language: Language) => string): Phrase {
  const phrase = {};
  for (const language of languages)
    Object.defineProperty(phrase, language, { enumerable: true, get: () => word(language) });
  return phrase as Phrase;
}

export const inEveryLanguage = (name: string): Phrase => phraseFrom(() => name);

export const spellingsOf = (phrase: Partial<Phrase>): string[] =>
  languages.flatMap((language) => phrase[language] || []);
