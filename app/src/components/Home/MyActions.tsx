import type { Action } from '@incident/core/records/action';
import { isOpenAction, isOverdue, isToDo } from '@incident/core/rules/status';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { useActionsToVerify } from '../../store/followUp';
import { useActionsByUrgency } from '../../store/ordered';
import { useMe, useRecords } from '../../store/records';
import { space } from '../../theme';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { SectionHeading } from '../kit/SectionHeading';

const SHOWN = 3;

function mostUrgentOf(uid: string, actions: readonly Action[]): Action[] {
  const mine: Action[] = [];
  for (const action of actions) {
    if (mine.length === SHOWN || !isToDo(action)) break;
    if (action.ownerUid === uid) mine.push(action);
  }
  return mine;
}

export function MyActions() {
  const t = useText('actions');
  const common = useText('common');
  const dates = useDates();
  const navigation = useNavigation();
  const actions = useActionsByUrgency();
  const mine = [...mostUrgentOf(useMe().uid, actions), ...useActionsToVerify().slice(0, SHOWN)];
  const hasIncidents = useRecords('incident').length > 0;
  // Leaves a new member's first screen to "No incidents yet".
  if (!hasIncidents && actions.length === 0) return null;
  const seeAll = { label: common('seeAll'), onPress: () => navigation.navigate('Actions', {}) };
  return (
    <>
      <SectionHeading title={t('mine')} action={mine.length ? seeAll : undefined} />
      <Card gap="xs" style={styles.card}>
        {mine.map((action) => (
          <ListRow
            key={action.id}
            testID="my-action"
            title={action.title}
            subtitle={isOpenAction(action) ? t('due', { day: dates.short(action.dueDate) }) : t('toVerify')}
            trailing={
              isOverdue(action, dates.today) ? <Badge tone="danger" label={t('overdue')} /> : undefined
            }
            onPress={() => navigation.navigate('ActionEditor', { id: action.id })}
          />
        ))}
        {!mine.length && <ListRow icon="checkmark-done-outline" title={t('nothingToDo')} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
