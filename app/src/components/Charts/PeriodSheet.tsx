import { resolveFilter } from '@incident/core/kpis/filter';
import type { Period } from '@incident/core/kpis/period';
import { day, parseOrRefuse } from '@incident/core/records/values';
import { yearFrom, yearUntil } from '@incident/core/time/typed';
import { useState } from 'react';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useAttempt } from '../../hooks/useAttempt';
import { useToday } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { DateField } from '../shared/typing/DateField';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';

const SCOPE = 'chartPeriod';

type Props = { period: Period; onChange: (period: Period) => void; onClose: () => void };

export function PeriodSheet({ period, onChange, onClose }: Props) {
  const t = useText('chartScreen');
  const [from, setFrom] = useState<string | undefined>(period.from);
  const [to, setTo] = useState<string | undefined>(period.to);
  const { run, errorFor } = useAttempt();
  const today = useToday();
  const apply = useAfterTyping(SCOPE, () =>
    run(() => {
      const dates = { from: parseOrRefuse(day, from, 'from'), to: parseOrRefuse(day, to, 'to') };
      const checked = resolveFilter(dates, dates.to);
      onClose();
      onChange(checked);
    }),
  );
  return (
    <Sheet title={t('custom')} onClose={onClose} footer={<PillButton label={t('apply')} onPress={apply} />}>
      <DateField
        name={`${SCOPE}/from`}
        likely={yearUntil(today)}
        label={t('from')}
        value={from}
        onChange={setFrom}
        error={errorFor('from')}
      />
      <DateField
        name={`${SCOPE}/to`}
        likely={from ? yearFrom(from) : yearUntil(today)}
        label={t('to')}
        value={to}
        onChange={setTo}
        error={errorFor('to')}
      />
    </Sheet>
  );
}
