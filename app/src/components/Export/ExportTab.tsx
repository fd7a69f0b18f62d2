import { childEntitiesOf } from '@incident/core/kinds/kinds';
import { holdsInjuryData } from '@incident/core/access/redaction';
import { stepOf, type Delivery } from '@incident/core/device/delivery/delivery';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { download } from '../../api/download';
import { useAttempt } from '../../hooks/useAttempt';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { deliver, useDelivery } from '../../store/delivery';
import { useCaseAnswers } from '../../store/forms';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { confirm } from '../kit/confirm';
import { TabPage } from '../shared/TabPage';
import type { TabProps } from '../shared/tabProps';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { useEntryWords } from '../SyncStatus/useEntryWords';
import { Toggle } from '../kit/Toggle';

const formats = ['pdf', 'docx'] as const;
type Format = (typeof formats)[number];

/** The report holds no messages. */
const exportedKinds = [
  'incident' as const,
  ...childEntitiesOf('incident').filter((entity) => entity !== 'message'),
];

export default function ExportTab({ incident }: TabProps) {
  const t = useText('export');
  const common = useText('common');
  const language = useLanguage();
  const { run, busy, error } = useAttempt();
  const [chosen, setChosen] = useState<Format>('pdf');
  const [injuries, setInjuries] = useState(false);
  const hasInjuries = holdsInjuryData(useCaseAnswers(incident));
  const say = useText('delivery');
  const words = useEntryWords();
  const { waiting } = useDelivery(incident.id, exportedKinds);
  const { id, number } = incident;

  const partsOf = (entries: Delivery['waiting']) => [...new Set(entries.map(words.kind))].join(', ');

  /** The server makes the file from what it has. */
  async function isWholeEnough(): Promise<boolean> {
    const after = await deliver(id, exportedKinds);
    const missing = [...after.waiting, ...after.refused.filter((entry) => !stepOf(entry))];
    if (!missing.length) return true;
    const text = say('exportMissing', { parts: partsOf(missing) });
    return confirm({ title: say('exportIncomplete'), text, confirmLabel: say('exportAnyway') });
  }

  function exportAs(format: Format) {
    setChosen(format);
    return run(async () => {
      if (await isWholeEnough())
        await download(`/incidents/${id}/export`, `incident-${number}.${format}`, {
          format,
          language,
          injuries,
        });
    });
  }

  return (
    <TabPage>
      <Card title={t('title')}>
        <AppText>{t('contents')}</AppText>
        {hasInjuries && (
          <Toggle label={t('injuries')} hint={t('injuriesHint')} value={injuries} onChange={setInjuries} />
        )}
        {waiting.length > 0 && (
          <Notice
            tone="warning"
            text={number ? say('exportWaiting', { parts: partsOf(waiting) }) : t('pending')}
          />
        )}
        {error && (
          <Notice
            tone="danger"
            title={t('failed')}
            text={error}
            action={{ label: common('retry'), onPress: () => exportAs(chosen) }}
          />
        )}
        <Row wrap>
          {formats.map((format) => (
            <PillButton
              key={format}
              variant={format === 'pdf' ? 'primary' : 'secondary'}
              icon="document-text-outline"
              style={styles.button}
              label={t(format)}
              busy={busy && chosen === format}
              disabled={!number || (busy && chosen !== format)}
              onPress={() => exportAs(format)}
            />
          ))}
        </Row>
      </Card>
    </TabPage>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
