import { Linking, Platform } from 'react-native';
import { host } from '../../device/host';
import { useText } from '../../i18n/useText';
import { Notice } from '../kit/Notice';

/** Explains, and points to the switch. A page cannot open its browser's settings. */
export function LocationOff() {
  const t = useText('circumstances');
  const inBrowser = Platform.OS === 'web';
  const remedy = inBrowser ? ` ${t(host.needsHttps ? 'needsHttps' : 'allowInBrowser')}` : '';
  return (
    <Notice
      tone="neutral"
      icon="navigate-outline"
      title={t('locationOff')}
      text={t('locationOffWhy') + remedy}
      action={
        inBrowser ? undefined : { label: t('openSettings'), onPress: () => void Linking.openSettings() }
      }
    />
  );
}
