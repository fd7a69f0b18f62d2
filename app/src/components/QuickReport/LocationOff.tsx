import { Linking, Platform } from 'react-native';
import { host } from '../../device/host';
import { useText } from '../../i18n/useText';
import { Notice } from '../kit/Notice';

/** Explains, and points to the switch. A page cannot open its browser's settings. */
export function LocationOff({ why }: { why?: string }) {
  const t = useText('circumstances');
  const inBrowser = Platform.OS === 'web';
  const remedy = inBrowser ? ` ${t(host.needsHttps ? 'needsHttps' : 'allowInBrowser')}` : '';
  return (
    <Notice
      tone="neutral"
      icon="navigate-outline"
      title={t('locationOff')}
      text={(why ?? t('locationOffWhy')) + remedy}
      action={
        inBrowser ? undefined : { label: t('openSettings'), onPress: () => void Linking.openSettings() }
      }
    />
  );
}
