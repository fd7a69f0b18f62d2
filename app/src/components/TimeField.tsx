import { parseTypedTime } from '@incident/core/time/typed';
import { lazy } from 'react';
import { commonText } from '../i18n/common';
import { useText } from '../i18n/useText';
import { TypedField, type TypedValueProps } from './TypedField';

const Clock = lazy(async () => ({ default: (await import('./pickers')).ClockPicker }));

/** Holds a time of day as `HH:mm`. */
export function TimeField(field: TypedValueProps) {
  const t = useText(commonText);
  return (
    <TypedField
      {...field}
      parse={parseTypedTime}
      format={(time) => time}
      placeholder={t('timePlaceholder')}
      unreadable={t('unreadableTime')}
      button={{ icon: 'time-outline', label: t('openClock') }}
      picker={(props) => <Clock {...props} />}
    />
  );
}
