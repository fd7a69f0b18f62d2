import { deliveryOf } from '@incident/core/device/delivery/delivery';
import { translator } from '@incident/core/text/translate';
import { currentLanguage } from '../../i18n/language';
import { deliver } from '../../store/delivery';
import { currentSyncStatus } from '../../store/sync';
import { toast } from '../kit/toast';

/** After this, a confirmation would no longer be seen to belong to the tap. */
const LONGEST_WAIT_MS = 3000;

/** Makes the claim only if the server has acknowledged these records. Otherwise says how they stand. */
export async function toastDelivery(claim: string, ...ids: string[]): Promise<void> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    void Promise.allSettled(ids.map((id) => deliver(id))).then(() => resolve(clearTimeout(timer)));
  });
  const t = translator('delivery', currentLanguage());
  const states = ids.map((id) => deliveryOf(currentSyncStatus(), id).state);
  if (states.includes('error')) toast(t('refused'), 'error');
  else if (states.every((state) => state === 'synced')) toast(claim);
  else toast(t('changeOnlyHere'), 'info');
}
