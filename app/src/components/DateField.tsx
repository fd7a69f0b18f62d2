import type { Day } from '@incident/core/time/calendar';
import { parseTypedDay } from '@incident/core/time/typed';
import { formatISO } from 'date-fns/formatISO';
import { lazy } from 'react';
import { commonText } from '../i18n/common';
import { useFormat } from '../i18n/useFormat';
import { useText } from '../i18n/useText';
import { TypedField, type TypedValueProps } from './TypedField';

const Calendar = lazy(async () => ({ default: (await import('./pickers')).CalendarPicker }));

/** Holds a plain date, `2027-01-07`. `min` and `max` bound the calendar only; the record's rules judge the value. */
export function DateField({ min, max, ...field }: TypedValueProps & { min?: Day; max?: Day }) {
  const t = useText(commonText);
  const format = useFormat();
  return (
    <TypedField
      {...field}
      parse={(typed) => parseTypedDay(typed, formatISO(Date.now(), { representation: 'date' }))}
      format={(day) => format.date(day)}
      placeholder={t('dayPlaceholder')}
      unreadable={t('unreadableDay')}
      button={{ icon: 'calendar-outline', label: t('openCalendar') }}
      picker={(props) => <Calendar {...props} min={min} max={max} />}
    />
  );
}
