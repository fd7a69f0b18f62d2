import { isAdmin } from '@incident/core/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { homeText } from '../../i18n/home';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { space } from '../../theme';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

export function InviteColleagues() {
  const t = useText(homeText);
  const navigation = useNavigation();
  if (!isAdmin(useMe())) return null;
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
