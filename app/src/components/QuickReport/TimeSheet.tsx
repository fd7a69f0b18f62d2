import type { ReportInput } from '@incident/core/report/input';
import { monthsUntil } from '@incident/core/time/typed';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { useState } from 'react';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useText } from '../../i18n/useText';
import { discardTyped } from '../../store/typing';
import { Chip } from '../kit/Chip';
import { DateField } from '../shared/typing/DateField';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Sheet } from '../kit/Sheet';
import { TimeField } from '../shared/typing/TimeField';

type Props = {
  /** What typed text is kept under. */
  scope: string;
  occurredAt: string;
  /** An imported incident may have only a date. */
  timeUnknown: boolean;
  error?: string;
  /** `move` gets the time that the report has by then, since the date and the time may be given at once. */
  onChange: (move: (occurredAt: string) => number, time: ReportInput['time']) => void;
  onClose: () => void;
};

const MINUTES_AGO = [15, 30, 60, 120, 240];
const dayOf = (instant: string | number | Date) => format(instant, 'yyyy-MM-dd');
const halvesOf = (instant: string) => ({ day: dayOf(instant), time: format(instant, 'HH:mm') });

/** Days and times are those on the user's own wall: the device's zone. */
export function TimeSheet({ scope, occurredAt, timeUnknown, error, onChange, onClose }: Props) {
  const t = useText('circumstances');
  const common = useText('common');
  const [today] = useState(() => dayOf(Date.now()));
  const { day, time } = halvesOf(occurredAt);
  const done = useAfterTyping(scope, onClose);

  const pick = (picked: Partial<ReturnType<typeof halvesOf>>) =>
    onChange((current) => {
      const held = halvesOf(current);
      return parseISO(`${picked.day ?? held.day}T${picked.time ?? held.time}`).getTime();
    }, 'picked');

  function pickYesterday() {
    discardTyped(`${scope}/day`);
    pick({ day: dayOf(subDays(parseISO(today), 1)) });
  }

  function goBack(minutes: number) {
    discardTyped(scope);
    onChange(() => subMinutes(new Date(), minutes).getTime(), minutes ? 'ago' : 'now');
    onClose();
  }

  return (
    <Sheet title={t('when')} onClose={onClose} footer={<PillButton label={common('done')} onPress={done} />}>
      <Row wrap>
        <Chip label={t('now')} onPress={() => goBack(0)} />
        {MINUTES_AGO.map((minutes) => (
          <Chip
            key={minutes}
            label={
              minutes < 60 ? t('minutesAgo', { count: minutes }) : t('hoursAgo', { count: minutes / 60 })
            }
            onPress={() => goBack(minutes)}
          />
        ))}
        <Chip label={t('yesterday')} onPress={pickYesterday} />
      </Row>
      <DateField
        required
        name={`${scope}/day`}
        label={t('date')}
        likely={monthsUntil(today)}
        value={day}
        max={today}
        onChange={(picked) => pick({ day: picked })}
        error={day === today ? undefined : error}
      />
      <TimeField
        required={!timeUnknown}
        name={`${scope}/time`}
        label={t('time')}
        value={timeUnknown ? undefined : time}
        onChange={(picked) => pick({ time: picked })}
        error={day === today ? error : undefined}
      />
    </Sheet>
  );
}
