import { parseTypedTime } from '@incident/core/time/typed';
import { lazy } from 'react';
import { useText } from '../../../i18n/useText';
import { PickedField, type PickedValueProps } from './PickedField';

const Clock = lazy(async () => ({ default: (await import('./pickers')).ClockPicker }));

/** Holds a time of day as `HH:mm`. */
export function TimeField(field: PickedValueProps) {
  const t = useText('common');
  return (
    <PickedField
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
