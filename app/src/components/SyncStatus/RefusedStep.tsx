import { stepOf } from '@incident/core/device/delivery/delivery';
import type { QueueEntry } from '@incident/core/device/entry';
import { useAttempt } from '../../hooks/useAttempt';
import { useFieldWords } from '../../hooks/useFieldWords';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { discardRefused } from '../../store/sync';
import { Notice } from '../kit/Notice';

/** A status step holds no work, and is not offered again blindly: its button is on the record, as that now stands. */
export function RefusedStep({ entry }: { entry: QueueEntry }) {
  const t = useText('delivery');
  const describe = useProblemText();
  const words = useFieldWords();
  const { run, error } = useAttempt();
  const { entity } = entry.change;
  const step = stepOf(entry);
  const reason = describe(entry.refusal);
  return (
    <Notice
      testID="refused-step"
      tone="warning"
      title={
        step === 'closed'
          ? t('closeRefused')
          : t('stepRefused', { status: words.value(entity, 'status', step) })
      }
      text={error ?? (entity === 'action' && entry.title ? `${entry.title}: ${reason}` : reason)}
      action={{ label: t('understood'), onPress: () => run(() => discardRefused(entry.key)) }}
    />
  );
}
