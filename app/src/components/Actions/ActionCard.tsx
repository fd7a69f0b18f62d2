import type { Action } from '@incident/core/records/action';
import { isOpenAction, isOverdue } from '@incident/core/rules/status';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useText } from '../../i18n/useText';
import { colors } from '../../theme';
import { AccentCard } from '../kit/AccentCard';
import { incidentName } from '../shared/incidentName';
import { ActionBadges } from './ActionBadges';

type Props = {
  action: Action;
  /** On the incident's own tab, which need not name it again. */
  withinIncident?: boolean;
};

export const ActionCard = memo(function ActionCard({ action, withinIncident }: Props) {
  const t = useText('actions');
  const dates = useDates();
  const navigation = useNavigation();
  const owner = useMemberName(action.ownerUid);
  return (
    <AccentCard
      testID="action-card"
      accent={
        isOverdue(action, dates.today)
          ? colors.danger
          : isOpenAction(action)
            ? colors.primary
            : colors.success
      }
      title={action.title}
      excerpt={
        withinIncident ? action.description : incidentName(action.incidentNumber, action.incidentTitle)
      }
      meta={[
        t('due', { day: dates.short(action.dueDate) }),
        owner,
        action.priority === 'high' && t('highPriority'),
      ]}
      onPress={() => navigation.navigate('ActionEditor', { id: action.id })}
    >
      <ActionBadges action={action} />
    </AccentCard>
  );
});
