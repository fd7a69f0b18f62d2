import { stepEdit } from '@incident/core/changes/steps';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { save, useRecord } from '../../store/records';
import { Notice } from '../kit/Notice';

/** For an editor whose incident a colleague has closed under it: the way to save without leaving the editor. */
export function ClosedNotice({ incidentId }: { incidentId: string }) {
  const t = useText('editor');
  const { run, error } = useAttempt();
  const incident = useRecord('incident', incidentId);
  if (incident?.status !== 'closed') return null;
  const reopen = () => run(() => save(stepEdit(incident, 'investigating')));
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      text={error ?? t('closed')}
      action={{ label: t('reopen'), onPress: reopen }}
    />
  );
}
