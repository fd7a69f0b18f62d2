import { newId } from '../../device/ids';
import { useAttempt } from '../../hooks/useAttempt';
import { save } from '../../store/records';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';

export function AddPerson({ incidentId, label }: { incidentId: string; label: string }) {
  const attempt = useAttempt();
  const add = () => attempt.run(() => save({ entity: 'injury', recordId: newId(), fields: { incidentId } }));
  return (
    <>
      <PillButton variant="secondary" icon="person-add-outline" label={label} onPress={add} />
      {attempt.error && <Notice tone="danger" text={attempt.error} />}
    </>
  );
}
