import type { Member } from '@incident/core/records/member';
import { roleLabels } from '@incident/core/text/vocabulary';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useMe, useRecords } from '../../store/records';
import { space } from '../../theme';
import { table } from '../../theme/table';
import { MemberCard } from '../Admin/MemberCard';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Row } from '../kit/Row';
import { SyncBadge } from '../shared/SyncBadge';
import { useSorted, type Column } from './columns';
import { Pane } from './Pane';
import { Table } from './Table';

const nameOf = ({ name }: Member) => name;

export function MemberDesk({ members, query }: { members: readonly Member[]; query: string }) {
  const t = useText('desk');
  const admin = useText('admin');
  const field = useText('fields');
  const common = useText('common');
  const language = useLanguage();
  const me = useMe();
  const sites = useRecords('site');
  const [openId, setOpenId] = useState<string>();
  const columns = useMemo((): Column<Member>[] => {
    const role = (member: Member) => roleLabels[member.role ?? 'reporter'][language];
    const email = (member: Member) => member.email;
    const siteNames = ({ siteIds }: Member) =>
      sites.flatMap(({ id, name }) => (siteIds?.includes(id) ? name : [])).join(', ') || undefined;
    const state = ({ active, twoFactor, awaitsTwoFactor }: Member) => {
      if (!active) return admin('deactivated');
      return t(awaitsTwoFactor ? 'awaitsTwoFactor' : twoFactor ? 'hasTwoFactor' : 'active');
    };
    return [
      { key: 'name', heading: admin('name'), sortBy: nameOf, cell: nameOf },
      { key: 'email', heading: t('email'), width: table.main, spare: 3, sortBy: email, cell: email },
      { key: 'role', heading: admin('role'), width: table.medium, spare: 1, sortBy: role, cell: role },
      {
        key: 'sites',
        heading: admin('sites'),
        width: table.long,
        spare: 4,
        sortBy: siteNames,
        cell: siteNames,
      },
      {
        key: 'status',
        heading: field('status'),
        width: table.main,
        spare: 2,
        sortBy: state,
        cell: (member) => (
          <>
            <Badge
              tone={!member.active ? 'neutral' : member.awaitsTwoFactor ? 'warning' : 'success'}
              label={state(member)}
            />
            <SyncBadge entity="member" id={member.id} />
          </>
        ),
      },
    ];
  }, [t, admin, field, language, sites]);
  const sorted = useSorted(members, columns);
  const member = members.find(({ id }) => id === openId);

  return (
    <Row grow align="stretch" style={styles.desk}>
      <Table
        {...sorted}
        label={admin('members')}
        nameOf={nameOf}
        query={query}
        rowTestID="member-row"
        openId={member?.id}
        onOpen={setOpenId}
        empty={<AppText align="center">{common('nothingFound')}</AppText>}
      />
      {member && (
        <Pane title={member.name} id={member.id} rows={sorted.rows} onOpen={setOpenId}>
          <MemberCard key={member.id} member={member} isMe={member.uid === me.uid} />
        </Pane>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ desk: { paddingBottom: space.sm } });
