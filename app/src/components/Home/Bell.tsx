import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { RoundButton } from '../kit/RoundButton';

export function Bell() {
  const t = useText('navigation');
  const navigation = useNavigation();
  const count = useRecords('alert').filter(({ read }) => !read).length;
  return (
    <RoundButton
      icon="notifications-outline"
      label={count ? t('unreadNotifications', { count }) : t('Notifications')}
      count={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
