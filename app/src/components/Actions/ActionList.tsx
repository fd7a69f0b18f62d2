import type { Action } from '@incident/core/records/action';
import { originOf } from '@incident/core/rules/origin';
import { canSomewhere } from '@incident/core/rules/permissions';
import {
  actionFilterSchema,
  actionMatcher,
  needsOwner,
  OPEN_STATUSES,
} from '@incident/core/search/actionFilter';
import { readParams } from '@incident/core/search/params';
import { actionStatusLabels } from '@incident/core/text/vocabulary';
import { useCallback, useMemo } from 'react';
import { useToday } from '../../hooks/useDates';
import { useMemberOptions } from '../../hooks/useMembers';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { useWide } from '../../hooks/useWide';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import type { ScreenProps } from '../../navigation/screenProps';
import { useActionsToVerify } from '../../store/followUp';
import { useActionsByUrgency } from '../../store/ordered';
import { currentRecords, useMe, useRecords } from '../../store/records';
import { CardList } from '../shared/CardList';
import { Chip } from '../kit/Chip';
import { EmptyState } from '../kit/EmptyState';
import { FilterChip } from '../kit/FilterChip';
import { SearchBox } from '../Incidents/SearchBox';
import { lazyComponent } from '../kit/lazyComponent';
import { Stack } from '../kit/Stack';
import { NoMatch } from '../kit/NoMatch';
import { ResultCount } from '../kit/ResultCount';
import { Row } from '../kit/Row';
import { Screen } from '../shared/Screen';
import { Segments } from '../kit/Segments';
import { SelectField } from '../kit/SelectField';
import type { Selection } from '../shared/selection';
import { ActionCard } from './ActionCard';

const ActionTable = lazyComponent(async () => (await import('../Desk/ActionTable')).ActionTable);
const renderCard = (action: Action) => <ActionCard action={action} />;

export type ActionsProps = ScreenProps<
  { q?: string; site?: string; owner?: string; status?: string; overdue?: string; drill?: string } | undefined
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
    q,
    site,
  } = route.params ?? {};
  const mine = owner === me.uid;
  const owners = useMemberOptions(owner, { inactive: true });
  const ids = selection?.ids;
  const wide = useWide();
  const desk = useText('desk');
  const list = useText('incidentList');
  const sites = useSiteOptions(site, { archived: true });
  const [incidents, observations] = [useRecords('incident'), useRecords('observation')];
  const search = useCallback((text: string) => navigation.setParams({ q: text || undefined }), [navigation]);

  const toVerify = useActionsToVerify();
  const isToDoList = mine && status === OPEN_STATUSES && !overdue && !ids;

  const listed = useMemo(() => {
    const passes = actionMatcher(readParams(actionFilterSchema, { owner, status, overdue }), today);
    const byUid = new Map(members.map((member) => [member.uid, member]));
    const found = actions.filter(
      (action) =>
        (!ids || ids.has(action.id)) &&
        passes(action) &&
        (owner !== 'none' || needsOwner(action, byUid.get(action.ownerUid))),
    );
    if (!isToDoList) return found;
    const awaiting = new Set(toVerify);
    return [...found, ...actions.filter((action) => awaiting.has(action))];
  }, [actions, members, owner, status, overdue, ids, today, isToDoList, toVerify]);
  const matches = useMemo(() => {
    const hasWords = actionMatcher({ q }, today);
    return listed.filter(
      (action) => hasWords(action) && (!site || originOf(action, currentRecords())?.siteId === site),
    );
    // oxlint-disable-next-line react/exhaustive-deps -- an action's site is read from these collections
  }, [listed, q, site, today, incidents, observations]);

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
      {sites.length > 0 && (
        <SelectField
          chip
          label={field('siteId')}
          placeholder={list('allSites')}
          options={sites}
          value={site}
          onChange={(value) => navigation.setParams({ site: value })}
          onClear={() => navigation.setParams({ site: undefined })}
        />
      )}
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
  const narrowed =
    selection || q || site || overdue || status !== OPEN_STATUSES || !(mine || owner === 'all');
  const clear = () =>
    navigation.setParams({
      owner: mine ? undefined : 'all',
      status: undefined,
      overdue: undefined,
      q: undefined,
      site: undefined,
      drill: undefined,
    });
  const query = JSON.stringify(route.params ?? {});
  const empty = narrowed ? (
    <NoMatch onClear={clear} />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('nothingToDo')}
      text={t(mine ? 'nothingToDoHint' : 'addHint')}
    />
  );
  const searchBox = <SearchBox query={q ?? ''} hint={desk('searchActions')} onSearch={search} />;

  return (
    <Screen
      title={t(mine && !canSomewhere(me, 'verifyAction') ? 'mine' : 'title')}
      actions={<ResultCount count={matches.length} />}
      pinned={
        wide ? (
          <>
            <Row>
              <Stack grow>{searchBox}</Stack>
              {whose}
            </Row>
            {filters}
          </>
        ) : (
          <>
            {searchBox}
            {whose}
          </>
        )
      }
      width="desk"
      scroll={false}
    >
      {wide ? (
        <ActionTable actions={matches} {...{ query, empty }} />
      ) : (
        <CardList records={matches} header={filters} {...{ renderCard, query, empty }} />
      )}
    </Screen>
  );
}
