import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { detailText } from '../../i18n/incidentDetail';
import { useText } from '../../i18n/useText';
import { useMe, useSyncState } from '../../store/records';
import { Notice } from '../Notice';
import type { TabProps } from './tabs';

/** Tells the reporter whether anyone has the report, and anyone else whether their edit has gone out. */
export function Delivery({ incident: { id, number, status, reporterUid } }: TabProps) {
  const t = useText(detailText);
  const navigation = useNavigation();
  const state = useSyncState('incident', id);
  const mine = useMe().uid === reporterUid;
  const waiting = { testID: 'delivery', tone: 'warning', icon: 'cloud-upload-outline' } as const;

  if (state === 'error') {
    return (
      <Notice
        testID="delivery"
        tone="danger"
        title={t('refused')}
        text={t('refusedHint')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    );
  }
  if (number === undefined) {
    const title = state === 'sending' ? 'sending' : Platform.OS === 'web' ? 'savedInBrowser' : 'savedHere';
    return <Notice {...waiting} title={t(title)} text={t('savedHereHint')} />;
  }
  const received = mine && status === 'reported' ? t('received', { number }) : undefined;
  // An edit on its way is over in a moment: a notice for it would only make the page jump.
  if (state === 'local' || (state === 'sending' && received))
    return <Notice {...waiting} title={received} text={t('restPending')} />;
  return received && <Notice testID="delivery" tone="success" text={received} />;
}
