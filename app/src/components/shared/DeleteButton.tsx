import type { Entity } from '@incident/core/records/entities';
import { useAttempt } from '../../hooks/useAttempt';
import { useGoBack } from '../../hooks/useGoBack';
import { useText } from '../../i18n/useText';
import { save } from '../../store/records';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { toastDelivery } from './toastDelivery';

type Props = {
  entity: Entity;
  id: string;
  question: string;
  consequence: string;
  /** Shows another way out before the question, and is given the way on to it. */
  offerFirst?: (remove: () => void) => void;
};

/** Asks, deletes the screen's record, and closes the screen. */
export function DeleteButton({ entity, id, question, consequence, offerFirst }: Props) {
  const t = useText('incidentDetail');
  const goBack = useGoBack();
  const { run, error } = useAttempt();

  async function remove() {
    if (!(await confirm({ title: question, text: consequence, confirmLabel: t('delete'), danger: true })))
      return;
    if (!(await run(() => save({ entity, recordId: id, op: 'delete' })))) return;
    void toastDelivery(t('deleted'), id);
    goBack();
  }

  return (
    <>
      {error && <Notice tone="danger" text={error} />}
      <PillButton
        variant="dangerText"
        icon="trash-outline"
        label={t('delete')}
        onPress={offerFirst ? () => offerFirst(remove) : remove}
      />
    </>
  );
}
