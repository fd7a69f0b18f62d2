import { formatDate } from '@incident/core/text/format';
import { addDays, dayIn, type Day } from '@incident/core/time/calendar';
import { useMemo, useSyncExternalStore } from 'react';
import { useLanguage } from '../i18n/language';
import { useText } from '../i18n/useText';
import { useOrganisation } from '../store/records';
import { everyMinute } from './useNow';

/** The date in the organisation's zone. It moves on at midnight, so that actions turn overdue on screen. */
export function useToday(): Day {
  const { timeZone } = useOrganisation();
  return useSyncExternalStore(everyMinute, () => dayIn(timeZone, Date.now()));
}

/** Words for instants and days, in the reader's language and the organisation's zone. */
export function useDates() {
  const t = useText('list');
  const language = useLanguage();
  const { timeZone } = useOrganisation();
  const today = useToday();
  return useMemo(() => {
    const dayOf = (instant: string) => dayIn(timeZone, instant);
    const time = (instant: string) => formatDate(instant, 'time', language, timeZone);
    const date = (day: Day) => formatDate(day, 'date', language);
    const isThisYear = (day: Day) => day.slice(0, 4) === today.slice(0, 4);
    const near = (day: Day) =>
      day === today ? t('today') : day === addDays(today, -1) ? t('yesterday') : undefined;
    const short = (day: Day) => (isThisYear(day) ? formatDate(day, 'dayMonth', language) : date(day));
    return {
      today,
      dayOf,
      time,
      date,
      short,
      full: (instant: string) => formatDate(instant, 'dateTime', language, timeZone),
      heading: (day: Day) =>
        near(day) ?? (isThisYear(day) ? formatDate(day, 'weekday', language) : date(day)),
      recent: (instant: string) => `${near(dayOf(instant)) ?? short(dayOf(instant))}, ${time(instant)}`,
      brief: (instant: string) =>
        dayOf(instant) === today ? time(instant) : (near(dayOf(instant)) ?? short(dayOf(instant))),
    };
  }, [t, language, timeZone, today]);
}
