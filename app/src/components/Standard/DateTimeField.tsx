import { formatDate } from '@incident/core/text/format';
import { dayIn, instantIn } from '@incident/core/time/calendar';
import { useEffect, useState } from 'react';
import { standardText } from '../../i18n/standard';
import { useText } from '../../i18n/useText';
import { useOrganisation } from '../../store/records';
import { DateField } from '../DateField';
import { Field } from '../Field';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { TimeField } from '../TimeField';
import type { TypedValueProps } from '../TypedField';

type Halves = { day?: string; time?: string };

/** An instant, entered as a date and a time in the organisation's zone. */
export function DateTimeField({ value, onChange, onUnreadable, label, hint, error }: TypedValueProps) {
  const t = useText(standardText);
  const { timeZone } = useOrganisation();
  const [partial, setPartial] = useState<Halves>({});
  const halves: Halves = value
    ? { day: dayIn(timeZone, value), time: formatDate(value, 'time', 'en', timeZone) }
    : partial;

  function change(edit: Halves): void {
    const { day, time } = { ...halves, ...edit };
    setPartial({ day, time });
    if (!day || !time) return onChange(undefined);
    const [hours, minutes] = time.split(':').map(Number);
    onChange(new Date(instantIn(timeZone, day, hours, minutes)).toISOString());
  }

  const isHalf = !halves.day !== !halves.time;
  useEffect(() => onUnreadable?.(isHalf), [onUnreadable, isHalf]);
  return (
    <Field label={label} hint={isHalf ? t('dateAndTime') : hint} error={error}>
      <Row wrap align="flex-start">
        <Stack grow style={{ minWidth: '52%' }}>
          <DateField
            hideLabel
            label={t('dateOf', { label })}
            value={halves.day}
            onChange={(day) => change({ day })}
          />
        </Stack>
        <Stack grow style={{ minWidth: '42%' }}>
          <TimeField
            hideLabel
            label={t('timeOf', { label })}
            value={halves.time}
            onChange={(time) => change({ time })}
          />
        </Stack>
      </Row>
    </Field>
  );
}
