import { languages, type Language } from '@incident/core/text/define';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

export const asLanguage = (code: string | null | undefined) =>
  languages.find((language) => language === code);

const deviceLanguage = () =>
  getLocales()
    .map((locale) => asLanguage(locale.languageCode))
    .find(Boolean) ?? 'en';

const useLanguageStore = create<Language>(deviceLanguage);

export const useLanguage = (): Language => useLanguageStore();
export const currentLanguage = (): Language => useLanguageStore.getState();
export const showLanguage = (language: Language) => useLanguageStore.setState(language, true);

export const languageNames: Record<Language, string> = { en: 'English', nl: 'Nederlands' };
