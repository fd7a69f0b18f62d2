import { canSomewhere } from '@incident/core/rules/permissions';
import { isOpenIncident, isOverdue } from '@incident/core/rules/status';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useDates';
import { useLargeText } from '../../hooks/useLargeText';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useMe, useRecords } from '../../store/records';
import { space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Row } from '../kit/Row';

export function Counts() {
  const t = useText('home');
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const incidents = useRecords('incident');
  const actions = useRecords('action');
  const open = useMemo(() => incidents.filter(isOpenIncident).length, [incidents]);
  const me = useMe();
  const stacked = useLargeText();
  // A reporter also sees other people's actions on their incidents, but can do nothing about those.
  const owner = canSomewhere(me, 'verifyAction') ? 'all' : me.uid;
  const overdue = useMemo(
    () =>
      actions.filter((action) => (owner === 'all' || action.ownerUid === owner) && isOverdue(action, today))
        .length,
    [actions, owner, today],
  );

  const tile = (count: number, label: string, onPress: () => void, urgent = false) => (
    <Card gap="none" onPress={onPress} style={[styles.tile, { flexBasis: stacked ? '100%' : 0 }]}>
      <AppText variant="figure" color={urgent ? 'danger' : 'heading'}>
        {format.number(count)}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </Card>
  );

  return (
    <Row wrap gap="md" align="stretch">
      {tile(open, t('openIncidents', { count: open }), () =>
        navigation.navigate('Incidents', { status: 'open' }),
      )}
      {tile(
        overdue,
        t('overdueActions', { count: overdue }),
        () => navigation.navigate('Actions', { owner, overdue: 'true' }),
        overdue > 0,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, paddingVertical: space.md } });
