import { holdsInjuryData } from '@incident/core/forms/describe';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { download } from '../../api/download';
import { useAttempt } from '../../hooks/useAttempt';
import { commonText } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { exportText } from '../../i18n/outbound';
import { useText } from '../../i18n/useText';
import { useCaseSheet } from '../../store/forms';
import { useSyncState } from '../../store/records';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { TabPage } from '../IncidentDetail/TabPage';
import type { TabProps } from '../IncidentDetail/tabs';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';
import { Row } from '../Row';
import { Toggle } from '../Toggle';

const formats = ['pdf', 'docx'] as const;
type Format = (typeof formats)[number];

export default function ExportTab({ incident }: TabProps) {
  const t = useText(exportText);
  const common = useText(commonText);
  const language = useLanguage();
  const { run, busy, error } = useAttempt();
  const [chosen, setChosen] = useState<Format>('pdf');
  const [injuries, setInjuries] = useState(false);
  const hasInjuries = holdsInjuryData(useCaseSheet(incident));
  const unsent = useSyncState('incident', incident.id) !== 'synced';
  const { id, number } = incident;

  function exportAs(format: Format) {
    setChosen(format);
    return run(() =>
      download(`/incidents/${id}/export`, `incident-${number}.${format}`, { format, language, injuries }),
    );
  }

  return (
    <TabPage>
      <Card title={t('title')}>
        <AppText>{t('contents')}</AppText>
        {hasInjuries && (
          <Toggle label={t('injuries')} hint={t('injuriesHint')} value={injuries} onChange={setInjuries} />
        )}
        {unsent && <Notice tone="warning" text={t(number ? 'unsent' : 'pending')} />}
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
