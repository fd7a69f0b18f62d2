import type { Day } from '@incident/core/time/calendar';
import { parseTypedDay, type DaySpan } from '@incident/core/time/typed';
import { formatISO } from 'date-fns/formatISO';
import { lazy } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import { useText } from '../../../i18n/useText';
import { PickedField, type PickedValueProps } from './PickedField';

const Calendar = lazy(async () => ({ default: (await import('./pickers')).CalendarPicker }));

type Props = PickedValueProps & {
  /** Where the answer is expected, which gives a date its year if it is typed without one. */
  likely: DaySpan;
  max?: Day;
};

/** Holds a plain date, `2027-01-07`. `max` bounds the calendar only; the record's rules judge the value. */
export function DateField({ likely, max, ...field }: Props) {
  const t = useText('common');
  const format = useFormat();
  return (
    <PickedField
      {...field}
      parse={(typed) => parseTypedDay(typed, formatISO(Date.now(), { representation: 'date' }), likely)}
      format={(day) => format.date(day)}
      placeholder={t('dayPlaceholder')}
      unreadable={t('unreadableDay')}
      button={{ icon: 'calendar-outline', label: t('openCalendar') }}
      picker={(props) => <Calendar {...props} max={max} />}
    />
  );
}
