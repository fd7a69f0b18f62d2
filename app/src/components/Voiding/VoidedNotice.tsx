import { can } from '@incident/core/rules/permissions';
import { describeStatus } from '@incident/core/rules/statusWords';
import { useAttempt } from '../../hooks/useAttempt';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { save, useMe } from '../../store/records';
import { Notice } from '../kit/Notice';
import type { TabProps } from '../shared/tabProps';

export function VoidedNotice({ incident }: TabProps) {
  const t = useText('voiding');
  const language = useLanguage();
  const mayRestore = can(useMe(), 'investigate', incident);
  const { run, error } = useAttempt();
  if (!incident.voidReason) return null;
  const restore = () =>
    run(() => save({ entity: 'incident', recordId: incident.id, fields: { voidReason: null } }));
  return (
    <Notice
      tone={error ? 'danger' : 'neutral'}
      icon="ban-outline"
      title={describeStatus(incident, language)}
      text={error ?? t('meaning')}
      action={mayRestore ? { label: t('restore'), onPress: restore } : undefined}
    />
  );
}
