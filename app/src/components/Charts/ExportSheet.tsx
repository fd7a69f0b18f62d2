import { nameKeys, type Filter } from '@incident/core/kpis/filter';
import { useState } from 'react';
import { download } from '../../api/download';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';
import { Toggle } from '../kit/Toggle';
import { useChartTools } from './chartContext';

const formats = ['xlsx', 'csv'] as const;
type Format = (typeof formats)[number];

type Props = { filter: Filter; onClose: () => void };

export function ExportSheet({ filter, onClose }: Props) {
  const t = useText('chartScreen');
  const { words } = useChartTools();
  const [injuries, setInjuries] = useState(false);
  const [asked, setAsked] = useState<Format>();
  const { run, busy, error } = useAttempt();
  const { from, to, siteId, category, nearMiss } = filter;

  const fetchAs = (format: Format) =>
    run(() => {
      setAsked(format);
      const name = `${t('fileName')}-${from}-${to}.${format}`;
      const selected = { from, to, category, nearMiss, site: siteId, status: 'open,closed' };
      return download('/exports/incidents', name, {
        ...selected,
        format,
        language: words.language,
        injuries,
      });
    });

  return (
    <Sheet title={t('export')} onClose={onClose}>
      <AppText>{words.scope({ from, to, siteId, category, nearMiss })}</AppText>
      {(!!filter.answer || nameKeys.some((key) => filter[key])) && <Notice text={t('spreadsheetIsWider')} />}
      <Toggle
        label={t('withInjuries')}
        hint={t('withInjuriesHint')}
        value={injuries}
        onChange={setInjuries}
      />
      {error && <Notice tone="danger" text={error} />}
      <Stack gap="sm">
        {formats.map((format) => (
          <PillButton
            key={format}
            variant={format === 'xlsx' ? 'primary' : 'secondary'}
            icon="grid-outline"
            label={t(format)}
            busy={busy && asked === format}
            onPress={() => fetchAs(format)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
