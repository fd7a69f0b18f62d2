import { useLanguage } from '../i18n/language.guest';

/** In the phone's own zone. The day comes before the month in English too. */
export function useTime(): (instant: string) => string {
  const language = useLanguage();
  const format = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return (instant) => format.format(new Date(instant));
}
