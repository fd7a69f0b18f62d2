import { isSharingUnsent } from '@incident/core/device/delivery/delivery';
import { useText } from '../../i18n/useText';
import { useDelivery } from '../../store/delivery';
import { Notice } from '../kit/Notice';

/** The list of colleagues shows this device's changes at once; their access changes only on the server. */
export function SharingUnsent({ incidentId }: { incidentId: string }) {
  const t = useText('delivery');
  const delivery = useDelivery(incidentId, ['incident']);
  if (!isSharingUnsent(delivery) || delivery.state === 'sending') return null;
  return <Notice tone="warning" icon="cloud-upload-outline" text={t('sharingUnsent')} />;
}
