import { isOpenIncident, isOverdue } from '@incident/core/rules/status';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useDates';
import { homeText } from '../../i18n/home';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';

export function Counts() {
  const t = useText(homeText);
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const open = useRecords('incident').filter(isOpenIncident).length;
  const overdue = useRecords('action').filter((action) => isOverdue(action, today)).length;

  const tile = (count: number, label: string, onPress: () => void, urgent = false) => (
    <Card gap="none" onPress={onPress} style={styles.tile}>
      <AppText variant="figure" color={urgent ? 'danger' : 'heading'}>
        {format.number(count)}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </Card>
  );

  return (
    <Row gap="md" align="stretch">
      {tile(open, t('openIncidents'), () => navigation.navigate('Incidents', { status: 'open' }))}
      {tile(
        overdue,
        t('overdueActions'),
        () => navigation.navigate('Actions', { owner: 'all', overdue: 'true' }),
        overdue > 0,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, paddingVertical: space.md } });
