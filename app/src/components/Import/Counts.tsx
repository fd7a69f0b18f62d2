import type { ImportReply } from '@incident/core/imports/protocol';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';

type Props = { reply: ImportReply; stored?: boolean };

export function Counts({ reply: { created, duplicates, failed }, stored }: Props) {
  const t = useText('imports');
  const format = useFormat();
  const counts = [
    [stored ? 'added' : 'toAdd', created],
    ['duplicates', duplicates],
    ['failed', failed],
  ] as const;
  return (
    <Row wrap align="flex-start" gap="lg">
      {counts.map(([name, count]) => (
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
