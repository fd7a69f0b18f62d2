import { openFlags } from '@incident/core/forms/legal/flags';
import type { VoidReason } from '@incident/core/records/incident';
import { isOpenAction } from '@incident/core/rules/status';
import { voidReasonLabels } from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { save } from '../../store/records';
import { AppText } from '../kit/AppText';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import type { TabProps } from '../shared/tabProps';

/** With `onDelete` it is offered in place of deleting. */
type Props = TabProps & { onClose: () => void; onDelete?: () => void };

export default function VoidSheet({ incident, onClose, onDelete }: Props) {
  const t = useText('voiding');
  const format = useFormat();
  const answers = useCaseAnswers(incident);
  const { run, busy, error } = useAttempt();
  const [voidReason, setReason] = useState<VoidReason>();
  const [tried, setTried] = useState(false);
  const count = answers.actions.filter(isOpenAction).length;

  async function submit() {
    setTried(true);
    if (
      voidReason &&
      (await run(() => save({ entity: 'incident', recordId: incident.id, fields: { voidReason } })))
    )
      onClose();
  }

  return (
    <Sheet
      title={t(onDelete ? 'voidInstead' : 'question')}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" text={error} />}
          <PillButton label={t('void')} busy={busy} onPress={submit} />
          {onDelete && <PillButton variant="dangerText" label={t('deleteAnyway')} onPress={onDelete} />}
        </>
      }
    >
      <AppText>
        {t(onDelete ? 'voidInsteadHint' : 'effect')} {count > 0 && t('actionsLapse', { count })}
      </AppText>
      {openFlags(answers).length > 0 && <Notice tone="warning" text={t('flagStays')} />}
      <ChoiceChips
        label={t('reason')}
        options={format.options(voidReasonLabels)}
        value={voidReason}
        onChange={setReason}
        error={tried && !voidReason ? t('chooseReason') : undefined}
      />
    </Sheet>
  );
}
