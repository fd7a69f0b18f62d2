import { can } from '@incident/core/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useText } from '../../i18n/useText';
import { useMe, useRecords } from '../../store/records';
import { space } from '../../theme';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';

/** Inviting is an admin's first job, so it is shown high on Home until someone has joined. */
export const InviteFirstColleague = () => <InviteColleagues whileAlone />;

export function InviteColleagues({ whileAlone = false }: { whileAlone?: boolean }) {
  const t = useText('home');
  const navigation = useNavigation();
  const me = useMe();
  const alone = useRecords('member').length < 2;
  if (!can(me, 'administer') || alone !== whileAlone) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="person-add-outline"
        title={t('invite')}
        subtitle={t('inviteHint')}
        onPress={() => navigation.navigate('Invite')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
