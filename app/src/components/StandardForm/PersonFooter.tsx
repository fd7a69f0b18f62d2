import type { InjuryAnswers } from '@incident/core/forms/injuryAnswers';
import { registerGrounds } from '@incident/core/forms/legal/flags';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { AddPerson } from './AddPerson';
import { useRemoval } from './useRemoval';

export function PersonFooter({ person }: { person: InjuryAnswers }) {
  const t = useText('standard');
  const { phrase } = useFormat();
  const { remove, error } = useRemoval('injury', t('removePersonQuestion'), t('removePersonHint'));
  const grounds = registerGrounds(person).map(({ label }) => phrase(label));
  const { id, incidentId } = person.injury;
  return (
    <>
      {grounds.length > 0 && (
        <Notice icon="book-outline" text={t('onRegister', { grounds: grounds.join(', ') })} />
      )}
      {error && <Notice tone="danger" text={error} />}
      <Row wrap justify="space-between">
        <AddPerson incidentId={incidentId} label={t('addAnotherPerson')} />
        <PillButton
          variant="dangerText"
          icon="trash-outline"
          label={t('removePerson')}
          onPress={() => remove(id)}
        />
      </Row>
    </>
  );
}
