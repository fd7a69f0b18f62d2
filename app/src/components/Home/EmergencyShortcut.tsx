import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { PillButton } from '../kit/PillButton';

export function EmergencyShortcut() {
  const t = useText('contacts');
  const navigation = useNavigation();
  return (
    <PillButton
      variant="secondary"
      icon="call-outline"
      label={t('title')}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
