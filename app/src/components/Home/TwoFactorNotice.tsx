import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { Notice } from '../kit/Notice';

export function TwoFactorNotice() {
  const t = useText('twoFactor');
  const navigation = useNavigation();
  if (!useMe().awaitsTwoFactor) return null;
  return (
    <Notice
      tone="warning"
      icon="shield-checkmark-outline"
      title={t('awaited')}
      text={t('awaitedEffect')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
