import type { Action } from '@incident/core/records/action';
import { canSomewhere } from '@incident/core/rules/permissions';
import {
  actionFilterSchema,
  actionMatcher,
  needsOwner,
  OPEN_STATUSES,
} from '@incident/core/search/actionFilter';
import { readParams } from '@incident/core/search/params';
import { actionStatusLabels } from '@incident/core/text/vocabulary';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useDates';
import { useMemberOptions } from '../../hooks/useMembers';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import type { ScreenProps } from '../../navigation/screenProps';
import { useActionsToVerify } from '../../store/followUp';
import { useActionsByUrgency } from '../../store/ordered';
import { useMe, useRecords } from '../../store/records';
import { CardList } from '../shared/CardList';
import { Chip } from '../kit/Chip';
import { EmptyState } from '../kit/EmptyState';
import { FilterChip } from '../kit/FilterChip';
import { NoMatch } from '../kit/NoMatch';
import { ResultCount } from '../kit/ResultCount';
import { Row } from '../kit/Row';
import { Screen } from '../shared/Screen';
import { Segments } from '../kit/Segments';
import { SelectField } from '../kit/SelectField';
import type { Selection } from '../shared/selection';
import { ActionCard } from './ActionCard';

const renderCard = (action: Action) => <ActionCard action={action} />;

export type ActionsProps = ScreenProps<
  { owner?: string; status?: string; overdue?: string; drill?: string } | undefined
>;
type Props = ActionsProps & { selection?: Selection };

/**
 * Without parameters: my open actions. `owner` also takes `all`, and `none` for those that need an owner;
 * `status` also takes `all`. A selection from Charts starts from everyone's, in any status.
 */
export function ActionList({ route, navigation, selection }: Props) {
  const t = useText('actions');
  const field = useText('fields');
  const format = useFormat();
  const me = useMe();
  const today = useToday();
  const actions = useActionsByUrgency();
  const members = useRecords('member');
  const {
    owner = selection ? 'all' : me.uid,
    status = selection ? 'all' : OPEN_STATUSES,
    overdue,
  } = route.params ?? {};
  const mine = owner === me.uid;
  const owners = useMemberOptions(owner, { inactive: true });
  const ids = selection?.ids;

  const toVerify = useActionsToVerify();
  const isToDoList = mine && status === OPEN_STATUSES && !overdue && !ids;

  const matches = useMemo(() => {
    const passes = actionMatcher(readParams(actionFilterSchema, { owner, status, overdue }), today);
    const byUid = new Map(members.map((member) => [member.uid, member]));
    const found = actions.filter(
      (action) =>
        (!ids || ids.has(action.id)) &&
        passes(action) &&
        (owner !== 'none' || needsOwner(action, byUid.get(action.ownerUid))),
    );
    return isToDoList ? [...found, ...toVerify] : found;
  }, [actions, members, owner, status, overdue, ids, today, isToDoList, toVerify]);

  const whose = canSomewhere(me, 'verifyAction') && (
    <Segments
      label={t('whose')}
      options={[
        { value: 'mine', label: t('mine') },
        { value: 'all', label: t('everyones') },
      ]}
      value={mine ? 'mine' : 'all'}
      onChange={(value) => navigation.setParams({ owner: value === 'mine' ? me.uid : value })}
    />
  );
  const filters = (
    <Row wrap>
      {selection && (
        <FilterChip label={selection.label} onRemove={() => navigation.setParams({ drill: undefined })} />
      )}
      <SelectField
        chip
        label={field('status')}
        options={[
          { value: OPEN_STATUSES, label: t('toDo') },
          ...format.options(actionStatusLabels),
          { value: 'all', label: t('anyStatus') },
        ]}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
      <Chip
        role="checkbox"
        label={t('overdue')}
        selected={overdue === 'true'}
        onPress={() => navigation.setParams({ overdue: overdue ? undefined : 'true' })}
      />
      {canSomewhere(me, 'verifyAction') && !mine && (
        <SelectField
          chip
          label={field('ownerUid')}
          placeholder={t('anyOwner')}
          options={[{ value: 'none', label: t('needsOwner') }, ...owners]}
          value={owner}
          onChange={(value) => navigation.setParams({ owner: value })}
          onClear={() => navigation.setParams({ owner: 'all' })}
        />
      )}
    </Row>
  );
  const narrowed = selection || overdue || status !== OPEN_STATUSES || !(mine || owner === 'all');
  const clear = () =>
    navigation.setParams({
      owner: mine ? undefined : 'all',
      status: undefined,
      overdue: undefined,
      drill: undefined,
    });

  return (
    <Screen
      title={t(mine && !canSomewhere(me, 'verifyAction') ? 'mine' : 'title')}
      actions={<ResultCount count={matches.length} />}
      pinned={whose}
      scroll={false}
    >
      <CardList
        records={matches}
        renderCard={renderCard}
        query={JSON.stringify(route.params ?? {})}
        header={filters}
        empty={
          narrowed ? (
            <NoMatch onClear={clear} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('nothingToDo')}
              text={t(mine ? 'nothingToDoHint' : 'addHint')}
            />
          )
        }
      />
    </Screen>
  );
}
