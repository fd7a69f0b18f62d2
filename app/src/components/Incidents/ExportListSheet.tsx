import { useState } from 'react';
import { download } from '../../api/download';
import { useAttempt } from '../../hooks/useAttempt';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { Toggle } from '../kit/Toggle';
import { useMatches, type ListFilter } from './listFilter';

type Props = { filter: ListFilter; listed: number; onClose: () => void };

/** The server knows the list's filters, but not the state of a form or a chart's selection. */
export default function ExportListSheet({ filter, listed, onClose }: Props) {
  const t = useText('incidentList');
  const charts = useText('chartScreen');
  const language = useLanguage();
  const [known] = useState({ ...filter, form: undefined });
  const count = useMatches(known, undefined).length;
  const [injuries, setInjuries] = useState(false);
  const { run, busy, error } = useAttempt();
  const params = { ...known, language, format: 'xlsx', injuries: String(injuries) };

  return (
    <Sheet title={t('export')} onClose={onClose}>
      <AppText>{t('exportHolds', { count })}</AppText>
      {count !== listed && <Notice tone="warning" text={t('exportIsWider')} />}
      <Toggle
        label={charts('withInjuries')}
        hint={t('exportInjuries')}
        value={injuries}
        onChange={setInjuries}
      />
      {error && <Notice tone="danger" text={error} />}
      <PillButton
        icon="grid-outline"
        label={charts('xlsx')}
        busy={busy}
        onPress={() => run(() => download('/exports/incidents', `${charts('fileName')}.xlsx`, params))}
      />
    </Sheet>
  );
}
