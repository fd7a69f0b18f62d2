import { formatDate } from '@incident/core/text/format';
import { dayIn, instantIn } from '@incident/core/time/calendar';
import type { DaySpan } from '@incident/core/time/typed';
import { useRef } from 'react';
import { useDates } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { useOrganisation } from '../../store/records';
import { discardTyped, keepTyped, readTyped, useTyped } from '../../store/typing';
import { DateField } from '../shared/typing/DateField';
import { Field } from '../kit/Field';
import type { PickedValueProps } from '../shared/typing/PickedField';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { TimeField } from '../shared/typing/TimeField';
import { WaysOut } from '../shared/typing/TypedField';

type Halves = { day?: string; time?: string };
type Props = PickedValueProps & { likely: DaySpan };

/** An instant, entered as a date and a time in the organisation's zone. One without the other is half-typed. */
export function DateTimeField({ name, value, onChange, likely, label, hint, error }: Props) {
  const t = useText('standard');
  const { timeZone } = useOrganisation();
  const dates = useDates();
  const half = useTyped<Halves>(name);
  const saving = useRef<Halves>(undefined);
  const saved: Halves = value
    ? { day: dayIn(timeZone, value), time: formatDate(value, 'time', 'en', timeZone) }
    : {};
  const halves = half ?? saved;

  async function change(edit: Halves): Promise<void> {
    const next = { ...(saving.current ?? readTyped<Halves>(name) ?? saved), ...edit };
    const { day, time } = next;
    if (!day !== !time) return keepTyped(name, next);
    const [hours, minutes] = time?.split(':').map(Number) ?? [];
    saving.current = next;
    try {
      await onChange(day && new Date(instantIn(timeZone, day, hours, minutes)).toISOString());
      keepTyped(name, undefined);
    } finally {
      saving.current = undefined;
    }
  }

  return (
    <Field label={label} hint={half ? t('dateAndTime') : hint} error={error}>
      <Row wrap align="flex-start">
        <Stack grow style={{ minWidth: '52%' }}>
          <DateField
            hideLabel
            name={`${name}/day`}
            label={t('dateOf', { label })}
            likely={likely}
            value={halves.day}
            onChange={(day) => change({ day })}
          />
        </Stack>
        <Stack grow style={{ minWidth: '42%' }}>
          <TimeField
            hideLabel
            name={`${name}/time`}
            label={t('timeOf', { label })}
            value={halves.time}
            onChange={(time) => change({ time })}
          />
        </Stack>
      </Row>
      {half && value && <WaysOut stands={dates.full(value)} onDiscard={() => discardTyped(name)} />}
    </Field>
  );
}
