import type { Action } from '@incident/core/records/action';
import { controlLevelLabels, priorityLabels } from '@incident/core/text/vocabulary';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Details } from '../kit/Details';
import { Screen } from '../shared/Screen';
import { OriginLink } from './OriginLink';
import { ProgressCard } from './ProgressCard';

/** The action for those who may not change what it asks. */
export function ActionSummary({ action }: { action: Action }) {
  const t = useText('actions');
  const field = useText('fields');
  const language = useLanguage();
  const dates = useDates();
  const owner = useMemberName(action.ownerUid);
  const { controlLevel, completedAt } = action;
  return (
    <Screen title={t('action')} width="narrow">
      <Card title={action.title}>
        {!!action.description && <AppText selectable>{action.description}</AppText>}
        <Details
          details={[
            [field('ownerUid'), owner],
            [field('dueDate'), dates.date(action.dueDate)],
            [field('dueDateReason'), action.dueDateReason],
            [field('priority'), priorityLabels[action.priority][language]],
            [field('controlLevel'), controlLevel && controlLevelLabels[controlLevel][language]],
            [field('completedAt'), completedAt && dates.full(completedAt)],
          ]}
        />
        <OriginLink action={action} />
      </Card>
      <ProgressCard action={action} />
    </Screen>
  );
}
