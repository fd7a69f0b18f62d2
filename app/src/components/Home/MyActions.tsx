import { ACTIONS_SHOWN, nextActionsOf } from '@incident/core/home/glance';
import { isOpenAction, isOverdue } from '@incident/core/rules/status';
import { mostUrgentFirst } from '@incident/core/search/actionFilter';
import { firstOf } from '@incident/core/search/keepSorted';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { useActionsToVerify } from '../../store/followUp';
import { useMe, useRecords } from '../../store/records';
import { useIsRead } from '../../store/sync';
import { space } from '../../theme';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { SectionHeading } from '../kit/SectionHeading';

export function MyActions() {
  const t = useText('actions');
  const common = useText('common');
  const dates = useDates();
  const navigation = useNavigation();
  const actions = useRecords('action');
  const { uid } = useMe();
  const isRead = useIsRead();
  const next = useMemo(() => nextActionsOf(uid, actions), [uid, actions]);
  const toVerify = useActionsToVerify();
  const mine = isRead ? [...next, ...firstOf(toVerify, ACTIONS_SHOWN, mostUrgentFirst)] : next;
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
        {!isRead && <ListRow icon="time-outline" title={common('loading')} />}
        {isRead && !mine.length && <ListRow icon="checkmark-done-outline" title={t('nothingToDo')} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
