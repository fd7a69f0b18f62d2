import { problem } from '@incident/core/problems';
import type { ReportForm } from '@incident/core/report/form';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { useState } from 'react';
import { commonText } from '../../i18n/common';
import { circumstanceText } from '../../i18n/report';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { Chip } from '../Chip';
import { DateField } from '../DateField';
import { PillButton } from '../PillButton';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { TimeField } from '../TimeField';

type Props = {
  occurredAt: string;
  error?: string;
  onChange: (instant: number, time: ReportForm['time']) => void;
  onClose: () => void;
};

const MINUTES_AGO = [15, 30, 60, 120, 240];
const dayOf = (instant: string | number | Date) => format(instant, 'yyyy-MM-dd');

/** Days and times are those on the user's own wall: the device's zone. */
export function TimeSheet({ occurredAt, error, onChange, onClose }: Props) {
  const t = useText(circumstanceText);
  const common = useText(commonText);
  const describe = useProblemText();
  const [today] = useState(() => dayOf(Date.now()));
  const [day, setDay] = useState<string | undefined>(dayOf(occurredAt));
  const [time, setTime] = useState<string | undefined>(format(occurredAt, 'HH:mm'));
  const missing = describe(problem('required'));

  function pick(pickedDay: string | undefined, pickedTime: string | undefined) {
    setDay(pickedDay);
    setTime(pickedTime);
    if (pickedDay && pickedTime) onChange(parseISO(`${pickedDay}T${pickedTime}`).getTime(), 'picked');
  }

  function goBack(minutes: number) {
    onChange(subMinutes(new Date(), minutes).getTime(), minutes ? 'ago' : 'now');
    onClose();
  }

  return (
    <Sheet
      title={t('when')}
      onClose={onClose}
      footer={<PillButton label={common('done')} disabled={!day || !time} onPress={onClose} />}
    >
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
        <Chip label={t('yesterday')} onPress={() => pick(dayOf(subDays(parseISO(today), 1)), time)} />
      </Row>
      <DateField
        label={t('date')}
        value={day}
        max={today}
        onChange={(picked) => pick(picked, time)}
        error={day !== today ? (day ? error : missing) : undefined}
      />
      <TimeField
        label={t('time')}
        value={time}
        onChange={(picked) => pick(day, picked)}
        error={time ? (day === today ? error : undefined) : missing}
      />
    </Sheet>
  );
}
