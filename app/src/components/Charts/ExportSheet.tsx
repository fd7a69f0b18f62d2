import type { Filter } from '@incident/core/kpis/filter';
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

const formats = ['pdf', 'xlsx', 'csv'] as const;
type Format = (typeof formats)[number];

type Props = { filter: Filter; onClose: () => void };

export function ExportSheet({ filter, onClose }: Props) {
  const t = useText('chartScreen');
  const { words } = useChartTools();
  const [injuries, setInjuries] = useState(false);
  const [asked, setAsked] = useState<Format>();
  const { run, busy, error } = useAttempt();
  const { from, to, siteId } = filter;

  const fetchAs = (format: Format) =>
    run(() => {
      setAsked(format);
      const name = `${t('fileName')}-${from}-${to}.${format}`;
      const params = { from, to, language: words.language, injuries: String(injuries) };
      return format === 'pdf'
        ? download('/kpis/export', name, { ...params, siteId })
        : download('/exports/incidents', name, { ...params, format, site: siteId, status: 'open,closed' });
    });

  return (
    <Sheet title={t('export')} onClose={onClose}>
      <AppText>{`${words.period(filter)} · ${siteId ? words.site(siteId) : words.t('allSites')}`}</AppText>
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
            variant={format === 'pdf' ? 'primary' : 'secondary'}
            icon={format === 'pdf' ? 'document-text-outline' : 'grid-outline'}
            label={t(format)}
            busy={busy && asked === format}
            onPress={() => fetchAs(format)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
