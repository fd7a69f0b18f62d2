import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Loading } from '../kit/Loading';
import { ProgressBar } from '../kit/ProgressBar';
import { Stack } from '../kit/Stack';

export function RunProgress({ created, total }: { created: number; total: number }) {
  const t = useText('imports');
  const format = useFormat();
  if (total === 0) return <Loading />;
  const label = t('progress', { done: format.number(created), total: format.number(total) });
  return (
    <Stack gap="xs">
      <AppText variant="label">{label}</AppText>
      <ProgressBar value={created / total} label={label} />
    </Stack>
  );
}
