import { receiptOf } from '@incident/core/device/delivery/delivery';
import { Platform } from 'react-native';
import { useText } from '../../i18n/useText';
import { useDelivery } from '../../store/delivery';
import { useMe } from '../../store/records';
import { Notice } from '../kit/Notice';
import type { TabProps } from '../shared/tabProps';

/** Tells the reporter whether anyone has the report, and anyone else whether their work on it has gone out. */
export function Delivery({ incident }: TabProps) {
  const { id, number, status, reporterUid } = incident;
  const t = useText('delivery');
  const delivery = useDelivery(id);
  const mine = useMe().uid === reporterUid;
  const { state, waiting } = delivery;
  const receipt = receiptOf(incident, delivery);
  const pending = { testID: 'delivery', tone: 'warning', icon: 'cloud-upload-outline' } as const;

  if (receipt === 'nothing') {
    // A refused report does not go by itself, and `RefusedNotice` says so.
    if (state === 'error') return <Notice {...pending} text={t('notReceived')} />;
    const title = state === 'sending' ? 'sending' : Platform.OS === 'web' ? 'savedInBrowser' : 'savedHere';
    return <Notice {...pending} title={t(title)} text={t('savedHereHint')} />;
  }
  if (receipt === 'draft' && status !== 'draft')
    return <Notice {...pending} title={t('notReceived')} text={t('notReceivedHint')} />;

  const received = mine && status === 'reported' ? t('received', { number: number! }) : undefined;
  // An edit on its way is over in a moment: a notice for it would only make the page jump.
  if (waiting.length > 0 && (state !== 'sending' || received))
    return <Notice {...pending} title={received} text={t('restPending')} />;
  return (
    received && <Notice testID="delivery" tone={state === 'error' ? 'neutral' : 'success'} text={received} />
  );
}
