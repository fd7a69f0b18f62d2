import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useBell } from '../../store/urgent';
import { RoundButton } from '../kit/RoundButton';

export function Bell() {
  const t = useText('navigation');
  const navigation = useNavigation();
  const urgent = useText('urgent');
  const { waiting, alerts } = useBell();
  const count = waiting.length + alerts.filter(({ read }) => !read).length;
  const label = count ? t('unreadNotifications', { count }) : t('Notifications');
  return (
    <RoundButton
      icon="notifications-outline"
      variant={waiting.length ? 'danger' : 'outline'}
      label={waiting.length ? `${label}. ${urgent('badge')}` : label}
      count={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
