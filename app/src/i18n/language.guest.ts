import { languageCodes, type LanguageCode } from '@incident/core/text/languages';
import { i18n } from '@incident/core/text/translate';
import { setI18n, useTranslation } from 'react-i18next';
import { useKept } from '../guest/kept';

const phoneLanguage =
  navigator.languages
    .map((tag) => languageCodes.find((code) => code === tag.toLowerCase().split('-')[0]))
    .find(Boolean) ?? 'en';

function show(language: LanguageCode = phoneLanguage) {
  if (language !== i18n.language) void i18n.changeLanguage(language);
  document.documentElement.lang = language;
}

setI18n(i18n);
show(useKept.getState().language);
useKept.subscribe(({ language }) => show(language));

/** On the guest page also a partial language. */
export const useLanguage = () => useTranslation().i18n.language as LanguageCode;
