import { actionStatuses, priorities, type Action } from '@incident/core/records/action';
import { writerName } from '@incident/core/records/member';
import { priorityLabels } from '@incident/core/text/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { table } from '../../theme/table';
import { ActionBadges } from '../Actions/ActionBadges';
import { incidentName } from '../shared/incidentName';
import { useSorted, type Column } from './columns';
import { Table } from './Table';

const nameOf = ({ title }: Action) => title;

export function ActionTable({
  actions,
  ...rest
}: {
  actions: readonly Action[];
  query: string;
  empty: ReactElement;
}) {
  const t = useText('desk');
  const words = useText('actions');
  const field = useText('fields');
  const language = useLanguage();
  const dates = useDates();
  const navigation = useNavigation();
  const members = useRecords('member');
  const columns = useMemo((): Column<Action>[] => {
    const byUid = new Map(members.map((member) => [member.uid, member]));
    const owner = ({ ownerUid }: Action) => writerName(ownerUid, byUid.get(ownerUid), language);
    const origin = (action: Action) => incidentName(action.incidentNumber, action.incidentTitle);
    return [
      { key: 'title', heading: field('title'), sortBy: nameOf, cell: nameOf },
      {
        key: 'origin',
        heading: t('origin'),
        width: table.long,
        spare: 2,
        sortBy: ({ incidentNumber }) => incidentNumber,
        cell: origin,
      },
      { key: 'owner', heading: field('ownerUid'), width: table.medium, spare: 1, sortBy: owner, cell: owner },
      {
        key: 'due',
        heading: field('dueDate'),
        width: table.short,
        sortBy: ({ dueDate }) => Date.parse(dueDate),
        cell: ({ dueDate }) => dates.short(dueDate),
      },
      {
        key: 'priority',
        heading: field('priority'),
        width: table.short,
        spare: 3,
        sortBy: ({ priority }) => priorities.indexOf(priority),
        cell: ({ priority }) => priorityLabels[priority][language],
      },
      {
        key: 'status',
        heading: field('status'),
        width: table.main,
        sortBy: ({ status }) => actionStatuses.indexOf(status),
        cell: (action) => <ActionBadges action={action} />,
      },
    ];
  }, [t, field, language, dates, members]);
  return (
    <Table
      {...useSorted(actions, columns)}
      {...rest}
      label={words('title')}
      nameOf={nameOf}
      rowTestID="action-card"
      onOpen={(id) => navigation.navigate('ActionEditor', { id })}
    />
  );
}
