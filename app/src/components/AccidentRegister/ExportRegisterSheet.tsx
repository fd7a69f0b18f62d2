import { useState } from 'react';
import { download } from '../../api/download';
import { useAttempt } from '../../hooks/useAttempt';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useUnsyncedCount } from '../../store/sync';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { Toggle } from '../kit/Toggle';

type Props = { year: string | undefined; count: number; onClose: () => void };
type Format = 'pdf' | 'xlsx';

export function ExportRegisterSheet({ year, count, onClose }: Props) {
  const t = useText('accidentRegister');
  const language = useLanguage();
  const [names, setNames] = useState(false);
  const [chosen, setChosen] = useState<Format>();
  const isBehind = useUnsyncedCount() > 0;
  const { run, busy, error } = useAttempt();

  const button = (format: Format) => ({
    label: t(format),
    busy: busy && chosen === format,
    disabled: busy && chosen !== format,
    onPress() {
      setChosen(format);
      const name = `${t('fileName')}${year ? `-${year}` : ''}.${format}`;
      return run(() => download('/exports/accident-register', name, { format, year, names, language }));
    },
  });

  return (
    <Sheet title={t('export')} onClose={onClose}>
      <AppText>{t('exportHolds', { count, period: year ?? t('allYears').toLowerCase() })}</AppText>
      <Toggle label={t('names')} hint={t('namesHint')} value={names} onChange={setNames} />
      {isBehind && <Notice tone="warning" text={t('unsent')} />}
      {error && <Notice tone="danger" text={error} />}
      <PillButton icon="document-text-outline" {...button('pdf')} />
      <PillButton icon="grid-outline" variant="secondary" {...button('xlsx')} />
    </Sheet>
  );
}
