import type { Action } from '@incident/core/records/action';
import { isOpenAction, isOverdue } from '@incident/core/rules/status';
import { needsOwner } from '@incident/core/search/actionFilter';
import { describeActionStatus } from '@incident/core/rules/statusWords';
import { useToday } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useIsMineToVerify } from '../../store/followUp';
import { useRecord } from '../../store/records';
import { Badge } from '../kit/Badge';
import { SyncBadge } from '../shared/SyncBadge';

export function ActionBadges({ action }: { action: Action }) {
  const t = useText('actions');
  const language = useLanguage();
  const today = useToday();
  const owner = useRecord('member', action.ownerUid);
  const isMineToVerify = useIsMineToVerify(action);

  return (
    <>
      {isOverdue(action, today) && <Badge tone="danger" icon="alarm-outline" label={t('overdue')} />}
      {needsOwner(action, owner) && <Badge tone="danger" icon="person-add-outline" label={t('needsOwner')} />}
      {isMineToVerify && <Badge tone="warning" icon="shield-checkmark-outline" label={t('toVerify')} />}
      <Badge
        tone={action.voided ? 'neutral' : isOpenAction(action) ? 'info' : 'success'}
        label={describeActionStatus(action, language)}
      />
      <SyncBadge entity="action" id={action.id} />
    </>
  );
}
