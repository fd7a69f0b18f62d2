import type { Incident } from '@incident/core/records/incident';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Stack';

/** What the old register said beyond our own fields. Only those who may see it hold it. */
export function KeptColumns({ incident: { keptColumns = [] } }: { incident: Incident }) {
  const t = useText('imports');
  if (keptColumns.length === 0) return null;
  return (
    <Card title={t('keptTitle')}>
      {keptColumns.map(({ heading, text }) => (
        <Stack key={heading} gap="none">
          <AppText variant="caption">{heading}</AppText>
          <AppText selectable>{text}</AppText>
        </Stack>
      ))}
      <AppText variant="caption">{t('keptHint')}</AppText>
    </Card>
  );
}
