import type { Incident } from '@incident/core/records/incident';
import { hasKnownTime } from '@incident/core/rules/occurrence';
import { formatDate } from '@incident/core/text/format';
import { addDays, dayIn, isOwnClock, type Day } from '@incident/core/time/calendar';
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

type Occurrence = Pick<Incident, 'occurredAt' | 'importId'>;

const cityOf = (timeZone: string) => timeZone.replace(/.*\//, '').replaceAll('_', ' ');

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
    /** The name of the organisation's zone, if the device's clock reads differently at that instant. */
    const otherZone = (instant: string) =>
      isOwnClock(timeZone, instant) ? undefined : t('zone', { city: cityOf(timeZone) });
    function full(instant: string) {
      const zone = otherZone(instant);
      return formatDate(instant, 'dateTime', language, timeZone) + (zone ? ` (${zone})` : '');
    }
    const hasTime = (incident: Occurrence) => hasKnownTime(incident, timeZone);
    const occurred = (incident: Occurrence) =>
      hasTime(incident) ? full(incident.occurredAt) : date(dayOf(incident.occurredAt));
    return {
      today,
      dayOf,
      time,
      date,
      short,
      otherZone,
      full,
      hasTime,
      occurred,
      /** An instant from a file that is being imported. */
      ofRegister: (occurredAt: string) => occurred({ occurredAt, importId: 'pending' }),
      heading: (day: Day) =>
        near(day) ?? (isThisYear(day) ? formatDate(day, 'weekday', language) : date(day)),
      recent: (instant: string) => `${near(dayOf(instant)) ?? short(dayOf(instant))}, ${time(instant)}`,
      brief: (instant: string) =>
        dayOf(instant) === today ? time(instant) : (near(dayOf(instant)) ?? short(dayOf(instant))),
    };
  }, [t, language, timeZone, today]);
}
