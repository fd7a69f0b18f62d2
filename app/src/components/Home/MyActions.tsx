import type { Action } from '@incident/core/records/action';
import { isOpenAction } from '@incident/core/rules/status';
import { useNavigation } from '@react-navigation/native';
import { commonText } from '../../i18n/common';
import { actionText } from '../../i18n/followUp';
import { useText } from '../../i18n/useText';
import { useActionsByUrgency } from '../../store/ordered';
import { useMe } from '../../store/records';
import { ActionCard } from '../Actions/ActionCard';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';

const SHOWN = 3;

function mostUrgentOf(uid: string, actions: readonly Action[]): Action[] {
  const mine: Action[] = [];
  for (const action of actions) {
    if (mine.length === SHOWN || !isOpenAction(action)) break;
    if (action.ownerUid === uid) mine.push(action);
  }
  return mine;
}

export function MyActions() {
  const t = useText(actionText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const mine = mostUrgentOf(useMe().uid, useActionsByUrgency());
  const seeAll = { label: common('seeAll'), onPress: () => navigation.navigate('Actions', {}) };
  return (
    <>
      <SectionHeading title={t('mine')} action={mine.length ? seeAll : undefined} />
      {mine.map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
      {!mine.length && (
        <Card>
          <ListRow icon="checkmark-done-outline" title={t('nothingToDo')} subtitle={t('nothingToDoHint')} />
        </Card>
      )}
    </>
  );
}
