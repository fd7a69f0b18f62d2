import { useFormat } from '../../i18n/useFormat';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { syncNow, useOnline, useSyncStatus, useUnsyncedCount } from '../../store/sync';
import { colors } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { ProgressBar } from '../kit/ProgressBar';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';

export function Summary() {
  const t = useText('syncStatus');
  const banner = useText('sync');
  const format = useFormat();
  const describe = useProblemText();
  const online = useOnline();
  const count = useUnsyncedCount();
  const { syncing, failure, lastSuccessAt, download } = useSyncStatus((status) => status);

  const obstacle = online ? failure && describe(failure) : t('offline');
  const progress =
    download &&
    banner('downloading', {
      received: format.number(download.received),
      total: format.number(download.total),
    });
  return (
    <Card>
      <Row gap="md">
        <Icon
          size="xl"
          name={count ? 'cloud-upload-outline' : 'cloud-done-outline'}
          color={count ? colors.warning : colors.success}
        />
        <Stack gap="xxs" grow aria-live="polite">
          <AppText variant="heading">{count ? banner('unsynced', { count }) : t('allSent')}</AppText>
          <AppText variant="caption">
            {lastSuccessAt ? t('lastSuccess', { time: format.date(lastSuccessAt, 'dateTime') }) : t('never')}
          </AppText>
        </Stack>
      </Row>
      {obstacle && <Notice tone="warning" text={obstacle} />}
      {download && progress && (
        <Stack gap="xs">
          <AppText variant="caption">{progress}</AppText>
          <ProgressBar value={download.received / download.total} label={progress} />
        </Stack>
      )}
      <PillButton
        variant="secondary"
        icon="sync-outline"
        label={t('syncNow')}
        busy={syncing}
        onPress={() => void syncNow()}
      />
    </Card>
  );
}
