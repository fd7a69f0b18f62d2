import { useAttempt } from '../hooks/useAttempt';
import { formText } from '../i18n/followUp';
import { useText } from '../i18n/useText';
import { save, useRecord } from '../store/records';
import { Notice } from './Notice';

/** For a form whose incident a colleague has closed under it: the way to save without leaving the form. */
export function ClosedNotice({ incidentId }: { incidentId: string }) {
  const t = useText(formText);
  const { run, error } = useAttempt();
  if (useRecord('incident', incidentId)?.status !== 'closed') return null;
  const reopen = () =>
    run(() => save({ entity: 'incident', recordId: incidentId, fields: { status: 'investigating' } }));
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      text={error ?? t('closed')}
      action={{ label: t('reopen'), onPress: reopen }}
    />
  );
}
