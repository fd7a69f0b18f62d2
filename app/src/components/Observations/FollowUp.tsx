import type { Observation } from '@incident/core/records/observation';
import { can } from '@incident/core/rules/permissions';
import { mostUrgentFirst } from '@incident/core/search/actionFilter';
import { useNavigation } from '@react-navigation/native';
import { useAttempt } from '../../hooks/useAttempt';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useText } from '../../i18n/useText';
import { save, useChildren, useMe } from '../../store/records';
import { ActionCard } from '../Actions/ActionCard';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { SectionHeading } from '../kit/SectionHeading';

/** An observation's actions, and whether it has been dealt with. */
export function FollowUp({ observation }: { observation: Observation }) {
  const { id, resolved, resolvedAt, resolvedBy = '' } = observation;
  const t = useText('observations');
  const words = useText('actions');
  const dates = useDates();
  const navigation = useNavigation();
  const me = useMe();
  const name = useMemberName(resolvedBy);
  const actions = [...useChildren('action', id)].sort(mostUrgentFirst);
  const { run, error } = useAttempt();
  const mayResolve = can(me, 'verifyAction', observation);
  const toggle = () =>
    run(() => save({ entity: 'observation', recordId: id, fields: { resolved: !resolved } }));

  return (
    <>
      {resolvedAt && (
        <Notice
          tone="success"
          title={t('resolved')}
          text={t('resolvedBy', { name, time: dates.full(resolvedAt) })}
          action={mayResolve ? { label: t('unresolve'), onPress: toggle } : undefined}
        />
      )}
      {actions.length > 0 && <SectionHeading title={words('title')} />}
      {actions.map((action) => (
        <ActionCard key={action.id} action={action} withinIncident />
      ))}
      {!resolved && can(me, 'addAction', observation) && (
        <PillButton
          icon="add"
          label={words('add')}
          onPress={() => navigation.navigate('ActionEditor', { observationId: id })}
        />
      )}
      {error && <Notice tone="danger" text={error} />}
      {!resolved && mayResolve && (
        <PillButton variant="secondary" icon="checkmark-done-outline" label={t('resolve')} onPress={toggle} />
      )}
    </>
  );
}
