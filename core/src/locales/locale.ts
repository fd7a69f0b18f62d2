import type { Locale as DateLocale } from 'date-fns';

/** One language. Its catalogues are i18next JSON files, by namespace. */
export interface Locale {
  /** In the language itself. */
  name: string;
  /** A complete language can be chosen in Settings. English fills the gaps of a partial one. */
  complete: boolean;
  /** A complete language has it. */
  dates?: DateLocale;
  /** Words that are also read back from what people type, so every device has them in every language. */
  recognised?: Record<'options' | 'vocabulary', Record<string, string>>;
  /** All other catalogues. The web build puts a loader in their place (scripts/web/firstLoad.mjs). */
  words: object;
}
