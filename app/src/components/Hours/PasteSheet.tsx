import type { Month } from '@incident/core/kpis/period';
import type { Paste } from '@incident/core/kpis/typedHours';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';

type Props = {
  paste: Paste;
  savedIn: (month: Month) => number | undefined;
  onApply: (paste: Paste) => Promise<void>;
  onClose: () => void;
};

/** Shows what a paste will change, before it does. */
export function PasteSheet({ paste, savedIn, onApply, onClose }: Props) {
  const t = useText('hours');
  const format = useFormat();
  const { run, busy } = useAttempt();
  const count = paste.months.filter(({ hours }) => hours !== undefined).length;
  const inHours = (hours: number) => `${format.number(hours)} ${t('unit')}`;

  return (
    <Sheet
      title={t('pasteTitle')}
      onClose={onClose}
      footer={
        <Stack gap="sm">
          <PillButton
            label={t('fillIn', { count })}
            disabled={count === 0}
            busy={busy}
            onPress={() => run(() => onApply(paste).then(onClose))}
          />
          <PillButton variant="secondary" label={t('cancelPaste')} onPress={onClose} />
        </Stack>
      }
    >
      {paste.inFuture > 0 && <Notice tone="warning" text={t('leftOut', { count: paste.inFuture })} />}
      <Stack gap="md">
        {paste.months.map(({ month, text, hours }) => {
          const was = savedIn(month);
          return (
            <Row key={month} align="flex-start">
              <AppText>{format.date(month, 'monthYear')}</AppText>
              <Stack gap="none" grow>
                <AppText variant="strong" align="right" color={hours === undefined ? 'danger' : undefined}>
                  {hours === undefined ? t('unreadable', { text }) : inHours(hours)}
                </AppText>
                {hours !== undefined && was !== undefined && was !== hours && (
                  <AppText variant="caption" align="right">
                    {t('replaces', { hours: inHours(was) })}
                  </AppText>
                )}
              </Stack>
            </Row>
          );
        })}
      </Stack>
    </Sheet>
  );
}
