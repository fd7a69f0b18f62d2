import type { ImportReply } from '@incident/core/imports/protocol';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';

const OCCASIONAL = ['updated', 'toUpdate', 'differing'];

type Props = { reply: ImportReply; stored?: boolean };

export function Counts({ reply: { created, updated, changed, duplicates, failed }, stored }: Props) {
  const t = useText('imports');
  const format = useFormat();
  const differing = Math.min(changed - updated, duplicates);
  const counts = [
    [stored ? 'added' : 'toAdd', created],
    [stored ? 'updated' : 'toUpdate', updated],
    ['differing', differing],
    ['duplicates', duplicates - differing],
    ['failed', failed],
  ] as const;
  const shown = counts.filter(([name, count]) => count > 0 || !OCCASIONAL.includes(name));
  return (
    <Row wrap align="flex-start" gap="lg">
      {shown.map(([name, count]) => (
        <Stack key={name} gap="none">
          <AppText variant="title" color={name === 'failed' && count > 0 ? 'danger' : undefined}>
            {format.number(count)}
          </AppText>
          <AppText variant="caption">{t(name)}</AppText>
        </Stack>
      ))}
    </Row>
  );
}
