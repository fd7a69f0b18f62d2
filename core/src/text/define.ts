export const languages = ['en', 'nl'] as const;
export type Language = (typeof languages)[number];

/** One piece of wording. Both languages are required, so a missing translation fails the type check. */
export type Phrase = Record<Language, string>;

export interface Text<Key extends string = string> {
  name: string;
  phrases: Record<Key, Phrase>;
}

/** A table of phrases in i18next's syntax: `{{name}}` for values, `_one` and `_other` for plurals. */
export function defineText<Key extends string>(name: string, phrases: Record<Key, Phrase>): Text<Key> {
  return { name, phrases };
}
