import { importLimits, inMegabytes } from '@incident/core/imports/protocol';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { FetchError } from '../shared/FetchError';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Screen } from '../shared/Screen';
import { SectionHeading } from '../kit/SectionHeading';
import { RunCard } from './RunCard';
import { useRuns } from './useRuns';

export function StartStage({ onPicked }: { onPicked: (file: DocumentPickerAsset) => void }) {
  const t = useText('imports');
  const list = useText('incidentList');
  const format = useFormat();
  const attempt = useAttempt();
  const runs = useRuns(false);
  const earlier = runs.data?.items ?? [];

  // Any type: systems disagree on what a CSV file is. The server judges by content.
  const choose = () =>
    getDocumentAsync({ base64: false }).then(
      ({ assets }) => assets?.[0] && onPicked(assets[0]),
      (failure: unknown) => attempt.run(() => Promise.reject(failure)),
    );

  return (
    <Screen title={list('import')} width="narrow">
      <Card title={t('intro')}>
        <AppText>{t('purpose')}</AppText>
        <PillButton icon="cloud-upload-outline" label={t('chooseFile')} onPress={choose} />
        <AppText variant="caption">
          {t('limits', {
            megabytes: inMegabytes(importLimits.bytes),
            rows: format.number(importLimits.rows),
          })}
        </AppText>
        {!!attempt.error && <Notice tone="danger" text={attempt.error} />}
      </Card>
      <FetchError of={runs} />
      {earlier.length > 0 && <SectionHeading title={t('earlier')} />}
      {earlier.map((run) => (
        <RunCard key={run.id} run={run} onChanged={runs.reload} />
      ))}
    </Screen>
  );
}
