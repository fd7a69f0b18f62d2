import { countedOwner, countOpen, countOverdue, countToDo } from '@incident/core/home/glance';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useDates';
import { useLargeText } from '../../hooks/useLargeText';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useMe, useRecords } from '../../store/records';
import { useSyncStatus } from '../../store/sync';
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
  const owner = countedOwner(useMe());
  const stacked = useLargeText();
  // While the copy is being read, its stored counts stand in for it. They lack the reports that are only here.
  const stored = useSyncStatus((status) => status.reading?.counts);
  const open = useMemo(
    () =>
      stored
        ? stored.openIncidents + countOpen(incidents.filter(({ version }) => !version))
        : countOpen(incidents),
    [incidents, stored],
  );
  const overdue = useMemo(
    () => countOverdue(stored?.actionsToDo ?? countToDo(actions, owner), today),
    [actions, owner, today, stored],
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
