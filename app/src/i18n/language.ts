import '../device/pluralRules';
import { languages, type Language } from '@incident/core/text/languages';
import { i18n, loadLanguage } from '@incident/core/text/translate';
import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { setI18n } from 'react-i18next';

export const asLanguage = (code: string | null | undefined) =>
  languages.find((language) => language === code);

export const deviceLanguage = () =>
  getLocales()
    .map((locale) => asLanguage(locale.languageCode))
    .find(Boolean) ?? 'en';

let wanted = deviceLanguage();
setI18n(i18n);
void i18n.changeLanguage(wanted);

export const currentLanguage = (): Language => asLanguage(i18n.language) ?? 'en';

function onLanguageChanged(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => void i18n.off('languageChanged', listener);
}

/** Much lighter than `useTranslation`, which counts in every row of a list. */
export const useLanguage = (): Language => useSyncExternalStore(onLanguageChanged, currentLanguage);

/** Fails, and changes nothing, when the web app cannot fetch the words. */
export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  await loadLanguage(language);
  // A later choice may have overtaken this one.
  if (wanted === language) await i18n.changeLanguage(language);
}
